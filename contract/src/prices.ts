import { z } from 'zod';
import { adCard, priceRating, type PriceRating } from './ads';
import { endpoint, jsonParam } from './endpoint';
import { choice, mileageKm, modelYear, text, timestamp } from './fields';
import { limits } from './limits';
import { patternsOf, plateNumber } from './plates';

export const MIN_COMPARABLE_COUNT = 5;
export const MIN_SELLER_COUNT = 3;

const priceRange = z.object({
  lowAed: z.int(),
  highAed: z.int(),
  cautionAed: z.int().describe('A price below this is implausibly low.'),
});
export type PriceRange = z.output<typeof priceRange>;

export function ratePrice(priceAed: number, range: PriceRange): PriceRating {
  if (priceAed < range.cautionAed) return 'tooLow';
  if (priceAed < range.lowAed) return 'good';
  return priceAed > range.highAed ? 'high' : 'fair';
}

/** Plates are compared only within one of these classes. */
export function getPatternClass(number: string) {
  const patterns = patternsOf(number);
  if (patterns.includes('allSame')) return 'allSame';
  return patterns.length > 0 ? 'patterned' : 'plain';
}

const name = text(limits.nameLength);

/** The fields of an ad that determine its typical price. */
export const priceSubject = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('car'),
    makeName: name.min(1, 'required'),
    modelName: name.min(1, 'required'),
    trimName: name.nullable().default(null),
    year: modelYear,
    mileageKm,
    regionalSpecs: choice('regionalSpecs').nullable().default(null),
  }),
  z.object({ kind: z.literal('plate'), emirate: choice('emirate'), number: plateNumber }),
]);
export type PriceSubject = z.output<typeof priceSubject>;

const priceEstimate = z.object({
  typicalAed: z.int().nullable().describe('Null, like `range`, with too few comparables.'),
  range: priceRange.nullable(),
  comparableCount: z.int(),
  sellerCount: z.int(),
});
export type PriceEstimate = z.output<typeof priceEstimate>;

const priceGuide = priceEstimate.extend({
  rating: priceRating.nullable().describe('Null for a plate, and with too few comparables.'),
  comparables: z.array(adCard),
});
export type PriceGuide = z.output<typeof priceGuide>;

const priceChange = z.object({
  priceAed: z.int(),
  changeAed: z.int().nullable().describe('Null for the price at publication.'),
  createdAt: timestamp,
});
export type PriceChange = z.output<typeof priceChange>;

export const priceEndpoints = {
  guide: endpoint({
    method: 'GET',
    path: '/ads/:id/price-guide',
    summary: "An ad's price against comparable active ads of other sellers",
    access: 'public',
    reply: priceGuide,
  }),
  estimate: endpoint({
    method: 'GET',
    path: '/price-estimate',
    summary: "The typical price of a car or plate, excluding the caller's own ads",
    access: 'public',
    query: z.object({ subject: jsonParam(priceSubject) }),
    reply: priceEstimate,
  }),
  history: endpoint({
    method: 'GET',
    path: '/ads/:id/price-history',
    summary: 'The last 20 prices that an ad has had while active, newest first',
    access: 'public',
    reply: z.object({ items: z.array(priceChange) }),
  }),
};
