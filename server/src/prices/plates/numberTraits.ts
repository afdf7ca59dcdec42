import { listSearchPatterns } from '@sikka/contract/plates';
import { sum } from 'd3-array';

/** 786 is a religious number, 971 the country's calling code, and 911 a Porsche. */
const SOUGHT_NUMBERS = ['786', '911', '971'];

/** What buyers pay for in a number. Each trait is 0 or 1, or a count of digits. */
export function getNumberTraits(number: string) {
  const digits = [...number].map(Number);
  const steps = digits.slice(1).map((digit, index) => Math.abs(digit - Number(digits[index])));
  const patterns = listSearchPatterns(number);
  const distinctCount = new Set(digits).size;
  return {
    repeatedDigits: digits.length - distinctCount,
    equalNeighbours: steps.filter(step => step === 0).length,
    consecutiveNeighbours: steps.filter(step => step === 1).length,
    zeros: digits.filter(digit => digit === 0).length,
    trailingZeros: number.length - number.replace(/0+$/, '').length,
    startsWithOne: Number(digits[0] === 1),
    sameEnds: Number(digits[0] === digits.at(-1)),
    zerosInside: Number(/^\d0+[1-9]$/.test(number)),
    twoDistinctDigits: Number(distinctCount <= 2),
    allSame: Number(patterns.includes('allSame')),
    round: Number(patterns.includes('round')),
    sequenceDigits: patterns.includes('sequence') ? digits.length - 2 : 0,
    mirror: Number(patterns.includes('mirror')),
    pairs: Number(patterns.includes('pairs')),
    alternating: Number(patterns.includes('alternating')),
    repeating: Number(patterns.includes('repeating')),
    threeOfADigit: Number(patterns.includes('threeOfADigit')),
    fourOfADigit: Number(patterns.includes('fourOfADigit')),
    year: Number(patterns.includes('year')),
    isSought: Number(SOUGHT_NUMBERS.includes(number)),
    containsSought: Number(SOUGHT_NUMBERS.some(sought => number.includes(sought))),
  };
}

type NumberTraits = ReturnType<typeof getNumberTraits>;

/** What one unit of each trait adds to the log price. Fitted on UAE sales: see docs/accuracy.md. */
const USUAL_PREMIUMS: NumberTraits = {
  repeatedDigits: 0.31,
  equalNeighbours: 0.04,
  consecutiveNeighbours: 0.03,
  zeros: 0.06,
  trailingZeros: 0.07,
  startsWithOne: 0.08,
  sameEnds: -0.07,
  zerosInside: 0.14,
  twoDistinctDigits: 0.13,
  allSame: 0.75,
  round: 0.6,
  sequenceDigits: 0.39,
  mirror: 0.25,
  pairs: 0.06,
  alternating: 0.37,
  repeating: 0.21,
  threeOfADigit: 0.06,
  fourOfADigit: 0.49,
  year: 0.16,
  isSought: 0.58,
  containsSought: 0.07,
};

/** The log of how many times a plain number's price these traits usually cost. */
export const getUsualPremium = (traits: NumberTraits) =>
  sum(Object.keys(traits) as (keyof NumberTraits)[], name => traits[name] * USUAL_PREMIUMS[name]);
