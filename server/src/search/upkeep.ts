import { adKinds } from '@sikka/contract/adFields';
import { MINUTE } from '@sikka/contract/time';
import type { AdSummary } from '../ads/adRow';
import type { Listeners } from '../core/events';
import { runBatches } from '../core/runBatches';
import type { Context } from '../feature';
import type { ListedAd } from './market';
import { forEachMarket } from './markets';
import { forgetUnusedNames } from './names';
import { ACTIVE_ADS, createTables } from './tables';
import { defineTallyFunctions } from './tally';

const BATCH_SIZE = 20;
/** With a longer backlog, as when a large account is hidden, unlisting is deferred too. */
const MAX_IMMEDIATE_UNLISTINGS = 100;

/** Readies the search tables, and gives the listeners that keep them true. */
export function keepSearchInStep(context: Context): Listeners {
  const { db, users, chores } = context;
  defineTallyFunctions(db);
  const tables = forEachMarket(context, market => createTables(db, market));
  for (const kind of adKinds) tables[kind].bringUpToDate();

  /** Returns whether the backlog may hold more ads. */
  function processBacklogBatch() {
    const nums = db.column<number>(
      `DELETE FROM search_backlog RETURNING ad ORDER BY ad DESC LIMIT ${BATCH_SIZE}`,
    );
    for (const num of nums) {
      const ad = db.get<ListedAd>(`${ACTIVE_ADS} AND num = ?`, num);
      if (ad) tables[ad.kind].list(ad);
      else for (const kind of adKinds) tables[kind].eraseAd(num);
    }
    return nums.length === BATCH_SIZE;
  }

  const processBacklog = chores.every(MINUTE, 'search backlog', () =>
    runBatches(context, processBacklogBatch),
  );
  chores.every(MINUTE, 'unused search names and terms', () => {
    forgetUnusedNames(context);
    for (const kind of adKinds) tables[kind].deleteUnusedCommonTerms();
  });

  /** Erasing an ad's terms is slow and affects no result, so it always goes to the backlog. */
  function unlistAds(ads: AdSummary[]) {
    db.run(
      'INSERT OR IGNORE INTO search_backlog SELECT value FROM json_each(?)',
      JSON.stringify(ads.map(ad => ad.num)),
    );
    db.afterCommit(processBacklog);
    const isBacklogLong = db.get(
      `SELECT 1 FROM search_backlog LIMIT 1 OFFSET ${MAX_IMMEDIATE_UNLISTINGS}`,
    );
    if (!isBacklogLong) for (const { kind, num } of ads) tables[kind].unlist(num);
  }

  return {
    // The account's ads are already unlisted or in the backlog.
    accountDeleting: () => forgetUnusedNames(context),

    adChanged({ before, after }) {
      if (after?.status === 'active') {
        tables[after.kind].list({ ...after, sellerType: users.get(after.sellerId).sellerType });
      } else if (before?.status === 'active') unlistAds([before]);
    },

    adsWithdrawing: ({ ads }) => unlistAds(ads.filter(ad => ad.status === 'active')),

    // Thousands of ads at once would hold up every other request, so they take turns.
    userChanged({ before, after }) {
      if (before.sellerType === after.sellerType) return;
      db.run(
        `INSERT OR IGNORE INTO search_backlog
         SELECT num FROM ads WHERE sellerId = ? AND status = 'active'`,
        after.id,
      );
      if (processBacklogBatch()) db.afterCommit(processBacklog);
    },
  };
}
