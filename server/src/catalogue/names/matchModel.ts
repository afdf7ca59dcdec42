import { misspeltAt } from '../../language/misspellings';
import type { Found, Phrasebook } from '../../language/phrasebook';
import { isAttached, keyOf, wordsOf, type Word } from '../../language/words';
import { endsAtPhraseBoundary, isStandaloneName } from './ambiguity';
import { extendWithDetails, type NameMatch } from './matchDetails';
import type { CarName, NameIndex } from './nameIndex';

/** What a spelling says beyond its model: all of "G63" and "R34", and the EX of "Lancer EX". */
function listTrimWords({ model, generation, variant }: CarName, spelling: Word[]) {
  const modelWords = wordsOf(model?.name ?? '');
  const modelKey = keyOf(modelWords);
  if (keyOf(spelling.slice(0, modelWords.length)) === modelKey && variant?.kind !== 'badge') {
    return spelling.slice(modelWords.length);
  }
  const hasOtherNumber = spelling.some(({ key }) => /\d/.test(key) && !modelKey.includes(key));
  return generation || variant || hasOtherNumber ? spelling : [];
}

/** The match for a model that `words` start with, including the details that follow it. */
export const toModelMatch = (index: NameIndex, words: Word[], found: Found<CarName>) =>
  extendWithDetails(index, words, {
    length: found.length,
    cars: found.meanings,
    trimWords: listTrimWords(found.meanings[0], words.slice(0, found.length)),
  });

/** A badge that the catalogue does not list, by its letters: a C270 is a C-Class, an RX400 an RX. */
function findUnlistedBadge(models: Phrasebook<CarName>, [letters, number]: Word[]) {
  if (!letters || !isAttached(number) || !/^\d{2,3}$/.test(number?.key ?? '')) return undefined;
  const found = models.at(wordsOf(`${letters.key} class`));
  return found && { ...found, length: 2 };
}

export const findStandaloneModel = (models: Phrasebook<CarName>, words: Word[]) =>
  models.at(words, found => endsAtPhraseBoundary(found, words) && isStandaloneName(found, words));

/** The match for a make, including the model after it. That may be any word: "Mazda 3", "MG One". */
export function toMakeMatch(
  index: NameIndex,
  words: Word[],
  { length, meanings: [car] }: Found<CarName>,
  correctsSpelling: boolean,
): NameMatch {
  const makeMatch: NameMatch = { length, cars: [car], trimWords: [] };
  const models = index.getModelsOfMake(car.make);
  const rest = words.slice(length);
  const found =
    models.at(rest, candidate => endsAtPhraseBoundary(candidate, rest)) ??
    findUnlistedBadge(models, rest) ??
    (correctsSpelling && misspeltAt(models, rest, { unknownWord: 4, englishWord: 6 }));
  if (!found) return makeMatch;
  const modelMatch = toModelMatch(index, rest, found);
  return { ...modelMatch, length: length + modelMatch.length };
}
