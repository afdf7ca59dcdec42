import type { Db } from '../core/db';

/** Work that does not fit waits for the next turn, so that a burst cannot stall other requests. */
const TIME_BUDGET_MS = 40;

interface Job {
  work(): void;
  resolve(): void;
  reject(error: unknown): void;
}

/**
 * Gathers the work of one turn of the event loop into one transaction, so that the disk is waited
 * for once. Jobs run in the order given, and one that throws undoes only itself.
 */
export function createGroupCommit(db: Db) {
  const waiting: Job[] = [];

  function runInSavepoint(job: Job) {
    try {
      db.transaction(job.work);
    } catch (error) {
      // A full or failing disk makes SQLite abandon the whole transaction.
      if (!db.connection.inTransaction) throw error;
      job.reject(error);
    }
  }

  function commitNextGroup() {
    if (waiting.length === 0) return;
    const deadline = performance.now() + TIME_BUDGET_MS;
    let startedCount = 0;
    try {
      db.transaction(() => {
        for (const job of waiting) {
          startedCount++;
          runInSavepoint(job);
          if (performance.now() > deadline) break;
        }
      });
      waiting.splice(0, startedCount).forEach(job => job.resolve());
    } catch (error) {
      // Later jobs fail too, or a sender's messages could be stored out of order.
      waiting.splice(0).forEach(job => job.reject(error));
    }
    if (waiting.length > 0) setImmediate(commitNextGroup);
  }

  return {
    flush() {
      while (waiting.length > 0) commitNextGroup();
    },
    run: (work: () => void) =>
      new Promise<void>((resolve, reject) => {
        if (waiting.push({ work, resolve, reject }) === 1) setImmediate(commitNextGroup);
      }),
  };
}
