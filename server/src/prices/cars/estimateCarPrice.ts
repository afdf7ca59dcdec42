import { clamp } from '@sikka/contract/numbers';
import { group, sort } from 'd3-array';
import {
  countSellers,
  createEmptyValuation,
  createRoughValuation,
  createSellerQuota,
  createValuation,
  getSellerWeight,
  hasEnoughComparables,
} from '../valuation';
import type { CarProfile } from './carProfile';
import { predictLogPrice } from './kriging';
import type { CarPrice } from './segments';
import { getGapVariance, isComparable } from './similarity';

export type Candidate = CarPrice & { profile: CarProfile };

const MAX_NEIGHBOUR_COUNT = 30;
/** Calibrated on real ads, so that the range holds 7 prices in 10. */
const RANGE_DEVIATIONS = { rated: 1.38, rough: 1.62 };
/** Half the width of the range, in log price. */
const MIN_MARGIN = 0.05;
/** A wider range would tell a user nothing. */
const MAX_MARGIN = 0.6;
const MIN_ROUGH_SELLER_COUNT = 2;
/** The discount from the typical price beyond which a price is implausible. */
const CAUTION_DISCOUNT_BOUNDS = { min: 0.3, max: 0.45 };
const CAUTION_MARGINS = 3;

const filterComparables = (subject: CarProfile, cars: Candidate[]) =>
  cars.filter(car => isComparable(car.profile, subject));

/** Whether every neighbour of `subject` can be a different seller's comparable. */
export const canFillNeighbours = (subject: CarProfile, candidates: Candidate[]) =>
  countSellers(filterComparables(subject, candidates)) >= MAX_NEIGHBOUR_COUNT;

/** The candidates most like `subject`. A seller's further ads take only the places left over. */
function selectNeighbours(subject: CarProfile, candidates: Candidate[]) {
  const ranking = sort(candidates, car => getGapVariance(car.profile, subject));
  const adsOfSellers = [...group(ranking, car => car.mailbox).values()];
  const nearestOfEachSeller = adsOfSellers.flatMap(ads => ads.slice(0, 1));
  return [...new Set([...nearestOfEachSeller, ...ranking])]
    .filter(createSellerQuota().acceptAd)
    .slice(0, MAX_NEIGHBOUR_COUNT);
}

function predictPrices(subject: CarProfile, neighbours: Candidate[], rangeDeviations: number) {
  const observations = neighbours.map(car => ({
    car,
    profile: car.profile,
    value: Math.log(car.priceAed) - car.profile.marketEffect + subject.marketEffect,
    weight: getSellerWeight(car, neighbours),
  }));
  const { logPrice, deviation, inliers } = predictLogPrice(subject, observations);
  const margin = Math.max(MIN_MARGIN, rangeDeviations * deviation);
  const cautionDiscount = clamp(CAUTION_MARGINS * margin, CAUTION_DISCOUNT_BOUNDS);
  return {
    margin,
    inliers: inliers.map(({ car }) => car),
    logPrices: {
      typical: logPrice,
      low: logPrice - margin,
      high: logPrice + margin,
      // In a very wide range, the bounded discount alone could lie above `low`.
      caution: logPrice + Math.min(Math.log(1 - cautionDiscount), -2 * margin),
    },
  };
}

/** An estimate that can support a rating. It is empty with too few comparables in `candidates`. */
export function estimateCarPrice(subject: CarProfile, candidates: Candidate[]) {
  const neighbours = selectNeighbours(subject, candidates);
  const comparables = filterComparables(subject, neighbours);
  if (!hasEnoughComparables(comparables)) return createEmptyValuation(comparables);

  const { inliers, logPrices, margin } = predictPrices(subject, neighbours, RANGE_DEVIATIONS.rated);
  if (margin > MAX_MARGIN) return createEmptyValuation(comparables);
  return createValuation(filterComparables(subject, inliers), logPrices);
}

/** An estimate from any cars of the model, for a car that has too few comparables. */
export function estimateRoughCarPrice(subject: CarProfile, candidates: Candidate[]) {
  const neighbours = selectNeighbours(subject, candidates);
  if (countSellers(neighbours) < MIN_ROUGH_SELLER_COUNT) return createEmptyValuation(neighbours);

  const { inliers, logPrices, margin } = predictPrices(subject, neighbours, RANGE_DEVIATIONS.rough);
  // No market effect turns the price of a C 200 into that of a C 63.
  const isBadgePriced =
    !subject.badgeName || inliers.some(car => car.profile.badgeName === subject.badgeName);
  const isInformative =
    isBadgePriced && margin <= MAX_MARGIN && countSellers(inliers) >= MIN_ROUGH_SELLER_COUNT;
  return isInformative ? createRoughValuation(inliers, logPrices) : createEmptyValuation(inliers);
}
