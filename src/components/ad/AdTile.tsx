import type { AdCard } from '@sikka/contract/ads';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { dotted, useWords } from '../../i18n/format';
import { space, useIsNarrow } from '../../theme';
import { CompareTick } from '../compare/CompareTick';
import { PriceTag } from '../price/PriceTag';
import { Strip, Text } from '../ui';
import { CardFrame } from './CardFrame';

/** From seven digits, a price overflows a tile on a 320-point screen at the body size. */
const LONG_PRICE_AED = 1_000_000;

/** An ad in half the width of a screen. */
export const AdTile = memo(({ ad }: { ad: AdCard }) => {
  const { format } = useWords();
  const isNarrow = useIsNarrow();
  return (
    <CardFrame ad={ad} pictureRatio={3 / 2} bottomControls={<CompareTick worded item={ad} />}>
      <Text variant="label" numberOfLines={isNarrow ? 3 : 2}>
        {format.title(ad)}
      </Text>
      <Text
        variant="caption"
        color="muted"
        numberOfLines={isNarrow ? 2 : 1}
        style={styles.subtitle}
      >
        {ad.kind === 'car'
          ? dotted(format.km(ad.mileageKm), format.label('regionalSpecs', ad.regionalSpecs))
          : format.ago(ad.publishedAt)}
      </Text>
      {ad.kind === 'car' && ad.priceRating && (
        <PriceTag rating={ad.priceRating} style={styles.priceTag} />
      )}
      <Text
        variant={(ad.priceAed ?? 0) < LONG_PRICE_AED ? 'body' : 'small'}
        weight="bold"
        color="accent"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {format.aed(ad.priceAed)}
      </Text>
      <Text variant="caption" color="muted" numberOfLines={1} style={styles.aboveTick}>
        {ad.kind === 'car' ? format.label('city', ad.city) : format.label('emirate', ad.emirate)}
      </Text>
    </CardFrame>
  );
});

/** Tiles on one line that scrolls sideways. */
export const AdShelf = ({ ads }: { ads: AdCard[] }) => (
  <Strip>
    {ads.map(ad => (
      <View key={ad.id} style={styles.place}>
        <AdTile ad={ad} />
      </View>
    ))}
  </Strip>
);

const styles = StyleSheet.create({
  // Keeps the prices of neighbouring tiles level when only one title takes two lines.
  subtitle: { marginBottom: 'auto' },
  priceTag: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: space.sm, marginBottom: 2 },
  place: { width: 164 },
  aboveTick: { marginBottom: space.xl + space.xs },
});
