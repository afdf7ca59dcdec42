import type { Verdict } from '@sikka/contract/moderation';
import { Refusal } from '../core/errors';
import type { Context } from '../feature';
import { queueCase, type CaseRow } from './cases';
import type { Hiding } from './hiding';

interface Decision {
  verdict: Verdict;
  reason: string;
  moderatorId: string;
}

/** Carries out a decision and records it. Repeating one changes nothing, so a retry is safe. */
export function decide(context: Context, hiding: Hiding, row: CaseRow, decision: Decision) {
  const { db, users, events, now } = context;
  const { targetType, targetId, ownerId } = row;
  const { verdict, reason } = decision;
  const isHidden = row.hiddenReason !== null;
  const staysHidden =
    verdict === 'restore' && targetType !== 'user' && users.get(ownerId).hiddenReason !== null;
  if (staysHidden && !isHidden) {
    throw new Refusal(409, 'ownerHidden', 'This is hidden with its owner. Restore the user.');
  }
  const isNew = { hide: !isHidden, restore: isHidden, dismiss: row.status === 'open' }[verdict];
  if (!isNew) return;

  db.transaction(() => {
    const place = db.number(
      `INSERT INTO decisions (targetId, moderatorId, verdict, reason, createdAt)
       VALUES (:targetId, :moderatorId, :verdict, :reason, :now) RETURNING num`,
      { ...decision, targetId, now: now() },
    );
    const status = verdict === 'dismiss' ? 'dismissed' : 'actioned';
    const hiddenReason = verdict === 'hide' ? reason : null;
    const decided: CaseRow = { ...row, status, place, hiddenReason };
    queueCase(context, decided);
    db.run(`UPDATE reports SET status = ?, closedAt = ? WHERE targetId = ? AND status = 'open'`, [
      status,
      now(),
      targetId,
    ]);
    if (verdict === 'dismiss') return;

    hiding.applyCase(decided);
    if (staysHidden) return;
    events.emit('moderated', { action: verdict, targetType, targetId, ownerId, reason });
  });
}
