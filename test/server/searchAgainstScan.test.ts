import { accountEndpoints } from '@sikka/contract/accounts';
import { adEndpoints } from '@sikka/contract/ads';
import { alertEndpoints } from '@sikka/contract/alerts';
import { carChoiceFilters } from '@sikka/contract/filters';
import { searchEndpoints, sorts } from '@sikka/contract/search';
import { mileageSteps, monthlySteps, powerSteps, priceSteps } from '@sikka/contract/searchSteps';
import { choicesOf } from '@sikka/contract/vocabulary';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { activeAds, createPlainScan } from '../../bench/suites/search/plainScan';
import { fill } from '../../bench/support/fill';
import { createGenerator } from '../../bench/support/generate';
import { createRandom } from '../../bench/support/random';
import { createAlertIndex } from '../../server/src/alerts/alertIndex';
import { CHUNK_SIZE } from '../../server/src/search/indexWriter';
import { publishCar, publishPlate } from '../support/ads';
import { scratchFolder, startTestServer } from '../support/server';

// The ads' numbers span two chunks of the index. They are indexed in bulk at the second start.
const env = { DATA_DIR: scratchFolder() };
const first = await startTestServer({ env });
first.db.run(`INSERT INTO sqlite_sequence VALUES ('ads', ?)`, CHUNK_SIZE - 5000);
first.db.transaction(() => fill(first, { ads: 7000, plates: 3000, seed: 7 }));
await first.stop();
const server = await startTestServer({ env });
afterAll(async () => {
  await server.stop();
  rmSync(env.DATA_DIR, { recursive: true });
});

const random = createRandom(8);
const generate = createGenerator(random, server.catalogue);
const [switcher, leaver, seller] = [0, 1, 2].map(n => server.signIn(`seller${n}@example.com`));
const idsInOrder = server.db.column('SELECT id FROM ads ORDER BY num');
const changes = [
  ad => server.ads.update(ad, generate[ad.kind]()),
  ad => server.ads.update(ad, { priceAed: random.pick(priceSteps[ad.kind].slice(1)) }),
  ad => server.ads.update(ad, { description: 'snorkel' }),
  ad => server.ads.act(ad, 'pause'),
  ad => server.ads.act(server.ads.update(server.ads.act(ad, 'pause'), { priceAed: 1 }), 'resume'),
  ad => server.ads.act(ad, 'sold'),
  ad => server.ads.act(ad, 'hide', 'scam'),
  ad => server.ads.act(server.ads.act(ad, 'hide', 'scam'), 'restore'),
  ad => server.ads.remove(ad),
];
idsInOrder.slice(0, 270).forEach((id, at) => changes[at % changes.length](server.ads.find(id)));
// Several changes to one ad in one transaction, the last of them rolled back.
server.db.transaction(() => {
  for (const id of idsInOrder.slice(270, 300)) {
    changes.slice(0, 3).forEach(change => change(server.ads.find(id)));
    const abandoned = () => {
      server.ads.remove(server.ads.find(id));
      throw new Error('abandoned');
    };
    assert.throws(() => server.db.transaction(abandoned), /abandoned/);
  }
});
await publishCar(seller, { makeName: 'Zapp', modelName: 'Camry', priceAed: 50_000_000 });
await publishCar(seller, { year: 1900, mileageKm: 2_000_000 });
await publishPlate(seller, { code: '', number: '7777', priceAed: 50_000_000 });
await seller.call(adEndpoints.create, generate.plate());
await switcher.call(accountEndpoints.update, { sellerType: 'private' });
await leaver.call(accountEndpoints.remove);
await server.jobs.runAll();
await publishCar(seller, { makeName: 'Yugo', modelName: 'Koral' });
const scan = createPlainScan(server);

const some = values => fc.array(fc.constantFrom(...values), { maxLength: 3 });
const latestAds = [...activeAds(server.db)].slice(-300);
const listed = field => latestAds.flatMap(ad => ad[field] ?? []);
const bound = steps =>
  fc.oneof(
    fc.constantFrom(...steps),
    fc.constantFrom(...steps.slice(1).flatMap(step => [step - 1, step + 1]), 50_000_000, 1e9),
    fc.noBias(fc.nat(steps.at(-3))),
  );
const year = fc.integer({ min: 2005, max: 2027 });
const power = fc.oneof(fc.constantFrom(...powerSteps), fc.constantFrom(1, ...listed('powerHp')));
const digits = fc.stringMatching(/^\d{1,2}$/);
const generationIds = server.db.column(
  `SELECT id FROM generations WHERE makeName IN ('Toyota', 'Nissan') ORDER BY id`,
);
const shared = kind => ({
  priceFrom: bound(priceSteps[kind]),
  priceTo: bound(priceSteps[kind]),
  sellerTypes: some(choicesOf('sellerType')),
  text: fc.constantFrom(
    'full option',
    'sunroof',
    'snorkel',
    'toyota se',
    'صبغ',
    'bentley option',
    'zeppelin',
  ),
});
const values = {
  car: {
    ...shared('car'),
    ...Object.fromEntries(
      Object.entries(carChoiceFilters).map(([name, topic]) => [name, some(choicesOf(topic))]),
    ),
    makes: some(listed('makeName')),
    models: some(listed('modelName')),
    generations: some([...generationIds, 'unknown']),
    variants: some([...listed('variantName'), 'unknown']),
    yearFrom: year,
    yearTo: year,
    mileageMax: bound(mileageSteps),
    excludedMakes: some(listed('makeName')),
    seatCounts: some([2, 4, 5, 7, 8, 9]),
    cylinderCounts: some([3, 4, 6, 8, 12]),
    drives: some(choicesOf('drive')),
    powerFrom: power,
    powerTo: power,
    accelerationMax: fc.constantFrom(4, 7, 10, ...listed('accel0to100s')),
    equipment: some(['sunroof', 'leatherSeats', 'rearCamera', 'fourWheelDrive', 'winch']),
    monthlyMax: bound(monthlySteps),
    priceRatings: some(choicesOf('priceRating')),
  },
  plate: {
    ...shared('plate'),
    emirates: some(choicesOf('emirate')),
    plateTypes: some(choicesOf('plateType')),
    codes: some(listed('code')),
    digitCounts: some([1, 2, 3, 4, 5]),
    patterns: some(choicesOf('platePattern')),
    number: fc.noBias(fc.stringMatching(/^(\d|[XYZ]|\?){1,5}$/)),
    contains: digits,
    startsWith: digits,
    endsWith: digits,
  },
};

