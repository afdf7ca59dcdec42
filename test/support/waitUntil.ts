import { setTimeout as sleep } from 'node:timers/promises';

const POLL_STEP_MS = 10;
const MAX_POLL_INTERVAL_MS = 200;

/** Polls `assertion` until it returns without throwing. Rethrows its error after `timeoutMs`. */
export async function waitUntil(assertion, timeoutMs = 30_000) {
  const deadline = Date.now() + timeoutMs;
  for (let attempt = 1; ; attempt++) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(Math.min(attempt * POLL_STEP_MS, MAX_POLL_INTERVAL_MS));
    }
  }
}
