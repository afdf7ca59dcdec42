import { range } from 'd3-array';
import { spelledNumberAt } from '../language/amounts';
import { phraseTable } from '../language/phrasebook';
import { leadsOn } from '../language/quantities';
import { boundsAfter, boundsBefore } from '../language/quantityWords';
import type { Word } from '../language/words';

const links = phraseTable({ or: ['or', 'او, ولا'], to: ['to', 'الى'] });
const EXCLUSIVE_BOUND = /^(<|>|under|below|over|above|less|more|تحت|فوق|اقل|اكثر)/;

/** The whole number that one word spells, in figures or letters. */
export function parseCount(word?: Word) {
  const figure = word && (spelledNumberAt([word])?.figure ?? word.key);
  return figure && /^\d\d?$/.test(figure) ? Number(figure) : undefined;
}

/** "3", "three", "2 or 3", "2-4". */
function matchCounts(words: Word[], max: number) {
  const first = parseCount(words[0]);
  if (!first || first > max) return undefined;
  const link = links.at(words.slice(1, 2))?.meanings[0];
  const gap = words[1]?.gap ?? '';
  const last = link || /[-/,]/.test(gap) ? parseCount(words[link ? 2 : 1]) : undefined;
  if (!last || last <= first || last > max) return { length: 1, first, counts: [first] };
  const counts = link === 'to' || gap.includes('-') ? range(first, last + 1) : [first, last];
  return { length: link ? 3 : 2, first, counts };
}

/** The counts from 1 to `max` that "7 seats", "7+ seats" or "at least 7 seats" allows. */
export function matchCountedNoun(words: Word[], isNoun: (rest: Word[]) => boolean, max: number) {
  const before = boundsBefore.at(words);
  const match = matchCounts(before ? words.slice(before.length) : words, max);
  if (!match) return undefined;
  let length = (before?.length ?? 0) + match.length;
  const between = boundsAfter.at(words.slice(length));
  length += between?.length ?? 0;
  if (!isNoun(words.slice(length))) return undefined;

  const rest = words.slice(++length);
  // A spaced plus sign separates the items of a list: "7 seats + sunroof".
  const after = boundsAfter.at(
    rest,
    found => !leadsOn(rest.slice(found.length - 1)) && !(found.key === '+' && rest[0]?.gap),
  );
  length += after?.length ?? 0;

  const bound = match.length === 1 ? (between ?? after ?? before) : undefined;
  const step = before && bound === before && EXCLUSIVE_BOUND.test(before.key) ? 1 : 0;
  const [direction] = bound?.meanings ?? [];
  if (direction === 'atLeast') return { length, counts: range(match.first + step, max + 1) };
  if (direction === 'atMost') return { length, counts: range(1, match.first + 1 - step) };
  return { length, counts: match.counts };
}
