import { accountEndpoints } from '@sikka/contract/accounts';
import { adEndpoints } from '@sikka/contract/ads';
import { cpSync, existsSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createBackup } from '../../server/src/backup/createBackup';
import { restoreBackup } from '../../server/src/backup/restoreBackup';
import { databasePath } from '../../server/src/core/db';
import { publishCar } from '../support/ads';
import { runAdminCommand } from '../support/builtServer';
import { scratchFolder, startTestServer } from '../support/server';
import { newModerator } from '../support/trust';

const RELEASED_DATA_DIR = 'test/fixtures/releases/0.1.0/data';

let rootDirectory, dataDir, backupDir, server;

async function startServer() {
  server = await startTestServer({ env: { DATA_DIR: dataDir } });
}

async function runWhileStopped(action) {
  await server.stop();
  return action().finally(startServer);
}

const restoreFrom = directory => runWhileStopped(() => restoreBackup(dataDir, directory));

beforeEach(async () => {
  rootDirectory = scratchFolder();
  dataDir = join(rootDirectory, 'data');
  backupDir = join(rootDirectory, 'backup');
  await startServer();
});

afterEach(async () => {
  await server.stop();
  rmSync(rootDirectory, { recursive: true });
});

test('the command brings back an ad with its photo', async () => {
  const seller = server.member();
  const { id } = await publishCar(seller);
  await createBackup(dataDir, backupDir);
  await seller.call(adEndpoints.remove, { id });

  await runWhileStopped(() => runAdminCommand(dataDir, 'restore', backupDir));

  const { media } = await server.guest.call(adEndpoints.get, { id });
  expect((await fetch(media[0].url)).status).toBe(200);
});

test('the replaced database is kept', async () => {
  await createBackup(dataDir, backupDir);
  const { replacedDir } = await restoreFrom(backupDir);
  expect(existsSync(databasePath(replacedDir))).toBe(true);
});

test('an account deleted after the backup stays deleted, with its ads', async () => {
  const [remainingUser, deletedUser] = [server.member(), server.member()];
  const { id } = await publishCar(deletedUser);
  await createBackup(dataDir, backupDir);
  await deletedUser.call(accountEndpoints.remove);

  await restoreFrom(backupDir);

  expect(server.db.column('SELECT id FROM users')).toEqual([remainingUser.id]);
  expect(await server.guest.refusal(adEndpoints.get, { id })).toMatchObject({ status: 404 });
});

test('an account stays deleted when an earlier backup is restored first', async () => {
  const earlierBackupDir = join(rootDirectory, 'earlier');
  await createBackup(dataDir, earlierBackupDir);
  const [remainingUser, deletedUser] = [server.member(), server.member()];
  await createBackup(dataDir, backupDir);
  await deletedUser.call(accountEndpoints.remove);

  await restoreFrom(earlierBackupDir);
  await restoreFrom(backupDir);

  expect(server.db.column('SELECT id FROM users')).toEqual([remainingUser.id]);
});

test('an account deleted without a tombstone, as in 0.1.0, stays deleted', async () => {
  const [deletedUser, remainingUser] = [server.member(), server.member()];
  await createBackup(dataDir, backupDir);
  await deletedUser.call(accountEndpoints.remove);
  server.db.run('DROP TABLE account_tombstones');

  await restoreFrom(backupDir);

  expect(server.db.column('SELECT id FROM users')).toEqual([remainingUser.id]);
});

test('an address barred after a backup by 0.1.0 stays barred', async () => {
  cpSync(RELEASED_DATA_DIR, backupDir, { recursive: true });
  await restoreFrom(backupDir);
  const [email] = server.db.column(`SELECT email FROM users WHERE role = 'user'`);
  const user = server.signIn(email);
  await newModerator(server).hide(user);
  await user.call(accountEndpoints.remove);

  await restoreFrom(backupDir);

  expect(() => server.signIn(email)).toThrow('can no longer be used');
});

test.each(['', 'Not a database'.repeat(100)])(
  'a corrupt database is replaced, with a warning (%#)',
  async content => {
    const user = server.member();
    await createBackup(dataDir, backupDir);

    const { stderr } = await runWhileStopped(() => {
      writeFileSync(databasePath(dataDir), content);
      return runAdminCommand(dataDir, 'restore', backupDir);
    });

    expect(stderr).toMatch('no readable database');
    expect(server.db.column('SELECT id FROM users')).toEqual([user.id]);
  },
);

test('a restore under a running server is refused', async () => {
  await createBackup(dataDir, backupDir);
  await expect(restoreBackup(dataDir, backupDir)).rejects.toThrow('locked by a running server');
});

test('a directory without a database is refused', async () => {
  await expect(restoreBackup(dataDir, rootDirectory)).rejects.toThrow('not a complete backup');
});
