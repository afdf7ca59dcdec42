import type { CaseSummary } from '@sikka/contract/moderation';
import { reportStatus, type ReportStatus } from '@sikka/contract/reports';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, PagedList, Segmented } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { moderationApi } from '../../store/api/moderation';
import { space } from '../../theme';
import { CaseCard } from './CaseCard';
import { ModeratorsOnly } from './ModeratorsOnly';

const renderCase = ({ item }: { item: CaseSummary }) => <CaseCard summary={item} />;

function Queue() {
  const { t } = useWords();
  const [status, setStatus] = useState<ReportStatus>('open');
  const query = moderationApi.useCasesInfiniteQuery({ status });
  return (
    <>
      <View style={styles.statuses}>
        <Segmented<ReportStatus>
          label={t('moderation.reports')}
          options={reportStatus.options}
          labelOf={each => t(`moderation.statuses.${each}`)}
          value={status}
          onChange={setStatus}
        />
      </View>
      <PagedList
        key={status}
        query={query}
        rowHeight={140}
        renderItem={renderCase}
        empty={
          <EmptyState
            icon="shield-check-outline"
            title={t(`moderation.empty.${status}.title`)}
            text={t(`moderation.empty.${status}.text`)}
            action={{ label: t('moderation.refresh'), onPress: query.refetch }}
          />
        }
      />
    </>
  );
}

export const QueueScreen = () => (
  <ModeratorsOnly title={useWords().t('moderation.title')}>
    <Queue />
  </ModeratorsOnly>
);

const styles = StyleSheet.create({
  statuses: { paddingHorizontal: space.page, paddingBottom: space.sm },
});
