import { accountEndpoints } from '@sikka/contract/accounts';
import { adEndpoints } from '@sikka/contract/ads';
import { searchEndpoints } from '@sikka/contract/search';
import { publishCar, publishPlate } from '../support/ads';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const { guest } = server;
const seller = server.member();

const cars = {
  camry: { description: 'Agency maintained, with a sunroof' },
  f150: { makeName: 'Ford', modelName: 'F-150', trimName: 'Raptor' },
  x5: { makeName: 'BMW', modelName: 'X5', description: 'صيانة الوكالة وبالضمان، ممشى٨٠٠٠٠' },
  xTrail: { makeName: 'Nissan', modelName: 'X-Trail', description: '5 seats' },
  lx: { makeName: 'Lexus', modelName: 'LX', trimName: '570' },
  cruiser: { modelName: 'Land Cruiser' },
  typed: { makeName: 'Zäpp Motors', modelName: 'Z-One' },
};
const nameById = new Map();
for (const [name, fields] of Object.entries(cars)) {
  nameById.set((await publishCar(seller, fields)).id, name);
}
for (const number of ['7', '786', '1221', '7777', '12321', '12921', '57860']) {
  await publishPlate(seller, { number, emirate: number === '786' ? 'ajman' : 'dubai' });
}

async function carsFor(filters) {
  const { items } = await guest.call(searchEndpoints.cars, { filters });
  return items.map(({ id }) => nameById.get(id)).sort();
}

test.each([
  [{ makes: ['تويوتا'] }, ['camry', 'cruiser']],
  [{ makes: ['TOYOTA'], models: ['landcruiser'] }, ['cruiser']],
  [{ models: ['كامري', 'f150'] }, ['camry', 'f150']],
  [{ makes: ['zapp-motors'], models: ['z one'] }, ['typed']],
  [{ makes: ['Ford'], models: ['Camry'] }, []],
  [{ makes: ['No such make'] }, []],
  [{ generations: ['no-such-generation'] }, []],
])('the names in %j find %j', async (filters, expected) => {
  expect(await carsFor(filters)).toEqual(expected);
});

test.each([
  ['F-150', ['f150']],
  ['f150 RAPTOR', ['f150']],
  ['f 150', ['f150']],
  ['X5', ['x5']],
  ['lx570', ['lx']],
  ['landcruiser', ['cruiser']],
  ['toyota sunroof', ['camry']],
  ['تويوتا كامرى', ['camry']],
  ['وكاله', ['x5']],
  ['الصيانة ضمان', ['x5']],
  ['80000', ['x5']],
  ['ford sunroof', []],
])('the text "%s" finds %j', async (text, expected) => {
  expect(await carsFor({ text })).toEqual(expected);
});

test.each([
  ['"camry', ['camry']],
  ['camry*)', ['camry']],
  ['^camry\u0000 \ud83d 🚗 ❤️', ['camry']],
  ['camry OR ford', []],
  ['NEAR(camry toyota)', []],
  ['terms:camry', []],
  ["'; DROP TABLE ads; --", []],
  ['ﷺ'.repeat(200), []],
  ['a-b '.repeat(50), []],
])('the hostile text %j stays text', async (text, expected) => {
  expect(await carsFor({ text })).toEqual(expected);
});

test.each([
  [{ digitCounts: [3], emirates: ['ajman'] }, ['786']],
  [{ number: '٧٨٦' }, ['786']],
  [{ number: '12?21' }, ['12321', '12921']],
  [{ number: 'xyyx' }, ['1221']],
  [{ number: 'X??X' }, ['1221', '7777']],
  [{ contains: '786' }, ['57860', '786']],
  [{ startsWith: '7', endsWith: '7' }, ['7', '7777']],
  [{ patterns: ['allSame'] }, ['7777']],
  [{ text: 'A786' }, ['786']],
])('the plates for %j are %j', async (filters, expected) => {
  const { items } = await guest.call(searchEndpoints.plates, { filters });
  expect(items.map(plate => plate.number).sort()).toEqual(expected);
});

test("a change of seller type shows at once in a small seller's ads", async () => {
  const other = server.member();
  const { id } = await publishCar(other, { makeName: 'constructor', modelName: 'toString' });
  await other.call(accountEndpoints.update, { sellerType: 'trader' });
  const filters = { sellerTypes: ['trader'], makes: ['constructor'] };
  const { total, options } = await guest.call(searchEndpoints.carCounts, { filters });
  await other.call(adEndpoints.remove, { id });

  expect([total, options.models, options.sellerTypes]).toEqual([1, { toString: 1 }, { trader: 1 }]);
});

test("a deleted ad's words leave the database file", async () => {
  const { id } = await publishCar(seller, { description: 'Ask for Xylophonist' });
  const isInFile = () => server.db.connection.serialize().includes('ylophonist');
  expect(isInFile()).toBe(true);
  await seller.call(adEndpoints.remove, { id });
  expect(isInFile()).toBe(false);
});

