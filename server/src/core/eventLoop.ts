import { performance } from 'node:perf_hooks';
import { setImmediate, setTimeout as sleep } from 'node:timers/promises';

const SAMPLE_MS = 1;
const TIMEOUT_MS = 10;
const MAX_IDLE_UTILIZATION = 0.25;

/** Resolves once the event loop has been idle for a moment, or after a timeout if it stays busy. */
export async function waitForIdleLoop() {
  const deadline = performance.now() + TIMEOUT_MS;
  while (performance.now() < deadline) {
    const start = performance.eventLoopUtilization();
    await sleep(SAMPLE_MS);
    if (performance.eventLoopUtilization(start).utilization <= MAX_IDLE_UTILIZATION) return;
  }
}

/** Returns a function that resumes each caller in a different turn, so their delays do not add up. */
export function createTurnQueue() {
  let lastTurn = Promise.resolve();
  return function waitForOwnTurn() {
    lastTurn = lastTurn.then(() => setImmediate());
    return lastTurn;
  };
}
