import type { Db } from '../core/db';
import { createEstimates } from './estimates';
import { layoutOf } from './layout';
import { filteredColumns, rowsOf, type Condition, type Market, type Sql } from './market';

/** Measured, in units of one row read from an index. */
export const COST = { seek: 8, sort: 1.5, optionList: 2, tally: 10, termsLookUp: 12, textMatch: 4 };

/** Matches bunch together: walking up from the cheapest car, the new ones come late. */
const BUNCHING = 3;

/** One way to reach the rows that pass some conditions. */
export interface Plan {
  rows(): Sql;
  /** Whether each row stands for `ads` ads. */
  isRollup?: boolean;
  cost: number;
}

export type Planner = ReturnType<typeof createPlanner>;
export type Plans = ReturnType<Planner>;

const cheapest = (plans: Plan[]) =>
  plans.reduce((best, plan) => (plan.cost < best.cost ? plan : best));

/**
 * Picks the rollup or index that reads the fewest rows. SQLite cannot: it knows nothing of rollups,
 * or that Toyotas far outnumber Ferraris. Every plan gives the same answer.
 */
export function createPlanner(db: Db, market: Market) {
  const { table, textIndex, indexes, rollups, spreadOf } = layoutOf(market);
  const estimates = createEstimates(db, market);
  const rounded = filteredColumns(market).flatMap(({ name, ceilings }) => (ceilings ? name : []));

  return (conditions: Condition[]) => {
    const onColumns = conditions.filter(condition => !condition.terms);
    const onTerms = conditions.filter(condition => condition.terms);
    const match = onTerms.map(({ terms = [] }) => `("${terms.join('" OR "')}")`).join(' AND ');
    const rough = onColumns.map(condition => condition.roughly ?? condition);
    const on = (column: string) =>
      rough.filter(({ columns }) => columns?.length === 1 && columns[0] === column);

    const known: Record<string, { valueCount: number; share: number }> = {};
    const narrowingOf = (column: string) =>
      (known[column] ??= estimates.narrowing(column, on(column)));
    const filtered = new Set(rough.flatMap(condition => condition.columns ?? []));
    const share = [...filtered].reduce((left, column) => left * narrowingOf(column).share, 1);
    const textShare = match ? estimates.textShare(match) : 1;
    const adCount = estimates.adCount();

    /** Reads rows sorted by `key`, seeking to each value that passes in as many columns as pays. */
    function scan(source: string, key: string[], rowCount: number): Plan {
      let [cost, depth, seeks, rowsLeft] = [rowCount, 0, 1, rowCount];
      for (const [at, column] of key
        .slice(0, key.findLastIndex(part => filtered.has(part)) + 1)
        .entries()) {
        // A rounded column's real values are not listed anywhere, so it is read as one range.
        const isRange = rounded.includes(column);
        if (!isRange) seeks *= narrowingOf(column).valueCount;
        rowsLeft *= narrowingOf(column).share;
        const deeper = seeks * COST.seek + rowsLeft;
        if (deeper < cost) [cost, depth] = [deeper, isRange ? at : at + 1];
        if (isRange) break;
      }
      function seekIn(column: string) {
        const { sql, params } = rowsOf(spreadOf(column), on(column));
        return { sql: `${column} IN (SELECT ${column} FROM ${sql})`, params };
      }
      function rows() {
        const sought = key.slice(0, depth);
        const settled = sought.flatMap(on);
        const others = onColumns.filter(condition => !settled.includes(condition));
        return rowsOf(source, [...sought.map(seekIn), ...others, ...onTerms]);
      }
      return { rows, cost };
    }

    const byIndex = indexes.map(({ name, key }) => {
      const { rows, cost } = scan(`${table} INDEXED BY ${name}`, key, adCount);
      return { key, rows, cost: cost + (match ? adCount * share * COST.termsLookUp : 0) };
    });
    const byText = {
      rows: () =>
        rowsOf(
          `${textIndex}(?) AS text CROSS JOIN ${table} NOT INDEXED ON num = text.rowid`,
          onColumns,
          match,
        ),
      cost: match ? adCount * textShare * COST.textMatch : Infinity,
    };
    const toAds = cheapest([...byIndex, byText]);

    const byRollup = (costPerMatch: number) =>
      rollups
        .filter(({ key }) =>
          conditions.every(({ columns }) => columns?.every(column => key.includes(column))),
        )
        .map(({ name, key }) => {
          const rowCount = estimates.rowCount(name);
          const { rows, cost } = scan(name, key, rowCount);
          return { rows, isRollup: true, cost: cost + rowCount * share * costPerMatch };
        });
    const likelyMatches = adCount * share * textShare;

    return {
      table,
      conditions,
      likelyMatches,
      toAds,

      toCount: (): Plan =>
        match && onColumns.length === 0
          ? { rows: () => rowsOf(`${textIndex}(?)`, [], match), cost: likelyMatches }
          : cheapest([toAds, ...byRollup(0)]),

      toTally: () =>
        cheapest([
          { ...toAds, cost: toAds.cost + likelyMatches * COST.optionList },
          ...byRollup(COST.tally),
        ]),

      /** Sorts all `total` matches, or walks in order until it has met `wanted` of them. */
      toPage(column: string, wanted: number, total: number) {
        const walks = byIndex
          .filter(({ key }) => key[0] === column && key[1] === 'num')
          .map(plan => ({ ...plan, cost: plan.cost * Math.min(1, (BUNCHING * wanted) / total) }));
        return cheapest([...walks, { ...toAds, cost: toAds.cost + total * COST.sort }]);
      },
    };
  };
}
