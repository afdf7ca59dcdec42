import type { CarFilters } from '@sikka/contract/filters';
import { foldName } from '@sikka/contract/text';
import type { Make, Model } from '../../catalogue/catalogue';
import { denials, isEveryday } from '../../language/everyday';
import { isMisspellingOf, misspeltAt } from '../../language/misspellings';
import { isWholeIn, phraseList, type Found } from '../../language/phrasebook';
import type { Word } from '../../language/words';
import type { Reader, Reading } from '../reader';
import { doubleMeanings, modelAfterMake, modelAlone } from './models';
import type { NameBooks } from './nameBooks';

/** People use this model's name as a make's, for every model that begins with it. */
const RANGE_ROVER = 'Range Rover';

const alternatives = phraseList('or, and, vs', 'او, و');

const MIN_DISTINCT_NAME_LENGTH = 5;

/** A dictionary rules out real English words of four letters. There is none for Arabic. */
const getTolerance = ([first]: Word[]) => ({
  unknownWord: /^[a-z]/.test(first?.key ?? '') ? 4 : 5,
});

/** Short and ambiguous names are too close to too many words to be guessed at. */
const isDistinct = ({ key }: Found<unknown>) =>
  key.length >= MIN_DISTINCT_NAME_LENGTH && !doubleMeanings.has(key);

/** A name that several makes share means the most traded one's model. */
function modelReading(
  { length, meanings }: Found<Model>,
  models: Model[] = meanings,
): Reading<CarFilters> {
  const [{ makeName }] = meanings;
  const names = models.filter(model => model.makeName === makeName).map(model => model.name);
  return { length, filters: { makes: [makeName], models: [...new Set(names)] } };
}

export function nameReaders(books: NameBooks) {
  const modelsFrom = (start: string) =>
    books.models.startingWith(start).flatMap(entry => entry.meanings);

  function modelOrFamilyReading(found: Found<Model>) {
    const isFamily =
      found.meanings[0].name === RANGE_ROVER && new Set(modelsFrom(found.key)).size > 1;
    if (!isFamily) return modelReading(found);
    const kin = modelsFrom(foldName(RANGE_ROVER));
    return modelReading(
      found,
      kin.filter(({ name }) => name.startsWith(RANGE_ROVER)),
    );
  }

  function makeReading(
    { length, meanings: [make] }: Found<Make>,
    words: Word[],
  ): Reading<CarFilters> {
    const models = books.modelsByMake.get(make.name);
    const model = models && modelAfterMake(models, words.slice(length));
    return model
      ? { ...modelReading(model), length: length + model.length }
      : { length, filters: { makes: [make.name] } };
  }

  /** "Toyota", "merc g63", "Peugeot 2008", "Seat Leon". */
  const readMake: Reader<CarFilters> = (words, { filters }) => {
    const make = books.makes.at(words, isWholeIn(words));
    if (!make) return undefined;
    const reading = makeReading(make, words);
    const isJustAWord = isEveryday(make.key) || (filters.makes && doubleMeanings.has(make.key));
    return isJustAWord && !reading.filters?.models ? undefined : reading;
  };

  /** The ES of "Lexus 2019 ES". */
  const readModelOfNamedMake: Reader<CarFilters> = (words, { filters }) => {
    const models = books.modelsByMake.get(filters.makes?.at(-1) ?? '');
    const model = models && modelAlone(models, words);
    return model && modelReading(model);
  };

  /** "Prado", "فتك", "LX 570". */
  const readModel: Reader<CarFilters> = (words, { filters }) => {
    const model = modelAlone(books.models, words, !!filters.makes);
    return model && modelOrFamilyReading(model);
  };

  /** A make and a model with no space between them: "toyotacamry". */
  const readJoinedName: Reader<CarFilters> = words => {
    const model = books.fullNames.at(words.slice(0, 1));
    return model && modelReading(model);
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
    if (!makes || makes.includes('Jeep')) return undefined;
    return { length: 1, filters: { bodyTypes: ['suv'] } };
  };

  /** "Toyoya", "land crusier", "فورتشينر". */
  const readMisspeltName: Reader<CarFilters> = (words, { filters, earlier }) => {
    // After a model, an unknown word is likelier its trim: an RS 6 Avant is no Hyundai Avante.
    if (filters.models && !alternatives.at(earlier.slice(-1))) return undefined;
    const make = misspeltAt(books.popularMakes, words, getTolerance(words));
    if (make && isDistinct(make)) return makeReading(make, words);
    const model = misspeltAt(books.popularModels, words, getTolerance(words));
    return model && isDistinct(model) ? modelOrFamilyReading(model) : undefined;
  };

  /** "BWM X5", "sportage kai": the model confirms a make that is too short to guess alone. */
  const readMisspeltMakeOfModel: Reader<CarFilters> = ([first, ...rest], { filters }) => {
    if (!first || !/^[a-z]{3,}$/.test(first.key)) return undefined;
    const makesOfNextModel = modelAlone(books.models, rest)?.meanings.map(model => model.makeName);
    const candidates = makesOfNextModel ?? (filters.models && filters.makes);
    const make = candidates?.find(name => isMisspellingOf(first.key, foldName(name)));
    return make ? { length: 1, filters: { makes: [make] } } : undefined;
  };

  return {
    exact: [readAnyJeep, readMake, readModelOfNamedMake, readModel, readJoinedName, readDeniedName],
    readMisspeltName,
    readMisspeltMakeOfModel,
  };
}
