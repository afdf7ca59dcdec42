import { SECOND } from '@sikka/contract/time';
import Sqlite from 'better-sqlite3';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

// The lock is SQLite's file lock on an empty database, because the operating system releases it
// when the backup process ends, even by SIGKILL.

const getLockPath = (dataDir: string) => join(dataDir, 'backup-lock.db');

const isBusyError = (error: unknown) => (error as NodeJS.ErrnoException).code === 'SQLITE_BUSY';

/** Holds the lock while `work` runs. The server erases no media file meanwhile. */
export async function withBackupLock<Result>(dataDir: string, work: () => Promise<Result>) {
  const lock = new Sqlite(getLockPath(dataDir), { timeout: SECOND });
  try {
    // Without a journal file, the lock needs no free space in `dataDir`.
    lock.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
  } catch (error) {
    lock.close();
    throw isBusyError(error) ? new Error(`Another backup of ${dataDir} is running.`) : error;
  }
  return work().finally(() => lock.close());
}

export function isBackupRunning(dataDir: string) {
  if (!existsSync(getLockPath(dataDir))) return false;
  const lock = new Sqlite(getLockPath(dataDir), { readonly: true, timeout: 0 });
  try {
    lock.pragma('schema_version');
    return false;
  } catch (error) {
    if (isBusyError(error)) return true;
    throw error;
  } finally {
    lock.close();
  }
}
