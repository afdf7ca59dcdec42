import { RETAINED_CASE_DAYS } from '@sikka/contract/reports';
import { DAY, HOUR } from '@sikka/contract/time';
import { onEvent } from '../core/events';
import type { Context } from '../feature';

/** Keeps a deleted account's open cases, and links them to any other account of its mailbox. */
export function retainOpenCases({ db, jobs, users, now }: Context) {
  jobs.schedule({
    name: 'delete expired cases of deleted accounts',
    intervalMs: HOUR,
    runBatch: () =>
      db.run(
        'DELETE FROM cases WHERE ownerDeletedAt <= ? LIMIT 100',
        now() - RETAINED_CASE_DAYS * DAY,
      ).changes > 0,
  });

  return [
    onEvent('accountDeleted', ({ user }) => {
      const [otherAccount] = users.listByMailbox(user.mailbox);
      db.run(
        `UPDATE cases SET ownerId = ?, mailboxHash = ?, ownerDeletedAt = coalesce(ownerDeletedAt, ?)
         WHERE ownerId = ? AND +status = 'open' AND targetType != 'reviewBurst'`,
        [otherAccount?.id ?? null, users.hashMailbox(user.mailbox), now(), user.id],
      );
    }),
    onEvent('accountCreated', ({ user }) => {
      db.run('UPDATE cases SET ownerId = ? WHERE mailboxHash = ? AND +ownerId IS NULL', [
        user.id,
        users.hashMailbox(user.mailbox),
      ]);
    }),
  ];
}
