import type { chatEndpoints, ConversationFilter } from '@sikka/contract/chat';
import type { Context } from '../feature';
import { pageOf } from '../http/paging';
import type { Call } from '../http/route';
import { conversationPresenter } from './present';
import { IS_CURRENT } from './proposals/proposalRow';
import type { Membership } from './rows';
import { searchConversations } from './searchConversations';

const filterConditions: Record<ConversationFilter, string> = {
  all: 'TRUE',
  buying: `side = 'buyer'`,
  selling: `side = 'seller'`,
  unread: 'unreadCount > 0',
  archived: 'isArchived',
};

const selectCurrentOffer = (expression: string) => `(SELECT ${expression} FROM proposals
  WHERE conversationId = memberships.id AND kind = 'offer' AND ${IS_CURRENT})`;

/** Each adds a `sortKey` column, which is highest for the first row. */
const sortQueries = {
  latest: (source: string) => `SELECT *, recency AS sortKey FROM ${source}`,
  offer: (source: string) => `
    SELECT *, row_number() OVER (ORDER BY adRecency, isAccepted, offerAed, recency) AS sortKey
    FROM (
      SELECT *, max(recency) OVER (PARTITION BY adId) AS adRecency,
        ${selectCurrentOffer(`status = 'accepted'`)} AS isAccepted,
        ${selectCurrentOffer('amountAed')} AS offerAed
      FROM ${source})`,
};

export async function listConversations(context: Context, call: Call<typeof chatEndpoints.list>) {
  const { db, now } = context;
  const { user, query } = call;
  const { filter, adId, q, sort } = query;

  const conditions = ['userId = :userId', filterConditions[filter]];
  if (adId) conditions.push('adId = :adId');
  if (q) conditions.push('id IN (SELECT value FROM json_each(:matchingIds))');
  if (!adId && !q && filter !== 'archived') conditions.push('NOT isArchived');
  const source = `memberships WHERE ${conditions.join(' AND ')}`;
  const matchingIds = q && JSON.stringify(await searchConversations(context, user, q));
  const params = { userId: user.id, adId, matchingIds, now: now() };

  return pageOf(query, {
    total: db.number(`SELECT count(*) FROM ${source}`, params),
    rows: window =>
      db.all<Membership & { sortKey: number }>(
        `SELECT * FROM (${sortQueries[sort](source)})
         WHERE sortKey < :after ORDER BY sortKey DESC LIMIT :limit OFFSET :offset`,
        { ...params, ...window },
      ),
    keyOf: row => row.sortKey,
    present: rows => rows.map(conversationPresenter(context, rows, user)),
  });
}
