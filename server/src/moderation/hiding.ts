import type { AdRow } from '../ads/adRow';
import type { Context } from '../feature';
import { createReviews } from '../reviews/reviews';
import type { CaseRow } from './cases';

/**
 * Brings a target in line with its case. An ad or a review is hidden while its own case or its
 * owner's says so, and so the order of two decisions never matters.
 */
export function applyHiding(context: Context, decided: CaseRow) {
  const { db, ads, users, events } = context;
  const reviews = createReviews(context);
  const { targetType, ownerId, hiddenReason } = decided;

  if (targetType === 'user') {
    const before = users.get(ownerId);
    db.run('UPDATE users SET hiddenReason = :hiddenReason WHERE id = :ownerId', decided);
    events.emit('userChanged', { before, after: { ...before, hiddenReason } });
  }

  const ownersCases = db.all<CaseRow>('SELECT * FROM cases WHERE ownerId = ?', ownerId);
  const reasons = new Map(ownersCases.map(each => [each.targetId, each.hiddenReason]));
  const reasonFor = (id: string) => reasons.get(id) ?? reasons.get(ownerId) ?? null;
  const affected = (ownerColumn: string) =>
    `WHERE ${targetType === 'user' ? ownerColumn : 'id'} = :targetId`;

  for (const ad of db.all<AdRow>(`SELECT * FROM ads ${affected('sellerId')}`, decided)) {
    const reason = reasonFor(ad.id);
    ads.act(ad, reason === null ? 'restore' : 'hide', reason);
  }
  for (const id of db.column<string>(`SELECT id FROM reviews ${affected('authorId')}`, decided)) {
    reviews.setHidden(id, reasonFor(id));
  }
}
