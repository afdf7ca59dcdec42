import type { Trim } from '@sikka/contract/catalogue';

type Figures = Pick<Trim, 'powerHp' | 'kerbWeightKg' | 'drive' | 'fuel'>;

/** Least-squares fits of published seconds to kg/hp. docs/accuracy.md gives their error. */
const REGRESSIONS = {
  front: { intercept: 0.4, slope: 0.99 },
  rear: { intercept: 1.26, slope: 0.84 },
  all: { intercept: 0.02, slope: 1.03 },
  unknownDrive: { intercept: 0.54, slope: 0.96 },
  // Full torque from standstill makes an electric car quicker at the same kg/hp.
  electric: { intercept: 0.67, slope: 0.77 },
};

const MIN_KG_PER_HP = 2;
const MAX_KG_PER_HP = 16;

/** Seconds to 100 km/h. Null if power or weight is unknown, or kg/hp is outside the fitted range. */
export function estimateAcceleration({ powerHp, kerbWeightKg, drive, fuel }: Figures) {
  if (!powerHp || !kerbWeightKg) return null;
  const kgPerHp = kerbWeightKg / powerHp;
  if (kgPerHp < MIN_KG_PER_HP || kgPerHp > MAX_KG_PER_HP) return null;

  const { intercept, slope } = REGRESSIONS[fuel === 'electric' ? fuel : (drive ?? 'unknownDrive')];
  return Math.round((intercept + slope * kgPerHp) * 10) / 10;
}
