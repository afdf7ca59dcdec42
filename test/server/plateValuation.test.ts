import { priceEndpoints } from '@sikka/contract/prices';
import fc from 'fast-check';
import { estimatePlatePrice } from '../../server/src/prices/plateValuation';
import { publishPlate } from '../support/ads';
import { publishPlates } from '../support/prices';
import { serverForFile } from '../support/server';
import { createAlias } from '../support/trust';

const server = await serverForFile();

const PLAIN_PRICES = { 2739: 10_000, 4816: 12_000, 5927: 14_000, 6038: 16_000, 7149: 18_000 };

const getEstimate = (emirate, number, fields = {}) =>
  server.guest.call(priceEndpoints.estimate, {
    subject: { kind: 'plate', emirate, number, ...fields },
  });
const getTypicalAed = async (...subject) => (await getEstimate(...subject)).typicalAed;

describe('among five plain plates', () => {
  beforeAll(() => publishPlates(server, 'dubai', PLAIN_PRICES));

  test('another has a range within their prices', async () => {
    const { range, comparableCount } = await getEstimate('dubai', '8251');
    expect(comparableCount).toBe(5);
    expect(range.lowAed).toBeGreaterThan(10_000);
    expect(range.highAed).toBeLessThan(18_000);
  });

  test.each(['1974', '2786', '2911'])('the sought number %s is worth more', async number => {
    expect(await getTypicalAed('dubai', number)).toBeGreaterThan(
      await getTypicalAed('dubai', '2748'),
    );
  });

  test.each([
    ['a much rarer pattern', '7777', {}],
    ['another digit count', '825', {}],
    ['a two-letter code', '8251', { code: 'AA' }],
    ['a motorcycle plate', '8251', { plateType: 'motorcycle' }],
    ['a classic plate', '8251', { plateType: 'classic' }],
  ])('%s has no value', async (_name, number, fields) => {
    expect(await getEstimate('dubai', number, fields)).toMatchObject({
      typicalAed: null,
      range: null,
    });
  });
});

test("an ad's guide has a range and no rating", async () => {
  await publishPlates(server, 'abuDhabi', PLAIN_PRICES);
  const [{ id }] = await publishPlates(server, 'abuDhabi', { 8251: 15_000 });
  expect(await server.guest.call(priceEndpoints.guide, { id })).toMatchObject({
    rating: null,
    range: { lowAed: expect.any(Number) },
    comparableCount: 5,
  });
});

test('a dearer code raises the value, and an unknown code is in between', async () => {
  for (const [number, priceAed] of Object.entries(PLAIN_PRICES)) {
    const plate = { emirate: 'ajman', number };
    await publishPlate(server.member(), { ...plate, code: 'A', priceAed: 2 * priceAed });
    await publishPlate(server.member(), { ...plate, code: 'B', priceAed });
  }
  const unknownCodeAed = await getTypicalAed('ajman', '8251');
  expect(await getTypicalAed('ajman', '8251', { code: 'A' })).toBeGreaterThan(
    1.25 * unknownCodeAed,
  );
  expect(await getTypicalAed('ajman', '8251', { code: 'B' })).toBeLessThan(0.8 * unknownCodeAed);
});

test('outliers change nothing', async () => {
  await publishPlates(server, 'sharjah', PLAIN_PRICES);
  const expected = await getEstimate('sharjah', '8251');
  await publishPlates(server, 'sharjah', { 9362: 1, 1473: 5_000_000 });
  expect(await getEstimate('sharjah', '8251')).toEqual(expected);
});

test('a flagged ad changes nothing', async () => {
  await publishPlates(server, 'fujairah', PLAIN_PRICES);
  const expected = await getEstimate('fujairah', '8251');
  await publishPlates(server, 'fujairah', { 2739: 7000 });
  expect(await getEstimate('fujairah', '8251')).toEqual(expected);
});

test('the accounts of one mailbox cannot create a value', async () => {
  const seller = server.member();
  for (const number of Object.keys(PLAIN_PRICES)) {
    await publishPlate(createAlias(server, seller), { emirate: 'rasAlKhaimah', number });
  }
  expect(await getEstimate('rasAlKhaimah', '8251')).toMatchObject({
    typicalAed: null,
    sellerCount: 1,
  });
});

test('any valid prices give either no value or an ordered, finite range', () => {
  const arbitraryPlate = fc.record({
    mailbox: fc.constantFrom(...'abcdefgh'),
    code: fc.constantFrom('A', 'B', '', '?'),
    number: fc.integer({ min: 1000, max: 9999 }).map(String),
    priceAed: fc.integer({ min: 1, max: 50_000_000 }),
  });
  const arbitraryMarket = fc.array(arbitraryPlate, { maxLength: 20, size: 'max' });
  fc.assert(
    fc.property(arbitraryPlate, arbitraryMarket, (plate, market) => {
      const { typicalAed, range } = estimatePlatePrice(plate, market).estimate;
      if (!range) return;
      const prices = [range.cautionAed, range.lowAed, typicalAed, range.highAed];
      expect(prices.every(Number.isSafeInteger)).toBe(true);
      expect(prices).toEqual(prices.toSorted((a, b) => a - b));
    }),
    { seed: 1, numRuns: 300 },
  );
});
