import type { CarFilters } from '@sikka/contract/filters';
import { phraseTable } from '../../language/phrasebook';
import type { Reader } from '../reader';

const arabicTrimNames = phraseTable({
  GXR: ['جي اكس ار'],
  VXR: ['في اكس ار'],
  EXR: ['اي اكس ار'],
  TXL: ['تي اكس ال'],
  AMG: ['اي ام جي, ايه ام جي'],
  Platinum: ['بلاتينيوم, بلاتينوم, بلاتنيوم'],
  Titanium: ['تيتانيوم'],
  Nismo: ['نيسمو, نزمو, نيزمو'],
  Limited: ['ليمتد, ليميتد'],
  Denali: ['دينالي'],
});

/** For a model that has no such variant, "بلاتينيوم" searches for the keyword "Platinum". */
export const readArabicTrimName: Reader<CarFilters> = (words, { filters }) => {
  const trim = filters.models && arabicTrimNames.at(words);
  return trim && { length: trim.length, filters: { text: trim.meanings[0] } };
};
