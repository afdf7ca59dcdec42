import { chmodSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { acquireFileLock } from './fileLock';

/** Creates `dataDir` if needed, makes it private and locks it. Returns a function that unlocks it. */
export function acquireDataDirectory(dataDir: string) {
  mkdirSync(dataDir, { recursive: true });
  chmodSync(dataDir, 0o700);
  return acquireFileLock(
    join(dataDir, 'server-lock.db'),
    `DATA_DIR ${dataDir} is locked by a running server or restore.`,
  );
}
