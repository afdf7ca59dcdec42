import { accountEndpoints } from '@sikka/contract/accounts';
import { chatEndpoints } from '@sikka/contract/chat';
import { followEndpoints } from '@sikka/contract/follows';
import { moderationEndpoints } from '@sikka/contract/moderation';
import { searchEndpoints } from '@sikka/contract/search';
import { sellerEndpoints } from '@sikka/contract/sellers';
import { range } from 'd3-array';
import { existsSync, readFileSync } from 'node:fs';
import { databasePath, openDatabase } from '../../server/src/core/db';
import { getMediaPath } from '../../server/src/media/files';
import { uploadPhoto } from '../support/ads';
import { newChat, say } from '../support/chat';
import { createLargeSeller, PLATE_COUNT } from '../support/largeAccounts';
import { startServerProcess } from '../support/process';
import { newModerator, targetOf } from '../support/trust';
import { waitUntil } from '../support/waitUntil';

/** More than one of the server's batches. */
const TEXT_MESSAGE_COUNT = 600;

/** A long chat that ends with a photo and a pin from a buyer, whom the seller follows and blocks. */
async function createLongChat(server) {
  const { buyer, seller, chat } = await newChat(server);
  // These client ids sort before any UUID, so the first batch of the erasure holds only them.
  server.db.run(
    `INSERT INTO messages (conversationId, seq, authorId, clientId, kind, sentAt, body)
     SELECT ?, value + 1, ?, '!' || value, 'text', 0, 'Hello' FROM json_each(?)`,
    [chat.id, buyer.id, JSON.stringify(range(TEXT_MESSAGE_COUNT))],
  );
  server.db.run('UPDATE conversations SET lastSeq = ? WHERE id = ?', TEXT_MESSAGE_COUNT, chat.id);
  const { mediaKey } = await uploadPhoto(buyer, 'chat');
  await say(server, buyer, chat, { kind: 'photo', mediaKey });
  await say(server, buyer, chat, { kind: 'location', lat: 25.1, lng: 55.2 });

  const avatarKey = (await uploadPhoto(buyer, 'avatar')).mediaKey;
  await buyer.call(accountEndpoints.update, { avatarKey });
  await seller.call(followEndpoints.add, { sellerId: buyer.id });
  await seller.call(chatEndpoints.block, { userId: buyer.id });
  return { chat, buyer, chatPartner: seller, avatarKey };
}

/** Each trigger fails one batch, which stops its job at the same point on any machine. */
function createAbortTriggers({ db }, sellers) {
  const middleAdIds = sellers.map(seller => `'${seller.plateIds[PLATE_COUNT / 2]}'`);
  const abort = `BEGIN SELECT RAISE(ABORT, 'Interrupted by the test'); END`;
  db.connection.exec(`
    CREATE TRIGGER abort_ad_update BEFORE UPDATE ON ads WHEN old.id IN (${middleAdIds}) ${abort};
    CREATE TRIGGER abort_ad_delete BEFORE DELETE ON ads WHEN old.id IN (${middleAdIds}) ${abort};
    CREATE TRIGGER abort_message_update BEFORE UPDATE ON messages WHEN old.kind != 'text' ${abort};`);
}

async function prepareAccounts(server) {
  const moderator = newModerator(server);
  const [sellerToHide, sellerToRestore, sellerToDelete] = range(3).map(() =>
    createLargeSeller(server),
  );
  await moderator.hide(sellerToRestore);
  const longChat = await createLongChat(server);
  createAbortTriggers(server, [sellerToHide, sellerToRestore, sellerToDelete]);
  return { moderator, sellerToHide, sellerToRestore, sellerToDelete, ...longChat };
}

const serverProcess = await startServerProcess({ prepare: prepareAccounts });
afterAll(serverProcess.stop);
const { dataDir, prepared } = serverProcess;
const { sellerToHide, sellerToRestore, sellerToDelete, buyer, chat, avatarKey } = prepared;
const guest = serverProcess.as();
const moderator = serverProcess.as(prepared.moderator);
const chatPartner = serverProcess.as(prepared.chatPartner);

const countPlates = async ({ filters }) =>
  (await guest.call(searchEndpoints.plates, { filters })).total;

