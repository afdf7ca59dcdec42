import { adEndpoints } from '@sikka/contract/ads';
import { adStatsEndpoints } from '@sikka/contract/adStats';
import { myAdsEndpoints } from '@sikka/contract/myAds';
import { DAY } from '@sikka/contract/time';
import { range } from 'd3-array';
import { publishCar, publishPlate } from '../support/ads';
import { startChat } from '../support/chat';
import { serverForFile } from '../support/server';
import { newModerator } from '../support/trust';

const server = await serverForFile();

const listAds = (seller, query) => seller.call(myAdsEndpoints.list, query);
const getPrices = ({ items }) => items.map(ad => ad.priceAed);

describe('sorting', () => {
  const seller = server.member({ phone: '+971501234567' });

  beforeAll(async () => {
    const ads = [];
    for (const priceAed of [200, 300, 100]) {
      ads.push(await publishPlate(seller, { priceAed, showPhone: true }));
      server.travel(DAY);
    }
    for (const { id } of [ads[0], ads[0], ads[2]])
      await server.member().call(adEndpoints.get, { id });
    for (const { id } of [ads[1], ads[2]])
      await server.member().call(adStatsEndpoints.recordCall, { id });
    await startChat(server, server.member(), ads[1]);
    await server.jobs.runAll();
  });

  test.each([
    ['newest', [100, 300, 200]],
    ['oldest', [200, 300, 100]],
    ['priceAsc', [100, 200, 300]],
    ['priceDesc', [300, 200, 100]],
    ['viewsDesc', [200, 100, 300]],
    ['viewsAsc', [300, 100, 200]],
    ['leadsDesc', [300, 100, 200]],
    ['leadsAsc', [200, 100, 300]],
  ])('by %s', async (sort, expectedPrices) => {
    expect(getPrices(await listAds(seller, { sort }))).toEqual(expectedPrices);
  });
});

describe('with two pages of ads', () => {
  const seller = server.member();
  const prices = range(25).map(index => 49_999_990 + Math.floor(index / 3));

  beforeAll(async () => {
    for (const [index, priceAed] of prices.entries()) {
      await publishPlate(seller, { priceAed, number: String(700 + index) });
    }
  });

  test('a cursor continues a sort through equal values', async () => {
    const first = await listAds(seller, { sort: 'priceAsc' });
    const second = await listAds(seller, { sort: 'priceAsc', after: first.nextCursor });
    expect([first, second].flatMap(getPrices)).toEqual(prices);
  });

  test('all can be listed at once', async () => {
    expect((await seller.call(myAdsEndpoints.listAll)).items).toHaveLength(25);
  });

  test('listing all respects the search text', async () => {
    const { items } = await seller.call(myAdsEndpoints.listAll, { q: '712' });
    expect(items).toMatchObject([{ title: 'Dubai A 712' }]);
  });
});

describe('repricing', () => {
  let seller, id;
  beforeEach(async () => {
    seller = server.member();
    ({ id } = await publishPlate(seller, { priceAed: 9000 }));
  });

  const reprice = (caller = seller) =>
    caller.call(myAdsEndpoints.reprice, { prices: [{ id, fromAed: 9000, toAed: 8000 }] });

  test('applies once when the request is repeated', async () => {
    await reprice();
    expect(await reprice()).toEqual({ skippedIds: [] });
    expect(server.ads.find(id).priceAed).toBe(8000);
  });

  test('skips an ad that was repriced after the preview', async () => {
    await seller.call(adEndpoints.update, { id, priceAed: 7000 });
    expect(await reprice()).toEqual({ skippedIds: [id] });
    expect(server.ads.find(id).priceAed).toBe(7000);
  });

  test('skips a sold ad', async () => {
    await seller.call(adEndpoints.sold, { id });
    expect(await reprice()).toEqual({ skippedIds: [id] });
  });

  test('skips another seller’s ad', async () => {
    expect(await reprice(server.member())).toEqual({ skippedIds: [id] });
  });
});

test('a car is found by its stock number', async () => {
  const seller = server.member();
  await publishCar(seller, { stockNumber: 'B-77' });
  await publishCar(seller, { stockNumber: 'A-102' });
  expect((await listAds(seller, { q: 'a102' })).items).toMatchObject([{ stockNumber: 'A-102' }]);
});

test('a restored ad keeps its sold date', async () => {
  const [seller, moderator] = [server.member(), newModerator(server)];
  const ad = await publishPlate(seller);
  await seller.call(adEndpoints.sold, { id: ad.id });
  const fetchSoldAt = async () => (await listAds(seller, { status: 'sold' })).items[0].soldAt;
  const soldAt = await fetchSoldAt();
  server.travel(3 * DAY);
  await moderator.hide(ad);
  await moderator.restore(ad);
  expect(soldAt).not.toBeNull();
  expect(await fetchSoldAt()).toBe(soldAt);
});
