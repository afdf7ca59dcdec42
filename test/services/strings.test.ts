import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as areas from '../../src/i18n/strings';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

// Forms for small counts may spell the number out, so they can omit a placeholder.
const EXACT_COUNT_SUFFIX = /_(zero|one|two)$/;

// English shows the catalogue's own "8th generation", and Arabic rebuilds it from the ordinal.
const KEYS_WITH_DIFFERENT_PLACEHOLDERS = ['catalogue.nthGeneration'];

const CODES_WITHOUT_MESSAGE = [
  // Only a defective client can cause these, so the app shows its generic error.
  'blockSelf',
  'clientIdUsed',
  'malformedRequest',
  'requestTooLarge',
  'unknownFrame',
  // TranslationNote shows one message for every failure.
  'translationUnavailable',
  'translatorBusy',
  // Only the operator's catalogue import reports this.
  'sheetColumnDoubled',
];

const sortUnique = values => [...new Set(values)].sort();

const flattenStrings = (value, key) =>
  typeof value === 'string'
    ? [[key, value]]
    : Object.entries(value).flatMap(([name, child]) => flattenStrings(child, `${key}.${name}`));

const loadStrings = language =>
  new Map(Object.entries(areas).flatMap(([name, area]) => flattenStrings(area[language], name)));

const strings = { en: loadStrings('en'), ar: loadStrings('ar') };

const listKeys = language => [...strings[language].keys()];
const removeSuffixes = keys => sortUnique(keys.map(key => key.replace(PLURAL_SUFFIX, '')));
const listPlaceholders = (text = '') => sortUnique(text.match(/{{.*?}}/g) ?? []);

function hasExpectedPlaceholders([key, text]) {
  if (KEYS_WITH_DIFFERENT_PLACEHOLDERS.includes(key)) return true;
  const actual = listPlaceholders(text);
  const expected = listPlaceholders(strings.en.get(key.replace(PLURAL_SUFFIX, '_other')));
  return EXACT_COUNT_SUFFIX.test(key)
    ? actual.every(placeholder => expected.includes(placeholder))
    : actual.join() === expected.join();
}

/** The string literals that the server's source passes as an error's `code` argument. */
function listServerErrorCodes() {
  const source = readdirSync('server/src', { recursive: true })
    .filter(path => path.endsWith('.ts'))
    .map(path => readFileSync(join('server/src', path), 'utf8'))
    .join('\n');
  const calls = source.matchAll(/(?:new (?:Limit)?Refusal|refuseColumns)\([^,]+,([^,]+),/g);
  return sortUnique([...calls].flatMap(([, argument]) => argument.match(/(?<=')\w+(?=')/g) ?? []));
}

test('English and Arabic have the same keys', () => {
  expect(removeSuffixes(listKeys('ar'))).toEqual(removeSuffixes(listKeys('en')));
});

test('the source scan finds error codes in single-line, multiline and conditional calls', () => {
  expect(listServerErrorCodes()).toEqual(
    expect.arrayContaining(['notFound', 'tooManyPixels', ...CODES_WITHOUT_MESSAGE]),
  );
});

describe.each(['en', 'ar'])('in %s', language => {
  test('no string is empty', () => {
    expect([...strings[language]].filter(([, text]) => !text.trim())).toEqual([]);
  });

  test('every plural key has all the forms of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const isPlural = key => PLURAL_SUFFIX.test(key);
    const expected = removeSuffixes(
      [...listKeys('en'), ...listKeys('ar')].filter(isPlural),
    ).flatMap(key => pluralCategories.map(category => `${key}_${category}`));

    expect(listKeys(language).filter(isPlural).sort()).toEqual(expected.sort());
  });

  test('every string has the placeholders of its English form', () => {
    expect([...strings[language]].filter(entry => !hasExpectedPlaceholders(entry))).toEqual([]);
  });

  test('every error code of the server has a message', () => {
    const handledCodes = [
      ...CODES_WITHOUT_MESSAGE,
      ...Object.values(areas).flatMap(area =>
        Object.keys({ ...area[language].errors, ...area[language].problems }),
      ),
    ];

    expect(listServerErrorCodes().filter(code => !handledCodes.includes(code))).toEqual([]);
  });
});
