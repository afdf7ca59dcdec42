import type { PendingLicence } from '@sikka/contract/licences';
import { EmptyState, PagedList } from '../../../components/ui';
import { useWords } from '../../../i18n/format';
import { shopsApi } from '../../../store/api/shops';
import { ModeratorsOnly } from '../ModeratorsOnly';
import { LicenceCard } from './LicenceCard';

// The key closes an open sheet when the list recycles a card for another licence.
const renderLicence = ({ item }: { item: PendingLicence }) => (
  <LicenceCard key={item.id} licence={item} />
);

function LicenceQueue() {
  const { t } = useWords();
  const query = shopsApi.usePendingLicencesInfiniteQuery();
  return (
    <PagedList
      query={query}
      rowHeight={200}
      renderItem={renderLicence}
      empty={
        <EmptyState
          icon="check-decagram-outline"
          title={t('licence.queue.emptyTitle')}
          text={t('licence.queue.emptyText')}
          action={{ label: t('moderation.refresh'), onPress: query.refetch }}
        />
      }
    />
  );
}

export function LicenceQueueScreen() {
  const { t } = useWords();
  return (
    <ModeratorsOnly title={t('licence.queue.title')}>
      <LicenceQueue />
    </ModeratorsOnly>
  );
}
