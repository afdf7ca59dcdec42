import type { AdKind } from '@sikka/contract/adFields';
import type { Db } from '../core/db';
import { listColumns, type Market } from './market';

/** Makes the columns of `search_car` or `search_plate` those that the market sorts or bounds by. */
function updateColumnTable(db: Db, market: Market) {
  const table = `search_${market.kind}`;
  db.connection.exec(`CREATE TABLE IF NOT EXISTS ${table} (num INTEGER PRIMARY KEY) STRICT`);
  const storedNames = db.column<string>(
    'SELECT name FROM pragma_table_info(?) WHERE NOT pk',
    table,
  );
  const names = listColumns(market).map(column => column.name);

  for (const name of storedNames.filter(each => !names.includes(each))) {
    db.connection.exec(`DROP INDEX ${table}_by_${name}; ALTER TABLE ${table} DROP COLUMN ${name}`);
  }
  for (const name of names.filter(each => !storedNames.includes(each))) {
    db.connection.exec(`ALTER TABLE ${table} ADD COLUMN ${name} INTEGER NOT NULL DEFAULT 0;
      CREATE INDEX ${table}_by_${name} ON ${table} (${name})`);
  }
}

/** Stores how each filter and sort is indexed, and marks the new and changed ones as pending. */
export function updateLayouts(db: Db, market: Market) {
  const { kind, filters, sorts } = market;
  const params = { kind, fields: JSON.stringify({ ...filters, ...sorts }) };
  updateColumnTable(db, market);
  db.run(
    `DELETE FROM search_field_layouts
     WHERE kind = :kind AND (name, layout) NOT IN (SELECT key, value FROM json_each(:fields))`,
    params,
  );
  db.run(
    `INSERT OR IGNORE INTO search_field_layouts
     SELECT :kind, key, value, (SELECT coalesce(max(num), 0) FROM ads) FROM json_each(:fields)`,
    params,
  );
}

/** The filters and sorts for which some ads have yet to be indexed. */
export const listPendingFields = (db: Db, kind: AdKind) =>
  db.column<string>(
    'SELECT name FROM search_field_layouts WHERE kind = ? AND pendingNum > 0',
    kind,
  );
