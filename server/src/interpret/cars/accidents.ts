import type { CarFilters } from '@sikka/contract/filters';
import { denials } from '../../language/everyday';
import { misspeltAt } from '../../language/misspellings';
import {
  containsDenial,
  continuesDenial,
  countPaddingWords,
  findListLink,
} from '../../language/negation';
import { phraseList } from '../../language/phrasebook';
import type { Word } from '../../language/words';
import { choiceReaders } from '../choices';
import type { Reader } from '../reader';

export const severities = choiceReaders({ accidentHistories: 'accidentHistory' });

/** How far back the denial of a list such as "no paint or accidents" can be, in words. */
const MAX_DENIAL_DISTANCE = 4;

const accidents = phraseList(
  'accident, accidents, accidental, accident history, crash, crashes, crashed, damage, damaged',
  'حادث, حوادث, لحادث, لحوادث, مدعوم, مدعومة, دعمة, دعمات, مصدوم, مصدومة, صدمة, صدمات',
);
const denialsAfter = phraseList('free, clean, clear, none, nil, no, zero, 0, never', 'لا, لا يوجد');
const acceptances = phraseList(
  'ok, okay, fine, acceptable, allowed, is ok, is okay, is fine, are ok, are fine, at most',
  'عادي, مقبول, ما يضر, ما عندي مشكلة, مب مشكلة, مو مشكلة',
);

const continuesDeniedList = (words: Word[], earlier: Word[]) =>
  !!(findListLink(words) ?? findListLink(earlier.slice(-1))?.length) &&
  containsDenial(earlier.slice(-MAX_DENIAL_DISTANCE));

/** Any mention of accidents, with the denial before or after it. */
export const readAccidents: Reader<CarFilters> = (words, { filters, earlier, previousPhrase }) => {
  const denialLength = denials.at(words)?.length ?? Number(continuesDenial(words, previousPhrase));
  const lead = denialLength && denialLength + countPaddingWords(words.slice(denialLength));
  const rest = words.slice(lead);
  const stated = severities.choiceAt(rest);
  const mention = stated ?? accidents.at(rest) ?? misspeltAt(accidents, rest, { unknownWord: 7 });
  if (!mention) return undefined;

  // The "no" of "minor accident no warranty" opens the next phrase.
  const after = rest.slice(mention.length);
  const trail = denialsAfter.at(
    after,
    ({ length }) => !denials.at(after) || length === after.length,
  );
  const severity = stated?.meanings[0].choice;
  const length = lead + mention.length + (trail?.length ?? 0);
  // Showing crashed cars to someone who refused them is the worse mistake.
  const isDeniedEarlier =
    !stated && (filters.accidentHistories?.includes('none') || continuesDeniedList(words, earlier));
  if (lead > 0 || trail || severity === 'none' || isDeniedEarlier) {
    return {
      length,
      filters: { accidentHistories: severity === 'major' ? ['none', 'minor'] : ['none'] },
    };
  }
  const chosen: CarFilters['accidentHistories'] =
    severity === 'minor' || severity === 'major' ? [severity] : ['minor', 'major'];
  const acceptance = acceptances.at(after);
  if (!acceptance) return { length, filters: { accidentHistories: chosen } };
  return {
    length: length + acceptance.length,
    filters: severity === 'minor' ? { accidentHistories: ['none', 'minor'] } : {},
  };
};
