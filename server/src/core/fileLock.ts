import { SECOND } from '@sikka/contract/time';
import Sqlite from 'better-sqlite3';
import { existsSync } from 'node:fs';

// A lock is SQLite's file lock on an empty database, because the operating system releases it when
// its process ends, even by SIGKILL.

const isBusyError = (error: unknown) => (error as NodeJS.ErrnoException).code === 'SQLITE_BUSY';

/** Returns a function that releases the lock. Throws `busyMessage` if the lock is held. */
export function acquireFileLock(path: string, busyMessage: string) {
  const lock = new Sqlite(path, { timeout: SECOND });
  try {
    // Without a journal file, the lock needs no free space.
    lock.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
  } catch (error) {
    lock.close();
    throw isBusyError(error) ? new Error(busyMessage) : error;
  }
  return function releaseLock() {
    lock.close();
  };
}

export function isFileLocked(path: string) {
  if (!existsSync(path)) return false;
  const lock = new Sqlite(path, { readonly: true, timeout: 0 });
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
