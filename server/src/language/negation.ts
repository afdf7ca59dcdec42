import { denials } from './everyday';
import { phraseList, phraseTable } from './phrasebook';
import { quantityAt } from './quantities';
import type { Word } from './words';

/** The words that may come between a denial and what it denies. */
export const denialPadding = phraseList(
  'want, need, like, any, a, an, the, have, had, be, been, in, from, for, with, previous',
  'history of, interested in, involved in, made in',
  'ابي, ابا, ابغى, ابغا, اريد, اباه, اباها, ابيه, ابيها, من, في, اي, فيه, فيها, عليه, عليها, يوجد',
  'تتعرض, يكون, تكون, لون',
);

const conjunctions = phraseTable({ or: ['or, nor', 'او, ولا'], and: ['and', 'و'] });
const universals = phraseList('any, anything, everything, all, anywhere');

/** The "or", "and" or comma that `words` start with. Arabic joins "and" to the next word. */
export function findListLink(words: Word[]) {
  const [first] = words;
  const conjunction = conjunctions.at(words.slice(0, 1))?.meanings[0];
  if (conjunction) return { length: 1, isWord: true, isDisjunction: conjunction === 'or' };
  const isWord = /[&/]/.test(first?.gap ?? '') || !!first?.key.startsWith('و');
  const isLinked = isWord || /[,،]/.test(first?.gap ?? '');
  return isLinked ? { length: 0, isWord, isDisjunction: false } : undefined;
}

export const containsDenial = (words: Word[]) =>
  words.some(({ key }, index) => key !== 'ولا' && denials.at(words.slice(index)));

function countOpeningWords(words: Word[], earlier: Word[]) {
  const key = words[0]?.key;
  if (key === 'but') return Number(earlier.some(word => universals.has(word.key)));
  // In Gulf speech ولا is "or", unless it continues a denial.
  if (key === 'ولا') return Number(containsDenial(earlier));
  // These deny only accidents.
  if (key === '0' || key === 'zero') return 0;
  return denials.at(words)?.length ?? 0;
}

export function countPaddingWords(words: Word[]): number {
  const length = denialPadding.at(words)?.length;
  return length ? length + countPaddingWords(words.slice(length)) : 0;
}

/** The length of the denial that `words` start with, such as "don't want a" or "ما فيها". */
export function countDenialWords(words: Word[], earlier: Word[] = []) {
  const length = countOpeningWords(words, earlier);
  if (length === 0 || (words[0]?.key === 'but' && denials.at(words.slice(1)))) return 0;
  return length + countPaddingWords(words.slice(length));
}

/** Whether `words` start with the "or" of "no accidents or rust". */
export const continuesDenial = (words: Word[], previousPhrase: Word[] = []) =>
  !!findListLink(words)?.isDisjunction &&
  (countDenialWords(previousPhrase) > 0 ||
    (previousPhrase.length > 1 && !!conjunctions.at(previousPhrase))) &&
  !quantityAt(previousPhrase);
