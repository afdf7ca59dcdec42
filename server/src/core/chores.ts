import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Logger } from 'pino';

export type Chores = ReturnType<typeof createChores>;

/** Background work. A chore never overlaps itself, and one that fails runs again on its next turn. */
export function createChores(log: Logger) {
  const chores: { wake(): Promise<void>; timer: NodeJS.Timeout }[] = [];
  let stopped = false;

  /** Runs every chore once, in the order they were added. */
  async function runAll() {
    for (const { wake } of chores) await wake();
  }

  return {
    runAll,
    /** A chore that works through a long queue asks this between its steps. */
    isStopping: () => stopped,

    /** Adds a chore. Calling the result runs it soon, without waiting for its interval. */
    every(intervalMs: number, name: string, work: () => unknown) {
      let latestRun = Promise.resolve();
      let queued = false;

      async function run() {
        await nextTurn();
        queued = false;
        try {
          if (!stopped) await work();
        } catch (err) {
          log.error({ err, chore: name }, 'chore failed');
        }
      }

      function wake() {
        if (!queued) latestRun = latestRun.then(run);
        queued = true;
        return latestRun;
      }

      chores.push({ wake, timer: setInterval(wake, intervalMs).unref() });
      return wake;
    },

    /** Lets the runs under way finish, and starts no more. */
    async stop() {
      stopped = true;
      chores.forEach(({ timer }) => clearInterval(timer));
      await runAll();
    },
  };
}
