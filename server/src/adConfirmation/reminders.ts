import { DAYS_UNTIL_PAUSE, DAYS_UNTIL_REMINDER } from '@sikka/contract/adConfirmation';
import { DAY, dubaiDay, HOUR, MINUTE, startOfDubaiDay } from '@sikka/contract/time';
import type { AdRow } from '../ads/adRow';
import type { Db } from '../core/db';
import type { Context } from '../feature';

const REMINDER_TIME_OF_DAY = 9 * HOUR;

interface Stage {
  name: 'reminded' | 'paused';
  /** Selects the active ads that are due. `apply` must make it false. */
  dueCondition: string;
  getCutoff(): number;
  apply(ad: AdRow): unknown;
  resultingStatus: 'active' | 'paused';
}

/** Ads become due once a day, so a seller's ads share one reminder. */
const getLatestReminderTime = (now: number) =>
  startOfDubaiDay(dubaiDay(now - REMINDER_TIME_OF_DAY)) + REMINDER_TIME_OF_DAY;

// `confirmedAt IS NOT NULL` lets SQLite use the partial index `ads_by_seller_confirmation`.
const IS_SELLERS_AD = 'sellerId = :sellerId AND confirmedAt IS NOT NULL';

export const countUnconfirmedAds = (db: Db, sellerId: string, status: Stage['resultingStatus']) =>
  db.number(
    `SELECT count(*) FROM ads WHERE ${IS_SELLERS_AD} AND status = :status AND remindedAt IS NOT NULL`,
    { sellerId, status },
  );

/** Reminds sellers of their unconfirmed ads, and pauses those whose reminder goes unanswered. */
export function scheduleReminders({ db, ads, events, jobs, now }: Context) {
  const stages: Stage[] = [
    {
      name: 'paused',
      dueCondition: 'remindedAt <= :cutoff',
      getCutoff: () => now() - DAYS_UNTIL_PAUSE * DAY,
      apply: ads.pauseUnconfirmed,
      resultingStatus: 'paused',
    },
    {
      name: 'reminded',
      dueCondition: 'remindedAt IS NULL AND confirmedAt <= :cutoff',
      getCutoff: () => getLatestReminderTime(now()) - DAYS_UNTIL_REMINDER * DAY,
      apply: ad => ads.markReminded(ad.id),
      resultingStatus: 'active',
    },
  ];

  /** Returns false if no ad was due. The event commits with the last due ad of each seller. */
  function processNextAd(stage: Stage) {
    const dueAds = `FROM ads WHERE status = 'active' AND ${stage.dueCondition}`;
    const cutoff = stage.getCutoff();
    const ad = db.get<AdRow>(`SELECT * ${dueAds} LIMIT 1`, { cutoff });
    if (!ad) return false;

    const isApplied = jobs.tryItem(() => stage.apply(ad));
    // A new `remindedAt` moves an ad that cannot be paused out of the due set.
    if (!isApplied) ads.markReminded(ad.id);
    const { sellerId } = ad;
    if (!db.get(`SELECT 1 ${dueAds} AND ${IS_SELLERS_AD} LIMIT 1`, { cutoff, sellerId })) {
      const adCount = countUnconfirmedAds(db, sellerId, stage.resultingStatus);
      const adId = adCount === 1 && isApplied ? ad.id : undefined;
      if (adCount > 0) {
        events.emit('adsUnconfirmed', { sellerId, stage: stage.name, adCount, adId });
      }
    }
    return true;
  }

  jobs.schedule({
    name: 'process unconfirmed ads',
    intervalMs: 10 * MINUTE,
    runBatch: batch => batch.runSteps(() => stages.some(processNextAd)),
  });
}
