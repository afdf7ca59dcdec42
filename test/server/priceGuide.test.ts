import { adEndpoints } from '@sikka/contract/ads';
import { priceEndpoints } from '@sikka/contract/prices';
import { range } from 'd3-array';
import fc from 'fast-check';
import { createCarProfile } from '../../server/src/prices/cars/carProfile';
import {
  estimateCarPrice,
  estimateRoughCarPrice,
} from '../../server/src/prices/cars/estimateCarPrice';
import { loadMarketEffects } from '../../server/src/prices/cars/marketEffects';
import { aCar, draftCar, publishCar } from '../support/ads';
import { createCarMarket, insertActiveCars } from '../support/prices';
import { serverForFile } from '../support/server';
import { createAlias, newModerator } from '../support/trust';

const server = await serverForFile();
const { guest } = server;
const moderator = newModerator(server);

const NO_GUIDE = { rating: null, typicalAed: null, range: null, comparables: [] };
const ROUGH_GUIDE = { rating: null, isRough: true, range: { cautionAed: 0 } };

const getGuide = ({ id }, client = guest) => client.call(priceEndpoints.guide, { id });
const getSortedIds = ads => ads.map(ad => ad.id).sort();

describe('a car', () => {
  test.each([
    [69_999, 'tooLow'],
    [70_000, 'good'],
    [90_000, 'good'],
    [95_000, 'fair'],
    [105_000, 'fair'],
    [110_000, 'high'],
  ])('at AED %d against a typical 100,000 is rated %s', async (priceAed, rating) => {
    const { addCar } = await createCarMarket(server);
    expect(await getGuide(await addCar({ priceAed }))).toMatchObject({
      rating,
      typicalAed: 100_000,
    });
  });

  test('lists the comparables of its guide', async () => {
    const { addCar, cars } = await createCarMarket(server);
    const guide = await getGuide(await addCar());
    expect(guide).toMatchObject({ comparableCount: 5, sellerCount: 5 });
    expect(getSortedIds(guide.comparables)).toEqual(getSortedIds(cars));
  });

  test.each([
    [[1, 1, 1, 1], null],
    [[3, 3], null],
    [[3, 1, 1], 'fair'],
    [[2, 2, 1], 'fair'],
  ])('with %j ads per other seller is rated %s', async (adCounts, expectedRating) => {
    const { addCar } = await createCarMarket(server, []);
    for (const adCount of adCounts) {
      const seller = server.member();
      for (let index = 0; index < adCount; index++) await addCar({}, seller);
    }
    expect((await getGuide(await addCar())).rating).toBe(expectedRating);
  });

  test("is not compared with its seller's other ads", async () => {
    const { addCar } = await createCarMarket(server, Array(4).fill(100_000));
    const seller = server.member();
    await addCar({}, seller);
    expect(await getGuide(await addCar({}, seller))).toMatchObject({
      ...ROUGH_GUIDE,
      comparableCount: 4,
    });
  });

  test('of another model has no guide', async () => {
    const { addCar } = await createCarMarket(server);
    expect(await getGuide(await addCar({ modelName: 'Unrelated' }))).toMatchObject(NO_GUIDE);
  });

  test.each([
    ['a year 4 apart', { year: 2015 }],
    ['a far higher mileage', { mileageKm: 400_000 }],
  ])('with %s has a rough estimate and no rating', async (_title, fields) => {
    const { addCar } = await createCarMarket(server);
    expect(await getGuide(await addCar(fields))).toMatchObject(ROUGH_GUIDE);
  });

  test('has a wider range when its estimate is rough', async () => {
    const { addCar, cars } = await createCarMarket(server);
    const getWidth = guide => guide.range.highAed / guide.range.lowAed;
    const roughWidth = getWidth(await getGuide(cars[0]));
    expect(roughWidth).toBeGreaterThan(getWidth(await getGuide(await addCar())));
  });

  test('counts the aliases of one mailbox as one seller', async () => {
    const { addCar } = await createCarMarket(server, []);
    const seller = server.member();
    for (let index = 0; index < 5; index++) await addCar({}, createAlias(server, seller));
    expect(await getGuide(await addCar())).toMatchObject({ ...NO_GUIDE, sellerCount: 1 });
  });

  test('matches a typed model name regardless of case and separators', async () => {
    const { addCar, model } = await createCarMarket(server);
    const modelName = model.modelName.toUpperCase().replace(' ', '-');
    expect((await getGuide(await addCar({ modelName }))).comparableCount).toBe(5);
  });

  test.each([
    ['an earlier year', { year: 2017 }],
    ['a higher mileage', { mileageKm: 120_000 }],
    ['American specs', { regionalSpecs: 'american' }],
  ])('with %s than its comparables has a lower typical price', async (_title, fields) => {
    const { addCar } = await createCarMarket(server);
    expect((await getGuide(await addCar(fields))).typicalAed).toBeLessThan(92_000);
  });

  test('in an expensive trim is valued by that trim', async () => {
    const { addCar } = await createCarMarket(server);
    const topTrim = { trimName: 'Platinum', priceAed: 150_000 };
    for (let index = 0; index < 3; index++) await addCar(topTrim);
    expect((await getGuide(await addCar(topTrim))).rating).toBe('fair');
  });

  test('keeps its guide when outliers are published', async () => {
    const { addCar } = await createCarMarket(server);
    const ad = await addCar();
    const initialGuide = await getGuide(ad);
    for (const priceAed of [1, 1500, 45_000, 1_000_000]) await addCar({ priceAed });
    // Compared by id, because the rating job may set a card's `priceRating` at any time.
    const comparables = initialGuide.comparables.map(({ id }) => ({ id }));
    expect(await getGuide(ad)).toMatchObject({ ...initialGuide, comparables });
  });

  test("gives one seller's 45 ads the influence of a single ad", async () => {
    const { addCar } = await createCarMarket(server);
    const [ad, trader] = [await addCar(), server.member()];
    await addCar({ priceAed: 110_000 }, trader);
    const { typicalAed } = await getGuide(ad);
    for (let index = 1; index < 45; index++) await addCar({ priceAed: 110_000 }, trader);
    expect(await getGuide(ad)).toMatchObject({ typicalAed, sellerCount: 6 });
  });
});

