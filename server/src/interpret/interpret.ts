import type { AdKind } from '@sikka/contract/adFields';
import {
  search,
  SEARCH_TEXT_LENGTH,
  type CarFilters,
  type PlateFilters,
} from '@sikka/contract/filters';
import type { Interpretation } from '@sikka/contract/interpret';
import type { Catalogue } from '../catalogue/catalogue';
import { readCarSearch } from './cars';
import { findListLink } from '../language/negation';
import { wordsOf, type Word } from '../language/words';
import { plateWords, readPlateSearch } from './plates';
import { isLetterFormat } from './plates/numbers';

/** One text, read as each kind of search. */
interface Readings {
  car: CarFilters;
  plate: PlateFilters;
  /** How many characters each kind leaves as keywords or ignores. */
  unread: Record<AdKind, number>;
  saysPlate: boolean;
  endsInFigure: boolean;
  /** By more than a plate's number, as the 911 of "Dubai B 911" is. */
  namesCar: boolean;
}

/** Bounds the cost of a text such as "x1x1x1…". Real text has about 40 words in 200 characters. */
const MAX_WORDS = 80;

/** An engine or a chassis, such as V8 or W204, has the shape of a short plate. */
const CAR_CODE = /^[a-z]{1,2}\d{1,3}$|^\d{1,3}[a-z]{1,2}$/i;

/** These have units, such as "hp" and "pm", that also read as a plate's code. */
const CAR_SPEC_FILTERS = [
  'seatCounts',
  'cylinderCounts',
  'drives',
  'powerFrom',
  'powerTo',
  'accelerationMax',
  'monthlyMax',
  'mileageMax',
  'equipment',
  'bodyTypes',
] as const;

const hasCarSpec = (car: CarFilters) => CAR_SPEC_FILTERS.some(name => name in car);

function isPlainlyPlate({ car, plate, unread, saysPlate, endsInFigure, namesCar }: Readings) {
  if (unread.plate > 0) return saysPlate && !plate.text && unread.plate < unread.car;
  if (plate.digitCounts || saysPlate) return true;
  if (namesCar || hasCarSpec(car)) return false;
  const isDescribed = plate.patterns ?? plate.startsWith ?? plate.endsWith ?? plate.contains;
  if (isDescribed && /\p{L}{3}/u.test(car.text ?? '')) return true;
  if (!plate.number || CAR_CODE.test(car.text ?? '')) return false;
  // "Dubai A 5000" makes sense for cars too, but it is how a plate is written.
  if (plate.emirates && plate.codes && endsInFigure) return true;
  return (
    !!car.text && !car.yearFrom && (!!(plate.emirates ?? plate.codes) || /\?\d/.test(plate.number))
  );
}

const isPlainlyCar = ({ car, unread, saysPlate }: Readings) =>
  !saysPlate && (!!car.makes || hasCarSpec(car)) && unread.car < unread.plate;

/** As typed, without the "or" that linked it to a list. */
const formatPhrase = (words: Word[]) =>
  words
    .slice(words.length > 1 ? findListLink(words)?.length : 0)
    .map(({ gap, typed }, index) => (index > 0 ? gap : '') + typed)
    .join('');

const countUnread = ({ filters, ignored }: { filters: { text?: string }; ignored: Word[][] }) =>
  [filters.text, ...ignored.map(formatPhrase)].join('').length;

/** One ligature can unfold into a whole sentence, so the limit is applied again. */
export const splitQuery = (text: string) =>
  wordsOf(text.normalize('NFKC').slice(0, SEARCH_TEXT_LENGTH));

/** Each phrase was valid alone, but together they can overfill a list or the keywords. */
export function toValidSearch(kind: AdKind, filters: CarFilters | PlateFilters) {
  const result = search.safeParse({ kind, filters });
  if (result.success) return { search: result.data, overflow: [] };
  const invalidNames = result.error.issues.map(issue => issue.path[1]);
  const entries = Object.entries(filters);
  const valid = entries.filter(([name]) => !invalidNames.includes(name));
  return {
    search: search.parse({ kind, filters: Object.fromEntries(valid) }),
    overflow: entries.flatMap(([name, value]) => (invalidNames.includes(name) ? `${value}` : [])),
  };
}

/** The search that a text asks for. It is of the tab's kind unless it is plainly of the other. */
export function interpret(catalogue: Catalogue, tab: AdKind, text: string) {
  const words = splitQuery(text);
  const excess = formatPhrase(words.splice(MAX_WORDS));
  const results = { car: readCarSearch(catalogue, words), plate: readPlateSearch(words) };
  const [car, plate] = [results.car.filters, results.plate.filters];
  const [make] = car.makes ?? [];
  const afterOneLetter = plate.codes?.[0]?.length === 1 ? plate.number : undefined;
  const readings = {
    car,
    plate,
    unread: { car: countUnread(results.car), plate: countUnread(results.plate) },
    namesCar: !!make && !catalogue.findModel(make, afterOneLetter ?? ''),
    saysPlate: words.some(word => plateWords.has(word.key) || isLetterFormat(word.key)),
    endsInFigure: /^\d+$/.test(words.at(-1)?.key ?? ''),
  };
  const isPlate = tab === 'plate' ? !isPlainlyCar(readings) : isPlainlyPlate(readings);
  const kind = isPlate ? 'plate' : 'car';
  const { filters, sort, ignored } = results[kind];
  const valid = toValidSearch(kind, filters);
  return {
    ...valid.search,
    ...(sort && { sort }),
    ignored: [...new Set([...ignored.map(formatPhrase), ...valid.overflow, excess])].filter(
      Boolean,
    ),
  } as Interpretation;
}
