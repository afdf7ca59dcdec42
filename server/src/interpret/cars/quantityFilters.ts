import type { CarFilters } from '@sikka/contract/filters';
import { latestModelYear } from '@sikka/contract/limits';
import { KM_PER_MILE } from '@sikka/contract/numbers';
import { createThousandsConverter, endsOf, type Quantity } from '../../language/quantities';
import type { Measure } from '../../language/quantityWords';
import { DELIVERY_KM } from './unused';

export function fourDigitYear(year: number) {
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

/** Undefined where no filter can express the quantity. */
type Converter = (quantity: Quantity, soFar: CarFilters) => CarFilters | undefined;

/** A converter for a filter that is only an upper bound. */
const createMaxConverter =
  (toFilters: (max: number, quantity: Quantity) => CarFilters): Converter =>
  quantity => {
    const { first, second = first } = quantity;
    const hasMax = endsOf(quantity).to !== undefined;
    return hasMax ? toFilters(Math.max(first.value, second.value), quantity) : undefined;
  };

export const maxConverters: Partial<Record<Measure, Converter>> = {
  // A "zero km" car has been driven to the showroom.
  km: createMaxConverter((km, quantity) => ({
    mileageMax: Math.round(createThousandsConverter(quantity)(km)) || DELIVERY_KM,
  })),
  miles: createMaxConverter(miles => ({ mileageMax: Math.round(miles * KM_PER_MILE) })),
  monthly: createMaxConverter(aed => ({ monthlyMax: Math.round(aed) })),
  seconds: createMaxConverter(accelerationMax => ({ accelerationMax })),
};

export const rangeConverters: Partial<Record<Measure, Converter>> = {
  year: years,
  price(quantity) {
    const { from, to } = endsOf(quantity, createThousandsConverter(quantity));
    return { priceFrom: from, priceTo: to };
  },
  age(quantity) {
    const { from, to } = endsOf(quantity);
    const builtIn = (age?: number) => (age === undefined ? age : latestModelYear() - 1 - age);
    return { yearFrom: builtIn(to), yearTo: builtIn(from) };
  },
  power(quantity) {
    const { bound = 'about' } = quantity;
    const { from, to } = endsOf({ ...quantity, bound: bound === 'about' ? 'atLeast' : bound });
    return { powerFrom: from, powerTo: to };
  },
};
