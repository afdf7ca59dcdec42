import type { Sort } from '@sikka/contract/search';
import { fillers, vagueConditions } from '../language/everyday';
import { isWholeIn, type Phrasebook } from '../language/phrasebook';
import { countUnknownWords, textOf, type Word } from '../language/words';

/** What every kind of search can read from a text. */
export interface BaseDraft {
  text?: string;
  sort?: Sort;
  /** The choices that the text rules out, each as `filter:choice`. */
  deniedChoices?: string[];
}

/** What the next few words mean. With no `filters`, they are kept to search descriptions. */
export interface Reading<Filters> {
  length: number;
  filters?: Filters;
  /** How many of the first words state a condition that no filter can express. */
  ignoredLength?: number;
  /** Whether it may change a value that an earlier reading set. */
  isRevision?: boolean;
}

/** A reading, with the index of the word after it. */
export interface Step<Filters> {
  reading?: Reading<Filters>;
  end: number;
}

export interface SoFar<Filters> {
  filters: Filters;
  /** The words before the ones in hand. */
  earlier: Word[];
  /** The words of the last reading. */
  previousPhrase?: Word[];
}

/** Knows one kind of phrase, and looks for it at the start of `words`. */
export type Reader<Filters> = (
  words: Word[],
  soFar: SoFar<Filters>,
) => Reading<Filters> | undefined;

export const ignoreWords = (length: number) => ({ length, filters: {}, ignoredLength: length });

/** A reader for fixed phrases. */
export const createPhraseReader =
  <Meaning, Filters>(phrases: Phrasebook<Meaning>, toFilters: (meaning: Meaning) => Filters) =>
  (words: Word[]) => {
    const found = phrases.at(words);
    return found && { length: found.length, filters: toFilters(found.meanings[0]) };
  };

export function readFiller(words: Word[]) {
  const filler = fillers.at(words, found => !/^[a-z]/.test(found.key) || isWholeIn(words)(found));
  return filler && { length: filler.length, filters: {} };
}

export function readVagueCondition(words: Word[]) {
  const found = vagueConditions.at(words);
  return found && ignoreWords(found.length);
}

/** The longest reading wins, then the earliest reader. */
export const combineReaders =
  <Filters>(readers: Reader<Filters>[]): Reader<Filters> =>
  (words, soFar) => {
    let longest: Reading<Filters> | undefined;
    for (const read of readers) {
      const reading = read(words, soFar);
      if (reading && reading.length > (longest?.length ?? 0)) longest = reading;
    }
    return longest;
  };

/** Lists grow, keywords accumulate, and any other value is replaced. */
export function mergeFilters<Filters extends object>(filters: Filters, more: Filters) {
  const result: Record<string, unknown> = { ...(filters as object) };
  for (const [name, value] of Object.entries(more)) {
    const known = result[name];
    if (value === undefined) continue;
    if (Array.isArray(known)) result[name] = [...new Set([...known, ...value])];
    else result[name] = name === 'text' && known ? `${known} ${value}` : value;
  }
  return result as Filters;
}

/** Whether `more` gives another value to a filter that holds only one. */
const hasConflict = <Filters extends object>(filters: Filters, more: Filters) =>
  Object.entries(more).some(([name, value]) => {
    const known = filters[name as keyof Filters] ?? value;
    return name !== 'text' && value !== undefined && !Array.isArray(value) && known !== value;
  });

/**
 * Reads from start to end. A phrase that fails `isValid` or contradicts an earlier one is ignored.
 * `settledSteps` come from a text that starts with the same words, which are then not read again.
 */
export function readAll<Filters extends BaseDraft>(
  words: Word[],
  read: Reader<Filters>,
  isValid: (filters: Filters) => boolean,
  settledSteps: Step<Filters>[] = [],
) {
  let filters = {} as Filters;
  const keywords: Word[] = [];
  const ignored: Word[][] = [];
  const steps: Step<Filters>[] = [];
  let phrase: Word[] = [];
  for (let index = 0; index < words.length;) {
    const rest = words.slice(index);
    const soFar = { filters, earlier: words.slice(0, index), previousPhrase: phrase };
    const settled = settledSteps[steps.length];
    const reading = settled ? settled.reading : read(rest, soFar);
    phrase = rest.slice(0, reading?.length ?? countUnknownWords(rest));
    if (!reading?.filters) {
      keywords.push(...phrase);
    } else if (
      !isValid(reading.filters) ||
      (!reading.isRevision && hasConflict(filters, reading.filters))
    ) {
      ignored.push(phrase);
    } else {
      filters = mergeFilters(filters, reading.filters);
      if (reading.ignoredLength) ignored.push(phrase.slice(0, reading.ignoredLength));
    }
    index += phrase.length;
    steps.push({ reading, end: index });
  }
  const text = textOf(keywords, words) || undefined;
  return { draft: mergeFilters(filters, { text } as Filters), ignored, steps };
}
