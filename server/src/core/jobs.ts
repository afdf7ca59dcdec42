import { setImmediate } from 'node:timers/promises';
import type { Logger } from 'pino';
import type { Db } from './db';
import { isDiskFull, Refusal } from './errors';
import { createTurnQueue, waitForIdleLoop } from './eventLoop';

const DEFAULT_TIME_BUDGET_MS = 10;

export interface Batch {
  /** False once the job's time budget is spent. */
  hasTime(): boolean;
  /**
   * Calls `runStep` in one transaction until it returns false or the time budget is spent. Returns
   * its last result.
   */
  runSteps(runStep: () => boolean): boolean;
}

/** Work of any size, done in batches. Requests have priority between two batches. */
interface Job {
  name: string;
  timeBudgetMs?: number;
  /** For long work that no user is waiting for. */
  isLowPriority?: boolean;
  /**
   * Returns whether more remains. The server can stop after any batch, so work that must finish
   * keeps its progress in SQL.
   */
  runBatch(batch: Batch): boolean | Promise<boolean>;
}

export type Jobs = ReturnType<typeof createJobs>;

export function createJobs(db: Db, log: Logger) {
  const schedules: { trigger(): Promise<void>; timer: NodeJS.Timeout }[] = [];
  const waitForOwnTurn = createTurnQueue();
  let lastLowPriorityTurn = Promise.resolve();
  let isStopped = false;

  /** A request can need many turns of the event loop, and must not wait for a batch in each. */
  const waitForIdleTurn = () => waitForIdleLoop().then(waitForOwnTurn);

  /** Low-priority jobs queue for their idle turns, so that together they take no more time than one. */
  function waitForLowPriorityTurn() {
    // The first wait lets the previous job's batch end before the timeout starts.
    lastLowPriorityTurn = lastLowPriorityTurn.then(waitForOwnTurn).then(waitForIdleLoop);
    return lastLowPriorityTurn;
  }

  function createBatch(timeBudgetMs = DEFAULT_TIME_BUDGET_MS): Batch {
    const deadline = performance.now() + timeBudgetMs;
    const hasTime = () => performance.now() < deadline;
    return {
      hasTime,
      runSteps: runStep =>
        db.transaction(() => {
          let hasMore = runStep();
          while (hasMore && hasTime()) hasMore = runStep();
          return hasMore;
        }),
    };
  }

  /** Returns false if the server stopped before the job finished. */
  async function runUntilFinished(job: Job) {
    await waitForOwnTurn();
    while (!isStopped) {
      const hasMore = await job.runBatch(createBatch(job.timeBudgetMs));
      if (!hasMore) return true;
      await (job.isLowPriority ? waitForLowPriorityTurn() : waitForIdleTurn());
    }
    return false;
  }

  /** Runs every scheduled job to its end, in the order of scheduling. */
  async function runAll() {
    for (const { trigger } of schedules) await trigger();
  }

  /** A scheduled job then runs only when it is triggered. */
  const stopTimers = () => schedules.forEach(({ timer }) => clearInterval(timer));

  /** Runs `job` once, for a request that awaits its result or its error. */
  async function run(job: Job) {
    if (await runUntilFinished(job)) return;
    throw new Refusal(503, 'serverError', `The server stopped during the job "${job.name}".`);
  }

  return {
    run,
    runAll,
    stopTimers,

    /**
     * Runs one item of a queue, inside the batch's transaction. An item that throws is rolled back
     * and logged, so that it cannot block the items after it. Returns whether it succeeded.
     */
    tryItem(processItem: () => unknown) {
      try {
        db.transaction(processItem);
        return true;
      } catch (err) {
        // A storage error is not the item's fault, so it fails the batch, which is retried.
        if (isDiskFull(err) || !db.connection.inTransaction) throw err;
        log.error({ err }, 'job item skipped');
        return false;
      }
    },

    /** Like `run`, with one step for each of `items`. */
    runForEach<Item>(name: string, items: Iterable<Item>, processItem: (item: Item) => unknown) {
      const iterator = items[Symbol.iterator]();
      function processNextItem() {
        const { done, value } = iterator.next();
        if (!done) processItem(value);
        return !done;
      }
      return run({ name, runBatch: batch => batch.runSteps(processNextItem) });
    },

    /**
     * Runs `job` at start and every `intervalMs`. Runs never overlap, and an error is logged.
     * Returns a function that triggers a run and resolves when that run ends.
     */
    schedule(job: Job & { intervalMs: number }) {
      let latestRun = Promise.resolve();
      let isQueued = false;

      async function runQueuedJob() {
        await setImmediate();
        isQueued = false;
        await runUntilFinished(job).catch(err => log.error({ err, job: job.name }, 'job failed'));
      }

      function trigger() {
        if (!isQueued) latestRun = latestRun.then(runQueuedJob);
        isQueued = true;
        return latestRun;
      }

      schedules.push({ trigger, timer: setInterval(trigger, job.intervalMs).unref() });
      return trigger;
    },

    /** Waits for the running batches, and starts no more. */
    async stop() {
      isStopped = true;
      stopTimers();
      await runAll();
    },
  };
}
