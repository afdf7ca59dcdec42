import { accountEndpoints } from '@sikka/contract/accounts';
import { adEndpoints } from '@sikka/contract/ads';
import { alertEndpoints } from '@sikka/contract/alerts';
import { PATH_PARAM } from '@sikka/contract/endpoint';
import { favouriteEndpoints } from '@sikka/contract/favourites';
import { followEndpoints } from '@sikka/contract/follows';
import { myAdsEndpoints } from '@sikka/contract/myAds';
import { reportEndpoints } from '@sikka/contract/reports';
import { reviewEndpoints } from '@sikka/contract/reviews';
import { stockEndpoints } from '@sikka/contract/stock';
import { aCar, aPlate, publishCar } from '../support/ads';
import { newChat, startChat } from '../support/chat';
import { testModels } from '../support/models';
import { createCarMarket } from '../support/prices';
import { serverForFile } from '../support/server';
import { openSocket } from '../support/socket';
import { previewSheet } from '../support/stock';
import { leaveReview, newModerator, report, targetOf } from '../support/trust';

const server = await serverForFile({ translator: testModels().translator });
const { guest } = server;
const moderator = newModerator(server);

// The stock export is compressed, and holds only the caller's own cars.
const readEndpoints = server.routes
  .map(route => route.endpoint)
  .filter(({ method, path }) => method === 'GET' || path.endsWith('/translate'))
  .filter(endpoint => endpoint !== stockEndpoints.export);

/**
 * A car among comparable cars. A buyer was notified of it, has saved it, has chatted about it and
 * has reviewed its seller.
 */
async function createScenario(fields) {
  const { model, cars, addCar } = await createCarMarket(server);
  const [seller, buyer] = [server.member(), server.member()];
  await buyer.call(followEndpoints.add, { sellerId: seller.id });
  await buyer.call(alertEndpoints.create, { kind: 'car', filters: {} });
  const ad = await addCar(fields, seller);
  await buyer.call(favouriteEndpoints.add, { adId: ad.id });
  const chat = await startChat(server, buyer, ad);
  const review = await leaveReview(server, buyer, ad, 5);

  const ids = [seller, buyer, ad, cars[0], chat, review].map(({ id }) => id);
  const input = {
    ids,
    q: model.makeName,
    subject: aCar(model),
    seq: 1,
    seqs: [1],
    targetType: 'ad',
  };

  /** The reply of every read route to `reader`, with each of the scenario's ids in its path. */
  async function readAllRoutes(reader) {
    await server.jobs.runAll();
    const replies = [];
    for (const endpoint of readEndpoints) {
      const paramNames = [...endpoint.path.matchAll(PATH_PARAM)].map(([, name]) => name);
      for (const id of paramNames.length > 0 ? ids : [undefined]) {
        const params = Object.fromEntries(paramNames.map(name => [name, id]));
        const response = await reader.send(endpoint, { ...params, ...input, language: 'ru' });
        replies.push({ path: endpoint.path, id, body: await response.text() });
      }
    }
    return replies;
  }

  async function findRoutesContaining(reader, secrets) {
    const replies = await readAllRoutes(reader);
    const matches = replies.filter(({ body }) => secrets.some(secret => body.includes(secret)));
    return [...new Set(matches.map(({ path }) => path))].sort();
  }

  return { seller, buyer, ad, review, readAllRoutes, findRoutesContaining };
}

describe('a hidden ad', () => {
  test('leaks its content through no route', async () => {
    const fields = { trimName: 'Halcyon', description: 'Quixotic', priceAed: 100_321 };
    const { buyer, ad, findRoutesContaining } = await createScenario(fields);
    const secrets = ['Halcyon', 'Quixotic', ':100321', '100,321', ad.vin, ad.media[0].mediaKey];
    expect(await findRoutesContaining(buyer, secrets)).toEqual([
      '/a/:id',
      '/ads',
      '/ads/:id',
      '/ads/:id/price-guide',
      '/ads/:id/price-history',
      '/ads/:id/similar',
      '/ads/:id/translate',
      '/cars',
      '/conversations',
      '/conversations/:id',
      '/favourites',
      '/favourites/ads',
      '/follows',
      '/notifications',
      '/sellers/:id/ads',
      '/valuation',
    ]);

    await moderator.hide(ad);

    expect(await findRoutesContaining(buyer, secrets)).toEqual([]);
    expect(await findRoutesContaining(guest, [...secrets, ad.id])).toEqual([]);
  });

  test('gives the same replies as a deleted ad, counts and price estimates included', async () => {
    const { seller, buyer, ad, readAllRoutes } = await createScenario();
    await moderator.hide(ad);
    const repliesWhileHidden = await readAllRoutes(buyer);

    await seller.call(adEndpoints.remove, ad);

    expect(repliesWhileHidden).toEqual(await readAllRoutes(buyer));
  });

  test("is not matched by another seller's stock sheet", async () => {
    const ad = await publishCar(server.member());
    await moderator.hide(ad);
    const { rows } = await previewSheet(server.member(), `VIN,Make,Price\n${ad.vin},Toyota,50000`);
    expect(rows).toMatchObject([{ action: 'create', changes: [] }]);
  });
});

