import { chmodSync, mkdirSync, readdirSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { startScriptPath, runAdminCommand } from '../support/builtServer';
import { startServerProcess } from '../support/process';
import { startUpload } from '../support/rawHttp';
import { scratchFolder, startTestServer } from '../support/server';
import { waitUntil } from '../support/waitUntil';

const server = await startServerProcess({
  command: [startScriptPath],
  prepare: filler => filler.member(),
});
const seller = server.as(server.prepared);

afterAll(() => server.stop());

const startSecondServer = () => startTestServer({ env: { DATA_DIR: server.dataDir } });

/** Lists the paths that grant any permission to the group or to others. */
const listSharedPaths = directory =>
  ['.', ...readdirSync(directory, { recursive: true })].filter(
    path => !statSync(join(directory, path)).mode.toString(8).endsWith('00'),
  );

test('a second server is refused, and leaves the first one’s upload in place', async () => {
  const listUploads = () => readdirSync(join(server.dataDir, 'uploads'));
  const upload = startUpload(server, seller);
  await waitUntil(() => expect(listUploads()).toHaveLength(1));

  await expect(startSecondServer()).rejects.toThrow('locked by a running server');

  expect(listUploads()).toHaveLength(1);
  upload.destroy();
});

test('a crash releases the lock', async () => {
  await server.kill('SIGKILL');
  await server.start();
  expect((await fetch(`${server.url}/health`)).status).toBe(200);
});

test('only the owner can access the data, even in a directory created for everyone', async () => {
  await server.kill('SIGTERM');
  rmSync(server.dataDir, { recursive: true });
  mkdirSync(server.dataDir);
  chmodSync(server.dataDir, 0o755);
  await server.start();
  // A running server's temporary files could disappear during the listing.
  await server.kill('SIGKILL');

  expect(listSharedPaths(server.dataDir)).toEqual([]);
});

test('only the owner can access a backup', async () => {
  const backupDir = scratchFolder();
  chmodSync(backupDir, 0o755);
  await runAdminCommand(server.dataDir, 'backup', backupDir);
  expect(listSharedPaths(backupDir)).toEqual([]);
  rmSync(backupDir, { recursive: true });
});
