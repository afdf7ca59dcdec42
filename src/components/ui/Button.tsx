import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, space, tones, TOUCH_TARGET, useTheme, type Color } from '../../theme';
import { CountBadge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

const looks = {
  filled: { ink: 'onFill', ground: 'fill' },
  tinted: tones.accent,
  quiet: { ink: 'text', ground: 'quiet' },
  plain: { ink: 'accent', ground: undefined },
  danger: { ink: 'onFill', ground: 'dangerFill' },
  onPhoto: tones.onPhoto,
} as const;

interface Props extends Omit<TapProps, 'children'> {
  look?: keyof typeof looks;
  icon?: IconName;
}

function useLook(look: keyof typeof looks, disabled: Props['disabled']) {
  const { colors } = useTheme();
  const { ink, ground } = looks[look];
  const backgroundColor = ground && colors[disabled ? 'border' : ground];
  return { ink: disabled ? ('muted' as const) : ink, surface: { backgroundColor } };
}

export function Button({
  look = 'filled',
  icon,
  small,
  busy,
  disabled,
  style,
  ...props
}: Props & { small?: boolean; busy?: boolean }) {
  const { colors } = useTheme();
  const { ink, surface } = useLook(look, disabled);
  return (
    <Tap
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        small && styles.small,
        look === 'plain' && styles.plain,
        surface,
        style,
      ]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text variant={small ? 'label' : 'strong'} color={ink} align="center">
        {props.label}
      </Text>
    </Tap>
  );
}

/** A round button that shows only its icon, and perhaps a count. */
export function IconButton({
  look = 'quiet',
  icon,
  color,
  count = 0,
  style,
  ...props
}: Props & { icon: IconName; color?: Color; count?: number }) {
  const { ink, surface } = useLook(look, props.disabled);
  return (
    <Tap style={[styles.round, surface, style]} {...props}>
      <Icon name={icon} size={22} color={color ?? ink} />
      <CountBadge count={count} style={styles.count} />
    </Tap>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  button: {
    ...centred,
    flexDirection: 'row',
    gap: space.sm,
    minHeight: 52,
    paddingHorizontal: space.page,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  small: {
    gap: 6,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    borderRadius: radius.full,
  },
  plain: { minWidth: TOUCH_TARGET, paddingHorizontal: 0 },
  round: { ...centred, width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: radius.full },
  count: { position: 'absolute', top: -2, end: -2 },
});