beforeAll(async () => {
  await moderator.refusal(moderationEndpoints.hide, { ...targetOf(sellerToHide), reason: 'Scam' });
  await moderator.call(moderationEndpoints.restore, {
    ...targetOf(sellerToRestore),
    reason: 'Cleared',
  });
  await serverProcess.as(sellerToDelete).refusal(accountEndpoints.remove);
  await serverProcess.as(buyer).call(accountEndpoints.remove);
});

describe('while the jobs are interrupted', () => {
  test.each(Object.entries({ sellerToHide, sellerToRestore, sellerToDelete }))(
    'the earlier batches of %s stay committed',
    async (_name, seller) => {
      const plateCount = await countPlates(seller);
      expect(plateCount).toBeGreaterThan(0);
      expect(plateCount).toBeLessThan(PLATE_COUNT);
    },
  );

  test('a partly deleted account is signed out', async () => {
    expect((await serverProcess.as(sellerToDelete).refusal(accountEndpoints.me)).status).toBe(401);
  });

  test("a deleted account's messages show no author, attachment or pin", async () => {
    const seqs = [TEXT_MESSAGE_COUNT + 1, TEXT_MESSAGE_COUNT + 2];
    const { items } = await chatPartner.call(chatEndpoints.attachments, { id: chat.id, seqs });
    expect(items).toMatchObject([
      { kind: 'photo', authorId: null, mediaKey: null, media: null },
      { kind: 'location', authorId: null, lat: null, lng: null },
    ]);
  });

  test("a deleted account's uploads are not served", async () => {
    expect((await guest.fetch('GET', `/media/${avatarKey}`)).status).toBe(404);
  });

  test("a deleted account is absent from its followers' lists", async () => {
    expect(await chatPartner.call(followEndpoints.ids)).toEqual({ ids: [] });
  });

  test('a deleted account is absent from block lists', async () => {
    expect((await chatPartner.call(chatEndpoints.blocks)).items).toEqual([]);
  });

  test('a conversation with a deleted account has no partner', async () => {
    const conversation = await chatPartner.call(chatEndpoints.get, { id: chat.id });
    expect(conversation).toMatchObject({ buyerId: null, partner: null });
  });

  test("a moderator cannot open a deleted account's profile", async () => {
    expect((await moderator.refusal(sellerEndpoints.get, { id: buyer.id })).status).toBe(404);
  });

  test("a moderator cannot open a deleted account's case", async () => {
    expect((await moderator.refusal(moderationEndpoints.get, targetOf(buyer))).status).toBe(404);
  });
});

describe('after SIGKILL and a restart', () => {
  beforeAll(async () => {
    await serverProcess.kill();
    const { connection } = await openDatabase(dataDir);
    connection.exec(`
      DROP TRIGGER abort_ad_update;
      DROP TRIGGER abort_ad_delete;
      DROP TRIGGER abort_message_update;`);
    connection.close();
    await serverProcess.start();
  });

  test('the hide finishes', () =>
    waitUntil(async () => expect(await countPlates(sellerToHide)).toBe(0)));

  test('the restore finishes', () =>
    waitUntil(async () => expect(await countPlates(sellerToRestore)).toBe(PLATE_COUNT)));

  // This precedes the next test, whose reader could postpone the WAL's truncation by a minute.
  test("the database's files lose the deleted accounts' addresses", () =>
    waitUntil(() => {
      const paths = [databasePath(dataDir), `${databasePath(dataDir)}-wal`];
      const bytes = Buffer.concat(paths.map(path => readFileSync(path)));
      const addresses = [sellerToDelete.email, buyer.email];
      expect(addresses.filter(address => bytes.includes(address))).toEqual([]);
    }));

  // Rebalancing an index can leave a stale key in a page's unused space, despite `secure_delete`.
  test("no row keeps a deleted account's id", async () => {
    const db = await openDatabase(dataDir, { readonly: true });
    const tables = db.column(`SELECT name FROM sqlite_schema WHERE type = 'table'`);
    const idPattern = new RegExp(`${sellerToDelete.id}|${buyer.id}`);
    const hasDeletedId = table => idPattern.test(JSON.stringify(db.all(`SELECT * FROM ${table}`)));
    await waitUntil(() => expect(tables.find(hasDeletedId)).toBeUndefined());
    db.connection.close();
  });

  test("the deleted account's uploads are erased", () =>
    waitUntil(() => expect(existsSync(getMediaPath(dataDir, avatarKey, 'full'))).toBe(false)));
});
