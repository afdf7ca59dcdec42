import { MINUTE, SECOND } from '@sikka/contract/time';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Core } from '../core/core';
import type { AccountErasure } from '../core/erasure';
import type { Context } from '../feature';
import { addTombstone, applyPendingTombstones } from './tombstones';
import type { UserRow } from './userRow';
import { createWalTruncation } from './walTruncation';

/** Keeps the reply within the app's request timeout. Remaining files are erased after it. */
const FILE_ERASURE_TIMEOUT_MS = 2 * SECOND;

export type AccountDeletion = ReturnType<typeof createAccountDeletion>;

/** Deletes accounts in short transactions, which a restart resumes. */
export function createAccountDeletion(core: Core & Pick<Context, 'users' | 'sessions' | 'media'>) {
  const { db, jobs, users, sessions, media } = core;
  const erasures: AccountErasure[] = [];

  const eraseVisibleBatch = (userId: string) =>
    db.transaction(() => erasures.some(erasure => erasure.eraseVisibleRows?.(userId)));

  /** Returns whether more remains. The last batch deletes the user's row and all that cascades. */
  const eraseNextBatch = (userId: string) =>
    db.transaction(() => {
      const hasMore =
        eraseVisibleBatch(userId) || erasures.some(erasure => erasure.eraseDeferredRows?.(userId));
      if (!hasMore) db.run('DELETE FROM users WHERE id = ?', userId);
      return hasMore;
    });

  const triggerErasure = jobs.schedule({
    name: 'erase deleted accounts',
    intervalMs: MINUTE,
    async runBatch() {
      const [userId] = db.column<string>('SELECT id FROM users WHERE deletedAt > 0 LIMIT 1');
      if (!userId) return false;
      if (!eraseNextBatch(userId)) {
        await truncateWal();
        void media.sweep();
      }
      return true;
    },
  });
  const truncateWal = createWalTruncation(core);

  async function deleteAccount(user: UserRow) {
    db.transaction(() => {
      sessions.endAll(user.id);
      users.markDeleted(user);
      addTombstone(db, user);
    });
    await jobs.run({ name: 'erase visible rows', runBatch: () => eraseVisibleBatch(user.id) });

    if (eraseNextBatch(user.id)) {
      void triggerErasure();
      return;
    }
    await Promise.race([media.sweep(), sleep(FILE_ERASURE_TIMEOUT_MS, undefined, { ref: false })]);
    await truncateWal();
  }

  return {
    addErasure: (erasure: AccountErasure) => erasures.push(erasure),
    deleteAccount,
    deleteRevivedAccounts: () => applyPendingTombstones(db, deleteAccount),
  };
}
