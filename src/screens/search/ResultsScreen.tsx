import type { AdCard } from '@sikka/contract/ads';
import type { Search } from '@sikka/contract/filters';
import { sorts, type Sort } from '@sikka/contract/search';
import { searchKey, withoutFilters } from '@sikka/contract/searchEdits';
import { searchSubject } from '@sikka/contract/searchWords';
import { useState } from 'react';
import { ResultCard } from '../../components/ad/ResultCard';
import { CompareTray } from '../../components/compare/CompareTray';
import { SaveAlertButton } from '../../components/saved/SaveAlertButton';
import { Header, IconButton, PagedList, Screen } from '../../components/ui';
import { useMakes } from '../../hooks/useMakes';
import { useWords } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { searchApi } from '../../store/api/search';
import { countText } from './countText';
import { NoResults } from './NoResults';
import { ResultChips } from './ResultChips';
import { useRouteSearch } from './useRouteSearch';

const CARD_HEIGHT = { car: 340, plate: 180 };

const renderCard = ({ item }: { item: AdCard }) => <ResultCard ad={item} />;

export function ResultsScreen({ route, navigation }: ScreenProps<'Results'>) {
  const { t, format } = useWords();
  const { makes } = useMakes();
  const search = useRouteSearch(route);
  const { kind } = search;
  const [chosenSort, setSort] = useState<Sort>();
  // A link can turn this screen to the other kind, whose sorts differ.
  const sort = sorts[kind].find(offered => offered === chosenSort) ?? 'newest';
  const query = searchApi.useResultsInfiniteQuery({ ...search, sort });

  const show = (next: Search) => navigation.setParams({ search: next });
  const total = query.currentData?.pages[0]?.total;
  const waiting = query.isFetching ? t('search.searching') : undefined;

  // The make would push a variant's name out of the header.
  const hasVariant = 'variants' in search.filters && 'models' in search.filters;
  const titledSearch = hasVariant ? withoutFilters(search, ['makes']) : search;

  const header = (
    <Header
      title={searchSubject(titledSearch, format.language, makes) || t(`common.kinds.${kind}`)}
      subtitle={total === undefined ? waiting : countText(kind, total)}
    >
      <SaveAlertButton search={search} />
      <IconButton
        icon="tune-variant"
        label={t('search.filters')}
        onPress={() => navigation.navigate('Filters', { search })}
      />
    </Header>
  );

  return (
    <Screen header={header} footer={<CompareTray />}>
      <ResultChips
        search={search}
        onSearch={show}
        sort={sort}
        onSort={setSort}
        canNarrow={total === undefined || total > 1}
      />
      <PagedList
        // Another search or order starts at the top.
        key={searchKey(search) + sort}
        query={query}
        rowHeight={CARD_HEIGHT[kind]}
        renderItem={renderCard}
        empty={<NoResults search={search} onSearch={show} />}
      />
    </Screen>
  );
}
