import { dubaiDay } from '@sikka/contract/time';
import type { Core } from '../core/core';
import { keyedHash } from '../core/secrets';
import type { CountedAd, Counters } from './counters';

/** 48 bits: enough to tell apart one day's viewers of one ad. */
const VIEWER_HASH_LENGTH = 8;

interface View {
  day: number;
  adNum: number;
}

/** Collects views in memory, so that a GET does not wait for a durable commit. */
export function createViewBuffer({ db, settings, now }: Core, counters: Counters) {
  const pendingViews = new Map<string, View>();

  function saveView(viewKey: string, { day, adNum }: View) {
    const ad = db.get<CountedAd>('SELECT num, sellerId FROM ads WHERE num = ?', adNum);
    if (!ad) return;
    const viewerHash = keyedHash(settings.secret, 'view', viewKey).slice(0, VIEWER_HASH_LENGTH);
    const { changes } = db.run(
      'INSERT OR IGNORE INTO ad_viewers (day, adNum, viewerHash) VALUES (?, ?, ?)',
      [day, adNum, viewerHash],
    );
    if (changes > 0) counters.addCount(ad, 'views', day, 1);
  }

  return {
    getSize: () => pendingViews.size,

    addView(adNum: number, viewer: string) {
      const day = dubaiDay(now());
      // With the day and the ad in the hashed key, a viewer's stored hashes cannot be linked.
      pendingViews.set(`${day} ${adNum} ${viewer}`, { day, adNum });
    },

    /** Empties the buffer even if the write fails, so that a full disk cannot exhaust memory. */
    flushViews() {
      const views = [...pendingViews];
      pendingViews.clear();
      db.transaction(() => views.forEach(([viewKey, view]) => saveView(viewKey, view)));
    },
  };
}
