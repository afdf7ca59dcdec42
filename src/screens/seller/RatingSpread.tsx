import { starScale } from '@sikka/contract/reviews';
import type { SellerProfile } from '@sikka/contract/sellers';
import { StyleSheet } from 'react-native';
import { Stars } from '../../components/Stars';
import { Column, Divider, ProgressBar, Row, Text } from '../../components/ui';
import { useWords } from '../../i18n/format';

const bestFirst = [...starScale].reverse();

/** The mean, beside the share of reviews that gave each number of stars. */
export function RatingSpread({ seller }: { seller: SellerProfile }) {
  const { t } = useWords();
  const { ratingAvg, ratingCount, starCounts } = seller;
  if (ratingAvg === null) return null;
  return (
    <>
      <Divider />
      <Row gap="page">
        <Column align="center">
          <Text variant="display" style={styles.mean}>
            {ratingAvg.toFixed(1)}
          </Text>
          <Stars rating={ratingAvg} />
          <Text variant="caption" color="muted">
            {t('ad.reviews', { count: ratingCount })}
          </Text>
        </Column>
        <Column grow>
          {bestFirst.map(rating => (
            <Row key={rating}>
              <Text aria-hidden variant="caption" color="muted">
                {rating}
              </Text>
              <Column grow>
                <ProgressBar
                  label={t('seller.outOfFive', { rating })}
                  fraction={(starCounts[rating - 1] ?? 0) / ratingCount}
                />
              </Column>
            </Row>
          ))}
        </Column>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ mean: { fontSize: 40, lineHeight: 52 } });
