import type { CarFilters } from '@sikka/contract/filters';
import type { Amount } from '../../language/amounts';
import { phraseList } from '../../language/phrasebook';
import {
  endsOf,
  getStatedMeasure,
  isRounded,
  isYear,
  quantityAt,
  type Quantity,
} from '../../language/quantities';
import type { Measure } from '../../language/quantityWords';
import { keyOf, type Word } from '../../language/words';
import { ignoreWords, type Reader } from '../reader';
import { DELIVERY_KM } from './unused';
import { startsWithCoverage } from './coverage';
import { fourDigitYear, maxConverters, rangeConverters } from './quantityFilters';

const LOWEST_UNMARKED_PRICE = 3000;
const MIN_INSTALMENT = 300;
const MAX_RANGE_KM = 1500;
const MAX_ENGINE_CC = 7000;

/** No car costs "982 AED" or "AED 4,915": dealers quote instalments that way. */
const resemblesInstalment = ({ first: { value }, second, bound, label }: Quantity) =>
  !(second || bound || label) &&
  value >= MIN_INSTALMENT &&
  (value < LOWEST_UNMARKED_PRICE || (value < 2 * LOWEST_UNMARKED_PRICE && value % 100 !== 0));

/** Below 7,000, an amount such as 3800 is likelier an engine size. */
const resemblesPrice = (amount: Amount) =>
  isRounded(amount) &&
  Number.isInteger(amount.value) &&
  amount.value >= LOWEST_UNMARKED_PRICE &&
  (amount.value >= MAX_ENGINE_CC || amount.value % 500 === 0);

function measureOf(quantity: Quantity, words: Word[]): Measure | undefined {
  const { first, second, bound, label } = quantity;
  const stated = getStatedMeasure(quantity);
  if (stated === 'price' && resemblesInstalment(quantity)) return 'monthly';
  if (stated && stated !== 'year') return stated;
  const last = second ?? first;
  const isShortYear =
    (label || isYear(first)) && last.isBare && last.value >= 10 && last.value < 100;
  if (isYear(last) || isShortYear) return 'year';
  if (/^[1-8]\.\d$/.test(keyOf(words.slice(0, quantity.length)))) return 'litres';
  const isShortRange =
    second &&
    first.value < second.value &&
    [first, second].every(({ value }) => value >= 10 && value % 5 === 0);
  return bound || isShortRange || resemblesPrice(last) ? 'price' : undefined;
}

/** "Older than" bounds a year from above, but an age from below. */
function flipAgeBound(quantity: Quantity, words: Word[]): Quantity {
  const isComparative = /older|newer|اقدم|احدث/.test(keyOf(words.slice(0, quantity.length)));
  if (!isComparative) return quantity;
  return { ...quantity, bound: endsOf(quantity).to === undefined ? 'atMost' : 'atLeast' };
}

const rangeNouns = phraseList('range', 'مدى');

/** "5 years warranty" is no age, and "500 km range" no mileage. */
function measuresSomethingElse(
  { length, first, second, bound, unit }: Quantity,
  words: Word[],
  earlier: Word[],
) {
  if (unit === 'age')
    return (
      words[length - 1]?.key !== 'old' &&
      (!(bound || second) || startsWithCoverage(words.slice(length)))
    );
  const isShortDistance = unit === 'km' && first.value > DELIVERY_KM && first.value < MAX_RANGE_KM;
  return (
    isShortDistance && [earlier.at(-1), words[length]].some(word => rangeNouns.has(word?.key ?? ''))
  );
}

/** "2019", "موديل ١٩", "50-80k", "less than 100,000 km", "1,500 P.M", "0-100 under 5 seconds". */
export const readQuantity: Reader<CarFilters> = (words, soFar) => {
  const quantity = quantityAt(words);
  const measure = quantity && measureOf(quantity, words);
  if (!measure) return undefined;
  const { length, first, bound, label } = quantity;
  // A "4S" is a Porsche, and "0% down payment" is a phrase that ads use.
  const isTrim = measure === 'seconds' && !bound && !label && words[length - 1]?.key === 's';
  if (isTrim || (measure === 'downPayment' && first.value === 0)) return { length };

  const convert = maxConverters[measure] ?? rangeConverters[measure];
  const filters = convert?.(
    measure === 'age' ? flipAgeBound(quantity, words) : quantity,
    soFar.filters,
  );
  if (!filters || measuresSomethingElse(quantity, words, soFar.earlier)) return ignoreWords(length);
  const ignoredLength = measure in maxConverters && first.value > 0 ? quantity.firstLength : 0;
  return { length, filters, ignoredLength, isRevision: measure === 'year' };
};

const referenceLabels = phraseList('ref, ref no, reference, stock no, stock number, 1 of');

/** The figure of "Ref#12200" or "1 of 3000" is no price. */
export const readReference: Reader<CarFilters> = words => {
  const label = referenceLabels.at(words);
  if (!label) return undefined;
  const figureIndex = words
    .slice(label.length, label.length + 2)
    .findIndex(({ key }) => /^\d/.test(key));
  return figureIndex < 0 ? undefined : { length: label.length + figureIndex + 1 };
};

/** The '19 of "'19 Altima". */
export const readShortenedYear: Reader<CarFilters> = ([word]) => {
  if (!word || !/ ['’‘]\d\d$/.test(word.gap + word.key)) return undefined;
  const year = fourDigitYear(Number(word.key));
  return { length: 1, filters: { yearFrom: year, yearTo: year } };
};
