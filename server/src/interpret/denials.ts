import { choiceFilters } from '@sikka/contract/searchWords';
import { choicesOf, type Topic } from '@sikka/contract/vocabulary';
import { continuesDenial, countDenialWords, findListLink } from '../language/negation';
import { countUnknownWords } from '../language/words';
import { ignoreWords, mergeFilters, type BaseDraft, type Reader, type Reading } from './reader';

/** A plate can have several patterns, so one has no opposite. Accidents have their own reader. */
const topicsByFilter = new Map<string, Topic>(
  Object.entries({ ...choiceFilters, drives: 'drive' } as const).filter(
    ([name]) => !['patterns', 'accidentHistories'].includes(name),
  ),
);

/** The opposite of `filters`, if they are nothing but choices. */
export function negateChoices(filters: object): BaseDraft | undefined {
  const entries = Object.entries<string[]>({ ...filters });
  if (entries.length === 0 || !entries.every(([name]) => topicsByFilter.has(name)))
    return undefined;
  return {
    deniedChoices: entries.flatMap(([name, choices]) => choices.map(choice => `${name}:${choice}`)),
  };
}

/** "Not white, not black" asks for every other colour, unless the text also chooses one. */
export function applyDeniedChoices<Filters extends object>(
  filters: Filters,
  denied: string[] = [],
) {
  const remaining = [...topicsByFilter]
    .filter(([name]) => denied.some(each => each.startsWith(`${name}:`)))
    .map(([name, topic]) => [
      name,
      choicesOf(topic).filter(choice => !denied.includes(`${name}:${choice}`)),
    ]);
  return { ...Object.fromEntries(remaining), ...filters } as Filters;
}

const listFilterNames = (filters: object = {}) =>
  Object.entries(filters).flatMap(([name, value]) => (value === undefined ? [] : name));

const isFiller = ({ filters, ignoredLength }: Reading<object>) =>
  filters && listFilterNames(filters).length === 0 && !ignoredLength;

/**
 * A denial covers the phrase after it, and the rest of a list that the phrase starts: "except Kia
 * and Hyundai". It is ignored where `negate` returns undefined.
 */
export const createDenialReader =
  <Filters extends BaseDraft>(
    readSubject: Reader<Filters>,
    negate: (filters: Filters) => Filters | undefined,
  ): Reader<Filters> =>
  (words, { filters, earlier, previousPhrase }) => {
    let start = countDenialWords(words, earlier) || Number(continuesDenial(words, previousPhrase));
    if (start === 0) return undefined;
    const readFrom = (index: number) =>
      readSubject(words.slice(index), { filters, earlier: [...earlier, ...words.slice(0, index)] });
    const ignore = (length: number) => ({ ...ignoreWords(length), filters: {} as Filters });

    // The denial may open a phrase of its own, such as "no code".
    if ((readFrom(0)?.length ?? 0) > start) return undefined;
    let subject = readFrom(start);
    while (subject && isFiller(subject)) {
      start += subject.length;
      subject = readFrom(start);
    }
    const rest = words.slice(start);
    if (rest.length === 0 || countDenialWords(rest) > 0) return ignore(start);
    let length = start + (subject?.length ?? countUnknownWords(rest));
    // An unknown subject, as in "not too old", lasts until the next known phrase.
    while (
      !subject &&
      words[length]?.gap === ' ' &&
      !readFrom(length) &&
      countDenialWords(words.slice(length)) === 0
    )
      length++;
    let negated = subject?.filters && negate(subject.filters);
    if (!negated) return ignore(length);

    const isChoice = !!negated.deniedChoices;
    for (;;) {
      const link = findListLink(words.slice(length));
      const next = readFrom(length + (link?.length ?? 0));
      const isSameKind =
        `${listFilterNames(next?.filters)}` === `${listFilterNames(subject?.filters)}`;
      // "Not manual, automatic" is no list, but "no Kia Hyundai" is.
      const isListed = isSameKind && (link?.isWord || !isChoice);
      const more = isListed && next?.filters && negate(next.filters);
      if (!next || !more) return { length, filters: negated };
      negated = mergeFilters(negated, more);
      length += (link?.length ?? 0) + next.length;
    }
  };
