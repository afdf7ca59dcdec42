import { CountBadge, ListRow } from '../../../components/ui';
import { useWords } from '../../../i18n/format';
import { useStack } from '../../../navigation/routes';
import { shopsApi } from '../../../store/api/shops';

export function LicenceQueueRow() {
  const { t } = useWords();
  const stack = useStack();
  const pendingCount = shopsApi.usePendingLicencesInfiniteQuery().data?.pages[0]?.total;
  return (
    <ListRow
      icon="check-decagram-outline"
      label={t('licence.queue.title')}
      accessibilityHint={pendingCount ? `${t('licence.pendingTitle')}: ${pendingCount}` : undefined}
      trailing={pendingCount ? <CountBadge count={pendingCount} /> : undefined}
      onPress={() => stack.navigate('LicenceQueue')}
    />
  );
}
