import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';

const SAMPLE_MS = 1;
const MAX_SAMPLE_COUNT = 10;
const MAX_IDLE_UTILIZATION = 0.25;

/** Resolves once the event loop has been idle for a moment, or after a bounded wait if it stays busy. */
export async function waitForIdleLoop() {
  for (let count = 0; count < MAX_SAMPLE_COUNT; count++) {
    const start = performance.eventLoopUtilization();
    await sleep(SAMPLE_MS);
    if (performance.eventLoopUtilization(start).utilization <= MAX_IDLE_UTILIZATION) return;
  }
}
