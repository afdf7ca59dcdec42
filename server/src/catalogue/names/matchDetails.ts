import { isVariantOf, type Model, type Variant } from '@sikka/contract/catalogue';
import { phraseList, type Found } from '../../language/phrasebook';
import { quantityAt } from '../../language/quantities';
import { isAttached, type Word } from '../../language/words';
import { endsAtPhraseBoundary } from './ambiguity';
import type { CarName, NameIndex } from './nameIndex';

/** A name at the start of some words. */
export interface NameMatch {
  length: number;
  /** Several when makes share the name or it is a family's. The most traded is first. */
  cars: [CarName, ...CarName[]];
  /** The matched words that say more than the make and model. */
  trimWords: Word[];
}

/** Whether `match` ends in a word that stands for several models of one make, as "Tiggo" does. */
export const isFamily = ({ cars: [car, nextCar] }: NameMatch) => nextCar?.make === car.make;

/** Words that add nothing to a model's name: "GLE-Class", "RX Series". */
const modelSuffixes = phraseList('class, series', 'كلاس');

/** The variant that is both: LE and Platinum give LE Platinum. */
const combineVariants = (model: Model, first: Variant, second: Variant) =>
  [first, second, ...model.variants].find(
    variant => isVariantOf(variant, first.name) && isVariantOf(variant, second.name),
  );

/** Undefined if `detail` contradicts what is known of `car`. */
export function mergeCarNames(car: CarName, detail: CarName): CarName | undefined {
  const levels = ['make', 'model', 'generation'] as const;
  if (levels.some(level => car[level] && detail[level] && car[level] !== detail[level])) {
    return undefined;
  }
  if (!car.model || !car.variant || !detail.variant) return { ...car, ...detail };
  const variant = combineVariants(car.model, car.variant, detail.variant);
  return variant && { ...car, ...detail, variant };
}

/** The 120 of "Prado 120 to 150k" is a price. */
const startsQuantity = ({ key }: Found<CarName>, words: Word[]) =>
  /^\d+$/.test(key) && (quantityAt(words)?.length ?? 0) > 1;

/** A generation or variant of `car`, directly after the words that name it. */
function matchAdjacentDetail(index: NameIndex, words: Word[], car: CarName): NameMatch | undefined {
  const details = car.model && index.getDetailsOfModel(car.model);
  const found = details?.at(
    words,
    candidate => endsAtPhraseBoundary(candidate, words) && !startsQuantity(candidate, words),
  );
  const merged = found && mergeCarNames(car, found.meanings[0]);
  return (
    merged && { length: found.length, cars: [merged], trimWords: words.slice(0, found.length) }
  );
}

/** Extends `match` over the generation and variant that follow it: "Patrol Y62 LE Platinum". */
export function extendWithDetails(index: NameIndex, words: Word[], match: NameMatch): NameMatch {
  const [car] = match.cars;
  if (!car.model || isFamily(match)) return match;

  const rest = words.slice(match.length);
  if (modelSuffixes.at(rest.slice(0, 1))) {
    return extendWithDetails(index, words, { ...match, length: match.length + 1 });
  }
  const detail = matchAdjacentDetail(index, rest, car);
  if (!detail) return match;
  return extendWithDetails(index, words, {
    length: match.length + detail.length,
    cars: detail.cars,
    trimWords: [...match.trimWords, ...detail.trimWords],
  });
}

/** The Platinum of "Patrol 2020 Platinum". Away from its model, one letter or a number is no name. */
export function matchDistantDetail(index: NameIndex, words: Word[], car: CarName) {
  const match = matchAdjacentDetail(index, words, car);
  const isTooShort = match?.length === 1 && /^(.|\d+)$/.test(words[0]?.key ?? '');
  if (!match || isTooShort || isAttached(words[0])) return undefined;
  return extendWithDetails(index, words, match);
}
