import { carChoiceFilters, carFilters } from '@sikka/contract/filters';
import type { Catalogue } from '../../catalogue/catalogue';
import { adTalk } from '../../language/everyday';
import { isWholeIn } from '../../language/phrasebook';
import type { Word } from '../../language/words';
import { choiceReaders } from '../choices';
import { createDenialReader } from '../denials';
import { places } from '../places';
import {
  combineReaders,
  createPhraseReader,
  readAll,
  readFiller,
  readVagueCondition,
  type Reader,
  type Step,
} from '../reader';
import { readCarSort } from '../sorts';
import { createValidator } from '../validation';
import { readAccidents } from './accidents';
import { readCategory } from './categories';
import { readCoverageEnd } from './coverage';
import type { CarDraft } from './draft';
import { nameReaders } from './names';
import { createImportReader, readNationality } from './nationalities';
import { readDescribedPart } from './parts';
import { readQuantity, readReference, readShortenedYear } from './quantities';
import { negateDraft, resolveDraft } from './resolveDraft';
import {
  readCountedSpec,
  readEngineLayout,
  readFamilySize,
  readReversedCount,
  readTradeTerm,
} from './specs';
import { readArabicTrimName } from './trims';
import { createUnusedReader } from './unused';

// The drive comes first because "4WD" also spells a body type. Accidents have their own reader.
export const carChoices = choiceReaders({
  drives: 'drive',
  priceRatings: 'priceRating',
  ...Object.fromEntries(
    Object.entries(carChoiceFilters).filter(([, topic]) => topic !== 'accidentHistory'),
  ),
});

const readPlace = createPhraseReader(places, city => ({ cities: [city] }));
const readImport = createImportReader(
  combineReaders<CarDraft>([readNationality, carChoices.readChoice]),
);

/** Keeps "M Sport" and "home charger" from being read word by word. */
const readAdTalk: Reader<CarDraft> = words => adTalk.at(words, isWholeIn(words));

const isValid = createValidator(carFilters);

export function readCarSearch(
  catalogue: Catalogue,
  words: Word[],
  settledSteps?: Step<CarDraft>[],
) {
  const names = nameReaders(catalogue);
  const readPhrase = combineReaders<CarDraft>([
    readAccidents,
    readCoverageEnd,
    readReference,
    readEngineLayout,
    ...names.exact,
    readArabicTrimName,
    readNationality,
    readImport,
    readCategory,
    readCountedSpec,
    readReversedCount,
    readFamilySize,
    readQuantity,
    readShortenedYear,
    readCarSort,
    carChoices.readChoice,
    readTradeTerm,
    readDescribedPart,
    readPlace,
    readVagueCondition,
    readAdTalk,
    readFiller,
    carChoices.readMisspeltChoice,
    names.readMisspeltName,
  ]);
  const readSubject = combineReaders([createUnusedReader(readPhrase), readPhrase]);
  const read = combineReaders([readSubject, createDenialReader(readSubject, negateDraft)]);
  const { draft, ignored, steps } = readAll(words, read, isValid, settledSteps);
  return { ...resolveDraft(catalogue, draft, words), ignored, steps };
}
