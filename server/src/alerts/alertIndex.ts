import { latestModelYear } from '@sikka/contract/limits';
import { hash } from 'node:crypto';
import type { AdRow } from '../ads/adRow';
import type { Batch } from '../core/jobs';
import type { Context } from '../feature';
import { ACTIVE_ADS } from '../search/listedAds';
import type { ListedAd } from '../search/market';
import { forEachMarket } from '../search/markets';
import { searchOf, type AlertRow } from './alertRow';
import { createIndexTable } from './indexTable';

/** How many alert numbers one query covers. A caller that stops early wastes at most one query. */
const MATCH_RANGE_SIZE = 10_000;
const REINDEX_BATCH_SIZE = 50;

const ACTIVE_ALERTS = 'SELECT num, kind, filters FROM alerts WHERE active AND num > ?';

type ActiveAlert = Pick<AlertRow, 'num' | 'kind' | 'filters'>;

/** Finds the alerts that match an ad without reading them all. */
export function createAlertIndex(context: Context) {
  const { db } = context;
  const tables = forEachMarket(context, market => createIndexTable(db, market));
  const recreateSql = Object.values(tables)
    .map(table => table.recreateSql)
    .join(';');

  const insertAlert = (alert: ActiveAlert) =>
    tables[alert.kind].insertAlert(alert.num, searchOf(alert).filters);
  const deleteAlert = (alert: ActiveAlert) => tables[alert.kind].deleteAlert(alert.num);

  /** Covers all that an alert's rows depend on. A current generation has a key for each year to date. */
  function computeFingerprint() {
    const searchLayouts = db.all('SELECT kind, name, layout FROM search_field_layouts');
    const catalogueRevision = context.catalogue.getRevision();
    const inputs = [recreateSql, searchLayouts, catalogueRevision, latestModelYear()];
    return hash('sha256', JSON.stringify(inputs));
  }

  /** Rewinds the reindexing if the fingerprint has changed, and returns whether it has. */
  function rewindIfOutdated() {
    const fingerprint = computeFingerprint();
    if (db.get('SELECT 1 FROM alert_index_state WHERE fingerprint = ?', fingerprint)) return false;
    db.run(
      'REPLACE INTO alert_index_state (rowid, fingerprint, lastAlertNum) VALUES (1, ?, 0)',
      fingerprint,
    );
    return true;
  }

  /** Returns whether more may remain. */
  function reindexNextAlerts() {
    const [lastAlertNum] = db.column<number | null>('SELECT lastAlertNum FROM alert_index_state');
    if (lastAlertNum === null) return false;
    const alerts = db.all<ActiveAlert>(
      `${ACTIVE_ALERTS} ORDER BY num LIMIT ${REINDEX_BATCH_SIZE}`,
      lastAlertNum,
    );
    for (const alert of alerts) {
      deleteAlert(alert);
      insertAlert(alert);
    }
    db.run('UPDATE alert_index_state SET lastAlertNum = ?', alerts.at(-1)?.num ?? null);
    return alerts.length > 0;
  }

  return {
    /** Call it until it returns false before `findMatches`, which misses any alert not yet indexed. */
    reindexNextAlerts,

    /** For the server's start, when the tables' columns may have changed. It leaves them empty. */
    recreateIfOutdated: () =>
      db.transaction(() => {
        if (rewindIfOutdated()) db.connection.exec(recreateSql);
      }),

    /** Fills the tables, and starts over if the keys have changed. */
    reindexBatch(batch: Batch) {
      rewindIfOutdated();
      return batch.runSteps(reindexNextAlerts);
    },

    /** Call after an alert is created, or switched on or off. */
    updateAlert(alert: AlertRow) {
      deleteAlert(alert);
      if (alert.active) insertAlert(alert);
    },

    /** Yields, in order, each `num` above `after` of an active alert whose search shows `ad`. */
    *findMatches(ad: AdRow, after = 0) {
      const listedAd = db.get<ListedAd>(`${ACTIVE_ADS} AND num = ?`, ad.num);
      if (!listedAd) return;
      const listMatches = tables[ad.kind].createMatcher(listedAd);
      const maxNum = db.number('SELECT max(num) FROM alerts');
      for (let firstNum = after + 1; firstNum <= maxNum; firstNum += MATCH_RANGE_SIZE) {
        yield* listMatches(firstNum, firstNum + MATCH_RANGE_SIZE - 1);
      }
    },
  };
}
