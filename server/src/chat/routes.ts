import { chatEndpoints, type ConversationFilter } from '@sikka/contract/chat';
import type { UserRow } from '../accounts/userRow';
import type { Context } from '../feature';
import { pageOf } from '../http/paging';
import { route } from '../http/route';
import type { Blocks } from './blocks';
import type { Conversations } from './conversations';
import { conversationPresenter, presentMessages } from './present';
import type { Membership, MessageRow } from './rows';

const filterConditions: Record<ConversationFilter, string> = {
  all: 'TRUE',
  buying: `side = 'buyer'`,
  selling: `side = 'seller'`,
  unread: 'unreadCount > 0',
};

export function chatRoutes(context: Context, conversations: Conversations, blocks: Blocks) {
  const { db } = context;
  const presentOne = (row: Membership, reader: UserRow) =>
    conversationPresenter(context, [row], reader)(row);

  return [
    route(chatEndpoints.start, ({ user, body }) =>
      presentOne(conversations.start(body.adId, user), user),
    ),
    route(chatEndpoints.get, ({ user, params }) =>
      presentOne(conversations.getMembership(params.id, user.id), user),
    ),

    route(chatEndpoints.list, ({ user, query }) => {
      const adCondition = query.adId ? 'adId = :adId' : 'TRUE';
      const source = `memberships
        WHERE userId = :userId AND ${filterConditions[query.filter]} AND ${adCondition}`;
      const params = { userId: user.id, adId: query.adId };
      return pageOf(query, {
        total: db.number(`SELECT count(*) FROM ${source}`, params),
        rows: window =>
          db.all<Membership>(
            `SELECT * FROM ${source} AND recency < :after
             ORDER BY recency DESC LIMIT :limit OFFSET :offset`,
            { ...params, ...window },
          ),
        keyOf: row => row.recency,
        present: rows => rows.map(conversationPresenter(context, rows, user)),
      });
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
      blocks.add(user.id, params.userId);
      conversations.announceChange({ userId: user.id, partnerId: params.userId });
    }),
    route(chatEndpoints.unblock, ({ user, params }) => {
      blocks.lift(user.id, params.userId);
      conversations.announceChange({ userId: user.id, partnerId: params.userId });
    }),
  ];
}
