import { limits } from './limits';
import { readNumber } from './numbers';
import { parseAed } from './units';

export const priceDirections = ['lower', 'raise'] as const;
export const priceUnits = ['aed', 'percent'] as const;

export interface PriceChange {
  direction: (typeof priceDirections)[number];
  unit: (typeof priceUnits)[number];
  amount: number;
}

const ROUNDING_THRESHOLD_AED = 10_000;
const ROUNDING_STEP_AED = 100;

export const parseChangeAmount = (text: string, unit: PriceChange['unit']) =>
  unit === 'aed' ? parseAed(text) : readNumber(text.replace(/[%٪]/, ''));

/** Returns undefined if the result is not a valid price. */
export function applyPriceChange(priceAed: number, { direction, unit, amount }: PriceChange) {
  const difference = unit === 'aed' ? amount : (priceAed * amount) / 100;
  const exactPrice = direction === 'lower' ? priceAed - difference : priceAed + difference;
  const step = unit === 'percent' && exactPrice >= ROUNDING_THRESHOLD_AED ? ROUNDING_STEP_AED : 1;
  const roundedPrice = Math.round(exactPrice / step) * step;
  // Rounding must not reverse a small change.
  const newPrice =
    direction === 'lower' ? Math.min(roundedPrice, priceAed) : Math.max(roundedPrice, priceAed);
  return newPrice >= limits.priceAed.min && newPrice <= limits.priceAed.max ? newPrice : undefined;
}
