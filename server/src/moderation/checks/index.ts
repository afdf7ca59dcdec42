import { HOUR, SECOND } from '@sikka/contract/time';
import { isOnboarded } from '../../accounts/userRow';
import type { AdChange } from '../../ads/adRow';
import { onEvent } from '../../core/events';
import type { Context } from '../../feature';
import { checkAd, checkDuplicate } from './checkAd';
import { createHiddenItems } from './hiddenItems';
import { checkName, updateCheckedName } from './impersonation';
import { indexPhotos, matchPhotos } from './photoIndex';
import { checkReviews } from './reviewBursts';

/** Starts the jobs of the automatic checks, and returns the listeners that feed them. */
export function startChecks(context: Context) {
  const { db, ads, users, jobs } = context;
  const hiddenItems = createHiddenItems(context);
  const enqueueAd = (adId: string) => db.run('REPLACE INTO ad_check_queue (adId) VALUES (?)', adId);

  jobs.schedule({
    name: 'check published and edited ads',
    intervalMs: 2 * SECOND,
    async runBatch() {
      const next = db.get<{ num: number; adId: string }>(
        'SELECT * FROM ad_check_queue ORDER BY num',
      );
      if (!next) return false;
      await indexPhotos(context, next.adId);
      const photos = await matchPhotos(context, next.adId);
      db.transaction(() => {
        db.run('DELETE FROM ad_check_queue WHERE num = ?', next.num);
        jobs.tryItem(() => checkAd(context, hiddenItems, next.adId, photos));
      });
      return true;
    },
  });

  jobs.schedule({
    name: 'hash the photos and hidden items of version 0.1.0',
    intervalMs: HOUR,
    isLowPriority: true,
    async runBatch() {
      const next = db.get<{ num: number; targetId: string }>(
        'SELECT * FROM hashing_backlog ORDER BY num',
      );
      if (!next) return false;
      await indexPhotos(context, next.targetId);
      db.transaction(() => {
        const ad = ads.find(next.targetId);
        const user = users.find(next.targetId);
        if (ad) jobs.tryItem(() => hiddenItems.addAd(ad));
        if (user) hiddenItems.addUser(user);
        db.run('DELETE FROM hashing_backlog WHERE num = ?', next.num);
      });
      return true;
    },
  });

  function handleAdChange({ before, after }: AdChange) {
    if (!after) return;
    const isNewStatus = before?.status !== after.status;
    if (isNewStatus && after.status === 'hidden') hiddenItems.addAd(after);
    if (isNewStatus && before?.status === 'hidden') hiddenItems.remove(after.id);
    if (after.status !== 'active') return;
    checkDuplicate(context, after);
    // A catalogue import changes ads without an edit.
    if (isNewStatus || before?.updatedAt !== after.updatedAt) enqueueAd(after.id);
  }

  return [
    onEvent('adsChanged', ({ changes }) => changes.forEach(handleAdChange)),
    onEvent('priceRatingChanged', ({ ad }) => {
      if (ad.priceRating === 'tooLow') enqueueAd(ad.id);
    }),
    onEvent('reviewCreated', ({ sellerId }) => checkReviews(context, sellerId)),
    onEvent('userChanged', ({ before, after }) => {
      if (after.hiddenReason === null) hiddenItems.remove(after.id);
      // A number that is set after the hiding may be another user's.
      else if (before.hiddenReason === null) hiddenItems.addUser(after);
      updateCheckedName(context, after);
      if (before.displayName !== after.displayName || !isOnboarded(before))
        checkName(context, after);
    }),
  ];
}
