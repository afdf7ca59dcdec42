import type { Search } from '@sikka/contract/filters';
import { hasFilters, withoutFilters, type AnyFilters } from '@sikka/contract/searchEdits';
import { foldName } from '@sikka/contract/text';
import { hash } from 'node:crypto';
import type { AdRow } from '../ads/adRow';
import { inBatches } from '../core/inBatches';
import type { Context } from '../feature';
import { forEachMarket } from '../search/markets';
import { createReverseSearch } from '../search/reverseSearch';
import { searchOf, type AlertRow } from './alertRow';

const makeShelf = (make: string) => `make ${foldName(make)}`;
const modelShelf = (model: string) => `model ${foldName(model)}`;

/**
 * Finds the alerts that match an ad without reading them all. An active alert has a row on the
 * shelf of each model that it names, or else of each make, or else of its kind. Each filter that fits
 * in a number is a column, and the `rest` are left to search's own conditions.
 */
export function createSieve(context: Pick<Context, 'db' | 'catalogue'>) {
  const { db, catalogue } = context;
  const { car, plate } = forEachMarket(context, market => market.filters);
  const sieved = Object.entries({ ...car, ...plate }).filter(([, filter]) => filter.comparison);
  const columns = sieved.map(([name]) => name);
  const reverse = createReverseSearch(context, columns);

  const survivors = [':kindShelf', ':makeShelf', ':modelShelf']
    .map(
      shelf =>
        `SELECT num, rest FROM alert_sieve WHERE shelf = ${shelf} AND num > :after AND ${reverse.sql}`,
    )
    .join(' UNION ALL ');
  const insert = `INSERT INTO alert_sieve VALUES (?, ?, ${columns.map(() => '?')}, ?)`;

  /** Where an alert is shelved, and the filters that an ad on those shelves is sure to pass. */
  function placeOf(search: Search) {
    const { makes = [], models = [] }: AnyFilters = search.filters;
    if (models.length > 0) {
      const known = models.flatMap(catalogue.findModels).map(model => model.name);
      return { shelves: [...models, ...known].map(modelShelf), passed: [] };
    }
    if (makes.length > 0) {
      const known = makes.flatMap(make => catalogue.findMake(make)?.name ?? []);
      return { shelves: [...makes, ...known].map(makeShelf), passed: ['makes'] };
    }
    return { shelves: [search.kind], passed: [] };
  }

  function shelve(num: number, search: Search) {
    const { shelves, passed } = placeOf(search);
    const operands = Object.values(reverse.columnsOf(search));
    const untested = withoutFilters(search, [...passed, ...columns]);
    const rest = hasFilters(untested) ? JSON.stringify(untested.filters) : null;
    for (const shelf of new Set(shelves)) db.run(insert, shelf, num, operands, rest);
  }

  function rebuild() {
    db.connection.exec(`
      DROP TABLE IF EXISTS alert_sieve;
      CREATE TABLE alert_sieve (
        shelf TEXT NOT NULL,
        num INTEGER NOT NULL REFERENCES alerts ON DELETE CASCADE,
        ${columns.map(name => `${name} INTEGER`)},
        rest TEXT,
        PRIMARY KEY (shelf, num)
      ) STRICT, WITHOUT ROWID;
      CREATE INDEX alert_sieve_by_alert ON alert_sieve (num)`);
    for (const alert of db.all<AlertRow>('SELECT * FROM alerts WHERE active')) {
      shelve(alert.num, searchOf(alert));
    }
  }

  return {
    /** Builds the table afresh if the filters, their choices or the cars' spellings have changed. */
    bringUpToDate() {
      const spellings = catalogue
        .makes()
        .flatMap(make => [make, ...make.models])
        .map(named => [named.name, named.nameAr, named.aliases].join());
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
      const verdicts = new Map<string, boolean>();
      const params = {
        ...reverse.paramsOf(ad),
        kindShelf: ad.kind,
        makeShelf: ad.makeName && makeShelf(ad.makeName),
        modelShelf: ad.modelName && modelShelf(ad.modelName),
        after,
      };
      for (const { num, rest } of inBatches<{ rest: string | null }>(db, survivors, params)) {
        if (rest && !verdicts.has(rest))
          verdicts.set(rest, shows(searchOf({ kind: ad.kind, filters: rest })));
        if (!rest || verdicts.get(rest)) yield num;
      }
    },
  };
}
