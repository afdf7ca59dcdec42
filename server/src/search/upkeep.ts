import { MINUTE } from '@sikka/contract/time';
import type { AdSummary } from '../ads/adRow';
import type { Listeners } from '../core/events';
import { runBatches } from '../core/runBatches';
import type { Context } from '../feature';
import { createIndexWriter } from './indexWriter';
import { rebuildIndexIfOutdated } from './rebuild';

const BATCH_SIZE = 100;

/** Prepares the index, and returns the listeners that keep it consistent with the ads. */
export function keepSearchInStep(context: Context): Listeners {
  const { db, chores } = context;
  rebuildIndexIfOutdated(context);
  const writer = createIndexWriter(context);

  // A rollback can leave numbers here. That is harmless, because reindexing reads the stored ads.
  const changedNums = new Set<number>();

  function reindexChangedAds() {
    writer.reindexAds([...changedNums]);
    changedNums.clear();
  }

  function reindexAtCommit(ad: AdSummary | undefined) {
    if (ad?.status !== 'active') return;
    changedNums.add(ad.num);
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

  const processBacklog = chores.every(MINUTE, 'search backlog', () =>
    runBatches(context, reindexBacklogBatch),
  );

  return {
    adChanged: ({ before, after }) => [before, after].forEach(reindexAtCommit),
    adsWithdrawing: ({ ads }) => ads.forEach(reindexAtCommit),

    // Indexing thousands of ads at once would block other requests, so it continues in the background.
    userChanged({ before, after }) {
      if (before.sellerType === after.sellerType) return;
      db.run(
        `INSERT OR IGNORE INTO search_backlog
         SELECT num FROM ads WHERE sellerId = ? AND status = 'active'`,
        after.id,
      );
      if (reindexBacklogBatch()) db.afterCommit(processBacklog);
    },
  };
}
