import type { PlateFilters } from '@sikka/contract/filters';
import { spellingsOf } from '../../language/choiceSpellings';
import { choiceReaders } from '../choices';
import { phraseList } from '../../language/phrasebook';
import type { Word } from '../../language/words';
import { readAll, readFiller, type Reader } from '../reader';
import { readLoneCode, readNamedCode, readNoCode } from './codes';
import { readDigitCount } from './digitCounts';
import {
  readCodeThenNumber,
  readJoinedEmirate,
  readNumber,
  readNumberThenCode,
  readPartOfNumber,
} from './numbers';
import { readPrice } from './price';

export const plateChoices = choiceReaders({
  emirates: 'emirate',
  patterns: 'platePattern',
  sellerTypes: 'sellerType',
});

export const plateWords = phraseList(
  'plate, plates, plate no, numberplate, number, numbers',
  'لوحة, لوحات, رقم, ارقام, نمرة',
);
const plateTalk = phraseList(
  'digit, digits, code, pattern, special, fancy, VIP, nice',
  'مميز, مميزة, كود',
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

export const readPlateSearch = (words: Word[]) =>
  readAll<PlateFilters>(words, [
    plateChoices.readChoice,
    plateChoices.readDeniedChoice,
    readAlAin,
    readDigitCount,
    readPartOfNumber,
    readPrice,
    readNoCode,
    readNamedCode,
    readCodeThenNumber,
    readNumber,
    readNumberThenCode,
    readJoinedEmirate,
    readLoneCode,
    readPlateFiller,
    readFiller,
    plateChoices.readMisspeltChoice,
  ]);
