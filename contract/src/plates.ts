import { z } from 'zod';
import { plainDigits } from './text';
import { choicesOf, type Choice } from './vocabulary';

type Emirate = Choice<'emirate'>;
type PlatePattern = Choice<'platePattern'>;
type PlateType = Choice<'plateType'>;

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const oneTo = (last: number) => Array.from({ length: last }, (_, index) => String(index + 1));
const oneLetter = { shape: /^[A-Z]$/, problem: 'codeOneLetter', known: LETTERS };

/** Emirates keep issuing new codes, so `known` fills the picker and only `shape` refuses. */
export const plateCodes: Record<Emirate, { shape: RegExp; problem: string; known: string[] }> = {
  abuDhabi: { shape: /^[1-9]\d?$/, problem: 'codeTwoDigits', known: [...oneTo(22), '50'] },
  dubai: {
    shape: /^[A-Z]{1,2}$/,
    problem: 'codeTwoLetters',
    known: [...LETTERS, 'AA', 'BB', 'CC', 'CR', 'DD', 'EE', 'FF', 'HH', 'II', 'MM', 'NN'],
  },
  sharjah: { shape: /^[1-9]$/, problem: 'codeOneDigit', known: oneTo(4) },
  ajman: oneLetter,
  ummAlQuwain: oneLetter,
  rasAlKhaimah: oneLetter,
  fujairah: oneLetter,
};

/** The code of a plate that has none printed on it. */
export const NO_CODE = '';

/** Replaces a code that its seller hides, in every reply. It is never valid input. */
export const HIDDEN_CODE = '?';

/** Motorcycle and classic plates are separate series, with a digit for a code or with none. */
export const listKnownCodes = (emirate: Emirate, plateType: PlateType = 'car') =>
  plateType === 'car' ? plateCodes[emirate].known : oneTo(9);

export const cleanPlateText = (typed: string) =>
  plainDigits(typed).toUpperCase().replace(/\s/g, '');

export const plateCode = z
  .string()
  .overwrite(cleanPlateText)
  .regex(/^[A-Z0-9]{0,2}$/, 'codeShape');

export const plateNumber = z
  .string()
  .overwrite(cleanPlateText)
  .regex(/^\d{1,5}$/, 'plateDigits')
  .regex(/^[^0]/, 'plateLeadingZero');

/** Only the codes of car plates have a known shape in each emirate. */
export function plateCodeProblem(emirate: Emirate, code: string, plateType: PlateType = 'car') {
  if (plateType !== 'car') return undefined;
  const { shape, problem } = plateCodes[emirate];
  return code === NO_CODE || shape.test(code) ? undefined : problem;
}

const shaped = (shape: RegExp) => (number: string) => shape.test(number);

interface PatternRule {
  example: string;
  matches(number: string): boolean;
  /** More specific patterns. A number that has one of them is not labelled with this one. */
  supersededBy?: PlatePattern[];
}

export const platePatterns: Record<PlatePattern, PatternRule> = {
  repeating: { example: '51114', matches: shaped(/(\d)\1\1|^(\d)\2$/) },
  allSame: { example: '7777', matches: shaped(/^(\d)\1+$/) },
  mirror: { example: '12321', matches: shaped(/^(\d)(\d?)\d?\2\1$/) },
  sequence: {
    example: '1234',
    matches: number => number.length >= 3 && '123456789 9876543210'.includes(number),
  },
  round: { example: '5000', matches: shaped(/^\d0+$|^\d\d000$/) },
  pairs: { example: '1122', matches: shaped(/^(\d)\1+(?!\1)(\d)\2+$/) },
  alternating: { example: '1212', matches: shaped(/^(\d)(?!\1)(\d)\1\2\1?$/) },
  threeOfADigit: {
    example: '71727',
    matches: shaped(/(\d)(.*\1){2}/),
    supersededBy: ['repeating', 'alternating', 'fourOfADigit'],
  },
  fourOfADigit: {
    example: '77177',
    matches: shaped(/(\d)(.*\1){3}/),
    supersededBy: ['allSame', 'round'],
  },
  year: { example: '1971', matches: shaped(/^(19[5-9]|20[0-2])\d$/) },
};

export const listSearchPatterns = (number: string) =>
  choicesOf('platePattern').filter(pattern => platePatterns[pattern].matches(number));

/** The patterns that a plate is labelled with. */
export function patternsOf(number: string) {
  const patterns = listSearchPatterns(number);
  return patterns.filter(
    pattern => !platePatterns[pattern].supersededBy?.some(other => patterns.includes(other)),
  );
}
