import type { FlagReason } from '@sikka/contract/moderation';
import type { AdRow } from '../ads/adRow';
import { hashToken } from '../core/secrets';
import type { Context } from '../feature';
import { fileReport, type Filing } from './reports';
import { subjectOf } from './subjects';

/** A trader can have the same sentence or picture in thousands of ads. */
const MAX_OPEN_REPEATS = 10;

interface Flag extends Pick<Filing, 'targetType' | 'targetId' | 'twinId' | 'evidence'> {
  reason: FlagReason;
  /** Identifies what was found, such as the ad that was copied. */
  findingKey: string;
}

/** Call it when an automatic report on an ad or a user opens or closes. */
export function emitAdFlagsChanged({ db, events }: Context, targetId: string) {
  const ads = db.all<AdRow>(
    `SELECT * FROM ads WHERE (id = :targetId OR sellerId = :targetId) AND +status = 'active'`,
    { targetId },
  );
  if (ads.length > 0) events.emit('adFlagsChanged', { ads });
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
  fileReport(context, { ...flag, flagKey });
  emitAdFlagsChanged(context, flag.targetId);
}
