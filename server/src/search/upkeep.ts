import { adKinds } from '@sikka/contract/adFields';
import { MINUTE } from '@sikka/contract/time';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Listeners } from '../core/events';
import type { Context } from '../feature';
import type { ListedAd } from './market';
import { forEachMarket } from './markets';
import { forgetUnusedNames } from './names';
import { createTables } from './tables';
import { defineTallyFunctions } from './tally';

const ADS_PER_TURN = 50;

/** Readies the search tables, and gives the listeners that keep them true. */
export function keepSearchInStep(context: Context): Listeners {
  const { db, users, chores } = context;
  defineTallyFunctions(db);
  const tables = forEachMarket(context, market => createTables(db, market));
  for (const kind of adKinds) tables[kind].bringUpToDate();

  /** Tells whether more may be waiting. */
  function refreshSome() {
    const turn = `SELECT ad FROM search_backlog ORDER BY ad LIMIT ${ADS_PER_TURN}`;
    const ads = db.all<ListedAd>(
      `SELECT ads.*, sellerType FROM ads CROSS JOIN users ON users.id = sellerId
       WHERE num IN (${turn}) AND status = 'active'`,
    );
    for (const ad of ads) tables[ad.kind].list(ad);
    return db.run(`DELETE FROM search_backlog WHERE ad IN (${turn})`).changes === ADS_PER_TURN;
  }

  const refreshTheRest = chores.every(MINUTE, 'search backlog', async () => {
    while (db.transaction(refreshSome)) await nextTurn();
  });
  chores.every(MINUTE, 'unused search names', () => forgetUnusedNames(context));

  return {
    adChanged({ before, after }) {
      if (after?.status === 'active') {
        tables[after.kind].list({ ...after, sellerType: users.get(after.sellerId).sellerType });
      } else if (before?.status === 'active') tables[before.kind].unlist(before.num);
    },

    // Thousands of ads at once would hold up every other request, so they take turns.
    userChanged({ before, after }) {
      if (before.sellerType === after.sellerType) return;
      db.run(
        `INSERT OR IGNORE INTO search_backlog
         SELECT num FROM ads WHERE sellerId = ? AND status = 'active'`,
        after.id,
      );
      if (refreshSome()) db.afterCommit(refreshTheRest);
    },
  };
}
