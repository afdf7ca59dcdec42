import { adEndpoints } from '@sikka/contract/ads';
import { priceEndpoints } from '@sikka/contract/prices';
import { searchEndpoints } from '@sikka/contract/search';
import Sqlite from 'better-sqlite3';
import { range } from 'd3-array';
import { databasePath } from '../../server/src/core/db';
import { onEvent } from '../../server/src/core/events';
import { createCarMarket, insertActiveCars } from '../support/prices';
import { startServerProcess } from '../support/process';
import { serverForFile } from '../support/server';
import { newModerator } from '../support/trust';
import { waitUntil } from '../support/waitUntil';

const server = await serverForFile();
const { guest } = server;

async function getCardRating({ id }) {
  await server.jobs.runAll();
  const { items } = await guest.call(adEndpoints.cards, { ids: [id] });
  return items[0].priceRating;
}

async function expectCardsToMatchGuides(client, ads) {
  for (const { id } of ads) {
    const { rating } = await client.call(priceEndpoints.guide, { id });
    const { items } = await client.call(adEndpoints.cards, { ids: [id] });
    expect(items).toMatchObject([{ id, priceRating: rating }]);
  }
}

const createVariedCars = count =>
  range(count).map(index => ({
    year: 2015 + (index % 8),
    priceAed: 40_000 + 5000 * (index % 8) + 3000 * (index % 7),
  }));

/** A car whose card is rated good. */
async function publishRatedCar() {
  const market = await createCarMarket(server);
  const seller = server.member();
  const ad = await market.addCar({ priceAed: 90_000 }, seller);
  expect(await getCardRating(ad)).toBe('good');
  return { ...market, seller, ad };
}

test('a published car gets its rating in search results from the background job', async () => {
  const { addCar } = await createCarMarket(server);
  const { id } = await addCar({ priceAed: 120_000 });
  await server.jobs.runAll();
  const { items } = await guest.call(searchEndpoints.cars);
  expect(items[0]).toMatchObject({ id, priceRating: 'high' });
});

test('a price edit never returns the rating of the previous price', async () => {
  const { seller, ad } = await publishRatedCar();
  const edited = await seller.call(adEndpoints.update, { id: ad.id, priceAed: 120_000 });
  expect(edited.priceRating).toBeNull();
  expect(await getCardRating(ad)).toBe('high');
});

test('a description edit keeps the rating', async () => {
  const { seller, ad } = await publishRatedCar();
  const edited = await seller.call(adEndpoints.update, { id: ad.id, description: 'New tyres' });
  expect(edited.priceRating).toBe('good');
});

test('a sold car has no rating', async () => {
  const { seller, ad } = await publishRatedCar();
  await seller.call(adEndpoints.sold, ad);
  expect(await getCardRating(ad)).toBeNull();
});

test('a rating is removed when hiding a comparable leaves too few', async () => {
  const { cars, ad } = await publishRatedCar();
  await newModerator(server).hide(cars[0]);
  expect(await getCardRating(ad)).toBeNull();
});

test('moving a car to another model updates the model that it left', async () => {
  const { seller, cars, ad } = await publishRatedCar();
  await seller.call(adEndpoints.update, { id: ad.id, modelName: 'Unrelated' });
  expect(await getCardRating(cars[0])).toBeNull();
});

test('a new comparable 3 years apart updates the rating', async () => {
  const { addCar, cars } = await createCarMarket(server);
  expect(await getCardRating(cars[2])).toBeNull();
  await addCar({ year: 2022, priceAed: 125_000 });
  expect(await getCardRating(cars[2])).toBe('fair');
});

test('an edit behind the cursor of a running job is rated by another pass', async () => {
  const { addCar } = await createCarMarket(server);
  const { id } = await addCar();
  server.db.transaction(() => {
    const ad = server.ads.update(server.ads.find(id), { priceAed: 90_000 });
    server.db.run('UPDATE price_rating_jobs SET lastAdNum = ?', ad.num);
    server.ads.update(ad, { priceAed: 120_000 });
  });
  expect(await getCardRating({ id })).toBe('high');
});

test('an edited car is rated even if no job reaches its segment', async () => {
  const { ad } = await publishRatedCar();
  server.db.transaction(() => {
    server.ads.update(server.ads.find(ad.id), { priceAed: 120_000 });
    server.db.run('DELETE FROM price_rating_jobs');
  });
  expect(await getCardRating(ad)).toBe('high');
});

test('a rating is removed when a flag on a comparable leaves too few', async () => {
  const { cars, ad } = await publishRatedCar();
  server.ads.update(server.ads.find(cars[0].id), { description: 'Send a deposit to hold it.' });
  await server.jobs.runAll();
  expect(await getCardRating(ad)).toBeNull();
});

test('after a kill during the job, a restart gives every card the rating of its guide', async () => {
  const child = await startServerProcess({
    prepare: preparingServer => insertActiveCars(preparingServer, createVariedCars(120)),
  });
  const db = new Sqlite(databasePath(child.dataDir), { readonly: true });
  const findRatedAd = () => db.prepare('SELECT id FROM ads WHERE priceRating IS NOT NULL').get();
  const countJobs = () =>
    db
      .prepare(`SELECT (SELECT count(*) FROM price_rating_jobs) + count(*) FROM price_rating_sweep`)
      .pluck()
      .get();
  try {
    await waitUntil(() => expect(findRatedAd()).toBeDefined());
    await child.kill();
    await child.start();
    await waitUntil(() => expect(countJobs()).toBe(0), 90_000);
    await expectCardsToMatchGuides(child.as(), child.prepared);
  } finally {
    db.close();
    await child.stop();
  }
});

test.each([
  ['the newest car', -1, 7],
  ['a car that is too old to be a comparable', 0, 0],
])(
  'a price edit of %s queues only the segments that depend on it',
  async (_name, index, expected) => {
    const { model } = await createCarMarket(server, []);
    const cars = insertActiveCars(
      server,
      range(41).map(() => model),
    );
    const queuedCount = server.db.transaction(() => {
      server.db.run('DELETE FROM price_rating_jobs');
      server.ads.update(server.ads.find(cars.at(index).id), { priceAed: 70_000 });
      return server.db.number('SELECT count(*) FROM price_rating_jobs');
    });
    expect(queuedCount).toBe(expected);
  },
);

test("a seller's newest ad is rated before their older ones", async () => {
  const { addCar, seller, ad: olderAd } = await publishRatedCar();
  const newerAd = await addCar({}, seller);
  await server.jobs.runAll();
  server.db.transaction(() => {
    for (const { id } of [olderAd, newerAd])
      server.ads.update(server.ads.find(id), { priceAed: 120_000 });
    server.db.run('DELETE FROM price_rating_jobs');
  });
  const ratedIds = [];
  server.events.listen(onEvent('priceRatingChanged', ({ ad }) => ratedIds.push(ad.id)));
  await server.jobs.runAll();
  expect(ratedIds).toEqual([newerAd.id, olderAd.id]);
});
