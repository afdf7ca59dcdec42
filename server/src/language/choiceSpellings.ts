import { foldName } from '@sikka/contract/text';
import { choicesOf, labelOf, languages, type Choice, type Topic } from '@sikka/contract/vocabulary';
import { listSpellings } from './glossary';
import { commaList } from './phrasebook';

/** Words that only name a choice's topic: "GCC specs", "قير أوتوماتيك". */
export const topicWords = commaList(
  'specs, spec, specifications, specification, import, imported, transmission, gearbox, gear',
  'colour, color',
  'مواصفات, وارد, قير, جير, لون',
);

export function spellingsOf<T extends Topic>(topic: T, choice: Choice<T>) {
  return [
    ...languages.map(language => labelOf(topic, choice, language)),
    ...listSpellings(topic, choice),
    ...(topic === 'city' ? listSpellings('emirate', choice) : []),
  ];
}

const choicesBySpelling = new Map<Topic, Map<string, string>>();

function lookUpFor(topic: Topic) {
  const lookUp =
    choicesBySpelling.get(topic) ??
    new Map(
      choicesOf(topic).flatMap(choice =>
        [choice, ...spellingsOf(topic, choice)].map(spelling => [foldName(spelling), choice]),
      ),
    );
  choicesBySpelling.set(topic, lookUp);
  return lookUp;
}

/** The choice that a whole text names, by its key, a label or another spelling. */
export function readChoice<T extends Topic>(topic: T, typed: string) {
  const lookUp = lookUpFor(topic);
  const words = typed.split(/\s+/).map(foldName);
  const telling = words.filter(word => !topicWords.includes(word));
  return (lookUp.get(words.join('')) ?? lookUp.get(telling.join(''))) as Choice<T> | undefined;
}
