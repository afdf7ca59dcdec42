import { onEvent, type Listener } from '../core/events';
import type { Context } from '../feature';
import { createReviews } from '../reviews/reviews';
import type { Notify } from './notice';

/** Invites a buyer to review, and notifies a seller of a new review. */
export function announceReviews(context: Context, notify: Notify): Listener[] {
  const { db } = context;
  const reviews = createReviews(context);

  const shouldInvite = (buyerId: string, sellerId: string) =>
    !reviews.written(buyerId, sellerId) &&
    !db.get('SELECT 1 FROM blocks WHERE blockerId = ? AND blockedId = ?', buyerId, sellerId);

  return [
    onEvent('buyerChanged', ({ ad, buyerId, previousBuyerId }) => {
      db.run(
        `DELETE FROM notifications
         WHERE userId = ? AND adId = ? AND notice ->> 'kind' = 'reviewInvitation'`,
        [previousBuyerId, ad.id],
      );
      if (buyerId && shouldInvite(buyerId, ad.sellerId)) {
        notify(buyerId, { kind: 'reviewInvitation', adId: ad.id, senderId: ad.sellerId });
      }
    }),
    onEvent('reviewCreated', ({ reviewId, authorId, sellerId }) => {
      // The notifications of the author's deleted reviews would still evict others from the inbox.
      db.run(
        `DELETE FROM notifications
         WHERE userId = ? AND +senderId = ? AND notice ->> 'kind' = 'review'`,
        [sellerId, authorId],
      );
      notify(sellerId, { kind: 'review', reviewId, senderId: authorId });
    }),
  ];
}
