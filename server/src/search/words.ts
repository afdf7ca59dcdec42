import { foldText } from '@sikka/contract/text';
import { bareFormsOf } from '../language/arabicPrefixes';

// Arabic letters part from the Latin letters and digits that they touch.
const WORD =
  /(?:(?=\p{L})\p{sc=Arabic})+|(?:(?!\p{sc=Arabic}|\p{sc=Inherited})[\p{L}\p{M}\p{N}])+/gu;
const LETTERS_OR_DIGITS = /\d+|\D+/g;

/** The words of each distinct stretch between spaces: "Ford F-150" gives [[ford], [f, 150]]. */
const compoundsOf = (text: string) =>
  [...new Set(foldText(text).split(/\s+/))]
    .map(stretch => stretch.match(WORD))
    .filter(words => words !== null);

const formsOf = (word: string) => [word, ...bareFormsOf(word)];

/** Every term that finds this text. "F-150" and "F150" both give f150, f and 150. */
export function termsOf(text: string) {
  const terms = new Set<string>();
  for (const words of compoundsOf(text)) {
    if (words.length > 1) terms.add(words.join(''));
    for (const word of words) {
      terms.add(word);
      for (const form of bareFormsOf(word)) terms.add(form);
      if (/\d/.test(word)) word.match(LETTERS_OR_DIGITS)?.forEach(part => terms.add(part));
    }
  }
  return [...terms];
}

/** An ad must have a term from each list. They hold only letters and digits, so any text is safe. */
export function parseQueryTerms(typed: string) {
  const lists = compoundsOf(typed).flatMap(words =>
    words.map(word => [...new Set([words.join(''), ...formsOf(word)])]),
  );
  return [...new Map(lists.map(terms => [terms.join(), terms])).values()];
}
