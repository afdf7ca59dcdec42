import type { PriceRating } from '@sikka/contract/ads';
import type { StyleProp, ViewStyle } from 'react-native';
import { useWords } from '../../i18n/format';
import type { Tone } from '../../theme';
import { Badge } from '../ui';

const RATING_TONES: Record<PriceRating, Tone> = {
  good: 'good',
  fair: 'neutral',
  high: 'warning',
  tooLow: 'danger',
};

export function PriceTag({ rating, style }: { rating: PriceRating; style?: StyleProp<ViewStyle> }) {
  const { format } = useWords();
  return (
    <Badge
      label={format.label('priceRating', rating)}
      tone={RATING_TONES[rating]}
      icon={rating === 'tooLow' ? 'alert-outline' : undefined}
      style={style}
    />
  );
}
