import { foldName } from '@sikka/contract/text';
import { isMisspellingOf, misspeltAt } from '../../language/misspellings';
import type { Phrasebook } from '../../language/phrasebook';
import type { Word } from '../../language/words';
import { ambiguousNames } from './ambiguity';
import { findStandaloneModel, toMakeMatch, toModelMatch } from './matchModel';
import { mayNameAnotherCar, type Matcher } from './matchName';
import type { CarName } from './nameIndex';

/** A shorter name is within one edit of too many words. */
const MIN_CORRECTED_NAME_LENGTH = 5;

function findMisspelling(names: Phrasebook<CarName>, words: Word[]) {
  // A dictionary rules out real English words of four letters. There is none for Arabic.
  const unknownWord = /^[a-z]/.test(words[0]?.key ?? '') ? 4 : 5;
  const found = misspeltAt(names, words, { unknownWord });
  if (!found || found.key.length < MIN_CORRECTED_NAME_LENGTH) return undefined;
  return ambiguousNames.has(found.key) ? undefined : found;
}

/** "Toyoya", "land crusier", "فورتشينر". */
const matchMisspeltMakeOrModel: Matcher = (index, words, context) => {
  // After a model, an unknown word is likelier its trim: an RS 6 Avant is no Hyundai Avante.
  if (context.car?.model && !context.isAlternative) return undefined;
  const make = findMisspelling(index.popularMakes, words);
  if (make) return toMakeMatch(index, words, make, true);
  const model = findMisspelling(index.popularModels, words);
  return model && mayNameAnotherCar(model, context) ? toModelMatch(index, words, model) : undefined;
};

/** "BWM X5", "sportage kai": the model confirms a make that is too short to correct alone. */
const matchMisspeltMakeOfModel: Matcher = (index, [first, ...rest], { car }) => {
  if (!first || !/^[a-z]{3,}$/.test(first.key)) return undefined;
  const candidates = findStandaloneModel(index.models, rest)?.meanings ?? (car?.model ? [car] : []);
  const make = candidates.find(each => isMisspellingOf(first.key, foldName(each.make.name)))?.make;
  return make && { length: 1, cars: [{ make }], trimWords: [] };
};

/** For words that `matchName` does not match. */
export const matchMisspeltName: Matcher = (index, words, context) =>
  matchMisspeltMakeOrModel(index, words, context) ??
  matchMisspeltMakeOfModel(index, words, context);
