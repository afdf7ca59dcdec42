import type { AdKind } from '@sikka/contract/adFields';
import type { CarFilters, PlateFilters, Search } from '@sikka/contract/filters';
import { searchKey, withoutFilters } from '@sikka/contract/searchEdits';
import { group } from 'd3-array';
import type { Catalogue } from '../catalogue/catalogue';
import type { CarName } from '../catalogue/names/nameIndex';
import { carChoices, readCarSearch } from './cars';
import { severities } from './cars/accidents';
import { splitQuery, toValidSearch } from './interpret';
import { isEveryday } from '../language/everyday';
import { phrasebook, type Phrasebook } from '../language/phrasebook';
import { quantityAt } from '../language/quantities';
import { tradeTerms } from '../language/tradeTerms';
import { keyOf, type Word } from '../language/words';
import { plateChoices, readPlateSearch } from './plates';
import { digitCountNames } from './plates/digitCounts';

/** How many of the last words may be the start of one phrase, as in "range rover sp". */
const UNFINISHED_LENGTHS = [3, 2, 1];
const PER_SOURCE = 8;
/** Each completion parses the whole text again, so a longer text gets fewer of them. */
const MAX_PARSED_WORDS = 80;
const MODELS_OF_A_MAKE = 16;

/** Shorter starts are left to car names: "cam" is a Camry before it is a camera. */
const MIN_TERM_PREFIX_LENGTH = 4;

const termSpellings = phrasebook(
  tradeTerms.flatMap(term => term.spellings.map(spelling => [spelling, term] as const)),
);

const formatCarName = ({ make, model, generation, variant }: CarName) =>
  [make, model, generation, variant].flatMap(level => level?.name ?? []).join(' ');

const hasDetail = (car: CarName) => !!(car.generation ?? car.variant);

/** The names that begin with `start`, whole models before their generations and variants. */
const completeNames = (book: Phrasebook<CarName> | undefined, start: string) =>
  [...new Set(book?.startingWith(start).flatMap(entry => entry.meanings))]
    .sort((a, b) => Number(hasDetail(a)) - Number(hasDetail(b)))
    .slice(0, PER_SOURCE)
    .map(formatCarName);

/** One spelling for each meaning. */
function phrasesFrom<Meaning>(book: Phrasebook<Meaning>, start: string) {
  const entries = book.startingWith(start).filter(({ key }) => !isEveryday(key));
  return [...group(entries, entry => entry.meanings[0]).values()]
    .slice(0, PER_SOURCE)
    .flatMap(([entry]) => entry?.phrase ?? []);
}

function carPhrases(catalogue: Catalogue, filters: CarFilters, start: string) {
  const index = catalogue.getNameIndex();
  const { makes = [], models = [] } = filters;
  const make = catalogue.findMake(makes.at(-1) ?? '');
  const model = make?.models.find(({ name }) => models.includes(name));
  const booksWithinMake = make && [
    model ? index.getDetailsOfModel(model) : index.getModelsOfMake(make),
  ];
  return [
    ...(booksWithinMake ?? [index.makes, index.models]).flatMap(book => completeNames(book, start)),
    ...phrasesFrom(carChoices.spellings, start),
    ...phrasesFrom(severities.spellings, start),
    ...(start.length >= MIN_TERM_PREFIX_LENGTH ? phrasesFrom(termSpellings, start) : []),
  ];
}

const platePhrases = (start: string) => [
  ...phrasesFrom(digitCountNames, start),
  ...phrasesFrom(plateChoices.spellings, start),
];

/** The 20 of "under 20" does not start a Peugeot, nor the k of "120k" the word Korean. */
function endsInQuantity(words: Word[], keywords = '') {
  const lastWord = words.at(-1);
  if (!lastWord || keywords.endsWith(lastWord.typed)) return false;
  const endings = UNFINISHED_LENGTHS.map(length => words.slice(-length));
  return (
    /\d/.test(lastWord.key) ||
    endings.some(ending => ending.length > 1 && quantityAt(ending)?.length === ending.length)
  );
}

/** The text, with its last words finished in each way that they could be. */
function finishedTexts(catalogue: Catalogue, { kind, filters }: Search, text: string) {
  const words = splitQuery(text);
  const maxCount = Math.floor(MAX_PARSED_WORDS / words.length);
  if (words.length === 0 || maxCount < UNFINISHED_LENGTHS.length) return [];
  if (endsInQuantity(words, filters.text)) return [];
  const cuts = new Set(UNFINISHED_LENGTHS.map(length => Math.max(0, words.length - length)));
  for (const cut of cuts) {
    const [finished, start] = [words.slice(0, cut), keyOf(words.slice(cut))];
    const phrases =
      kind === 'car'
        ? carPhrases(catalogue, readCarSearch(catalogue, finished).filters, start)
        : platePhrases(start);
    const opening = finished.map(({ gap, typed }) => gap + typed).join('');
    if (phrases.length === 0) continue;
    return phrases.slice(0, maxCount).map(phrase => `${opening} ${phrase}`);
  }
  return [];
}

function withEachModel(catalogue: Catalogue, filters: CarFilters): Search[] {
  const make = filters.models ? undefined : catalogue.findMake(filters.makes?.join() ?? '');
  return (make?.models ?? [])
    .slice(0, MODELS_OF_A_MAKE)
    .map(({ name }) => ({ kind: 'car', filters: { ...filters, models: [name] } }));
}

const withLongerNumbers = ({ number = '', ...others }: PlateFilters): Search[] =>
  (/^\d{1,4}$/.test(number) ? ['startsWith', 'endsWith', 'contains'] : []).map(position => ({
    kind: 'plate',
    filters: { ...others, [position]: number },
  }));

function parseCompletion(catalogue: Catalogue, kind: AdKind, text: string) {
  const words = splitQuery(text);
  const { filters } = kind === 'car' ? readCarSearch(catalogue, words) : readPlateSearch(words);
  return toValidSearch(kind, filters).search;
}

/** What the text asks for as it stands, then what it may be on its way to, likeliest first. */
export function completionsOf(catalogue: Catalogue, asTyped: Search, text: string) {
  const finished = finishedTexts(catalogue, asTyped, text).map(whole =>
    parseCompletion(catalogue, asTyped.kind, whole),
  );
  const { kind, filters } = (asTyped.filters.text && finished[0]) || asTyped;
  const next = kind === 'car' ? withEachModel(catalogue, filters) : withLongerNumbers(filters);
  // Keywords that match no description would otherwise leave nothing to suggest.
  const withoutKeywords = finished.some(each => searchKey(each) !== searchKey(asTyped))
    ? []
    : [withoutFilters(asTyped, ['text'])];
  const all = [asTyped, ...finished, ...withoutKeywords, ...next].filter(
    one => Object.keys(one.filters).length > 0,
  );
  return [...new Map(all.map(search => [searchKey(search), search])).values()];
}
