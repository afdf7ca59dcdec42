import { latestModelYear } from '@sikka/contract/limits';

// What a VIN says by the standards alone, with no table of makers.

/** A character's value is its place in this text, modulo ten. */
const VALUES = '0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ';
const WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
const YEAR_CODES = 'ABCDEFGHJKLMNPRSTVWXY123456789';
const FIRST_YEAR = 1980;

/** What position 9 holds in a VIN made for North America or China. */
export function checkDigitOf(vin: string) {
  const terms = WEIGHTS.map((weight, at) => weight * (VALUES.indexOf(vin.charAt(at)) % 10));
  return '0123456789X'.charAt(terms.reduce((sum, term) => sum + term) % 11);
}

export const hasCheckDigit = (vin: string) => vin[8] === checkDigitOf(vin);

/** The years that position 10 can stand for, newest first. Its codes repeat every 30 years. */
export function possibleYears(vin: string) {
  const years: number[] = [];
  for (let year = latestModelYear(); year >= FIRST_YEAR; year--) {
    if (YEAR_CODES[(year - FIRST_YEAR) % YEAR_CODES.length] === vin[9]) years.push(year);
  }
  return years;
}

/** North America marks the cycle that began in 2010 with a letter in position 7. */
export const marksSecondCycle = (vin: string) => /^.{6}[A-Z]/.test(vin);

export const isNorthAmerican = (vin: string) => /^([1-5]|7[F-Z])/.test(vin);
