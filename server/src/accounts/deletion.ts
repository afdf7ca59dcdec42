import { MINUTE, SECOND } from '@sikka/contract/time';
import { setTimeout as sleep } from 'node:timers/promises';
import { eraseChatBatch } from '../chat/erasure';
import { runBatches } from '../core/runBatches';
import type { Context } from '../feature';
import type { UserRow } from './userRow';
import { createWalTruncation } from './walTruncation';

const ADS_PER_BATCH = 50;
const ROWS_PER_BATCH = 500;
/** Counted from the start of the deletion. Files that remain are erased after the reply. */
const FILE_ERASURE_TIMEOUT_MS = 2 * SECOND;

/** The cascades from `users` that can reach too many rows for one transaction. */
const LARGE_CASCADES = [
  'DELETE FROM media WHERE ownerId = ?',
  'DELETE FROM follows WHERE sellerId = ?',
  'DELETE FROM reviews WHERE sellerId = ?',
  'DELETE FROM cases WHERE ownerId = ?',
  'DELETE FROM notifications WHERE senderId = ?',
];

/** Returns a function that deletes an account in short transactions, which a restart resumes. */
export function createAccountDeletion(context: Context) {
  const { db, chores, users, sessions, ads, media } = context;
  const truncateWal = createWalTruncation(context);

  /** Returns whether more remains. The user's row goes last, once no other step finds a row. */
  function eraseBatch(userId: string) {
    const hasErasedRows =
      ads.removeBySeller(userId, ADS_PER_BATCH) > 0 ||
      eraseChatBatch(context, userId, ROWS_PER_BATCH) ||
      LARGE_CASCADES.some(sql => db.run(`${sql} LIMIT ${ROWS_PER_BATCH}`, userId).changes > 0);
    if (!hasErasedRows) users.remove(userId);
    return hasErasedRows;
  }

  async function eraseAccount(userId: string) {
    const timeout = sleep(FILE_ERASURE_TIMEOUT_MS, undefined, { ref: false });
    await runBatches(context, () => eraseBatch(userId));
    await Promise.race([media.sweep(), timeout]);
    await truncateWal();
  }

  chores.every(MINUTE, 'resume account deletions', async () => {
    for (const userId of db.column<string>('SELECT userId FROM account_deletions')) {
      await eraseAccount(userId);
    }
  });

  return function deleteAccount(user: UserRow) {
    db.transaction(() => {
      db.run('INSERT INTO account_deletions VALUES (?)', user.id);
      sessions.endAll(user.id);
      users.releaseEmail(user);
    });
    return eraseAccount(user.id);
  };
}
