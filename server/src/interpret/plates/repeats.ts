import type { PlateFilters } from '@sikka/contract/filters';
import { phraseList, phraseTable } from '../../language/phrasebook';
import type { Word } from '../../language/words';
import { parseCount } from '../counts';
import { ignoreWords, type Reader, type Reading } from '../reader';
import { MAX_DIGIT_COUNT, startsWithDigitNoun } from './digitCounts';

const multipliers = phraseTable({
  2: ['double', 'دبل'],
  3: ['triple, tripple, treble', 'تربل, تريبل'],
  4: ['quad, quadruple'],
});
const digitPlurals = phraseTable({
  0: ['zeros, zeroes, 0s', 'اصفار'],
  1: ['ones, 1s', 'وحدات, واحدات'],
  2: ['twos, 2s', 'اثنينات'],
  3: ['threes, 3s', 'ثلاثات'],
  4: ['fours, 4s', 'اربعات'],
  5: ['fives, 5s', 'خمسات'],
  6: ['sixes, 6s', 'ستات'],
  7: ['sevens, 7s', 'سبعات'],
  8: ['eights, 8s', 'ثمانيات, ثمانات'],
  9: ['nines, 9s', 'تسعات'],
});
const digitDuals = phraseTable({ 0: ['صفرين'], 5: ['خمستين'], 7: ['سبعتين'], 9: ['تسعتين'] });

const repetitions = phraseTable({
  2: ['twice, repeated twice', 'مرتين, مكرر مرتين'],
  3: [
    '3 times, three times, repeated 3 times, repeated three times',
    '3 مرات, ثلاث مرات, مكرر 3 مرات, مكرر ثلاث مرات',
  ],
  4: [
    '4 times, four times, repeated 4 times, repeated four times',
    '4 مرات, اربع مرات, مكرر 4 مرات, مكرر اربع مرات',
  ],
});

/** The 777 of "triple 7", "three sevens", "7 three times" and "ثلاث سبعات". */
export function matchRepeatedDigit(words: Word[]) {
  const dual = digitDuals.at(words);
  if (dual) return { length: 1, digits: dual.meanings[0].repeat(2) };
  const firstKey = words[0]?.key ?? '';
  const repetition = /^\d$/.test(firstKey) && repetitions.at(words.slice(1));
  if (repetition)
    return {
      length: 1 + repetition.length,
      digits: firstKey.repeat(Number(repetition.meanings[0])),
    };
  const multiplier = multipliers.at(words)?.meanings[0];
  const count = Number(multiplier ?? parseCount(words[0]) ?? 0);
  if (count < 2 || count > MAX_DIGIT_COUNT) return undefined;
  const plural = digitPlurals.at(
    words.slice(1),
    ({ length }) => length === 1 || !words[2]?.gap.includes(' '),
  );
  const digit = plural?.meanings[0] ?? (multiplier && parseCount(words[1])?.toString());
  if (digit?.length !== 1) return undefined;
  return { length: 1 + (plural?.length ?? 1), digits: digit.repeat(count) };
}

export const readRepeatedDigit: Reader<PlateFilters> = words => {
  const match = matchRepeatedDigit(words);
  return match && { length: match.length, filters: { contains: match.digits } };
};

const adjectivesBefore = phraseList(
  'same, identical, matching, similar, repeated, repeating, of a kind, of the same',
);
const adjectivesAfter = phraseList(
  'same, the same, alike',
  'متشابهة, متشابهات, مكررة, متكررة, متطابقة, نفس بعض, نفس الشي, مثل بعض',
);

const filtersByCount: Record<number, PlateFilters> = {
  3: { patterns: ['threeOfADigit'] },
  4: { patterns: ['fourOfADigit'] },
  5: { patterns: ['allSame'], digitCounts: [5] },
};

/** "3 same digits", "four of a kind", "ثلاث ارقام متشابهة". */
export function readSameDigitCount(words: Word[]): Reading<PlateFilters> | undefined {
  const count = parseCount(words[0]);
  if (!count || count > MAX_DIGIT_COUNT) return undefined;
  const rest = words.slice(1);
  const before = adjectivesBefore.at(rest);
  const hasNoun = startsWithDigitNoun(rest.slice(before?.length, (before?.length ?? 0) + 1));
  const adjective = before ?? (hasNoun ? adjectivesAfter.at(rest.slice(1)) : undefined);
  if (!adjective) return undefined;
  const length = 1 + adjective.length + Number(hasNoun);
  const filters = filtersByCount[count];
  return filters ? { length, filters } : ignoreWords(length);
}
