import { starScale, type ReviewFields } from '@sikka/contract/reviews';
import { randomUUID } from 'node:crypto';
import type { Core } from '../core/core';
import { notFound, Refusal } from '../core/errors';
import type { ReviewRow } from './reviewRow';

/** Every change to a review goes through here, so that its seller's rating follows. */
export function createReviews({ db, now }: Core) {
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

  // In whole numbers, because a float holds 4.35 as a little less and would round it down.
  const recomputeRating = (sellerId: string) =>
    db.run(
      `UPDATE users SET (ratingAvg, ratingCount) = (
         SELECT (20 * sum(stars) + count(*)) / (2 * count(*)) / 10.0, count(*)
         FROM reviews WHERE sellerId = :sellerId AND reviews.hiddenReason IS NULL)
       WHERE id = :sellerId`,
      { sellerId },
    );

  /** Runs a statement that writes reviews, and rates their sellers afresh. */
  const change = (sql: string, params: object) =>
    db.transaction(() =>
      db.column<string>(`${sql} RETURNING sellerId`, params).forEach(recomputeRating),
    );

  function owned(id: string, authorId: string) {
    const row = db.get<ReviewRow>('SELECT * FROM reviews WHERE id = ? AND NOT withdrawn', id);
    if (row?.authorId !== authorId) throw notFound('review');
    return row;
  }

  return {
    written,
    qualifyingChat,
    owned,

    starCounts(sellerId: string) {
      const counts = db.all<{ stars: number; count: number }>(
        `SELECT stars, count(*) AS count FROM reviews
         WHERE sellerId = ? AND hiddenReason IS NULL GROUP BY stars`,
        sellerId,
      );
      return starScale.map(stars => counts.find(each => each.stars === stars)?.count ?? 0);
    },

    create(authorId: string, sellerId: string, { stars, text = '' }: ReviewFields) {
      const conversationId = qualifyingChat(authorId, sellerId)?.id;
      if (!conversationId) {
        throw new Refusal(403, 'chatFirst', 'Only a buyer who has chatted with them may review.');
      }
      if (written(authorId, sellerId)) {
        throw new Refusal(409, 'alreadyReviewed', 'You have reviewed this seller. Edit that one.');
      }
      const [id = randomUUID()] = db.column<string>(
        'SELECT id FROM reviews WHERE authorId = ? AND sellerId = ? AND withdrawn',
        [authorId, sellerId],
      );
      change(
        `INSERT INTO reviews (id, authorId, sellerId, conversationId, stars, text, createdAt)
         VALUES (:id, :authorId, :sellerId, :conversationId, :stars, :text, :now)
         ON CONFLICT DO UPDATE SET stars = :stars, text = :text, createdAt = :now, withdrawn = 0`,
        { id, authorId, sellerId, conversationId, stars, text, now: now() },
      );
      return owned(id, authorId);
    },

    update(review: ReviewRow, changes: Partial<ReviewFields>) {
      change(
        `UPDATE reviews SET stars = :stars, text = :text, edited = 1
         WHERE id = :id AND (stars != :stars OR text != :text)`,
        { ...review, ...changes },
      );
      return owned(review.id, review.authorId);
    },

    remove: (review: ReviewRow) =>
      change(
        review.hiddenReason === null
          ? 'DELETE FROM reviews WHERE id = :id'
          : `UPDATE reviews SET withdrawn = 1, edited = 0, text = '' WHERE id = :id`,
        review,
      ),

    removeAllBy: (authorId: string) =>
      change('DELETE FROM reviews WHERE authorId = :authorId', { authorId }),

    /** Hides the reviews, or restores them if `hiddenReason` is null. */
    setHidden(ids: string[], hiddenReason: string | null) {
      const params = { ids: JSON.stringify(ids), hiddenReason };
      const byIds = 'WHERE id IN (SELECT value FROM json_each(:ids))';
      if (hiddenReason === null) db.run(`DELETE FROM reviews ${byIds} AND withdrawn`, params);
      change(`UPDATE reviews SET hiddenReason = :hiddenReason ${byIds}`, params);
    },
  };
}
