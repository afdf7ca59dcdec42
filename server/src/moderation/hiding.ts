import type { Target } from '@sikka/contract/reports';
import { MINUTE } from '@sikka/contract/time';
import type { Context } from '../feature';
import { createReplies } from '../reviews/replies';
import { createReviews } from '../reviews/reviews';

const HIDE_STEP_SIZE = 200;
/** Restoring an ad rewrites a search bitmap for each of its words. */
const RESTORE_STEP_SIZE = 1;
const RESTORE_STEPS_BEFORE_REPLY = 50;

/** A condition on `ads` or `reviews`: the row's own case does not hide it. */
const FOLLOWS_OWNER =
  'NOT EXISTS (SELECT 1 FROM cases WHERE targetId = id AND cases.hiddenReason IS NOT NULL)';

export type Hiding = ReturnType<typeof createHiding>;

/**
 * An ad or a review is hidden while its own case or its owner's says so, so the order of two
 * decisions never matters. A decision about a user reaches their ads through `hiding_backlog`.
 */
export function createHiding(context: Context) {
  const { db, ads, users, jobs } = context;
  const reviews = createReviews(context);
  const replies = createReplies(context);

  function setAdHidden(id: string, reason: string | null) {
    const ad = ads.find(id);
    if (ad) ads.act(ad, reason === null ? 'restore' : 'hide', reason);
  }

  /** Returns whether the backlog held any ads of this seller. */
  function processBacklogStep(sellerId: string) {
    const seller = users.find(sellerId);
    const reason = seller?.hiddenReason ?? null;
    const nums = db.column<number>(
      `DELETE FROM hiding_backlog WHERE sellerId = ? RETURNING adNum
       ORDER BY adNum DESC LIMIT ${reason === null ? RESTORE_STEP_SIZE : HIDE_STEP_SIZE}`,
      sellerId,
    );
    if (nums.length === 0) return false;
    // A deleted seller's ads are about to be erased.
    if (!seller) return true;

    const ids = db.column<string>(
      `SELECT id FROM ads WHERE num IN (SELECT value FROM json_each(?)) AND ${FOLLOWS_OWNER}`,
      JSON.stringify(nums),
    );
    if (reason === null) ids.forEach(id => setAdHidden(id, null));
    else ads.hideMany(ids, reason);
    return true;
  }

  const processBacklog = jobs.schedule({
    name: 'process the hiding backlog',
    intervalMs: MINUTE,
    runBatch: batch =>
      batch.runSteps(() => {
        const [sellerId] = db.column<string>('SELECT sellerId FROM hiding_backlog LIMIT 1');
        return sellerId !== undefined && processBacklogStep(sellerId);
      }),
  });

  function setUserHidden(id: string, hiddenReason: string | null) {
    users.setHidden(users.get(id), hiddenReason);
    reviews.setHidden(
      db.column(`SELECT id FROM reviews WHERE authorId = ? AND ${FOLLOWS_OWNER}`, id),
      hiddenReason,
    );
    db.run(
      'INSERT OR IGNORE INTO hiding_backlog SELECT sellerId, num FROM ads WHERE sellerId = ?',
      id,
    );
  }

  return {
    setHidden(
      { targetType, targetId, ownerId }: Target & { ownerId: string },
      hiddenReason: string | null,
    ) {
      const effectiveReason = hiddenReason ?? users.get(ownerId).hiddenReason;
      if (targetType === 'user') setUserHidden(targetId, hiddenReason);
      else if (targetType === 'ad') setAdHidden(targetId, effectiveReason);
      // A reply appears only on its owner's profile, so hiding the owner already hides it.
      else if (targetType === 'reply') replies.setReplyHidden(targetId, hiddenReason);
      else reviews.setHidden([targetId], effectiveReason);
    },

    /** Resolves once a hidden seller has no visible ad. A restore continues in the background. */
    async updateAdsOf(sellerId: string) {
      let stepsLeft = users.find(sellerId)?.hiddenReason ? Infinity : RESTORE_STEPS_BEFORE_REPLY;
      await jobs.run({
        name: 'hide or restore ads',
        runBatch: batch => batch.runSteps(() => processBacklogStep(sellerId) && --stepsLeft > 0),
      });
      if (stepsLeft === 0) void processBacklog();
    },
  };
}
