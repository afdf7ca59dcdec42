import type { AdKind } from '@sikka/contract/adFields';
import { least, sum } from 'd3-array';
import type { Db } from '../core/db';
import { Bitmap } from './bitmap';
import type { ChunkCache } from './chunkCache';
import { ALL_ADS_KEY, toThresholdKey, type Column, type Condition } from './market';

/** The ads that match a search, out of `adCount` listed ads. */
export interface MatchSet {
  matches: Bitmap;
  adCount: number;
}

export type IndexReader = ReturnType<typeof createIndexReader>;

/** Reads sets of active ads from the index. The caller owns each bitmap and may change it. */
export function createIndexReader(db: Db, chunkCache: ChunkCache, kind: AdKind) {
  const readChunks = (key: string) => chunkCache.readByKey(kind, key);
  const readOptionChunks = (prefix: string) => chunkCache.readByPrefix(kind, prefix);

  const findByAnyKey = (keys: string[]) =>
    [...new Set(keys)]
      .flatMap(readChunks)
      .reduce((union, chunk) => union.orInPlace(chunk.bitmap), new Bitmap());

  /** Thousands of numbers reach JavaScript sooner as one JSON text than row by row. */
  function selectNums(sql: string, ...params: unknown[]) {
    const [json = '[]'] = db.column<string>(
      `SELECT json_group_array(num) FROM (${sql})`,
      ...params,
    );
    return JSON.parse(json) as number[];
  }

  function findInRange({ name }: Column, min: number, exclusiveMax: number) {
    const sql = `SELECT num FROM search_${kind} WHERE ${name} >= ? AND ${name} < ?`;
    // Sorted values are inserted faster.
    return new Bitmap(new Uint32Array(selectNums(sql, min, exclusiveMax)).sort());
  }

  /** The nearest threshold's bitmap, corrected by the ads between that threshold and `min`. */
  function findAtLeast(column: Column, min: number) {
    const threshold = least(column.thresholds, each => Math.abs(each - min)) ?? Infinity;
    const ads = findByAnyKey([toThresholdKey(column, threshold)]);
    if (min < threshold) return ads.orInPlace(findInRange(column, min, threshold));
    if (min > threshold) return ads.andNotInPlace(findInRange(column, threshold, min));
    return ads;
  }

  function applyCondition(ads: Bitmap, condition: Condition) {
    if ('keys' in condition) return ads.andInPlace(findByAnyKey(condition.keys));
    if ('excludedKeys' in condition) return ads.andNotInPlace(findByAnyKey(condition.excludedKeys));
    const { column, operator, bound } = condition;
    if (operator === '>=') return ads.andInPlace(findAtLeast(column, bound));
    return ads.andNotInPlace(findAtLeast(column, bound + 1));
  }

  return {
    selectNums,
    findAtLeast,

    /** Starts from all listed ads, because the other bitmaps can still hold an unlisted one. */
    findMatches(conditions: Condition[]): MatchSet {
      const ads = findByAnyKey([ALL_ADS_KEY]);
      const adCount = ads.size;
      return { matches: conditions.reduce(applyCondition, ads), adCount };
    },

    /** How many of `candidates` have `key`. */
    countByKey: (key: string, candidates: Bitmap) =>
      sum(readChunks(key), chunk => chunk.bitmap.andCardinality(candidates)),

    /** The same for every key with one of `prefixes`, added up by label. Zeros are left out. */
    countByLabel(prefixes: string[], candidates: Bitmap) {
      const counts = new Map<string, number>();
      const labelsByKey = new Map<string, string>();
      for (const chunk of [...new Set(prefixes)].flatMap(readOptionChunks)) {
        // The chunks of one key can differ in spelling, so the first one labels them all.
        const label = labelsByKey.get(chunk.key) ?? chunk.label;
        labelsByKey.set(chunk.key, label);
        const count = chunk.bitmap.andCardinality(candidates);
        if (count > 0) counts.set(label, (counts.get(label) ?? 0) + count);
      }
      return Object.fromEntries(counts);
    },
  };
}
