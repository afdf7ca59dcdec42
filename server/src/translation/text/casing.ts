import { isCommonEnglishWord } from '../../language/misspellings';

/** The models mistranslate uppercase words. In mixed-case text, short ones are acronyms. */
export function normalizeCase(text: string) {
  const uppercaseWord = /[a-z]|\p{sc=Arabic}/u.test(text) ? /[A-Z]{4,}/g : /[A-Z]{2,}/g;
  return text.replace(uppercaseWord, word => word.toLowerCase());
}

export const capitalize = (text: string) =>
  text.replace(/^\p{Ll}/u, letter => letter.toUpperCase());

/** A model capitalises a fragment as a sentence or a title. This undoes that, except for names. */
export const uncapitalize = (text: string) =>
  text.replace(/\b(?:^A|[A-Z][a-z]+)\b/g, word =>
    word === 'A' || isCommonEnglishWord(word.toLowerCase()) ? word.toLowerCase() : word,
  );
