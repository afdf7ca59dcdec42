// These functions prepare text for display. Do not store their results.

const LEFT_TO_RIGHT_MARK = '\u200E';
const RIGHT_TO_LEFT_MARK = '\u200F';

const ARABIC_CHARACTER = /[\u0600-\u06FF]/;
const ARABIC_DIGIT_GROUP = /[٠-٩۰-۹]+/g;
const EXISTING_ISOLATE = /(\u2066[^\u2069]*\u2069?)/;

const DIGIT = '[0-9٠-٩۰-۹]';
const PHONE_PREFIX = '(?:\\+|[0٠۰]|971|٩٧١|(?:[68]00|[٦٨]٠٠)(?= [^-–]))';
/** "050 123 4567" or "(+971) 50-123-4567". The prefix tells it from a year next to a price. */
const PHONE_NUMBER = `(?<![\\w٠-٩۰-۹]|${DIGIT}[.,])(?:\\((?=.{2,5}\\)))?${PHONE_PREFIX}(?:[ ()–-]{0,3}${DIGIT}){4,14}`;
/** "7 Star Motors L.L.C.", "Camry SE+", or a VIN with or without its mask. */
const LATIN_NAME = `(?:\\b\\d[\\d.]{0,3}[ -]?)?[A-Za-z](?:[ .&'/-]{0,3}[A-Za-z\\d])*(?:\\+|\\*{2,}|(?<=\\.[A-Za-z])\\.)?`;

const phoneNumbers = new RegExp(PHONE_NUMBER, 'g');
const phoneNumbersAndNames = new RegExp(`${PHONE_NUMBER}|${LATIN_NAME}`, 'g');

/** The runs that Unicode's bidirectional algorithm keeps in order without an isolate. */
const ORDERED_RUN = /^[\d٠-٩۰-۹]+$|^[\d.]*[A-Za-z](.*[A-Za-z\d])?$/;

// Without a mark at the separator, the number in "X5 · 75,000 درهم" would join the name before it.
const SEPARATOR_AFTER_LATIN =
  /([A-Za-z][^A-Za-z\u0600-\u06FF\u200F\u2069·\n]*)(?=[·،] ?[A-Za-z\d])/g;
const SEPARATOR_AFTER_ARABIC =
  /([\u0621-\u06D3][^A-Za-z\u0621-\u06D3\u200E\u2069·\n]*)(?=· [\u0621-\u06D3\d])/g;

const LATIN_FIRST_LINE_START = /^(?=[^\u0621-\u06D3\n]*[A-Za-z])/gm;
const ARABIC_FIRST_LINE_START = /^(?=[^A-Za-z\n]*[\u0621-\u06D3])/gm;

/** Groups of Arabic-Indic digits run right to left even in an isolate, unless a mark follows each. */
const isolateLeftToRight = (text: string) =>
  `\u2066${text.replace(ARABIC_DIGIT_GROUP, `$&${LEFT_TO_RIGHT_MARK}`)}\u2069`;

const isolateRun = (run: string) => (ORDERED_RUN.test(run) ? run : isolateLeftToRight(run));

/**
 * Keeps phone numbers, VINs and Latin names in their written order next to Arabic, where
 * "رقمي 050 123 4567" would show "4567 123 050". `isRtl` is the direction of the paragraph.
 */
export function preserveRunOrder(text: string, isRtl: boolean) {
  if (!isRtl && !ARABIC_CHARACTER.test(text)) return text;
  const runs = isRtl ? phoneNumbersAndNames : phoneNumbers;
  const isolated = text
    .split(EXISTING_ISOLATE)
    .map(part => (EXISTING_ISOLATE.test(part) ? part : part.replace(runs, isolateRun)))
    .join('');
  return isRtl
    ? isolated.replace(SEPARATOR_AFTER_LATIN, `$1${RIGHT_TO_LEFT_MARK}`)
    : isolated.replace(SEPARATOR_AFTER_ARABIC, `$1${LEFT_TO_RIGHT_MARK}`);
}

/** Prefixes a mark to each line whose first letter has the other direction. */
const addDirectionMarks = (text: string, isRtl: boolean) =>
  isRtl
    ? text.replace(LATIN_FIRST_LINE_START, RIGHT_TO_LEFT_MARK)
    : text.replace(ARABIC_FIRST_LINE_START, LEFT_TO_RIGHT_MARK);

/**
 * Like `preserveRunOrder`, for Android's text, a notification or another app. They take a
 * paragraph's direction from its first letter, which would reorder "BMW X5 للبيع".
 */
export const addBidiControls = (text: string, isRtl: boolean) =>
  addDirectionMarks(preserveRunOrder(text, isRtl), isRtl);
