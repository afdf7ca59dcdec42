import type { CarFilters } from '@sikka/contract/filters';
import { group } from 'd3-array';
import type { Catalogue } from '../catalogue/catalogue';
import type { CarName } from '../catalogue/names/nameIndex';
import { isEveryday } from '../language/everyday';
import { phrasebook, type Phrasebook } from '../language/phrasebook';
import { tradeTerms } from '../language/tradeTerms';
import { carChoices } from './cars';
import { severities } from './cars/accidents';
import { plateChoices } from './plates';
import { digitCountNames } from './plates/digitCounts';

const PER_SOURCE = 8;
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

export function listCarPhrases(catalogue: Catalogue, filters: CarFilters, start: string) {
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

export const listPlatePhrases = (start: string) => [
  ...phrasesFrom(digitCountNames, start),
  ...phrasesFrom(plateChoices.spellings, start),
];
