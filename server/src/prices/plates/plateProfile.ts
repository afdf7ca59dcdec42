import type { PlatePriceSubject } from '@sikka/contract/platePrices';
import { HIDDEN_CODE } from '@sikka/contract/plates';
import { mode } from 'd3-array';
import { shapeOf } from '../../search/plateNumbers';
import { getNumberTraits, getUsualPremium } from './numberTraits';

export type PlateIdentity = Pick<PlatePriceSubject, 'code' | 'number'>;

// Each deviation is the prior standard deviation of an effect on the log price. They were tuned
// by cross-validation on the data in docs/accuracy.md.

/** Of the factor by which a segment scales all the usual premiums. */
const PREMIUM_SCALE_DEVIATION = 0.3;
/** Of a segment's own correction to the usual premium of one trait. */
const TRAIT_DEVIATION = 0.06;
/** Similar plates differ by at most this in their usual premium. */
const MAX_SIMILAR_PREMIUM_DIFFERENCE = Math.log(2.5);

const hasTwoLetterCode = ({ code }: PlateIdentity) => /^[A-Z]{2}$/.test(code ?? '');

interface Grouping {
  deviation: number;
  /** Plates with the same key share an effect. Null is an unknown key. */
  getKey(plate: PlateIdentity): unknown;
}

const GROUPINGS: Grouping[] = [
  { deviation: 0.5, getKey: hasTwoLetterCode },
  { deviation: 0.15, getKey: ({ code = null }) => (code === HIDDEN_CODE ? null : code) },
  { deviation: 0.16, getKey: ({ number }) => shapeOf(number) },
  { deviation: 0.05, getKey: ({ number }) => number },
  { deviation: 0.05, getKey: ({ number }) => number.slice(0, 2) },
  { deviation: 0.05, getKey: ({ number }) => number.slice(-2) },
  { deviation: 0.05, getKey: ({ number }) => mode([...number].map(Number)) },
  { deviation: 0.05, getKey: ({ number }) => [...new Set(number)].sort().join('') },
  { deviation: 0.05, getKey: ({ number }) => number.replace(/[1-9]/g, 'x') },
];

export function createProfile(plate: PlateIdentity) {
  const traits = getNumberTraits(plate.number);
  return {
    usualPremium: getUsualPremium(traits),
    hasTwoLetterCode: hasTwoLetterCode(plate),
    traits: Object.values(traits),
    groupKeys: GROUPINGS.map(grouping => grouping.getKey(plate)),
  };
}

export type PlateProfile = ReturnType<typeof createProfile>;

/** The prior covariance of two plates' log prices: the variance of the effects that they share. */
export function getCovariance(a: PlateProfile, b: PlateProfile) {
  let covariance = PREMIUM_SCALE_DEVIATION ** 2 * a.usualPremium * b.usualPremium;
  a.traits.forEach((trait, index) => {
    covariance += TRAIT_DEVIATION ** 2 * trait * (b.traits[index] ?? 0);
  });
  GROUPINGS.forEach(({ deviation }, index) => {
    const key = a.groupKeys[index];
    if (a === b || (key !== null && key === b.groupKeys[index])) covariance += deviation ** 2;
  });
  return covariance;
}

/** The prior variance of the difference between two plates' log prices. */
export const getDistance = (a: PlateProfile, b: PlateProfile) =>
  getCovariance(a, a) + getCovariance(b, b) - 2 * getCovariance(a, b);

/** Whether one plate's price is evidence for the other's without extrapolation. */
export const isSimilar = (a: PlateProfile, b: PlateProfile) =>
  a.hasTwoLetterCode === b.hasTwoLetterCode &&
  Math.abs(a.usualPremium - b.usualPremium) <= MAX_SIMILAR_PREMIUM_DIFFERENCE;
