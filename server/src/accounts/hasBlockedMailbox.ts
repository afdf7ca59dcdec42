import type { Db } from '../core/db';
import type { Users } from './users';

/**
 * Whether `blockerId` has blocked any account of `mailbox`. Only that mailbox may see the effects:
 * they would tell the blocker which accounts share it.
 */
export function hasBlockedMailbox(
  { db, users }: { db: Db; users: Users },
  blockerId: string,
  mailbox: string,
) {
  // Every message is checked, so the mailbox is hashed only if the blocker has a retained block.
  const candidates = db.column<string>(
    `SELECT mailbox FROM users CROSS JOIN blocks ON blockerId = ? AND blockedId = id WHERE mailbox = ?
     UNION ALL SELECT mailboxHash FROM retained_blocks WHERE blockerId = ?`,
    [blockerId, mailbox, blockerId],
  );
  if (candidates.length === 0) return false;
  return candidates.includes(mailbox) || candidates.includes(users.hashMailbox(mailbox));
}
