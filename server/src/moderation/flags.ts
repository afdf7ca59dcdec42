import type { FlagReason } from '@sikka/contract/moderation';
import { hashToken } from '../core/secrets';
import type { Context } from '../feature';
import { fileReport, type Filing } from './reports';
import { subjectOf } from './subjects';

/** A trader can have the same sentence or picture in thousands of ads. */
const MAX_OPEN_REPEATS = 10;
/** Each edit can give a new finding, so without this one account could fill the queue and the disk. */
const MAX_OPEN_REPORTS_PER_REASON = 50;

interface Flag extends Pick<Filing, 'targetType' | 'targetId' | 'twinId' | 'evidence'> {
  reason: FlagReason;
  /** Identifies what was found, such as the ad that was copied. */
  findingKey: string;
}

/** Returns false, and files nothing, if the target's owner is at the limit for this reason. */
export function fileAutomaticReport(context: Context, ownerId: string, filing: Filing) {
  // Reports without a `flagKey` count apart, because they must not affect whether a flag is raised.
  const openCount = context.db.number(
    `SELECT count(*) FROM cases CROSS JOIN reports USING (targetId)
     WHERE ownerId = ? AND reports.status = 'open' AND reason = ? AND (flagKey IS NULL) = ?`,
    [ownerId, filing.reason, Number(!filing.flagKey)],
  );
  if (openCount >= MAX_OPEN_REPORTS_PER_REASON) return false;
  fileReport(context, filing);
  return true;
}

/**
 * Files an automatic report, once for each target and finding. A dismissal clears that finding for
 * everything of the same owner. Call it in a transaction.
 */
export function raiseFlag(context: Context, { findingKey, ...flag }: Flag) {
  const subject = subjectOf(context, flag);
  if (!subject?.isPublic) return;
  const flagKey = hashToken(`${subject.ownerId} ${flag.reason} ${findingKey}`);
  const isRedundant = context.db.number(
    `SELECT max(targetId = :targetId OR status = 'dismissed')
       OR sum(status = 'open') >= ${MAX_OPEN_REPEATS}
     FROM reports WHERE flagKey = :flagKey`,
    { flagKey, targetId: flag.targetId },
  );
  if (isRedundant) return;
  if (fileAutomaticReport(context, subject.ownerId, { ...flag, flagKey })) {
    context.events.emit('adFlagsChanged', { targetId: flag.targetId });
  }
}
