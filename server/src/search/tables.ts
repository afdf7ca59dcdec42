import type { Db } from '../core/db';
import { layoutOf } from './layout';
import { allColumns, type ListedAd, type Market } from './market';
import { numberOptions } from './optionNumbers';
import { createRollUp } from './rollups';
import { toBlob } from './tally';

/** Raise this when the same tables would be filled differently, so that servers build them again. */
const CONTENTS_VERSION = 2;
const REBUILD_BATCH = 5000;

/** Keeps one market's derived tables in step with its active ads. */
export function createTables(db: Db, market: Market) {
  const layout = layoutOf(market);
  const { table, textIndex } = layout;
  const columns = allColumns(market);
  const options = numberOptions(market);
  const rollUp = createRollUp(db, market);

  /** Makes a function that sets an ad's row in `target`, or removes it, and logs what changed. */
  const writerFor = (target: string, key: string, log: string) => (num: number, row?: object) => {
    const own = `${target} WHERE ${key} = ?`;
    const values = Object.values(row ?? {});
    const marks = values.map(() => '?');
    if (row && db.number(`SELECT (${Object.keys(row)}) = (${marks}) FROM ${own}`, values, num))
      return;

    if (db.run(`INSERT INTO ${log} SELECT *, -1 FROM ${own}`, num).changes)
      db.run(`DELETE FROM ${own}`, num);
    if (row) {
      db.run(`INSERT INTO ${target} VALUES (?, ${marks})`, num, values);
      db.run(`INSERT INTO ${log} SELECT *, 1 FROM ${own}`, num);
    }
    db.beforeCommit(rollUp);
  };
  const writeRow = writerFor(table, 'num', layout.rowLog);
  const writeTerms = writerFor('search_terms', 'ad', layout.termsLog);

  /** Lists an ad as it now is, whether or not it was listed before. */
  function list(ad: ListedAd) {
    const row = Object.fromEntries(columns.map(({ name, of }) => [name, of(ad)]));
    writeRow(ad.num, { ...row, options: toBlob(options.of(row)) });
    // A space on each side lets `instr` find a whole term.
    writeTerms(ad.num, { terms: ` ${[...new Set(market.terms(ad))].join(' ')} ` });
  }

  function rebuild() {
    // By name, the text index comes before its own inner tables, which go with it.
    const outdated = db.column<string>(
      `SELECT name FROM sqlite_schema WHERE type = 'table' AND name GLOB ? ORDER BY name`,
      `${table}*`,
    );
    for (const name of outdated) db.connection.exec(`DROP TABLE IF EXISTS ${name}`);
    db.run('DELETE FROM search_terms WHERE (SELECT kind FROM ads WHERE num = ad) = ?', market.kind);
    db.connection.exec(layout.createTables);

    let after: number | undefined = 0;
    while (after !== undefined) {
      const batch: ListedAd[] = db.all(
        `SELECT ads.*, sellerType FROM ads CROSS JOIN users ON users.id = sellerId
         WHERE num > ? AND kind = ? AND status = 'active' ORDER BY num LIMIT ${REBUILD_BATCH}`,
        after,
        market.kind,
      );
      batch.forEach(list);
      after = batch.at(-1)?.num;
    }
    rollUp();
    db.connection.exec(layout.createIndexes);
    db.run(`INSERT INTO ${textIndex} (${textIndex}) VALUES ('optimize')`);
  }

  return {
    list,

    unlist(num: number) {
      writeRow(num);
      writeTerms(num);
    },

    /** Builds the tables afresh from the ads if the market's description has changed. */
    bringUpToDate() {
      const description = JSON.stringify([CONTENTS_VERSION, layout, columns]);
      if (db.get('SELECT 1 FROM search_layouts WHERE layout = ?', description)) return;
      db.transaction(() => {
        rebuild();
        db.run('REPLACE INTO search_layouts VALUES (?, ?)', market.kind, description);
      });
    },
  };
}
