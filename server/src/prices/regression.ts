import { clamp } from '@sikka/contract/numbers';
import { Matrix, solve } from 'ml-matrix';
import { computeMedian, computeRobustDeviation, type WeightedValue } from './statistics';

export interface Observation extends WeightedValue {
  /** Scaled so that each coefficient has a standard normal prior. */
  features: number[];
}

interface LinearModel {
  intercept: number;
  slopes: number[];
}

const ITERATION_COUNT = 4;
const OUTLIER_DEVIATIONS = 4;
/** Bounds on the residual deviation, in log price. A few samples can underestimate it severely. */
const DEVIATION_BOUNDS = { min: 0.06, max: 0.2 };

/** Tukey's biweight: 1 at a residual of 0, falling to 0 at `cutoff` and beyond. */
const computeBiweight = (residual: number, cutoff: number) =>
  Math.max(0, 1 - (residual / cutoff) ** 2) ** 2;

/** Weighted ridge regression. The first coefficient is the intercept, which is not penalised. */
function solveRidge(design: Matrix, values: Matrix, weights: number[], penalty: number) {
  const weightedTranspose = design.transpose().mulRowVector(weights);
  const normalMatrix = weightedTranspose.mmul(design);
  for (let index = 1; index < normalMatrix.rows; index++) {
    normalMatrix.set(index, index, normalMatrix.get(index, index) + penalty);
  }
  const [intercept = 0, ...slopes] = solve(
    normalMatrix,
    weightedTranspose.mmul(values),
  ).to1DArray();
  return { intercept, slopes };
}

function computeResidual({ value, features }: Observation, { intercept, slopes }: LinearModel) {
  const effect = features.reduce(
    (total, feature, index) => total + feature * (slopes[index] ?? 0),
    0,
  );
  return value - intercept - effect;
}

const computeResiduals = (observations: Observation[], model: LinearModel) =>
  observations.map(row => ({ value: computeResidual(row, model), weight: row.weight }));

/**
 * Fits log prices by iteratively reweighted ridge regression. It starts from the median, so
 * outliers have zero weight from the first iteration.
 */
export function fitRobustRegression(observations: Observation[]) {
  const design = new Matrix(observations.map(row => [1, ...row.features]));
  const values = Matrix.columnVector(observations.map(row => row.value));
  let model: LinearModel = { intercept: computeMedian(observations), slopes: [] };

  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const residuals = computeResiduals(observations, model);
    const scale = clamp(computeRobustDeviation(residuals, 0), DEVIATION_BOUNDS);
    const weights = residuals.map(
      ({ value, weight }) => weight * computeBiweight(value, OUTLIER_DEVIATIONS * scale),
    );
    model = solveRidge(design, values, weights, scale ** 2);
  }

  const deviation = computeRobustDeviation(computeResiduals(observations, model), 0);
  const cutoff = OUTLIER_DEVIATIONS * clamp(deviation, DEVIATION_BOUNDS);
  return {
    intercept: model.intercept,
    deviation,
    isInlier: (row: Observation) => Math.abs(computeResidual(row, model)) < cutoff,
  };
}
