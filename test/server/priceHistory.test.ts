import { adEndpoints } from '@sikka/contract/ads';
import { alertEndpoints } from '@sikka/contract/alerts';
import { favouriteEndpoints } from '@sikka/contract/favourites';
import { notificationEndpoints } from '@sikka/contract/notifications';
import { priceEndpoints } from '@sikka/contract/prices';
import { DAY } from '@sikka/contract/time';
import { range } from 'd3-array';
import { aPlate, publishPlate } from '../support/ads';
import { serverForFile } from '../support/server';
import { newModerator } from '../support/trust';

const server = await serverForFile();

const getHistory = async ({ id }) =>
  (await server.guest.call(priceEndpoints.history, { id })).items;

async function listNotifications(user) {
  await server.jobs.runAll();
  return (await user.call(notificationEndpoints.list)).items;
}

/** A plate published at AED 10,000, which `buyer` has as a favourite. */
async function publishFavourite() {
  const [seller, buyer] = [server.member(), server.member()];
  const ad = await publishPlate(seller, { priceAed: 10_000 });
  await buyer.call(favouriteEndpoints.add, { adId: ad.id });
  async function setPrices(...prices) {
    for (const priceAed of prices) await seller.call(adEndpoints.update, { id: ad.id, priceAed });
  }
  return { seller, buyer, ad, setPrices };
}

describe('price history', () => {
  test('lists each change of price, newest first', async () => {
    const { ad, setPrices } = await publishFavourite();
    await setPrices(9000, 9000, 9500);
    expect(await getHistory(ad)).toMatchObject([
      { priceAed: 9500, changeAed: 500 },
      { priceAed: 9000, changeAed: -1000 },
      { priceAed: 10_000, changeAed: null },
    ]);
  });

  test('omits the prices of the draft', async () => {
    const seller = server.member();
    const { id } = await seller.call(adEndpoints.create, aPlate({ priceAed: 50_000 }));
    await seller.call(adEndpoints.update, { id, priceAed: 8000 });
    await seller.call(adEndpoints.publish, { id });
    expect(await getHistory({ id })).toMatchObject([{ priceAed: 8000, changeAed: null }]);
  });

  test('omits a price that existed only while the ad was hidden', async () => {
    const { ad, setPrices } = await publishFavourite();
    const moderator = newModerator(server);
    await moderator.hide(ad);
    await setPrices(7777, 10_000);
    await moderator.restore(ad);
    expect(await getHistory(ad)).toMatchObject([{ priceAed: 10_000 }]);
  });

  test('returns only the last 20 prices', async () => {
    const { ad, setPrices } = await publishFavourite();
    const prices = Array.from({ length: 20 }, (_, index) => 11_000 + index);
    await setPrices(...prices);
    expect((await getHistory(ad)).map(change => change.priceAed)).toEqual(prices.toReversed());
  });

  test('stores no more rises than it returns', async () => {
    const { ad, setPrices } = await publishFavourite();
    await setPrices(...range(11_000, 11_025));
    const sql = 'SELECT count(*) FROM price_history WHERE adNum = ?';
    expect(server.db.number(sql, server.ads.find(ad.id).num)).toBe(20);
  });
});

describe('the price drop notification', () => {
  test('reaches a user who has the ad as a favourite', async () => {
    const { buyer, ad, setPrices } = await publishFavourite();
    await setPrices(8500);
    expect(await listNotifications(buyer)).toMatchObject([
      { kind: 'priceDrop', title: 'Price dropped by AED 1,500', adId: ad.id },
    ]);
  });

  test('is not sent when its switch is off', async () => {
    const { buyer, setPrices } = await publishFavourite();
    await buyer.call(notificationEndpoints.setSwitches, { priceDrops: false });
    await setPrices(8500);
    expect(await listNotifications(buyer)).toEqual([]);
  });

  test('is not sent for a rise or a return to an earlier price', async () => {
    const { buyer, setPrices } = await publishFavourite();
    await setPrices(12_000, 10_000);
    expect(await listNotifications(buyer)).toEqual([]);
  });

  test('measures the drop from the previous minimum', async () => {
    const { buyer, setPrices } = await publishFavourite();
    await setPrices(50_000, 9500);
    expect(await listNotifications(buyer)).toMatchObject([{ title: 'Price dropped by AED 500' }]);
  });

  test('is sent at most 5 times per ad in 24 hours', async () => {
    const { buyer, setPrices } = await publishFavourite();
    await setPrices(9999, 9998, 9997, 9996, 9995, 9994, 9993);
    expect(await listNotifications(buyer)).toHaveLength(5);
    server.travel(DAY);
    await setPrices(9000);
    expect(await listNotifications(buyer)).toHaveLength(6);
  });

  test('stays limited after rises that fill the history', async () => {
    const { buyer, setPrices } = await publishFavourite();
    await setPrices(9999, 9998, 9997, 9996, 9995, ...range(11_000, 11_020), 9994);
    expect(await listNotifications(buyer)).toHaveLength(5);
  });

  test('waits until a paused ad is resumed', async () => {
    const { seller, buyer, ad, setPrices } = await publishFavourite();
    await seller.call(adEndpoints.pause, ad);
    await setPrices(9000);
    expect(await listNotifications(buyer)).toEqual([]);
    await seller.call(adEndpoints.resume, ad);
    expect(await listNotifications(buyer)).toMatchObject([{ kind: 'priceDrop' }]);
  });
});

test('a price drop into the range of a saved alert does not trigger the alert', async () => {
  const { setPrices } = await publishFavourite();
  await server.jobs.runAll();
  const subscriber = server.member();
  await subscriber.call(alertEndpoints.create, { kind: 'plate', filters: { priceTo: 9000 } });
  await setPrices(8000);
  expect(await listNotifications(subscriber)).toEqual([]);
});
