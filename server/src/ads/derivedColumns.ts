import type { Core } from '../core/core';
import type { AdRow } from './adRow';
import { HAS_LISTED_ID } from './adTable';

/** These changes are no edits, so they leave `updatedAt` and emit no `adsChanged`. */
export const createDerivedColumnWriter = ({ db, events, now }: Core) => ({
  setReserved: (id: string, isReserved: boolean) =>
    db.run('UPDATE ads SET reserved = ? WHERE id = ?', Number(isReserved), id),

  /** Records that the active ads among `ids` are still for sale. */
  confirm: (ids: string[]) =>
    db.run(
      `UPDATE ads SET confirmedAt = :now, remindedAt = NULL
         WHERE ${HAS_LISTED_ID} AND status = 'active'`,
      { ids: JSON.stringify(ids), now: now() },
    ),

  markReminded: (id: string) => db.run('UPDATE ads SET remindedAt = ? WHERE id = ?', now(), id),

  setPriceRating(num: number, priceRating: AdRow['priceRating']) {
    // Most ratings stay the same, and an UPDATE with RETURNING is slow even when it matches no row.
    const isChanged = db.number(
      'SELECT priceRating IS NOT ? FROM ads WHERE num = ?',
      priceRating,
      num,
    );
    if (!isChanged) return;
    const ad = db.one<AdRow>(
      'UPDATE ads SET priceRating = ? WHERE num = ? RETURNING *',
      priceRating,
      num,
    );
    if (ad.status === 'active') events.emit('priceRatingChanged', { ad });
  },
});
