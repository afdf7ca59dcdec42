import type { PlateFilters } from '@sikka/contract/filters';
import { HIDDEN_CODE, listSearchPatterns } from '@sikka/contract/plates';
import { choicesOf } from '@sikka/contract/vocabulary';
import {
  createTextFilter,
  createChoiceFilter,
  createTopicFilter,
  createValueFilter,
  describeSharedFields,
} from './filterKinds';
import type { Column, Filter, ListedAd, Market } from './market';
import { findShapes, listSubstrings, shapeOf } from './plateNumbers';
import { termsOf } from './words';

const DIGIT_COUNTS = [1, 2, 3, 4, 5];

const getNumber = (ad: ListedAd) => ad.number ?? '';

const digitCount: Column = {
  name: 'digitCount',
  getValue: ad => getNumber(ad).length,
  // The 6 bounds the last partition, so that each partition holds a single value.
  thresholds: [...DIGIT_COUNTS, 6],
};

/** A key for each digit, with its index: `1?3` gives `digitAt:0:1` and `digitAt:2:3`. */
const toDigitKeys = (text: string, firstIndex = 0) =>
  [...text.matchAll(/\d/g)].map(match => `digitAt:${firstIndex + match.index}:${match[0]}`);

/** As in `Array.at`, the last digit has index -1. */
const toDigitKeysFromEnd = (text: string) => toDigitKeys(text, -text.length);

/** An ad passes if its number has all the keys of the given digits. */
const createDigitFilter = (toKeys: (digits: string) => string[]): Filter<string> => ({
  getEntries: ad => toKeys(getNumber(ad)).map(key => ({ key })),
  toConditions: digits => toKeys(digits).map(key => ({ keys: [key] })),
});

const startsWith = createDigitFilter(toDigitKeys);

const contains: Filter<string> = {
  getEntries: ad => listSubstrings(getNumber(ad)).map(digits => ({ key: `contains:${digits}` })),
  toConditions: digits => [{ keys: [`contains:${digits}`] }],
};

/** The shape settles a pattern's length and letters, and `startsWith` its digits. */
const wholeNumber: Filter<string> = {
  getEntries: ad => [{ key: `shape:${shapeOf(getNumber(ad))}` }],
  toConditions: pattern => [
    { keys: findShapes(pattern).map(shape => `shape:${shape}`) },
    ...startsWith.toConditions(pattern, {}),
  ],
};

const shared = describeSharedFields('plate');

export const plateMarket: Market<PlateFilters> = {
  kind: 'plate',

  filters: {
    ...shared.filters,
    text: createTextFilter(({ code, number, description }) =>
      termsOf(`${code}-${number} ${description}`),
    ),
    emirates: createTopicFilter('emirate'),
    plateTypes: createTopicFilter('plateType'),
    codes: createValueFilter('code', ({ code }) => (code === HIDDEN_CODE ? [] : [code ?? ''])),
    digitCounts: createChoiceFilter('digitCount', DIGIT_COUNTS, ad => [digitCount.getValue(ad)]),
    patterns: createChoiceFilter('pattern', choicesOf('platePattern'), ad =>
      listSearchPatterns(getNumber(ad)),
    ),
    number: wholeNumber,
    contains,
    startsWith,
    endsWith: createDigitFilter(toDigitKeysFromEnd),
  },

  sorts: { ...shared.sorts, digitsAsc: { column: digitCount, direction: 'ASC' } },
};
