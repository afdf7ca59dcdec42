import type { AdKind } from '@sikka/contract/adFields';
import type { Db } from '../core/db';
import { Bitmap } from './bitmap';
import type { IndexReader } from './indexReader';
import type { SortOrder } from './market';

/** SQLite sorts this many ads in about the time of one more split. */
const MAX_UNSPLIT_SIZE = 100;

/** An ad's position in a sort order. */
export type Position = [value: number, num: number];

/** A part of a sort order: `limit` ads, after skipping `offset` of those that follow `after`. */
interface Slice {
  after?: Position;
  offset: number;
  limit: number;
}

/** The matches whose value in the sort column is from `min` to `max`, inclusive. */
interface Partition {
  ads: Bitmap;
  min: number;
  max: number;
}

/** Reads a slice of a set of ads in one sort order, without sorting the whole set. */
export function createSorter(db: Db, kind: AdKind, reader: IndexReader, order: SortOrder) {
  const { column, direction } = order;
  const isAscending = direction === 'ASC';
  const orderedAfter = `(${column.name}, num) ${isAscending ? '>' : '<'} (?, ?)
    ORDER BY ${column.name} ${direction}, num ${direction}`;
  const scanSql = `SELECT num FROM search_${kind} WHERE ${orderedAfter} LIMIT +?`;
  const sortSql = `SELECT num FROM json_each(?) CROSS JOIN search_${kind} ON num = value
    WHERE ${orderedAfter} LIMIT +?`;
  const valueSql = `SELECT ${column.name} FROM search_${kind} WHERE num = ?`;

  /** Bisects at the column's thresholds, only as far as the caller iterates. */
  function* splitInOrder({ ads, min, max }: Partition): Generator<Partition> {
    const thresholds = column.thresholds.filter(each => each > min && each <= max);
    const pivot = thresholds[Math.floor(thresholds.length / 2)];
    if (pivot === undefined || ads.size <= MAX_UNSPLIT_SIZE) return yield { ads, min, max };

    const upper = { ads: reader.findAtLeast(column, pivot).andInPlace(ads), min: pivot, max };
    const lower = { ads: Bitmap.andNot(ads, upper.ads), min, max: pivot - 1 };
    for (const half of isAscending ? [lower, upper] : [upper, lower]) yield* splitInOrder(half);
  }

  /** Scans the column's index, and falls back to sorting `ads` once the scan has cost as much. */
  function readFirstAds(ads: Bitmap, after: Position, count: number) {
    const nums: number[] = [];
    const maxScannedRows = ads.size > MAX_UNSPLIT_SIZE ? ads.size : 0;
    for (const num of db.iterateColumn<number>(scanSql, after, maxScannedRows)) {
      if (ads.has(num)) nums.push(num);
      if (nums.length === count) return nums;
    }
    return db.column<number>(sortSql, JSON.stringify(ads.toArray()), after, count);
  }

  return {
    getValue: (num: number) => db.number(valueSql, num),

    readSlice(matches: Bitmap, { after, offset, limit }: Slice) {
      const nums: number[] = [];
      let remainingOffset = offset;
      const all = { ads: matches, min: 0, max: Number.MAX_SAFE_INTEGER };
      for (const { ads, min, max } of splitInOrder(all)) {
        if (after && (isAscending ? max < after[0] : min > after[0])) continue;
        if (remainingOffset >= ads.size) {
          remainingOffset -= ads.size;
          continue;
        }
        const partitionStart: Position = isAscending ? [min, 0] : [max, Number.MAX_SAFE_INTEGER];
        const start = after && after[0] >= min && after[0] <= max ? after : partitionStart;
        const count = Math.min(ads.size, remainingOffset + limit - nums.length);
        nums.push(...readFirstAds(ads, start, count).slice(remainingOffset));
        if (nums.length === limit) break;
        remainingOffset = 0;
      }
      return nums;
    },
  };
}

export type Sorter = ReturnType<typeof createSorter>;
