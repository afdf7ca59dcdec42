import type { CarFilters } from '@sikka/contract/filters';
import type { Make, Model } from '../../catalogue/catalogue';
import { amountAt, leansOnNextWord } from '../language/amounts';
import { adTalk, denials, isEveryday, isWellSpelled } from '../language/everyday';
import { isWholeIn, phraseList, type Found, type Phrasebook } from '../language/phrasebook';
import { isRounded, isYear } from '../language/quantities';
import { isAttached, wordsOf, type Word } from '../language/words';
import type { Reader, Reading } from '../reader';
import type { NameBooks } from './nameBooks';

/** Names that mean something else once another car is named: "Tesla with charger", "كامري بترول". */
const doubleMeanings = phraseList(
  'charger, city, edge, escape, focus, pilot, spark, terrain, compass, mini, smart, tank, cherry',
  'infinity, california, colorado',
  'بترول, كروز, جيب, ميني, سمارت, تانك, رنج',
);

/** People use this model's name as a make's, for every model that begins with it. */
const RANGE_ROVER = 'Range Rover';

const SHORTEST_MISSPELLING = { alone: 5, afterItsMake: 4 };

/** Refuses pieces of other phrases: the "a 7" of "a 7 seater", the "600" of "Lexus 600k". */
const standsApartIn = (words: Word[]) => (found: Found<unknown>) => {
  const ending = words.slice(found.length - 1);
  return isWholeIn(words)(found) && (isAttached(ending[0]) || !leansOnNextWord(ending));
};

/** Whether a model's name is enough without its make, as "Prado" and "911" are and "2008" is not. */
function speaksForItself({ key }: Found<Model>, words: Word[], followsAnotherMake: boolean) {
  if (/^\d+$/.test(key)) {
    const number = amountAt(words);
    return (
      !followsAnotherMake && key.length > 2 && !!number && !isYear(number) && !isRounded(number)
    );
  }
  // After another make, a few letters are a trim: a Pajero GLS, an Accord LX.
  return key.length > 1 && !(followsAnotherMake && /^[a-z]{2,3}$/.test(key));
}

/** A badge that the catalogue does not list, by its letters: a C220 is a C-Class, an RX270 an RX. */
function unlistedBadgeAt([letters, figure]: Word[], models: Phrasebook<Model>) {
  if (!letters || !isAttached(figure) || !/^\d{2,3}$/.test(figure?.key ?? '')) return undefined;
  const model = models.at(wordsOf(`${letters.key} class`));
  return model && { ...model, length: 2 };
}

export function nameReaders(books: NameBooks) {
  function modelReading({ length, key, meanings }: Found<Model>): Reading<CarFilters> {
    const [{ makeName, name }] = meanings;
    const isFamily =
      name === RANGE_ROVER &&
      books.models.startingWith(key).some(kin => kin.meanings[0].name !== name);
    const models = isFamily
      ? books.models.startingWith('rangerover').flatMap(kin => kin.meanings)
      : meanings.filter(model => model.makeName === makeName);
    return {
      length,
      filters: { makes: [makeName], models: [...new Set(models.map(model => model.name))] },
    };
  }

  /** A make, and the model straight after it, which may then be any word: "Mazda 3", "MG One". */
  function makeReading({ length, meanings: [make] }: Found<Make>, words: Word[]) {
    const rest = words.slice(length);
    const models = books.modelsByMake.get(make.name);
    const model =
      models?.at(rest, standsApartIn(rest)) ??
      (models && unlistedBadgeAt(rest, models)) ??
      (isWellSpelled(rest[0]?.key)
        ? undefined
        : models?.near(rest, SHORTEST_MISSPELLING.afterItsMake));
    return model && model.length >= (adTalk.at(rest)?.length ?? 0)
      ? { ...modelReading(model), length: length + model.length }
      : { length, filters: { makes: [make.name] } };
  }

  const isNameAfter = ({ makes }: CarFilters, { key }: Found<unknown>) =>
    !isEveryday(key) && !(makes && doubleMeanings.has(key));

  /** "Toyota", "merc g63", "Peugeot 2008", "Nissan petrol". */
  const readMake: Reader<CarFilters> = (words, { filters }) => {
    const make = books.makes.at(words, isWholeIn(words));
    const reading: Reading<CarFilters> | undefined = make && makeReading(make, words);
    return make && (reading?.filters?.models || isNameAfter(filters, make)) ? reading : undefined;
  };

  /** "Prado", "فتك", "LX 570", and the ES of "Lexus 2019 ES". */
  const readModel: Reader<CarFilters> = (words, { filters }) => {
    const { makes = [] } = filters;
    const standsApart = standsApartIn(words);
    const ofNamedMake = books.modelsByMake
      .get(makes.at(-1) ?? '')
      ?.at(
        words,
        found =>
          standsApart(found) && !isEveryday(found.key) && speaksForItself(found, words, false),
      );
    const ofAnyMake = books.models.at(
      words,
      found =>
        standsApart(found) &&
        isNameAfter(filters, found) &&
        speaksForItself(found, words, makes.length > 0),
    );
    const model = (ofAnyMake?.length ?? 0) > (ofNamedMake?.length ?? 0) ? ofAnyMake : ofNamedMake;
    return model && modelReading(model);
  };

  /** "Toyoya", "land crusier", "فورتشينر". */
  const readMisspeltName: Reader<CarFilters> = words => {
    if (isWellSpelled(words[0]?.key)) return undefined;
    const isDistinct = ({ key }: Found<unknown>) =>
      key.length >= SHORTEST_MISSPELLING.alone && !isEveryday(key) && !doubleMeanings.has(key);
    const make = books.popularMakes.near(words, SHORTEST_MISSPELLING.alone);
    if (make && isDistinct(make)) return makeReading(make, words);
    const model = books.popularModels.near(words, SHORTEST_MISSPELLING.alone);
    return model && isDistinct(model) ? modelReading(model) : undefined;
  };

  const readName: Reader<CarFilters> = (words, soFar) =>
    readMake(words, soFar) ?? readModel(words, soFar);

  /** No filter says "not Toyota", and those words must not find Toyotas, so they go. */
  const readDeniedName: Reader<CarFilters> = (words, soFar) => {
    const denial = denials.at(words);
    const name = denial && readName(words.slice(denial.length), soFar);
    return name && { length: denial.length + name.length, filters: {} };
  };

  /** Before another make's name, "جيب" is any 4×4. */
  const readAnyJeep: Reader<CarFilters> = ([first, ...rest], soFar) => {
    const makes = first?.key === 'جيب' ? readName(rest, soFar)?.filters?.makes : undefined;
    return makes && !makes.includes('Jeep')
      ? { length: 1, filters: { bodyTypes: ['suv'] } }
      : undefined;
  };

  return { exact: [readAnyJeep, readMake, readModel, readDeniedName], readMisspeltName };
}
