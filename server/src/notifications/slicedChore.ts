import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Core } from '../core/core';

const SLICE_MS = 10;

/**
 * A chore for work of any size. It runs in short transactions, with requests served in between.
 * `work` may be cut off at any `yield`, and is then started afresh: its progress belongs in SQL.
 */
export function slicedChore(
  { db, chores }: Core,
  intervalMs: number,
  name: string,
  work: () => Iterator<unknown>,
) {
  function finishesInSlice() {
    const deadline = performance.now() + SLICE_MS;
    for (const steps = work(); !steps.next().done;) {
      if (performance.now() > deadline) return false;
    }
    return true;
  }

  return chores.every(intervalMs, name, async () => {
    while (!chores.isStopping() && !db.transaction(finishesInSlice)) await nextTurn();
  });
}
