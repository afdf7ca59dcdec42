import type { Db } from '../core/db';
import { columnsOf, orders, type ListedAd, type Market } from './market';

const REBUILD_BATCH = 5000;

/** Keeps one market's derived tables in step with its active ads. */
export function createTables(db: Db, market: Market) {
  const { kind } = market;
  const columns = columnsOf(market);
  const sorted = new Set(market.sorts.map(sort => orders[sort].column));
  const layout = `
    CREATE TABLE search_${kind} (
      num INTEGER PRIMARY KEY,
      ${columns.map(({ name, choices = [] }) => `${name} INTEGER NOT NULL /* ${choices} */`)}
    ) STRICT;
    CREATE VIRTUAL TABLE search_${kind}_terms
      USING fts5(terms, detail = none, columnsize = 0, tokenize = "ascii tokenchars '#^$?'");
    ${[...sorted].map(name => `CREATE INDEX search_${kind}_by_${name} ON search_${kind} (${name});`).join('')}`;

  function add(ad: ListedAd) {
    const values = [ad.num, ...columns.map(column => column.of(ad))];
    db.run(`INSERT INTO search_${kind} VALUES (${values.map(() => '?')})`, values);
    const terms = [...new Set(market.terms(ad))].join(' ');
    db.run(`INSERT INTO search_${kind}_terms (rowid, terms) VALUES (?, ?)`, ad.num, terms);
  }

  function remove(num: number) {
    db.run(`DELETE FROM search_${kind} WHERE num = ?`, num);
    db.run(`DELETE FROM search_${kind}_terms WHERE rowid = ?`, BigInt(num));
  }

  function rebuild() {
    db.connection.exec(
      `DROP TABLE IF EXISTS search_${kind}; DROP TABLE IF EXISTS search_${kind}_terms; ${layout}`,
    );
    for (let after: number | undefined = 0; after !== undefined;) {
      const batch: ListedAd[] = db.all(
        `SELECT ads.*, sellerType FROM ads CROSS JOIN users ON users.id = sellerId
         WHERE num > ? AND kind = ? AND status = 'active' ORDER BY num LIMIT ${REBUILD_BATCH}`,
        after,
        kind,
      );
      batch.forEach(add);
      after = batch.at(-1)?.num;
    }
    db.run('REPLACE INTO search_layouts VALUES (?, ?)', kind, layout);
  }

  if (!db.get('SELECT 1 FROM search_layouts WHERE layout = ?', layout)) db.transaction(rebuild);
  return { add, remove };
}
