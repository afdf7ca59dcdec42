import type { Estimates } from './estimates';
import type { Layout } from './layout';
import { rowsOf, type Condition, type Sql } from './market';
import { createScans } from './scans';

/** Measured, in units of one row read from an index. */
export const COST = { sort: 1.5, optionList: 1, tally: 10, termsLookUp: 16, textMatch: 4 };

/** Matches bunch together: walking up from the cheapest car, the new ones come late. */
const BUNCHING = 3;

/** One way to reach the rows that pass some conditions. */
export interface Plan {
  rows(): Sql;
  /** Whether each row stands for `ads` ads. */
  isRollup?: boolean;
  cost: number;
}

export type Plans = ReturnType<typeof plansFor>;
export type Planner = (conditions: Condition[]) => Plans;

const cheapest = (plans: Plan[]) =>
  plans.reduce((best, plan) => (plan.cost < best.cost ? plan : best));

/**
 * Picks the rollup or index that reads the fewest rows. SQLite cannot: it knows nothing of rollups,
 * or that Toyotas far outnumber Ferraris. Every plan gives the same answer.
 */
export function plansFor(layout: Layout, estimates: Estimates, conditions: Condition[]) {
  const { table, textIndex, indexes, rollups, spreads } = layout;
  const { adCount } = estimates;
  const { share, scan } = createScans(layout, estimates, conditions);
  const onColumns = conditions.filter(condition => !condition.terms);
  const match = conditions
    .flatMap(({ terms }) => (terms ? `("${terms.join('" OR "')}")` : []))
    .join(' AND ');
  const textShare = match ? estimates.textShare(match) : 1;
  const likelyMatches = adCount * share * textShare;

  const byIndex = indexes.map(({ name, key }) => {
    const { rows, cost } = scan(`${table} INDEXED BY ${name}`, key, adCount);
    return { key, rows, cost: cost + (match ? adCount * share * COST.termsLookUp : 0) };
  });

  const fromText = `${textIndex}(?) AS text CROSS JOIN ${table} NOT INDEXED ON num = text.rowid`;
  const byText = {
    rows: () => rowsOf(fromText, onColumns, match),
    cost: match ? adCount * textShare * COST.textMatch : Infinity,
  };

  const canTestAll = (key: string[]) =>
    conditions.every(({ columns }) => columns?.every(column => key.includes(column)));
  const byRollup = (candidates: typeof rollups, costPerMatch = 0) =>
    candidates
      .filter(({ key }) => canTestAll(key))
      .map(({ name, key }) => {
        const rowCount = estimates.rowCount(name);
        const { rows, cost } = scan(name, key, rowCount);
        return { rows, isRollup: true, cost: cost + rowCount * share * costPerMatch };
      });

  const toAds = cheapest([...byIndex, byText]);
  const toAdsPlus = (cost: number) => ({ rows: toAds.rows, cost: toAds.cost + cost });

  return {
    table,
    conditions,
    likelyMatches,
    toAds,

    toCount: (): Plan =>
      match && onColumns.length === 0
        ? { rows: () => rowsOf(`${textIndex}(?)`, [], match), cost: likelyMatches }
        : cheapest([toAds, ...byRollup(spreads), ...byRollup(rollups)]),

    toTally: () =>
      cheapest([toAdsPlus(likelyMatches * COST.optionList), ...byRollup(rollups, COST.tally)]),

    /** Sorts all `total` matches, or walks in order until it has met `wanted` of them. */
    toPage(column: string, wanted: number, total: number) {
      const walks = byIndex
        .filter(({ key }) => key[0] === column && key[1] === 'num')
        .map(({ rows, cost }) => ({ rows, cost: cost * Math.min(1, (BUNCHING * wanted) / total) }));
      return cheapest([...walks, toAdsPlus(total * COST.sort)]);
    },
  };
}
