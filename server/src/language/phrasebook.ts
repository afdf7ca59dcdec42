import { bareFormsOf, MIN_ROOT_LENGTH } from './arabicPrefixes';
import { isAttached, keyOf, wordsOf, type Word } from './words';

/** A phrase found at the start of some words. */
export interface Found<Meaning> {
  length: number;
  key: string;
  /** In the order they were listed. */
  meanings: [Meaning, ...Meaning[]];
}

export type Phrasebook<Meaning> = ReturnType<typeof phrasebook<Meaning>>;

const LONGEST_PHRASE = 5;

/** Phrases between commas. Each script has a text of its own, so that lines keep one direction. */
export const commaList = (...texts: string[]) =>
  texts.flatMap(text => text.split(',')).map(phrase => phrase.trim());

/** Every string that one of `keys` starts with, so that a lookup can stop at its first word. */
export function collectKeyPrefixes(keys: Iterable<string>, prefixes = new Set([''])) {
  for (const key of keys) {
    for (let length = key.length; !prefixes.has(key.slice(0, length)); length--) {
      prefixes.add(key.slice(0, length));
    }
  }
  return prefixes;
}

/** Looks up phrases whatever their case, spaces and hyphens. */
export function phrasebook<Meaning>(entries: (readonly [phrase: string, Meaning])[]) {
  type Entry = { phrase: string } & Omit<Found<Meaning>, 'length'>;
  const byKey = new Map<string, Entry>();
  const byInitial = new Map<string, Entry[]>();
  const keyPrefixes = collectKeyPrefixes([]);

  function addEntry([phrase, meaning]: (typeof entries)[number]) {
    const key = keyOf(wordsOf(phrase));
    const known = byKey.get(key);
    if (known) {
      if (!known.meanings.includes(meaning)) known.meanings.push(meaning);
      return;
    }
    const entry: Entry = { phrase, key, meanings: [meaning] };
    const sameInitial = byInitial.get(key.charAt(0)) ?? [];
    sameInitial.push(entry);
    byInitial.set(key.charAt(0), sameInitial);
    byKey.set(key, entry);
    collectKeyPrefixes([key], keyPrefixes);
  }

  entries.forEach(addEntry);

  /** The phrases that `words` start with when `stem` stands for the first word. */
  function findPhrases(words: Word[], stem: string) {
    const minKeyLength = stem === words[0]?.key ? 1 : MIN_ROOT_LENGTH;
    const maxLength = Math.min(words.length, LONGEST_PHRASE);
    const phrases: Found<Meaning>[] = [];
    for (let length = 1, key = stem; length <= maxLength && keyPrefixes.has(key); length++) {
      const meanings = byKey.get(key)?.meanings;
      if (meanings && key.length >= minKeyLength) phrases.push({ length, key, meanings });
      key += words[length]?.key ?? '';
    }
    return phrases;
  }

  return {
    addEntry,
    has: (key: string) => byKey.has(key) || bareFormsOf(key).some(form => byKey.has(form)),

    /** The longest phrase that the words start with. */
    at(words: Word[], accepts?: (found: Found<Meaning>) => boolean) {
      let longest: Found<Meaning> | undefined;
      for (const stem of words[0]?.stems ?? []) {
        if (!keyPrefixes.has(stem)) continue;
        for (const found of findPhrases(words, stem)) {
          if (found.length > (longest?.length ?? 0) && (!accepts || accepts(found)))
            longest = found;
        }
      }
      return longest;
    },

    startingWith(start: string) {
      const candidates = byInitial.get(start.charAt(0)) ?? [];
      return start.length > 1 ? candidates.filter(({ key }) => key.startsWith(start)) : candidates;
    },
  };
}

/** A phrasebook whose phrases all mean the same. */
export const phraseList = (...texts: string[]) =>
  phrasebook(commaList(...texts).map(phrase => [phrase, true]));

/** A phrasebook from each meaning to its comma-separated phrases. */
export const phraseTable = <Meaning extends string>(table: Record<Meaning, string[]>) =>
  phrasebook(
    Object.entries<string[]>(table).flatMap(([meaning, texts]) =>
      commaList(...texts).map(phrase => [phrase, meaning as Meaning] as const),
    ),
  );

/** Refuses a letter or two that are only a piece of a word, like the GT in GT350. */
export const isWholeIn =
  (words: Word[]) =>
  ({ key, length }: Found<unknown>) =>
    key.length > 2 || !(isAttached(words[0]) || isAttached(words[length]));
