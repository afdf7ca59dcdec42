import { accountEndpoints } from '@sikka/contract/accounts';
import { searchEndpoints } from '@sikka/contract/search';
import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { restoreBackup } from '../../server/src/backup/restoreBackup';
import { databasePath, openDatabase } from '../../server/src/core/db';
import { createMixedLoad, prepareMixedLoad } from '../support/mixedLoad';
import { startServerProcess } from '../support/process';
import { startProgram } from '../support/program';
import { scratchFolder, startTestServer } from '../support/server';
import { waitUntil } from '../support/waitUntil';

const LOAD_TIMEOUT_MS = 100_000;
const MESSAGE_COUNT = 700;

let server, litestream, homeDirectory, configPath;

/** Returns a new directory with the replica's database. */
async function restoreReplica() {
  const directory = mkdtempSync(join(homeDirectory, 'standby-'));
  const options = ['-config', configPath, '-integrity-check', 'full'];
  const paths = ['-o', databasePath(directory), databasePath(server.dataDir)];
  await promisify(execFile)('litestream', ['restore', ...options, ...paths]);
  return directory;
}

async function countReplicatedMessages() {
  const db = await openDatabase(await restoreReplica());
  const messageCount = db.number('SELECT count(*) FROM messages');
  db.connection.close();
  return messageCount;
}

beforeEach(async () => {
  server = await startServerProcess({
    prepare: async filler => ({
      ...(await prepareMixedLoad(filler)),
      leavingUser: filler.member(),
    }),
  });
  homeDirectory = scratchFolder();
  configPath = join(homeDirectory, 'litestream.yml');
  const replicaDirectory = join(homeDirectory, 'replica');
  const [documentedConfig] = readFileSync('docs/operating.md', 'utf8').match(/^dbs:[^`]+/m);
  const config = documentedConfig
    .replace(/path: .*/, `path: ${databasePath(server.dataDir)}`)
    .replace(/url: .*/, `url: file://${replicaDirectory}`);
  writeFileSync(configPath, config);
  litestream = await startProgram(
    'litestream',
    ['replicate', '-config', configPath],
    homeDirectory,
  );
  await waitUntil(restoreReplica);
});

afterEach(async () => {
  await litestream?.kill();
  await server.stop();
  rmSync(homeDirectory, { recursive: true });
});

test('after both are killed under writes, the standby lacks only the latest writes', async () => {
  const { acknowledged, runDuring } = createMixedLoad(server);
  const acknowledgedIds = acknowledged.messageClientIds;
  let killedAt;
  await runDuring(async () => {
    await waitUntil(
      () => expect(acknowledgedIds.length).toBeGreaterThan(MESSAGE_COUNT),
      LOAD_TIMEOUT_MS,
    );
    await waitUntil(async () =>
      expect(await countReplicatedMessages()).toBeGreaterThan(MESSAGE_COUNT),
    );
    killedAt = Date.now();
    await Promise.all([server.kill(), litestream.kill()]);
  });

  const standbyDir = await restoreReplica();
  cpSync(join(server.dataDir, 'media'), join(standbyDir, 'media'), { recursive: true });
  await restoreBackup(server.dataDir, standbyDir);
  const standby = await startTestServer({ env: { DATA_DIR: server.dataDir } });
  const messages = standby.db.all('SELECT clientId, sentAt FROM messages ORDER BY seq');
  const results = await standby.guest.call(searchEndpoints.cars).finally(standby.stop);

  const restoredIds = messages.map(message => message.clientId).slice(0, acknowledgedIds.length);
  expect(restoredIds).toEqual(acknowledgedIds.slice(0, restoredIds.length));
  expect(restoredIds.length).toBeGreaterThan(MESSAGE_COUNT);
  expect(results.total).toBeGreaterThan(0);
  console.log(
    `Lost the last ${killedAt - messages.at(-1).sentAt} ms: ` +
      `${acknowledgedIds.length - restoredIds.length} of ${acknowledgedIds.length} messages.`,
  );
});

test('a deleted account leaves the database and its WAL as writes continue', async () => {
  const user = server.as(server.prepared.leavingUser);
  const paths = [databasePath(server.dataDir), `${databasePath(server.dataDir)}-wal`];
  const listPathsWithTrace = () => paths.filter(path => readFileSync(path).includes(user.email));
  await user.call(accountEndpoints.update, { displayName: 'Wadha' });
  await user.call(accountEndpoints.remove);
  // Litestream's read transaction blocks the server's own truncation.
  expect(listPathsWithTrace()).toEqual(paths);

  await createMixedLoad(server).runDuring(() =>
    waitUntil(() => expect(listPathsWithTrace()).toEqual([]), LOAD_TIMEOUT_MS),
  );
});
