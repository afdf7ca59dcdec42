import { adEndpoints } from '@sikka/contract/ads';
import { MAX_BULK_AD_COUNT, myAdsEndpoints } from '@sikka/contract/myAds';
import { aCar, aPlate, publishCar, publishPlate } from '../support/ads';
import { serverForFile } from '../support/server';
import { newModerator } from '../support/trust';

const server = await serverForFile();
const moderator = newModerator(server);

const getIds = ads => ads.map(ad => ad.id);
const getStatuses = ads => ads.map(ad => server.ads.find(ad.id).status);
const listAds = (seller, query) => seller.call(myAdsEndpoints.list, query);
const changeStatus = (seller, ads, action) =>
  seller.call(myAdsEndpoints.changeStatus, { ids: getIds(ads), action });

describe('list', () => {
  test('returns only the caller’s cars and plates, the last created first', async () => {
    const seller = server.member();
    const car = await publishCar(seller);
    const plate = await publishPlate(seller);
    await publishPlate(server.member());
    expect(getIds((await listAds(seller)).items)).toEqual([plate.id, car.id]);
  });

  test('counts the ads in each status', async () => {
    const seller = server.member();
    await publishPlate(seller);
    await publishPlate(seller);
    await seller.call(adEndpoints.create, aPlate());
    await seller.call(adEndpoints.pause, await publishPlate(seller));
    expect(await listAds(seller, { status: 'paused' })).toMatchObject({
      items: [{ status: 'paused' }],
      total: 1,
      statusCounts: { active: 2, draft: 1, paused: 1, sold: 0, hidden: 0 },
    });
  });

  test('returns a hidden ad with the moderator’s reason', async () => {
    const seller = server.member();
    const ad = await publishPlate(seller);
    await moderator.hide(ad, 'Not your plate');
    const { items } = await listAds(seller, { status: 'hidden' });
    expect(items).toMatchObject([{ id: ad.id, hiddenReason: 'Not your plate' }]);
  });

  test('paginates with no duplicate or gap while ads are created and edited', async () => {
    const seller = server.member();
    const drafts = Array.from({ length: 25 }, () => server.ads.create(seller.id, aPlate()));
    const firstPage = await listAds(seller, { status: 'draft' });
    await seller.call(adEndpoints.create, aPlate());
    await seller.call(adEndpoints.update, { id: drafts[0].id, priceAed: 1 });
    const secondPage = await listAds(seller, { status: 'draft', after: firstPage.nextCursor });
    expect(getIds([...firstPage.items, ...secondPage.items])).toEqual(getIds(drafts).reverse());
  });

  test('rejects a guest', async () => {
    expect((await server.guest.refusal(myAdsEndpoints.list)).status).toBe(401);
  });
});

