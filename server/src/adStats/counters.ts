import {
  STATS_DAY_COUNT,
  type DailyCounts,
  type DailyStats,
  type Metric,
} from '@sikka/contract/adStats';
import { dubaiDay } from '@sikka/contract/time';
import type { AdRow } from '../ads/adRow';
import type { Core } from '../core/core';

/** Rows deleted from a table per batch, so that midnight does not block requests. */
const EXPIRY_BATCH_SIZE = 2000;

const AD_DAILY = { table: 'ad_daily_stats', keyColumn: 'adNum' } as const;
const SELLER_DAILY = { table: 'seller_daily_stats', keyColumn: 'sellerId' } as const;
type DailyTable = typeof AD_DAILY | typeof SELLER_DAILY;

export type CountedAd = Pick<AdRow, 'num' | 'sellerId'>;

export type Counters = ReturnType<typeof createCounters>;

/** Counts are aggregated when written, so a read costs the same for 1 ad or 20,000. */
export function createCounters({ db, now }: Pick<Core, 'db' | 'now'>) {
  const getFirstDay = () => dubaiDay(now()) - STATS_DAY_COUNT + 1;

  function readDailyStats({ table, keyColumn }: DailyTable, key: number | string): DailyStats {
    const firstDay = getFirstDay();
    const dayNumbers = Array.from({ length: STATS_DAY_COUNT }, (_, index) => firstDay + index);
    const days = db.all<DailyCounts>(
      `SELECT date('1970-01-01', value || ' days') AS date, ifnull(views, 0) AS views,
         ifnull(favourites, 0) AS favourites, ifnull(chats, 0) AS chats, ifnull(calls, 0) AS calls
       FROM json_each(?) LEFT JOIN ${table} ON day = value AND ${keyColumn} = ? ORDER BY value`,
      [JSON.stringify(dayNumbers), key],
    );
    const sumMetric = (metric: Metric) => days.reduce((sum, day) => sum + day[metric], 0);
    return {
      days,
      totals: {
        views: sumMetric('views'),
        favourites: sumMetric('favourites'),
        chats: sumMetric('chats'),
        calls: sumMetric('calls'),
      },
    };
  }

  const deleteDaysBefore = (table: string, day: number) =>
    db.run(`DELETE FROM ${table} WHERE day < ? LIMIT ${EXPIRY_BATCH_SIZE}`, day).changes > 0;

  return {
    /** Adds `delta` to the ad's total and, unless `day` has expired, to that day's counts. */
    addCount(ad: CountedAd, metric: Metric, day: number, delta: number) {
      const params = { adNum: ad.num, sellerId: ad.sellerId, day, delta };
      const onConflict = `ON CONFLICT DO UPDATE SET ${metric} = ${metric} + :delta`;
      db.run(
        `INSERT INTO ad_total_stats (adNum, ${metric}) VALUES (:adNum, :delta) ${onConflict}`,
        params,
      );
      if (day < getFirstDay()) return;
      for (const { table, keyColumn } of [AD_DAILY, SELLER_DAILY]) {
        db.run(
          `INSERT INTO ${table} (day, ${keyColumn}, ${metric})
           VALUES (:day, :${keyColumn}, :delta) ${onConflict}`,
          params,
        );
      }
    },

    /** A call from a shop front belongs to no ad. */
    addShopCall: (sellerId: string, day: number) =>
      db.run(
        `INSERT INTO seller_daily_stats (day, sellerId, calls) VALUES (?, ?, 1)
         ON CONFLICT DO UPDATE SET calls = calls + 1`,
        [day, sellerId],
      ),

    readAdStats: (ad: CountedAd) => readDailyStats(AD_DAILY, ad.num),

    readSellerStats: (sellerId: string) => readDailyStats(SELLER_DAILY, sellerId),

    /** Returns whether more may remain. */
    deleteExpiredRows: () =>
      deleteDaysBefore(AD_DAILY.table, getFirstDay()) ||
      deleteDaysBefore(SELLER_DAILY.table, getFirstDay()) ||
      deleteDaysBefore('ad_viewers', dubaiDay(now())),
  };
}
