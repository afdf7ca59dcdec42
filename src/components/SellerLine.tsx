import type { PublicUser } from '@sikka/contract/accounts';
import { dotted, useWords } from '../i18n/format';
import { Icon, Row, Text } from './ui';

/** "★ 4.7 · 31 reviews · Trader" */
export function SellerLine({
  seller: { ratingAvg, ratingCount, sellerType },
}: {
  seller: PublicUser;
}) {
  const { t, format } = useWords();
  const reviews = ratingCount > 0 ? t('ad.reviews', { count: ratingCount }) : t('ad.noReviews');
  return (
    <Row gap="xs">
      {ratingAvg !== null && <Icon name="star" size={14} color="star" />}
      <Text variant="caption" color="muted">
        {dotted(ratingAvg?.toFixed(1), reviews, format.label('sellerType', sellerType))}
      </Text>
    </Row>
  );
}
