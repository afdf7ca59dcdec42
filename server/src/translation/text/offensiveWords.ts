import { readFileSync } from 'node:fs';
import { bareFormsOf } from '../../language/arabicPrefixes';
import { wordsOf } from '../../language/words';
import { shippedPath } from '../../shippedPath';

export const offensiveWordList = readFileSync(shippedPath('data/offensive-words.txt'), 'utf8');
const offensiveKeys = new Set(wordsOf(offensiveWordList).map(({ key }) => key));

/** Arabic suffixes are kept, since they make other words: جنسية is "nationality". */
const listBaseForms = (key: string) => [
  key,
  key.replace(/s$/, ''),
  key.replace(/^و?(?:ال)?/, ''),
  ...bareFormsOf(key),
];

/** Whether `text` has an obscene, sexual or insulting word, in English or Arabic. */
export const hasOffensiveWord = (text: string) =>
  wordsOf(text).some(({ key }) => listBaseForms(key).some(form => offensiveKeys.has(form)));
