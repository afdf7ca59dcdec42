import type { PriceChange } from '@sikka/contract/prices';
import { isoTime } from '@sikka/contract/time';
import type { AdRow } from '../ads/adRow';
import type { Core } from '../core/core';
import type { Db } from '../core/db';

const MAX_LISTED_PRICES = 20;

interface PriceHistoryRow {
  priceAed: number;
  changeAed: number | null;
  lowestAed: number;
  createdAt: number;
}

const NEWEST_FIRST_SQL = 'SELECT * FROM price_history WHERE adNum = ? ORDER BY num DESC';

export const listPriceHistory = (db: Db, adNum: number): PriceChange[] =>
  db
    .all<PriceHistoryRow>(`${NEWEST_FIRST_SQL} LIMIT ${MAX_LISTED_PRICES}`, adNum)
    .map(({ priceAed, changeAed, createdAt }) => ({
      priceAed,
      changeAed,
      createdAt: isoTime(createdAt),
    }));

/**
 * Records the price of an active ad if it changed, and emits `priceDropped` at a new minimum.
 * A price set in any other status is recorded when the ad next becomes active.
 */
export function recordPrice({ db, events, now }: Core, ad: AdRow) {
  const { priceAed } = ad;
  if (ad.status !== 'active' || priceAed === null) return;
  const previous = db.get<PriceHistoryRow>(`${NEWEST_FIRST_SQL} LIMIT 1`, ad.num);
  if (previous?.priceAed === priceAed) return;

  db.run(
    `INSERT INTO price_history (adNum, priceAed, changeAed, lowestAed, createdAt)
     VALUES (:adNum, :priceAed, :changeAed, :lowestAed, :createdAt)`,
    {
      adNum: ad.num,
      priceAed,
      changeAed: previous ? priceAed - previous.priceAed : null,
      lowestAed: Math.min(priceAed, previous?.lowestAed ?? priceAed),
      createdAt: now(),
    },
  );
  // The drop is measured from the previous minimum, so raising the price first cannot inflate it.
  if (previous && priceAed < previous.lowestAed) {
    events.emit('priceDropped', { ad, fromAed: previous.lowestAed });
  }
}
