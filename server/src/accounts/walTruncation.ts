import { MINUTE } from '@sikka/contract/time';
import type { Core } from '../core/core';

/**
 * `secure_delete` overwrites a deleted row, but the WAL still holds older copies of its page.
 * Returns a function that truncates the WAL. The truncation is repeated every minute while a reader
 * such as a backup prevents it, or while the search backlog still has words to erase.
 */
export function createWalTruncation({ db, jobs }: Core) {
  const { connection } = db;
  // The previous run may have ended with a truncation pending.
  let isPending = true;

  function tryTruncateWal() {
    const busyTimeoutMs = connection.pragma('busy_timeout', { simple: true });
    // Waiting for a reader would block the event loop.
    connection.pragma('busy_timeout = 0');
    try {
      // The result is 1 if a reader blocked the checkpoint.
      const isBlocked = connection.pragma('wal_checkpoint(TRUNCATE)', { simple: true }) === 1;
      isPending = isBlocked || db.get('SELECT 1 FROM search_backlog') !== undefined;
    } finally {
      connection.pragma(`busy_timeout = ${busyTimeoutMs}`);
    }
  }

  const triggerJob = jobs.schedule({
    name: 'truncate the WAL',
    intervalMs: MINUTE,
    runBatch() {
      if (isPending) tryTruncateWal();
      return false;
    },
  });

  return function truncateWal() {
    isPending = true;
    return triggerJob();
  };
}
