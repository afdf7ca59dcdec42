import { sorts } from '@sikka/contract/search';
import { allColumns, filteredColumns, type Market } from './market';
import { orders } from './orders';

export type Layout = ReturnType<typeof layoutOf>;

/** The tables and indexes that follow from a market's description. */
export function layoutOf(market: Market) {
  const table = `search_${market.kind}`;
  const textIndex = `${table}_text`;
  const rowLog = `${table}_row_log`;
  const termsLog = `${table}_terms_log`;
  const columns = allColumns(market).map(column => column.name);
  const sorted = new Set(sorts[market.kind].map(sort => orders[sort].column));
  const integers = (names: string[]) => names.map(name => `${name} INTEGER NOT NULL`);

  const indexes = [...[...sorted].map(column => [column, 'num']), ...market.indexes].map(key => ({
    key,
    name: `${table}_by_${key.join('_')}`,
  }));
  const rollups = market.rollups.map(key => ({ key, name: `${table}_per_${key.join('_')}` }));
  // How many ads have each value of a column, which tells the planner how much a filter narrows.
  const spreadOf = (column: string) => `${table}_spread_${column}`;
  const spreads = filteredColumns(market).map(({ name }) => ({
    key: [name],
    name: spreadOf(name),
  }));

  const createGrouped = (name: string, key: string[], ...more: string[]) =>
    `CREATE TABLE ${name} (${[...integers([...key, 'ads']), ...more]}, PRIMARY KEY (${key}))
     STRICT, WITHOUT ROWID`;

  return {
    table,
    textIndex,
    rowLog,
    termsLog,
    indexes,
    rollups,
    spreads,
    spreadOf,
    rounded: filteredColumns(market).flatMap(({ name, ceilings }) => (ceilings ? name : [])),

    createTables: [
      `CREATE TABLE ${table} (num INTEGER PRIMARY KEY, ${integers(columns)}, options BLOB NOT NULL) STRICT`,
      // Rows that came (1) or went (-1) in this transaction, and that the rollups have yet to count.
      `CREATE TABLE ${rowLog} AS SELECT *, 0 AS sign FROM ${table}`,
      `CREATE TABLE ${termsLog} AS SELECT *, 0 AS sign FROM search_terms LIMIT 0`,
      `CREATE VIRTUAL TABLE ${textIndex} USING fts5(
         terms, content = '', columnsize = 0, tokenize = "ascii tokenchars '#^$?'")`,
      // A deleted ad's words leave the index at once, not at its next merge. This rules out
      // `detail = none`: with both, SQLite 3.53 can keep finding words that an edit removed.
      `INSERT INTO ${textIndex} (${textIndex}, rank) VALUES ('secure-delete', 1)`,
      ...rollups.map(({ name, key }) => createGrouped(name, key, 'tally BLOB NOT NULL')),
      ...spreads.map(({ name, key }) => createGrouped(name, key)),
    ].join(';'),

    // Every index holds every column, so a scan never leaves it.
    createIndexes: indexes
      .map(
        ({ name, key }) =>
          `CREATE INDEX ${name} ON ${table} (${[...new Set([...key, ...columns])]}, options)`,
      )
      .join(';'),
  };
}
