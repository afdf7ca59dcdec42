import {
  Children,
  Fragment,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import { space, useIsNarrow } from '../../theme';
import { Icon, IconDisc, type IconName } from './Icon';
import { Card, Column, Divider } from './layout';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';
import { ToggleMark, type ToggleProps } from './Toggle';

interface ListRowProps extends TapProps {
  icon?: IconName;
  /** In the icon's place. */
  leading?: ReactNode;
  detail?: string;
  /** In the chevron's place. Null leaves the end empty. */
  trailing?: ReactNode;
  destructive?: boolean;
  /** The label is a user's own sentence, which keeps its language's direction. */
  written?: boolean;
}

const chevron = <Icon name="chevron-right" color="muted" />;

export function ListRow({
  icon,
  leading,
  detail,
  trailing = chevron,
  destructive,
  written,
  style,
  children,
  ...props
}: ListRowProps) {
  return (
    <Tap wide accessibilityHint={detail} style={[styles.row, style]} {...props}>
      {icon ? <IconDisc name={icon} tone={destructive ? 'danger' : 'accent'} /> : leading}
      <Column grow>
        <Text weight="medium" color={destructive ? 'danger' : 'text'} written={written}>
          {props.label}
        </Text>
        {!!detail && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
        {children}
      </Column>
      {trailing}
    </Tap>
  );
}

export function ToggleRow({
  on,
  onChange,
  icon,
  ...row
}: ToggleProps & Pick<ListRowProps, 'icon' | 'detail'>) {
  const isNarrow = useIsNarrow();
  return (
    <ListRow
      role="switch"
      icon={isNarrow ? undefined : icon}
      aria-checked={on}
      onPress={() => onChange(!on)}
      trailing={<ToggleMark on={on} />}
      {...row}
    />
  );
}

/** Rows on one card, with a line between each two. */
export const RowGroup = ({ children }: PropsWithChildren) => (
  <Card flush>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={(row as ReactElement).key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
});
