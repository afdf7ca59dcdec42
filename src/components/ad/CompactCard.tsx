import type { AdCard } from '@sikka/contract/ads';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { dotted, useWords } from '../../i18n/format';
import { space, TOUCH_TARGET } from '../../theme';
import { CompareTick } from '../compare/CompareTick';
import { PriceTag } from '../price/PriceTag';
import { Heart } from '../saved/Heart';
import { Card, Column, Row, Text } from '../ui';
import { AdThumbnail } from './AdPicture';
import { CardLink } from './CardLink';
import { needsStatusBadge, StatusBadge } from './StatusBadge';
import { useMonthlyText } from './useMonthlyText';

const THUMBNAIL_WIDTH = 104;

/** An ad across the width of a list, with a small picture at its side. */
export const CompactCard = memo(({ ad }: { ad: AdCard }) => {
  const { t, format } = useWords();
  const monthlyText = useMonthlyText(ad);
  const [facts, footnote] =
    ad.kind === 'car'
      ? [
          dotted(
            format.km(ad.mileageKm),
            format.label('regionalSpecs', ad.regionalSpecs),
            format.label('accidentHistory', ad.accidentHistory),
          ),
          dotted(format.label('sellerType', ad.sellerType), format.label('city', ad.city)),
        ]
      : [t('specs.digits', { count: ad.number?.length ?? 0 }), format.ago(ad.publishedAt)];

  return (
    <Card flush>
      <CardLink ad={ad} style={styles.link}>
        <Column style={styles.aboveTick}>
          <AdThumbnail ad={ad} width={THUMBNAIL_WIDTH} />
        </Column>
        <Column grow justify="space-between" gap="xs">
          <Text variant="label" numberOfLines={2}>
            {format.title(ad)}
          </Text>
          <Row wrap style={styles.price}>
            <Text weight="bold" color="accent">
              {format.aed(ad.priceAed)}
            </Text>
            {needsStatusBadge(ad) && <StatusBadge ad={ad} />}
            {ad.kind === 'car' && ad.priceRating && <PriceTag rating={ad.priceRating} />}
            {monthlyText && (
              <Text variant="caption" weight="medium">
                {monthlyText}
              </Text>
            )}
          </Row>
          <Text variant="caption" color="muted">
            {facts}
          </Text>
          <Text variant="caption" color="muted" style={styles.besideHeart}>
            {footnote}
          </Text>
        </Column>
      </CardLink>
      <Column style={styles.tick}>
        <CompareTick worded item={ad} />
      </Column>
      <Heart ad={ad} style={styles.heart} />
    </Card>
  );
});

const styles = StyleSheet.create({
  link: { flexDirection: 'row', gap: space.md, padding: space.sm },
  aboveTick: { paddingBottom: TOUCH_TARGET - space.md },
  price: { rowGap: 0 },
  besideHeart: { marginEnd: TOUCH_TARGET - space.sm, marginBottom: space.xs },
  tick: { position: 'absolute', bottom: 0, start: space.xs },
  heart: { position: 'absolute', bottom: 0, end: 0 },
});
