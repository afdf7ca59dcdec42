import type { MyAdSort } from '@sikka/contract/myAds';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Column,
  Header,
  IconButton,
  ListRow,
  PagedList,
  RowGroup,
  Screen,
} from '../../components/ui';
import { getStatusChanges } from '../../hooks/useOwnerActions';
import { useStockActions } from '../../hooks/useStockActions';
import { useWords } from '../../i18n/format';
import { POLLED } from '../../store/api/api';
import { myAdsApi } from '../../store/api/myAds';
import { space } from '../../theme';
import { UploadProgress } from '../stockPublishing/UploadProgress';
import { AdSearchField } from './AdSearchField';
import { ConfirmAllRow } from './ConfirmAllRow';
import { EmptyTab, NoSearchResults } from './emptyStates';
import { CARD_HEIGHT, MyAdCard } from './MyAdCard';
import { MyAdsMenu } from './MyAdsMenu';
import { SelectionFooter, SelectionHeader } from './selectionBars';
import { SortChip } from './SortChip';
import { SellerStats } from './stats/SellerStats';
import { StatusTabs, type TabStatus } from './StatusTabs';
import { useSelection } from './useSelection';

interface Props {
  status: TabStatus;
  onStatusChange(status: TabStatus): void;
}

/** The seller's ads in one status, with search, statistics and multi-select. */
export function AdManager({ status, onStatusChange }: Props) {
  const { t } = useWords();
  const [q, setQuery] = useState('');
  const [sort, setSort] = useState<MyAdSort>('newest');
  // A new key empties the search field.
  const [searchFieldKey, setSearchFieldKey] = useState(0);
  const adsQuery = myAdsApi.useMyAdsInfiniteQuery({ status, q, sort });
  const statsQuery = myAdsApi.useSellerStatsQuery(undefined, POLLED);
  const selection = useSelection(status);
  const { addPhotos, publishStock } = useStockActions();

  // `data` outlasts a change of tab or search text, so the counts do not flicker.
  const counts = adsQuery.data?.pages[0]?.statusCounts;
  const loadedAds = adsQuery.currentData?.pages.flatMap(page => page.items) ?? [];
  // Without ads, the statistics would push the empty or error state off a small screen.
  const showsStats = counts ? Object.values(counts).some(count => count > 0) : !adsQuery.error;
  const canSelect = loadedAds.length > 0 && getStatusChanges(status).length > 0;
  const carDraftCount = loadedAds.filter(ad => ad.kind === 'car' && ad.status === 'draft').length;
  const refetchAll = () => Promise.all([adsQuery.refetch(), statsQuery.refetch()]);

  const header = selection.isActive ? (
    <SelectionHeader selection={selection} status={status} q={q} />
  ) : (
    <Header title={t('myAds.title')}>
      {canSelect && (
        <IconButton
          icon="checkbox-multiple-marked-outline"
          label={t('myAds.select')}
          onPress={() => selection.addAds([])}
        />
      )}
      <MyAdsMenu />
    </Header>
  );

  return (
    <Screen
      header={header}
      footer={selection.isActive && <SelectionFooter selection={selection} status={status} />}
    >
      <AdSearchField key={searchFieldKey} onSearch={setQuery} />
      <PagedList
        // New results start at the top.
        key={`results ${q}`}
        query={{ ...adsQuery, refetch: refetchAll }}
        rowHeight={CARD_HEIGHT}
        keyboardDismissMode="on-drag"
        getItemType={ad => ad.kind}
        renderItem={({ item }) => (
          <MyAdCard ad={item} selection={canSelect ? selection : undefined} />
        )}
        ListHeaderComponent={
          <Column gap="md" style={styles.listHeader}>
            <UploadProgress />
            {!q && showsStats && <SellerStats query={statsQuery} />}
            <StatusTabs status={status} counts={counts} onChange={onStatusChange} />
            {!q && status === 'active' && loadedAds.length > 1 && <ConfirmAllRow />}
            {!q && carDraftCount > 1 && (
              <RowGroup>
                <ListRow {...addPhotos} />
                <ListRow {...publishStock} />
              </RowGroup>
            )}
            {(counts?.[status] ?? 0) > 1 && <SortChip sort={sort} onChange={setSort} />}
          </Column>
        }
        empty={
          q ? (
            <NoSearchResults
              counts={counts}
              onStatusChange={onStatusChange}
              onClear={() => setSearchFieldKey(searchFieldKey + 1)}
            />
          ) : (
            <EmptyTab status={status} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ listHeader: { paddingBottom: space.md } });
