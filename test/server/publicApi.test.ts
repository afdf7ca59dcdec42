// Routes, fields and frames are spelled out here and nothing is imported from the contract, so a
// rename that would break a third-party client fails.
import { photoFile } from '../support/ads';
import { clean, testModels } from '../support/models';
import { serverForFile } from '../support/server';
import { openSocket } from '../support/socket';
import { waitUntil } from '../support/waitUntil';

const server = await serverForFile({ translator: testModels().translator });

const GUEST = {};
const ID = expect.stringMatching(/^[\da-f-]{36}$/);
const TIMESTAMP = expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/);
const CAR = {
  kind: 'car',
  vin: '4T1B11HK5KU123456',
  makeName: 'Toyota',
  modelName: 'Camry',
  year: 2019,
  mileageKm: 60_000,
  priceAed: 75_000,
  bodyType: 'sedan',
  fuel: 'petrol',
  transmission: 'automatic',
  engineL: 2.5,
  color: 'white',
  city: 'dubai',
  description: clean.ar,
  language: 'ar',
};
const PLATE = { kind: 'plate', emirate: 'dubai', code: 'A', number: '48213', priceAed: 9000 };

async function sendRequest({ accessToken }, route, body) {
  const [method, path] = route.split(' ');
  const isJson = body && !(body instanceof FormData);
  const response = await fetch(server.url + path, {
    method,
    headers: {
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      ...(isJson && { 'Content-Type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const { status } = response;
  return { status, body: status === 204 ? undefined : await response.json() };
}

/** Returns the body of a request that must succeed. */
async function callApi(caller, route, body) {
  const reply = await sendRequest(caller, route, body);
  expect(reply.body?.error).toBeUndefined();
  return reply.body;
}

function createForm({ bytes, name }) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), name);
  return form;
}

async function signUp() {
  const email = `user${server.mails.length}@example.com`;
  await callApi(GUEST, 'POST /auth/code', { email });
  const [code] = server.mails.at(-1).text.match(/\d{6}/);
  const { user, ...tokens } = await callApi(GUEST, 'POST /auth/login', { email, code });
  await callApi(tokens, 'PATCH /me', { displayName: 'Layla', acceptTerms: true });
  return { ...tokens, id: user.id, email };
}

async function createDraft(seller, fields) {
  if (fields.kind === 'plate') return callApi(seller, 'POST /ads', { ...fields, mediaKeys: [] });
  const { mediaKey } = await callApi(seller, 'POST /media', createForm(await photoFile()));
  return callApi(seller, 'POST /ads', { ...fields, mediaKeys: [mediaKey] });
}

async function publishAd(seller, fields) {
  const { id } = await createDraft(seller, fields);
  return callApi(seller, `POST /ads/${id}/publish`);
}

async function createChat() {
  const [seller, buyer] = [await signUp(), await signUp()];
  const ad = await publishAd(seller, PLATE);
  const conversation = await callApi(buyer, 'POST /conversations', { adId: ad.id });
  const buyerSocket = await openSocket(server, buyer);
  function sendMessage(content = { kind: 'text', body: 'Hello' }) {
    const envelope = { type: 'message.send', conversationId: conversation.id, clientId: 'c1' };
    buyerSocket.send({ ...envelope, ...content });
  }
  return { seller, buyer, ad, conversation, buyerSocket, sendMessage };
}

const searchAds = (path, filters) =>
  callApi(GUEST, `GET ${path}?page=1&sort=&filters=${encodeURIComponent(JSON.stringify(filters))}`);

const createListOfOne = item => ({ items: [item], total: 1, nextCursor: null });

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
    const bytes = 'Make,Model,Year,Price\nToyota,Camry,2019,75000\nToyota,Yaris,2019,free';
    const form = createForm({ name: 'stock.csv', bytes });
    expect((await callApi(await signUp(), 'POST /stock/preview', form)).rows).toMatchObject([
      { line: 2, ad: { makeName: 'Toyota', priceAed: 75_000 }, errors: [] },
      { line: 3, errors: [{ field: 'priceAed' }] },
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

describe('chat', () => {
  test.each([
    { kind: 'text', body: 'Is it available?' },
    { kind: 'location', lat: 25.2, lng: 55.27 },
  ])('a $kind message is acknowledged, delivered and stored', async content => {
    const { seller, buyer, conversation, buyerSocket, sendMessage } = await createChat();
    const sellerSocket = await openSocket(server, seller);
    const conversationId = conversation.id;
    const expected = { ...content, conversationId, authorId: buyer.id, sentAt: TIMESTAMP };

    sendMessage(content);

    expect(await buyerSocket.next('message.state')).toMatchObject({
      clientId: 'c1',
      state: 'sent',
    });
    expect(await sellerSocket.next('message.new')).toMatchObject({ message: expected });
    expect(await sellerSocket.next('unread')).toMatchObject({ total: 1 });
    const messages = await callApi(seller, `GET /conversations/${conversationId}/messages`);
    expect(messages).toMatchObject(createListOfOne(expected));
  });

  test('a conversation has its ad and its members', async () => {
    const { seller, buyer, ad, conversation, buyerSocket, sendMessage } = await createChat();
    sendMessage();
    await buyerSocket.next('message.state');
    expect(await callApi(seller, 'GET /conversations')).toMatchObject(
      createListOfOne({
        id: conversation.id,
        externalChatId: conversation.id,
        adId: ad.id,
        adKind: 'plate',
        buyerId: buyer.id,
        sellerId: seller.id,
        lastMessageAt: TIMESTAMP,
      }),
    );
  });

  test('a blocked sender gets a refusal frame', async () => {
    const { seller, buyer, buyerSocket, sendMessage } = await createChat();
    await callApi(seller, `PUT /blocks/${buyer.id}`);
    sendMessage();
    const expected = { clientId: 'c1', code: 'blocked' };
    expect(await buyerSocket.next('message.refused')).toMatchObject(expected);
  });
});

describe('reviews and reports', () => {
  test("a review sets the seller's rating", async () => {
    const { seller, buyer, buyerSocket, sendMessage } = await createChat();
    sendMessage();
    await buyerSocket.next('message.state');
    const fields = { stars: 4, text: 'Honest seller' };

    const review = await callApi(buyer, `POST /sellers/${seller.id}/reviews`, fields);

    const expected = { ...fields, id: ID, authorId: buyer.id, sellerId: seller.id, hidden: false };
    expect(review).toMatchObject(expected);
    const profile = await callApi(GUEST, `GET /sellers/${seller.id}`);
    expect(profile).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
  });

  test('a new report is open', async () => {
    const [reporter, suspect] = [await signUp(), await signUp()];
    const fields = { targetType: 'user', targetId: suspect.id, reason: 'scam' };
    const expected = { ...fields, id: ID, reporterId: reporter.id, status: 'open' };
    expect(await callApi(reporter, 'POST /reports', fields)).toEqual(expected);
  });
});
