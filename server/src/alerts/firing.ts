import type { Search } from '@sikka/contract/filters';
import type { FilterName } from '@sikka/contract/searchEdits';
import { dubaiDay, HOUR, startOfDubaiDay } from '@sikka/contract/time';
import type { AdRow } from '../ads/adRow';
import type { Context } from '../feature';
import { createAlertIndex } from './alertIndex';
import { searchOf, type AlertRow } from './alertRow';

const DAILY_CAP = 10;
const SUMMARY_TIME = 9 * HOUR;

export type AlertNotice =
  | { kind: 'alert'; adId: string; search: Search }
  | { kind: 'summary'; adNums: number[]; search: Search };

/** Turns matches into notifications. `notify` returns false if the user has turned alerts off. */
export function createFiring(
  context: Context,
  notify: (userId: string, notice: AlertNotice) => boolean,
) {
  const { db, now } = context;
  const alertIndex = createAlertIndex(context);
  const alertNumbered = (num: number) =>
    db.one<AlertRow>('SELECT * FROM alerts WHERE num = ?', num);

  function fire(alert: AlertRow, ad: AdRow) {
    const firing = db.run('INSERT OR IGNORE INTO fired_alerts VALUES (?, ?)', ad.num, alert.num);
    if (!firing.changes) return;

    const time = now();
    const today = dubaiDay(time);
    const sentToday = dubaiDay(alert.lastNotifiedAt ?? 0) === today ? alert.sentThatDay : 0;
    if (sentToday >= DAILY_CAP) {
      const dueAt = startOfDubaiDay(today + 1) + SUMMARY_TIME;
      db.run('INSERT INTO held_matches VALUES (?, ?, ?)', alert.num, dueAt, ad.num);
    } else if (notify(alert.userId, { kind: 'alert', adId: ad.id, search: searchOf(alert) })) {
      db.run('UPDATE alerts SET lastNotifiedAt = ?, sentThatDay = ? WHERE num = ?', [
        time,
        sentToday + 1,
        alert.num,
      ]);
    }
  }

  function summarise(alert: AlertRow) {
    const due = { alertNum: alert.num, now: now() };
    const isDue = 'alertNum = :alertNum AND dueAt <= :now';
    const adNums = db.column<number>(
      `SELECT num FROM held_matches CROSS JOIN ads ON num = adNum
       WHERE ${isDue} AND status = 'active'`,
      due,
    );
    db.run(`DELETE FROM held_matches WHERE ${isDue}`, due);
    if (adNums.length) notify(alert.userId, { kind: 'summary', adNums, search: searchOf(alert) });
  }

  return {
    reindexNextAlerts: alertIndex.reindexNextAlerts,

    /**
     * Fires the alerts numbered above `after` for an ad that became active at `activeAt`. With
     * `requiredFilter`, it fires only those that set that filter.
     */
    *alertsFor(ad: AdRow, activeAt: number, after: number, requiredFilter?: FilterName) {
      for (const num of alertIndex.findMatches(ad, after)) {
        const alert = alertNumbered(num);
        const hasFilter = !requiredFilter || requiredFilter in searchOf(alert).filters;
        if (hasFilter && alert.userId !== ad.sellerId && alert.createdAt <= activeAt)
          fire(alert, ad);
        yield num;
      }
    },

    /** Returns false if no summary was due. */
    sendNextSummary() {
      const num = db.number('SELECT alertNum FROM held_matches WHERE dueAt <= ? LIMIT 1', now());
      if (num > 0) summarise(alertNumbered(num));
      return num > 0;
    },
  };
}
