import type { CarFilters } from '@sikka/contract/filters';
import { choiceReaders } from '../choices';
import { denials } from '../../language/everyday';
import { misspeltAt } from '../../language/misspellings';
import { phraseList } from '../../language/phrasebook';
import type { Word } from '../../language/words';
import type { Reader } from '../reader';

export const severities = choiceReaders({ accidentHistories: 'accidentHistory' });

const accidents = phraseList(
  'accident, accidents, accidental, accident history, crash, crashes, crashed, damage, damaged',
  'حادث, حوادث, مدعوم, مدعومة, دعمة, دعمات, مصدوم, مصدومة, صدمة, صدمات',
);
const denialsAfter = phraseList('free, clean, clear, none, nil, no, zero, 0, never', 'لا, لا يوجد');
const padding = phraseList(
  'want, any, an, have, had, been, in, previous, history of',
  'ابي, ابا, اريد, من, اي, فيه, فيها, عليه, عليها, يوجد, تتعرض',
);

/** A denial and its padding: "never been in an", "خالية من". */
function denialLength(words: Word[]) {
  let length = 0;
  for (let next = denials.at(words); next; next = padding.at(words.slice(length))) {
    length += next.length;
  }
  return length;
}

/**
 * Any mention of accidents. A denial anywhere before it counts, as in "no paint or accidents",
 * because showing crashed cars to someone who refused them is the worse mistake.
 */
export const readAccidents: Reader<CarFilters> = (words, { earlier }) => {
  const lead = denialLength(words);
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
  const length = lead + mention.length + (trail?.length ?? 0);
  const isDenied = lead > 0 || trail || earlier.some((_, at) => denials.at(earlier.slice(at)));
  if (!isDenied) {
    const filters = severities.readChoice(rest)?.filters;
    return { length, filters: filters ?? { accidentHistories: ['minor', 'major'] } };
  }
  const allowsMinor = stated?.meanings[0].choice === 'major';
  return { length, filters: { accidentHistories: allowsMinor ? ['none', 'minor'] : ['none'] } };
};
