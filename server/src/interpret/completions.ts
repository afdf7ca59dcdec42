import type { AdKind } from '@sikka/contract/adFields';
import type { CarFilters, PlateFilters, Search } from '@sikka/contract/filters';
import { withoutFilters } from '@sikka/contract/searchEdits';
import type { Catalogue } from '../catalogue/catalogue';
import type { CarName } from '../catalogue/names/nameIndex';
import { carChoices, readCarSearch } from './cars';
import { severities } from './cars/accidents';
import { interpret } from './interpret';
import { isEveryday } from '../language/everyday';
import type { Phrasebook } from '../language/phrasebook';
import { keyOf, wordsOf, type Word } from '../language/words';
import { plateChoices } from './plates';
import { digitCountNames } from './plates/digitCounts';

/** How many of the last words may be the start of one phrase, as in "range rover sp". */
const UNFINISHED_LENGTHS = [3, 2, 1];
const PER_SOURCE = 8;
/** Each completion parses the whole text again, so a longer text gets fewer of them. */
const MAX_PARSED_WORDS = 80;
const MODELS_OF_A_MAKE = 16;

const formatCarName = ({ make, model, generation, variant }: CarName) =>
  [make, model, generation, variant].flatMap(level => level?.name ?? []).join(' ');

const hasDetail = (car: CarName) => !!(car.generation ?? car.variant);

/** The names that begin with `start`, whole models before their generations and variants. */
const completeNames = (book: Phrasebook<CarName> | undefined, start: string) =>
  [...new Set(book?.startingWith(start).flatMap(entry => entry.meanings))]
    .sort((a, b) => Number(hasDetail(a)) - Number(hasDetail(b)))
    .slice(0, PER_SOURCE)
    .map(formatCarName);

const phrasesFrom = <Meaning>(book: Phrasebook<Meaning>, start: string) =>
  book
    .startingWith(start)
    .flatMap(({ key, phrase }) => (isEveryday(key) ? [] : phrase))
    .slice(0, PER_SOURCE);

function carPhrases(catalogue: Catalogue, finished: Word[], start: string) {
  const index = catalogue.getNameIndex();
  const { makes = [], models = [] } = readCarSearch(catalogue, finished);
  const make = catalogue.findMake(makes.at(-1) ?? '');
  const model = make?.models.find(({ name }) => models.includes(name));
  const booksWithinMake = make && [
    model ? index.getDetailsOfModel(model) : index.getModelsOfMake(make),
  ];
  return [
    ...(booksWithinMake ?? [index.makes, index.models]).flatMap(book => completeNames(book, start)),
    ...phrasesFrom(carChoices.spellings, start),
    ...phrasesFrom(severities.spellings, start),
  ];
}

const platePhrases = (start: string) => [
  ...phrasesFrom(plateChoices.spellings, start),
  ...phrasesFrom(digitCountNames, start),
];

/** The text, with its last words finished in each way that they could be. */
function finishedTexts(catalogue: Catalogue, { kind, filters }: Search, text: string) {
  const words = wordsOf(text);
  const maxCount = Math.floor(MAX_PARSED_WORDS / words.length);
  if (maxCount === 0) return [];
  // A figure that was understood, as in "under 20", is not the start of a Peugeot.
  if (!filters.text && /\d/.test(words.at(-1)?.key ?? '')) return [];
  const cuts = new Set(UNFINISHED_LENGTHS.map(length => Math.max(0, words.length - length)));
  for (const cut of cuts) {
    const [finished, start] = [words.slice(0, cut), keyOf(words.slice(cut))];
    const phrases = kind === 'car' ? carPhrases(catalogue, finished, start) : platePhrases(start);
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

const identityOf = ({ kind, filters }: Search) =>
  kind + JSON.stringify(filters, Object.keys(filters).sort());

/** What the text asks for as it stands, then what it may be on its way to, likeliest first. */
export function completionsOf(catalogue: Catalogue, tab: AdKind, text: string) {
  const asTyped = interpret(catalogue, tab, text);
  const finished = finishedTexts(catalogue, asTyped, text).map(whole =>
    interpret(catalogue, asTyped.kind, whole),
  );
  const { kind, filters } = (asTyped.filters.text && finished[0]) || asTyped;
  const next = kind === 'car' ? withEachModel(catalogue, filters) : withLongerNumbers(filters);
  // Keywords that match no description would otherwise leave nothing to suggest.
  const withoutKeywords = finished.length > 0 ? [] : [withoutFilters(asTyped, ['text'])];
  const all = [asTyped, ...finished, ...withoutKeywords, ...next].filter(
    one => Object.keys(one.filters).length > 0,
  );
  return [...new Map(all.map(search => [identityOf(search), search])).values()];
}
