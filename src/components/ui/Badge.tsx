import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, themedStyles, tones, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'accent', icon, style }: Props) {
  const { ink, ground } = tones[tone];
  const backgroundColor = useTheme().colors[ground];
  return (
    <View style={[useStyles().badge, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text
        variant="caption"
        weight="semibold"
        color={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </View>
  );
}

/** A number of unread things. Zero shows nothing. */
export function CountBadge({ count, style }: { count: number } & Pick<Props, 'style'>) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={[styles.count, style]}>
      <Text
        variant="caption"
        weight="bold"
        color="onFill"
        numberOfLines={1}
        allowFontScaling={false}
      >
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.full,
  },
  count: {
    alignItems: 'center',
    minWidth: 18,
    paddingHorizontal: 5,
    borderRadius: radius.full,
    backgroundColor: colors.dangerFill,
  },
}));
