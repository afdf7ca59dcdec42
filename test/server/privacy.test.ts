import { accountEndpoints } from '@sikka/contract/accounts';
import { adEndpoints } from '@sikka/contract/ads';
import { alertEndpoints } from '@sikka/contract/alerts';
import { chatEndpoints } from '@sikka/contract/chat';
import { PATH_PARAM } from '@sikka/contract/endpoint';
import { favouriteEndpoints } from '@sikka/contract/favourites';
import { followEndpoints } from '@sikka/contract/follows';
import { historyEndpoints } from '@sikka/contract/history';
import { closeCodes } from '@sikka/contract/live';
import { notificationEndpoints } from '@sikka/contract/notifications';
import { reportEndpoints } from '@sikka/contract/reports';
import { reviewEndpoints } from '@sikka/contract/reviews';
import { sellerEndpoints } from '@sikka/contract/sellers';
import { aPlate, publishCar, uploadPhoto } from '../support/ads';
import { say, startChat } from '../support/chat';
import { serverForFile } from '../support/server';
import { openSocket } from '../support/socket';
import { leaveReview, newModerator, report, targetOf } from '../support/trust';

const server = await serverForFile();
const { guest, db } = server;
const moderator = newModerator(server);
const anyCar = { kind: 'car', filters: {} };

/** The paths of the server's GET routes that tell a reader a secret, each tried with every id. */
async function routesTelling(reader, secrets, things) {
  const ids = things.map(thing => thing.id);
  const telling = new Set();
  for (const { endpoint } of server.routes.filter(route => route.endpoint.method === 'GET')) {
    const params = [...endpoint.path.matchAll(PATH_PARAM)].map(([, name]) => name);
    for (const id of params.length > 0 ? ids : [undefined]) {
      const input = { ids, kind: 'car', q: 'to', ...Object.fromEntries(params.map(p => [p, id])) };
      const reply = await (await reader.send(endpoint, input)).text();
      if (secrets.some(secret => reply.includes(secret))) telling.add(endpoint.path);
    }
  }
  return [...telling];
}

/** A car that a buyer was told of, has saved, has chatted about and has reviewed the seller of. */
async function busyAd(fields) {
  const [seller, buyer] = [server.member(), server.member()];
  await buyer.call(followEndpoints.add, { sellerId: seller.id });
  await buyer.call(alertEndpoints.create, anyCar);
  const [ad, sibling] = [await publishCar(seller, fields), await publishCar(seller)];
  await buyer.call(favouriteEndpoints.add, { adId: ad.id });
  const chat = await startChat(server, buyer, ad);
  const review = await leaveReview(server, buyer, ad, 5);
  await server.chores.runAll();
  return { seller, buyer, ad, review, things: [seller, buyer, ad, sibling, chat, review] };
}

test('a hidden ad leaks through no route', async () => {
  const fields = { trimName: 'Zephyr', description: 'Quixotic', priceAed: 7_654_321 };
  const { buyer, ad, things } = await busyAd(fields);
  const secrets = ['Zephyr', 'Quixotic', ':7654321', '7,654,321', ad.vin, ad.media[0].mediaKey];
  expect(await routesTelling(buyer, secrets, things)).toEqual(
    expect.arrayContaining([
      '/cars',
      '/favourites',
      '/follows',
      '/notifications',
      '/conversations',
    ]),
  );

  await moderator.hide(ad);
  expect(await routesTelling(buyer, secrets, things)).toEqual([]);
  expect(await routesTelling(guest, [...secrets, ad.id], things)).toEqual([]);
  expect((await fetch(ad.media[0].url)).status).toBe(404);
  expect((await guest.call(sellerEndpoints.get, { id: ad.sellerId })).activeAds.car).toBe(1);
});

test('no reply holds someone else’s e-mail address', async () => {
  const { seller, buyer, ad, things } = await busyAd();
  await report(buyer, ad);
  expect(await routesTelling(buyer, [buyer.email], things)).toEqual(['/me']);
  expect(await routesTelling(buyer, [seller.email], things)).toEqual([]);
  expect(await routesTelling(seller, [buyer.email], things)).toEqual([]);
  expect(await routesTelling(moderator, [buyer.email, seller.email], things)).toEqual([]);
  expect(await routesTelling(guest, ['@example.com'], things)).toEqual([]);
  expect(JSON.stringify(await moderator.caseOf(ad))).not.toContain('@');
});

