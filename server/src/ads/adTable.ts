import { carFields, plateFields } from '@sikka/contract/adFields';
import type { Db } from '../core/db';
import { listChangedColumns, type AdRow } from './adRow';

export const HAS_LISTED_ID = 'id IN (SELECT value FROM json_each(:ids))';

const SAVED_COLUMNS = [
  ...Object.keys({ ...carFields.shape, ...plateFields.shape }),
  ...['status', 'statusBeforeHidden', 'hiddenReason', 'language', 'updatedAt', 'publishedAt'],
  ...['variantName', 'coverKey', 'coverTint', 'photoCount', 'soldAt'],
  ...['statedSpecs', 'accel0to100s', 'isAccelEstimated'],
  ...['confirmedAt', 'remindedAt'],
];

export const getAdByNum = (db: Db, num: number) =>
  db.one<AdRow>('SELECT * FROM ads WHERE num = ?', num);

/** Assigns only the changed columns, because SQLite rewrites the indexes of each assigned one. */
export function updateAdRow(db: Db, ad: AdRow) {
  const assignments = listChangedColumns(getAdByNum(db, ad.num), ad)
    .filter(column => SAVED_COLUMNS.includes(column))
    .map(column => `${column} = :${column}`);
  if (assignments.length === 0) return;
  // Not through `db.run`, whose cache would keep a statement for each combination of columns.
  db.connection.prepare(`UPDATE ads SET ${assignments} WHERE num = :num`).run(ad);
}
