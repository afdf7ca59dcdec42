import { inverse, Matrix } from 'ml-matrix';
import { computeMedian, computeRobustDeviation, type WeightedValue } from '../statistics';
import { getCovariance, isSimilar, type PlateProfile } from './plateProfile';

/** `value` is an ad's log price without the usual premium of its number. */
interface Observation extends WeightedValue {
  profile: PlateProfile;
}

/** Of the log prices that sellers ask for identical plates. */
const NOISE_VARIANCE = 0.12 ** 2;
/** Large enough that the ads alone set a segment's price level. */
const LEVEL_VARIANCE = 10;
const OUTLIER_DEVIATIONS = 4;
/** Similar plates vary widely, so a price within a factor of 4 of theirs is never an outlier. */
const MIN_OUTLIER_CUTOFF = Math.log(4);
/** An ad this many standard deviations from what the others predict has half its weight. */
const HALF_WEIGHT_DEVIATIONS = 2;
/** Keeps a range from vanishing when a few sellers ask the same price. */
const MIN_DISPERSION = 0.2;

/** Drops each ad that is far from the median of the ads similar to it. */
export function removeOutliers<Row extends Observation>(observations: Row[]) {
  const residuals = observations.map(row => {
    const similarRows = observations.filter(other => isSimilar(row.profile, other.profile));
    return { row, value: row.value - computeMedian(similarRows), weight: row.weight };
  });
  const deviation = computeRobustDeviation(residuals, 0);
  const cutoff = Math.max(MIN_OUTLIER_CUTOFF, OUTLIER_DEVIATIONS * deviation);
  return residuals.filter(({ value }) => Math.abs(value) <= cutoff).map(({ row }) => row);
}

/**
 * Predicts `subject`'s log price by Bayesian linear regression. It is solved in its dual form,
 * with a row for each ad, because there are fewer ads than effects.
 */
export function predictPlateLogPrice(subject: PlateProfile, observations: Observation[]) {
  const median = computeMedian(observations);
  const values = Matrix.columnVector(observations.map(row => row.value - median));
  const listCovariances = (profile: PlateProfile) =>
    observations.map(row => LEVEL_VARIANCE + getCovariance(profile, row.profile));
  const covariance = new Matrix(observations.map(row => listCovariances(row.profile)));
  const computePrecision = (weights: number[]) =>
    inverse(Matrix.diag(weights.map(weight => NOISE_VARIANCE / weight)).add(covariance));

  // The first fit gives each ad's leave-one-out z-score, and the second weights the ads by it.
  const firstPrecision = computePrecision(observations.map(row => row.weight));
  const firstCoefficients = firstPrecision.mmul(values);
  const zScores = observations.map(({ weight }, index) => ({
    value: firstCoefficients.get(index, 0) / Math.sqrt(firstPrecision.get(index, index)),
    weight,
  }));
  const dispersion = Math.max(MIN_DISPERSION, computeRobustDeviation(zScores, 0));
  const robustWeights = zScores.map(
    ({ value, weight }) => weight / (1 + (value / dispersion / HALF_WEIGHT_DEVIATIONS) ** 2),
  );

  const subjectCovariances = Matrix.columnVector(listCovariances(subject));
  const influences = computePrecision(robustWeights).mmul(subjectCovariances);
  const priorVariance = LEVEL_VARIANCE + getCovariance(subject, subject) + NOISE_VARIANCE;
  return {
    logPrice: median + influences.dot(values) + subject.usualPremium,
    /** The standard deviation of one more ad's log price around `logPrice`. */
    deviation: dispersion * Math.sqrt(priorVariance - influences.dot(subjectCovariances)),
  };
}
