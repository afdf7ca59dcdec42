import { setImmediate } from 'node:timers/promises';
import type { Core } from './core';

let lastTurn = Promise.resolve();

/** Resumes each caller in a different turn of the event loop, so their delays do not add up. */
function waitForOwnTurn() {
  lastTurn = lastTurn.then(() => setImmediate());
  return lastTurn;
}

/**
 * Calls `runBatch` in one transaction after another, until it returns false or the server stops.
 * Requests are served in between, so `runBatch` must read its progress from the database.
 */
export async function runBatches(
  { db, chores }: Core,
  runBatch: () => boolean,
  waitForNextBatch?: () => Promise<unknown>,
) {
  await waitForOwnTurn();
  while (!chores.isStopping() && db.transaction(runBatch)) {
    await waitForNextBatch?.();
    await waitForOwnTurn();
  }
}
