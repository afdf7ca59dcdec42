import { useRoute } from '@react-navigation/native';
import type { Search } from '@sikka/contract/filters';
import { hasFilters } from '@sikka/contract/searchEdits';
import { useStack } from '../navigation/routes';
import { historyChanged } from '../store/recentSearches';
import { useAppDispatch } from './store';

/** Remembers a search and shows its results. Search and Filters give way, so screens never pile up. */
export function useShowResults() {
  const stack = useStack();
  const { name } = useRoute();
  const dispatch = useAppDispatch();

  return (search: Search) => {
    if (hasFilters(search)) dispatch(historyChanged({ action: 'add', search }));
    if (name !== 'Search' && name !== 'Filters') stack.navigate('Results', { search });
    else if (stack.getState().routes.at(-2)?.name === 'Results') stack.popTo('Results', { search });
    else stack.replace('Results', { search });
  };
}