describe('generations and variants', () => {
  const insertCars = (count, fields) =>
    insertActiveCars(
      server,
      range(count).map(index => ({
        ...fields,
        priceAed: fields.priceAed + 1000 * ((index % 5) - 2),
      })),
    );
  const getGuideOfNewCar = fields => getGuide(insertActiveCars(server, [fields])[0]);
  const C_CLASS = { makeName: 'Mercedes-Benz', modelName: 'C-Class' };

  test('a 2012 S-Class is not rated against the next generation', async () => {
    const model = { makeName: 'Mercedes-Benz', modelName: 'S-Class' };
    insertCars(6, { ...model, year: 2014, priceAed: 160_000 });
    const guide = await getGuideOfNewCar({ ...model, year: 2012, priceAed: 70_000 });
    expect(guide).toMatchObject(ROUGH_GUIDE);
  });

  test('a C 63 AMG is not valued from C 200s', async () => {
    insertCars(6, { ...C_CLASS, trimName: 'C 200', priceAed: 100_000 });
    const guide = await getGuideOfNewCar({ ...C_CLASS, trimName: 'C 63 AMG', priceAed: 210_000 });
    expect(guide).toMatchObject(NO_GUIDE);
  });

  test('a rare variant is rated against its own ads, though 60 others are newer', async () => {
    const rare = { makeName: 'Mercedes-Benz', modelName: 'E 63', priceAed: 300_000 };
    insertCars(5, rare);
    insertCars(60, { ...rare, modelName: 'E 200', priceAed: 120_000 });
    expect(await getGuideOfNewCar(rare)).toMatchObject({ rating: 'fair', comparableCount: 5 });
  });

  test('an estimate resolves a badge that is given as the model', async () => {
    const car = { makeName: 'mercedes', modelName: 'g63', priceAed: 600_000 };
    insertCars(5, car);
    const estimate = await guest.call(priceEndpoints.estimate, { subject: aCar(car) });
    expect(estimate.typicalAed).toBe(600_000);
  });
});

describe('8 accounts with 3 ads each at 30,000, among 40 sellers near 64,000', () => {
  const model = { makeName: 'Honda', modelName: 'Accord' };
  let scamAd;
  beforeAll(async () => {
    const prices = range(40).map(index => 60_000 + 1000 * (index % 9));
    insertActiveCars(
      server,
      prices.map(priceAed => ({ ...model, priceAed })),
    );
    for (const seller of range(8).map(() => server.member())) {
      for (let index = 0; index < 3; index++) {
        scamAd = await publishCar(seller, { ...model, priceAed: 30_000 });
      }
    }
  });

  test('move the typical price by under 5%', async () => {
    const { typicalAed } = await guest.call(priceEndpoints.estimate, { subject: aCar(model) });
    expect(Math.abs(typicalAed / 64_000 - 1)).toBeLessThan(0.05);
  });

  test('get the caution', async () => {
    expect((await getGuide(scamAd)).rating).toBe('tooLow');
  });
});

