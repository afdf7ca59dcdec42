import type { Db } from '../core/db';
import { layoutOf } from './layout';
import { allColumns, type Column, type ListedAd, type Market } from './market';
import { numberOptions } from './optionNumbers';
import { toBlob } from './tally';

/** Raise this when the same tables would be filled differently, so that servers build them again. */
const CONTENTS_VERSION = 1;
const REBUILD_BATCH = 5000;

const rounded = ({ name, ceilings }: Column) =>
  ceilings
    ? `CASE ${ceilings.map(top => `WHEN ${name} <= ${top} THEN ${top}`).join(' ')} END`
    : name;

/** Keeps one market's derived tables in step with its active ads. */
export function createTables(db: Db, market: Market) {
  const layout = layoutOf(market);
  const { table, textIndex } = layout;
  const columns = allColumns(market);
  const options = numberOptions(market);

  const groupings = [...layout.spreads, ...layout.rollups].map(grouping => {
    const { name, key } = grouping;
    const groups = key.flatMap(part => columns.filter(column => column.name === part).map(rounded));
    const isRollup = layout.rollups.includes(grouping);
    const rows = `${table} WHERE num IN (SELECT value FROM json_each(:nums))`;
    return {
      count: `INSERT INTO ${name}
        SELECT ${groups}, count(*) ${isRollup ? ', tally_of(options)' : ''} FROM ${rows} GROUP BY ${groups}
        ON CONFLICT DO UPDATE SET ads = ads + :sign * excluded.ads
        ${isRollup ? ', tally = add_tallies(tally, excluded.tally, :sign)' : ''}`,
      prune: `DELETE FROM ${name} WHERE ads = 0 AND (${key}) IN (SELECT ${groups} FROM ${rows})`,
    };
  });

  /** Counts rows of the narrow table into the rollups, or out of them. */
  function roll(adNums: number[], sign: 1 | -1) {
    const nums = JSON.stringify(adNums);
    for (const { count, prune } of adNums.length > 0 ? groupings : []) {
      db.run(count, { nums, sign });
      if (sign < 0) db.run(prune, { nums });
    }
  }

  const rowOf = (ad: ListedAd) => Object.fromEntries(columns.map(({ name, of }) => [name, of(ad)]));
  const insertRow = `REPLACE INTO ${table} VALUES (?, ${columns.map(() => '?')}, ?)`;

  function writeRow(ad: ListedAd) {
    const row = rowOf(ad);
    db.run(insertRow, ad.num, Object.values(row), toBlob(options.of(row)));
  }

  /** Replaces an ad's terms, or without `terms` removes them. */
  function writeTerms(num: number, terms?: string[]) {
    // A space on each side lets `instr` find a whole term.
    const after = terms && ` ${[...new Set(terms)].join(' ')} `;
    const [before] = db.column<string>('SELECT terms FROM search_terms WHERE ad = ?', num);
    if (before === after) return;
    const index = `INSERT INTO ${textIndex} (${textIndex}, rowid, terms) VALUES (?, ?, ?)`;
    if (before) {
      db.run('DELETE FROM search_terms WHERE ad = ?', num);
      db.run(index, 'delete', num, before);
    }
    if (after) {
      db.run('INSERT INTO search_terms VALUES (?, ?)', num, after);
      db.run(index, null, num, after);
    }
  }

  function write(ads: ListedAd[]) {
    ads.forEach(writeRow);
    for (const ad of ads) writeTerms(ad.num, market.terms(ad));
  }

  function rebuild() {
    // By name, the text index comes before its own inner tables, which go with it.
    const stale = db.column<string>(
      `SELECT name FROM sqlite_schema WHERE type = 'table' AND name GLOB ? ORDER BY name`,
      `${table}*`,
    );
    for (const name of stale) db.connection.exec(`DROP TABLE IF EXISTS ${name}`);
    db.run('DELETE FROM search_terms WHERE (SELECT kind FROM ads WHERE num = ad) = ?', market.kind);
    db.connection.exec(layout.createTables);
    for (let after: number | undefined = 0; after !== undefined;) {
      const batch: ListedAd[] = db.all(
        `SELECT ads.*, sellerType FROM ads CROSS JOIN users ON users.id = sellerId
         WHERE num > ? AND kind = ? AND status = 'active' ORDER BY num LIMIT ${REBUILD_BATCH}`,
        after,
        market.kind,
      );
      write(batch);
      after = batch.at(-1)?.num;
    }
    roll(db.column(`SELECT num FROM ${table}`), 1);
    db.connection.exec(layout.createIndexes);
    db.run(`INSERT INTO ${textIndex} (${textIndex}) VALUES ('optimize')`);
  }

  return {
    /** Builds the tables afresh from the ads if the market's description has changed. */
    bringUpToDate() {
      const description = JSON.stringify([CONTENTS_VERSION, layout, columns]);
      if (db.get('SELECT 1 FROM search_layouts WHERE layout = ?', description)) return;
      db.transaction(() => {
        rebuild();
        db.run('REPLACE INTO search_layouts VALUES (?, ?)', market.kind, description);
      });
    },

    /** Lists these ads as they now are, whether or not they were listed before. */
    list(ads: ListedAd[]) {
      const nums = ads.map(ad => ad.num);
      const listed = `SELECT num FROM ${table} WHERE num IN (SELECT value FROM json_each(?))`;
      roll(db.column(listed, JSON.stringify(nums)), -1);
      write(ads);
      roll(nums, 1);
    },

    unlist(num: number) {
      roll([num], -1);
      db.run(`DELETE FROM ${table} WHERE num = ?`, num);
      writeTerms(num);
    },
  };
}
