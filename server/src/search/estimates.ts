import { SECOND } from '@sikka/contract/time';
import { LRUCache } from 'lru-cache';
import type { Db } from '../core/db';
import type { Layout } from './layout';
import { rowsOf, type Condition } from './market';

const TEXT_SAMPLE = 1000;

export interface Narrowing {
  valueCount: number;
  share: number;
}

export function getOrCompute<Value>(cache: Map<string, Value>, key: string, compute: () => Value) {
  const value = cache.get(key) ?? compute();
  cache.set(key, value);
  return value;
}

export type Estimates = ReturnType<ReturnType<typeof createEstimates>>;

/** What the planner knows of the data. It affects how fast an answer comes, never the answer. */
export function createEstimates(db: Db, { table, textIndex, spreadOf }: Layout) {
  const sizes = new LRUCache<string, number>({
    max: 100,
    ttl: 10 * SECOND,
    memoMethod: sql => db.number(sql) || 1,
  });
  const adCount = () => sizes.memo(`SELECT sum(ads) FROM ${spreadOf('sellerType')}`);
  const rowCount = (grouping: string) => sizes.memo(`SELECT count(*) FROM ${grouping}`);

  /** How many of a column's values pass these conditions, and what share of the ads has one. */
  function narrowing(column: string, conditions: Condition[]): Narrowing {
    if (conditions.length === 0) return { valueCount: rowCount(spreadOf(column)), share: 1 };
    const { sql, params } = rowsOf(spreadOf(column), conditions);
    return db.one(
      `SELECT count(*) AS valueCount, total(ads) / ? AS share FROM ${sql}`,
      adCount(),
      params,
    );
  }

  /** The share of the latest ads that a text query finds. */
  const textShare = (match: string) =>
    db.number(
      `SELECT count(*) FROM ${textIndex}(?) WHERE rowid >
         ifnull((SELECT num FROM ${table} ORDER BY num DESC LIMIT 1 OFFSET ${TEXT_SAMPLE}), 0)`,
      match,
    ) / Math.min(TEXT_SAMPLE, adCount());

  // One request plans many variants of its filters, and looks each estimate up once.
  return function forOneRequest() {
    const narrowings = new Map<string, Narrowing>();
    const textShares = new Map<string, number>();
    return {
      adCount: adCount(),
      rowCount,
      narrowing(column: string, conditions: Condition[]) {
        const key = column + conditions.map(({ sql, params }) => sql + params);
        return getOrCompute(narrowings, key, () => narrowing(column, conditions));
      },
      textShare: (match: string) => getOrCompute(textShares, match, () => textShare(match)),
    };
  };
}
