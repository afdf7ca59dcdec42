import { HIDDEN_CODE } from '@sikka/contract/plates';
import type { Db } from '../core/db';
import type { AdRow } from './adRow';

// The only module that reads or writes `hidden_plate_codes`.

export const findHiddenCode = (db: Db, ad: AdRow) =>
  db.column<string>('SELECT code FROM hidden_plate_codes WHERE adNum = ?', ad.num)[0];

/** The code as the seller entered it, hidden or not. */
export const getActualCode = (db: Db, ad: AdRow) =>
  ad.code === HIDDEN_CODE ? (findHiddenCode(db, ad) ?? null) : ad.code;

/** Stores the actual `code` if the seller hides it, and returns the value for `ads.code`. */
export function storeCode(db: Db, { kind, num, code, hideCode }: AdRow) {
  if (kind !== 'plate') return code;
  db.run('DELETE FROM hidden_plate_codes WHERE adNum = ?', num);
  if (!hideCode || code === null) return code;
  db.run('INSERT INTO hidden_plate_codes (adNum, code) VALUES (?, ?)', num, code);
  return HIDDEN_CODE;
}

/**
 * The id of another seller's active ad for the same plate, where at least one of the two hides its
 * code. The result reveals that code, so it must affect nothing that a non-moderator can observe.
 */
export function findHiddenCodeDuplicateId(db: Db, ad: AdRow) {
  if (ad.kind !== 'plate') return undefined;
  const [id] = db.column<string>(
    `SELECT id FROM ads LEFT JOIN hidden_plate_codes AS hidden ON adNum = num
     WHERE status = 'active' AND sellerId != :sellerId AND (hideCode OR :hideCode)
       AND number = :number AND emirate = :emirate AND plateType = :plateType
       AND coalesce(hidden.code, ads.code) = :code`,
    { ...ad, code: getActualCode(db, ad) },
  );
  return id;
}
