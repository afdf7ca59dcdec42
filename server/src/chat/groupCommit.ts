import type { Db } from '../core/db';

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

  function flush() {
    const jobs = waiting.splice(0);
    if (jobs.length === 0) return;
    try {
      db.transaction(() => jobs.forEach(runInSavepoint));
      jobs.forEach(job => job.resolve());
    } catch (error) {
      jobs.forEach(job => job.reject(error));
    }
  }

  return {
    flush,
    run: (work: () => void) =>
      new Promise<void>((resolve, reject) => {
        if (waiting.push({ work, resolve, reject }) === 1) setImmediate(flush);
      }),
  };
}
