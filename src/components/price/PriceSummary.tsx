import type { AdCard } from '@sikka/contract/ads';
import { ratePrice } from '@sikka/contract/prices';
import { StyleSheet } from 'react-native';
import { useWords } from '../../i18n/format';
import { space } from '../../theme';
import { Card, Notice, Row, Skeleton, Text } from '../ui';
import { PriceGauge } from './PriceGauge';
import { PriceTag } from './PriceTag';
import { usePriceGuide } from './usePriceGuide';

const CARD_HEIGHT = 72;

/** The verdict under an ad's title: a car's rating, or a caution about an implausible price. */
export function PriceSummary({ ad }: { ad: AdCard }) {
  const { t, format } = useWords();
  const { currentData: guide, isFetching } = usePriceGuide(ad);
  const isRatingExpected = ad.kind === 'car' && ad.priceRating !== null;
  if (!guide) return isFetching && isRatingExpected ? <Skeleton heights={[CARD_HEIGHT]} /> : null;

  const { typicalAed, range } = guide;
  if (!typicalAed || !range || !ad.priceAed || guide.isRough) return null;
  const rating = ratePrice(ad.priceAed, range);
  if (rating === 'tooLow') {
    return (
      <Notice
        tone="danger"
        title={t('price.cautionTitle')}
        text={t(`price.caution.${ad.kind}`, { amount: format.aed(typicalAed) })}
      />
    );
  }
  if (ad.kind === 'plate') return null;

  const differenceAed = ad.priceAed - typicalAed;
  const comparison = t(differenceAed < 0 ? 'price.belowTypical' : 'price.aboveTypical', {
    amount: format.aed(Math.abs(differenceAed)),
  });
  return (
    <Card accessible gap="sm" style={styles.card}>
      <Row>
        <PriceTag rating={rating} />
        <Text variant="caption" color="muted">
          {differenceAed === 0 ? t('price.atTypical') : comparison}
        </Text>
      </Row>
      <PriceGauge priceAed={ad.priceAed} range={range} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.md } });
