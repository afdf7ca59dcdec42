import type { PlateFilters } from '@sikka/contract/filters';
import { spelledNumberAt } from '../../language/amounts';
import { phraseList, phraseTable } from '../../language/phrasebook';
import type { Word } from '../../language/words';
import type { Reading } from '../reader';

export const digitCountNames = phraseTable({
  1: ['1 digit', 'أحادي, أحادية, فردي, فردية'],
  2: ['2 digit', 'ثنائي, ثنائية, رقمين, خانتين'],
  3: ['3 digit', 'ثلاثي, ثلاثية'],
  4: ['4 digit', 'رباعي, رباعية'],
  5: ['5 digit', 'خماسي, خماسية'],
});

const digitWords = phraseList('digit, digits, numbers', 'ارقام, خانة, خانات');
const links = phraseTable({ or: ['or', 'او'], to: ['to', 'الى'] });
const COUNTS = [1, 2, 3, 4, 5];

function countAt([word]: Word[]) {
  const figure = word && (spelledNumberAt([word])?.figure ?? word.key);
  return COUNTS.find(count => String(count) === figure);
}

/** "3", "three", "2 or 3", "2-4". */
function countsAt(words: Word[]) {
  const first = countAt(words);
  if (!first) return undefined;
  const link = links.at(words.slice(1));
  const last = link || words[1]?.gap.includes('-') ? countAt(words.slice(link ? 2 : 1)) : undefined;
  if (!last || last <= first) return { length: 1, counts: [first] };
  const counts = link?.meanings[0] === 'or' ? [first, last] : COUNTS.slice(first - 1, last);
  return { length: link ? 3 : 2, counts };
}

/** "3 digit", "two or three digits", "ثلاثي". */
export function readDigitCount(words: Word[]): Reading<PlateFilters> | undefined {
  const found = countsAt(words);
  if (found && digitWords.at(words.slice(found.length))) {
    return { length: found.length + 1, filters: { digitCounts: found.counts } };
  }
  const name = digitCountNames.at(words);
  return name && { length: name.length, filters: { digitCounts: name.meanings.map(Number) } };
}
