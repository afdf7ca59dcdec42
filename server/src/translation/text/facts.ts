import type { Named } from '@sikka/contract/catalogue';
import { plainDigits } from '@sikka/contract/text';
import type { TextLanguage } from '@sikka/contract/textLanguage';

const EMAIL = /[\w.+-]+@\w+(?:[.-]\w+)+/;
const PHONE = /(?:\+|\b0)\d(?:[ -]?\d){7,13}/;
/** One or two digits stay in the sentence, where the words around them have to agree with them. */
const FIGURE = /\d{1,2}(?:\s\d{3})+\b|\d+(?:[,./:-]\d+)+[a-zA-Z]*|\d{3,}[a-zA-Z\d]*/;
const CODE = /\b(?:[a-zA-Z]+-?\d|\d+(?!(?:st|nd|rd|th|am|pm)\b)[a-zA-Z])[a-zA-Z\d]*|\bAED\b/;
const LATIN_WORD = /\d*[a-zA-ZÀ-ž][\wÀ-ž]*(?:[-'.]\w+)*/;

const YEAR = /^(19|20)\d\d$/;
const MARKER = /\d{3,}/g;

export const westernDigits = (text: string) =>
  plainDigits(text).replace(/[०-९]/g, digit => String('०१२३४५६७८९'.indexOf(digit)));

const escaped = (text: string) => text.replace(/[^\p{L}\p{N} ]/gu, '\\$&');

/** Matches what must come through unchanged. Neighbours, as in "AED 85,000", are one fact. */
export function factPattern(language: TextLanguage, names: Named[]) {
  const ownNames = names
    .flatMap(({ name }) => [name, name.toUpperCase()])
    .map(name => `\\b${escaped(name)}(?!\\w)`);
  const fact = [
    ...[EMAIL, PHONE].map(({ source }) => source),
    ...ownNames,
    ...[FIGURE, language === 'en' ? CODE : LATIN_WORD].map(({ source }) => source),
  ].join('|');
  return new RegExp(`((?:${fact})(?: ?(?:${fact}))*)`, 'g');
}

/** `parts` has words at even places and facts at odd ones, as `split` leaves them. */
export const isFactAt = (at: number) => at % 2 === 1;

/** Inside Arabic, the groups of a phone number would otherwise be drawn in reverse order. */
export const shownIn = (language: TextLanguage, fact: string) =>
  language === 'ar' && PHONE.test(fact) ? `\u2066${fact}\u2069` : fact;

/** Puts a short number in the place of each fact, since that is what a model copies best. */
export function mask(parts: string[]) {
  const facts = new Map<string, string>();
  const markersIn = (text: string) => String(text.match(MARKER)?.sort());
  const masked = parts
    .map((part, at) => {
      if (!isFactAt(at)) return part;
      const marker = YEAR.test(part) ? part : String(311 + 6 * at);
      facts.set(marker, part);
      return marker;
    })
    .join('');

  /** Gives nothing if the model lost, doubled or invented a figure. */
  const restore = (answer: string, language: TextLanguage) =>
    markersIn(answer) === markersIn(masked) &&
    (masked.match(MARKER) ?? []).every(marker => facts.has(marker))
      ? answer.replace(MARKER, marker => shownIn(language, facts.get(marker) ?? marker))
      : undefined;

  return { masked, restore };
}
