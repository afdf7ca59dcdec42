import type { Search } from '@sikka/contract/filters';
import type { Sort } from '@sikka/contract/search';
import type { Context } from '../feature';
import { createChunkCache } from './chunkCache';
import { createIndexReader } from './indexReader';
import { toConditions } from './market';
import { forEachMarket } from './markets';
import { countOptions } from './optionCounts';
import { readPage, type Paging } from './page';
import { createSorter } from './sorting';

export type SearchService = ReturnType<typeof createSearch>;

/** Queries the index of active ads. */
export function createSearch(context: Pick<Context, 'db' | 'catalogue'>) {
  const { db } = context;
  const chunkCache = createChunkCache(db);
  const markets = forEachMarket(context, market => market);
  const readers = forEachMarket(context, ({ kind }) => createIndexReader(db, chunkCache, kind));

  const findMatches = ({ kind, filters }: Search) =>
    readers[kind].findMatches(
      Object.keys(filters).flatMap(name => toConditions(markets[kind], name, filters)),
    );

  function getSorter({ kind }: Search, sort: Sort) {
    const order = markets[kind].sorts[sort];
    if (!order) throw new Error(`Sort "${sort}" is not defined for kind "${kind}".`);
    return createSorter(db, kind, readers[kind], order);
  }

  /** Runs `query` in a transaction, so that its statements and the cache share one snapshot. */
  const defineQuery = <Args extends unknown[], Result>(query: (...args: Args) => Result) =>
    db.connection.transaction((...args: Args) => {
      chunkCache.clearIfOutdated();
      return query(...args);
    });

  return {
    page: defineQuery((search: Search, paging: Paging) =>
      readPage(getSorter(search, paging.sort), findMatches(search), paging),
    ),

    count: defineQuery((search: Search) => findMatches(search).matches.size),

    /** For each of `subsets`, how many ads match both it and `search`, which is evaluated once. */
    countSubsets: defineQuery((search: Search, subsets: Search[]) => {
      const { matches } = findMatches(search);
      return subsets.map(subset => findMatches(subset).matches.andCardinality(matches));
    }),

    counts: defineQuery(({ kind, filters }: Search) =>
      countOptions(readers[kind], markets[kind], filters),
    ),

    /** How many ads match, and their lowest and highest price. */
    priceRange: defineQuery((search: Search) => {
      const matchSet = findMatches(search);
      function findFirstPrice(sort: Sort) {
        const sorter = getSorter(search, sort);
        const [num] = sorter.readSlice(matchSet, { limit: 1 });
        return num ? sorter.getValue(num) : null;
      }
      return {
        count: matchSet.matches.size,
        fromAed: findFirstPrice('priceAsc'),
        toAed: findFirstPrice('priceDesc'),
      };
    }),
  };
}
