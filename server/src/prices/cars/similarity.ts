import type { CarProfile } from './carProfile';
import { MAX_RATING_YEAR_DISTANCE } from './segments';

/** The standard deviation of the log price gap that one unit of each difference leaves. */
const DEVIATIONS = {
  badge: 0.2,
  variant: 0.16,
  trim: 0.04,
  generation: 0.28,
  /** Prices wander from one model year to the next. */
  yearStep: 0.06,
  /** A model also depreciates faster or slower than the market. */
  yearSlope: 0.045,
  logMileage: 0.2,
  importScore: 0.13,
};

const MAX_LOG_MILEAGE_DIFFERENCE = 0.8;

/** The variance of the gap between two cars' typical log prices, net of the market effects. */
export function getGapVariance(first: CarProfile, second: CarProfile) {
  const yearDistance = Math.abs(first.year - second.year);
  return (
    DEVIATIONS.badge ** 2 * Number(first.badgeName !== second.badgeName) +
    DEVIATIONS.variant ** 2 * Number(first.variantKey !== second.variantKey) +
    DEVIATIONS.trim ** 2 * Number(first.trimKey !== second.trimKey) +
    DEVIATIONS.generation ** 2 * Math.abs(first.generationIndex - second.generationIndex) +
    DEVIATIONS.yearStep ** 2 * yearDistance +
    (DEVIATIONS.yearSlope * yearDistance) ** 2 +
    (DEVIATIONS.logMileage * (first.logMileage - second.logMileage)) ** 2 +
    (DEVIATIONS.importScore * (first.importScore - second.importScore)) ** 2
  );
}

/** A car that states no grade may have any, but it is not assumed to have a badge. */
const hasComparableVariant = (first: CarProfile, second: CarProfile) =>
  first.familyName && second.familyName
    ? first.familyName === second.familyName
    : first.badgeName === second.badgeName;

/** Whether one car's price can support a rating of the other's. */
export const isComparable = (first: CarProfile, second: CarProfile) =>
  hasComparableVariant(first, second) &&
  Math.abs(first.generationIndex - second.generationIndex) < 1 &&
  Math.abs(first.year - second.year) <= MAX_RATING_YEAR_DISTANCE &&
  Math.abs(first.logMileage - second.logMileage) <= MAX_LOG_MILEAGE_DIFFERENCE;
