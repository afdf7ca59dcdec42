import { choicesOf, type Topic } from '@sikka/contract/vocabulary';
import { spellingsOf } from '../language/choiceSpellings';
import { denials, fillers, isEveryday } from '../language/everyday';
import { misspeltAt } from '../language/misspellings';
import { isWholeIn, phrasebook } from '../language/phrasebook';
import type { Word } from '../language/words';

/** Readers for the filters that pick from the vocabulary, given each filter's topic. */
export function choiceReaders(topics: Record<string, Topic>) {
  const spellings = phrasebook(
    Object.entries(topics).flatMap(([filter, topic]) =>
      choicesOf(topic).flatMap(choice => {
        const meaning = { filter, topic, choice };
        return spellingsOf(topic, choice).map(spelling => [spelling, meaning] as const);
      }),
    ),
  );

  const choiceAt = (words: Word[]) =>
    spellings.at(words, found => isWholeIn(words)(found) && !isEveryday(found.key));

  const readingOf = (found: ReturnType<typeof choiceAt>) =>
    found && {
      length: found.length,
      filters: { [found.meanings[0].filter]: [found.meanings[0].choice] },
    };

  return {
    spellings,
    choiceAt,

    /** "GCC", "4x4", "قير عادي". */
    readChoice: (words: Word[]) => readingOf(choiceAt(words)),

    /** "Automtic", "sharjha". */
    readMisspeltChoice: (words: Word[]) =>
      readingOf(misspeltAt(spellings, words, { unknownWord: 5 })),

    /** "Not white" and "غير خليجي" ask for every other choice. */
    readDeniedChoice(words: Word[]) {
      const denial = denials.at(words);
      if (!denial) return undefined;
      const lead = denial.length + (fillers.at(words.slice(denial.length))?.length ?? 0);
      const denied = choiceAt(words.slice(lead));
      if (!denied) return undefined;
      const [{ filter, topic, choice }] = denied.meanings;
      const others = choicesOf(topic).filter(other => other !== choice);
      return { length: lead + denied.length, filters: { [filter]: others } };
    },
  };
}
