import type { PlateFilters } from '@sikka/contract/filters';
import {
  createThousandsConverter,
  endsOf,
  getStatedMeasure,
  quantityAt,
} from '../../language/quantities';
import { to as rangeLinks } from '../../language/quantityWords';
import { textOf, type Word } from '../../language/words';
import { ignoreWords, type Reading } from '../reader';

const HIGHEST_PLATE_NUMBER = 99_999;
/** Plates that read like amounts: "55 K", "12345K", "13 500". */
const NUMBER_WITH_CODE = /^(\d+ [km]|\d{4,5}k|\d{1,2} [1-9]00)$/i;

/** "Under 5000", "under 50", "20k", "AED 9,000". Unmarked, "5000" is a plate's number. */
export function readPrice(words: Word[]): Reading<PlateFilters> | undefined {
  const quantity = quantityAt(words);
  if (!quantity) return undefined;
  const { length, first, second, bound } = quantity;
  const { isBare, value } = second ?? first;
  const measure = getStatedMeasure(quantity);
  if (measure === 'monthly') return ignoreWords(length);
  const isSpelledRange = second && rangeLinks.at(words.slice(quantity.firstLength));
  const mayBePlate = isBare
    ? value <= HIGHEST_PLATE_NUMBER
    : value < 1000 || NUMBER_WITH_CODE.test(textOf(words.slice(0, length), words));
  if (measure ? measure !== 'price' : !(bound || isSpelledRange) && mayBePlate) return undefined;

  const { from, to } = endsOf(quantity, createThousandsConverter(quantity));
  return { length, filters: { priceFrom: from, priceTo: to } };
}
