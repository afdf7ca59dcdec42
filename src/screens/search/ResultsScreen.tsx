import type { AdCard } from '@sikka/contract/ads';
import type { Search } from '@sikka/contract/filters';
import { sorts } from '@sikka/contract/search';
import { searchKey } from '@sikka/contract/searchEdits';
import { CompactCard } from '../../components/ad/CompactCard';
import { ResultCard } from '../../components/ad/ResultCard';
import { ShowsMonthlyContext } from '../../components/ad/useMonthlyText';
import { CompareTray } from '../../components/compare/CompareTray';
import { PagedList, Screen } from '../../components/ui';
import { useAppSelector } from '../../hooks/store';
import { useWords } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { searchApi } from '../../store/api/search';
import { countText } from './countText';
import { NoResults } from './NoResults';
import { readTextParam } from './readTextParam';
import { ResultChips } from './ResultChips';
import { ResultsHeader } from './ResultsHeader';
import { ResultsSummary } from './ResultsSummary';
import { useRouteSearch } from './useRouteSearch';

const layouts = {
  cards: {
    rowHeights: { car: 340, plate: 180 },
    renderItem: ({ item }: { item: AdCard }) => <ResultCard ad={item} />,
  },
  list: {
    rowHeights: { car: 128, plate: 128 },
    renderItem: ({ item }: { item: AdCard }) => <CompactCard ad={item} />,
  },
};

export function ResultsScreen({ route, navigation }: ScreenProps<'Results'>) {
  const { t } = useWords();
  const layout = useAppSelector(state => state.preferences.resultsLayout);
  const search = useRouteSearch(route);
  const { kind } = search;
  // A link can turn this screen to the other kind, whose sorts differ.
  const sort = sorts[kind].find(offered => offered === route.params?.sort) ?? 'newest';
  const query = searchApi.useResultsInfiniteQuery({ ...search, sort });

  // The typed phrase no longer describes an edited search.
  const show = (next: Search) =>
    navigation.setParams({ search: next, phrase: undefined, ignored: undefined });
  const total = query.currentData?.pages[0]?.total;
  const placeholder = t(query.isFetching ? 'search.searching' : `common.kinds.${kind}`);
  const header = <ResultsHeader search={search} phrase={readTextParam(route.params?.phrase)} />;

  return (
    <Screen header={header} footer={<CompareTray />}>
      <ResultChips
        search={search}
        onSearch={show}
        sort={sort}
        onSort={next => navigation.setParams({ sort: next })}
        canNarrow={total === undefined || total > 1}
      />
      <ShowsMonthlyContext value={'monthlyMax' in search.filters}>
        <PagedList
          // Another search, order or layout starts at the top.
          key={searchKey(search) + sort + layout}
          query={query}
          rowHeight={layouts[layout].rowHeights[kind]}
          renderItem={layouts[layout].renderItem}
          ListHeaderComponent={
            <ResultsSummary
              search={search}
              title={total === undefined ? placeholder : countText(kind, total)}
              ignored={readTextParam(route.params?.ignored)}
            />
          }
          empty={<NoResults search={search} onSearch={show} />}
        />
      </ShowsMonthlyContext>
    </Screen>
  );
}
