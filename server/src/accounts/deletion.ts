import { MINUTE, SECOND } from '@sikka/contract/time';
import { setTimeout as sleep } from 'node:timers/promises';
import { leaveConversations } from '../chat/leaveConversations';
import { runBatches } from '../core/runBatches';
import type { Context } from '../feature';
import type { UserRow } from './userRow';
import { createWalTruncation } from './walTruncation';

const ADS_PER_BATCH = 200;
const ROWS_PER_BATCH = 500;
/** Keeps the reply within the app's request timeout. Remaining files are erased after it. */
const FILE_ERASURE_TIMEOUT_MS = 2 * SECOND;

/** Rows that other users could see. They are erased before the reply. */
const VISIBLE_ROW_STATEMENTS = [
  'DELETE FROM reviews WHERE sellerId = :userId',
  'DELETE FROM blocks WHERE blockedId = :userId',
  'DELETE FROM notifications WHERE senderId = :userId',
  'DELETE FROM cases WHERE ownerId = :userId',
  `UPDATE reports SET reporterId = NULL, note = '' WHERE reporterId = :userId`,
  'UPDATE decisions SET moderatorId = NULL WHERE moderatorId = :userId',
];

/** Rows that can be too many to wait for. No route shows them as the user's in the meantime. */
const DEFERRED_ROW_STATEMENTS = [
  // The conversations that the user has not left have no other reader.
  `DELETE FROM messages
   WHERE conversationId IN (SELECT id FROM memberships WHERE userId = :userId)`,
  'DELETE FROM conversations WHERE buyerId = :userId OR sellerId = :userId',
  `UPDATE messages SET authorId = NULL, mediaKey = NULL, lat = NULL, lng = NULL
   WHERE authorId = :userId`,
  'DELETE FROM media WHERE ownerId = :userId',
  'DELETE FROM follows WHERE sellerId = :userId',
];

/** Returns a function that deletes an account in short transactions, which a restart resumes. */
export function createAccountDeletion(context: Context) {
  const { db, chores, users, sessions, ads, media } = context;
  const truncateWal = createWalTruncation(context);

  /** Stops at the first statement that fills a batch, and returns whether one did. */
  const runStatements = (statements: string[], userId: string) =>
    statements.some(
      sql => db.run(`${sql} LIMIT ${ROWS_PER_BATCH}`, { userId }).changes === ROWS_PER_BATCH,
    );

  /** Returns whether more remains. The last batch anonymises the user's row. */
  function eraseVisibleBatch(userId: string) {
    const hasMore =
      ads.removeBySeller(userId, ADS_PER_BATCH) > 0 ||
      leaveConversations(context, userId, ROWS_PER_BATCH) > 0 ||
      runStatements(VISIBLE_ROW_STATEMENTS, userId);
    if (!hasMore) users.anonymise(userId);
    return hasMore;
  }

  /** Returns whether more remains. The last batch deletes the user's row and all that cascades. */
  function eraseNextBatch(userId: string) {
    const hasMore = eraseVisibleBatch(userId) || runStatements(DEFERRED_ROW_STATEMENTS, userId);
    if (!hasMore) db.run('DELETE FROM users WHERE id = ?', userId);
    return hasMore;
  }

  const finishDeletions = chores.every(MINUTE, 'finish account deletions', async () => {
    for (const userId of db.column<string>('SELECT userId FROM account_deletions')) {
      await runBatches(context, () => eraseNextBatch(userId));
      await truncateWal();
      void media.sweep();
    }
  });

  return async function deleteAccount(user: UserRow) {
    db.transaction(() => {
      db.run('INSERT OR IGNORE INTO account_deletions VALUES (?)', user.id);
      sessions.endAll(user.id);
      users.releaseEmail(user);
    });
    await runBatches(context, () => eraseVisibleBatch(user.id));

    const hasMore = db.transaction(() => eraseNextBatch(user.id));
    if (hasMore) {
      void finishDeletions();
      return;
    }
    await Promise.race([media.sweep(), sleep(FILE_ERASURE_TIMEOUT_MS, undefined, { ref: false })]);
    await truncateWal();
  };
}
