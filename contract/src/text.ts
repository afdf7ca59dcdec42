const PRINTABLE_ASCII = /^[ -~]*$/;
const INVISIBLE_MARKS = /[\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;
const ACCENTS_AND_VOWEL_MARKS = /[\u0300-\u036F\u064B-\u065F\u0670]|\u0640/g;
const ARABIC_VARIANTS: Record<string, string> = { ٱ: 'ا', ى: 'ي', ی: 'ي', ة: 'ه', ک: 'ك' };

/** Western digits for Arabic-Indic and Persian ones, without the marks that pasting brings along. */
export const plainDigits = (text: string) =>
  text.replace(INVISIBLE_MARKS, '').replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16));

/** One spelling for all that people write alike. For matching only, never for stored text. */
export function foldText(text: string) {
  if (PRINTABLE_ASCII.test(text)) return text.toLowerCase();
  return plainDigits(text.normalize('NFKD'))
    .replace(ACCENTS_AND_VOWEL_MARKS, '')
    .replace(/[ٱىیةک]/g, letter => ARABIC_VARIANTS[letter] ?? letter)
    .toLowerCase();
}

/** Makes "CR-V", "cr v" and "crv" one name. */
export const foldName = (name: string) => foldText(name).replace(/[^\p{L}\p{N}]/gu, '');

/** The runs of letters and digits in the folded text. */
export const splitWords = (text: string): string[] => foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
