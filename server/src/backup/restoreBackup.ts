import Sqlite from 'better-sqlite3';
import { existsSync } from 'node:fs';
import { mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { copyTombstones } from '../accounts/tombstones';
import { acquireDataDirectory } from '../core/dataDirectory';
import { databasePath } from '../core/db';
import { syncPath } from '../core/durableFiles';
import { copyDataDirectory } from './createBackup';

// SQLITE_ERROR is "no such table", which a file truncated to zero bytes gives.
const CORRUPTION_CODES = ['SQLITE_CORRUPT', 'SQLITE_NOTADB', 'SQLITE_ERROR'];

/** Returns false if `dataDir` has no readable database. */
function tryCopyTombstones(dataDir: string, stagingDir: string) {
  if (!existsSync(databasePath(dataDir))) return false;
  const restored = new Sqlite(databasePath(stagingDir));
  try {
    copyTombstones(restored, databasePath(dataDir));
    return true;
  } catch (error) {
    if (error instanceof Sqlite.SqliteError && CORRUPTION_CODES.includes(error.code)) return false;
    throw error;
  } finally {
    restored.close();
  }
}

/** Moves the media and the database, with its WAL and Litestream's state. */
async function moveData(sourceDir: string, targetDir: string) {
  for (const name of await readdir(sourceDir)) {
    if (name === 'media' || name.includes('sikka.db')) {
      await rename(join(sourceDir, name), join(targetDir, name));
    }
  }
  await syncPath(targetDir);
}

/** Replaces the data in `dataDir` with a copy of the backup, and keeps it in a subdirectory. */
export async function restoreBackup(dataDir: string, backupDir: string) {
  if (!existsSync(databasePath(backupDir))) {
    throw new Error(`${backupDir} is not a complete backup: it has no sikka.db.`);
  }
  const releaseDataDirectory = acquireDataDirectory(dataDir);
  const stagingDir = join(dataDir, 'restore.partial');
  try {
    await rm(stagingDir, { recursive: true, force: true });
    const copied = await copyDataDirectory(backupDir, stagingDir);
    const hasCopiedTombstones = tryCopyTombstones(dataDir, stagingDir);

    const replacedDir = await mkdtemp(join(dataDir, 'replaced-'));
    await moveData(dataDir, replacedDir);
    await moveData(stagingDir, dataDir);
    return { ...copied, hasCopiedTombstones, replacedDir };
  } finally {
    await rm(stagingDir, { recursive: true, force: true });
    releaseDataDirectory();
  }
}
