import { MINUTE, SECOND } from '@sikka/contract/time';
import type { Context } from '../feature';

/** An index with no more pending ads than this is complete before the server listens. */
const MAX_ADS_AT_START = 500;
const ADS_PER_STEP = 10;
const LOG_INTERVAL_MS = 10 * SECOND;

const getPendingNum = ({ db }: Context) =>
  db.number('SELECT max(pendingNum) FROM search_field_layouts');

/** Indexes up to `adCount` more ads for the pending layouts, newest first. Returns if more remain. */
export function rebuildNextAds(context: Context, adCount: number) {
  const { db, search } = context;
  const pendingNum = getPendingNum(context);
  if (pendingNum === 0) return false;
  const nextPendingNum = db.number(
    'SELECT num FROM ads WHERE num <= ? ORDER BY num DESC LIMIT 1 OFFSET ?',
    [pendingNum, adCount],
  );
  const nums = db.column<number>(
    `SELECT num FROM ads WHERE num > ? AND num <= ? AND +status = 'active'`,
    [nextPendingNum, pendingNum],
  );
  db.transaction(() => {
    search.reindexAds(nums);
    db.run('UPDATE search_field_layouts SET pendingNum = min(pendingNum, ?)', nextPendingNum);
  });
  return nextPendingNum > 0;
}

/** Brings the index up to a release's new or changed filters, while the others are served. */
export function scheduleRebuild(context: Context) {
  const { jobs, log } = context;
  if (getPendingNum(context) <= MAX_ADS_AT_START) {
    rebuildNextAds(context, MAX_ADS_AT_START);
    return;
  }
  let nextLogAt = 0;

  jobs.schedule({
    name: 'rebuild the search index',
    intervalMs: MINUTE,
    runBatch(batch) {
      const pendingNum = getPendingNum(context);
      if (pendingNum === 0) return false;
      if (performance.now() >= nextLogAt) {
        log.info({ pendingNum }, 'rebuilding the search index');
        nextLogAt = performance.now() + LOG_INTERVAL_MS;
      }
      const hasMore = batch.runSteps(() => rebuildNextAds(context, ADS_PER_STEP));
      if (!hasMore) log.info('rebuilt the search index');
      return hasMore;
    },
  });
}
