import { alertEndpoints } from '@sikka/contract/alerts';
import { followEndpoints } from '@sikka/contract/follows';
import { searchEndpoints } from '@sikka/contract/search';
import { setTimeout as sleep } from 'node:timers/promises';
import { shortLivedServerCommand } from '../support/builtServer';
import { createMixedLoad, prepareMixedLoad } from '../support/mixedLoad';
import { startServerProcess } from '../support/process';
import { startTestServer } from '../support/server';
import { waitUntil } from '../support/waitUntil';

const KILL_COUNT = 20;
const FOLLOWER_COUNT = 100;

async function prepareSubscribers(server) {
  const prepared = await prepareMixedLoad(server);
  for (let index = 0; index < FOLLOWER_COUNT; index++) {
    await server.member().call(followEndpoints.add, { sellerId: prepared.seller.id });
  }
  await server
    .member()
    .call(alertEndpoints.create, { kind: 'car', filters: { makes: ['Toyota'] } });
  return prepared;
}

const serverProcess = await startServerProcess({
  prepare: prepareSubscribers,
  command: shortLivedServerCommand,
});
const { acknowledged, runDuring } = createMixedLoad(serverProcess);
let recovered;

/** `delayMs` varies the point in the next upload, publish or broadcast at which the kill lands. */
async function killAfterNextPublish(delayMs) {
  const publishedCount = acknowledged.publishedAdIds.length;
  await waitUntil(() => {
    expect(acknowledged.publishedAdIds.length).toBeGreaterThan(publishedCount);
    expect(acknowledged.deletedAdIds).not.toHaveLength(0);
  });
  await sleep(delayMs);
  await serverProcess.kill('SIGKILL');
}

beforeAll(async () => {
  for (let round = 1; round <= KILL_COUNT; round++) {
    await runDuring(() => killAfterNextPublish(3 * round));
    if (round < KILL_COUNT) await serverProcess.start();
  }
  recovered = await startTestServer({ env: { DATA_DIR: serverProcess.dataDir } });
  await recovered.jobs.runAll();
}, 600_000);

afterAll(async () => {
  await recovered?.stop();
  await serverProcess.stop();
});

describe(`after ${KILL_COUNT} SIGKILLs under mixed load`, () => {
  test('the database passes its integrity checks', () => {
    expect(recovered.db.connection.pragma('integrity_check', { simple: true })).toBe('ok');
    expect(recovered.db.connection.pragma('foreign_key_check')).toHaveLength(0);
  });

  test('every acknowledged publish is active', () => {
    const activeIds = recovered.db.column(`SELECT id FROM ads WHERE status = 'active'`);
    expect(acknowledged.publishedAdIds.filter(id => !activeIds.includes(id))).toEqual([]);
  });

  test('every acknowledged deletion is applied', () => {
    const storedIds = recovered.db.column('SELECT id FROM ads');
    expect(acknowledged.deletedAdIds).not.toHaveLength(0);
    expect(acknowledged.deletedAdIds.filter(id => storedIds.includes(id))).toEqual([]);
  });

  test('every acknowledged message is stored', () => {
    const storedIds = new Set(recovered.db.column('SELECT clientId FROM messages'));
    expect(acknowledged.messageClientIds).not.toHaveLength(0);
    expect(acknowledged.messageClientIds.filter(id => !storedIds.has(id))).toEqual([]);
  });

  test('the files on disk are exactly those of the media rows', () => {
    const keys = recovered.db.column('SELECT key FROM media');
    const expectedFiles = keys.flatMap(key => [`${key}.full`, `${key}.card`]);
    expect(new Set(recovered.storedFiles())).toEqual(new Set(expectedFiles));
  });

  test('the cover photo of every active car is served', async () => {
    const keys = recovered.db.column(
      `SELECT coverKey FROM ads WHERE kind = 'car' AND status = 'active'`,
    );
    for (const key of keys) {
      expect((await recovered.guest.fetch('HEAD', `/media/${key}`)).status).toBe(200);
    }
  });

  test('the search index counts every active car', async () => {
    const activeCount = recovered.db.number(
      `SELECT count(*) FROM ads WHERE kind = 'car' AND status = 'active'`,
    );
    expect((await recovered.guest.call(searchEndpoints.cars)).total).toBe(activeCount);
  });

  test('no notification is duplicated', () => {
    const duplicates = recovered.db.all(
      'SELECT userId, notice FROM notifications GROUP BY userId, notice HAVING count(*) > 1',
    );
    expect(duplicates).toHaveLength(0);
  });

  test('every follower is notified of every acknowledged publish', () => {
    for (const adId of acknowledged.publishedAdIds) {
      const notificationCount = recovered.db.number(
        `SELECT count(*) FROM notifications WHERE adId = ? AND notice ->> 'kind' = 'follow'`,
        adId,
      );
      expect(notificationCount).toBe(FOLLOWER_COUNT);
    }
  });
});