describe('search', () => {
  const seller = server.member();
  const buildCar = (makeName, modelName, fields) => aCar({ makeName, modelName, ...fields });
  const fieldsByName = {
    camry: buildCar('Toyota', 'Camry', { year: 2021, trimName: 'Grande' }),
    landCruiser: buildCar('Toyota', 'Land Cruiser'),
    crv: buildCar('Honda', 'CR-V', { year: 2021 }),
    accord: buildCar('Honda', 'Accord', { vin: '1HGCM82633A004352' }),
    sClass: buildCar('Mercedes-Benz', 'S-Class'),
    cClass: buildCar('Mercedes-Benz', 'C-Class'),
    uncatalogued: buildCar('زاروق', 'العاصفة'),
    dubaiPlate: aPlate({ code: 'A', number: '777' }),
    abuDhabiPlate: aPlate({ emirate: 'abuDhabi', code: '5', number: '17771' }),
    blank: { kind: 'car' },
  };
  const namesById = new Map(
    Object.entries(fieldsByName).map(([name, fields]) => [
      server.ads.create(seller.id, fields).id,
      name,
    ]),
  );
  server.ads.create(server.member().id, fieldsByName.camry);

  test.each([
    ['toyota', ['camry', 'landCruiser']],
    ['  TOYOTA   camry ', ['camry']],
    ['toyota la', ['landCruiser']],
    ['تويوتا', ['camry', 'landCruiser']],
    ['كامري', ['camry']],
    ['كامرى', ['camry']],
    ['landcruiser', ['landCruiser']],
    ['لاند كروزر', ['landCruiser']],
    ['crv', ['crv']],
    ['cr v', ['crv']],
    ['c class', ['cClass']],
    ['mercedes S-Class', ['sClass']],
    ['grande', ['camry']],
    ['العاصفه', ['uncatalogued']],
    ['2021', ['camry', 'crv']],
    ['هوندا ٢٠٢١', ['crv']],
    ['1hgcm82633a004352', ['accord']],
    ['1HG-CM8 263 3A0 04352', ['accord']],
    ['۰۰۴۳۵۲', ['accord']],
    ['honda 4352', ['accord']],
    ['777', ['abuDhabiPlate', 'dubaiPlate']],
    ['a 777', ['dubaiPlate']],
    ['A777', ['dubaiPlate']],
    ['دبي ٧٧٧', ['dubaiPlate']],
    ['abu dhabi', ['abuDhabiPlate']],
    ['ابو ظبي', ['abuDhabiPlate']],
    ['toyota accord', []],
    ["camry' OR 1=1 --", []],
  ])('"%s" matches %j', async (q, expectedNames) => {
    const { items } = await listAds(seller, { status: 'draft', q });
    expect(items.map(ad => namesById.get(ad.id)).sort()).toEqual(expectedNames);
  });

  test('counts the matches in other statuses', async () => {
    const { total, statusCounts } = await listAds(seller, { status: 'active', q: 'honda' });
    expect({ total, draftCount: statusCounts.draft }).toEqual({ total: 0, draftCount: 2 });
  });

  test('accepts the query that has the most terms after Unicode normalisation', async () => {
    const fourWordLigature = '\uFDFA';
    expect((await listAds(seller, { q: fourWordLigature.repeat(60) })).total).toBe(0);
  });

  test('rejects a query of more than 60 characters', async () => {
    const { fields } = await seller.refusal(myAdsEndpoints.list, { q: 'x'.repeat(61) });
    expect(fields).toEqual({ q: 'tooLong' });
  });
});

describe('bulk status change', () => {
  async function createSeller() {
    const seller = server.member();
    return { seller, ads: [await publishCar(seller), await publishPlate(seller)] };
  }

  test.each([
    [['pause'], 'paused'],
    [['pause', 'resume'], 'active'],
    [['sold'], 'sold'],
    [['pause', 'sold'], 'sold'],
  ])('%j leaves every ad %s', async (actions, expectedStatus) => {
    const { seller, ads } = await createSeller();
    for (const action of actions) await changeStatus(seller, ads, action);
    expect(getStatuses(ads)).toEqual([expectedStatus, expectedStatus]);
  });

  test('removes paused ads from public search', async () => {
    const { seller, ads } = await createSeller();
    const searchCars = async () => (await server.guest.fetch('GET', '/cars')).text();
    expect(await searchCars()).toContain(ads[0].id);
    await changeStatus(seller, ads, 'pause');
    expect(await searchCars()).not.toContain(ads[0].id);
  });

  test('is idempotent', async () => {
    const { seller, ads } = await createSeller();
    await changeStatus(seller, ads, 'sold');
    expect(await changeStatus(seller, ads, 'sold')).toEqual({ skippedIds: [] });
  });

  test('skips a hidden ad and changes the rest', async () => {
    const { seller, ads } = await createSeller();
    await moderator.hide(ads[0]);
    expect(await changeStatus(seller, ads, 'pause')).toEqual({ skippedIds: [ads[0].id] });
    expect(getStatuses(ads)).toEqual(['hidden', 'paused']);
  });

  test('does not publish a draft through resume', async () => {
    const seller = server.member();
    const draft = await seller.call(adEndpoints.create, aPlate());
    await changeStatus(seller, [draft], 'resume');
    expect(getStatuses([draft])).toEqual(['draft']);
  });

  test('treats another seller’s ad like an unknown id', async () => {
    const ad = await publishPlate(server.member());
    const reply = await changeStatus(server.member(), [ad, { id: 'unknown' }], 'sold');
    expect(reply).toEqual({ skippedIds: [ad.id, 'unknown'] });
    expect(getStatuses([ad])).toEqual(['active']);
  });

  test('rejects more ids than the limit', async () => {
    const ids = Array.from({ length: MAX_BULK_AD_COUNT + 1 }, (_, index) => `id${index}`);
    const error = await server
      .member()
      .refusal(myAdsEndpoints.changeStatus, { ids, action: 'pause' });
    expect(error.fields).toEqual({ ids: 'tooLong' });
  });
});
