import { choicesOf, type Topic } from '@sikka/contract/vocabulary';
import { spellingsOf } from '../language/choiceSpellings';
import { isEveryday } from '../language/everyday';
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
  };
}
