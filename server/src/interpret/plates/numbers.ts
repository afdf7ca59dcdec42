import type { PlateFilters } from '@sikka/contract/filters';
import { readChoice } from '../../language/choiceSpellings';
import { phraseTable } from '../../language/phrasebook';
import { isAttached, keyOf, type Word } from '../../language/words';
import type { Reader } from '../reader';
import { codeAt } from './codes';
import { readDigitCount } from './digitCounts';
import { readPrice } from './price';
import { matchRepeatedDigit, readSameDigitCount } from './repeats';

/** "ABAB", "abcba": its letters first appear in the order of the alphabet. Two letters are a code. */
export const isLetterFormat = (key: string) =>
  /^[a-e]{3,5}$/.test(key) && 'abcde'.startsWith([...new Set(key)].join(''));

/** Whether the first figure is a count or a price. */
const startsOtherPhrase = (words: Word[]) =>
  [readDigitCount, readSameDigitCount, readPrice].some(read => read(words));

/** "12345", "12?45", "12x45" or a format such as "xyyx", as the `number` filter writes it. */
function numberAt(words: Word[]) {
  const firstKey = words[0]?.key ?? '';
  if (isLetterFormat(firstKey)) return { length: 1, number: firstKey.toUpperCase() };
  const end = words.findIndex(
    (word, at) => (at > 0 && !isAttached(word)) || /[^\dxyz?؟*]/.test(word.key),
  );
  const length = end < 0 ? words.length : end;
  const typed = keyOf(words.slice(0, length)).replace(/[؟*]/g, '?');
  if (!/^(\d|.{2,5})$/.test(typed) || startsOtherPhrase(words) || matchRepeatedDigit(words))
    return undefined;
  // Among digits an x is just an unknown one, while in a format it is the same digit each time.
  const isFormat = !/\d/.test(typed) || /[yz]/.test(typed);
  return { length, number: (isFormat ? typed : typed.replaceAll('x', '?')).toUpperCase() };
}

/** No plate starts with a zero, so "007" is part of a number. */
export const readNumber: Reader<PlateFilters> = words => {
  const found = numberAt(words);
  if (!found) return undefined;
  const { length, number } = found;
  return { length, filters: /^0\d*$/.test(number) ? { contains: number } : { number } };
};

/** "A 12345", "P7", "AA-13", "13 4567". */
export const readCodeThenNumber: Reader<PlateFilters> = (words, { filters }) => {
  const code = codeAt(words, filters);
  const found = numberAt(words.slice(1));
  if (!code || !found) return undefined;
  // "12x45", "xx55" and "x??x" are each one number, but "X55" has a code.
  const isOneNumber = (numberAt(words)?.length ?? 0) > 1 && !/^[XYZ]\d+$/.test(code + found.number);
  if (isOneNumber) return undefined;
  return { length: 1 + found.length, filters: { codes: [code], number: found.number } };
};

/** "12345 A", "4567/13". */
export const readNumberThenCode: Reader<PlateFilters> = (words, { filters }) => {
  const found = numberAt(words);
  const rest = words.slice(found?.length);
  const code = found && !startsOtherPhrase(rest) && codeAt(rest, filters);
  if (!code) return undefined;
  return { length: found.length + 1, filters: { codes: [code], number: found.number } };
};

/** An emirate run together with what follows: the start of "AD50" or "DXBA12345". */
export const readJoinedEmirate: Reader<PlateFilters> = ([first, next]) => {
  if (!first || !isAttached(next)) return undefined;
  const { key } = first;
  const alone = readChoice('emirate', key);
  if (alone) return { length: 1, filters: { emirates: [alone] } };
  for (const codeLength of [1, 2]) {
    const emirate = readChoice('emirate', key.slice(0, -codeLength));
    const code = key.slice(-codeLength).toUpperCase();
    if (emirate && /^[A-Z]+$/.test(code)) {
      return { length: 1, filters: { emirates: [emirate], codes: [code] } };
    }
  }
  return undefined;
};

const positions = phraseTable({
  startsWith: [
    'start, starts, starts with, start with, starting, starting with',
    'begins, begin with, begins with, beginning with',
    'يبدأ, يبدأ ب, تبدأ ب, يبدأ برقم, بدايته, اوله',
  ],
  endsWith: [
    'ends, end, ends with, end with, end in, ends in, ending, ending with, ending in',
    'ينتهي, ينتهي ب, تنتهي ب, ينتهي برقم, نهايته, آخره',
  ],
  contains: [
    'contains, contain, containing, includes, include, including, has, having, with',
    'يحتوي, يحتوي على, تحتوي على, فيه, فيها, فيه رقم',
  ],
});

/** "Starts with 12", "ending in 00", "فيه ٧٨٦". */
export const readPartOfNumber: Reader<PlateFilters> = words => {
  // Folding makes "فئة", a category, the same as "فيه".
  const position = words[0]?.typed.includes('ئ') ? undefined : positions.at(words);
  if (!position) return undefined;
  const rest = words.slice(position.length);
  const repeated = matchRepeatedDigit(rest);
  const digits = repeated?.digits ?? rest[0]?.key.match(/^\d{1,5}$/)?.[0];
  if (!digits || startsOtherPhrase(rest)) return undefined;
  const length = position.length + (repeated?.length ?? 1);
  return { length, filters: { [position.meanings[0]]: digits } };
};
