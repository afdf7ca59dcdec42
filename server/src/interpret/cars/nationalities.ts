import { choicesOf } from '@sikka/contract/vocabulary';
import { phraseList, phraseTable } from '../../language/phrasebook';
import type { Word } from '../../language/words';
import { negateChoices } from '../denials';
import { mergeFilters, type Reader } from '../reader';
import { countries } from './countries';
import type { CarDraft } from './draft';

const adjectives = phraseTable(
  Object.fromEntries(
    Object.entries(countries).map(([name, country]) => [name, country.adjectives]),
  ),
);
const specNouns = phraseList(
  'spec, specs, specification, specifications, import, imports, imported',
  'وارد, مواصفات',
);
const carNouns = phraseList(
  'car, cars, brand, brands, make, makes, made, muscle',
  'سيارة, سيارات, موتر, مواتر, ماركة, ماركات, صناعة',
);
const importWords = phraseList('import, imports, imported', 'وارد, واردة, مستورد, مستوردة');

export const IMPORTED_SPECS = choicesOf('regionalSpecs').filter(specs => specs !== 'gcc');

const listCountries = (names: string[]) => names.flatMap(name => countries[name] ?? []);
const listSpecs = (names: string[]) =>
  listCountries(names).map(country => country.regionalSpecs ?? 'european');

/** "Japanese". Beside a noun, as in "Japanese specs" or "وارد ياباني", it is the regional specs. */
export const readNationality: Reader<CarDraft> = (words, { earlier }) => {
  const found = adjectives.at(words);
  if (!found) return undefined;
  const { length, meanings } = found;
  const neighbour = /^[a-z]/.test(found.key) ? words[length] : earlier.at(-1);
  const isSpecs = specNouns.has(neighbour?.key ?? '');
  const hasNounAfter =
    neighbour && neighbour === words[length] && (isSpecs || carNouns.has(neighbour.key));
  return {
    length: hasNounAfter ? length + 1 : length,
    filters: isSpecs ? { regionalSpecs: listSpecs(meanings) } : { nationalities: meanings },
  };
};

/** "Imported" is any specs but GCC. Before an origin, as in "وارد امريكا", it adds nothing. */
export const createImportReader =
  (readOrigin: Reader<CarDraft>): Reader<CarDraft> =>
  (words, { filters }) => {
    const noun = words.slice(0, 1);
    const isImport = !!importWords.at(noun);
    if (!isImport && !specNouns.at(noun)) return undefined;
    const origin = readOrigin(words.slice(1), { filters, earlier: noun });
    if (origin?.filters?.regionalSpecs) return { ...origin, length: origin.length + 1 };
    return isImport
      ? { length: 1, filters: { defaults: [{ regionalSpecs: IMPORTED_SPECS }] } }
      : undefined;
  };

/** A nationality describes the make in "Japanese SUV", and the regional specs in "Camry American". */
export function resolveNationalities(draft: CarDraft, words: Word[]) {
  const { nationalities, deniedNationalities = [], ...others } = draft;
  const hasCarNoun = () => words.some(word => carNouns.has(word.key));
  let result: CarDraft = others;

  if (nationalities) {
    const meansSpecs =
      draft.makes ||
      words.length === 1 ||
      (draft.regionalSpecs && !draft.bodyTypes && !hasCarNoun());
    const makes = listCountries(nationalities).flatMap(country => country.makes);
    result = mergeFilters(
      result,
      meansSpecs ? { regionalSpecs: listSpecs(nationalities) } : { makes: [...new Set(makes)] },
    );
  }
  for (const name of deniedNationalities) {
    // Buyers who rule out "American" mean imports, unless they say "American cars".
    const meansSpecs = draft.makes || (name === 'usa' && !hasCarNoun());
    const excludedMakes = listCountries([name]).flatMap(each => [...each.makes, ...each.rareMakes]);
    const deniedSpecs = meansSpecs && negateChoices({ regionalSpecs: listSpecs([name]) });
    result = mergeFilters<CarDraft>(result, deniedSpecs || { excludedMakes });
  }
  return result;
}
