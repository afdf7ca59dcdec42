import type { Trim } from '@sikka/contract/catalogue';

type Inputs = Pick<Trim, 'powerHp' | 'kerbWeightKg' | 'drive'>;

/** Seconds = intercept + slope × kg/hp, fitted to published times. See docs/catalogue.md. */
const COEFFICIENTS = {
  front: { intercept: 2.4, slope: 0.78 },
  rear: { intercept: 1.6, slope: 0.8 },
  all: { intercept: 0.8, slope: 0.9 },
};

/** Seconds from 0 to 100 km/h, to one decimal. Null when an input is unknown. */
export function estimateAcceleration({ powerHp, kerbWeightKg, drive }: Inputs) {
  if (!powerHp || !kerbWeightKg || !drive) return null;
  const { intercept, slope } = COEFFICIENTS[drive];
  return Math.round((intercept + (slope * kerbWeightKg) / powerHp) * 10) / 10;
}
