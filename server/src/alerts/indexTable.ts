import { least } from 'd3-array';
import type { Db } from '../core/db';
import {
  ALL_ADS_KEY,
  isGiven,
  listEntries,
  toConditions,
  type ListedAd,
  type Market,
} from '../search/market';

type Filters = Record<string, unknown>;

/**
 * An inverted index of one market's alerts, by the keys that search indexes ads with.
 *
 * A filter that has a `comparison` is an integer column. Every other filter becomes lists of keys,
 * and a matching ad has a key from each list, and no excluded key. An alert has a row for each key
 * of its shortest list, so matching reads only the rows of the ad's own keys.
 */
export function createIndexTable(db: Db, market: Market) {
  const table = `alert_index_${market.kind}`;
  const comparisons = Object.entries(market.filters).flatMap(([name, { comparison }]) =>
    comparison ? [{ name, ...comparison }] : [],
  );

  const insertSql = `INSERT INTO ${table} VALUES (?, ?, ${comparisons.map(() => '?')}, ?, ?)`;
  const comparisonsSql = comparisons
    .map(({ name, operator }) => `(${name} IS NULL OR ? ${operator} ${name})`)
    .join(' AND ');
  const matchSql = `
    WITH ad_keys (key) AS (SELECT value FROM json_each(:adKeys))
    SELECT DISTINCT num FROM ad_keys CROSS JOIN ${table} USING (key)
    WHERE num BETWEEN :firstNum AND :lastNum AND ${comparisonsSql}
      AND (otherKeyLists IS NULL OR NOT EXISTS (
        SELECT 1 FROM json_each(otherKeyLists) AS list
        WHERE NOT EXISTS (SELECT 1 FROM json_each(list.value) WHERE value IN ad_keys)))
      AND (excludedKeys IS NULL OR NOT EXISTS (
        SELECT 1 FROM json_each(excludedKeys) WHERE value IN ad_keys))
    ORDER BY num`;

  const toKeyConditions = (filters: Filters) =>
    Object.keys(filters)
      .filter(name => !market.filters[name]?.comparison)
      .flatMap(name => toConditions(market, name, filters))
      .map(condition => {
        if (!('column' in condition)) return condition;
        throw new Error(`A filter that bounds ${condition.column.name} must have a comparison.`);
      });

  return {
    recreateSql: `
      DROP TABLE IF EXISTS ${table};
      CREATE TABLE ${table} (
        key TEXT NOT NULL,
        num INTEGER NOT NULL REFERENCES alerts ON DELETE CASCADE,
        ${comparisons.map(({ name }) => `${name} INTEGER`)},
        otherKeyLists TEXT,
        excludedKeys TEXT,
        PRIMARY KEY (key, num)
      ) STRICT, WITHOUT ROWID;
      CREATE INDEX ${table}_by_alert ON ${table} (num)`,

    insertAlert(num: number, filters: Filters) {
      const operands = comparisons.map(({ name, toOperand }) => {
        const given = filters[name];
        return isGiven(given) ? toOperand(given) : null;
      });
      const conditions = toKeyConditions(filters);
      const keyLists = conditions.flatMap(each =>
        'keys' in each ? [[...new Set(each.keys)]] : [],
      );
      const excludedKeys = conditions.flatMap(each => ('keys' in each ? [] : each.excludedKeys));
      const rowKeys = least(keyLists, keys => keys.length) ?? [ALL_ADS_KEY];
      const otherKeyLists = keyLists.filter(keys => keys !== rowKeys);
      const jsonColumns = [otherKeyLists, excludedKeys].map(list =>
        list.length > 0 ? JSON.stringify(list) : null,
      );
      for (const key of rowKeys) db.run(insertSql, key, num, operands, jsonColumns);
    },

    deleteAlert: (num: number) => db.run(`DELETE FROM ${table} WHERE num = ?`, num),

    /** Returns a function that lists, in order, the alerts in a range of `num` that match `ad`. */
    createMatcher(ad: ListedAd) {
      const entryKeys = listEntries(market, ad).map(entry => entry.key);
      const adKeys = JSON.stringify([...new Set(entryKeys)]);
      const values = comparisons.map(({ getValue }) => getValue(ad));
      return (firstNum: number, lastNum: number) =>
        db.column<number>(matchSql, values, { adKeys, firstNum, lastNum });
    },
  };
}
