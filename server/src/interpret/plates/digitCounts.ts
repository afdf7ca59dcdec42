import type { PlateFilters } from '@sikka/contract/filters';
import { phraseList, phraseTable } from '../../language/phrasebook';
import { countedNouns } from '../../language/quantityWords';
import type { Word } from '../../language/words';
import { matchCountedNoun } from '../counts';
import { ignoreWords, type Reading } from '../reader';
import { readPrice } from './price';

export const MAX_DIGIT_COUNT = 5;

export const digitCountNames = phraseTable({
  1: ['1 digit', 'أحادي, أحادية, فردي, فردية'],
  2: ['2 digit', 'ثنائي, ثنائية, رقمين, خانتين'],
  3: ['3 digit', 'ثلاثي, ثلاثية'],
  4: ['4 digit', 'رباعي, رباعية'],
  5: ['5 digit', 'خماسي, خماسية'],
});

const numberNouns = phraseList('number, numbers, nos, figure, figures, dig, digt', 'رقم');

/** "Number" counts digits in "3 number Dubai", but not in "Sharjah 3 number 555". */
export function startsWithDigitNoun(words: Word[]) {
  if (countedNouns.at(words)?.meanings[0] === 'digits') return true;
  const rest = words.slice(1);
  return !!numberNouns.at(words) && (!/^\d/.test(rest[0]?.key ?? '') || !!readPrice(rest));
}

/** "3 digit", "two or three digits", "up to 4 digits", "ثلاثي". */
export function readDigitCount(words: Word[]): Reading<PlateFilters> | undefined {
  const match = matchCountedNoun(words, startsWithDigitNoun, MAX_DIGIT_COUNT);
  if (match?.counts.length === 0) return ignoreWords(match.length);
  if (match) return { length: match.length, filters: { digitCounts: match.counts } };
  const name = digitCountNames.at(words);
  return name && { length: name.length, filters: { digitCounts: name.meanings.map(Number) } };
}
