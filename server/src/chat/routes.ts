import { chatEndpoints } from '@sikka/contract/chat';
import type { UserRow } from '../accounts/userRow';
import type { Context } from '../feature';
import { pageOf } from '../http/paging';
import { route } from '../http/route';
import type { Blocks } from './blocks';
import type { Conversations } from './conversations';
import { listConversations } from './listConversations';
import { conversationPresenter, presentMessages } from './present';
import type { Transitions } from './proposals/transitions';
import type { Membership, MessageRow } from './rows';

export function chatRoutes(
  context: Context,
  conversations: Conversations,
  blocks: Blocks,
  transitions: Transitions,
) {
  const { db, users } = context;
  const presentOne = (row: Membership, reader: UserRow) =>
    conversationPresenter(context, [row], reader)(row);

  function announceBlockChange(blockerId: string, blockedId: string) {
    conversations.announceChange({ userId: blockerId, partnerId: blockedId });
    const mailbox = users.find(blockedId)?.mailbox;
    for (const { id } of mailbox ? users.listByMailbox(mailbox) : []) {
      conversations.announceChange({ userId: id, partnerId: blockerId });
    }
  }

  return [
    route(chatEndpoints.start, ({ user, body }) =>
      presentOne(conversations.start(body.adId, user), user),
    ),
    route(chatEndpoints.get, ({ user, params }) =>
      presentOne(conversations.getMembership(params.id, user.id), user),
    ),

    route(chatEndpoints.list, call => listConversations(context, call)),
    route(chatEndpoints.update, ({ user, params, body }) => {
      db.transaction(() => conversations.setArchived(params.id, user.id, body.archived));
      return presentOne(conversations.getMembership(params.id, user.id), user);
    }),

    route(chatEndpoints.messages, ({ user, params, query }) => {
      const { id, lastSeq } = conversations.getMembership(params.id, user.id);
      return pageOf(query, {
        total: lastSeq,
        // With no gaps in seq, a far page is found by subtraction rather than by skipping rows.
        rows: ({ after, limit, offset }) =>
          db.all<MessageRow>(
            'SELECT * FROM messages WHERE conversationId = ? AND seq < ? ORDER BY seq DESC LIMIT ?',
            [id, Math.min(after, lastSeq + 1) - offset, limit],
          ),
        keyOf: row => row.seq,
        present: rows => presentMessages(context, rows, user.id),
      });
    }),

    route(chatEndpoints.attachments, ({ user, params, query }) => {
      const rows = db.all<MessageRow>(
        `SELECT * FROM messages
         WHERE conversationId = ? AND seq IN (SELECT value FROM json_each(?)) ORDER BY seq`,
        conversations.getMembership(params.id, user.id).id,
        JSON.stringify(query.seqs),
      );
      return { items: presentMessages(context, rows, user.id) };
    }),

    route(chatEndpoints.blocks, ({ user, query }) => blocks.page(user.id, query)),
    route(chatEndpoints.block, ({ user, params }) => {
      db.transaction(() => {
        blocks.add(user.id, params.userId);
        transitions.closeBetween(user.id, params.userId);
      });
      announceBlockChange(user.id, params.userId);
    }),
    route(chatEndpoints.unblock, ({ user, params }) => {
      db.transaction(() => blocks.lift(user.id, params.userId));
      announceBlockChange(user.id, params.userId);
    }),
  ];
}
