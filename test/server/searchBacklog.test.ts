import { accountEndpoints } from '@sikka/contract/accounts';
import { adEndpoints } from '@sikka/contract/ads';
import { searchEndpoints } from '@sikka/contract/search';
import { range } from 'd3-array';
import { rebuildNextAds } from '../../server/src/search/rebuild';
import { aPlate, publishPlate } from '../support/ads';
import { startTestServer } from '../support/server';

/** More than one batch of the backlog. A search that matches twice as many is partitioned. */
const PLATE_COUNT = 100;

let server, seller;

// With the jobs stopped, unlisted ads stay in the backlog.
beforeEach(async () => {
  server = await startTestServer();
  await server.jobs.stop();
  seller = server.member();
});
afterEach(() => server.stop());

const searchPlates = query => server.guest.call(searchEndpoints.plates, query);
const findIds = async filters => (await searchPlates({ filters })).items.map(ad => ad.id);

function publishPlates(plateCount, fields) {
  const { db, ads } = server;
  return db.transaction(() =>
    range(plateCount).map(() => ads.act(ads.create(seller.id, aPlate(fields)), 'publish')),
  );
}

const hideAds = ads =>
  server.db.transaction(() => ads.map(ad => server.ads.act(ad, 'hide', 'Spam')));
const hasTerm = word =>
  !!server.db.get('SELECT 1 FROM search_bitmaps WHERE key = ?', `term:${word}`);

async function listIdsByCursor(sort) {
  const ids = [];
  let after;
  do {
    const { items, nextCursor } = await searchPlates({ sort, after });
    ids.push(...items.map(ad => ad.id));
    after = nextCursor;
  } while (after);
  return ids;
}

test.each([PLATE_COUNT * 2, PLATE_COUNT])(
  'a sort by price lists every active ad while %i expensive ads are in the backlog',
  async hiddenCount => {
    const activeAds = [1500, 900_000].flatMap(priceAed => publishPlates(PLATE_COUNT, { priceAed }));
    hideAds(publishPlates(hiddenCount, { priceAed: 900_000 }));
    expect(await listIdsByCursor('priceAsc')).toEqual(activeAds.map(ad => ad.id));
  },
);

test("a change of seller type does not wait for another seller's backlog", async () => {
  hideAds(publishPlates(PLATE_COUNT));
  const otherSeller = server.member();
  const plate = await publishPlate(otherSeller);
  await otherSeller.call(accountEndpoints.update, { sellerType: 'trader' });
  expect(await findIds({ sellerTypes: ['trader'] })).toEqual([plate.id]);
});

test.each([
  ['edited', ad => server.ads.update(ad, { description: '' })],
  ['hidden', ad => hideAds([ad])],
  ['deleted in bulk', () => server.db.transaction(() => server.ads.removeBySeller(seller.id, 10))],
])("paused ads' words are queued for erasure once the ads are %s", (_name, changeAd) => {
  publishPlates(10, { description: 'birthday' })
    .map(ad => server.ads.act(ad, 'pause'))
    .forEach(changeAd);
  server.search.reindexAds(server.db.column('SELECT ad FROM search_backlog'));
  expect(hasTerm('birthday')).toBe(false);
});

describe.each([
  ['a paused ad', ad => ad],
  ['a paused ad in the backlog', ad => server.ads.update(ad, { priceAed: 5000 })],
])('%s', (_name, prepareAd) => {
  let id;

  beforeEach(() => {
    const [plate] = publishPlates(1, { description: 'birthday' });
    ({ id } = prepareAd(server.ads.act(plate, 'pause')));
  });

  test('is not found by its words', async () => {
    expect(await findIds({ text: 'birthday' })).toEqual([]);
  });

  test('is found only by its new words after an edit and a resume', async () => {
    await seller.call(adEndpoints.update, { id, description: 'anniversary' });
    await seller.call(adEndpoints.resume, { id });
    expect(await findIds({ text: 'birthday' })).toEqual([]);
    expect(await findIds({ text: 'anniversary' })).toEqual([id]);
  });

  test('leaves a newer ad listed when it is deleted', async () => {
    const newerPlate = await publishPlate(seller, { description: 'birthday' });
    await seller.call(adEndpoints.remove, { id });
    expect(await findIds({ text: 'birthday' })).toEqual([newerPlate.id]);
  });

  test('can be resumed after a rebuild of the index', async () => {
    server.db.run('UPDATE search_field_layouts SET pendingNum = 1');
    rebuildNextAds(server, 1);
    await seller.call(adEndpoints.resume, { id });
    expect(await findIds({ text: 'birthday' })).toEqual([id]);
  });
});
