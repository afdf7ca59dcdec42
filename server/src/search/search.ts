import type { Search } from '@sikka/contract/filters';
import type { Context } from '../feature';
import { createCounter } from './counting';
import { createEstimates } from './estimates';
import { layoutOf } from './layout';
import { conditionsOf } from './market';
import { forEachMarket } from './markets';
import { createOptionCounts } from './optionCounts';
import { readPage, type Paging } from './page';
import { plansFor, type Planner } from './planner';

/** Answers questions about the active ads. It keeps no ads or results, so any feature may make one. */
export function createSearch(context: Pick<Context, 'db' | 'catalogue'>) {
  const { db } = context;
  const markets = forEachMarket(context, market => {
    const layout = layoutOf(market);
    return {
      market,
      layout,
      newEstimates: createEstimates(db, layout),
      countOptions: createOptionCounts(market),
    };
  });

  function begin({ kind, filters }: Search) {
    const { market, layout, newEstimates } = markets[kind];
    const estimates = newEstimates();
    const planner: Planner = conditions => plansFor(layout, estimates, conditions);
    return {
      counter: createCounter(db, planner),
      plan: () => planner(conditionsOf(market, filters)),
    };
  }

  return {
    page(search: Search, paging: Paging) {
      const { counter, plan } = begin(search);
      return readPage(db, plan(), counter, paging);
    },

    count(search: Search) {
      const { counter, plan } = begin(search);
      return counter.countAds(plan());
    },

    counts: (search: Search) =>
      markets[search.kind].countOptions(begin(search).counter, search.filters),

    /** The number of active ads, up to a few seconds old. */
    estimateAdCount: (kind: Search['kind']) => markets[kind].newEstimates().adCount,

    /** How many ads match, and their lowest and highest price. */
    priceRange(search: Search) {
      const { sql, params } = begin(search).plan().toAds.rows();
      return db.one<{ count: number; fromAed: number | null; toAed: number | null }>(
        `SELECT count(*) AS count, min(priceAed) AS fromAed, max(priceAed) AS toAed FROM ${sql}`,
        params,
      );
    },
  };
}
