import type { CarFilters } from '@sikka/contract/filters';
import { latestModelYear } from '@sikka/contract/limits';
import { phraseList } from '../../language/phrasebook';
import { quantityAt } from '../../language/quantities';
import type { Word } from '../../language/words';
import { ignoreWords, type Reader } from '../reader';

// How long a warranty or a contract lasts says nothing about the car's year, age or mileage.

const MAX_DATE_WORDS = 4;

const coverageNouns = phraseList(
  'warranty, waranty, warrenty, service, services, contract, insurance, insured, registration',
  'registered, mulkiya, mulkia, loan, finance',
  'ضمان, ضمانها, ضمانه, صيانة, تأمين, ملكية, وكالة, اقساط',
);
const issuers = phraseList('of, free, dealer, agency, local, extended, unlimited, manufacturer');
const endMarkers = phraseList(
  'till, til, until, untill, valid, valid till, valid until, valid to, expires, expiring, through',
  'لين, لغاية, حتى, ساري, ساري لين, ساري حتى, ساري الى',
);
/** These may also start a model year: "with warranty up to 2020". */
const weakEndMarkers = phraseList('to, up to, for', 'الى, ل, لمدة');
const dateWords = phraseList(
  'jan, january, feb, february, mar, march, apr, april, may, jun, june, jul, july, aug, august',
  'sep, sept, september, oct, october, nov, november, dec, december, end, of, st, nd, rd, th',
  'يناير, فبراير, مارس, ابريل, مايو, يونيو, يوليو, اغسطس, سبتمبر, اكتوبر, نوفمبر, ديسمبر',
  'شهر, سنة, نهاية',
);
const arabicDurations = phraseList('سنة, سنتين, شهرين');

const isDatePart = ({ key }: Word) => dateWords.has(key) || /^\d\d?$/.test(key);

/** The length of "2028", "March 2028" or "30/12/2028". A lone past year needs an end marker. */
function countDateWords(words: Word[], hasEndMarker: boolean) {
  const yearIndex = words.slice(0, MAX_DATE_WORDS).findIndex(word => !isDatePart(word));
  const year = words[yearIndex]?.key.match(/^(?:\d\d?\.)*(20\d\d)$/)?.[1];
  const isEndDate = hasEndMarker || yearIndex > 0 || Number(year) >= latestModelYear() - 1;
  return year && isEndDate ? yearIndex + 1 : 0;
}

function countDurationWords(words: Word[], allowsDistance: boolean) {
  const { unit, bound, length = 0 } = quantityAt(words) ?? {};
  const isDuration = unit === 'age' || unit === 'months' || (allowsDistance && unit === 'km');
  if (isDuration && !bound && words[length - 1]?.key !== 'old') return length;
  return length === 0 && arabicDurations.at(words) ? 1 : 0;
}

/** What follows the noun in "warranty till March 2028" and "ضمان ٣ سنوات". */
export const readCoverageEnd: Reader<CarFilters> = (words, { earlier }) => {
  if (!coverageNouns.at(earlier.slice(-1))) return undefined;
  const marker = endMarkers.at(words);
  const start = (marker ?? weakEndMarkers.at(words))?.length ?? 0;
  const rest = words.slice(start);
  const length = countDateWords(rest, !!marker) || countDurationWords(rest, !!marker);
  return length > 0 ? ignoreWords(start + length) : undefined;
};

/** Whether `words` start with what the "5 years" of "5 years dealer warranty" describes. */
export const startsWithCoverage = (words: Word[]) =>
  !!coverageNouns.at(words.slice(issuers.at(words)?.length));
