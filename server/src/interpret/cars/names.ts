import type { CarFilters } from '@sikka/contract/filters';
import type { Catalogue } from '../../catalogue/catalogue';
import type { NameMatch } from '../../catalogue/names/matchDetails';
import { matchMisspeltName } from '../../catalogue/names/matchMisspeltName';
import { matchName, type MatchContext, type Matcher } from '../../catalogue/names/matchName';
import { denials } from '../../language/everyday';
import { findListLink } from '../../language/negation';
import { phraseList } from '../../language/phrasebook';
import type { Word } from '../../language/words';
import type { Reader, SoFar } from '../reader';

/** People use this model's name as a make's, for every model that begins with it. */
const RANGE_ROVER = 'Range Rover';

const conjunctions = phraseList('or, and, vs, nor, but', 'او, و, ولا');

const jeepAdjectives = phraseList('ياباني, كوري, صيني, الماني, عائلي, صغير, كبير, 7 ركاب, 7 مقاعد');

/** Arabic writes "and" as the first letter of the next word. */
const startsAlternative = ([first]: Word[], earlier: Word[]) =>
  [conjunctions, denials].some(list => list.at(earlier.slice(-1))) ||
  /[,،/]|^ و/.test(`${first?.gap}${first?.key.charAt(0)}`);

/** The last car in the filters so far. An alternative may replace its generation and variant. */
function buildContext(
  catalogue: Catalogue,
  words: Word[],
  { filters, earlier }: SoFar<CarFilters>,
): MatchContext {
  const context = { isAlternative: startsAlternative(words, earlier), correctsSpelling: true };
  const make = catalogue.findMake(filters.makes?.at(-1) ?? '');
  if (!make) return context;
  const model = filters.models
    ?.map(name => make.models.find(each => each.name === name))
    .findLast(Boolean);
  if (context.isAlternative) return { ...context, car: { make, model } };
  const generation = model?.generations.find(({ id }) => filters.generations?.includes(id));
  const variant = model?.variants.find(({ name }) => filters.variants?.includes(name));
  return { ...context, car: { make, model, generation, variant } };
}

export function nameReaders(catalogue: Catalogue) {
  const index = catalogue.getNameIndex();

  /** True for "Range Rover" alone, and false for "Vogue" or "Land Rover Range Rover". */
  function namesEveryRangeRover({ length, cars: [car] }: NameMatch, words: Word[]) {
    if (car.model?.name !== RANGE_ROVER) return false;
    const found = index.models.at(words, candidate => candidate.length === length);
    const longerNames = found ? index.models.startingWith(found.key) : [];
    return longerNames.some(({ meanings }) => meanings[0].model !== car.model);
  }

  /** A name that several makes share means the most traded one's model. */
  function toFilters(match: NameMatch, words: Word[]): CarFilters {
    const [{ make, generation, variant }] = match.cars;
    const models = namesEveryRangeRover(match, words)
      ? make.models.filter(({ name }) => name.startsWith(RANGE_ROVER))
      : match.cars.flatMap(car => (car.make === make && car.model) || []);
    return {
      makes: [make.name],
      models: models.length > 0 ? [...new Set(models.map(({ name }) => name))] : undefined,
      generations: generation && [generation.id],
      variants: variant && [variant.name],
    };
  }

  const createReader =
    (matcher: Matcher): Reader<CarFilters> =>
    (words, soFar) => {
      const context = buildContext(catalogue, words, soFar);
      // In "X5 or GLE", a name that could be a trim is another model.
      const mayBeOtherModel =
        context.car?.model &&
        !soFar.filters.variants &&
        findListLink(soFar.earlier.slice(-1))?.isDisjunction;
      const match =
        matcher(index, words, context) ??
        (mayBeOtherModel && matcher(index, words, { ...context, car: undefined }));
      if (!match) return undefined;
      // The filter's values are alternatives, so the Platinum of "LE 2020 Platinum" stays a keyword.
      const knownVariant = context.car?.variant;
      if (knownVariant && match.cars[0].variant?.parents.includes(knownVariant.name)) {
        return { length: match.length };
      }
      return { length: match.length, filters: toFilters(match, words) };
    };

  const readName = createReader(matchName);

  /** Before another make's name or an adjective, "جيب" is any 4×4. */
  const readAnyJeep: Reader<CarFilters> = (words, soFar) => {
    if (words[0]?.key !== 'جيب') return undefined;
    const rest = words.slice(1);
    const makes = readName(rest, soFar)?.filters?.makes;
    const isGeneric = makes ? !makes.includes('Jeep') : jeepAdjectives.at(rest);
    return isGeneric ? { length: 1, filters: { bodyTypes: ['suv'] } } : undefined;
  };

  return {
    exact: [readAnyJeep, readName],
    readMisspeltName: createReader(matchMisspeltName),
  };
}
