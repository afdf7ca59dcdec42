import { RETAINED_BLOCK_DAYS } from '@sikka/contract/chat';
import { DAY, HOUR } from '@sikka/contract/time';
import { onEvent } from '../core/events';
import type { Context } from '../feature';

/**
 * Keeps the blocks of a deleted account, so that signing up again does not lift them. They expire
 * because the blocker's list no longer shows them. Returns the listener.
 */
export function retainBlocks({ db, jobs, users, now }: Context) {
  jobs.schedule({
    name: 'delete expired blocks of deleted accounts',
    intervalMs: HOUR,
    runBatch: () =>
      db.run('DELETE FROM retained_blocks WHERE expiresAt <= ? LIMIT 100', now()).changes > 0,
  });

  return onEvent('accountDeleted', ({ user }) => {
    db.run('REPLACE INTO retained_blocks SELECT blockerId, ?, ? FROM blocks WHERE blockedId = ?', [
      users.hashMailbox(user.mailbox),
      now() + RETAINED_BLOCK_DAYS * DAY,
      user.id,
    ]);
  });
}
