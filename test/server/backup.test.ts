import { adEndpoints } from '@sikka/contract/ads';
import { searchEndpoints } from '@sikka/contract/search';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { withBackupLock } from '../../server/src/core/backupLock';
import { databasePath } from '../../server/src/core/db';
import { getMediaPath } from '../../server/src/media/files';
import { publishCar, uploadPhoto } from '../support/ads';
import { startScriptPath, runAdminCommand } from '../support/builtServer';
import { clientOf } from '../support/client';
import { createMixedLoad, prepareMixedLoad } from '../support/mixedLoad';
import { startServerProcess } from '../support/process';
import { scratchFolder, serverForFile, startTestServer } from '../support/server';
import { waitUntil } from '../support/waitUntil';

const server = await serverForFile();
const backupsDirectory = scratchFolder();
const getBackupDir = name => join(backupsDirectory, name);
const runBackup = backupDir => runAdminCommand(server.settings.dataDir, 'backup', backupDir);

afterAll(() => rmSync(backupsDirectory, { recursive: true }));

describe('a backup taken while ads are published and deleted', () => {
  let source;
  let restored;
  let acknowledgedBefore;

  beforeAll(async () => {
    source = await startServerProcess({ prepare: prepareMixedLoad, command: [startScriptPath] });
    const { acknowledged, runDuring } = createMixedLoad(source);
    await runDuring(async () => {
      await waitUntil(() => expect(acknowledged.deletedAdIds.length).toBeGreaterThan(20), 90_000);
      acknowledgedBefore = structuredClone(acknowledged);
      await runAdminCommand(source.dataDir, 'backup', getBackupDir('under-load'));
    });
    restored = await startTestServer({ env: { DATA_DIR: getBackupDir('under-load') } });
  }, 300_000);

  afterAll(async () => {
    await restored?.stop();
    await source?.stop();
  });

  test('serves each ad that was acknowledged before it, with the same photo', async () => {
    for (const id of acknowledgedBefore.publishedAdIds) {
      const [photo] = (await restored.guest.call(adEndpoints.get, { id })).media;
      const servedBytes = Buffer.from(await (await fetch(photo.url)).arrayBuffer());
      expect(servedBytes).toEqual(
        readFileSync(getMediaPath(source.dataDir, photo.mediaKey, 'full')),
      );
    }
  });

  test('contains each message that was acknowledged before it', () => {
    const storedIds = new Set(restored.db.column('SELECT clientId FROM messages'));
    expect(acknowledgedBefore.messageClientIds.filter(id => !storedIds.has(id))).toHaveLength(0);
  });

  test('has complete files for every media row', async () => {
    for (const key of restored.db.column('SELECT key FROM media')) {
      for (const size of ['full', 'card']) {
        const path = getMediaPath(restored.settings.dataDir, key, size);
        expect((await sharp(path).raw().toBuffer()).length).toBe(320 * 240 * 3);
      }
    }
  });

  test('lets an existing session publish an ad that search finds', async () => {
    const seller = clientOf(restored.url, source.prepared.seller);
    const ad = await publishCar(seller, { description: 'Panoramic roof' });
    const results = await seller.call(searchEndpoints.cars, { filters: { text: 'panoramic' } });
    expect(results.items).toMatchObject([{ id: ad.id, sellerId: source.prepared.seller.id }]);
  });
});

test('a file deleted during a backup is erased only after it', async () => {
  const seller = server.member();
  const ad = await publishCar(seller);
  const path = getMediaPath(server.settings.dataDir, ad.media[0].mediaKey, 'full');

  await withBackupLock(server.settings.dataDir, async () => {
    await seller.call(adEndpoints.remove, { id: ad.id });
    await server.media.sweep();
    expect(existsSync(path)).toBe(true);
  });
  await server.media.sweep();
  expect(existsSync(path)).toBe(false);
});

test('a second concurrent backup is refused', () =>
  withBackupLock(server.settings.dataDir, () =>
    expect(runBackup(getBackupDir('second'))).rejects.toThrow('Another backup'),
  ));

test('a directory that is not empty is refused', async () => {
  await expect(runBackup(server.settings.dataDir)).rejects.toThrow('is not empty');
});

test('a DATA_DIR without a database is refused', async () => {
  const backup = runAdminCommand(getBackupDir('mistyped'), 'backup', getBackupDir('unused'));
  await expect(backup).rejects.toThrow('Check DATA_DIR');
});

test('a media file missing from DATA_DIR is reported, and the rest is backed up', async () => {
  const { mediaKey } = await uploadPhoto(server.member());
  const missingPath = getMediaPath(server.settings.dataDir, mediaKey, 'card');
  rmSync(missingPath);

  await expect(runBackup(getBackupDir('incomplete'))).rejects.toThrow(missingPath);
  expect(existsSync(databasePath(getBackupDir('incomplete')))).toBe(true);
});
