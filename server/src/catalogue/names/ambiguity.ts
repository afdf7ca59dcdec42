import { amountAt, leansOnNextWord } from '../../language/amounts';
import { adTalk, equipmentNames, isEveryday } from '../../language/everyday';
import { isWholeIn, phraseList, type Found } from '../../language/phrasebook';
import { isRounded, isYear } from '../../language/quantities';
import { isAttached, textOf, type Word } from '../../language/words';
import type { CarName } from './nameIndex';

// Decides whether words that spell a catalogue name refer to that car.

/** Names that mean something else once another car is named: "Tesla with charger", "كامري بترول". */
export const ambiguousNames = phraseList(
  'charger, city, edge, escape, focus, pilot, spark, terrain, compass, mini, smart, tank, cherry',
  'infinity, california, colorado',
  'بترول, كروز, جيب, ميني, سمارت, تانك, رنج, ربع, استيشن',
);

const equipment = phraseList(...equipmentNames);

/** False if the name's last word starts another phrase: "a 7 seater", "Lexus 600k", "X5 M Sport". */
export function endsAtPhraseBoundary(found: Found<CarName>, words: Word[]) {
  const ending = words.slice(found.length - 1);
  // The length of the key rules out "Sport S", which runs together into "sports".
  const startsPhrase =
    (ending[1]?.key.length ?? 0) > 1 &&
    [adTalk, equipment].some(list => list.at(ending, ({ length }) => length > 1));
  if (startsPhrase || !isWholeIn(words)(found)) return false;
  const startsBadge = /^[a-z]\d{1,3}$/i.test(textOf(ending.slice(0, 2), ending));
  return isAttached(ending[0]) || !(startsBadge || leansOnNextWord(ending));
}

/** Whether a name needs no make before it, as "Prado" and "911" do not and "2008" and "Z" do. */
export function isStandaloneName({ key, length, meanings: [car] }: Found<CarName>, words: Word[]) {
  const number = /^\d+$/.test(key) ? amountAt(words) : undefined;
  if (number) return key.length > 2 && !isYear(number) && !isRounded(number);
  // N18 is a Sunny, and "N 18" is a plate.
  if (car.generation && /^[a-z]\d/.test(key)) return isAttached(words[1]);
  // Two words, as in "Model S", are not the everyday word that they run together into.
  return key.length > 1 && /\D/.test(key) && (length > 1 || !isEveryday(key));
}

/** Beside another make, a few letters or a number are a trim: a Pajero GLS, a Mercedes 320. */
export const resemblesTrimName = ({ key }: Found<CarName>) =>
  /^([a-z]{2,3}|\d+)$/.test(key) || ambiguousNames.has(key);
