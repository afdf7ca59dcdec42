import { dubaiDay } from '@sikka/contract/time';
import type { Core } from '../core/core';
import type { CountedAd, Counters } from './counters';
import { openDailyKeys } from './dailyKeys';

interface View {
  day: number;
  adNum: number;
  /** A user's id, or a guest's IP address. */
  viewer: string;
  /** Undefined for a guest. */
  userAddress?: string;
}

/** Collects views in memory, so that a GET does not wait for a durable commit. */
export function createViewBuffer(core: Core, counters: Counters) {
  const { db, now } = core;
  const pendingViews = new Map<string, View>();

  /** The first user to follow a guest from the same address is taken to be that guest. */
  function saveView({ day, adNum, viewer, userAddress }: View) {
    const ad = db.get<CountedAd>('SELECT num, sellerId FROM ads WHERE num = ?', adNum);
    const keys = openDailyKeys(core, day, adNum);
    if (!ad || !keys.add(viewer)) return;
    const wasGuest = userAddress && keys.has(userAddress) && keys.add(`signed in ${userAddress}`);
    if (!wasGuest) counters.addCount(ad, 'views', day, 1);
  }

  return {
    getSize: () => pendingViews.size,

    addView(adNum: number, viewer: string, userAddress?: string) {
      const day = dubaiDay(now());
      pendingViews.set(`${day} ${adNum} ${viewer}`, { day, adNum, viewer, userAddress });
    },

    /** Empties the buffer even if the write fails, so that a full disk cannot exhaust memory. */
    flushViews() {
      const views = [...pendingViews.values()];
      pendingViews.clear();
      db.transaction(() => views.forEach(saveView));
    },
  };
}
