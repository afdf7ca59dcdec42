import { limits } from '@sikka/contract/limits';
import { MULTIPLIERS, readNumber } from '@sikka/contract/numbers';
import { phraseList, phraseTable } from './phrasebook';
import { countedNouns, units } from './quantityWords';
import { isAttached, type Word } from './words';

export interface Amount {
  length: number;
  value: number;
  /** 1000 for "80k", and 1 with no such word. */
  scale: number;
  /** Only digits, as a year or a plate's number is written. */
  isBare: boolean;
}

const MAX_COUNT = 100;

const numberWords = phraseTable({
  0: ['zero', 'صفر, زيرو'],
  0.25: ['quarter', 'ربع'],
  0.5: ['half, half a', 'نص, نصف'],
  1: ['one, single', 'واحد'],
  2: ['two, double', 'اثنين, ثنين'],
  3: ['three, triple', 'ثلاث, ثلاثة'],
  4: ['four', 'اربع, اربعة'],
  5: ['five', 'خمس, خمسة'],
  6: ['six', 'ست, ستة'],
  7: ['seven', 'سبع, سبعة'],
  8: ['eight', 'ثمان, ثماني, ثمانية'],
  9: ['nine', 'تسع, تسعة'],
  10: ['ten', 'عشر, عشرة'],
  12: ['twelve', 'اثنعش, اثنا عشر'],
  15: ['fifteen', 'خمستعش, خمسطعش'],
  20: ['twenty', 'عشرين, عشرون'],
  30: ['thirty', 'ثلاثين, ثلاثون'],
  40: ['forty', 'اربعين, اربعون'],
  50: ['fifty', 'خمسين, خمسون'],
  60: ['sixty', 'ستين, ستون'],
  70: ['seventy', 'سبعين, سبعون'],
  80: ['eighty', 'ثمانين, ثمانون'],
  90: ['ninety', 'تسعين, تسعون'],
  100: ['hundred, a hundred', 'مية, ميت, مئة, مائة, امية'],
  200: ['ميتين, مئتين, مائتين, مئتي'],
  300: ['ثلاثمية, ثلاثمائة'],
  400: ['اربعمية, اربعمائة'],
  500: ['خمسمية, خمسمائة'],
  600: ['ستمية, ستمائة'],
  700: ['سبعمية, سبعمائة'],
  800: ['ثمانمية, ثمنمية, ثمانمائة'],
  900: ['تسعمية, تسعمائة'],
});

/** Multipliers that need no number before them. */
const wholeAmounts = phraseTable({
  1000: ['a thousand', 'الف'],
  2000: ['الفين'],
  1_000_000: ['million, a million', 'مليون'],
  2_000_000: ['مليونين'],
});
/** These count digits and owners, and never start an amount. */
const multiples = phraseList('single, double, triple');
const andAHalf = phraseList('and a half', 'ونص, ونصف');

/** "One hundred and twenty", "خمسة وعشرين". */
export function spelledNumberAt(words: Word[]) {
  if (!numberWords.at(words)) return undefined;
  let length = 0;
  let value = 0;
  for (;;) {
    const link = length > 0 && ['and', 'و'].includes(words[length]?.key ?? '') ? 1 : 0;
    const found = numberWords.at(words.slice(length + link));
    if (!found) return { length, figure: String(value) };
    const part = Number(found.meanings[0]);
    value = part === 100 && value > 0 ? value * part : value + part;
    length += link + found.length;
  }
}

const scaleOf = (word?: Word) => word && MULTIPLIERS.get(word.key);

/** One figure, or a round one that is grouped by spaces: "1 200 000". */
function figureAt(words: Word[]) {
  const first = words[0]?.key ?? '';
  if (!/^(?!0\d)\d/.test(first)) return undefined;
  const isGroup = (word?: Word) => word?.key.length === 3 && /^\s$/.test(word.gap);
  for (const length of isGroup(words[1]) ? [3, 2] : []) {
    const figure = words
      .slice(0, length)
      .map(word => word.key)
      .join(' ');
    const isRound = isGroup(words[length - 1]) && /^\d{1,3}( \d{3})? \d00$/.test(figure);
    if (isRound && !scaleOf(words[length])) return { length, figure };
  }
  return { length: 1, figure: first };
}

function plainAmountAt(words: Word[]): Amount | undefined {
  if (multiples.at(words)) return undefined;
  const inDigits = figureAt(words);
  const number = inDigits ?? spelledNumberAt(words);
  if (!number) {
    const whole = wholeAmounts.at(words);
    const value = Number(whole?.meanings[0]);
    return whole && { length: whole.length, value, scale: value < 1e6 ? 1e3 : 1e6, isBare: false };
  }

  const { length, figure } = number;
  // The K of a "2021 K5" is no thousand, nor the M of a "530 M Sport" a million.
  const scale =
    isAttached(words[length + 1]) && figureAt(words.slice(length + 1))
      ? undefined
      : scaleOf(words[length]);
  const scaled = scale && readNumber(`${figure} ${words[length]?.key}`);
  if (scale && scaled && scaled <= 2 * limits.priceAed.max) {
    return { length: length + 1, value: scaled, scale, isBare: false };
  }
  const isInteger = /^\d+$/.test(figure);
  const value = isInteger ? Number(figure) : readNumber(figure);
  if (value === undefined) return undefined;
  return { length, value, scale: 1, isBare: !!inDigits && isInteger };
}

/** "80k", "٨٠ ألف", "80 000", "الف وخمسمية", "مليون ونص"; but not the 7 of "7 seater". */
export function amountAt(words: Word[]): Amount | undefined {
  const amount = plainAmountAt(words);
  if (!amount) return undefined;
  if (amount.value < MAX_COUNT && countedNouns.at(words.slice(amount.length))) return undefined;
  const rest = words.slice(amount.length);
  const hundreds =
    amount.scale === 1000 && rest[0]?.key.startsWith('و') && spelledNumberAt(rest.slice(0, 1));
  if (hundreds && Number(hundreds.figure) >= 100 && !scaleOf(rest[1])) {
    return { ...amount, length: amount.length + 1, value: amount.value + Number(hundreds.figure) };
  }
  const half = andAHalf.at(rest);
  return half
    ? { ...amount, length: amount.length + half.length, value: amount.value + amount.scale / 2 }
    : amount;
}

/** Whether `words` start with a unit that can only belong to the figure before them. */
function startsWithTrailingUnit(words: Word[]) {
  const unit = units.at(words, ({ meanings }) => ['power', 'monthly', 'cc'].includes(meanings[0]));
  return !!unit && (unit.meanings[0] !== 'monthly' || !amountAt(words.slice(unit.length)));
}

/** Whether the first word is a figure that needs the next word: "7 seater", "600 k", "300 hp". */
export const leansOnNextWord = (words: Word[]) =>
  !!figureAt(words) &&
  !/^[1-9]/.test(words[1]?.key ?? '') &&
  (amountAt(words)?.length !== 1 ||
    (Number(words[0]?.key) >= MAX_COUNT && startsWithTrailingUnit(words.slice(1))));
