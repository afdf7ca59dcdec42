import type { PlateFilters } from '@sikka/contract/filters';
import { NO_CODE, plateCodeProblem, plateCodes } from '@sikka/contract/plates';
import { readChoice } from '../../language/choiceSpellings';
import { isEveryday } from '../../language/everyday';
import { phraseList, phraseTable } from '../../language/phrasebook';
import type { Word } from '../../language/words';
import { createPhraseReader, type Reader } from '../reader';

/** Codes as Arabic speakers say them. */
const spokenCodes = phraseTable({
  A: ['ا, اي, ايه'],
  B: ['ب, بي'],
  C: ['سي'],
  D: ['دي'],
  F: ['اف'],
  G: ['جي'],
  H: ['اتش'],
  J: ['جيه'],
  K: ['كي, كيه'],
  L: ['ال'],
  M: ['ام'],
  N: ['ان'],
  O: ['او'],
  Q: ['كيو'],
  R: ['ار'],
  S: ['اس'],
  T: ['تي'],
  U: ['يو'],
  V: ['في'],
  W: ['دبليو'],
  X: ['اكس'],
  Y: ['واي'],
  Z: ['زد'],
  1: ['اولى'],
  2: ['ثانية'],
  3: ['ثالثة'],
  4: ['رابعة'],
  5: ['خامسة'],
  6: ['سادسة'],
  7: ['سابعة'],
  8: ['ثامنة'],
  9: ['تاسعة'],
  10: ['عاشرة'],
  50: ['خمسين'],
});

const codeWords = phraseList('code, category, cat, letter, series', 'كود, رمز, فئة, حرف');
const noCode = phraseList(
  'no code, without code, without a code',
  'بدون كود, بدون رمز, بدون حرف, بدون فئة',
);

function anyCodeAt(words: Word[]) {
  const key = words[0]?.key ?? '';
  return /^([a-z]{1,2}|[1-9]\d?)$/.test(key)
    ? key.toUpperCase()
    : spokenCodes.at(words.slice(0, 1))?.meanings[0];
}

/** The first word as a code, unless it is a word like "in" or the emirate has no such codes. */
export function codeAt(words: Word[], { emirates }: PlateFilters) {
  const key = words[0]?.key ?? '';
  const code = anyCodeAt(words);
  if (!code) return undefined;
  const isWord = key[0] !== key.at(-1) && (isEveryday(key) || readChoice('emirate', key));
  if (isWord) return undefined;
  return emirates?.every(emirate => plateCodeProblem(emirate, code)) ? undefined : code;
}

/** "Code M", "M code", "category 13", "كود ام", "الفئة الخامسة". */
export const readNamedCode: Reader<PlateFilters> = words => {
  const before = codeWords.at(words);
  const code = anyCodeAt(words.slice(before?.length));
  const after = anyCodeAt(words.slice(2))?.match(/[A-Z]/)
    ? undefined
    : codeWords.at(words.slice(1));
  const label = before ?? (code?.match(/[A-Z]/) ? after : undefined);
  return label && code ? { length: label.length + 1, filters: { codes: [code] } } : undefined;
};

/** The AA of "Dubai AA 3 digits". "A" and "I" count only straight after the emirate. */
export const readLoneCode: Reader<PlateFilters> = (words, { filters, earlier }) => {
  const code = codeAt(words, filters);
  const followsEmirate = filters.emirates && !isEveryday(earlier.at(-1)?.key ?? '');
  const key = words[0]?.key ?? '';
  const isWord = isEveryday(key) && !(followsEmirate && /[a-z]/.test(key));
  if (!code || /\d/.test(code) || isWord) return undefined;
  return { length: 1, filters: { codes: [code] } };
};

/** "No code", or the colour that forms give a series without one: "Sharjah white". */
export const readNoCode: Reader<PlateFilters> = words => {
  const length = noCode.at(words)?.length ?? (readChoice('color', words[0]?.key ?? '') && 1);
  return length ? { length, filters: { codes: [NO_CODE] } } : undefined;
};

const codeLengths = phraseTable({
  1: ['single code, single letter, one letter', 'حرف واحد, كود مفرد'],
  2: ['double code, double letter, double letters, two letter, two letters', 'حرفين, دبل كود'],
});

export const readCodeLength = createPhraseReader(codeLengths, length => ({
  codes: plateCodes.dubai.known.filter(code => code.length === Number(length)),
}));
