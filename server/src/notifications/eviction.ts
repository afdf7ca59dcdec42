import type { Db } from '../core/db';

const MAX_INBOX_SIZE = 300;
/** Kept whatever their importance, so that an inbox full of unread chats still takes other kinds. */
const RECENT_COUNT = 50;

/**
 * Evicts read notifications first, then unimportant ones, oldest first. One with a queued push
 * stays until that is sent.
 */
export function trimInbox(db: Db, userId: string) {
  const size = db.number('SELECT count(*) FROM notifications WHERE userId = ?', userId);
  if (size <= MAX_INBOX_SIZE) return;
  db.run(
    `DELETE FROM notifications AS evicted
     WHERE num IN (
       SELECT num FROM notifications
       WHERE userId = :userId AND num <= (
         SELECT num FROM notifications WHERE userId = :userId
         ORDER BY num DESC LIMIT 1 OFFSET ${RECENT_COUNT})
       ORDER BY isRead, isImportant DESC, num DESC
       LIMIT -1 OFFSET ${MAX_INBOX_SIZE - RECENT_COUNT})
     AND NOT EXISTS (
       SELECT 1 FROM deliveries WHERE notificationNum = evicted.num AND token IS NOT NULL)`,
    { userId },
  );
}
