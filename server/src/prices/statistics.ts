import { sum } from 'd3-array';

export interface WeightedValue {
  value: number;
  weight: number;
}

/** Converts a median absolute deviation to the standard deviation of a normal distribution. */
const MAD_TO_STANDARD_DEVIATION = 1.4826;
const WEIGHT_EPSILON = 1e-9;

/** The smallest value at which the cumulative weight reaches `fraction` of the total. */
function computeQuantile(samples: WeightedValue[], fraction: number) {
  let remainingWeight = fraction * sum(samples, sample => sample.weight);
  for (const { value, weight } of samples.toSorted((a, b) => a.value - b.value)) {
    remainingWeight -= weight;
    if (remainingWeight < WEIGHT_EPSILON) return value;
  }
  throw new RangeError(`No quantile at fraction ${fraction} of ${samples.length} samples.`);
}

export const computeMedian = (samples: WeightedValue[]) => computeQuantile(samples, 0.5);

/** An estimate of the standard deviation around `center` that outliers do not inflate. */
export function computeRobustDeviation(samples: WeightedValue[], center: number) {
  const deviations = samples.map(({ value, weight }) => ({
    value: Math.abs(value - center),
    weight,
  }));
  return MAD_TO_STANDARD_DEVIATION * computeMedian(deviations);
}
