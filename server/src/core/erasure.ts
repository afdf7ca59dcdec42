import type { Db } from './db';

export const ERASURE_BATCH_SIZE = 500;

/** Erases one batch of a deleted user's rows, in a transaction. Returns whether more may remain. */
type EraseBatch = (userId: string) => boolean;

/** A feature's part in deleting an account. A few rows need none: their foreign key cascades. */
export interface AccountErasure {
  /** Rows that other users could see. They are erased before the reply. */
  eraseVisibleRows?: EraseBatch;
  /** Rows that can be too many to wait for. `existing_users` hides them in the meantime. */
  eraseDeferredRows?: EraseBatch;
}

/** Each of `statements` takes `:userId`, and must leave no row that it would match again. */
export const createEraser =
  (db: Db, statements: string[]): EraseBatch =>
  userId =>
    statements.some(sql => {
      const { changes } = db.run(`${sql} LIMIT ${ERASURE_BATCH_SIZE}`, { userId });
      return changes === ERASURE_BATCH_SIZE;
    });