test("no reply contains another user's e-mail address", async () => {
  const { seller, buyer, ad, findRoutesContaining } = await createScenario();
  await report(buyer, ad);
  expect(await findRoutesContaining(buyer, [buyer.email])).toEqual(['/me']);
  expect(await findRoutesContaining(buyer, [seller.email])).toEqual([]);
  expect(await findRoutesContaining(seller, [buyer.email])).toEqual([]);
  expect(await findRoutesContaining(moderator, [buyer.email, seller.email])).toEqual([]);
  expect(await findRoutesContaining(guest, ['@example.com'])).toEqual([]);
});

test('no reply to a guest contains a whole VIN', async () => {
  const { ad, findRoutesContaining } = await createScenario();
  expect(await findRoutesContaining(guest, [ad.vin])).toEqual([]);
});

test("no reply to a guest contains a seller's phone number", async () => {
  const { seller, buyer, findRoutesContaining } = await createScenario({ showPhone: true });
  await seller.call(accountEndpoints.update, { phone: '0509998877' });
  expect(await findRoutesContaining(buyer, ['509998877'])).toEqual(['/ads/:id', '/favourites/ads']);
  expect(await findRoutesContaining(guest, ['509998877'])).toEqual([]);
});

describe('a client', () => {
  test('cannot set a role, an owner, a status or a rating', async () => {
    const { seller, buyer, ad, review } = await createScenario();
    const attempts = [
      [seller, accountEndpoints.update, {}, { role: 'moderator', hiddenReason: null }],
      [seller, accountEndpoints.update, {}, { ratingAvg: 5, ratingCount: 100 }],
      [seller, adEndpoints.create, aPlate(), { sellerId: buyer.id, status: 'active' }],
      [seller, adEndpoints.update, { id: ad.id }, { sellerId: buyer.id, status: 'sold' }],
      [seller, adEndpoints.update, { id: ad.id }, { priceRating: 'good', publishedAt: 0 }],
      [buyer, reviewEndpoints.create, { id: seller.id, stars: 5 }, { authorId: moderator.id }],
      [
        buyer,
        reviewEndpoints.update,
        { id: review.id },
        { sellerId: buyer.id, hiddenReason: null },
      ],
      [buyer, reportEndpoints.create, { ...targetOf(ad), reason: 'scam' }, { status: 'actioned' }],
    ];
    for (const [user, endpoint, input, forgedFields] of attempts) {
      const { fields } = await user.refusal(endpoint, { ...input, ...forgedFields });
      expect(fields).toEqual(
        Object.fromEntries(Object.keys(forgedFields).map(name => [name, 'unknownField'])),
      );
    }
  });

  test('cannot set an owner, a status or a rating through a stock import', async () => {
    const ad = aCar({ sellerId: moderator.id, status: 'active', priceRating: 'good' });
    const { fields } = await server
      .member()
      .refusal(stockEndpoints.import, { rows: [{ line: 2, ad }] });
    expect(fields).toEqual({
      'rows.0.ad.sellerId': 'unknownField',
      'rows.0.ad.status': 'unknownField',
      'rows.0.ad.priceRating': 'unknownField',
    });
  });

  test("cannot change another seller's ad through a bulk route", async () => {
    const stranger = server.member();
    const { id, vin, updatedAt } = await publishCar(server.member());
    const changes = { kind: 'car', vin, priceAed: 1 };

    await stranger.call(myAdsEndpoints.changeStatus, { ids: [id], action: 'sold' });
    await stranger.call(stockEndpoints.import, { rows: [{ line: 2, ad: changes, adId: id }] });
    await stranger.call(stockEndpoints.import, { rows: [{ line: 2, ad: changes }] });

    const expected = { status: 'active', priceAed: 75_000, updatedAt };
    expect(await guest.call(adEndpoints.get, { id })).toMatchObject(expected);
  });

  test("cannot set a message's author", async () => {
    const { buyer, seller, chat } = await newChat(server);
    const socket = await openSocket(server, buyer);
    const fields = { conversationId: chat.id, clientId: 'forged', kind: 'text', body: 'Sold' };
    socket.send({ type: 'message.send', ...fields, authorId: seller.id });
    expect((await socket.next('message.new')).message.authorId).toBe(buyer.id);
  });
});
