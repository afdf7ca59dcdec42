import { commaList } from '@sikka/contract/choiceAliases';
import { bareFormsOf } from './arabicPrefixes';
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
/** Looks up phrases whatever their case, spaces and hyphens. */
export function phrasebook<Meaning>(entries: (readonly [phrase: string, Meaning])[]) {
  const byKey = new Map<string, { phrase: string } & Omit<Found<Meaning>, 'length'>>();
  for (const [phrase, meaning] of entries) {
    const key = keyOf(wordsOf(phrase));
    const known = byKey.get(key);
    if (!known) byKey.set(key, { phrase, key, meanings: [meaning] });
    else if (!known.meanings.includes(meaning)) known.meanings.push(meaning);
  }
  const all = [...byKey.values()];

  function entryFor(key: string) {
    const bareKeys = bareFormsOf(key);
    return byKey.get(key) ?? bareKeys.map(bare => byKey.get(bare)).find(Boolean);
  }

  return {
    has: (key: string) => entryFor(key) !== undefined,

    /** The longest phrase that the words start with. */
    at(words: Word[], accepts: (found: Found<Meaning>) => boolean = () => true) {
      for (let length = Math.min(words.length, LONGEST_PHRASE); length > 0; length--) {
        const entry = entryFor(keyOf(words.slice(0, length)));
        const found: Found<Meaning> | undefined = entry && { ...entry, length };
        if (found && accepts(found)) return found;
      }
      return undefined;
    },

    startingWith: (start: string) => all.filter(({ key }) => key.startsWith(start)),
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
