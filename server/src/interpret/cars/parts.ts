import type { CarFilters } from '@sikka/contract/filters';
import { phraseList, type Phrasebook } from '../../language/phrasebook';
import type { Word } from '../../language/words';
import { choiceReaders } from '../choices';
import { combineReaders, type Reader } from '../reader';

// An adjective beside a part describes that part and not the car, so the pair stays as keywords.

type Lookup = Pick<Phrasebook<unknown>, 'at'>;

const colours = { at: choiceReaders({ colors: 'color' }).choiceAt };

const createPairReader =
  (firstWords: Lookup, secondWords: Lookup): Reader<CarFilters> =>
  (words: Word[]) => {
    const first = firstWords.at(words);
    const second = first && secondWords.at(words.slice(first.length));
    return second && { length: first.length + second.length };
  };

/** "Red interior", "داخل بيج", "new engine", "مكينة جديدة", "electric mirrors". */
export const readDescribedPart = combineReaders([
  createPairReader(
    colours,
    phraseList(
      'interior, inside, seats, roof, rims, wheels, calipers, edition, badge, pack, package, series',
      'jubilee, leather interior',
    ),
  ),
  createPairReader(phraseList('interior, inside', 'داخل, داخلي, داخلية, فرش, سقف'), colours),
  createPairReader(
    phraseList('new, brand new'),
    phraseList('engine, gearbox, gear, transmission, body'),
  ),
  createPairReader(
    phraseList('مكينة, ماكينة, محرك, قير, جير, بريكات, صبغ, رنجات, شكل, جيل, ملكية, فحص, تأمين'),
    phraseList('جديد, جديدة, يديد, يديدة'),
  ),
  createPairReader(
    phraseList('electric, auto, automatic, manual'),
    phraseList('windows, mirrors, doors, side steps, steps, roof, parking, park, lights, hold'),
  ),
]);
