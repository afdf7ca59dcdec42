import { KM_PER_MILE, readNumber } from './numbers';
import { foldText } from './text';

// These patterns match the output of `foldText`.
export const DIRHAM_UNIT = /aed|dirhams?|dhs?\.?|درهم(?:ا| اماراتي)?|دراهم|د\. ?ا\.?|\/[-=]$/g;
export const KM_UNIT = /kilomet(?:er|re)s?|kms?\.?|كيلو ?(?:مترات|متر)?|كلم|كم/;
export const MILE_UNIT = /(?<!\p{L})(?:miles?|mi|ميل|(?:ال)?اميال)(?!\p{L})/u;

/** Parses "75k", "AED 75,000" or "٧٥٠٠٠ درهم". Returns undefined for any other currency. */
export const parseAed = (text: string) => readNumber(foldText(text).replace(DIRHAM_UNIT, ''));

/** Parses a distance and converts miles. `defaultUnit` applies if `text` names no unit. */
export function parseKm(text: string, defaultUnit = 'km') {
  const folded = foldText(text);
  const distance = readNumber(folded.replace(KM_UNIT, '').replace(MILE_UNIT, ''));
  const isMiles = !KM_UNIT.test(folded) && MILE_UNIT.test(`${folded} ${foldText(defaultUnit)}`);
  return distance && isMiles ? Math.round(distance * KM_PER_MILE) : distance;
}
