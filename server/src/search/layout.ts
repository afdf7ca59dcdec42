import { sorts } from '@sikka/contract/search';
import { TERM_MASK_COLUMNS } from './commonTerms';
import { allColumns, filteredColumns, type Market } from './market';
import { orders } from './orders';

export type Layout = ReturnType<typeof layoutOf>;

/** The tables and indexes that follow from a market's description. */
export function layoutOf(market: Market) {
  const table = `search_${market.kind}`;
  const textIndex = `${table}_text`;
  const termsTable = `${table}_terms`;
  const rowLog = `${table}_log`;
  const termsLog = `${termsTable}_log`;
  const columns = [...TERM_MASK_COLUMNS, ...allColumns(market).map(column => column.name)];
  const sorted = new Set(sorts[market.kind].map(sort => orders[sort].column));
  const integers = (names: string[]) => names.map(name => `${name} INTEGER NOT NULL`);

  const indexes = [...[...sorted].map(column => [column]), ...market.indexes].map(key => ({
    key,
    name: `${table}_by_${key.join('_')}`,
  }));
  const tallyRollups = market.tallyRollups.map(key => ({
    key,
    name: `${table}_tally_${key.join('_')}`,
  }));
  // How many ads have each value of a column, which tells the planner how much a filter narrows.
  const spreads = filteredColumns(market).map(({ name }) => [name]);
  const spreadOf = (column: string) => `${table}_count_${column}`;
  const countRollups = [...spreads, ...market.countRollups].map(key => ({
    key,
    name: `${table}_count_${key.join('_')}`,
  }));

  const createGrouped = (name: string, key: string[], ...more: string[]) =>
    `CREATE TABLE ${name} (${[...integers([...key, 'ads']), ...more]}, PRIMARY KEY (${key}))
     STRICT, WITHOUT ROWID`;

  return {
    table,
    columns,
    textIndex,
    termsTable,
    rowLog,
    termsLog,
    indexes,
    tallyRollups,
    countRollups,
    spreadOf,
    rounded: filteredColumns(market).flatMap(({ name, ceilings }) => (ceilings ? name : [])),

    createTables: [
      `CREATE TABLE ${table} (num INTEGER PRIMARY KEY, ${integers(columns)}, options BLOB NOT NULL) STRICT`,
      // Rows that came (1) or went (-1) in this transaction, and that the rollups have yet to count.
      `CREATE TABLE ${rowLog} AS SELECT *, 0 AS sign FROM ${table}`,
      `CREATE TABLE ${termsTable} (ad INTEGER PRIMARY KEY, terms TEXT NOT NULL) STRICT`,
      `CREATE TABLE ${termsLog} AS SELECT *, 0 AS sign FROM ${termsTable}`,
      `CREATE VIRTUAL TABLE ${textIndex} USING fts5(
         terms, content = '', columnsize = 0, tokenize = "ascii tokenchars '#^$?'")`,
      // A deleted ad's words leave the index at once, not at its next merge. This rules out
      // `detail = none`: with both, SQLite 3.53 can keep finding words that an edit removed.
      `INSERT INTO ${textIndex} (${textIndex}, rank) VALUES ('secure-delete', 1)`,
      ...tallyRollups.map(({ name, key }) => createGrouped(name, key, 'tally BLOB NOT NULL')),
      ...countRollups.map(({ name, key }) => createGrouped(name, key)),
    ].join(';'),

    // Every index holds every column, so a scan never leaves it.
    createIndexes: indexes
      .map(
        ({ name, key }) =>
          `CREATE INDEX ${name} ON ${table} (${[...new Set([...key, 'num', ...columns])]}, options)`,
      )
      .join(';'),
  };
}
