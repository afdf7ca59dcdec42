import type { Estimates } from './estimates';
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
  const narrowings = new Map(
    [...byColumn].map(([column, own]) => [column, estimates.narrowing(column, own)]),
  );

  /** Naming each value that passes, even for a column with no filter, lets SQLite use the next. */
  function seekIn(column: string) {
    const { sql, params } = rowsOf(layout.spreadOf(column), on(column));
    return { sql: `${column} IN (SELECT ${column} FROM ${sql})`, params };
  }

  function rowsSeeking(source: string, columns: string[]) {
    const settled = columns.flatMap(on);
    const others = conditions.filter(condition => !settled.includes(condition));
    return rowsOf(source, [...columns.map(seekIn), ...others]);
  }

  return {
    /** The share of all ads that pass, text aside, if the columns are independent. */
    share: [...narrowings.values()].reduce((left, { share }) => left * share, 1),

    /** Seeks in as many of the key's leading columns as pays. */
    scan(source: string, key: string[], rowCount: number) {
      const useful = key.slice(0, key.findLastIndex(column => byColumn.has(column)) + 1);
      let best = { cost: rowCount, depth: 0 };
      let seeks = 1;
      let rowsLeft = rowCount;
      for (const [at, column] of useful.entries()) {
        const { valueCount, share } = narrowings.get(column) ?? estimates.narrowing(column, []);
        // A rounded column's real values are not listed anywhere, so it is read as one range.
        const isRange = layout.rounded.includes(column);
        if (!isRange) seeks *= valueCount;
        rowsLeft *= share;
        const cost = seeks * SEEK_COST + rowsLeft;
        if (cost < best.cost) best = { cost, depth: isRange ? at : at + 1 };
        if (isRange) break;
      }
      return { cost: best.cost, rows: () => rowsSeeking(source, key.slice(0, best.depth)) };
    },
  };
}
