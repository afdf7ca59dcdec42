import { photoFile } from '../support/ads';
import { clean, testModels } from '../support/models';
import {
  CAR,
  createForm,
  createListOfOne,
  createPublicClient,
  GUEST,
  ID,
  PLATE,
  TIMESTAMP,
} from '../support/publicApi';
import { serverForFile } from '../support/server';
import { waitUntil } from '../support/waitUntil';

const server = await serverForFile({ translator: testModels().translator });
const { sendRequest, callApi, signUp, createDraft, publishAd } = createPublicClient(server);

const searchAds = (path, filters) =>
  callApi(GUEST, `GET ${path}?page=1&sort=&filters=${encodeURIComponent(JSON.stringify(filters))}`);

describe('accounts', () => {
  test('a known and an unknown address get the same reply to a code request', async () => {
    const { email } = await signUp();
    expect(await sendRequest(GUEST, 'POST /auth/code', { email })).toEqual(
      await sendRequest(GUEST, 'POST /auth/code', { email: 'unknown@example.com' }),
    );
  });

  test('/me has the fields of a user', async () => {
    const user = await signUp();
    const changes = { displayName: 'Dune', sellerType: 'trader', language: 'ar', theme: 'dark' };
    await callApi(user, 'PATCH /me', changes);
    expect(await callApi(user, 'GET /me')).toMatchObject({
      ...changes,
      id: ID,
      avatarUrl: null,
      role: 'user',
      ratingAvg: null,
      ratingCount: 0,
      createdAt: TIMESTAMP,
    });
  });

  test('refreshed tokens work until logout', async () => {
    const { refreshToken } = await signUp();
    const tokens = await callApi(GUEST, 'POST /auth/refresh', { refreshToken });
    await callApi(tokens, 'GET /me');
    await callApi(GUEST, 'POST /auth/logout', { refreshToken: tokens.refreshToken });
    expect((await sendRequest(tokens, 'GET /me')).status).toBe(401);
  });
});

describe('ads', () => {
  test('a VIN gives its make, model and year', async () => {
    const expected = { makeName: 'Honda', modelName: 'Accord', year: 2003 };
    expect(await callApi(GUEST, 'GET /vin/1HGCM82633A004352')).toMatchObject(expected);
  });

  test.each([CAR, PLATE])('a $kind ad returns the fields that it was given', async fields => {
    const seller = await signUp();
    const { id } = await publishAd(seller, fields);
    expect(await callApi(seller, `GET /ads/${id}`)).toMatchObject({
      ...fields,
      id: ID,
      sellerId: seller.id,
      status: 'active',
      createdAt: TIMESTAMP,
      updatedAt: TIMESTAMP,
      publishedAt: TIMESTAMP,
    });
  });

  test("an upload becomes an ad's media", async () => {
    const seller = await signUp();
    const size = { width: 320, height: 240 };
    const upload = await callApi(seller, 'POST /media?purpose=ad', createForm(await photoFile()));
    expect(upload).toMatchObject({ mediaKey: ID, kind: 'photo', ...size });

    const { media } = await callApi(seller, 'POST /ads', { ...CAR, mediaKeys: [upload.mediaKey] });
    expect(media).toMatchObject([size]);
    expect((await fetch(media[0].url)).status).toBe(200);
  });

  test('each status change returns the ad', async () => {
    const seller = await signUp();
    const { id } = await createDraft(seller, PLATE);
    const statuses = [];
    for (const action of ['publish', 'pause', 'resume', 'sold']) {
      statuses.push((await callApi(seller, `POST /ads/${id}/${action}`)).status);
    }
    expect(statuses).toEqual(['active', 'paused', 'active', 'sold']);
  });

  test('an error has a code, a message and the invalid fields', async () => {
    const seller = await signUp();
    const { id } = await createDraft(seller, PLATE);
    const error = {
      code: 'invalid',
      message: expect.stringContaining('priceAed'),
      fields: { priceAed: 'priceRange' },
    };
    const reply = await sendRequest(seller, `PATCH /ads/${id}`, { priceAed: 0 });
    expect(reply).toEqual({ status: 400, body: { error } });
  });

  test('a translation has a title and a description', async () => {
    const { id } = await publishAd(await signUp(), CAR);
    expect(await callApi(GUEST, `POST /ads/${id}/translate`, { language: 'en' })).toEqual({
      titleText: '2019 Toyota Camry',
      descriptionText: clean.en,
    });
  });

  test('the price guide has no rating without comparable ads', async () => {
    const { id } = await publishAd(await signUp(), { ...CAR, modelName: 'Supra' });
    const expected = { rating: null, typicalAed: null, comparableCount: 0 };
    expect(await callApi(GUEST, `GET /ads/${id}/price-guide`)).toMatchObject(expected);
  });

  test("a stock preview has each row's line, ad and errors", async () => {
    const bytes =
      'Make,Model,Year,Price\nToyota,Camry,2019,75000\nToyota,Yaris,2019,free\n,,2019,9000';
    const form = createForm({ name: 'stock.csv', bytes });
    expect((await callApi(await signUp(), 'POST /stock/preview', form)).rows).toMatchObject([
      { line: 2, ad: { makeName: 'Toyota', priceAed: 75_000 }, errors: [] },
      { line: 3, errors: [], warnings: [{ field: 'priceAed' }, { code: 'vinMissing' }] },
      { line: 4, errors: [{ code: 'carUnidentified' }] },
    ]);
  });
});