test('ads hidden in one transaction leave the results at its commit', () => {
  const query = { kind: 'plate', filters: { priceFrom: 654_321, priceTo: 654_321 } };
  const { search } = server;
  const { id } = server.users.findOrCreate('trader@example.com');
  const fields = { kind: 'plate', emirate: 'dubai', code: 'B', priceAed: 654_321 };
  const ads = server.db.transaction(() =>
    Array.from({ length: 150 }, (_, index) =>
      server.ads.act(server.ads.create(id, { ...fields, number: `${40_000 + index}` }), 'publish'),
    ),
  );
  expect(search.count(query)).toBe(150);

  server.db.transaction(() => ads.forEach(ad => server.ads.act(ad, 'hide', 'scam')));
  expect(search.count(query)).toBe(0);
});

test('a search inside a transaction that rolls back leaves no stale bitmap in the cache', async () => {
  const { id } = await publishCar(seller, { description: 'Harpsichord' });
  const countMatches = () => server.search.count({ kind: 'car', filters: { text: 'harpsichord' } });
  function pauseAndRollBack() {
    server.ads.act(server.ads.find(id), 'pause');
    throw new Error(`Rolled back with ${countMatches()} matches`);
  }

  expect(() => server.db.transaction(pauseAndRollBack)).toThrow('Rolled back with 0 matches');
  expect(countMatches()).toBe(1);
});

test('the longest search that the contract allows is answered', async () => {
  const fifty = sql => server.db.column(`${sql} LIMIT 50`);
  const filters = {
    makes: fifty('SELECT name FROM makes'),
    models: fifty('SELECT name FROM models'),
    generations: fifty('SELECT id FROM generations'),
    // Each of these characters folds into several words.
    text: String.fromCodePoint(...Array.from({ length: 200 }, (_, at) => 0x3200 + at)),
  };
  expect(await carsFor(filters)).toEqual([]);
  expect((await guest.call(searchEndpoints.carCounts, { filters })).total).toBe(0);
});

describe('45 ads at one price', () => {
  const priceAed = 123_456;
  const filters = { priceFrom: priceAed, priceTo: priceAed };
  const ids = [];
  beforeAll(async () => {
    while (ids.length < 45) ids.push((await publishCar(seller, { priceAed })).id);
  });

  test.each(['newest', 'priceAsc', 'priceDesc', 'mileageAsc', 'yearDesc'])(
    'page by %s with no repeat or gap while others are published',
    async sort => {
      const seen = [];
      const latecomers = [];
      let after;
      do {
        const page = await guest.call(searchEndpoints.cars, { filters, sort, after });
        seen.push(...page.items.map(ad => ad.id));
        latecomers.push((await publishCar(seller, { priceAed })).id);
        after = page.nextCursor;
      } while (after);
      for (const id of latecomers) await seller.call(adEndpoints.remove, { id });

      expect(new Set(seen).size).toBe(seen.length);
      expect(seen.filter(id => !latecomers.includes(id)).sort()).toEqual([...ids].sort());
    },
  );

  test('a cursor outlives the ad that it points at', async () => {
    const first = await guest.call(searchEndpoints.cars, { filters });
    const second = await guest.call(searchEndpoints.cars, { filters, page: 2 });
    await seller.call(adEndpoints.remove, { id: first.items.at(-1).id });
    const next = await guest.call(searchEndpoints.cars, { filters, after: first.nextCursor });
    expect(next.items).toEqual(second.items);
  });

  test("a made-up cursor, or another sort's, is refused", async () => {
    const { nextCursor } = await guest.call(searchEndpoints.cars, { sort: 'priceAsc' });
    for (const after of [
      nextCursor,
      'x',
      'newest_1',
      'newest_1_1 OR 1',
      `newest_${'9'.repeat(30)}_1`,
    ]) {
      expect(await guest.refusal(searchEndpoints.cars, { after })).toMatchObject({
        status: 400,
        fields: { after: 'badCursor' },
      });
    }
  });
});

test.each([
  [{ colour: ['red'] }, 'filters.colour'],
  [{ cities: ['paris'] }, 'filters.cities.0'],
  [{ priceTo: 'cheap' }, 'filters.priceTo'],
  [{ text: 'x'.repeat(201) }, 'filters.text'],
])('the refusal of %j names the filter', async (filters, field) => {
  const { status, fields } = await guest.refusal(searchEndpoints.cars, { filters });
  expect([status, Object.keys(fields)]).toEqual([400, [field]]);
});

test('a page number above 500 is refused', async () => {
  const { status, fields } = await guest.refusal(searchEndpoints.cars, { page: 501 });
  expect([status, fields]).toEqual([400, { page: expect.stringContaining('500') }]);
});
