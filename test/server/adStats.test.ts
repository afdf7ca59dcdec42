import { accountEndpoints } from '@sikka/contract/accounts';
import { adEndpoints } from '@sikka/contract/ads';
import { adStatsEndpoints } from '@sikka/contract/adStats';
import { chatEndpoints } from '@sikka/contract/chat';
import { favouriteEndpoints } from '@sikka/contract/favourites';
import { myAdsEndpoints } from '@sikka/contract/myAds';
import { DAY } from '@sikka/contract/time';
import { rmSync } from 'node:fs';
import { aPlate, publishPlate } from '../support/ads';
import { say, startChat } from '../support/chat';
import { scratchFolder, startTestServer } from '../support/server';
import { newModerator } from '../support/trust';

const LAST_MS_OF_DUBAI_DAY = Date.parse('2027-03-10T23:59:59.999+04:00');

let currentTime, dataDirectory, server, seller, ad;

const startServer = () =>
  startTestServer({ env: { DATA_DIR: dataDirectory }, now: () => currentTime });

beforeAll(async () => {
  currentTime = LAST_MS_OF_DUBAI_DAY;
  dataDirectory = scratchFolder();
  server = await startServer();
});

beforeEach(async () => {
  currentTime = LAST_MS_OF_DUBAI_DAY;
  seller = server.member();
  ad = await publishPlate(seller);
});

afterAll(async () => {
  await server.stop();
  rmSync(dataDirectory, { recursive: true });
});

function advanceClock(ms) {
  currentTime += ms;
  // Renews the clients' access tokens.
  server.travel(0);
}

async function restartServer() {
  await server.stop();
  server = await startServer();
  seller = server.signIn(seller.email);
}

const viewAd = (viewer, { id } = ad) => viewer.call(adEndpoints.get, { id });
const addFavourite = buyer => buyer.call(favouriteEndpoints.add, { adId: ad.id });
const removeFavourite = buyer => buyer.call(favouriteEndpoints.remove, { adId: ad.id });

async function getStats(endpoint = adStatsEndpoints.ad) {
  await server.jobs.runAll();
  return seller.call(endpoint, { id: ad.id });
}

async function getLifetimeTotals() {
  await server.jobs.runAll();
  return (await seller.call(myAdsEndpoints.list, { status: ad.status })).items[0].totals;
}

describe('views', () => {
  test('each user and guest counts once a day', async () => {
    for (const viewer of [server.member(), server.member(), server.guest]) {
      await viewAd(viewer);
      await viewAd(viewer);
      await server.jobs.runAll();
      await viewAd(viewer);
    }
    expect((await getLifetimeTotals()).views).toBe(3);
  });

  test('a viewer counts again after midnight in Dubai', async () => {
    await viewAd(server.guest);
    advanceClock(1);
    await viewAd(server.guest);
    expect((await getStats()).days.slice(-2)).toMatchObject([
      { date: '2027-03-10', views: 1 },
      { date: '2027-03-11', views: 1 },
    ]);
  });

  test('the seller’s own view does not count', async () => {
    await viewAd(seller);
    expect((await getLifetimeTotals()).views).toBe(0);
  });

  test('a moderator’s view of a draft does not count', async () => {
    ad = await seller.call(adEndpoints.create, aPlate());
    await viewAd(newModerator(server));
    expect((await getLifetimeTotals()).views).toBe(0);
  });

  test('the adViewed listener writes nothing to the database', () => {
    const countChanges = () => server.db.number('SELECT total_changes()');
    const changesBefore = countChanges();
    server.events.emit('adViewed', { ad: server.ads.find(ad.id), viewer: 'guest' });
    expect(countChanges()).toBe(changesBefore);
  });

  test('a guest’s IP address is not in the database', async () => {
    await viewAd(server.guest);
    expect((await getLifetimeTotals()).views).toBe(1);
    expect(server.db.connection.serialize().includes('127.0.0.1')).toBe(false);
  });

  test('viewer hashes are deleted after midnight', async () => {
    const { num } = server.ads.find(ad.id);
    const countHashes = () =>
      server.db.number('SELECT count(*) FROM ad_viewers WHERE adNum = ?', num);
    await viewAd(server.guest);
    await server.jobs.runAll();
    expect(countHashes()).toBe(1);
    advanceClock(1);
    await server.jobs.runAll();
    expect(countHashes()).toBe(0);
  });

  test('a buffered view of a deleted ad does not discard the other views', async () => {
    const deletedAd = await publishPlate(seller);
    await viewAd(server.guest, deletedAd);
    await viewAd(server.guest);
    await seller.call(adEndpoints.remove, deletedAd);
    expect((await getLifetimeTotals()).views).toBe(1);
  });

  test('buffered views are saved at shutdown', async () => {
    await viewAd(server.guest);
    await restartServer();
    expect((await getLifetimeTotals()).views).toBe(1);
  });

  test('a viewer is not counted again after a restart', async () => {
    await viewAd(server.guest);
    await server.jobs.runAll();
    await restartServer();
    await viewAd(server.guest);
    expect((await getLifetimeTotals()).views).toBe(1);
  });
});

