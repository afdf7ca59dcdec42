import type { Db } from '../core/db';
import type { Users } from './users';

/**
 * Whether `blockerId` has blocked any account of `mailbox`. Only that mailbox may see the effects:
 * they would tell the blocker which accounts share it.
 */
export const hasBlockedMailbox = (
  { db, users }: { db: Db; users: Users },
  blockerId: string,
  mailbox: string,
) =>
  db.number(
    `SELECT 1 FROM users CROSS JOIN blocks ON blockerId = ? AND blockedId = id WHERE mailbox = ?
     UNION ALL SELECT 1 FROM retained_blocks WHERE blockerId = ? AND mailboxHash = ?`,
    [blockerId, mailbox, blockerId, users.hashMailbox(mailbox)],
  ) === 1;
