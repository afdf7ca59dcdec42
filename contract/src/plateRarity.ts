import { listSearchPatterns } from './plates';
import type { Choice } from './vocabulary';

/** How many numbers of 1 to 5 digits have each pattern. A test counts them among all 99,999. */
const COUNTS_BY_PATTERN: Record<Choice<'platePattern'>, number[]> = {
  allSame: [0, 9, 9, 9, 9],
  round: [0, 9, 9, 9, 90],
  sequence: [0, 0, 15, 13, 11],
  year: [0, 0, 0, 80, 0],
  alternating: [0, 0, 0, 81, 81],
  pairs: [0, 0, 0, 81, 162],
  mirror: [0, 9, 90, 90, 900],
  fourOfADigit: [0, 0, 0, 9, 414],
  repeating: [0, 9, 9, 171, 2520],
  threeOfADigit: [0, 0, 9, 333, 7704],
};

interface Rarity {
  /** Null for a number without a pattern. */
  pattern: Choice<'platePattern'> | null;
  /** How many numbers of the same length have `pattern`, or exist at all if it is null. */
  count: number;
}

/** The smallest class that `number` belongs to. */
export function getRarity(number: string): Rarity {
  const patterns = listSearchPatterns(number);
  // 777 is also one of 9 "repeating" numbers, but "all the same" describes it better.
  const candidates = patterns.includes('allSame') ? (['allSame'] as const) : patterns;
  const [rarest] = candidates
    .map(pattern => ({ pattern, count: COUNTS_BY_PATTERN[pattern][number.length - 1] ?? 0 }))
    .sort((a, b) => a.count - b.count);
  return rarest ?? { pattern: null, count: 9 * 10 ** (number.length - 1) };
}
