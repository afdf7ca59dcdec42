import { useRoute } from '@react-navigation/native';
import type { Search } from '@sikka/contract/filters';
import { hasFilters, withFilters } from '@sikka/contract/searchEdits';
import { useStack, type Routes } from '../navigation/routes';
import { historyChanged } from '../store/recentSearches';
import { useAppDispatch } from './store';
import { useSearchedSellerId } from './useSearchedSellerId';

/** Remembers a search and shows its results. Search and Filters give way, so screens never pile up. */
export function useShowResults() {
  const stack = useStack();
  const { name } = useRoute();
  const dispatch = useAppDispatch();
  const sellerId = useSearchedSellerId();

  return (requested: Search, { sort, phrase, ignored }: Omit<Routes['Results'], 'search'> = {}) => {
    const search = sellerId ? withFilters(requested, { sellerId }) : requested;
    if (hasFilters(search)) dispatch(historyChanged({ action: 'add', search }));
    // Merged into the Results below, these replace its phrase and keep its sort unless one is given.
    const params = { search, phrase, ignored, ...(sort && { sort }) };
    const isAboveResults = stack.getState().routes.at(-2)?.name === 'Results';
    if (name !== 'Search' && name !== 'Filters') stack.navigate('Results', params);
    else if (isAboveResults) stack.popTo('Results', params, { merge: true });
    else stack.replace('Results', params);
  };
}
