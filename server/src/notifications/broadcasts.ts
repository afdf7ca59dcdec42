import { MINUTE } from '@sikka/contract/time';
import type { AdRow } from '../ads/adRow';
import { createFiring } from '../alerts/firing';
import type { Listeners } from '../core/events';
import { inBatches } from '../core/inBatches';
import { slicedChore } from '../core/slicedChore';
import type { Context } from '../feature';
import type { Notice, Notify } from './notice';

interface Broadcast {
  num: number;
  audience: 'alerts' | 'followers' | 'savers';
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
export function broadcastAds(context: Context, notify: Notify): Listeners {
  const { db, ads, now } = context;
  const firing = createFiring(context, notify);

  function* tellEach(people: string, ad: AdRow, broadcast: Broadcast, notice: Notice) {
    const { reached: after, createdAt } = broadcast;
    const params = { adId: ad.id, sellerId: ad.sellerId, after, createdAt };
    const sql = `${people} AND createdAt <= :createdAt AND num > :after`;
    for (const { num, userId } of inBatches<{ userId: string }>(db, sql, params)) {
      if (userId !== ad.sellerId) notify(userId, notice);
      yield num;
    }
  }

  const tellings: Record<Broadcast['audience'], Telling> = {
    alerts: (ad, { createdAt, reached }) => firing.alertsFor(ad, createdAt, reached),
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

  const oldest = () => db.get<Broadcast>('SELECT * FROM broadcasts ORDER BY num LIMIT 1');

  const wake = slicedChore(context, MINUTE, 'tell people of ads', function* () {
    for (let news = oldest(); news; news = oldest()) {
      for (const reached of notifyAudience(news)) {
        yield db.run('UPDATE broadcasts SET reached = ? WHERE num = ?', reached, news.num);
      }
      yield db.run('DELETE FROM broadcasts WHERE num = ?', news.num);
    }
  });
  slicedChore(context, MINUTE, "send alerts' summaries", firing.summaries);

  function record(audience: Broadcast['audience'], ad: AdRow, fromAed = ad.priceAed) {
    db.run(
      'INSERT INTO broadcasts (audience, adId, fromAed, toAed, createdAt) VALUES (?, ?, ?, ?, ?)',
      [audience, ad.id, fromAed, ad.priceAed, now()],
    );
    void wake();
  }

  return {
    adChanged({ before, after }) {
      if (after?.status !== 'active' || before?.status === 'active') return;
      record('alerts', after);
      if (!before?.publishedAt) record('followers', after);
    },
    priceDropped: ({ ad, fromAed }) => record('savers', ad, fromAed),
  };
}
