import { reviewEndpoints } from '@sikka/contract/reviews';
import { HOUR } from '@sikka/contract/time';
import { visibleSeller } from '../accounts/visibleSeller';
import type { Context, Feature } from '../feature';
import { pageOf } from '../http/paging';
import { route } from '../http/route';
import { presentReview, type Author, type ReviewRow } from './reviewRow';
import { createReviews } from './reviews';

const REVIEW_RATE = { limit: 60, windowMs: HOUR };

export function reviewsFeature(context: Context): Feature {
  const reviews = createReviews(context);

  return {
    routes: [
      route(reviewEndpoints.list, ({ user, params, query }) =>
        pageOf(query, {
          total: visibleSeller(context, params.id, user).ratingCount,
          rows: window =>
            context.db.all<ReviewRow & Author>(
              `SELECT reviews.*, displayName, avatarKey FROM reviews JOIN users ON users.id = authorId
               WHERE sellerId = :id AND reviews.hiddenReason IS NULL
                 AND num < :after ORDER BY num DESC LIMIT :limit OFFSET :offset`,
              { ...window, id: params.id },
            ),
          keyOf: row => row.num,
          present: rows => rows.map(row => presentReview(context, row, row)),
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
    ],

    // The cascade would remove them too, but would leave the ratings as they were.
    erasure: { eraseVisibleRows: reviews.eraseBatch },
  };
}
