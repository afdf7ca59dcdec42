import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { radius, space, tones, TOUCH_TARGET, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

const looks = {
  idle: { ink: 'text', ground: 'quiet' },
  selected: { ink: 'onFill', ground: 'fill' },
  removable: tones.accent,
} as const;

interface Props extends Omit<TapProps, 'children'> {
  icon?: IconName;
  /** Given, the chip is a choice that is on or off. */
  selected?: boolean;
  /** Shows a cross: pressing the chip takes it away. */
  removable?: boolean;
  /** Quieter text after the label, such as a count. */
  detail?: string;
}

export function Chip({ icon, selected, removable, detail, style, ...props }: Props) {
  const { ink, ground } = looks[selected ? 'selected' : removable ? 'removable' : 'idle'];
  const backgroundColor = useTheme().colors[ground];
  return (
    <Tap
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      accessibilityHint={detail}
      style={[styles.chip, { backgroundColor }, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={18} color={ink} />}
      <Text variant="label" color={ink} align="center" numberOfLines={2}>
        {props.label}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color={selected ? ink : 'muted'}>
          {detail}
        </Text>
      )}
      {removable && <Icon name="close" size={18} color={ink} />}
    </Tap>
  );
}

/** One line that scrolls sideways, out to the edges of a padded page. */
export const Strip = ({ children }: PropsWithChildren) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.strip}
    contentContainerStyle={styles.stripContent}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: radius.full,
  },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.page },
  stripContent: { gap: space.sm, paddingHorizontal: space.page },
});
