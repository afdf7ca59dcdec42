import type { PublicUser } from '@sikka/contract/accounts';
import { StyleSheet, View } from 'react-native';
import { dotted, useWords } from '../i18n/format';
import { LicenceBadge } from './LicenceBadge';
import { Column, Icon, Row, Text } from './ui';

/** "4.7 · 31 reviews · Trader" */
export function useSellerSummary({
  ratingAvg,
  ratingCount,
  sellerType,
  isLicenceChecked,
}: PublicUser) {
  const { t, format } = useWords();
  const reviews = ratingCount > 0 ? t('ad.reviews', { count: ratingCount }) : t('ad.noReviews');
  return dotted(
    ratingAvg?.toFixed(1),
    reviews,
    format.label('sellerType', sellerType),
    isLicenceChecked && t('licence.checked'),
  );
}

export const SellerLine = ({ seller }: { seller: PublicUser }) => (
  <Column gap="xs" align="flex-start">
    <Row gap="xs" align="flex-start">
      {seller.ratingAvg !== null && (
        <View style={styles.star}>
          <Icon name="star" size={14} color="star" />
        </View>
      )}
      <Text variant="caption" color="muted">
        {useSellerSummary({ ...seller, isLicenceChecked: false })}
      </Text>
    </Row>
    {seller.isLicenceChecked && <LicenceBadge />}
  </Column>
);

const styles = StyleSheet.create({ star: { paddingTop: 2 } });
