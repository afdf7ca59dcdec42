import { carChoiceFilters, SEARCH_TEXT_LENGTH } from '@sikka/contract/filters';
import { interpretEndpoints } from '@sikka/contract/interpret';
import { searchEndpoints } from '@sikka/contract/search';
import { choicesOf, labelOf, languages, vocabulary } from '@sikka/contract/vocabulary';
import fc from 'fast-check';
import { readChoice, spellingsOf } from '../../server/src/language/choiceSpellings';
import { interpret } from '../../server/src/interpret/interpret';
import { serverForFile } from '../support/server';

const { guest, catalogue } = await serverForFile();

const carFiltersOf = text => interpret(catalogue, 'car', text).filters;

const PIECES =
  `toyota mazda is no not accident under between to and model km aed k m miles code dubai
  ad x xy digit starts hundred half 0 3 13 2019 80,000 1.5 007 999999999999 - ? % + " constructor
  تحت الف مليون ونص بدون كود ٧٧ ﷺ`.split(/\s+/);
const piece = fc.tuple(fc.constantFrom(...PIECES), fc.constantFrom(' ', ' ', ''));
const phrases = fc.array(piece, { maxLength: 12 }).map(pieces => pieces.flat().join(''));
const texts = fc.oneof(phrases, phrases, fc.string({ unit: 'grapheme', maxLength: 40 }));
const tabs = fc.constantFrom('car', 'plate');

test('any text gives filters that pass their schema unchanged', () => {
  fc.assert(
    fc.property(tabs, texts, (tab, text) => {
      const result = JSON.parse(JSON.stringify(interpret(catalogue, tab, text)));
      expect(interpretEndpoints.interpret.reply.parse(result)).toEqual(result);
    }),
    { seed: 8, numRuns: 1500 },
  );
});

test('any text can be suggested for, interpreted and then searched', async () => {
  await fc.assert(
    fc.asyncProperty(tabs, texts, async (tab, q) => {
      const { items } = await guest.call(interpretEndpoints.suggest, { kind: tab, q });
      const { kind, filters } = await guest.call(interpretEndpoints.interpret, { kind: tab, q });
      const { total } = await guest.call(searchEndpoints[`${kind}s`], { filters });
      expect([items, total]).toEqual([[], 0]);
    }),
    { seed: 9, numRuns: 120 },
  );
});

test('"no accidents" leaves out crashed cars, whatever is typed around it', () => {
  const others = phrases.filter(text => !text.includes('accident') && text.length < 80);
  const refusals = fc.constantFrom('no accidents', 'accident free', 'بدون حوادث');
  fc.assert(
    fc.property(others, refusals, others, (...parts) => {
      expect(carFiltersOf(parts.join(' ')).accidentHistories).toEqual(['none']);
    }),
    { seed: 10, numRuns: 500 },
  );
});

test('text past the limit is refused', async () => {
  const q = 'a'.repeat(SEARCH_TEXT_LENGTH + 1);
  expect((await guest.refusal(interpretEndpoints.interpret, { q })).fields).toEqual({
    q: 'tooLong',
  });
});

test('every model in the catalogue is found by its full name, in both scripts', () => {
  for (const make of catalogue.makes()) {
    for (const { name, nameAr } of make.models) {
      for (const text of [
        `${make.name} ${name}`,
        `${make.nameAr ?? make.name} ${nameAr ?? name}`,
      ]) {
        expect([text, carFiltersOf(text)]).toEqual([text, { makes: [make.name], models: [name] }]);
      }
    }
  }
});

test.each(Object.entries(carChoiceFilters))('every label of %s is understood', (filter, topic) => {
  for (const choice of choicesOf(topic)) {
    for (const label of languages.map(language => labelOf(topic, choice, language))) {
      expect([label, carFiltersOf(label)]).toEqual([label, { [filter]: [choice] }]);
    }
  }
});

test.each(Object.keys(vocabulary))('no spelling of a %s names two choices', topic => {
  for (const choice of choicesOf(topic)) {
    for (const typed of [choice, ...spellingsOf(topic, choice)]) {
      expect([typed, readChoice(topic, typed)]).toEqual([typed, choice]);
    }
  }
});

test.each([
  ['regionalSpecs', ' G.C.C Specs ', 'gcc'],
  ['regionalSpecs', 'وارد أمريكا', 'american'],
  ['transmission', 'A/T', 'automatic'],
  ['warranty', 'نعم', 'yes'],
  ['fuel', 'steam', undefined],
  ['fuel', '', undefined],
])('a whole %s of "%s" is %s', (topic, typed, choice) => {
  expect(readChoice(topic, typed)).toBe(choice);
});
