import { z } from 'zod';
import { choice } from './fields';
import { patternsOf, plateNumber } from './plates';

/** Plates are compared only within one of these classes. */
export function getPatternClass(number: string) {
  const patterns = patternsOf(number);
  if (patterns.includes('allSame')) return 'allSame';
  return patterns.length > 0 ? 'patterned' : 'plain';
}

/** The fields of a plate that determine its typical price. */
export const platePriceSubject = z.object({
  kind: z.literal('plate'),
  emirate: choice('emirate'),
  number: plateNumber,
});
export type PlatePriceSubject = z.output<typeof platePriceSubject>;
