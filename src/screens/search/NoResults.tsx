import { skipToken } from '@reduxjs/toolkit/query/react';
import type { Search } from '@sikka/contract/filters';
import { hasFilters, withoutFilters } from '@sikka/contract/searchEdits';
import { searchLine } from '@sikka/contract/searchWords';
import { SaveAlertButton } from '../../components/saved/SaveAlertButton';
import { NoMatches } from '../../components/search/NoMatches';
import { EmptyState } from '../../components/ui';
import { useMakes } from '../../hooks/useMakes';
import { useWords } from '../../i18n/format';
import { searchApi } from '../../store/api/search';
import { countText } from './countText';
import { WiderSearches } from './WiderSearches';

interface Props {
  search: Search;
  onSearch(search: Search): void;
}

/** For a search that names only a generation or variant, the search for its whole model. */
function toWholeModelSearch(search: Search) {
  const details = withoutFilters(search, ['makes', 'models']);
  const wholeModel = withoutFilters(search, ['generations', 'variants']);
  const hasOtherFilters = hasFilters(withoutFilters(wholeModel, ['makes', 'models']));
  return 'models' in wholeModel.filters && hasFilters(details) && !hasOtherFilters
    ? wholeModel
    : undefined;
}

export function NoResults({ search, onSearch }: Props) {
  const { t, format } = useWords();
  const { makes } = useMakes();
  const modelSearch = toWholeModelSearch(search);
  const { currentData: modelCounts, isLoading } = searchApi.useCountsQuery(
    modelSearch ?? skipToken,
  );
  if (isLoading) return null;

  if (modelSearch && modelCounts?.total) {
    return (
      <EmptyState
        icon="car-search-outline"
        title={t('search.noneOnSale', { car: searchLine(search, format.language, makes) })}
        text={t('search.modelOnSale', {
          model: searchLine(modelSearch, format.language, makes),
          total: countText('car', modelCounts.total),
        })}
        action={{ label: t('search.showModel'), onPress: () => onSearch(modelSearch) }}
      >
        <SaveAlertButton worded search={search} />
      </EmptyState>
    );
  }
  return (
    <NoMatches search={search} onClear={() => onSearch({ kind: search.kind, filters: {} })}>
      <SaveAlertButton worded search={search} />
      <WiderSearches search={search} onSearch={onSearch} />
    </NoMatches>
  );
}
