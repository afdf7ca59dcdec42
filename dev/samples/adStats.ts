import { maySee } from '@sikka/contract/adStatus';
import { favouriteEndpoints } from '@sikka/contract/favourites';
import { DAY } from '@sikka/contract/time';
import type { AdRow } from '../../server/src/ads/adRow';
import { seeded } from './random';
import type { Market, SampleServer } from './types';

const FAVOURITE_PROBABILITY = 0.12;

/** Gives the test logins' ads views and favourites. Their chats come from the chat samples. */
export async function loadAdStats(server: SampleServer, market: Market) {
  const { ads, backdate, call, jobs, events } = server;
  const random = seeded('ad statistics');
  const loadedAt = server.now();
  const loginIds = Object.values(market.logins).map(user => user.id);
  const buyers = market.people.filter(user => !loginIds.includes(user.id));

  /** Views peak on the day of publication and then decay. */
  function addViews(ad: AdRow, listedFrom: number, listedUntil: number) {
    const peakViewCount = random.integer(15, 80);
    for (let dayIndex = 0; listedFrom + dayIndex * DAY <= listedUntil; dayIndex++) {
      backdate(loadedAt - listedFrom - dayIndex * DAY);
      const viewCount = (peakViewCount / Math.sqrt(dayIndex + 1)) * random.between(0.6, 1.3);
      for (let viewerIndex = 0; viewerIndex < viewCount; viewerIndex++) {
        events.emit('adViewed', { ad, viewer: `guest ${viewerIndex}` });
      }
    }
  }

  async function addFavourites(ad: AdRow, listedFrom: number, listedUntil: number) {
    for (const buyer of buyers.filter(() => random.chance(FAVOURITE_PROBABILITY))) {
      backdate(loadedAt - random.between(listedFrom, listedUntil));
      await call(buyer, favouriteEndpoints.add, { adId: ad.id });
    }
  }

  for (const { id } of market.ads.filter(ad => loginIds.includes(ad.sellerId))) {
    const ad = ads.find(id);
    if (!ad?.publishedAt || !maySee(ad)) continue;
    const listedUntil = ad.status === 'active' ? loadedAt : ad.updatedAt;
    addViews(ad, ad.publishedAt, listedUntil);
    await addFavourites(ad, ad.publishedAt, listedUntil);
  }
  backdate(0);
  await jobs.runAll();
}
