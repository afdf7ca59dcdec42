import { DAY } from '@sikka/contract/time';
import { randomUUID } from 'node:crypto';
import type { Context } from '../../feature';
import { raiseFlag } from '../flags';
import { NEW_ACCOUNT_AGE_MS } from '../risk';

const MIN_BURST_SIZE = 5;
const BURST_WINDOW_MS = DAY;

/** Gathers a seller's recent reviews from new accounts in one case. Call it in a transaction. */
export function checkReviews(context: Context, sellerId: string) {
  const { db, now } = context;
  const reviewIds = db.column<string>(
    `SELECT reviews.id FROM reviews CROSS JOIN users ON users.id = authorId
     WHERE sellerId = ? AND reviews.hiddenReason IS NULL AND reviews.createdAt > ?
       AND reviews.createdAt - users.createdAt < ${NEW_ACCOUNT_AGE_MS}
       AND NOT EXISTS (SELECT 1 FROM burst_reviews WHERE reviewId = reviews.id)`,
    [sellerId, now() - BURST_WINDOW_MS],
  );
  const [openBurstId] = db.column<string>(
    `SELECT targetId FROM cases WHERE ownerId = ? AND targetType = 'reviewBurst' AND +status = 'open'`,
    sellerId,
  );
  if (!openBurstId && reviewIds.length < MIN_BURST_SIZE) return;

  const burstId = openBurstId ?? randomUUID();
  db.run(
    'INSERT INTO burst_reviews SELECT value, ? FROM json_each(?)',
    burstId,
    JSON.stringify(reviewIds),
  );
  raiseFlag(context, {
    targetType: 'reviewBurst',
    targetId: burstId,
    reason: 'reviewBurst',
    findingKey: burstId,
  });
}
