import { accountEndpoints } from '@sikka/contract/accounts';
import { adEndpoints } from '@sikka/contract/ads';
import { alertEndpoints } from '@sikka/contract/alerts';
import { chatEndpoints } from '@sikka/contract/chat';
import { favouriteEndpoints } from '@sikka/contract/favourites';
import { followEndpoints } from '@sikka/contract/follows';
import { historyEndpoints } from '@sikka/contract/history';
import { closeCodes } from '@sikka/contract/live';
import { notificationEndpoints } from '@sikka/contract/notifications';
import { sellerEndpoints } from '@sikka/contract/sellers';
import { translationEndpoints } from '@sikka/contract/translation';
import Sqlite from 'better-sqlite3';
import { readFileSync } from 'node:fs';
import { databasePath } from '../../server/src/core/db';
import { publishCar, publishPlate, uploadPhoto } from '../support/ads';
import { say, startChat } from '../support/chat';
import { testModels } from '../support/models';
import { serverForFile } from '../support/server';
import { openSocket } from '../support/socket';
import { importSheet } from '../support/stock';
import { leaveReview, newModerator, report } from '../support/trust';

const server = await serverForFile({ translator: testModels().translator });
const { guest, db } = server;
const databaseFile = databasePath(server.settings.dataDir);
const ANY_CAR = { kind: 'car', filters: {} };

/** A user who has used every feature, and the values that identify them or their content. */
async function createActiveUser() {
  const partner = server.member();
  const partnerAd = await publishPlate(partner);
  const user = server.member({ displayName: 'Wadha Leaving', phone: '+971509998877' });
  const avatarKey = (await uploadPhoto(user, 'avatar')).mediaKey;
  await user.call(accountEndpoints.update, { avatarKey });
  await user.call(notificationEndpoints.registerDevice, { token: 'wadha-phone', platform: 'ios' });
  await user.call(notificationEndpoints.setSwitches, { email: true });
  await uploadPhoto(user);

  await partner.call(followEndpoints.add, { sellerId: user.id });
  const ad = await publishCar(user, { trimName: 'zephyr', description: 'A quixotic car' });
  await partner.call(adEndpoints.get, ad);
  await partner.call(favouriteEndpoints.add, { adId: ad.id });
  await partner.call(translationEndpoints.ad, { id: ad.id, language: 'ru' });
  await user.call(adEndpoints.update, { id: ad.id, priceAed: 70_000 });
  await importSheet(user, 'Make,Model,Description\nToyota,Camry,A quixotic draft');

  await user.call(favouriteEndpoints.add, { adId: partnerAd.id });
  await user.call(followEndpoints.add, { sellerId: partner.id });
  await user.call(alertEndpoints.create, ANY_CAR);
  await user.call(historyEndpoints.change, { changes: [{ action: 'add', search: ANY_CAR }] });
  const chat = await startChat(server, user, partnerAd);
  const { mediaKey } = await uploadPhoto(user, 'chat');
  await say(server, user, chat, { kind: 'photo', mediaKey });
  await say(server, user, chat, { kind: 'location', lat: 25.123456, lng: 55.2 });

  const review = await leaveReview(server, user, partnerAd, 1, `Ask ${user.email}`);
  await report(partner, review);
  await report(user, await leaveReview(server, partner, ad, 3));
  await report(user, partnerAd, { note: `Reach me at ${user.email}` });
  await report(partner, ad);
  await report(partner, user, { conversationId: chat.id });
  // An open case would outlive the account.
  for (const target of [review, ad, user]) await newModerator(server).dismiss(target);
  await user.call(chatEndpoints.block, { userId: partner.id });
  await partner.call(chatEndpoints.block, { userId: user.id });
  await server.jobs.runAll();

  // The ad's words are in lower case, as the text index stores them.
  const content = ['Wadha', 'wadha-phone', '509998877', '25.123456', 'zephyr', 'quixotic'];
  return { user, traces: [user.email, user.id, ...content] };
}

const findTablesContaining = traces =>
  db.column(`SELECT name FROM pragma_table_list WHERE type IN ('table', 'shadow')`).filter(name => {
    const rowsJson = JSON.stringify(db.all(`SELECT * FROM "${name}"`));
    return traces.some(trace => rowsJson.includes(trace));
  });

function findInDatabaseFiles(traces) {
  const bytes = Buffer.concat([readFileSync(databaseFile), readFileSync(`${databaseFile}-wal`)]);
  return traces.filter(trace => bytes.includes(trace));
}

test('no table keeps a trace of the user', async () => {
  const { user, traces } = await createActiveUser();
  expect(findTablesContaining(traces)).toEqual(
    expect.arrayContaining(['asking_prices', 'reports', 'seller_daily_stats', 'translations']),
  );
  await user.call(accountEndpoints.remove);
  expect(findTablesContaining(traces)).toEqual([]);
});

test("the database's files keep no trace of the user", async () => {
  const { user, traces } = await createActiveUser();
  await user.call(accountEndpoints.remove);
  expect(findInDatabaseFiles(traces)).toEqual([]);
});

test("an open read transaction delays the erasure from the database's files", async () => {
  const user = server.member();
  const reader = new Sqlite(databaseFile, { readonly: true });
  reader.exec('BEGIN; SELECT count(*) FROM users');
  await user.call(accountEndpoints.remove);
  expect(findInDatabaseFiles([user.email])).toEqual([user.email]);

  reader.close();
  await server.jobs.runAll();

  expect(findInDatabaseFiles([user.email])).toEqual([]);
});

test("the user's uploads are erased before the reply", async () => {
  const expectedFiles = server.storedFiles().sort();
  const { user } = await createActiveUser();
  await user.call(accountEndpoints.remove);
  expect(server.storedFiles().sort()).toEqual(expectedFiles);
});

test("the user's other devices are signed out at once", async () => {
  const user = server.member();
  const otherDevice = server.signIn(user.email);
  const socket = await openSocket(server, otherDevice);

  await user.call(accountEndpoints.remove);

  expect(await socket.closed).toBe(closeCodes.unauthorized);
  expect((await otherDevice.refusal(accountEndpoints.me)).status).toBe(401);
  expect((await guest.refusal(accountEndpoints.refresh, otherDevice)).status).toBe(401);
});

test('the ratings of sellers whom the user reviewed are recomputed', async () => {
  const user = server.member();
  const ad = await publishPlate(server.member());
  await leaveReview(server, server.member(), ad, 5);
  await leaveReview(server, user, ad, 1);

  await user.call(accountEndpoints.remove);

  const seller = await guest.call(sellerEndpoints.get, { id: ad.sellerId });
  expect(seller).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
});

test('the address can sign up again', async () => {
  const user = server.member();
  await user.call(accountEndpoints.remove);
  expect(server.users.findOrCreate(user.email).id).not.toBe(user.id);
});

test("a hidden user's address is barred", async () => {
  const user = server.member();
  await newModerator(server).hide(user);
  await user.call(accountEndpoints.remove);
  expect(() => server.users.findOrCreate(user.email)).toThrow('can no longer be used');
});