describe('an ad with an open automatic case', () => {
  async function publishFlaggedCar() {
    const { addCar, cars } = await createCarMarket(server);
    const flagged = await addCar({ description: 'Send a deposit to hold it.' });
    await server.jobs.runAll();
    return { flagged, other: cars[0] };
  }

  test('is not a comparable', async () => {
    const { other } = await publishFlaggedCar();
    expect((await getGuide(other)).comparableCount).toBe(4);
  });

  test('is still rated', async () => {
    const { flagged } = await publishFlaggedCar();
    expect((await getGuide(flagged)).rating).toBe('fair');
  });

  test('is a comparable again once the case is dismissed', async () => {
    const { flagged, other } = await publishFlaggedCar();
    await moderator.dismiss(flagged);
    expect((await getGuide(other)).comparableCount).toBe(5);
  });
});

describe('an ad that is not active', () => {
  test.each([
    ['hidden', ad => moderator.hide(ad)],
    ['of a hidden seller', (_ad, seller) => moderator.hide(seller)],
    ['paused', (ad, seller) => seller.call(adEndpoints.pause, ad)],
    ['sold', (ad, seller) => seller.call(adEndpoints.sold, ad)],
    ['deleted', (ad, seller) => seller.call(adEndpoints.remove, ad)],
  ])('is not a comparable: %s', async (_title, deactivateAd) => {
    const { addCar, cars } = await createCarMarket(server);
    const seller = server.member();
    await deactivateAd(await addCar({}, seller), seller);
    expect(await getGuide(cars[0])).toMatchObject({ ...ROUGH_GUIDE, comparableCount: 4 });
  });

  test('is not a comparable: draft', async () => {
    const { model, cars } = await createCarMarket(server);
    await draftCar(server.member(), { ...model, priceAed: 100_000 });
    expect(await getGuide(cars[0])).toMatchObject({ ...ROUGH_GUIDE, comparableCount: 4 });
  });

  test.each(['guide', 'history'])(
    'responds with 404 for the %s of a draft or hidden ad',
    async name => {
      const { model, addCar } = await createCarMarket(server, []);
      const [draft, hidden] = [await draftCar(server.member(), model), await addCar()];
      await moderator.hide(hidden);
      for (const { id } of [draft, hidden]) {
        expect((await server.member().refusal(priceEndpoints[name], { id })).status).toBe(404);
      }
    },
  );

  test('has an empty guide while it is an incomplete draft', async () => {
    const seller = server.member();
    const draft = await seller.call(adEndpoints.create, { kind: 'car' });
    expect(await getGuide(draft, seller)).toMatchObject(NO_GUIDE);
  });
});

describe('an estimate', () => {
  const createSubject = model => ({ kind: 'car', ...model, year: 2019, mileageKm: '٦٠٬٠٠٠' });

  test('equals the guide of the same car once published', async () => {
    const { model, addCar } = await createCarMarket(server);
    const estimate = await guest.call(priceEndpoints.estimate, { subject: createSubject(model) });
    expect(await getGuide(await addCar())).toMatchObject({ ...estimate, rating: 'fair' });
  });

  test("excludes the caller's own ads", async () => {
    const { model, addCar } = await createCarMarket(server);
    const seller = server.member();
    await addCar({}, seller);
    const estimate = await seller.call(priceEndpoints.estimate, { subject: createSubject(model) });
    expect(estimate.comparableCount).toBe(5);
  });

  test('names the invalid field', async () => {
    const subject = { kind: 'plate', emirate: 'dubai', number: '012' };
    expect(await guest.refusal(priceEndpoints.estimate, { subject })).toMatchObject({
      status: 400,
      fields: { 'subject.number': 'plateLeadingZero' },
    });
  });
});

test.each([estimateCarPrice, estimateRoughCarPrice])(
  '%p gives any valid prices either no range or an ordered, finite one',
  estimatePrice => {
    const marketEffects = loadMarketEffects(server);
    const arbitraryCar = fc
      .record({
        mailbox: fc.constantFrom(...'abcdefgh'),
        priceAed: fc.integer({ min: 1, max: 50_000_000 }),
        year: fc.integer({ min: 2018, max: 2021 }),
        mileageKm: fc.integer({ min: 0, max: 200_000 }),
        regionalSpecs: fc.constantFrom(null, 'gcc', 'american'),
        trimKey: fc.constantFrom(null, 'se', 'limited'),
      })
      .map(car => ({ ...car, profile: createCarProfile(car, undefined, marketEffects) }));
    const arbitraryMarket = fc.array(arbitraryCar, { maxLength: 50, size: 'max' });
    fc.assert(
      fc.property(arbitraryCar, arbitraryMarket, (subject, candidates) => {
        const { typicalAed, range: priceRange } = estimatePrice(
          subject.profile,
          candidates,
        ).estimate;
        const bounds = priceRange
          ? [priceRange.cautionAed, priceRange.lowAed, typicalAed, priceRange.highAed]
          : [];
        expect(bounds.filter(Number.isSafeInteger).sort((a, b) => a - b)).toEqual(bounds);
      }),
      { seed: 1, numRuns: 200 },
    );
  },
);
