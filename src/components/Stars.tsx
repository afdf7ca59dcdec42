import { starScale } from '@sikka/contract/reviews';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../i18n/format';
import { useTheme } from '../theme';
import { Icon, Row, type IconName } from './ui';

function starIcon(fullness: number): IconName {
  if (fullness >= 0.75) return 'star';
  return fullness >= 0.25 ? 'star-half-full' : 'star-outline';
}

/** A rating out of five, to the nearest half star. */
export function Stars({ rating, size = 16 }: { rating: number; size?: number }) {
  const { t } = useWords();
  const { rtl } = useTheme();
  return (
    <Row accessible role="img" aria-label={t('seller.outOfFive', { rating })} gap="none">
      {starScale.map(star => (
        <View key={star} style={rtl && styles.mirrored}>
          <Icon name={starIcon(rating - star + 1)} size={size} color="star" />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
