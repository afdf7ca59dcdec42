import type { Search } from '@sikka/contract/filters';
import type { Context } from '../feature';
import { createCounter } from './counting';
import { conditionsOf } from './market';
import { forEachMarket } from './markets';
import { createOptionCounts } from './optionCounts';
import { readPage, type Paging } from './page';
import { createPlanner } from './planner';

/** Answers questions about the active ads. It holds no state, so any feature may make its own. */
export function createSearch(context: Pick<Context, 'db' | 'catalogue'>) {
  const { db } = context;
  const markets = forEachMarket(context, market => {
    const planner = createPlanner(db, market);
    const counter = createCounter(db, planner);
    return { market, planner, counter, countOptions: createOptionCounts(market, counter) };
  });

  function plansFor({ kind, filters }: Search) {
    const { market, planner } = markets[kind];
    return planner(conditionsOf(market, filters));
  }

  return {
    page(search: Search, paging: Paging) {
      const plans = plansFor(search);
      return readPage(db, plans, markets[search.kind].counter.countAds(plans), paging);
    },

    count: (search: Search) => markets[search.kind].counter.countAds(plansFor(search)),
    counts: ({ kind, filters }: Search) => markets[kind].countOptions(filters),

    /** How many ads match, and their lowest and highest price. */
    priceRange(search: Search) {
      const { sql, params } = plansFor(search).toAds.rows();
      return db.one<{ count: number; fromAed: number | null; toAed: number | null }>(
        `SELECT count(*) AS count, min(priceAed) AS fromAed, max(priceAed) AS toAed FROM ${sql}`,
        params,
      );
    },
  };
}
