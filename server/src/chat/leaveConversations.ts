import { chatFrames } from '@sikka/contract/chat';
import type { Context } from '../feature';

/**
 * Removes a deleted user from up to `limit` conversations that the other member can read, and
 * returns how many.
 */
export function leaveConversations({ db, live }: Context, userId: string, limit: number) {
  const rows = db.all<{ conversationId: string; partnerId: string }>(
    `UPDATE conversations SET buyerId = nullif(buyerId, :userId), sellerId = nullif(sellerId, :userId)
     WHERE buyerId = :userId AND sellerId IS NOT NULL AND lastSeq > 0
        OR sellerId = :userId AND buyerId IS NOT NULL
     RETURNING id AS conversationId, coalesce(buyerId, sellerId) AS partnerId LIMIT ${limit}`,
    { userId },
  );
  for (const { conversationId, partnerId } of rows) {
    live.send(partnerId, chatFrames.changed, { conversationId });
  }
  return rows.length;
}
