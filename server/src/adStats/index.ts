import { adStatsEndpoints } from '@sikka/contract/adStats';
import { OFFERS_PER_BUYER } from '@sikka/contract/proposals';
import { dubaiDay, SECOND } from '@sikka/contract/time';
import { onEvent } from '../core/events';
import type { Context, Feature } from '../feature';
import { route } from '../http/route';
import { createCounters, type CountedAd } from './counters';
import { openDailyKeys } from './dailyKeys';
import { createViewBuffer } from './viewBuffer';

const FLUSH_INTERVAL_MS = 5 * SECOND;
/** A buffer of this size is flushed early, which keeps each transaction short. */
const FLUSH_THRESHOLD = 250;
/** Ad numbers start at 1. */
const NO_AD_NUM = 0;

export function adStatsFeature(context: Context): Feature {
  const { db, ads, jobs, now, users } = context;
  const counters = createCounters(context);
  const viewBuffer = createViewBuffer(context, counters);

  /** An offer that is declined automatically takes a `seq`, but emits no `messageSent`. */
  const isFirstSentMessage = (conversationId: string, seq: number) =>
    seq <= OFFERS_PER_BUYER + 1 &&
    !db.get(
      `SELECT 1 FROM messages
       WHERE conversationId = ? AND seq < ? AND proposalEvent IS NOT 'autoDeclined'`,
      [conversationId, seq],
    );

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
      route(adStatsEndpoints.recordCall, ({ user, params }) => {
        const ad = ads.visible(params.id, user);
        if (!ad.showPhone || ad.status !== 'active' || ad.sellerId === user.id) return;
        const day = dubaiDay(now());
        db.transaction(() => {
          const isNew = openDailyKeys(context, day, ad.num).add(`call ${user.id}`);
          if (isNew) counters.addCount(ad, 'calls', day, 1);
        });
      }),
      route(adStatsEndpoints.ad, ({ user, params }) =>
        counters.readAdStats(ads.owned(params.id, user)),
      ),
      route(adStatsEndpoints.seller, ({ user }) => counters.readSellerStats(user.id)),
    ],

    listeners: [
      onEvent('adViewed', ({ ad, viewer, userAddress }) => {
        if (users.find(viewer)?.role === 'moderator') return;
        viewBuffer.addView(ad.num, viewer, userAddress);
        if (viewBuffer.getSize() >= FLUSH_THRESHOLD) void scheduleFlush();
      }),

      onEvent('shopContacted', ({ sellerId, buyerId }) => {
        if (buyerId === sellerId) return;
        const day = dubaiDay(now());
        db.transaction(() => {
          const isNew = openDailyKeys(context, day, NO_AD_NUM).add(`call ${buyerId} ${sellerId}`);
          if (isNew) counters.addShopCall(sellerId, day);
        });
      }),

      onEvent('favouriteChanged', ({ adId, createdAt, delta }) => {
        const ad = ads.find(adId);
        if (ad) counters.addCount(ad, 'favourites', dubaiDay(createdAt), delta);
      }),

      onEvent('messageSent', ({ conversationId, seq }) => {
        if (!isFirstSentMessage(conversationId, seq)) return;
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
