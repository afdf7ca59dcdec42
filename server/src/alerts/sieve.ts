import type { Search } from '@sikka/contract/filters';
import { withoutFilters, type AnyFilters } from '@sikka/contract/searchEdits';
import { hash } from 'node:crypto';
import type { AdRow } from '../ads/adRow';
import { inBatches } from '../core/inBatches';
import type { Context } from '../feature';
import { forEachMarket } from '../search/markets';
import { createReverseSearch } from '../search/reverseSearch';
import { searchOf, type AlertRow } from './alertRow';

/**
 * Finds the alerts that match an ad without reading them all. An active alert has a row on the
 * shelf of each make that it names, or on its kind's shelf if it names none. Each filter that fits
 * in a number is a column, and the `rest` are left to search's own conditions.
 */
export function createSieve(context: Pick<Context, 'db' | 'catalogue'>) {
  const { db, catalogue } = context;
  const { car, plate } = forEachMarket(context, market => market.filters);
  const sieved = Object.entries({ ...car, ...plate }).filter(([, filter]) => filter.comparison);
  const columns = sieved.map(([name]) => name);
  const reverse = createReverseSearch(context, columns);

  const shelfOf = (make: string) => `make ${reverse.makeKey(make)}`;
  const onShelf = (shelf: string) =>
    `SELECT num, rest FROM alert_sieve WHERE shelf = ${shelf} AND num > :after AND ${reverse.sql}`;
  const survivors = `${onShelf(':kindShelf')} UNION ALL ${onShelf(':makeShelf')}`;
  const insert = `REPLACE INTO alert_sieve VALUES (?, ?, ${columns.map(() => '?')}, ?)`;

  function shelve(num: number, search: Search) {
    const { makes = [] }: AnyFilters = search.filters;
    const operands = Object.values(reverse.columnsOf(search));
    const rest = JSON.stringify(withoutFilters(search, ['makes', ...columns]).filters);
    for (const shelf of makes.length > 0 ? makes.map(shelfOf) : [search.kind]) {
      db.run(insert, shelf, num, operands, rest);
    }
  }

  function rebuild() {
    db.connection.exec(`
      DROP TABLE IF EXISTS alert_sieve;
      CREATE TABLE alert_sieve (
        shelf TEXT NOT NULL,
        num INTEGER NOT NULL REFERENCES alerts ON DELETE CASCADE,
        ${columns.map(name => `${name} INTEGER`)},
        rest TEXT NOT NULL,
        PRIMARY KEY (shelf, num)
      ) STRICT, WITHOUT ROWID;
      CREATE INDEX alert_sieve_by_alert ON alert_sieve (num)`);
    for (const alert of db.all<AlertRow>('SELECT * FROM alerts WHERE active')) {
      shelve(alert.num, searchOf(alert));
    }
  }

  return {
    /** Builds the table afresh if the filters, their choices or the makes' spellings have changed. */
    bringUpToDate() {
      const spellings = catalogue.makes().map(make => [make.name, make.nameAr, make.aliases]);
      const fingerprint = hash('sha256', JSON.stringify([sieved, spellings.sort()]));
      if (db.get('SELECT 1 FROM alert_sieve_layout WHERE fingerprint = ?', fingerprint)) return;
      db.transaction(() => {
        rebuild();
        db.run('REPLACE INTO alert_sieve_layout (rowid, fingerprint) VALUES (1, ?)', fingerprint);
      });
    },

    /** Takes note of a new alert, or of one that was switched on or off. */
    track(alert: AlertRow) {
      db.run('DELETE FROM alert_sieve WHERE num = ?', alert.num);
      if (alert.active) shelve(alert.num, searchOf(alert));
    },

    /** The numbers above `after`, in order, of the active alerts whose search shows this ad. */
    *matching(ad: AdRow, after = 0) {
      const shows = reverse.matcherFor(ad);
      const verdicts: Record<string, boolean> = {};
      const shelves = { kindShelf: ad.kind, makeShelf: ad.makeName && shelfOf(ad.makeName) };
      const params = { ...reverse.paramsOf(ad), ...shelves, after };
      for (const { num, rest } of inBatches<{ rest: string }>(db, survivors, params)) {
        verdicts[rest] ??= shows(searchOf({ kind: ad.kind, filters: rest }));
        if (verdicts[rest]) yield num;
      }
    },
  };
}