test('a client cannot set a role, an owner, a status or a rating', async () => {
  const { seller, buyer, ad, review } = await busyAd();
  const attempts = [
    [seller, accountEndpoints.update, {}, { role: 'moderator', ratingAvg: 5, hiddenReason: null }],
    [seller, adEndpoints.create, aPlate(), { sellerId: buyer.id, status: 'active' }],
    [seller, adEndpoints.update, { id: ad.id }, { sellerId: buyer.id, priceRating: 'good' }],
    [buyer, reviewEndpoints.create, { id: seller.id, stars: 5 }, { authorId: moderator.id }],
    [buyer, reviewEndpoints.update, { id: review.id }, { sellerId: buyer.id, hiddenReason: null }],
    [buyer, reportEndpoints.create, { ...targetOf(ad), reason: 'scam' }, { status: 'actioned' }],
  ];
  for (const [user, endpoint, input, forged] of attempts) {
    const { fields } = await user.refusal(endpoint, { ...input, ...forged });
    expect(fields).toEqual(
      Object.fromEntries(Object.keys(forged).map(key => [key, 'unknownField'])),
    );
  }
});

test('a deleted account leaves no row and no file, and ratings are recomputed', async () => {
  const { seller, ad } = await busyAd();
  const filesBefore = server.storedFiles();
  const leaver = server.member({ displayName: 'Wadha Leaving', phone: '+971509998877' });
  const avatarKey = (await uploadPhoto(leaver, 'avatar')).mediaKey;
  await leaver.call(accountEndpoints.update, { avatarKey });
  await seller.call(followEndpoints.add, { sellerId: leaver.id });
  const theirAd = await publishCar(leaver, { description: `Write to ${leaver.email}` });
  await uploadPhoto(leaver);
  await leaver.call(favouriteEndpoints.add, { adId: ad.id });
  await leaver.call(followEndpoints.add, { sellerId: seller.id });
  await leaver.call(alertEndpoints.create, anyCar);
  await leaver.call(historyEndpoints.change, { changes: [{ action: 'add', search: anyCar }] });
  await leaver.call(notificationEndpoints.registerDevice, { token: 'phone', platform: 'ios' });
  const chat = await startChat(server, leaver, ad, 'Is it sold?');
  const { mediaKey } = await uploadPhoto(leaver, 'chat');
  await say(server, leaver, chat, { kind: 'photo', mediaKey });
  await say(server, leaver, chat, { kind: 'location', lat: 25.123456, lng: 55.2 });
  await report(seller, await leaveReview(server, leaver, ad, 1, `Ask me at ${leaver.email}`));
  await report(leaver, await leaveReview(server, seller, theirAd, 3));
  await report(leaver, ad, { note: `Reach me at ${leaver.email}` });
  await report(seller, theirAd);
  await report(seller, leaver, { conversationId: chat.id });
  await server.chores.runAll();
  const socket = await openSocket(server, server.signIn(leaver.email));

  await leaver.call(accountEndpoints.remove);

  const traces = [leaver.email, leaver.id, 'Wadha', '509998877', '25.123456'];
  const holding = db
    .column(`SELECT name FROM pragma_table_list WHERE type IN ('table', 'shadow')`)
    .filter(table =>
      traces.some(trace => JSON.stringify(db.all(`SELECT * FROM "${table}"`)).includes(trace)),
    );
  expect(holding).toEqual([]);
  expect(server.storedFiles().sort()).toEqual(filesBefore.sort());
  expect(await socket.closed).toBe(closeCodes.unauthorized);
  expect((await leaver.refusal(accountEndpoints.me)).status).toBe(401);
  expect((await guest.call(sellerEndpoints.get, { id: seller.id })).ratingAvg).toBe(5);
  const kept = await seller.call(chatEndpoints.messages, { id: chat.id });
  expect(kept.items).toContainEqual(
    expect.objectContaining({ authorId: null, body: 'Is it sold?' }),
  );
});

test('only a hidden user’s address is barred after a deletion', async () => {
  const [honest, hidden] = [server.member(), server.member()];
  await moderator.hide(hidden);
  for (const user of [honest, hidden]) await user.call(accountEndpoints.remove);
  expect(server.users.findOrCreate(honest.email).id).not.toBe(honest.id);
  expect(() => server.users.findOrCreate(hidden.email)).toThrow('can no longer be used');
});
