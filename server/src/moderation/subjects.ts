import type { AdCard } from '@sikka/contract/ads';
import { maySee } from '@sikka/contract/adStatus';
import { adTitle } from '@sikka/contract/adTitle';
import type { CaseSummary, CaseTarget, Content } from '@sikka/contract/moderation';
import { isOnboarded, type UserRow } from '../accounts/userRow';
import type { AdRow } from '../ads/adRow';
import type { Context } from '../feature';
import type { ReplyRow, ReviewRow } from '../reviews/reviewRow';

/** A target as it is now, in the one shape that moderation needs. */
interface Subject {
  id: string;
  ownerId: string;
  reviewedSeller?: CaseSummary['reviewedSeller'];
  /** The seller whom a review is about, or the author of the review that a reply answers. */
  counterpartId?: string;
  isPublic: boolean;
  content: Content;
  ad?: AdCard;
}

const AMONG_IDS = 'IN (SELECT value FROM json_each(?))';

const loaders: Record<CaseTarget['targetType'], (context: Context, ids: string) => Subject[]> = {
  ad: ({ db, cards }, ids) =>
    db.all<AdRow>(`SELECT * FROM ads WHERE id ${AMONG_IDS}`, ids).map(row => {
      const { id, sellerId, description: text, priceAed, mileageKm, vin } = row;
      const ad = cards.of(row);
      const content = { title: adTitle(ad, 'en'), text, priceAed, mileageKm, vin };
      return { id, ownerId: sellerId, isPublic: maySee(row), content, ad };
    }),

  review: ({ db }, ids) =>
    db
      .all<ReviewRow & { sellerName: string }>(
        `SELECT reviews.*, displayName AS sellerName FROM reviews JOIN users ON users.id = sellerId
         WHERE reviews.id ${AMONG_IDS} AND NOT withdrawn`,
        ids,
      )
      .map(review => ({
        id: review.id,
        ownerId: review.authorId,
        reviewedSeller: { id: review.sellerId, displayName: review.sellerName },
        counterpartId: review.sellerId,
        isPublic: review.hiddenReason === null,
        content: { text: review.text, stars: review.stars },
      })),

  reply: ({ db }, ids) =>
    db
      .all<
        ReplyRow &
          Pick<ReviewRow, 'sellerId' | 'authorId'> & { sellerName: string; isPublic: 0 | 1 }
      >(
        `SELECT reply.*, sellerId, authorId, displayName AS sellerName,
           coalesce(reply.hiddenReason, reviews.hiddenReason, users.hiddenReason) IS NULL AS isPublic
         FROM review_replies AS reply
           CROSS JOIN reviews ON reviews.id = reviewId CROSS JOIN users ON users.id = sellerId
         WHERE reply.id ${AMONG_IDS} AND reply.text IS NOT NULL`,
        ids,
      )
      .map(reply => ({
        id: reply.id,
        ownerId: reply.sellerId,
        reviewedSeller: { id: reply.sellerId, displayName: reply.sellerName },
        counterpartId: reply.authorId,
        isPublic: reply.isPublic === 1,
        content: { text: reply.text },
      })),

  reviewBurst: ({ db }, ids) =>
    db
      .all<{ id: string; sellerId: string; displayName: string; reviewCount: number }>(
        `SELECT burstId AS id, sellerId, displayName, count(*) AS reviewCount FROM burst_reviews
           CROSS JOIN reviews ON reviews.id = reviewId CROSS JOIN users ON users.id = sellerId
         WHERE burstId ${AMONG_IDS} GROUP BY burstId`,
        ids,
      )
      .map(({ id, sellerId, displayName, reviewCount }) => ({
        id,
        ownerId: sellerId,
        reviewedSeller: { id: sellerId, displayName },
        isPublic: true,
        content: { reviewCount },
      })),

  user: ({ db }, ids) =>
    db.all<UserRow>(`SELECT * FROM existing_users WHERE id ${AMONG_IDS}`, ids).map(user => ({
      id: user.id,
      ownerId: user.id,
      isPublic: isOnboarded(user) && user.hiddenReason === null,
      content: { title: user.displayName },
    })),
};

/** Those targets that still exist, by id, from one query for each type. */
export function subjectsOf(context: Context, targets: CaseTarget[]) {
  const found = Object.entries(loaders).flatMap(([type, load]) => {
    const ids = targets.filter(each => each.targetType === type).map(each => each.targetId);
    return ids.length > 0 ? load(context, JSON.stringify(ids)) : [];
  });
  return new Map(found.map(subject => [subject.id, subject]));
}

export const subjectOf = (context: Context, target: CaseTarget) =>
  subjectsOf(context, [target]).get(target.targetId);
