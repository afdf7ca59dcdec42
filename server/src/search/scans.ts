import { getOrCompute, type Estimates, type Narrowing } from './estimates';
import type { Layout } from './layout';
import { rowsOf, type Condition } from './market';

/** A seek costs as much as reading this many rows. */
const SEEK_COST = 8;

/** Works out how to read any sorted index or rollup under these conditions, and at what cost. */
export function createScans(layout: Layout, estimates: Estimates, conditions: Condition[]) {
  const byColumn = new Map<string, Condition[]>();
  for (const condition of conditions.map(each => each.roughly ?? each)) {
    const [column, another] = condition.columns ?? [];
    if (column && !another) byColumn.set(column, [...(byColumn.get(column) ?? []), condition]);
  }
  const on = (column: string) => byColumn.get(column) ?? [];
  const narrowings = new Map<string, Narrowing>();
  const getNarrowing = (column: string) =>
    getOrCompute(narrowings, column, () => estimates.narrowing(column, on(column)));

  /** Naming each value that passes, even for a column with no filter, lets SQLite use the next. */
  function seekIn(column: string) {
    const { sql, params } = rowsOf(layout.spreadOf(column), on(column));
    return { sql: `${column} IN (SELECT ${column} FROM ${sql})`, params };
  }

  /** A text condition has no column, and is taken to be the most selective. */
  function estimateShare(condition: Condition) {
    const [column] = (condition.roughly ?? condition).columns ?? [];
    return column ? getNarrowing(column).share : 0;
  }

  function rowsSeeking(source: string, columns: string[]) {
    const settled = columns.flatMap(on);
    const others = conditions.filter(condition => !settled.includes(condition));
    // SQLite tests conditions in the order written, so the most selective comes first.
    others.sort((a, b) => estimateShare(a) - estimateShare(b));
    return rowsOf(source, [...columns.map(seekIn), ...others]);
  }

  return {
    /** The share of all ads that pass, text aside, if the columns are independent. */
    share: [...byColumn.keys()].reduce((share, column) => share * getNarrowing(column).share, 1),

    /** Seeks in as many of the leading `key` columns as is cheapest, and in at least `minDepth`. */
    planScan(source: string, key: string[], rowCount: number, minDepth = 0) {
      const maxDepth = Math.max(minDepth, key.findLastIndex(column => byColumn.has(column)) + 1);
      let best = { depth: 0, seekCount: 1, cost: minDepth > 0 ? Infinity : rowCount };
      let seekCount = 1;
      let rowsLeft = rowCount;
      for (const [index, column] of key.slice(0, maxDepth).entries()) {
        const { valueCount, share } = getNarrowing(column);
        // A rounded column's real values are not listed anywhere, so it is read as one range.
        const isRange = layout.rounded.includes(column);
        const depth = isRange ? index : index + 1;
        if (!isRange) seekCount *= valueCount;
        rowsLeft *= share;
        const cost = seekCount * SEEK_COST + rowsLeft;
        if (depth >= minDepth && cost < best.cost) best = { depth, seekCount, cost };
        if (isRange) break;
      }
      return {
        rows: () => rowsSeeking(source, key.slice(0, best.depth)),
        cost: best.cost,
        seekCount: best.seekCount,
        seekCost: best.seekCount * SEEK_COST,
      };
    },
  };
}
