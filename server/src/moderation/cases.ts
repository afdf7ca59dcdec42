import type { ReportStatus, Target } from '@sikka/contract/reports';
import type { UserRow } from '../accounts/userRow';
import { notFound, Refusal } from '../core/errors';
import type { Context } from '../feature';
import { subjectOf } from './subjects';

/** Status and time are null for a target that has never been reported or acted on. */
export interface CaseRow extends Target {
  ownerId: string;
  status: ReportStatus | null;
  since: number | null;
  place: number;
  hiddenReason: string | null;
}

/** Puts a case at a place in a status's queue. An open case keeps the place of its first report. */
export const queueCase = ({ db, now }: Context, row: Omit<CaseRow, 'since'>) =>
  db.run(
    `INSERT INTO cases (targetId, targetType, ownerId, status, since, place, hiddenReason)
     VALUES (:targetId, :targetType, :ownerId, :status, :since, :place, :hiddenReason)
     ON CONFLICT DO UPDATE
       SET status = :status, since = :since, place = :place, hiddenReason = :hiddenReason
       WHERE status != 'open' OR :status != 'open'`,
    { ...row, since: now() },
  );

/** Any target's case, for a moderator who is no party to it. */
export function caseFor(context: Context, target: Target, moderator: UserRow): CaseRow {
  const known = context.db.get<CaseRow>(
    'SELECT * FROM cases WHERE targetId = :targetId AND targetType = :targetType',
    target,
  );
  const subject = subjectOf(context, target);
  const ownerId = (known ?? subject)?.ownerId;
  if (!ownerId) throw notFound(target.targetType);
  if ([ownerId, subject?.reviewedSeller?.id, subject?.reviewAuthorId].includes(moderator.id)) {
    throw new Refusal(403, 'ownCase', 'This concerns you, so another moderator must decide it.');
  }
  return known ?? { ...target, ownerId, status: null, since: null, place: 0, hiddenReason: null };
}
