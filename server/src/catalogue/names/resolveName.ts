import { adTalk } from '../../language/everyday';
import { countUnknownWords, textOf, wordsOf, type Word } from '../../language/words';
import { extendWithDetails, isFamily, mergeCarNames, type NameMatch } from './matchDetails';
import { matchMisspeltName } from './matchMisspeltName';
import { matchName } from './matchName';
import type { CarName, NameIndex } from './nameIndex';

interface ResolvedName extends Partial<CarName> {
  /** The words that are part of no name, as typed. They include any year. */
  leftover: string;
  /** All the words that say more than the make and model, as typed: "G63 Edition 1". */
  trimText: string;
  /** True when the text names no make and several have the model. `make` is the most traded. */
  isAmbiguous: boolean;
}

export interface ResolveOptions {
  /** What is already known of the car, for a text such as a trim's name. */
  within?: CarName;
  /** True by default. */
  correctsSpelling?: boolean;
}

/** The first car that `text` names, in English or Arabic. Names of other cars are left over. */
export function resolveName(
  index: NameIndex,
  text: string,
  { within, correctsSpelling = true }: ResolveOptions = {},
): ResolvedName {
  const words = wordsOf(text);
  const leftoverWords: Word[] = [];
  const trimWords: Word[] = [];
  let car = within;
  let isAmbiguous = false;

  function matchNext(rest: Word[]): NameMatch | undefined {
    if (car && rest.length === words.length) {
      const details = extendWithDetails(index, rest, { length: 0, cars: [car], trimWords: [] });
      if (details.length > 0) return details;
    }
    const context = { car, correctsSpelling };
    const match =
      matchName(index, rest, context) ??
      (correctsSpelling ? matchMisspeltName(index, rest, context) : undefined);
    if (!match || !isFamily(match)) return match;
    // "Chery Tiggo" gives the make, but not which of its models.
    const length = match.length - 1;
    return length > 0 ? { length, cars: [{ make: match.cars[0].make }], trimWords: [] } : undefined;
  }

  for (let position = 0; position < words.length;) {
    const rest = words.slice(position);
    const match = matchNext(rest);
    const merged = match && (car ? mergeCarNames(car, match.cars[0]) : match.cars[0]);
    if (merged) {
      isAmbiguous = match.cars.length > 1 && !merged.variant;
      car = merged;
      trimWords.push(...match.trimWords);
      position += match.length;
    } else {
      const skipped = rest.slice(0, adTalk.at(rest)?.length ?? countUnknownWords(rest));
      leftoverWords.push(...skipped);
      trimWords.push(...skipped);
      position += skipped.length;
    }
  }
  return {
    leftover: textOf(leftoverWords, words),
    trimText: textOf(trimWords, words),
    isAmbiguous,
    ...car,
  };
}