describe('search', () => {
  test('car filters have inclusive bounds', async () => {
    const { id } = await publishAd(await signUp(), { ...CAR, city: 'alAin' });
    const names = { makes: ['Toyota'], models: ['Camry'], cities: ['alAin'], text: 'camry' };
    const bounds = { yearFrom: 2019, yearTo: 2019, priceFrom: 75_000, priceTo: 75_000 };
    const results = await searchAds('/cars', { ...names, ...bounds, mileageMax: 60_000 });
    expect(results).toMatchObject(createListOfOne({ id }));
  });

  test('plate filters take a number with wildcards', async () => {
    const plate = { ...PLATE, emirate: 'abuDhabi', code: '5', number: '777' };
    const { id } = await publishAd(await signUp(), plate);
    const filters = { emirates: ['abuDhabi'], codes: ['5'], digitCounts: [3], number: '7?7' };
    const results = await searchAds('/plates', { ...filters, patterns: ['repeating'] });
    expect(results).toMatchObject(createListOfOne({ id }));
  });

  test('typed text is interpreted as filters', async () => {
    const { filters } = await callApi(GUEST, 'GET /search/interpret?kind=car&q=toyota+under+80k');
    expect(filters).toEqual({ makes: ['Toyota'], priceTo: 80_000 });
  });

  test('a trim has its specs', async () => {
    const { items } = await callApi(GUEST, 'GET /catalogue/trims?make=BMW&model=X5&year=2020');
    const figureNames = ['lengthMm', 'widthMm', 'heightMm', 'wheelbaseMm', 'powerHp', 'engineL'];
    for (const name of [...figureNames, 'accel0to100s']) expect(items[0][name]).toBeGreaterThan(0);
    expect(items[0].equipment).toContainEqual(expect.any(String));
  });

  test("an alert's notification has the matching ad's id", async () => {
    const buyer = await signUp();
    const search = { kind: 'car', filters: { makes: ['Toyota'], priceTo: 80_000 } };
    const expectedAlert = { ...search, id: ID, userId: buyer.id, active: true };
    expect(await callApi(buyer, 'POST /alerts', search)).toMatchObject(expectedAlert);

    const ad = await publishAd(await signUp(), CAR);

    await waitUntil(async () => {
      const notifications = await callApi(buyer, 'GET /notifications');
      expect(notifications).toMatchObject(createListOfOne({ adId: ad.id }));
    });
  });
});
