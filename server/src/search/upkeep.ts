import { MINUTE } from '@sikka/contract/time';
import type { AdChange } from '../ads/adRow';
import { onEvent, type Listener } from '../core/events';
import type { Context } from '../feature';
import { createIndexWriter } from './indexWriter';
import { rebuildIndexIfOutdated } from './rebuild';

const BATCH_SIZE = 50;
/** Leaves most of the time to requests, including the one that is filling the backlog. */
const BATCH_PAUSE_MS = 100;

/** Prepares the index, and returns the listeners that keep it consistent with the ads. */
export function maintainIndex(context: Context): Listener[] {
  const { db, jobs } = context;
  rebuildIndexIfOutdated(context);
  const writer = createIndexWriter(context);

  // A rollback can leave numbers here. That is harmless, because reindexing reads the stored ads.
  const changedNums = new Set<number>();

  function reindexChangedAds() {
    writer.reindexAds([...changedNums]);
    changedNums.clear();
  }

  function reindexAtCommit(num: number) {
    changedNums.add(num);
    db.beforeCommit(reindexChangedAds);
  }

  /** Returns whether the backlog may hold more ads. */
  function reindexBacklogBatch() {
    const nums = db.column<number>(
      `DELETE FROM search_backlog RETURNING ad ORDER BY ad LIMIT ${BATCH_SIZE}`,
    );
    writer.reindexAds(nums);
    return nums.length === BATCH_SIZE;
  }

  const processBacklog = jobs.schedule({
    name: 'process the search backlog',
    intervalMs: MINUTE,
    pauseMs: BATCH_PAUSE_MS,
    runBatch: () => db.transaction(reindexBacklogBatch),
  });

  function addToBacklog(nums: number[]) {
    db.run(
      'INSERT OR IGNORE INTO search_backlog SELECT value FROM json_each(?)',
      JSON.stringify(nums),
    );
    db.afterCommit(processBacklog);
  }

  /** Erasing the ads' keys rewrites many bitmaps and affects no result, so it is deferred. */
  function unlistAds(nums: number[]) {
    writer.unlistAds(nums);
    addToBacklog(nums);
  }

  function applyAdChanges(changes: AdChange[]) {
    const withdrawnNums: number[] = [];
    for (const { before, after } of changes) {
      if (after?.status === 'active') reindexAtCommit(after.num);
      else if (!before) continue;
      // The words of a few deleted ads are erased before the reply.
      else if (!after && changes.length <= BATCH_SIZE) reindexAtCommit(before.num);
      else if (before.status === 'active') withdrawnNums.push(before.num);
    }
    if (withdrawnNums.length > 0) unlistAds(withdrawnNums);
  }

  return [
    onEvent('adsChanged', ({ changes }) => applyAdChanges(changes)),

    // An ad's keys also depend on the catalogue's Arabic names and variants.
    onEvent('adsResolved', ({ ads }) =>
      ads.filter(ad => ad.status === 'active').forEach(ad => reindexAtCommit(ad.num)),
    ),

    // Indexing thousands of ads at once would block other requests, so it continues in the background.
    onEvent('userChanged', ({ before, after }) => {
      if (before.sellerType === after.sellerType) return;
      const nums = db.column<number>(
        `SELECT num FROM ads WHERE sellerId = ? AND status = 'active'`,
        after.id,
      );
      nums.slice(0, BATCH_SIZE).forEach(reindexAtCommit);
      addToBacklog(nums.slice(BATCH_SIZE));
    }),
  ];
}
