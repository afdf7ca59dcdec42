import Sqlite from 'better-sqlite3';
import { existsSync } from 'node:fs';
import { chmod, mkdir, readdir, rename } from 'node:fs/promises';
import { dirname } from 'node:path';
import { Readable } from 'node:stream';
import { databasePath, requireDatabaseFile } from '../core/db';
import { copyFileDurably, syncPath } from '../core/durableFiles';
import { getMediaPath, mediaFolder } from '../media/files';
import type { MediaRow, Size } from '../media/mediaRow';
import { withBackupLock } from '../core/backupLock';

const COPY_CONCURRENCY = 16;

type MediaEntry = Pick<MediaRow, 'key' | 'kind'>;

async function createEmptyDirectory(path: string) {
  await mkdir(path, { recursive: true });
  if ((await readdir(path)).length > 0) {
    throw new Error(`${path} is not empty. A backup needs a new or empty directory.`);
  }
  await chmod(path, 0o700);
}

/** Read-only and without migrations, so that a newer build can back up before an upgrade. */
function readDatabase<Result>(path: string, read: (connection: Sqlite.Database) => Result) {
  const connection = new Sqlite(path, { readonly: true });
  try {
    return read(connection);
  } finally {
    connection.close();
  }
}

/** Returns the source paths that do not exist. */
async function copyMedia(entries: MediaEntry[], dataDir: string, backupDir: string) {
  const missingPaths: string[] = [];
  const directories = new Set([mediaFolder(backupDir)]);

  async function copyMediaFile(key: string, size: Size) {
    const sourcePath = getMediaPath(dataDir, key, size);
    const targetPath = getMediaPath(backupDir, key, size);
    if (!existsSync(sourcePath)) {
      missingPaths.push(sourcePath);
      return;
    }
    directories.add(dirname(targetPath));
    await mkdir(dirname(targetPath), { recursive: true });
    await copyFileDurably(sourcePath, targetPath);
  }

  async function copyEntry({ key, kind }: MediaEntry) {
    await copyMediaFile(key, 'full');
    if (kind === 'photo') await copyMediaFile(key, 'card');
  }

  await mkdir(mediaFolder(backupDir));
  await Readable.from(entries).forEach(copyEntry, { concurrency: COPY_CONCURRENCY });
  for (const directory of directories) await syncPath(directory);
  return missingPaths;
}

/** Copies one snapshot of the database, and the media that it references, into `targetDir`. */
export async function copyDataDirectory(sourceDir: string, targetDir: string) {
  await createEmptyDirectory(targetDir);
  // Renamed last, so that only a complete copy contains a database.
  const snapshotPath = `${databasePath(targetDir)}.partial`;
  // SQLite's incremental backup API restarts at each write, and never ends on a busy server.
  readDatabase(databasePath(sourceDir), source =>
    source.prepare('VACUUM INTO ?').run(snapshotPath),
  );
  await syncPath(snapshotPath);

  const entries = readDatabase(snapshotPath, snapshot =>
    snapshot.prepare<[], MediaEntry>('SELECT key, kind FROM media').all(),
  );
  const missingPaths = await copyMedia(entries, sourceDir, targetDir);

  await rename(snapshotPath, databasePath(targetDir));
  await syncPath(targetDir);
  return { mediaCount: entries.length, missingPaths };
}

export async function createBackup(dataDir: string, backupDir: string) {
  requireDatabaseFile(dataDir);
  return withBackupLock(dataDir, () => copyDataDirectory(dataDir, backupDir));
}
