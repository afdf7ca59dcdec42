import type { Context } from '../feature';
import { createIndexWriter } from './indexWriter';
import { listColumns, type Market } from './market';
import { forEachMarket } from './markets';

/** Raise this when the same filters would index an ad differently, so that servers rebuild. */
const CONTENTS_VERSION = 1;
const BATCH_SIZE = 5000;

function buildTableSql(market: Market) {
  const table = `search_${market.kind}`;
  const columnNames = listColumns(market).map(column => column.name);
  const definitions = columnNames.map(name => `${name} INTEGER NOT NULL`);
  return [
    `DROP TABLE IF EXISTS ${table}`,
    `CREATE TABLE ${table} (num INTEGER PRIMARY KEY, ${definitions}) STRICT`,
    ...columnNames.map(name => `CREATE INDEX ${table}_by_${name} ON ${table} (${name})`),
  ].join(';');
}

/** Rebuilds the index from the active ads if it was built for other filters, or never built. */
export function rebuildIndexIfOutdated(context: Pick<Context, 'db' | 'catalogue'>) {
  const { db } = context;
  const markets = Object.values(forEachMarket(context, market => market));
  const layout = JSON.stringify([CONTENTS_VERSION, markets]);
  if (db.get('SELECT 1 FROM search_layouts WHERE layout = ?', layout)) return;

  const writer = createIndexWriter(context);
  db.transaction(() => {
    db.connection.exec(`DELETE FROM search_bitmaps; DELETE FROM search_ad_bitmaps;
      ${markets.map(buildTableSql).join(';')}`);
    const nums = db.column<number>(`SELECT num FROM ads WHERE status = 'active' ORDER BY num`);
    for (let start = 0; start < nums.length; start += BATCH_SIZE) {
      writer.reindexAds(nums.slice(start, start + BATCH_SIZE));
    }
    db.run('REPLACE INTO search_layouts (rowid, layout) VALUES (1, ?)', layout);
  });
}
