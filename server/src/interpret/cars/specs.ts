import type { CarFilters } from '@sikka/contract/filters';
import { MAX_SEAT_COUNT, toSeatCount } from '@sikka/contract/specFilters';
import { range } from 'd3-array';
import { phraseList } from '../../language/phrasebook';
import { quantityAt } from '../../language/quantities';
import { countedNouns } from '../../language/quantityWords';
import { matchTradeTerm } from '../../language/tradeTerms';
import type { Word } from '../../language/words';
import { matchCountedNoun, parseCount } from '../counts';
import { ignoreWords, type Reader } from '../reader';

const MAX_COUNT = 70;
const MAX_TERM_WORDS = 5;
const CYLINDER_COUNTS = [3, 4, 5, 6, 8, 10, 12, 16];

const findNoun = (words: Word[]) => countedNouns.at(words.slice(0, 1))?.meanings[0];
const listSeatCountsFrom = (min: number) => range(toSeatCount(min), MAX_SEAT_COUNT + 1);

/** "7 seater", "٨ سلندر", "for 6 people", "2 doors". */
export const readCountedSpec: Reader<CarFilters> = words => {
  const match = matchCountedNoun(words, rest => !!findNoun(rest), MAX_COUNT);
  if (!match) return undefined;
  const { length, counts } = match;
  const [min] = counts;
  const noun = findNoun(words.filter((word, index) => index < length && findNoun([word])));
  if (noun === 'keywords' || noun === 'digits') return { length };
  if (!min || noun === 'unsupported') return ignoreWords(length);
  if (noun === 'people') return { length, filters: { seatCounts: listSeatCountsFrom(min) } };
  if (noun === 'seats') {
    return { length, filters: { seatCounts: [...new Set(counts.map(toSeatCount))] } };
  }
  const cylinderCounts =
    counts.length > 1 ? CYLINDER_COUNTS.filter(count => counts.includes(count)) : counts;
  return { length, filters: { cylinderCounts } };
};

/** "Seats: 7". */
export const readReversedCount: Reader<CarFilters> = (words, soFar) => {
  const [noun, count] = words;
  if (!noun || !count || !findNoun(words) || quantityAt(words.slice(1))?.length !== 1)
    return undefined;
  return readCountedSpec([count, noun], soFar);
};

const familyOf = phraseList('family of', 'عائلة من, لعائلة من');

export const readFamilySize: Reader<CarFilters> = words => {
  const length = familyOf.at(words)?.length;
  const size = length && parseCount(words[length]);
  if (!size) return undefined;
  const nounLength = findNoun(words.slice(length + 1)) === 'people' ? 1 : 0;
  return { length: length + 1 + nounLength, filters: { seatCounts: listSeatCountsFrom(size) } };
};

const engineLayouts = phraseList('v, w, inline, straight, flat', 'في');

/** "V8", "inline 6". With a space and no make, "V 8" is a plate. */
export const readEngineLayout: Reader<CarFilters> = ([layout, count], { filters }) => {
  if (!layout || !engineLayouts.has(layout.key)) return undefined;
  const cylinders = CYLINDER_COUNTS.find(each => each === parseCount(count));
  if (layout.key === 'w' && (cylinders ?? 0) < 12) return undefined;
  const mayBePlate = layout.key.length <= 2 && count?.gap.includes(' ') && !filters.makes;
  return cylinders && !mayBePlate
    ? { length: 2, filters: { cylinderCounts: [cylinders] } }
    : undefined;
};

/** Equipment becomes a filter. A phrase such as "full option" stays whole among the keywords. */
export const readTradeTerm: Reader<CarFilters> = words => {
  const match = matchTradeTerm(words.slice(0, MAX_TERM_WORDS).map(word => word.key));
  if (!match) return undefined;
  const { length, term } = match;
  return term.topic === 'equipment' ? { length, filters: { equipment: [term.key] } } : { length };
};
