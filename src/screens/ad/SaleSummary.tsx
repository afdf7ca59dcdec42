import type { AdCard } from '@sikka/contract/ads';
import { StyleSheet } from 'react-native';
import { Button, Notice } from '../../components/ui';
import { useIsMine } from '../../hooks/store';
import { useRelistAd } from '../../hooks/useRelistAd';
import { dotted, useWords } from '../../i18n/format';
import { salesApi } from '../../store/api/sales';
import { space } from '../../theme';

/** What the owner of a sold ad has recorded about its sale. */
export function SaleSummary({ ad: { id, sellerId } }: { ad: AdCard }) {
  const { t, format } = useWords();
  const isOwnAd = useIsMine(sellerId);
  const query = salesApi.useSaleQuery({ id }, { skip: !isOwnAd });
  const { relistAd, isRelisting } = useRelistAd(id);
  if (!isOwnAd) return null;

  const { buyer, soldPriceAed } = query.currentData?.sale ?? {};
  const heading = buyer ? t('sale.soldTo', { name: buyer.displayName }) : t('ad.status.sold');
  return (
    <Notice
      icon="check-decagram-outline"
      title={dotted(heading, format.aed(soldPriceAed))}
      text={t('sale.relistHint')}
    >
      <Button
        small
        label={t('sale.relist')}
        busy={isRelisting}
        onPress={relistAd}
        style={styles.action}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({ action: { alignSelf: 'flex-start', marginTop: space.sm } });
