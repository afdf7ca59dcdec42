import type { CarFilters } from '@sikka/contract/filters';
import { latestModelYear } from '@sikka/contract/limits';
import { KM_PER_MILE } from '@sikka/contract/numbers';
import { phraseList } from '../../language/phrasebook';
import { endsOf, isRounded, isYear, quantityAt, type Quantity } from '../../language/quantities';
import type { Measure } from '../../language/quantityWords';
import type { Reader } from '../reader';

const LOWEST_UNMARKED_PRICE = 3000;
const DELIVERY_KM = 100;

/** With no unit, "under 80" and "ماشي ١٢٠" count in thousands. */
const inFull =
  ({ unit }: Quantity) =>
  (value: number) =>
    !unit && value < 1000 ? value * 1000 : value;

function fourDigitYear(year: number) {
  if (year >= 100) return year;
  return 2000 + year <= latestModelYear() ? 2000 + year : 1900 + year;
}

function years(quantity: Quantity, { yearFrom, yearTo }: CarFilters): CarFilters {
  const { first, second, bound } = quantity;
  const year = fourDigitYear(first.value);
  if (second || bound === 'atLeast' || bound === 'atMost') {
    const { from, to } = endsOf(quantity, fourDigitYear);
    return { yearFrom: from, yearTo: to };
  }
  if (bound === 'after') return { yearFrom: year + 1 };
  if (bound === 'before') return { yearTo: year - 1 };
  // "2018 or 2019" spans both.
  return { yearFrom: Math.min(year, yearFrom ?? year), yearTo: Math.max(year, yearTo ?? year) };
}

const filtersFor: Record<Measure, (quantity: Quantity, soFar: CarFilters) => CarFilters> = {
  year: years,
  price(quantity) {
    const { from, to } = endsOf(quantity, inFull(quantity));
    return { priceFrom: from, priceTo: to };
  },
  km: quantity => ({ mileageMax: endsOf(quantity, inFull(quantity)).to }),
  miles: quantity => ({ mileageMax: endsOf(quantity, miles => miles * KM_PER_MILE).to }),
  age(quantity) {
    const { from, to } = endsOf(quantity);
    const builtIn = (age?: number) => (age === undefined ? age : latestModelYear() - 1 - age);
    return { yearFrom: builtIn(to), yearTo: builtIn(from) };
  },
  instalment: () => ({}),
};

function measureOf({ first, second, bound, label, unit }: Quantity): Measure | undefined {
  if (unit || (label && label !== 'year')) return unit ?? label;
  const last = second ?? first;
  const isShortYear =
    (label || isYear(first)) && last.isBare && last.value >= 10 && last.value < 100;
  if (isYear(last) || isShortYear) return 'year';
  return bound || (isRounded(last) && last.value >= LOWEST_UNMARKED_PRICE) ? 'price' : undefined;
}

/** "2019", "موديل ١٩", "under 120k", "50-80k", "less than 100,000 km", "1,500 P.M". */
export const readQuantity: Reader<CarFilters> = (words, { filters }) => {
  const quantity = quantityAt(words);
  const measure = quantity && measureOf(quantity);
  return measure && { length: quantity.length, filters: filtersFor[measure](quantity, filters) };
};

/** The '19 of "'19 Altima". */
export const readShortenedYear: Reader<CarFilters> = ([word]) => {
  if (!word || !/ ['’‘]\d\d$/.test(word.gap + word.key)) return undefined;
  const year = fourDigitYear(Number(word.key));
  return { length: 1, filters: { yearFrom: year, yearTo: year } };
};

const unused = phraseList('brand new, new car, new cars', 'اصفار, زيرو, سيارة جديدة, سيارات جديدة');

export const readUnused: Reader<CarFilters> = words => {
  const found = unused.at(words);
  return found && { length: found.length, filters: { mileageMax: DELIVERY_KM } };
};
