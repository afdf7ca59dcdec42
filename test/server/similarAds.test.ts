import { adEndpoints } from '@sikka/contract/ads';
import { MAX_SIMILAR_ADS, similarAdEndpoints } from '@sikka/contract/similarAds';
import { draftCar, publishCar, publishPlate } from '../support/ads';
import { startTestServer } from '../support/server';

let server;
let seller;

beforeEach(async () => {
  server = await startTestServer();
  seller = server.member();
});
afterEach(() => server.stop());

const getIds = ads => ads.map(ad => ad.id);

async function fetchSimilarIds({ id }, client = server.guest) {
  return getIds((await client.call(similarAdEndpoints.list, { id })).items);
}

test('cars rank by model and year, then by model, then by body type', async () => {
  const ad = await publishCar(seller);
  const sameBodyType = await publishCar(seller, { makeName: 'Honda', modelName: 'Accord' });
  const sameModelAndYear = await publishCar(seller, { year: 2021, priceAed: 95_000 });
  const sameModel = await publishCar(seller, { year: 2016, priceAed: 70_000 });
  await publishCar(seller, { makeName: 'Nissan', modelName: 'Patrol', bodyType: 'suv' });

  expect(await fetchSimilarIds(ad)).toEqual(getIds([sameModelAndYear, sameModel, sameBodyType]));
});

test('a model outside the catalogue matches its own name', async () => {
  const model = { makeName: 'Morgan', modelName: 'Plus Four' };
  const ad = await publishCar(seller, { ...model, bodyType: 'coupe' });
  const sameModel = await publishCar(seller, model);
  await publishCar(seller);

  expect(await fetchSimilarIds(ad)).toEqual([sameModel.id]);
});

test('plates rank by pattern, then by emirate and digit count, then by either', async () => {
  const ad = await publishPlate(seller, { number: '12321' });
  const sameDigitCount = await publishPlate(seller, { number: '58214', emirate: 'ajman' });
  const samePattern = await publishPlate(seller, { number: '45654', priceAed: 15_000 });
  const sameEmirate = await publishPlate(seller, { number: '5821' });
  const sameFormat = await publishPlate(seller, { number: '58214', priceAed: 10_000 });
  await publishPlate(seller, { number: '5821', emirate: 'ajman' });

  expect(await fetchSimilarIds(ad)).toEqual(
    getIds([samePattern, sameFormat, sameDigitCount, sameEmirate]),
  );
});

test('a tier larger than a search page returns the nearest prices', async () => {
  const ad = await publishCar(seller, { priceAed: 75_000 });
  const adsByPriceDifference = [];
  for (let index = 1; index <= 44; index++) {
    const sign = index % 2 === 0 ? 1 : -1;
    adsByPriceDifference.push(await publishCar(seller, { priceAed: 75_000 + sign * index * 100 }));
  }

  expect(await fetchSimilarIds(ad)).toEqual(getIds(adsByPriceDifference.slice(0, MAX_SIMILAR_ADS)));
});

test('prices under half or over double are excluded', async () => {
  const ad = await publishCar(seller, { priceAed: 60_000 });
  const half = await publishCar(seller, { priceAed: 30_000 });
  const double = await publishCar(seller, { priceAed: 120_000 });
  await publishCar(seller, { priceAed: 29_999 });
  await publishCar(seller, { priceAed: 120_001 });

  expect(await fetchSimilarIds(ad)).toEqual(getIds([half, double]));
});

test('only active ads are listed', async () => {
  const ad = await publishCar(seller);
  await draftCar(seller);
  await seller.call(adEndpoints.pause, { id: (await publishCar(seller)).id });
  await seller.call(adEndpoints.sold, { id: (await publishCar(seller)).id });

  expect(await fetchSimilarIds(ad)).toEqual([]);
});

test('a sold ad still lists similar ads', async () => {
  const soldAd = await seller.call(adEndpoints.sold, { id: (await publishCar(seller)).id });
  const activeAd = await publishCar(seller);

  expect(await fetchSimilarIds(soldAd)).toEqual([activeAd.id]);
});

test('an empty draft has no similar ads', async () => {
  const draft = await seller.call(adEndpoints.create, { kind: 'car' });
  await publishCar(seller);

  expect(await fetchSimilarIds(draft, seller)).toEqual([]);
});

test('another user’s draft responds with 404', async () => {
  const { id } = await draftCar(seller);

  expect(await server.member().refusal(similarAdEndpoints.list, { id })).toMatchObject({
    status: 404,
  });
});
