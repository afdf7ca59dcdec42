import type { AdKind } from '@sikka/contract/adFields';
import { range } from 'd3-array';
import type { Db } from '../core/db';
import type { Bitmap } from './bitmap';
import type { IndexReader, MatchSet } from './indexReader';
import type { SortOrder } from './market';
import { partitionInOrder, type Partition } from './partitions';

/** Looking up and sorting one ad takes as long as scanning this many rows of an index. */
const SORT_COST_IN_ROWS = 3;
/** The first scan reads this many times the rows that evenly spread matches would need. */
const SCAN_MARGIN = 1.5;
const MAX_AD_NUM = 2 ** 32 - 1;

/** An ad's position in a sort order. */
export type Position = [value: number, num: number];

/** `limit` ads of a sort order, which follow either the position `after` or `offset` other ads. */
interface Slice {
  after?: Position;
  offset?: number;
  limit: number;
}

export type Sorter = ReturnType<typeof createSorter>;

/** Reads a slice of a set of ads in one sort order, without sorting the whole set. */
export function createSorter(db: Db, kind: AdKind, reader: IndexReader, order: SortOrder) {
  const { column, direction } = order;
  const isAscending = direction === 'ASC';
  const orderedAfter = `(${column.name}, num) ${isAscending ? '>' : '<'} (?, ?)
    ORDER BY ${column.name} ${direction}, num ${direction}`;
  // Without the unary plus, SQLite prepares the statement again for each value of LIMIT.
  const scanSql = `SELECT num FROM search_${kind} WHERE ${orderedAfter} LIMIT +?`;
  const sortSql = `SELECT num FROM json_each(?) CROSS JOIN search_${kind} ON num = value
    WHERE ${orderedAfter} LIMIT +?`;

  /** For ads with equal values, since a bitmap is ordered by `num`. */
  function readInNumOrder(matches: Bitmap, [, afterNum]: Position, count: number) {
    const firstRank = isAscending
      ? matches.rank(afterNum)
      : matches.rangeCardinality(0, afterNum) - 1;
    const ranks = range(count).map(index => (isAscending ? firstRank + index : firstRank - index));
    return ranks.filter(rank => rank >= 0).flatMap(rank => matches.select(rank) ?? []);
  }

  function sortMatches(matches: Bitmap, after: Position, count: number) {
    // Newest first is then nearly sorted already, which makes SQLite's sort cheaper.
    const nums = isAscending ? matches.toArray() : matches.toArray().reverse();
    return db.column<number>(sortSql, JSON.stringify(nums), after, count);
  }

  /** Scans the column's index for as long as that is cheaper than sorting all the matches. */
  function readPartition(
    { min, max, matches, adCount }: Partition,
    after: Position,
    count: number,
  ) {
    if (min === max) return readInNumOrder(matches, after, count);
    // Unlisted ads can make `adCount` zero or negative, and `rowLimit` must be positive to grow.
    const rowsPerMatch = Math.max(1, adCount / matches.size);
    const firstRowLimit = Math.ceil(SCAN_MARGIN * count * rowsPerMatch);
    for (let rowLimit = firstRowLimit; rowLimit < matches.size * SORT_COST_IN_ROWS; rowLimit *= 3) {
      const nums = reader.selectNums(scanSql, after, rowLimit).filter(num => matches.has(num));
      if (nums.length >= count) return nums.slice(0, count);
    }
    return sortMatches(matches, after, count);
  }

  /** Where to start reading a partition, or undefined if it ends before `after`. */
  function findStart({ min, max }: Partition, after: Position | undefined): Position | undefined {
    if (isAscending) {
      if (!after || after[0] < min) return [min, 0];
      return after[0] <= max ? after : undefined;
    }
    if (!after || after[0] > max) return [max, MAX_AD_NUM];
    return after[0] >= min ? after : undefined;
  }

  return {
    getValue: (num: number) =>
      db.number(`SELECT ${column.name} FROM search_${kind} WHERE num = ?`, num),

    readSlice(matchSet: MatchSet, { after, offset = 0, limit }: Slice) {
      const nums: number[] = [];
      let remainingOffset = offset;
      for (const partition of partitionInOrder(reader, order, matchSet)) {
        const start = findStart(partition, after);
        const matchCount = partition.matches.size;
        if (start && remainingOffset < matchCount) {
          const count = Math.min(matchCount, remainingOffset + limit - nums.length);
          nums.push(...readPartition(partition, start, count).slice(remainingOffset));
          if (nums.length === limit) break;
        }
        remainingOffset = Math.max(0, remainingOffset - matchCount);
      }
      return nums;
    },
  };
}
