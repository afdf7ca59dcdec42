import type { AdKind } from '@sikka/contract/adFields';
import {
  search,
  SEARCH_TEXT_LENGTH,
  type CarFilters,
  type PlateFilters,
  type Search,
} from '@sikka/contract/filters';
import type { Catalogue } from '../catalogue/catalogue';
import { readCarSearch } from './cars';
import { wordsOf } from '../language/words';
import { plateWords, readPlateSearch } from './plates';

/** One text, read as each kind of search. */
interface Readings {
  car: CarFilters;
  plate: PlateFilters;
  saysPlate: boolean;
  endsInFigure: boolean;
  /** By more than a plate's number, as the 911 of "Dubai B 911" is. */
  namesCar: boolean;
}

/** An engine or a chassis, such as V8 or W204, has the shape of a short plate. */
const CAR_CODE = /^[a-z]{1,2}\d{1,3}$|^\d{1,3}[a-z]{1,2}$/i;

function isPlainlyPlate({ car, plate, saysPlate, endsInFigure, namesCar }: Readings) {
  if (plate.text) return false;
  if (plate.digitCounts || saysPlate) return true;
  if (!plate.number || namesCar || car.bodyTypes || CAR_CODE.test(car.text ?? '')) return false;
  // "Dubai A 5000" makes sense for cars too, but it is how a plate is written.
  if (plate.emirates && plate.codes && endsInFigure) return true;
  return (
    !!car.text && !car.yearFrom && (!!(plate.emirates ?? plate.codes) || /\?\d/.test(plate.number))
  );
}

const isPlainlyCar = ({ car, plate, saysPlate }: Readings) =>
  !saysPlate &&
  !!(car.makes ?? car.bodyTypes) &&
  (car.text ?? '').length < (plate.text ?? '').length;

/** Drops any filter that the search would refuse, such as a price of twelve digits. */
function acceptable(kind: AdKind, filters: CarFilters | PlateFilters) {
  const result = search.safeParse({ kind, filters });
  if (result.success) return result.data;
  const refused = result.error.issues.map(issue => issue.path[1]);
  const kept = Object.entries(filters).filter(([name]) => !refused.includes(name));
  return search.parse({ kind, filters: Object.fromEntries(kept) });
}

/** The search that a text asks for. It is of the tab's kind unless it is plainly of the other. */
export function interpret(catalogue: Catalogue, tab: AdKind, text: string): Search {
  // One ligature can unfold into a whole sentence, so the limit is applied again.
  const words = wordsOf(text.normalize('NFKC').slice(0, SEARCH_TEXT_LENGTH));
  const car = readCarSearch(catalogue, words);
  const plate = readPlateSearch(words);
  const [make] = car.makes ?? [];
  const afterOneLetter = plate.codes?.[0]?.length === 1 ? plate.number : undefined;
  const readings = {
    car,
    plate,
    namesCar: !!make && !catalogue.findModel(make, afterOneLetter ?? ''),
    saysPlate: words.some(word => plateWords.has(word.key)),
    endsInFigure: /^\d+$/.test(words.at(-1)?.key ?? ''),
  };
  const isPlate = tab === 'plate' ? !isPlainlyCar(readings) : isPlainlyPlate(readings);
  const kind = isPlate ? 'plate' : 'car';
  return acceptable(kind, readings[kind]);
}
