import { clamp } from '@sikka/contract/numbers';
import { MIN_SELLER_COUNT } from '@sikka/contract/prices';
import { sum } from 'd3-array';
import type { Db } from '../core/db';
import { loadSegmentSample } from './candidates';
import { fitRobustRegression, type Observation } from './regression';
import { getCarSegmentKey, type CarAttributes } from './segments';
import { computeMedian } from './statistics';
import {
  countSellers,
  createEmptyValuation,
  createSellerQuota,
  createValuation,
  getSellerWeight,
  hasEnoughComparables,
  type AskingPrice,
} from './valuation';

export type CarPrice = AskingPrice & CarAttributes;
type CarObservation = Observation & { car: CarPrice };

const YEAR_OFFSETS = [0, -1, 1, -2, 2, -3, 3];
const MAX_COMPARABLE_COUNT = 30;
/** Mileage is compared as log(km + offset), because each further kilometre matters less. */
const MILEAGE_OFFSET_KM = 100_000;
const MAX_LOG_MILEAGE_DIFFERENCE = 0.8;
/** How far a fair price may be from the typical price, as a fraction of it. */
const FAIR_MARGIN_BOUNDS = { min: 0.05, max: 0.12 };
/** The discount from the typical price beyond which a price is implausible. */
const CAUTION_DISCOUNT_BOUNDS = { min: 0.3, max: 0.45 };
const CAUTION_DEVIATIONS = 3;

interface Predictor {
  getDifference(comparable: CarAttributes, subject: CarAttributes): number;
  /** The prior of the effect on log price of one unit of difference. The data overrides it. */
  priorMean: number;
  priorDeviation: number;
}

/** Unstated specs count as partly imported, since most cars in the UAE are GCC. */
function getImportScore({ regionalSpecs }: CarAttributes) {
  if (regionalSpecs === null) return 0.25;
  return regionalSpecs === 'gcc' ? 0 : 1;
}

const getLogMileageDifference = (comparable: CarAttributes, subject: CarAttributes) =>
  Math.log((comparable.mileageKm + MILEAGE_OFFSET_KM) / (subject.mileageKm + MILEAGE_OFFSET_KM));

const BASE_PREDICTORS: Predictor[] = [
  {
    getDifference: (comparable, subject) => comparable.year - subject.year,
    priorMean: 0.075,
    priorDeviation: 0.05,
  },
  {
    // Depreciation is not linear, and a new generation adds a step.
    getDifference: (comparable, subject) => Math.abs(comparable.year - subject.year),
    priorMean: 0,
    priorDeviation: 0.02,
  },
  { getDifference: getLogMileageDifference, priorMean: -0.45, priorDeviation: 0.3 },
  {
    getDifference: (comparable, subject) => getImportScore(comparable) - getImportScore(subject),
    priorMean: -0.17,
    priorDeviation: 0.08,
  },
  {
    getDifference: (comparable, subject) =>
      Number(comparable.regionalSpecs !== subject.regionalSpecs),
    priorMean: 0,
    priorDeviation: 0.04,
  },
];

const TRIM_PREDICTOR: Predictor = {
  getDifference: (comparable, subject) => Number(comparable.trimKey !== subject.trimKey),
  priorMean: 0,
  priorDeviation: 0.15,
};

/** The model years whose ads are compared with a car of `year`, nearest first. */
export const getComparableYears = (year: number) => YEAR_OFFSETS.map(offset => year + offset);

/** The trim is used only when enough sellers offer it that none of them sets its premium. */
function isTrimCommon({ trimKey }: CarAttributes, cars: CarPrice[]) {
  return !!trimKey && countSellers(cars.filter(car => car.trimKey === trimKey)) >= MIN_SELLER_COUNT;
}

/** The candidates whose prices need the smallest adjustment, most similar first. */
function selectNearest(subject: CarAttributes, candidates: CarPrice[], predictors: Predictor[]) {
  function getDistance(car: CarPrice) {
    let distance = 0;
    for (const { getDifference, priorMean, priorDeviation } of predictors) {
      distance += getDifference(car, subject) ** 2 * (priorMean ** 2 + priorDeviation ** 2);
    }
    return distance;
  }

  const ranking = candidates
    .filter(car => Math.abs(getLogMileageDifference(car, subject)) <= MAX_LOG_MILEAGE_DIFFERENCE)
    .map(car => ({ car, distance: getDistance(car) }))
    .sort((a, b) => a.distance - b.distance);
  const quota = createSellerQuota();
  const nearest: CarPrice[] = [];
  for (const { car } of ranking) {
    if (quota.acceptAd(car)) nearest.push(car);
    if (nearest.length === MAX_COMPARABLE_COUNT) break;
  }
  return nearest;
}

/** Log prices net of the prior effects. The subject's features are all 0: it is the intercept. */
function createObservations(subject: CarAttributes, cars: CarPrice[], predictors: Predictor[]) {
  return cars.map((car): CarObservation => ({
    car,
    value:
      Math.log(car.priceAed) -
      sum(predictors, ({ getDifference, priorMean }) => getDifference(car, subject) * priorMean),
    features: predictors.map(
      ({ getDifference, priorDeviation }) => getDifference(car, subject) * priorDeviation,
    ),
    weight: getSellerWeight(car, cars),
  }));
}

/** Shifts other trims to the median of the subject's trim, so neither group looks like outliers. */
function alignTrims(subject: CarAttributes, observations: CarObservation[]) {
  const isSameTrim = ({ car }: CarObservation) => car.trimKey === subject.trimKey;
  const otherTrims = observations.filter(row => !isSameTrim(row));
  const cars = observations.map(row => row.car);
  if (otherTrims.length === 0 || !isTrimCommon(subject, cars)) return observations;

  const premium = computeMedian(observations.filter(isSameTrim)) - computeMedian(otherTrims);
  return observations.map(row => (isSameTrim(row) ? row : { ...row, value: row.value + premium }));
}

/** Values a car from `candidates`: other sellers' ads for its model in the comparable years. */
export function estimateCarPrice(subject: CarAttributes, candidates: CarPrice[]) {
  const predictors = isTrimCommon(subject, candidates)
    ? [...BASE_PREDICTORS, TRIM_PREDICTOR]
    : BASE_PREDICTORS;
  const nearest = selectNearest(subject, candidates, predictors);
  if (!hasEnoughComparables(nearest)) return createEmptyValuation(nearest);

  const observations = alignTrims(subject, createObservations(subject, nearest, predictors));
  const { intercept, deviation, isInlier } = fitRobustRegression(observations);
  const fairMargin = clamp(deviation, FAIR_MARGIN_BOUNDS);
  const cautionDiscount = clamp(CAUTION_DEVIATIONS * deviation, CAUTION_DISCOUNT_BOUNDS);
  const inliers = observations.filter(isInlier).map(({ car }) => car);
  return createValuation(inliers, {
    typical: intercept,
    low: intercept + Math.log(1 - fairMargin),
    high: intercept + Math.log(1 + fairMargin),
    caution: intercept + Math.log(1 - cautionDiscount),
  });
}

export const loadCarCandidates = (db: Db, modelKey: string, year: number) =>
  getComparableYears(year).flatMap(comparableYear =>
    loadSegmentSample<CarPrice>(db, getCarSegmentKey(modelKey, comparableYear)),
  );
