import { adEndpoints } from '@sikka/contract/ads';
import { searchEndpoints } from '@sikka/contract/search';
import { rmSync } from 'node:fs';
import { fill } from '../../bench/support/fill';
import { rebuildNextAds } from '../../server/src/search/rebuild';
import { publishPlate } from '../support/ads';
import { scratchFolder, startTestServer } from '../support/server';

/** More than a start indexes before it listens. */
const PLATE_COUNT = 700;

const env = { DATA_DIR: scratchFolder() };
const loggedMessages = [];
const logMessage = (...args) => loggedMessages.push(args.at(-1));
const log = { info: logMessage, warn: logMessage, error: logMessage };
let server = await startTestServer({ env, log });

async function restartServer() {
  await server.stop();
  server = await startTestServer({ env, log });
}

const getPendingNum = () => server.db.number('SELECT max(pendingNum) FROM search_field_layouts');
const countPlates = async filters =>
  (await server.guest.call(searchEndpoints.plates, { filters })).total;

afterAll(async () => {
  await server.stop();
  rmSync(env.DATA_DIR, { recursive: true });
});

describe('after an upgrade that adds the filter `emirates`', () => {
  beforeAll(async () => {
    server.db.transaction(() => fill(server, { ads: 0, plates: PLATE_COUNT, seed: 1 }));
    server.db.run(`UPDATE search_bitmaps SET key = 'old ' || key WHERE key LIKE 'emirate:%'`);
    server.db.run(`DELETE FROM search_field_layouts WHERE name = 'emirates'`);
    await restartServer();
    await server.jobs.stop();
  });

  test('other filters are served during the rebuild', async () => {
    expect(await countPlates({ priceFrom: 1 })).toBe(PLATE_COUNT);
  });

  test('the new filter is refused during the rebuild', async () => {
    const filters = { emirates: ['dubai'] };
    const refusal = await server.guest.refusal(searchEndpoints.plates, { filters });
    expect(refusal).toMatchObject({ status: 503, code: 'indexRebuilding' });
  });

  test("the counts omit the new filter's options during the rebuild", async () => {
    const { options } = await server.guest.call(searchEndpoints.plateCounts, {});
    expect(options).toHaveProperty('digitCounts');
    expect(options).not.toHaveProperty('emirates');
  });

  test('a restart resumes the rebuild', async () => {
    rebuildNextAds(server, 100);
    await restartServer();
    expect(getPendingNum()).toBeLessThanOrEqual(PLATE_COUNT - 100);
  });

  test('the new filter finds every ad once the rebuild has ended', async () => {
    await server.jobs.runAll();
    const expectedCount = server.db.number(`SELECT count(*) FROM ads WHERE emirate = 'dubai'`);
    expect(await countPlates({ emirates: ['dubai'] })).toBe(expectedCount);
  });

  test('the rebuild logs its progress and its end', () => {
    expect(loggedMessages).toEqual(
      expect.arrayContaining(['rebuilding the search index', 'rebuilt the search index']),
    );
  });

  test('the rebuild erases the keys that no filter gives', () => {
    expect(server.db.all(`SELECT key FROM search_bitmaps WHERE key LIKE 'old %'`)).toEqual([]);
  });
});

test('an edit of both price and description is found by both', async () => {
  const seller = server.member();
  const { id } = await publishPlate(seller, { priceAed: 9000, description: 'Wedding plate' });
  await seller.call(adEndpoints.update, { id, priceAed: 21_000, description: 'Graduation plate' });
  expect(await countPlates({ text: 'graduation', priceFrom: 20_000 })).toBe(1);
});

test('a deleted ad leaves none of its words after a price edit', async () => {
  const seller = server.member();
  const { id } = await publishPlate(seller, { priceAed: 9000, description: 'Retirement plate' });
  await seller.call(adEndpoints.update, { id, priceAed: 21_000 });
  await seller.call(adEndpoints.remove, { id });
  expect(server.db.all(`SELECT key FROM search_bitmaps WHERE key = 'term:retirement'`)).toEqual([]);
});

test('a price edit writes only the bitmaps of the thresholds that it crosses', async () => {
  const seller = server.member();
  const { id } = await publishPlate(seller, { priceAed: 9000, description: 'Birthday plate' });
  const readBitmaps = () =>
    server.db.column(`SELECT key || ' ' || id || hex(bitmap) FROM search_bitmaps`);
  const bitmapsBefore = new Set(readBitmaps());

  await seller.call(adEndpoints.update, { id, priceAed: 11_000 });

  const changedKeys = readBitmaps().flatMap(row =>
    bitmapsBefore.has(row) ? [] : row.split(' ')[0],
  );
  expect(changedKeys.sort()).toEqual(['priceAed>=10000', 'priceAed>=10001']);
});
