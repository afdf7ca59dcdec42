import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, tones, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';

interface Props {
  text: string;
  /** The text is a person's own, in either language. */
  written?: boolean;
  title?: string;
  tone?: Tone;
  icon?: IconName;
}

export function Notice({
  text,
  written,
  title,
  tone = 'accent',
  icon,
  children,
}: PropsWithChildren<Props>) {
  const { ink, ground } = tones[tone];
  const backgroundColor = useTheme().colors[ground];
  const urgent = tone === 'warning' || tone === 'danger';
  return (
    <Row
      role={urgent ? 'alert' : 'note'}
      align="flex-start"
      style={[styles.notice, { backgroundColor }]}
    >
      <Icon name={icon ?? (urgent ? 'alert-outline' : 'information-outline')} color={ink} />
      <Column grow>
        {!!title && (
          <Text variant="label" color={ink}>
            {title}
          </Text>
        )}
        <Text variant="small" color={ink} written={written}>
          {text}
        </Text>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ notice: { padding: space.md, borderRadius: radius.field } });
