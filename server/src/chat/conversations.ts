import { chatFrames } from '@sikka/contract/chat';
import { DAY } from '@sikka/contract/time';
import { randomUUID } from 'node:crypto';
import type { UserRow } from '../accounts/userRow';
import { LimitRefusal, notFound, Refusal } from '../core/errors';
import { createDistinctQuota } from '../core/quota';
import type { Context } from '../feature';
import type { Blocks } from './blocks';
import type { Membership, MemberState } from './rows';

const MAX_UNREAD_LISTED = 500;
const NEW_CONVERSATION_RATE = { limit: 100, windowMs: DAY };

export type Conversations = ReturnType<typeof createConversations>;

export function createConversations(context: Context, blocks: Blocks) {
  const { db, ads, live, events, now } = context;
  const startQuota = createDistinctQuota(context, NEW_CONVERSATION_RATE);
  let recency = db.number('SELECT max(recency) FROM conversations');

  /** The one rule for who may read a conversation or write to it. */
  function createMembershipLookup<Row>(columns: string) {
    const sql = `SELECT ${columns} FROM memberships WHERE id = ? AND userId = ?`;
    return (id: string, userId: string) => {
      const row = db.get<Row>(sql, id, userId);
      if (!row) throw notFound('conversation');
      return row;
    };
  }

  const getMembership = createMembershipLookup<Membership>('*');
  // This runs for every frame. Converting a whole row to an object costs more than finding it.
  const getMemberState = createMembershipLookup<MemberState>(
    'side, partnerId, lastSeq, readSeq, partnerReadSeq',
  );

  // This runs for every message. Unlike the view, it reads nothing but the two indexes.
  const unreadTotal = (userId: string) =>
    db.number(
      `SELECT (SELECT total(buyerUnread) FROM conversations WHERE buyerId = ?)
            + (SELECT total(sellerUnread) FROM conversations WHERE sellerId = ?)`,
      userId,
      userId,
    );

  const tellUnread = (
    userId: string,
    conversation: Pick<Membership, 'id' | 'readSeq' | 'unreadCount'>,
  ) => live.send(userId, chatFrames.unread, { total: unreadTotal(userId), conversation });

  function sendChangedFrames(condition: string, params: object) {
    const members = db.all<Pick<Membership, 'id' | 'userId'>>(
      `SELECT id, userId FROM memberships WHERE ${condition}`,
      params,
    );
    for (const { id, userId } of members) {
      live.send(userId, chatFrames.changed, { conversationId: id });
    }
  }

  const countReceived = (id: string, userId: string, afterSeq: number, upToSeq: number) =>
    db.number(
      `SELECT count(*) FROM messages
       WHERE conversationId = ? AND seq > ? AND seq <= ? AND authorId IS NOT ?
         AND proposalEvent IS NOT 'autoDeclined'`,
      [id, afterSeq, upToSeq, userId],
    );

  function markRead(id: string, userId: string, upToSeq: number) {
    const { side, partnerId, lastSeq, readSeq } = getMemberState(id, userId);
    const seq = Math.min(upToSeq, lastSeq);
    if (seq <= readSeq) return;
    // Counting the rest instead would cost each receipt as much as the whole conversation.
    const newlyReadCount = countReceived(id, userId, readSeq, seq);
    const unreadCount = db.number(
      `UPDATE conversations SET ${side}ReadSeq = :seq,
         ${side}Unread = max(0, ${side}Unread - :newlyReadCount)
       WHERE id = :id RETURNING ${side}Unread`,
      { id, seq, newlyReadCount },
    );
    tellUnread(userId, { id, readSeq: seq, unreadCount });
    if (partnerId) live.send(partnerId, chatFrames.seen, { conversationId: id, seq });
    events.emit('conversationRead', { conversationId: id, userId });
  }

  return {
    getMembership,
    getMemberState,
    unreadTotal,

    listUnread: (userId: string) =>
      db.all<Pick<Membership, 'id' | 'readSeq' | 'unreadCount'>>(
        `SELECT id, readSeq, unreadCount FROM memberships
         WHERE userId = ? AND unreadCount > 0 ORDER BY recency DESC LIMIT ${MAX_UNREAD_LISTED}`,
        userId,
      ),

    start(adId: string, buyer: UserRow) {
      const ad = ads.visible(adId, buyer);
      const [known] = db.column<string>(
        'SELECT id FROM conversations WHERE adId = ? AND buyerId = ?',
        adId,
        buyer.id,
      );
      if (known) return getMembership(known, buyer.id);

      if (ad.sellerId === buyer.id) throw new Refusal(400, 'chatWithSelf', 'This is your own ad.');
      if (ad.status !== 'active') {
        throw new Refusal(409, 'adClosed', 'Only an active ad starts new conversations.');
      }
      blocks.requireNone(buyer, ad.sellerId);
      const retryAfterMs = startQuota.consume(buyer.mailbox, adId);
      if (retryAfterMs > 0) {
        const message = 'The daily allowance of new conversations is used up.';
        throw new LimitRefusal(retryAfterMs, 'tooManyConversations', message);
      }
      const id = randomUUID();
      db.run(
        `INSERT INTO conversations (id, adId, adKind, buyerId, sellerId, recency, createdAt)
         VALUES (?, ?, ?, ?, ?, ?, ?)`,
        [id, adId, ad.kind, buyer.id, ad.sellerId, ++recency, now()],
      );
      return getMembership(id, buyer.id);
    },

    /** Counts one more message from this member, which the recipient has yet to read. */
    advance(id: string, { side, partnerReadSeq }: MemberState, recipientId: string) {
      const unread = side === 'buyer' ? 'sellerUnread' : 'buyerUnread';
      db.run(
        `UPDATE conversations SET lastSeq = lastSeq + 1, ${unread} = ${unread} + 1, recency = ?
         WHERE id = ?`,
        ++recency,
        id,
      );
      if (!live.isConnected(recipientId)) return;
      const unreadCount = db.number(`SELECT ${unread} FROM conversations WHERE id = ?`, id);
      tellUnread(recipientId, { id, readSeq: partnerReadSeq, unreadCount });
    },

    /** Counts a buyer's message that is neither unread for the seller nor restores their archive. */
    advanceSilently: (id: string) =>
      db.run(
        `UPDATE conversations SET lastSeq = lastSeq + 1, recency = ?,
           sellerArchivedSeq = iif(sellerArchivedSeq IS lastSeq, lastSeq + 1, NULL)
         WHERE id = ?`,
        [++recency, id],
      ),

    markRead,

    /** A hidden partner's messages do not count as unread until the partner is restored. */
    recountUnread({ id, side, userId, readSeq, lastSeq }: Membership, isPartnerHidden: boolean) {
      const unreadCount = isPartnerHidden ? 0 : countReceived(id, userId, readSeq, lastSeq);
      db.run(`UPDATE conversations SET ${side}Unread = ? WHERE id = ?`, unreadCount, id);
      if (live.isConnected(userId)) tellUnread(userId, { id, readSeq, unreadCount });
      if (isPartnerHidden) events.emit('conversationRead', { conversationId: id, userId });
    },

    setArchived(id: string, userId: string, isArchived: boolean) {
      const { side, lastSeq } = getMemberState(id, userId);
      // Otherwise the unread badge would count messages that no list shows.
      if (isArchived) markRead(id, userId, lastSeq);
      const archivedSeq = isArchived ? lastSeq : null;
      db.run(`UPDATE conversations SET ${side}ArchivedSeq = ? WHERE id = ?`, archivedSeq, id);
      live.send(userId, chatFrames.changed, { conversationId: id });
    },

    /** Tells each member whose view matches that their conversation has changed. */
    announceChange(match: Partial<Pick<Membership, 'id' | 'userId' | 'partnerId'>>) {
      // A unary plus keeps SQLite to the first column's index: the user's chats, not the partner's.
      const condition = Object.keys(match)
        .map(column => `${column} = :${column}`)
        .join(' AND +');
      sendChangedFrames(condition, match);
    },

    announceAdChanges: (adIds: string[]) =>
      sendChangedFrames('adId IN (SELECT value FROM json_each(:adIds))', {
        adIds: JSON.stringify(adIds),
      }),
  };
}
