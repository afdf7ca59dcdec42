import { adStatsEndpoints } from '@sikka/contract/adStats';
import { maySee } from '@sikka/contract/adStatus';
import { dubaiDay, SECOND } from '@sikka/contract/time';
import { onEvent } from '../core/events';
import type { Context, Feature } from '../feature';
import { route } from '../http/route';
import { createCounters, type CountedAd } from './counters';
import { createViewBuffer } from './viewBuffer';

const FLUSH_INTERVAL_MS = 5 * SECOND;
/** A buffer of this size is flushed early, which keeps each transaction short. */
const FLUSH_THRESHOLD = 250;

export function adStatsFeature(context: Context): Feature {
  const { db, ads, jobs, now } = context;
  const counters = createCounters(context);
  const viewBuffer = createViewBuffer(context, counters);

  const scheduleFlush = jobs.schedule({
    name: 'save ad statistics',
    intervalMs: FLUSH_INTERVAL_MS,
    runBatch() {
      // In this order: views buffered before midnight are deduplicated against yesterday's rows.
      viewBuffer.flushViews();
      return counters.deleteExpiredRows();
    },
  });

  return {
    routes: [
      route(adStatsEndpoints.ad, ({ user, params }) =>
        counters.readAdStats(ads.owned(params.id, user)),
      ),
      route(adStatsEndpoints.seller, ({ user }) => counters.readSellerStats(user.id)),
    ],

    listeners: [
      onEvent('adViewed', ({ ad, viewer }) => {
        // Only a moderator can open another user's draft or hidden ad.
        if (!maySee(ad)) return;
        viewBuffer.addView(ad.num, viewer);
        if (viewBuffer.getSize() >= FLUSH_THRESHOLD) void scheduleFlush();
      }),

      onEvent('favouriteChanged', ({ adId, createdAt, delta }) => {
        const ad = ads.find(adId);
        if (ad) counters.addCount(ad, 'favourites', dubaiDay(createdAt), delta);
      }),

      onEvent('messageSent', ({ conversationId, seq }) => {
        if (seq !== 1) return;
        const ad = db.get<CountedAd>(
          'SELECT num, sellerId FROM ads WHERE id = (SELECT adId FROM conversations WHERE id = ?)',
          conversationId,
        );
        if (ad) counters.addCount(ad, 'chats', dubaiDay(now()), 1);
      }),
    ],

    stop: viewBuffer.flushViews,
  };
}
