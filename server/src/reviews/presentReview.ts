import type { Review } from '@sikka/contract/reviews';
import { isoTime } from '@sikka/contract/time';
import type { UserRow } from '../accounts/userRow';
import type { Db } from '../core/db';
import type { Context } from '../feature';
import type { ReplyRow, ReviewRow } from './reviewRow';

export const hasSoldTo = (db: Db, sellerId: string, buyerId: string) =>
  !!db.get('SELECT 1 FROM sales WHERE buyerId = ? AND sellerId = ?', buyerId, sellerId);

/** A sale is private, so a review discloses it only if its author chooses to. */
function getPurchaseStatus(db: Db, review: ReviewRow): Review['purchase'] {
  if (!review.bought) return null;
  if (hasSoldTo(db, review.sellerId, review.authorId)) return 'confirmed';
  return review.purchaseAnswer ?? 'unanswered';
}

/** An offer that was declined automatically does not count: the seller was not notified of it. */
function isChatUnanswered(db: Db, { authorId: buyerId, sellerId }: ReviewRow) {
  // Each unary plus keeps SQLite off the seller's index, which is large for a trader.
  const hasMessageFrom = (userId: string) =>
    !!db.get(
      `SELECT 1 FROM conversations CROSS JOIN messages ON conversationId = conversations.id
       WHERE buyerId = :buyerId AND +sellerId = :sellerId AND +messages.authorId = :userId
         AND proposalEvent IS NOT 'autoDeclined'`,
      { buyerId, sellerId, userId },
    );
  return hasMessageFrom(buyerId) && !hasMessageFrom(sellerId);
}

function findReply(db: Db, review: ReviewRow, reader?: UserRow): Review['reply'] {
  const reply = db.get<ReplyRow>(
    'SELECT * FROM review_replies WHERE reviewId = ? AND text IS NOT NULL',
    review.id,
  );
  if (!reply || (reply.hiddenReason !== null && reader?.id !== review.sellerId)) return null;
  const { id, text, hiddenReason } = reply;
  return {
    id,
    text,
    hiddenReason,
    edited: reply.edited === 1,
    createdAt: isoTime(reply.createdAt),
  };
}

export function presentReview({ db, media }: Context, row: ReviewRow, reader?: UserRow): Review {
  const { displayName, avatarKey } = db.one<Pick<UserRow, 'displayName' | 'avatarKey'>>(
    'SELECT displayName, avatarKey FROM users WHERE id = ?',
    row.authorId,
  );
  return {
    id: row.id,
    authorId: row.authorId,
    sellerId: row.sellerId,
    author: { displayName, avatarUrl: avatarKey && media.publicCardUrl(avatarKey) },
    stars: row.stars,
    text: row.text,
    createdAt: isoTime(row.createdAt),
    edited: row.edited === 1,
    hidden: row.hiddenReason !== null,
    hiddenReason: row.hiddenReason,
    purchase: getPurchaseStatus(db, row),
    chatUnanswered: isChatUnanswered(db, row),
    reply: findReply(db, row, reader),
  };
}
