import { Bitmap } from './bitmap';
import type { IndexReader, MatchSet } from './indexReader';
import type { SortOrder } from './market';

/** SQLite sorts this many ads in about the time of one more split. */
const MAX_UNSPLIT_SIZE = 150;

/**
 * The ads whose value in the sort column is from `min` to `max`, inclusive. `adCount` is an
 * estimate, because a threshold's bitmap can still hold unlisted ads.
 */
export interface Partition extends MatchSet {
  min: number;
  max: number;
}

/** Bisects the matches at the sort column's thresholds, only as far as the caller iterates. */
export function partitionInOrder(reader: IndexReader, order: SortOrder, matchSet: MatchSet) {
  const { column, direction } = order;

  /** `higherAdCount` is the number of ads with a value above `partition.max`. */
  function* bisect(partition: Partition, higherAdCount: number): Generator<Partition> {
    const { min, max, matches, adCount } = partition;
    const thresholds = column.thresholds.filter(each => each > min && each <= max);
    const pivot = thresholds[Math.floor(thresholds.length / 2)];
    if (pivot === undefined || matches.size <= MAX_UNSPLIT_SIZE) {
      yield partition;
      return;
    }

    const adsFromPivot = reader.findAtLeast(column, pivot);
    const adCountFromPivot = adsFromPivot.size;
    const upper = {
      min: pivot,
      max,
      matches: adsFromPivot.andInPlace(matches),
      adCount: adCountFromPivot - higherAdCount,
    };
    const lower = {
      min,
      max: pivot - 1,
      matches: Bitmap.andNot(matches, upper.matches),
      adCount: adCount - upper.adCount,
    };
    const halves = [bisect(lower, adCountFromPivot), bisect(upper, higherAdCount)];
    for (const half of direction === 'ASC' ? halves : halves.reverse()) yield* half;
  }

  return bisect({ ...matchSet, min: 0, max: Number.MAX_SAFE_INTEGER }, 0);
}
