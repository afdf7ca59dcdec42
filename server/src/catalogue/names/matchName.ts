import { greatest } from 'd3-array';
import { isEveryday } from '../../language/everyday';
import { isWholeIn, type Found } from '../../language/phrasebook';
import type { Word } from '../../language/words';
import { ambiguousNames, resemblesTrimName } from './ambiguity';
import { matchDistantDetail, type NameMatch } from './matchDetails';
import { findStandaloneModel, toMakeMatch, toModelMatch } from './matchModel';
import type { CarName, NameIndex } from './nameIndex';

export interface MatchContext {
  /** The car that the preceding words name. */
  car?: CarName;
  /** Whether the words follow "or" or a comma, and so may name another car. */
  isAlternative?: boolean;
  correctsSpelling: boolean;
}

export type Matcher = (
  index: NameIndex,
  words: Word[],
  context: MatchContext,
) => NameMatch | undefined;

const REVERSED_NAME_LENGTHS = [1, 2, 3];

/** "Toyota", "merc g63", "Peugeot 2008", "Seat Leon". */
const matchMake: Matcher = (index, words, { car, correctsSpelling }) => {
  const found = index.makes.at(words, isWholeIn(words));
  if (!found) return undefined;
  const match = toMakeMatch(index, words, found, correctsSpelling);
  const needsModel = isEveryday(found.key) || (car && ambiguousNames.has(found.key));
  return needsModel && !match.cars[0].model ? undefined : match;
};

/** The ES of "Lexus 2019 ES". */
const matchModelOfKnownMake: Matcher = (index, words, { car }) => {
  const found = car && findStandaloneModel(index.getModelsOfMake(car.make), words);
  // After a model, a word such as VXR does not bring in the model that it means alone.
  const isStrayVariant = car?.model && found?.meanings[0].variant?.kind === 'distinctive';
  return found && !isStrayVariant ? toModelMatch(index, words, found) : undefined;
};

const matchDetailOfKnownModel: Matcher = (index, words, { car }) =>
  car && matchDistantDetail(index, words, car);

/** The typed make wins: a Geely X5 is no BMW, and a Patrol T2 no Jetour. */
export function mayNameAnotherCar(found: Found<CarName>, { car, isAlternative }: MatchContext) {
  if (!car) return true;
  if (resemblesTrimName(found)) return false;
  const [{ make, variant }] = found.meanings;
  if (isAlternative || (make === car.make && !car.model)) return true;
  return !!car.model && !variant && !/\d/.test(found.key);
}

/** "Prado", "فتك", "LX 570". */
const matchModelOfAnyMake: Matcher = (index, words, context) => {
  const found = findStandaloneModel(index.models, words);
  return found && mayNameAnotherCar(found, context) ? toModelMatch(index, words, found) : undefined;
};

/** A make and a model with no space between them: "toyotacamry". */
const matchJoinedName: Matcher = (index, words) => {
  const found = index.fullNames.at(words.slice(0, 1));
  return found && toModelMatch(index, words, found);
};

/** A name before the make or model that it belongs to: "C300 Chrysler", "VXR Prado". */
const matchReversedName: Matcher = (index, words, context) => {
  for (const length of REVERSED_NAME_LENGTHS) {
    const rest = words.slice(length);
    const parent = matchMake(index, rest, context) ?? matchModelOfAnyMake(index, rest, context);
    if (!parent) continue;
    const [car] = parent.cars;
    const matchChild = car.model ? matchDetailOfKnownModel : matchModelOfKnownMake;
    const child = matchChild(index, words.slice(0, length), { ...context, car });
    if (child?.length !== length) continue;
    const trimWords = [...child.trimWords, ...parent.trimWords];
    return { length: length + parent.length, cars: child.cars, trimWords };
  }
  return undefined;
};

const matchers = [
  matchDetailOfKnownModel,
  matchMake,
  matchModelOfKnownMake,
  matchModelOfAnyMake,
  matchJoinedName,
  matchReversedName,
];

/** The longest name that `words` start with. The earliest matcher wins a tie. */
export const matchName: Matcher = (index, words, context) =>
  greatest(
    matchers.flatMap(match => match(index, words, context) ?? []),
    match => match.length,
  );