describe('favourites', () => {
  test('adding the same favourite twice counts once', async () => {
    const buyer = server.member();
    await addFavourite(buyer);
    await addFavourite(buyer);
    expect((await getLifetimeTotals()).favourites).toBe(1);
  });

  test('a removal is subtracted from the day of the addition', async () => {
    const buyer = server.member();
    await addFavourite(buyer);
    await addFavourite(server.member());
    advanceClock(DAY);
    await removeFavourite(buyer);
    expect((await getStats()).days.slice(-2)).toMatchObject([{ favourites: 1 }, { favourites: 0 }]);
  });

  test('removing a favourite that does not exist changes nothing', async () => {
    await removeFavourite(server.member());
    expect((await getLifetimeTotals()).favourites).toBe(0);
  });

  test('a deleted account’s favourite is subtracted', async () => {
    const buyer = server.member();
    await addFavourite(buyer);
    await buyer.call(accountEndpoints.remove);
    expect((await getLifetimeTotals()).favourites).toBe(0);
  });
});

describe('chats', () => {
  test('a conversation with no message does not count', async () => {
    await server.member().call(chatEndpoints.start, { adId: ad.id });
    expect((await getLifetimeTotals()).chats).toBe(0);
  });

  test('a conversation with several messages counts once', async () => {
    const conversation = await startChat(server, server.member(), ad);
    await say(server, seller, conversation, 'Yes');
    expect((await getLifetimeTotals()).chats).toBe(1);
  });
});

describe('daily statistics', () => {
  test('an ad with no activity has 30 days of zeros', async () => {
    const { days } = await getStats();
    expect(days).toHaveLength(30);
    expect(days[0]).toEqual({ date: '2027-02-09', views: 0, favourites: 0, chats: 0, calls: 0 });
  });

  test.each([
    [29, 1],
    [30, 0],
  ])('a view from %i days ago adds %i to the period’s total', async (age, expectedViews) => {
    await viewAd(server.guest);
    await server.jobs.runAll();
    advanceClock(age * DAY);
    expect((await getStats()).totals.views).toBe(expectedViews);
  });

  test('the lifetime total keeps a view whose day has expired', async () => {
    await viewAd(server.guest);
    await server.jobs.runAll();
    advanceClock(30 * DAY);
    expect((await getLifetimeTotals()).views).toBe(1);
  });

  test('the seller’s statistics sum only that seller’s ads', async () => {
    await viewAd(server.guest);
    await viewAd(server.guest, await publishPlate(seller));
    await viewAd(server.guest, await publishPlate(server.member()));
    await addFavourite(server.member());
    const { totals } = await getStats(adStatsEndpoints.seller);
    expect(totals).toEqual({ views: 2, favourites: 1, chats: 0, calls: 0 });
  });

  test('another user gets 404 for an ad’s statistics', async () => {
    const { status } = await server.member().refusal(adStatsEndpoints.ad, { id: ad.id });
    expect(status).toBe(404);
  });
});
