import { foldText, plainDigits } from '@sikka/contract/text';
import { stripPrefixes } from './arabicPrefixes';

/** A run of letters in one script, a figure, or a sign. "LX570" is two words with no gap. */
export interface Word {
  /** Folded, for matching. */
  key: string;
  /** `key`, then `key` without each Arabic prefix that it may have. */
  stems: string[];
  typed: string;
  /** The spaces and punctuation that come before it. */
  gap: string;
}

const FIGURE = /\d{1,3}(?:[,٬،']\d{2,3})*[,٬،']\d{3}(?!\d)(?:\.\d+)?|\d+(?:[.٫]\d+)*/u;
const ARABIC_LETTERS = /(?:(?=[\p{L}\p{M}])\p{scx=Arabic})+/u;
const OTHER_LETTERS = /(?:(?!\p{scx=Arabic})[\p{L}\p{M}])+/u;
const SIGN = /[?؟*<>+%²]/u;
const WORD = new RegExp(
  `(.*?)(${[FIGURE, ARABIC_LETTERS, OTHER_LETTERS, SIGN].map(part => part.source).join('|')})`,
  'gsuy',
);

export const wordsOf = (text: string): Word[] =>
  [...` ${plainDigits(text)}`.matchAll(WORD)]
    .map(([, gap = '', typed = '']) => {
      const key = foldText(typed);
      return { key, stems: [key, ...stripPrefixes(key)], typed, gap };
    })
    .filter(word => word.key);

/** Some of a text's words as they were typed. Neighbours stay joined, as in "V8" and "4-door". */
export const textOf = (some: Word[], all: Word[]) =>
  some
    .map((word, at) => {
      const isJoined = /^[-./']?$/.test(word.gap) && all[all.indexOf(word) - 1] === some[at - 1];
      return (isJoined ? word.gap : ' ') + word.typed;
    })
    .join('')
    .trim();

export const keyOf = (words: Word[]) => words.map(word => word.key).join('');

export const isAttached = (word?: Word) => word?.gap === '';

/** How many words to skip when the first is unknown. It keeps an attached number, as in "W204". */
export const countUnknownWords = ([, next]: Word[]) =>
  isAttached(next) && /^\d{1,3}$/.test(next?.key ?? '') ? 2 : 1;
