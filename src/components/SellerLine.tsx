import type { PublicUser } from '@sikka/contract/accounts';
import { StyleSheet, View } from 'react-native';
import { dotted, useWords } from '../i18n/format';
import { Icon, Row, Text } from './ui';

/** "4.7 · 31 reviews · Trader" */
export function useSellerSummary({ ratingAvg, ratingCount, sellerType }: PublicUser) {
  const { t, format } = useWords();
  const reviews = ratingCount > 0 ? t('ad.reviews', { count: ratingCount }) : t('ad.noReviews');
  return dotted(ratingAvg?.toFixed(1), reviews, format.label('sellerType', sellerType));
}

export const SellerLine = ({ seller }: { seller: PublicUser }) => (
  <Row gap="xs" align="flex-start">
    {seller.ratingAvg !== null && (
      <View style={styles.star}>
        <Icon name="star" size={14} color="star" />
      </View>
    )}
    <Text variant="caption" color="muted">
      {useSellerSummary(seller)}
    </Text>
  </Row>
);

const styles = StyleSheet.create({ star: { paddingTop: 2 } });
