import type { AdKind } from '@sikka/contract/adFields';
import type { Search } from '@sikka/contract/filters';
import type { Sort } from '@sikka/contract/search';
import { Refusal } from '../core/errors';
import type { Context } from '../feature';
import { createChunkCache } from './chunkCache';
import { createIndexReader } from './indexReader';
import { createIndexWriter } from './indexWriter';
import { listPendingFields } from './layouts';
import { isGiven, toConditions } from './market';
import { forEachMarket } from './markets';
import { countOptions } from './optionCounts';
import { readPage, type Paging } from './page';
import { createSorter } from './sorting';

export type SearchService = ReturnType<typeof createSearch>;

/** Queries and updates the index of active ads. */
export function createSearch(context: Pick<Context, 'db' | 'catalogue'>) {
  const { db } = context;
  const chunkCache = createChunkCache(db);
  const markets = forEachMarket(context, market => market);
  const readers = forEachMarket(context, ({ kind }) => createIndexReader(db, chunkCache, kind));

  /** A pending filter or sort would give incomplete results. */
  function requireIndexed(kind: AdKind, fields: Record<string, unknown>) {
    const pendingNames = listPendingFields(db, kind).filter(name => isGiven(fields[name]));
    if (pendingNames.length === 0) return;
    const message = `The index for ${pendingNames.join(', ')} is being rebuilt. Try again later.`;
    throw new Refusal(503, 'indexRebuilding', message);
  }

  function findMatches({ kind, filters }: Search) {
    requireIndexed(kind, filters);
    return readers[kind].findMatches(
      Object.keys(filters).flatMap(name => toConditions(markets[kind], name, filters)),
    );
  }

  function getSorter({ kind }: Search, sort: Sort) {
    const order = markets[kind].sorts[sort];
    if (!order) throw new Error(`Sort "${sort}" is not defined for kind "${kind}".`);
    requireIndexed(kind, { [sort]: true });
    return createSorter(db, kind, readers[kind], order);
  }

  function defineQuery<Args extends unknown[], Result>(query: (...args: Args) => Result) {
    const runInTransaction = db.connection.transaction(query);
    return (...args: Args) => {
      try {
        return runInTransaction(...args);
      } finally {
        // The caller's transaction may yet roll back the chunks that the query has cached.
        if (db.connection.inTransaction) chunkCache.clear();
      }
    };
  }

  return {
    ...createIndexWriter(context, chunkCache),

    page: defineQuery((search: Search, paging: Paging) =>
      readPage(getSorter(search, paging.sort), findMatches(search), paging),
    ),

    count: defineQuery((search: Search) => findMatches(search).matches.size),

    /** For each of `subsets`, how many ads match both it and `search`, which is evaluated once. */
    countSubsets: defineQuery((search: Search, subsets: Search[]) => {
      const { matches } = findMatches(search);
      return subsets.map(subset => findMatches(subset).matches.andCardinality(matches));
    }),

    counts: defineQuery(({ kind, filters }: Search) => {
      // The price bands are read from the thresholds of that sort.
      requireIndexed(kind, { ...filters, priceAsc: true });
      const counts = countOptions(readers[kind], markets[kind], filters);
      for (const name of listPendingFields(db, kind)) delete counts.options[name];
      return counts;
    }),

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
