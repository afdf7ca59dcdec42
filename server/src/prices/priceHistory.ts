import type { PriceChange } from '@sikka/contract/prices';
import { DAY, isoTime } from '@sikka/contract/time';
import type { AdRow } from '../ads/adRow';
import type { Core } from '../core/core';
import type { Db } from '../core/db';

const MAX_LISTED_PRICES = 20;
/** Stops a seller from flooding buyers with notifications through many tiny reductions. */
const MAX_DROP_EVENTS_PER_DAY = 5;

interface PriceHistoryRow {
  priceAed: number;
  changeAed: number | null;
  lowestAed: number;
  createdAt: number;
}

const NEWEST_FIRST_SQL = 'SELECT * FROM price_history WHERE adNum = ? ORDER BY num DESC';
const IS_DROP = 'changeAed < 0 AND priceAed = lowestAed';

export const listPriceHistory = (db: Db, adNum: number): PriceChange[] =>
  db
    .all<PriceHistoryRow>(`${NEWEST_FIRST_SQL} LIMIT ${MAX_LISTED_PRICES}`, adNum)
    .map(({ priceAed, changeAed, createdAt }) => ({
      priceAed,
      changeAed,
      createdAt: isoTime(createdAt),
    }));

const countPriceDrops = (db: Db, adNum: number, since: number) =>
  db.number(
    `SELECT count(DISTINCT lowestAed) FROM price_history
     WHERE adNum = :adNum AND createdAt > :since AND ${IS_DROP}`,
    { adNum, since },
  );

/** Keeps the listed prices, and the latest drops, so that other edits cannot reset their limit. */
const trimPriceHistory = (db: Db, adNum: number) =>
  db.run(
    `DELETE FROM price_history WHERE adNum = :adNum
       AND num NOT IN (
         SELECT num FROM price_history WHERE adNum = :adNum
         ORDER BY num DESC LIMIT ${MAX_LISTED_PRICES})
       AND num NOT IN (
         SELECT max(num) FROM price_history WHERE adNum = :adNum AND ${IS_DROP}
         GROUP BY lowestAed ORDER BY lowestAed LIMIT ${MAX_DROP_EVENTS_PER_DAY + 1})`,
    { adNum },
  );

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
  trimPriceHistory(db, ad.num);

  if (!previous || priceAed >= previous.lowestAed) return;
  if (countPriceDrops(db, ad.num, now() - DAY) > MAX_DROP_EVENTS_PER_DAY) return;
  // The drop is measured from the previous minimum, so raising the price first cannot inflate it.
  events.emit('priceDropped', { ad, fromAed: previous.lowestAed });
}
