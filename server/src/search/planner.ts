import type { Estimates } from './estimates';
import type { Layout } from './layout';
import { rowsOf, type Condition, type Sql } from './market';
import { createScans } from './scans';

/** Measured, in units of one row read from an index. */
const COST = {
  /** Comparing a match with the last row of a page. */
  sortComparison: 1.5,
  /** Inserting a match into the sorter. */
  sortInsertion: 4,
  optionList: 1,
  tally: 10,
  termsLookup: 16,
  textEntry: 0.5,
  textJoin: 6,
};

/** Matches cluster in an index: in ascending price order, new cars come late. */
const CLUSTERING_FACTOR = 6;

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

const addCost = ({ rows, cost }: Plan, extraCost: number) => ({ rows, cost: cost + extraCost });

/**
 * Picks the rollup or index that reads the fewest rows. SQLite cannot: it knows nothing of rollups,
 * or that Toyotas far outnumber Ferraris. Every plan gives the same answer.
 */
export function plansFor(layout: Layout, estimates: Estimates, conditions: Condition[]) {
  const { table, textIndex, indexes, tallyRollups, countRollups } = layout;
  const { adCount } = estimates;
  const { share, planScan } = createScans(layout, estimates, conditions);
  const onColumns = conditions.filter(condition => !condition.terms);
  const match = conditions
    .flatMap(({ terms }) => (terms ? `("${terms.join('" OR "')}")` : []))
    .join(' AND ');
  const textShare = match ? estimates.textShare(match) : 1;
  const likelyMatches = adCount * share * textShare;
  const needsLookup = conditions.some(condition => condition.needsLookup);
  const lookupCost = needsLookup ? adCount * share * COST.termsLookup : 0;

  const planIndexScan = ({ name, key }: (typeof indexes)[number], minDepth?: number) =>
    planScan(`${table} INDEXED BY ${name}`, key, adCount, minDepth);

  const fromText = `${textIndex}(?) AS text CROSS JOIN ${table} NOT INDEXED ON num = text.rowid`;
  const byText = {
    rows: () => rowsOf(fromText, onColumns, match),
    cost: match ? adCount * textShare * COST.textJoin : Infinity,
  };

  // The text index holds an unlisted ad until the backlog reaches it.
  const isListedSql = `rowid NOT IN (SELECT ad FROM search_backlog WHERE ad NOT IN (SELECT num FROM ${table}))`;
  const byTextWithoutJoin = {
    rows: () => ({ sql: `${textIndex}(?) WHERE ${isListedSql}`, params: [match] }),
    cost:
      match && !onColumns.length ? likelyMatches * conditions.length * COST.textEntry : Infinity,
  };

  const canTestAll = (key: string[]) =>
    conditions.every(({ columns }) => columns?.every(column => key.includes(column)));
  const planRollupScans = (rollups: typeof countRollups, costPerMatch = 0) =>
    rollups
      .filter(({ key }) => canTestAll(key))
      .map(({ name, key }) => {
        const rowCount = estimates.rowCount(name);
        const { rows, cost } = planScan(name, key, rowCount);
        return { rows, isRollup: true, cost: cost + rowCount * share * costPerMatch };
      });

  const byIndex = cheapest(indexes.map(index => planIndexScan(index)));
  const toAds = cheapest([addCost(byIndex, lookupCost), byText]);

  /**
   * An index whose key ends in the sort column has one sorted run for each seek, and SQLite leaves a
   * run at its first match that falls after the first `limit` rows.
   */
  function planOrderedScan(index: (typeof indexes)[number], limit: number, total: number) {
    const { rows, cost, seekCount, seekCost } = planIndexScan(index, index.key.length - 1);
    const matchesRead = Math.min(total, limit * (1 + Math.log2(seekCount || 1)) + seekCount);
    const shareRead = Math.min(1, (CLUSTERING_FACTOR * limit + matchesRead) / total);
    const mergeCost = seekCount > 1 ? matchesRead * COST.sortInsertion : 0;
    return { rows, cost: seekCost + mergeCost + shareRead * (cost - seekCost + lookupCost) };
  }

  return {
    table,
    conditions,
    likelyMatches,
    toAds,
    toSortedAds: addCost(toAds, likelyMatches * COST.sortInsertion),

    toCount: () =>
      cheapest([
        toAds,
        byTextWithoutJoin,
        ...planRollupScans(countRollups),
        ...planRollupScans(tallyRollups),
      ]),

    toTally: () =>
      cheapest([
        addCost(toAds, likelyMatches * COST.optionList),
        ...planRollupScans(tallyRollups, COST.tally),
      ]),

    /** Sorts all `total` matches, or reads them in `column` order until it has `limit` of them. */
    toPage: (column: string, limit: number, total: number) =>
      cheapest([
        addCost(toAds, total * COST.sortComparison),
        ...indexes
          .filter(({ key }) => key.at(-1) === column)
          .map(index => planOrderedScan(index, limit, total)),
      ]),
  };
}
