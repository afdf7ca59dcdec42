import { z } from 'zod';
import { choice, id, text, typedNumber } from './fields';
import { limits } from './limits';
import { cleanPlateText, plateCode } from './plates';
import { specFilterShape } from './specFilters';
import { parseAed, parseKm } from './units';

// One description of a search serves results, counts, history and alerts.
// Values within a filter are alternatives, an empty list is no filter, and bounds are inclusive.

const anyOf = <S extends z.ZodType>(value: S) => z.array(value).max(50);
const boundValue = z.number('notANumber').int('notWhole').min(0).max(1e9, 'tooLarge');
const bound = typedNumber(boundValue);
const priceBound = typedNumber(boundValue, parseAed);
const digits = z
  .string()
  .overwrite(cleanPlateText)
  .regex(/^\d{1,5}$/, 'plateDigits');

export const SEARCH_TEXT_LENGTH = 200;

const sharedFilters = {
  priceFrom: priceBound,
  priceTo: priceBound,
  sellerTypes: anyOf(choice('sellerType')),
  licences: anyOf(choice('licence')),
  sellerId: id,
  text: text(SEARCH_TEXT_LENGTH),
};

export const carFilters = z
  .strictObject({
    ...sharedFilters,
    makes: anyOf(text(limits.nameLength)),
    excludedMakes: z.array(text(limits.nameLength)).max(100),
    /** Each narrows only its own make. */
    models: anyOf(text(limits.nameLength)),
    /** Each narrows only its own model. An ad of unknown generation matches by its year. */
    generations: anyOf(id),
    /** Each narrows only the models that have it. */
    variants: anyOf(text(limits.nameLength)),
    yearFrom: bound,
    yearTo: bound,
    mileageMax: typedNumber(boundValue, parseKm),
    bodyTypes: anyOf(choice('bodyType')),
    fuels: anyOf(choice('fuel')),
    transmissions: anyOf(choice('transmission')),
    cities: anyOf(choice('city')),
    colors: anyOf(choice('color')),
    regionalSpecs: anyOf(choice('regionalSpecs')),
    accidentHistories: anyOf(choice('accidentHistory')),
    serviceHistories: anyOf(choice('serviceHistory')),
    warranties: anyOf(choice('warranty')),
    ...specFilterShape,
    /** The monthly payment in AED, on the default loan terms. */
    monthlyMax: priceBound,
    priceRatings: anyOf(choice('priceRating')),
  })
  .partial();
export type CarFilters = z.output<typeof carFilters>;

/** The car filters that pick from the vocabulary. Each topic is also the name of the ad's field. */
export const carChoiceFilters = {
  bodyTypes: 'bodyType',
  regionalSpecs: 'regionalSpecs',
  cities: 'city',
  fuels: 'fuel',
  transmissions: 'transmission',
  sellerTypes: 'sellerType',
  accidentHistories: 'accidentHistory',
  serviceHistories: 'serviceHistory',
  warranties: 'warranty',
  colors: 'color',
} as const;

export const plateFilters = z
  .strictObject({
    ...sharedFilters,
    emirates: anyOf(choice('emirate')),
    plateTypes: anyOf(choice('plateType')),
    /** A plate whose code is hidden matches no code. */
    codes: anyOf(plateCode),
    digitCounts: anyOf(z.int().min(1).max(5)),
    patterns: anyOf(choice('platePattern')),
    /**
     * The whole number. `?` is any digit; the same letter is the same digit and different letters
     * are different digits, as in `12?21` and `XYYX`.
     */
    number: z
      .string()
      .overwrite(typed => cleanPlateText(typed).replace(/؟/g, '?'))
      .regex(/^[\dA-Z?]{1,5}$/, 'plateShape'),
    contains: digits,
    startsWith: digits,
    endsWith: digits,
  })
  .partial();
export type PlateFilters = z.output<typeof plateFilters>;

export const search = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('car'), filters: carFilters }),
  z.object({ kind: z.literal('plate'), filters: plateFilters }),
]);
export type Search = z.output<typeof search>;
