import { setTimeout as pause } from 'node:timers/promises';

/** Runs `check` until it stops throwing, and gives its result. */
export async function eventually(check, patienceMs = 30_000) {
  const deadline = Date.now() + patienceMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await pause(20);
    }
  }
}
