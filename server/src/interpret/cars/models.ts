import type { Model } from '../../catalogue/catalogue';
import { amountAt, leansOnNextWord } from '../../language/amounts';
import { adTalk, isEveryday } from '../../language/everyday';
import { misspeltAt } from '../../language/misspellings';
import { isWholeIn, phraseList, type Found, type Phrasebook } from '../../language/phrasebook';
import { isRounded, isYear } from '../../language/quantities';
import { isAttached, textOf, wordsOf, type Word } from '../../language/words';

// When words that spell a model's name really mean that model.

/** Names that mean something else once another car is named: "Tesla with charger", "كامري بترول". */
export const doubleMeanings = phraseList(
  'charger, city, edge, escape, focus, pilot, spark, terrain, compass, mini, smart, tank, cherry',
  'infinity, california, colorado',
  'بترول, كروز, جيب, ميني, سمارت, تانك, رنج, ربع, استيشن',
);

/** Refuses a name whose end opens another phrase: "a 7 seater", "Lexus 600k", "X5 M50i". */
function standsApart(found: Found<Model>, words: Word[]) {
  const ending = words.slice(found.length - 1);
  const opensBadge = /^[a-z]\d{1,3}$/i.test(textOf(ending.slice(0, 2), ending));
  return (
    isWholeIn(words)(found) && (isAttached(ending[0]) || !(opensBadge || leansOnNextWord(ending)))
  );
}

/** Whether a name needs no make before it, as "Prado" and "911" do not and "2008" and "Z" do. */
function speaksForItself({ key, length }: Found<Model>, words: Word[]) {
  const number = /^\d+$/.test(key) ? amountAt(words) : undefined;
  if (number) return key.length > 2 && !isYear(number) && !isRounded(number);
  // Two words, as in "Model S", are not the everyday word that they run together into.
  return key.length > 1 && /\D/.test(key) && (length > 1 || !isEveryday(key));
}

/** Beside another make, a few letters or a figure are a trim: a Pajero GLS, a Mercedes 320. */
const mayDescribeAnotherCar = ({ key }: Found<Model>) =>
  /^([a-z]{2,3}|\d+)$/.test(key) || doubleMeanings.has(key);

/** A badge that the catalogue does not list, by its letters: a C220 is a C-Class, an RX270 an RX. */
function unlistedBadgeAt(models: Phrasebook<Model>, [letters, figure]: Word[]) {
  if (!letters || !isAttached(figure) || !/^\d{2,3}$/.test(figure?.key ?? '')) return undefined;
  const model = models.at(wordsOf(`${letters.key} class`));
  return model && { ...model, length: 2 };
}

/** Straight after its make, a model may be any word: "Mazda 3", "MG One", "Nissan petrol". */
export function modelAfterMake(models: Phrasebook<Model>, words: Word[]) {
  const model =
    models.at(words, found => standsApart(found, words)) ??
    unlistedBadgeAt(models, words) ??
    misspeltAt(models, words, { unknownWord: 4, englishWord: 6 });
  return model && model.length >= (adTalk.at(words)?.length ?? 0) ? model : undefined;
}

export const modelAlone = (models: Phrasebook<Model>, words: Word[], besideAnotherMake = false) =>
  models.at(
    words,
    found =>
      standsApart(found, words) &&
      speaksForItself(found, words) &&
      !(besideAnotherMake && mayDescribeAnotherCar(found)),
  );
