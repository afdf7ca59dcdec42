import { starScale, type ReviewFields } from '@sikka/contract/reviews';
import { randomUUID } from 'node:crypto';
import type { Rating } from '../accounts/userRow';
import { ERASURE_BATCH_SIZE } from '../core/erasure';
import { notFound, Refusal } from '../core/errors';
import type { Context } from '../feature';
import type { ReviewRow } from './reviewRow';

/** Every change to a review goes through here, so that its seller's rating follows. */
export function createReviews({ db, users, events, now }: Context) {
  const written = (authorId: string, sellerId: string) =>
    db.get<ReviewRow>(
      'SELECT * FROM reviews WHERE authorId = ? AND sellerId = ? AND NOT withdrawn',
      [authorId, sellerId],
    );

  /** The conversation that earns a buyer a review. The + keeps to the buyer's few, not a trader's many. */
  const qualifyingChat = (buyerId: string, sellerId: string) =>
    db.get<{ id: string }>(
      'SELECT id FROM conversations WHERE buyerId = ? AND +sellerId = ? AND lastSeq > 0',
      [buyerId, sellerId],
    );

  /** A mailbox has one review of a seller, and none of its own accounts. */
  const isReviewUsedByAlias = (authorId: string, sellerId: string) =>
    db.get(
      `SELECT 1 FROM users AS alias
       WHERE mailbox = (SELECT mailbox FROM users WHERE id = :authorId) AND id != :authorId
         AND (id = :sellerId
           OR EXISTS (SELECT 1 FROM reviews WHERE authorId = alias.id AND sellerId = :sellerId))`,
      { authorId, sellerId },
    ) !== undefined;

  // In whole numbers, because a float holds 4.35 as a little less and would round it down.
  const computeRating = (sellerId: string) =>
    db.one<Rating>(
      `SELECT (20 * sum(stars) + count(*)) / (2 * count(*)) / 10.0 AS ratingAvg,
         count(*) AS ratingCount
       FROM reviews WHERE sellerId = ? AND hiddenReason IS NULL`,
      sellerId,
    );

  /** Runs a statement that writes reviews, and rates their sellers afresh. Returns the row count. */
  const change = (sql: string, params: object) =>
    db.transaction(() => {
      const sellerIds = db.column<string>(`${sql} RETURNING sellerId`, params);
      for (const sellerId of new Set(sellerIds)) users.setRating(sellerId, computeRating(sellerId));
      return sellerIds.length;
    });

  function owned(id: string, authorId: string) {
    const row = db.get<ReviewRow>('SELECT * FROM reviews WHERE id = ? AND NOT withdrawn', id);
    if (row?.authorId !== authorId) throw notFound('review');
    return row;
  }

  return {
    written,
    qualifyingChat,
    isReviewUsedByAlias,
    owned,

    /** A visible review of this seller. */
    getReceivedReview(id: string, sellerId: string) {
      const row = db.get<ReviewRow>(
        'SELECT * FROM reviews WHERE id = ? AND hiddenReason IS NULL',
        id,
      );
      if (row?.sellerId !== sellerId) throw notFound('review');
      return row;
    },

    /** A confirmation is final, so that a seller cannot withdraw it over a bad review. */
    answerPurchase: (authorId: string, sellerId: string, answer: ReviewRow['purchaseAnswer']) =>
      db.run(
        `UPDATE reviews SET purchaseAnswer = ?
         WHERE authorId = ? AND sellerId = ? AND bought AND purchaseAnswer IS NOT 'confirmed'`,
        [answer, authorId, sellerId],
      ),

    starCounts(sellerId: string) {
      const counts = db.all<{ stars: number; count: number }>(
        `SELECT stars, count(*) AS count FROM reviews
         WHERE sellerId = ? AND hiddenReason IS NULL GROUP BY stars`,
        sellerId,
      );
      return starScale.map(stars => counts.find(each => each.stars === stars)?.count ?? 0);
    },

    create(authorId: string, sellerId: string, { stars, text = '', bought = false }: ReviewFields) {
      const conversationId = qualifyingChat(authorId, sellerId)?.id;
      if (!conversationId) {
        throw new Refusal(403, 'chatFirst', 'Only a buyer who has chatted with them may review.');
      }
      if (written(authorId, sellerId)) {
        throw new Refusal(409, 'alreadyReviewed', 'You have reviewed this seller. Edit that one.');
      }
      if (isReviewUsedByAlias(authorId, sellerId)) {
        const message = 'Another account of your mailbox is this seller, or has reviewed them.';
        throw new Refusal(409, 'alreadyReviewed', message);
      }
      const [id = randomUUID()] = db.column<string>(
        'SELECT id FROM reviews WHERE authorId = ? AND sellerId = ? AND withdrawn',
        [authorId, sellerId],
      );
      db.transaction(() => {
        change(
          `INSERT INTO reviews (id, authorId, sellerId, conversationId, stars, text, bought, createdAt)
           VALUES (:id, :authorId, :sellerId, :conversationId, :stars, :text, :bought, :now)
           ON CONFLICT DO UPDATE
             SET stars = :stars, text = :text, bought = :bought, createdAt = :now, withdrawn = 0`,
          {
            id,
            authorId,
            sellerId,
            conversationId,
            stars,
            text,
            bought: Number(bought),
            now: now(),
          },
        );
        events.emit('reviewCreated', { reviewId: id, authorId, sellerId });
      });
      return owned(id, authorId);
    },

    update(review: ReviewRow, changes: Partial<ReviewFields>) {
      change(
        `UPDATE reviews SET stars = :stars, text = :text, bought = :bought,
           edited = edited OR stars != :stars OR text != :text
         WHERE id = :id`,
        { ...review, ...changes, bought: Number(changes.bought ?? review.bought) },
      );
      return owned(review.id, review.authorId);
    },

    remove(review: ReviewRow) {
      change(
        review.hiddenReason === null
          ? 'DELETE FROM reviews WHERE id = :id'
          : `UPDATE reviews SET withdrawn = 1, edited = 0, text = '' WHERE id = :id`,
        review,
      );
    },

    /** Deletes reviews by or of a user, and returns whether more may remain. */
    eraseBatch: (userId: string) =>
      change(
        `DELETE FROM reviews WHERE num IN (SELECT num FROM reviews
           WHERE authorId = :userId OR sellerId = :userId LIMIT ${ERASURE_BATCH_SIZE})`,
        { userId },
      ) === ERASURE_BATCH_SIZE,

    /** Hides the reviews, or restores them if `hiddenReason` is null. */
    setHidden(ids: string[], hiddenReason: string | null) {
      const params = { ids: JSON.stringify(ids), hiddenReason };
      const byIds = 'WHERE id IN (SELECT value FROM json_each(:ids))';
      if (hiddenReason === null) db.run(`DELETE FROM reviews ${byIds} AND withdrawn`, params);
      change(`UPDATE reviews SET hiddenReason = :hiddenReason ${byIds}`, params);
    },
  };
}
