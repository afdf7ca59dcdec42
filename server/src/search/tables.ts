import type { Db } from '../core/db';
import { inBatches } from '../core/inBatches';
import { computeTermMasks, selectCommonTerms } from './commonTerms';
import { layoutOf } from './layout';
import { createLoggedTable } from './loggedTable';
import { allColumns, type ListedAd, type Market } from './market';
import { numberOptions } from './optionNumbers';
import { createRollUp } from './rollups';
import { toBlob } from './tally';

/** Raise this when the same tables would be filled differently, so that servers build them again. */
const CONTENTS_VERSION = 1;
/** How many of the newest ads decide which terms are common. */
const TERM_SAMPLE_SIZE = 5000;

export const ACTIVE_ADS = `SELECT ads.*, sellerType FROM ads CROSS JOIN users ON users.id = sellerId
  WHERE status = 'active'`;

/** Keeps one market's derived tables in step with its active ads. */
export function createTables(db: Db, market: Market) {
  const { kind } = market;
  const layout = layoutOf(market);
  const { table, textIndex } = layout;
  const columns = allColumns(market);
  const options = numberOptions(market);
  const rollUp = createRollUp(db, market);
  const narrowTable = createLoggedTable(db, table, ['num', ...layout.columns, 'options'], rollUp);
  const termsTable = createLoggedTable(db, layout.termsTable, ['ad', 'terms'], rollUp);

  function readTermRanks() {
    const rows = db.all<{ term: string; rank: number }>(
      'SELECT term, rank FROM search_common_terms WHERE kind = ?',
      kind,
    );
    return new Map(rows.map(({ term, rank }) => [term, rank]));
  }
  let rankByTerm = readTermRanks();
  const getDistinctTerms = (ad: ListedAd) => [...new Set(market.terms(ad))];

  /** Lists an ad as it now is, whether or not it was listed before. */
  function list(ad: ListedAd) {
    const row = Object.fromEntries(columns.map(({ name, of }) => [name, of(ad)]));
    const terms = getDistinctTerms(ad);
    const termMasks = computeTermMasks(terms, rankByTerm);
    narrowTable.upsertRow(ad.num, [...termMasks, ...Object.values(row), toBlob(options.of(row))]);
    // A space on each side lets `instr` find a whole term.
    termsTable.upsertRow(ad.num, [` ${terms.join(' ')} `]);
  }

  function refreshCommonTerms() {
    const sample = db.all<ListedAd>(
      `${ACTIVE_ADS} AND kind = ? ORDER BY num DESC LIMIT ${TERM_SAMPLE_SIZE}`,
      kind,
    );
    db.run('DELETE FROM search_common_terms WHERE kind = ?', kind);
    selectCommonTerms(sample.map(getDistinctTerms)).forEach((term, rank) =>
      db.run('INSERT INTO search_common_terms VALUES (?, ?, ?)', kind, term, rank),
    );
    rankByTerm = readTermRanks();
  }

  function rebuild() {
    // By name, the text index comes before its own inner tables, which go with it.
    const outdated = db.column<string>(
      `SELECT name FROM sqlite_schema WHERE type = 'table' AND name GLOB ? ORDER BY name`,
      `${table}*`,
    );
    for (const name of outdated) db.connection.exec(`DROP TABLE IF EXISTS ${name}`);
    db.connection.exec(layout.createTables);
    refreshCommonTerms();

    const params = { kind, after: 0 };
    const sql = `${ACTIVE_ADS} AND kind = :kind AND num > :after`;
    for (const ad of inBatches<ListedAd>(db, sql, params)) list(ad);
    rollUp();
    db.connection.exec(layout.createIndexes);
    db.run(`INSERT INTO ${textIndex} (${textIndex}) VALUES ('optimize')`);
  }

  /** Whether the market has doubled since its common terms were selected. */
  const hasOutgrown = (adCount: number) =>
    db.number(`SELECT count(*) FROM ${table}`) > Math.max(2 * adCount, TERM_SAMPLE_SIZE);

  return {
    list,
    /** Removes an ad from every result and count. Its terms stay stored until `eraseAd`. */
    unlist: narrowTable.deleteRow,

    eraseAd(num: number) {
      narrowTable.deleteRow(num);
      termsTable.deleteRow(num);
    },

    /** In a small market one ad's words can be common terms, and they must not outlive the ad. */
    deleteUnusedCommonTerms() {
      db.run(
        `DELETE FROM search_common_terms
         WHERE kind = ? AND NOT EXISTS (SELECT 1 FROM ${textIndex}('"' || term || '"'))`,
        kind,
      );
    },

    /** Rebuilds the tables from the ads if the market's description changed or its size doubled. */
    bringUpToDate() {
      const description = JSON.stringify([CONTENTS_VERSION, layout, columns]);
      const lastBuild = db.get<{ adCount: number }>(
        'SELECT adCount FROM search_layouts WHERE layout = ?',
        description,
      );
      if (lastBuild && !hasOutgrown(lastBuild.adCount)) return;
      db.transaction(() => {
        rebuild();
        db.run(
          `REPLACE INTO search_layouts SELECT ?, ?, count(*) FROM ${table}`,
          kind,
          description,
        );
      });
    },
  };
}
