import type { PageQuery } from '@sikka/contract/endpoint';
import { hasBlockedMailbox } from '../accounts/hasBlockedMailbox';
import type { UserRow } from '../accounts/userRow';
import { visibleSeller } from '../accounts/visibleSeller';
import { Refusal } from '../core/errors';
import type { Context } from '../feature';
import { pageOf } from '../http/paging';

export type Blocks = ReturnType<typeof createBlocks>;

export function createBlocks(context: Context) {
  const { db, users } = context;
  const has = (blockerId: string, blockedId: string) =>
    db.number('SELECT 1 FROM blocks WHERE blockerId = ? AND blockedId = ?', blockerId, blockedId);

  return {
    add(blockerId: string, blockedId: string) {
      if (blockerId === blockedId)
        throw new Refusal(400, 'blockSelf', 'You cannot block yourself.');
      const pair = [blockerId, blockedId];
      const isPartner = db.get(
        'SELECT 1 FROM memberships WHERE userId = ? AND partnerId = ?',
        pair,
      );
      // The block list shows profiles, so it must not accept one that is hidden from the blocker.
      if (!isPartner) visibleSeller(context, blockedId, undefined);
      db.run('INSERT OR IGNORE INTO blocks (blockerId, blockedId) VALUES (?, ?)', pair);
    },

    lift(blockerId: string, blockedId: string) {
      const { changes } = db.run(
        'DELETE FROM blocks WHERE blockerId = ? AND blockedId = ?',
        blockerId,
        blockedId,
      );
      const mailbox = changes > 0 && users.find(blockedId)?.mailbox;
      if (!mailbox) return;
      db.run(
        'DELETE FROM retained_blocks WHERE blockerId = ? AND mailboxHash = ?',
        blockerId,
        users.hashMailbox(mailbox),
      );
    },

    /** A block also keeps the blocker from writing to the blocked account, which cannot answer. */
    requireNone(author: Pick<UserRow, 'id' | 'mailbox'>, recipientId: string) {
      if (hasBlockedMailbox(context, recipientId, author.mailbox)) {
        throw new Refusal(403, 'blocked', 'This person does not take messages from you.');
      }
      if (has(author.id, recipientId)) {
        throw new Refusal(403, 'blockedByYou', 'Lift your block to write to this person.');
      }
    },

    page: (blockerId: string, query: PageQuery) =>
      pageOf(query, {
        total: db.number('SELECT count(*) FROM blocks WHERE blockerId = ?', blockerId),
        rows: window =>
          db.all<UserRow & { num: number }>(
            `SELECT num, users.* FROM blocks JOIN existing_users AS users ON users.id = blockedId
             WHERE blockerId = :blockerId
               AND num < :after ORDER BY num DESC LIMIT :limit OFFSET :offset`,
            { blockerId, ...window },
          ),
        keyOf: row => row.num,
        present: rows => rows.map(users.toPublic),
      }),
  };
}
