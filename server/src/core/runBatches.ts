import { setImmediate } from 'node:timers/promises';
import type { Core } from './core';

/**
 * Calls `runBatch` in one transaction after another, until it returns false or the server stops.
 * Requests are served in between, so `runBatch` must read its progress from the database.
 */
export async function runBatches(
  { db, chores }: Core,
  runBatch: () => boolean,
  waitForNextBatch: () => Promise<unknown> = setImmediate,
) {
  while (!chores.isStopping() && db.transaction(runBatch)) await waitForNextBatch();
}
