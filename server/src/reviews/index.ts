import { reviewEndpoints } from '@sikka/contract/reviews';
import { HOUR } from '@sikka/contract/time';
import { visibleSeller } from '../accounts/visibleSeller';
import { onEvent } from '../core/events';
import type { Context, Feature } from '../feature';
import { pageOf } from '../http/paging';
import { route } from '../http/route';
import { presentReview } from './presentReview';
import { createReplies } from './replies';
import type { ReviewRow } from './reviewRow';
import { createReviews } from './reviews';

const REVIEW_RATE = { limit: 60, windowMs: HOUR };

export function reviewsFeature(context: Context): Feature {
  const reviews = createReviews(context);
  const replies = createReplies(context);

  return {
    routes: [
      route(reviewEndpoints.list, ({ user, params, query }) =>
        pageOf(query, {
          total: visibleSeller(context, params.id, user).ratingCount,
          rows: window =>
            context.db.all<ReviewRow>(
              `SELECT * FROM reviews WHERE sellerId = :id AND hiddenReason IS NULL
                 AND num < :after ORDER BY num DESC LIMIT :limit OFFSET :offset`,
              { ...window, id: params.id },
            ),
          keyOf: row => row.num,
          present: rows => rows.map(row => presentReview(context, row, user)),
        }),
      ),
      route(
        reviewEndpoints.create,
        ({ user, params, body }) => {
          const seller = visibleSeller(context, params.id, undefined);
          return presentReview(context, reviews.create(user.id, seller.id, body), user);
        },
        REVIEW_RATE,
      ),
      route(reviewEndpoints.update, ({ user, params, body }) =>
        presentReview(context, reviews.update(reviews.owned(params.id, user.id), body), user),
      ),
      route(reviewEndpoints.remove, ({ user, params }) =>
        reviews.remove(reviews.owned(params.id, user.id)),
      ),
      route(reviewEndpoints.saveReply, ({ user, params, body }) => {
        const review = reviews.getReceivedReview(params.id, user.id);
        replies.saveReply(review.id, body.text);
        return presentReview(context, review, user);
      }),
      route(reviewEndpoints.removeReply, ({ user, params }) =>
        replies.removeReply(reviews.getReceivedReview(params.id, user.id).id),
      ),
      route(reviewEndpoints.answerPurchase, ({ user, params, body }) => {
        const { authorId } = reviews.getReceivedReview(params.id, user.id);
        reviews.answerPurchase(authorId, user.id, body.answer);
        return presentReview(context, reviews.getReceivedReview(params.id, user.id), user);
      }),
    ],

    listeners: [
      // A purchase that both had agreed on stays confirmed without the sale.
      onEvent('buyerChanged', ({ ad, previousBuyerId }) => {
        if (previousBuyerId) reviews.answerPurchase(previousBuyerId, ad.sellerId, 'confirmed');
      }),
    ],

    // The cascade would remove them too, but would leave the ratings as they were.
    erasure: { eraseVisibleRows: reviews.eraseBatch },
  };
}
