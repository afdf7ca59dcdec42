import type { AdCard } from '@sikka/contract/ads';
import { maySee } from '@sikka/contract/adStatus';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useWords } from '../../i18n/format';
import { radius, themedStyles, TOUCH_TARGET } from '../../theme';
import { Icon, Tap } from '../ui';
import { useMark } from './useMark';

interface Props {
  ad: AdCard;
  /** The disc behind the icon, as on an `IconButton`. There is none by default. */
  look?: 'onPhoto' | 'quiet';
  /** A smaller disc in the corner of the same touch target, for a card. */
  small?: boolean;
  style?: StyleProp<ViewStyle>;
}

const outlineColors = { onPhoto: 'onFill', quiet: 'text' } as const;

export function Heart({ ad, look, small, style }: Props) {
  const { t, format } = useWords();
  const styles = useStyles();
  const [on, set] = useMark('favourites', ad.id);
  if (!maySee(ad)) return null;

  const outline = look ? outlineColors[look] : 'muted';
  const discStyles = { onPhoto: on ? styles.lit : styles.dim, quiet: styles.quiet };
  return (
    <Tap
      role="checkbox"
      aria-checked={on}
      label={t('saved.favouriteNamed', { name: format.title(ad) })}
      onPress={() => set(!on)}
      style={[styles.circle, style]}
    >
      <View style={[styles.circle, small && styles.small, look && discStyles[look]]}>
        <Icon
          name={on ? 'heart' : 'heart-outline'}
          size={small ? 18 : 22}
          color={on ? 'heart' : outline}
        />
      </View>
    </Tap>
  );
}

const useStyles = themedStyles(colors => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.full,
  },
  small: { position: 'absolute', top: 2, end: 2, width: 32, height: 32 },
  dim: { backgroundColor: colors.scrim },
  quiet: { backgroundColor: colors.quiet },
  lit: { backgroundColor: colors.onFill },
}));
