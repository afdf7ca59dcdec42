import { chatFrames } from '@sikka/contract/chat';
import type { Context } from '../feature';

const IS_MEMBER = '(buyerId = :userId OR sellerId = :userId)';

const LEAVE_CONVERSATIONS = `UPDATE conversations
  SET buyerId = nullif(buyerId, :userId), sellerId = nullif(sellerId, :userId)
  WHERE ${IS_MEMBER} AND buyerId IS NOT NULL AND sellerId IS NOT NULL
    AND (lastSeq > 0 OR sellerId = :userId)
  RETURNING id AS conversationId, coalesce(buyerId, sellerId) AS partnerId`;

// These run after LEAVE_CONVERSATIONS, so they match only what no other member can read.
const DELETE_MESSAGES = `DELETE FROM messages
  WHERE conversationId IN (SELECT id FROM conversations WHERE ${IS_MEMBER})`;
const DELETE_CONVERSATIONS = `DELETE FROM conversations WHERE ${IS_MEMBER}`;

/**
 * Removes a user from their conversations, and deletes those that no other member can read.
 * Changes up to `limit` rows, and returns whether it found any.
 */
export function eraseChatBatch({ db, live }: Context, userId: string, limit: number) {
  const changeRows = (sql: string) => db.run(`${sql} LIMIT ${limit}`, { userId }).changes > 0;

  function leaveConversations() {
    const rows = db.all<{ conversationId: string; partnerId: string }>(
      `${LEAVE_CONVERSATIONS} LIMIT ${limit}`,
      { userId },
    );
    for (const { conversationId, partnerId } of rows) {
      live.send(partnerId, chatFrames.changed, { conversationId });
    }
    return rows.length > 0;
  }

  return leaveConversations() || changeRows(DELETE_MESSAGES) || changeRows(DELETE_CONVERSATIONS);
}
