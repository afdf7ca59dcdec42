import { randomUUID } from 'node:crypto';
import type { Context } from '../feature';

export function createReplies({ db, now }: Context) {
  /** Creates the review's one reply, or edits it. */
  function saveReply(reviewId: string, text: string) {
    db.run(
      `INSERT INTO review_replies (id, reviewId, text, createdAt)
       VALUES (:id, :reviewId, :text, :now)
       ON CONFLICT DO UPDATE SET text = :text, edited = 1 WHERE text IS NOT :text`,
      { id: randomUUID(), reviewId, text, now: now() },
    );
  }

  /** A hidden reply keeps its row without the text, so that the next reply is hidden too. */
  function removeReply(reviewId: string) {
    db.run('DELETE FROM review_replies WHERE reviewId = ? AND hiddenReason IS NULL', reviewId);
    db.run('UPDATE review_replies SET text = NULL WHERE reviewId = ?', reviewId);
  }

  /** Hides the reply, or restores it if `hiddenReason` is null. */
  function setReplyHidden(id: string, hiddenReason: string | null) {
    if (hiddenReason === null)
      db.run('DELETE FROM review_replies WHERE id = ? AND text IS NULL', id);
    db.run('UPDATE review_replies SET hiddenReason = ? WHERE id = ?', hiddenReason, id);
  }

  return { saveReply, removeReply, setReplyHidden };
}
