import { profileFields } from '@sikka/contract/accounts';
import { mileageKm, priceAed } from '@sikka/contract/fields';
import { carFilters } from '@sikka/contract/filters';
import { formatNumber } from '@sikka/contract/format';
import { readNumber } from '@sikka/contract/numbers';
import { foldName } from '@sikka/contract/text';
import { languageOfText } from '@sikka/contract/textLanguage';
import { vin } from '@sikka/contract/vin';
import fc from 'fast-check';

test.each([
  ['75000', 75_000],
  [' 75,000 ', 75_000],
  ['75.000', 75_000],
  ['75\u00A0000', 75_000],
  ['75,000.00', 75_000],
  ['75.000,00', 75_000],
  ['٧٥٬٠٠٠', 75_000],
  ['\u200F۷۵۰۰۰', 75_000],
  ['75K', 75_000],
  ['٧٥ ألف', 75_000],
  ['1,50,000', 150_000],
  ['1.5 lakh', 150_000],
  ['1.250m', 1_250_000],
  ['١٫٢ مليون', 1_200_000],
  ['2,4', 2.4],
  ['0.660', 0.66],
])('reads %j as %d', (typed, value) => {
  expect(readNumber(typed)).toBe(value);
});

test.each(['', 'abc', '-5', '1e5', '7,5,0', '1.2.3', '75 000 km/h', '50-60k'])(
  'does not guess at %j',
  typed => {
    expect(readNumber(typed)).toBeUndefined();
  },
);

test.each([
  'AED 75000',
  '75,000 aed',
  'Dhs. 75k',
  '75000/-',
  '٧٥٠٠٠ درهم',
  '٧٥ ألف درهم',
  '75000 د.إ',
])('parses the price %j', typed => {
  expect(priceAed.parse(typed)).toBe(75_000);
});

test.each(['$75000', '75000 USD', '75000 km', 'AED', '75 AED 000'])(
  'rejects the price %j',
  typed => {
    expect(priceAed.safeParse(typed).error.issues[0].message).toBe('notANumber');
  },
);

test.each([
  ['60,000 km', 60_000],
  ['60k kms', 60_000],
  ['٦٠ ألف كم', 60_000],
  ['10000 miles', 16_093],
])('parses the mileage %j as %d km', (typed, expected) => {
  expect(mileageKm.parse(typed)).toBe(expected);
});

test('filters accept units', () => {
  const filters = carFilters.parse({ priceTo: 'AED 75000', mileageMax: '60000 km' });
  expect(filters).toEqual({ priceTo: 75_000, mileageMax: 60_000 });
});

test('reads back every number that the app shows', () => {
  const roundTrip = fc.property(fc.nat(50_000_000), n => readNumber(formatNumber(n)) === n);
  expect(fc.check(roundTrip, { seed: 1 }).failed).toBe(false);
});

test.each(['1hgcm82633a004352', '1HG CM826-33A 004352', 'I1HGCM82633A004352', '١HGCM٨2633A004352'])(
  'cleans the VIN %j',
  typed => {
    expect(vin.parse(typed)).toBe('1HGCM82633A004352');
  },
);

test.each([
  ['1HGCM82633A00435', 'vinLength'],
  ['1HGCM82633AO04352', 'vinCharacters'],
])('refuses the VIN %j', (typed, problem) => {
  expect(vin.safeParse(typed).error.issues[0].message).toBe(problem);
});

test.each(['050 123 4567', '+971 (50) 123-4567', '00971501234567', '٠٥٠١٢٣٤٥٦٧'])(
  'reads the phone number %j',
  typed => {
    expect(profileFields.shape.phone.parse(typed)).toBe('+971501234567');
  },
);

test.each([
  ['CR-V', 'cr v'],
  ['Citroën', 'citroen'],
  ['إِنفينيتى', 'انفينيتي'],
  ['الشارقـــة', 'الشارقه'],
])('folds %j and %j alike', (one, other) => {
  expect(foldName(one)).toBe(foldName(other));
});

test.each([
  ['Nissan Patrol Platinum خليجي بدون حوادث', 'ar'],
  ['GCC, one owner, full service history خليجي', 'en'],
  ['Toyota Camry в отличном состоянии', 'ru'],
  ['', 'en'],
])('tells the language of %j', (text, language) => {
  expect(languageOfText(text)).toBe(language);
});

test.each(['\u200B\u200B', '\u200F \u2066', '\u3164', '\u2800', '\u00AD\uFE0F'])(
  'rejects the invisible name %j',
  name => {
    expect(profileFields.shape.displayName.safeParse(name).error.issues[0].message).toBe(
      'required',
    );
  },
);
