import type { CarFilters } from '@sikka/contract/filters';
import type { Catalogue } from '../../catalogue/catalogue';
import type { Word } from '../../language/words';
import { applyDeniedChoices, negateChoices } from '../denials';
import { mergeFilters } from '../reader';
import type { CarDraft } from './draft';
import { IMPORTED_SPECS, resolveNationalities } from './nationalities';

/** The opposite of one phrase. Undefined if no filter can express it, as for a model. */
export function negateDraft(draft: CarDraft): CarDraft | undefined {
  const { makes, models, nationalities, is4x4, defaults } = draft;
  if (draft.accidentHistories) return { accidentHistories: ['none'] };
  if (makes) return models ? undefined : { excludedMakes: makes };
  if (nationalities) return { deniedNationalities: nationalities };
  if (is4x4) return negateChoices({ drives: ['all'] });
  if (defaults?.[0]?.regionalSpecs === IMPORTED_SPECS) return { regionalSpecs: ['gcc'] };
  return negateChoices(draft);
}

/** "4x4" and "coupe" are body types only where the text names no car that they could describe. */
function resolveBodyWords(catalogue: Catalogue, filters: CarFilters, is4x4 = false) {
  const { makes = [], models = [], bodyTypes } = filters;
  const modelBodyTypes = makes.flatMap(make =>
    models.flatMap(model => catalogue.findModel(make, model)?.bodyType ?? []),
  );
  const fourByFour: CarFilters =
    models.length > 0 || bodyTypes ? { drives: ['all'] } : { bodyTypes: ['suv'] };
  const result = mergeFilters(filters, is4x4 ? fourByFour : {});
  if (`${bodyTypes}` !== 'coupe' || `${modelBodyTypes}` !== 'suv') return result;
  delete result.bodyTypes;
  return mergeFilters(result, { text: 'coupe' });
}

/** Settles the phrases whose meaning depends on the whole text. */
export function resolveDraft(catalogue: Catalogue, draft: CarDraft, words: Word[]) {
  const {
    sort,
    deniedChoices,
    is4x4,
    defaults = [],
    ...stated
  } = resolveNationalities(draft, words);
  const explicit = applyDeniedChoices(resolveBodyWords(catalogue, stated, is4x4), deniedChoices);
  const fallback = defaults.reduce(mergeFilters, {});
  // A model decides the body: a "family Camry" is still a sedan.
  if (explicit.models) delete fallback.bodyTypes;
  return { sort, filters: { ...fallback, ...explicit } };
}
