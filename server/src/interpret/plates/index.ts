import { plateFilters, type PlateFilters } from '@sikka/contract/filters';
import { spellingsOf } from '../../language/choiceSpellings';
import { choiceReaders } from '../choices';
import { phraseList } from '../../language/phrasebook';
import type { Word } from '../../language/words';
import { applyDeniedChoices, createDenialReader, negateChoices } from '../denials';
import {
  combineReaders,
  readAll,
  readFiller,
  type BaseDraft,
  type Reader,
  type Step,
} from '../reader';
import { readPlateSort } from '../sorts';
import { createValidator } from '../validation';
import { readCodeLength, readLoneCode, readNamedCode, readNoCode } from './codes';
import { readDigitCount } from './digitCounts';
import {
  readCodeThenNumber,
  readJoinedEmirate,
  readNumber,
  readNumberThenCode,
  readPartOfNumber,
} from './numbers';
import { readPrice } from './price';
import { readRepeatedDigit, readSameDigitCount } from './repeats';

export const plateChoices = choiceReaders({
  emirates: 'emirate',
  plateTypes: 'plateType',
  patterns: 'platePattern',
  sellerTypes: 'sellerType',
});

export const plateWords = phraseList(
  'plate, plates, plate no, numberplate, number, numbers',
  'لوحة, لوحات, رقم, ارقام, نمرة',
);
const plateTalk = phraseList(
  'digit, digits, code, pattern, format, style, unique, premium, lucky, birth, special, fancy, VIP, nice',
  'مميز, مميزة, حلو, كود, نمط, شكل',
);

/** Words that are true of every plate on sale. */
const readPlateFiller: Reader<PlateFilters> = words => {
  const found = plateWords.at(words) ?? plateTalk.at(words);
  return found && { length: found.length, filters: {} };
};

const alAin = phraseList(...spellingsOf('city', 'alAin'));

/** Al Ain's cars carry Abu Dhabi's plates. */
const readAlAin: Reader<PlateFilters> = words => {
  const found = alAin.at(words);
  return found && { length: found.length, filters: { emirates: ['abuDhabi'] } };
};

/** The "no" of "Dubai no 55" abbreviates "number". */
const readNumberSign: Reader<PlateFilters> = ([first, next]) =>
  first?.key === 'no' && /^\d{2,5}$/.test(next?.key ?? '')
    ? { length: 2, filters: { number: next?.key } }
    : undefined;

const readPhrase = combineReaders<PlateFilters & BaseDraft>([
  readSameDigitCount,
  readRepeatedDigit,
  plateChoices.readChoice,
  readAlAin,
  readDigitCount,
  readPartOfNumber,
  readPrice,
  readPlateSort,
  readNoCode,
  readNamedCode,
  readCodeLength,
  readNumberSign,
  readCodeThenNumber,
  readNumber,
  readNumberThenCode,
  readJoinedEmirate,
  readLoneCode,
  readPlateFiller,
  readFiller,
  plateChoices.readMisspeltChoice,
]);
const read = combineReaders([readPhrase, createDenialReader(readPhrase, negateChoices)]);
const isValid = createValidator(plateFilters);

export function readPlateSearch(words: Word[], settledSteps?: Step<PlateFilters & BaseDraft>[]) {
  const { draft, ignored, steps } = readAll(words, read, isValid, settledSteps);
  const { sort, deniedChoices, ...filters } = draft;
  return {
    filters: applyDeniedChoices<PlateFilters>(filters, deniedChoices),
    sort,
    ignored,
    steps,
  };
}
