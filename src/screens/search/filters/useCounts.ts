import { skipToken } from '@reduxjs/toolkit/query/react';
import type { Make } from '@sikka/contract/catalogue';
import type { Search } from '@sikka/contract/filters';
import type { Counts } from '@sikka/contract/search';
import { generationsWithin, withoutFilters } from '@sikka/contract/searchEdits';
import { searchApi } from '../../../store/api/search';
import { latestReply, type QueryState } from '../latestReply';

/** Omits the loading flags, so that the start of a request does not re-render the form. */
const selectReply = <Reply>(query: QueryState<Reply>) => ({
  reply: latestReply(query),
  isError: query.isError,
});

/** How many ads a search has, in all and for each option. */
export function useCounts(search: Search, catalogue: Make[]) {
  const generations = generationsWithin(search.filters, catalogue).map(({ id }) => id);
  const main = searchApi.useCountsQuery(search, { selectFromResult: selectReply<Counts> });
  // Beside a chosen model, every other make would count as empty.
  const byMake = searchApi.useCountsQuery(
    withoutFilters(search, ['models', 'generations', 'variants']),
    {
      selectFromResult: selectReply<Counts>,
    },
  );
  const byGeneration = searchApi.useGenerationCountsQuery(
    generations.length ? { filters: { ...search.filters, generations } } : skipToken,
    { selectFromResult: selectReply<Record<string, number>> },
  );

  const counts = main.reply;
  const options: Partial<Counts['options']> = {
    ...counts?.options,
    makes: byMake.reply?.options.makes,
    generations: byGeneration.reply,
  };
  const failures = [main, byMake, byGeneration].filter(query => query.isError);

  return {
    total: counts?.total,
    prices: counts?.prices ?? [],
    options,
    failed: failures.length > 0,
    retry: () => failures.forEach(query => query.refetch()),
  };
}
