import { getPatternClass, type PlatePriceSubject } from '@sikka/contract/platePrices';
import type { Db } from '../core/db';
import { excludeSeller, loadSegmentSample } from './candidates';
import { computeMedian, computeQuantile, computeRobustDeviation } from './statistics';
import {
  createEmptyValuation,
  createValuation,
  getSellerWeight,
  hasEnoughComparables,
  type AskingPrice,
} from './valuation';

const OUTLIER_DEVIATIONS = 3;
/** Similar plates vary widely, so a price within a factor of 2 of the median is never an outlier. */
const MIN_OUTLIER_CUTOFF = Math.log(2);

/** The median and quartiles of `candidates`: other sellers' plates in the same segment. */
export function estimatePlatePrice(candidates: AskingPrice[]) {
  if (!hasEnoughComparables(candidates)) return createEmptyValuation(candidates);

  const samples = candidates.map(plate => ({
    plate,
    value: Math.log(plate.priceAed),
    weight: getSellerWeight(plate, candidates),
  }));
  const median = computeMedian(samples);
  const deviation = computeRobustDeviation(samples, median);
  const cutoff = Math.max(MIN_OUTLIER_CUTOFF, OUTLIER_DEVIATIONS * deviation);
  const inliers = samples.filter(({ value }) => Math.abs(value - median) <= cutoff);
  return createValuation(
    inliers.map(({ plate }) => plate),
    {
      typical: computeMedian(inliers),
      low: computeQuantile(inliers, 0.25),
      high: computeQuantile(inliers, 0.75),
      caution: median - cutoff,
    },
  );
}

export const getPlateSegmentKey = ({ emirate, number }: PlatePriceSubject) =>
  `plate/${emirate}/${number.length}/${getPatternClass(number)}`;

/** Values a plate from the ads of every seller but `excludedMailbox`. */
export function valuePlate(db: Db, plate: PlatePriceSubject, excludedMailbox: string | undefined) {
  const candidates = loadSegmentSample(db, getPlateSegmentKey(plate));
  return estimatePlatePrice(excludeSeller(candidates, excludedMailbox));
}