const searches = kind =>
  fc
    .subarray(Object.entries(values[kind]), { maxLength: 4 })
    .chain(chosen => fc.record(Object.fromEntries(chosen), { noNullPrototype: true }))
    .map(filters => ({ kind, filters }));
const holds = (numRuns, ...property) =>
  fc.assert(fc.asyncProperty(...property), { seed: 1, numRuns });

describe.each(['car', 'plate'])('after every kind of change, %s search', kind => {
  const list = input => server.guest.call(searchEndpoints[`${kind}s`], input);
  const idsOf = page => page.items.map(ad => ad.id);

  test('gives the pages and totals of a plain scan, by number and by cursor', () =>
    holds(
      180,
      searches(kind),
      fc.constantFrom(...sorts[kind]),
      fc.nat(2),
      async (search, sort, skipped) => {
        const all = scan.ids(search, sort);
        const rest = all.slice(skipped * 20);
        const page = await list({ ...search, sort, page: skipped + 1 });
        expect([page.total, idsOf(page), !!page.nextCursor]).toEqual([
          all.length,
          rest.slice(0, 20),
          rest.length > 20,
        ]);
        if (!page.nextCursor) return;
        const next = await list({ ...search, sort, after: page.nextCursor });
        expect([next.total, idsOf(next)]).toEqual([all.length, rest.slice(20, 40)]);
      },
    ));

  test.each(sorts[kind])('lists every match once when cursors are followed by %s', sort => {
    const { page } = server.search;
    const search = { kind, filters: { sellerTypes: ['private'] } };
    const ids = [];
    let after;
    do {
      const { items, nextCursor } = page(search, { sort, after });
      ids.push(...server.cards.rowsByNums(items).map(ad => ad.id));
      after = nextCursor;
    } while (after);
    expect(ids).toEqual(scan.ids(search, sort));
  });

  test.each(sorts[kind])('gives the last page of a plain scan by %s', async sort => {
    const all = scan.ids({ kind, filters: {} }, sort);
    const lastPage = Math.ceil(all.length / 20);
    expect(idsOf(await list({ sort, page: lastPage }))).toEqual(all.slice((lastPage - 1) * 20));
  });

  test('gives the option counts and price bands of a plain scan', () =>
    holds(180, searches(kind), async search => {
      const counts = await server.guest.call(searchEndpoints[`${kind}Counts`], search);
      expect(counts).toEqual(scan.counts(search));
    }));

  test('gives the price range of a plain scan', () => {
    const { priceRange } = server.search;
    const priceOf = id => (id ? server.ads.find(id).priceAed : null);
    return holds(40, searches(kind), async search => {
      const ids = scan.ids(search, 'priceAsc');
      expect(priceRange(search)).toEqual({
        count: ids.length,
        fromAed: priceOf(ids[0]),
        toAed: priceOf(ids.at(-1)),
      });
    });
  });

  test('shows an ad exactly when an alert of the same filters matches it', () => {
    const alertIndex = createAlertIndex(server);
    const buyer = server.member();
    const ads = idsInOrder.slice(0, 90).flatMap(id => server.ads.find(id) ?? []);

    return holds(100, searches(kind), async search => {
      const shownIds = new Set(scan.ids(search, 'newest'));
      const alert = await buyer.call(alertEndpoints.create, search);
      const matchedAds = ads.filter(ad => [...alertIndex.findMatches(ad)].length > 0);
      await buyer.call(alertEndpoints.remove, { id: alert.id });
      expect(matchedAds).toEqual(ads.filter(ad => shownIds.has(ad.id)));
    });
  });
});

test('a bound on or beside a threshold is counted exactly', async () => {
  for (const offset of [-1000, -1, 0, 1, 2, 1000]) {
    const bounds = {
      priceFrom: 15_000 + offset,
      priceTo: 200_000 + offset,
      mileageMax: 250_000 + offset,
    };
    const alone = Object.entries(bounds).map(([name, value]) => ({ [name]: value }));
    for (const filters of [bounds, ...alone]) {
      const expected = scan.counts({ kind: 'car', filters });
      expect(await server.guest.call(searchEndpoints.carCounts, { filters })).toEqual(expected);
      expect((await server.guest.call(searchEndpoints.cars, { filters })).total).toBe(
        expected.total,
      );
    }
  }
});
