import { clamp } from '@sikka/contract/numbers';
import { sum } from 'd3-array';
import type { Core } from '../../core/core';
import type { CarAttributes } from './segments';

/** What age, mileage and regional specs do to the log price of any car. */
export interface MarketEffects {
  currentYear: number;
  /** One for each element of `getMarketFeatures`. */
  coefficients: number[];
}

/** Fitted on UAE ads. They apply until the market has enough ads of its own. */
export const DEFAULT_COEFFICIENTS = [-1.4, 0.19, -0.35, -0.19];

/** In years. Older cars no longer lose value with age. */
const AGE_BOUNDS = { min: -1, max: 25 };
/** Mileage is compared as log(km + offset), because each further kilometre matters less. */
const MILEAGE_OFFSET_KM = 100_000;

export const getLogMileage = ({ mileageKm }: CarAttributes) =>
  Math.log1p(mileageKm / MILEAGE_OFFSET_KM);

/** Unstated specs count as partly imported, since most cars in the UAE are GCC. */
export function getImportScore({ regionalSpecs }: CarAttributes) {
  if (regionalSpecs === null) return 0.25;
  return regionalSpecs === 'gcc' ? 0 : 1;
}

export function getMarketFeatures(car: CarAttributes, currentYear: number) {
  const ageInDecades = clamp(currentYear - car.year, AGE_BOUNDS) / 10;
  return [ageInDecades, ageInDecades ** 2, getLogMileage(car), getImportScore(car)];
}

export const getMarketEffect = (car: CarAttributes, { currentYear, coefficients }: MarketEffects) =>
  sum(getMarketFeatures(car, currentYear), (value, index) => value * (coefficients[index] ?? 0));

export function loadMarketEffects({ db, now }: Pick<Core, 'db' | 'now'>): MarketEffects {
  const [json] = db.column<string>('SELECT coefficients FROM market_effects WHERE id = 1');
  return {
    currentYear: new Date(now()).getUTCFullYear(),
    coefficients: json ? (JSON.parse(json) as number[]) : DEFAULT_COEFFICIENTS,
  };
}
