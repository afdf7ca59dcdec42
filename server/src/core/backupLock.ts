import { join } from 'node:path';
import { acquireFileLock, isFileLocked } from './fileLock';

const getLockPath = (dataDir: string) => join(dataDir, 'backup-lock.db');

/** Holds the lock while `work` runs. The server erases no media file meanwhile. */
export async function withBackupLock<Result>(dataDir: string, work: () => Promise<Result>) {
  const busyMessage = `Another backup of ${dataDir} is running.`;
  const releaseLock = acquireFileLock(getLockPath(dataDir), busyMessage);
  return work().finally(releaseLock);
}

export const isBackupRunning = (dataDir: string) => isFileLocked(getLockPath(dataDir));
