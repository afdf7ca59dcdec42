import type { Core } from './core';
import { runBatches } from './runBatches';

export interface SliceSchedule {
  sliceMs: number;
  waitForNextSlice?(): Promise<unknown>;
}

const DEFAULT_SCHEDULE: SliceSchedule = { sliceMs: 10 };

/**
 * A chore for work of any size. It runs in short transactions, with requests served in between.
 * `work` may be cut off at any `yield`, and is then started afresh: its progress belongs in SQL.
 */
export function slicedChore(
  core: Core,
  intervalMs: number,
  name: string,
  work: () => Iterator<unknown>,
  { sliceMs, waitForNextSlice } = DEFAULT_SCHEDULE,
) {
  /** Returns whether more steps remain. */
  function runSlice() {
    const deadline = performance.now() + sliceMs;
    for (const steps = work(); !steps.next().done;) {
      if (performance.now() > deadline) return true;
    }
    return false;
  }

  return core.chores.every(intervalMs, name, () => runBatches(core, runSlice, waitForNextSlice));
}
