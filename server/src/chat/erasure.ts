import { chatFrames } from '@sikka/contract/chat';
import { createEraser, ERASURE_BATCH_SIZE, type AccountErasure } from '../core/erasure';
import type { Context } from '../feature';
import type { Transitions } from './proposals/transitions';

export function createChatErasure({ db, live }: Context, transitions: Transitions): AccountErasure {
  const eraseBlocks = createEraser(db, ['DELETE FROM blocks WHERE blockedId = :userId']);
  const deleteProposals = createEraser(db, [
    'DELETE FROM proposals WHERE conversationId IN (SELECT id FROM memberships WHERE userId = :userId)',
  ]);

  function eraseProposals(userId: string) {
    // Releases the ads that the user has reserved.
    transitions.closeForBuyer(userId);
    return deleteProposals(userId);
  }

  /** Removes the user from a batch of the conversations that the other member can read. */
  function leaveConversations(userId: string) {
    const rows = db.all<{ conversationId: string; partnerId: string }>(
      `UPDATE conversations SET buyerId = nullif(buyerId, :userId), sellerId = nullif(sellerId, :userId)
       WHERE buyerId = :userId AND sellerId IS NOT NULL AND lastSeq > 0
          OR sellerId = :userId AND buyerId IS NOT NULL
       RETURNING id AS conversationId, coalesce(buyerId, sellerId) AS partnerId
       LIMIT ${ERASURE_BATCH_SIZE}`,
      { userId },
    );
    for (const { conversationId, partnerId } of rows) {
      live.send(partnerId, chatFrames.changed, { conversationId });
    }
    return rows.length > 0;
  }

  return {
    eraseVisibleRows: userId =>
      eraseProposals(userId) || leaveConversations(userId) || eraseBlocks(userId),
    eraseDeferredRows: createEraser(db, [
      // The conversations that the user has not left have no other reader.
      `DELETE FROM messages
       WHERE conversationId IN (SELECT id FROM memberships WHERE userId = :userId)`,
      'DELETE FROM conversations WHERE buyerId = :userId OR sellerId = :userId',
      `UPDATE messages SET authorId = NULL, mediaKey = NULL, lat = NULL, lng = NULL,
         body = iif(proposalId IS NULL, body, NULL)
       WHERE authorId = :userId`,
    ]),
  };
}
