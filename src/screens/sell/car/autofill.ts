import type { AdValues } from '@sikka/contract/adValues';
import { coversYear, type Make, type Trim } from '@sikka/contract/catalogue';
import { modelYear } from '@sikka/contract/fields';
import type { VinLookup } from '@sikka/contract/vin';

/** The form, and the sources that filled it in. A value that differs from its source is the seller's. */
export interface AutofillState {
  values: AdValues;
  lookup: VinLookup;
  trim?: Trim;
}

export type ModelNames = Pick<AdValues, 'makeName' | 'modelName'>;

const SPEC_FIELDS = ['bodyType', 'fuel', 'transmission', 'engineL'] as const;

const isEdited = (value: unknown, suggestion: unknown) =>
  !['', String(suggestion)].includes(String(value ?? '').trim());

const replaceSuggestion = <Value>(value: Value, previous: unknown, next: Value) =>
  isEdited(value, previous) ? value : (next ?? null);

export const isSameModel = (first: ModelNames, second: ModelNames) =>
  first.makeName === second.makeName && first.modelName === second.modelName;

/** Without `trim`, clears the selected one. */
export const selectTrim = (state: AutofillState, trim?: Trim): AutofillState => ({
  ...state,
  trim,
  values: {
    ...state.values,
    generationId: trim?.generation.id ?? null,
    trimId: trim?.id ?? null,
    trimName: trim?.name ?? null,
  },
});

export const selectModel = (state: AutofillState, names: ModelNames) =>
  isSameModel(state.values, names)
    ? state
    : selectTrim({ ...state, values: { ...state.values, ...names } });

/** Clears the selected trim, and keeps a trim name that was typed. */
function unlinkTrim(state: AutofillState): AutofillState {
  const { trimId, trimName } = state.values;
  const cleared = selectTrim(state);
  return trimId ? cleared : { ...cleared, values: { ...cleared.values, trimName } };
}

/** Clears a trim that was not sold in the form's year. */
export function applyYear(state: AutofillState) {
  const year = modelYear.safeParse(state.values.year).data;
  return year && state.trim && !coversYear(state.trim.generation, year) ? unlinkTrim(state) : state;
}

/** A candidate that the seller selected counts as the VIN's model. */
const mergeSelectedCandidate = (lookup: VinLookup, values: AdValues) => ({
  ...lookup,
  ...lookup.candidates?.find(candidate => isSameModel(candidate, values)),
});

/** Never pairs a make with another make's model. */
function replaceModel(values: AdValues, previous: VinLookup, next: VinLookup): ModelNames {
  const makeName = replaceSuggestion(values.makeName, previous.makeName, next.makeName);
  const isMakeFromVin = makeName === next.makeName;
  const keepsModel =
    isEdited(values.modelName, previous.modelName) && (!makeName || makeName === values.makeName);
  if (keepsModel) return { makeName: values.makeName, modelName: values.modelName };
  return { makeName, modelName: isMakeFromVin ? (next.modelName ?? null) : null };
}

/** Replaces the names and year of the previous lookup, and a trim that no longer fits. */
export function applyLookup(state: AutofillState, lookup: VinLookup) {
  const previous = mergeSelectedCandidate(state.lookup, state.values);
  const next = mergeSelectedCandidate(lookup, state.values);
  const names = replaceModel(state.values, previous, next);
  const { values, trim } = isSameModel(state.values, names) ? state : unlinkTrim(state);

  const decodedTrimName = isSameModel(names, next) ? next.trimName : null;
  const trimName = values.trimId
    ? values.trimName
    : replaceSuggestion(values.trimName, previous.trimName, decodedTrimName);
  const year = replaceSuggestion(values.year, previous.year, next.year);
  return applyYear({ lookup, trim, values: { ...values, ...names, trimName, year } });
}

export function findMakeAndModel(makes: Make[], { makeName, modelName }: ModelNames) {
  const make = makes.find(({ name }) => name === makeName);
  return { make, model: make?.models.find(({ name }) => name === modelName) };
}

function suggestSpecs(makes: Make[], { values, lookup, trim }: AutofillState) {
  const decoded = isSameModel(values, lookup) ? lookup : {};
  // A trim's name may cover several bodies, which the VIN tells apart.
  const bodyType =
    decoded.bodyType ?? trim?.bodyType ?? findMakeAndModel(makes, values).model?.bodyType;
  return { ...decoded, ...trim, bodyType };
}

/** The form values to set when the state changes, including the specs that follow from it. */
export function getFormChanges(
  makes: Make[],
  previous: AutofillState,
  next: AutofillState,
): AdValues {
  const previousSpecs = suggestSpecs(makes, previous);
  const nextSpecs = suggestSpecs(makes, next);
  const specs = SPEC_FIELDS.map(name => [
    name,
    replaceSuggestion(next.values[name], previousSpecs[name], nextSpecs[name]),
  ]);
  const entries = Object.entries({ ...next.values, ...Object.fromEntries(specs) });
  return Object.fromEntries(
    entries.filter(([name, value]) => value !== previous.values[name as keyof AdValues]),
  );
}
