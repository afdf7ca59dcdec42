import { MINUTE } from '@sikka/contract/time';
import type { AdRow } from '../ads/adRow';
import { createFiring } from '../alerts/firing';
import { onEvent, type Listener } from '../core/events';
import type { Batch } from '../core/jobs';
import type { Context } from '../feature';
import type { Notice, Notify } from './notice';

interface Broadcast {
  num: number;
  audience: 'alerts' | 'ratingAlerts' | 'followers' | 'savers';
  adId: string;
  fromAed: number;
  toAed: number;
  reached: number;
  createdAt: number;
}

/** Tells one more of an audience at each step, and yields how far it has reached. */
type Telling = (ad: AdRow, broadcast: Broadcast) => Iterable<number>;

const FOLLOWERS = 'SELECT num, followerId AS userId FROM follows WHERE sellerId = :sellerId';
const SAVERS = 'SELECT num, userId FROM favourites WHERE adId = :adId';

/** News of an ad is one row in the seller's transaction, however many are to hear of it later. */
export function broadcastAds(context: Context, notify: Notify): Listener[] {
  const { db, ads, jobs, now } = context;
  const firing = createFiring(context, notify);

  function* tellEach(people: string, ad: AdRow, broadcast: Broadcast, notice: Notice) {
    const findNext = (after: number) =>
      db.get<{ num: number; userId: string }>(
        `${people} AND createdAt <= :createdAt AND num > :after ORDER BY num LIMIT 1`,
        { adId: ad.id, sellerId: ad.sellerId, createdAt: broadcast.createdAt, after },
      );
    for (let row = findNext(broadcast.reached); row; row = findNext(row.num)) {
      if (row.userId !== ad.sellerId) notify(row.userId, notice);
      yield row.num;
    }
  }

  const tellings: Record<Broadcast['audience'], Telling> = {
    alerts: (ad, { createdAt, reached }) => firing.alertsFor(ad, createdAt, reached),
    ratingAlerts: (ad, { createdAt, reached }) =>
      firing.alertsFor(ad, createdAt, reached, 'priceRatings'),
    followers: (ad, news) => tellEach(FOLLOWERS, ad, news, { kind: 'follow', adId: ad.id }),
    savers(ad, news) {
      const { adId, fromAed, toAed } = news;
      return tellEach(SAVERS, ad, news, { kind: 'priceDrop', adId, fromAed, toAed });
    },
  };

  function notifyAudience(broadcast: Broadcast) {
    const ad = ads.find(broadcast.adId);
    if (!ad) return [];
    // Followers get no second broadcast when the ad becomes active again.
    if (ad.status !== 'active' && broadcast.audience !== 'followers') return [];
    return tellings[broadcast.audience](ad, broadcast);
  }

  function advanceBroadcast(broadcast: Broadcast, batch: Batch) {
    for (const reached of notifyAudience(broadcast)) {
      if (batch.hasTime()) continue;
      db.run('UPDATE broadcasts SET reached = ? WHERE num = ?', reached, broadcast.num);
      return;
    }
    db.run('DELETE FROM broadcasts WHERE num = ?', broadcast.num);
  }

  /** Returns false if no broadcast is queued, or if the oldest one failed. */
  function advanceOldestBroadcast(batch: Batch) {
    const broadcast = db.get<Broadcast>('SELECT * FROM broadcasts ORDER BY num LIMIT 1');
    if (!broadcast) return false;
    if (jobs.tryItem(() => advanceBroadcast(broadcast, batch))) return true;
    // The next run retries it last, so that it neither loses its audience nor blocks the others.
    db.run(
      'UPDATE broadcasts SET num = (SELECT max(num) + 1 FROM broadcasts) WHERE num = ?',
      broadcast.num,
    );
    return false;
  }

  const triggerBroadcasts = jobs.schedule({
    name: 'broadcast ads',
    intervalMs: MINUTE,
    // After an upgrade, broadcasts wait until every alert is indexed.
    runBatch: batch =>
      batch.runSteps(() => firing.reindexNextAlerts() || advanceOldestBroadcast(batch)),
  });
  jobs.schedule({
    name: 'send alert summaries',
    intervalMs: MINUTE,
    runBatch: batch => batch.runSteps(firing.sendNextSummary),
  });

  function record(
    audience: Broadcast['audience'],
    ad: AdRow,
    { fromAed = ad.priceAed, createdAt = now() } = {},
  ) {
    // An alert fires once per ad, so pausing and resuming in a loop must not lengthen the queue.
    if (audience === 'alerts' || audience === 'ratingAlerts') {
      db.run('DELETE FROM broadcasts WHERE adId = ? AND audience = ?', ad.id, audience);
    }
    db.run(
      'INSERT INTO broadcasts (audience, adId, fromAed, toAed, createdAt) VALUES (?, ?, ?, ?, ?)',
      [audience, ad.id, fromAed, ad.priceAed, createdAt],
    );
    void triggerBroadcasts();
  }

  return [
    onEvent('adsChanged', ({ changes }) => {
      for (const { before, after } of changes) {
        if (after?.status !== 'active' || before?.status === 'active') continue;
        record('alerts', after);
        if (after.kind === 'car')
          db.run('REPLACE INTO ads_awaiting_rating VALUES (?, ?)', after.num, now());
        if (!before?.publishedAt) record('followers', after);
      }
    }),
    // Only the first rating counts, because a later one follows a change of price or of the market.
    onEvent('priceRatingChanged', ({ ad }) => {
      const [activeAt] = db.column<number>(
        'DELETE FROM ads_awaiting_rating WHERE adNum = ? RETURNING activeAt',
        ad.num,
      );
      if (activeAt !== undefined) record('ratingAlerts', ad, { createdAt: activeAt });
    }),
    onEvent('priceDropped', ({ ad, fromAed }) => record('savers', ad, { fromAed })),
  ];
}
