import { Matrix, solve } from 'ml-matrix';
import { createSellerQuota } from '../valuation';
import {
  DEFAULT_COEFFICIENTS,
  getMarketEffect,
  getMarketFeatures,
  type MarketEffects,
} from './marketEffects';
import { getModelKeyOfSegment, type CarPrice } from './segments';

const MIN_PAIR_COUNT = 200;
/** The ridge penalty on a departure from the defaults. It weighs about as much as 100 pairs. */
const RIDGE_PENALTY = 5;
/** A pair whose log prices differ by this much more than expected has half the weight. */
const HALF_WEIGHT_RESIDUAL = 0.4;

/**
 * Regresses the price difference between consecutive ads of one model and variant on their
 * differences in `getMarketFeatures`. Ads are added one at a time, so a job can pause between them.
 */
export function createMarketRegression(currentYear: number) {
  const defaults: MarketEffects = { currentYear, coefficients: DEFAULT_COEFFICIENTS };
  const featureCount = DEFAULT_COEFFICIENTS.length;
  const normalMatrix = Matrix.eye(featureCount, featureCount, RIDGE_PENALTY);
  const moments = Matrix.zeros(featureCount, 1);
  const previousCars = new Map<string, CarPrice>();
  const quota = createSellerQuota();
  let pairCount = 0;

  const getFeatures = (car: CarPrice) => Matrix.columnVector(getMarketFeatures(car, currentYear));
  const getResidual = (car: CarPrice) => Math.log(car.priceAed) - getMarketEffect(car, defaults);

  return {
    addCar(car: CarPrice) {
      if (!quota.acceptAd(car)) return;
      const groupKey = `${getModelKeyOfSegment(car.segmentKey)}/${car.variantName}`;
      const previous = previousCars.get(groupKey);
      previousCars.set(groupKey, car);
      if (!previous) return;

      const difference = getFeatures(car).sub(getFeatures(previous));
      const residual = getResidual(car) - getResidual(previous);
      const weight = 1 / (1 + (residual / HALF_WEIGHT_RESIDUAL) ** 2);
      normalMatrix.add(difference.mmul(difference.transpose()).mul(weight));
      moments.add(difference.mul(weight * residual));
      pairCount++;
    },

    /** Returns undefined with too few pairs. */
    solveCoefficients() {
      if (pairCount < MIN_PAIR_COUNT) return undefined;
      return solve(normalMatrix, moments).addColumnVector(DEFAULT_COEFFICIENTS).to1DArray();
    },
  };
}
