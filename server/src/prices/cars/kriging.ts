import { sum } from 'd3-array';
import { CholeskyDecomposition, Matrix } from 'ml-matrix';
import { computeMedian, computeRobustDeviation, type WeightedValue } from '../statistics';
import type { CarProfile } from './carProfile';
import { getGapVariance, isComparable } from './similarity';

/** `value` is an ad's log price, adjusted to the subject by the market effects. */
interface Observation extends WeightedValue {
  profile: CarProfile;
}

/** The usual scatter of log prices between ads for identical cars. */
const NOISE_DEVIATION = 0.09;
const OUTLIER_DEVIATIONS = 5;
const HALF_WEIGHT_DEVIATIONS = 1.5;
/** The usual scatter weighs as much as that of this many sellers' ads. */
const PRIOR_SELLER_COUNT = 3;
const ITERATION_COUNT = 3;

/** The generalised least squares mean. Ads that differ from `subject` alike have correlated errors. */
function solveMean(subject: CarProfile, observations: Observation[]) {
  const rows = observations.map(({ profile, value, weight }) => ({
    profile,
    value,
    gapVariance: getGapVariance(profile, subject),
    noiseVariance: NOISE_DEVIATION ** 2 / weight,
  }));
  const covariance = rows.map(row =>
    rows.map(
      column =>
        (row.gapVariance + column.gapVariance - getGapVariance(row.profile, column.profile)) / 2 +
        (row === column ? row.noiseVariance : 0),
    ),
  );
  const solution = new CholeskyDecomposition(covariance).solve(
    new Matrix(rows.map(({ value }) => [1, value])),
  );
  const precision = sum(solution.getColumn(0));
  const mean = sum(solution.getColumn(1)) / precision;
  const getCoefficient = (index: number) => solution.get(index, 1) - mean * solution.get(index, 0);
  return {
    mean,
    meanVariance: 1 / precision,
    residuals: rows.map(({ noiseVariance }, index) => noiseVariance * getCoefficient(index)),
  };
}

/** Drops the outliers, and gives the rest Cauchy weights. `residuals` has one per observation. */
function applyRobustWeights<Row extends Observation>(observations: Row[], residuals: number[]) {
  const samples = observations.map((original, index) => ({
    original,
    value: residuals[index] ?? 0,
    weight: original.weight,
  }));
  const scale = Math.max(NOISE_DEVIATION, computeRobustDeviation(samples, 0));
  return samples
    .filter(({ value }) => Math.abs(value) <= OUTLIER_DEVIATIONS * scale)
    .map(({ original, value, weight }) => ({
      original,
      profile: original.profile,
      value: original.value,
      weight: weight / (1 + (value / (HALF_WEIGHT_DEVIATIONS * NOISE_DEVIATION)) ** 2),
    }));
}

/** Each ad's distance from the median of its own comparables, so a C 63 is no outlier among C 200s. */
function getInitialResiduals(observations: Observation[]) {
  // Sorted once here, each median's own sort has nothing to move.
  const sorted = observations.toSorted((first, second) => first.value - second.value);
  return observations.map(
    ({ value, profile }) =>
      value - computeMedian(sorted.filter(other => isComparable(other.profile, profile))),
  );
}

/**
 * Predicts the log price of `subject` by ordinary kriging with iterative reweighting. It starts
 * from medians, so outliers have no weight from the first iteration.
 */
export function predictLogPrice<Row extends Observation>(subject: CarProfile, observations: Row[]) {
  let inliers = observations;
  let fit = { mean: 0, meanVariance: 0, residuals: getInitialResiduals(observations) };
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const weighted = applyRobustWeights(inliers, fit.residuals);
    inliers = weighted.map(({ original }) => original);
    fit = solveMean(subject, weighted);
  }

  const totalResidual = sum(
    inliers,
    ({ weight }, index) => weight * Math.abs(fit.residuals[index] ?? 0),
  );
  const dispersion =
    (PRIOR_SELLER_COUNT + totalResidual / NOISE_DEVIATION) /
    (PRIOR_SELLER_COUNT + sum(inliers, ({ weight }) => weight) - 1);
  return {
    logPrice: fit.mean,
    /** The scale of the error in predicting one more ad's log price. */
    deviation: dispersion * Math.sqrt(NOISE_DEVIATION ** 2 + fit.meanVariance),
    inliers,
  };
}
