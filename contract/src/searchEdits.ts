import type { Make } from './catalogue';
import type { CarFilters, PlateFilters, Search } from './filters';
import { plateCodeProblem } from './plates';
import { foldText } from './text';

/** Either kind's filters, for code that serves both. */
export type AnyFilters = CarFilters & PlateFilters;
export type FilterName = keyof AnyFilters;
export type ListFilter = {
  [Name in FilterName]: NonNullable<AnyFilters[Name]> extends unknown[] ? Name : never;
}[FilterName];
export type FilterValue = string | number;
export type FilterChanges = Partial<Record<FilterName, FilterValue | FilterValue[]>>;

const isSet = (value: FilterChanges[FilterName]) => typeof value === 'number' || !!value?.length;

/** The search with some filters changed, and without those that filter nothing. */
export function withFilters({ kind, filters }: Search, changes: FilterChanges = {}) {
  const entries = Object.entries({ ...filters, ...changes }).filter(([, value]) => isSet(value));
  return { kind, filters: Object.fromEntries(entries) } as Search;
}

export const withoutFilters = (search: Search, names: string[]) =>
  withFilters(search, Object.fromEntries(names.map(name => [name, undefined])));

export const hasFilters = ({ filters }: Search) => Object.values(filters).some(isSet);

/** Equal for searches that differ only in the order or the spelling of what they ask for. */
export function searchKey(search: Search) {
  const filters = Object.entries(withFilters(search).filters).map(([name, value]) => [
    name,
    ...new Set([value].flat().map(String).map(foldText).sort()),
  ]);
  return JSON.stringify([search.kind, filters.sort()]);
}

/** The catalogue's models of the chosen makes, or of every make where none is chosen. */
export const modelsWithin = ({ makes = [] }: AnyFilters, catalogue: Make[]) =>
  catalogue.filter(make => !makes.length || makes.includes(make.name)).flatMap(make => make.models);

export const chosenModels = (filters: AnyFilters, catalogue: Make[]) =>
  modelsWithin(filters, catalogue).filter(model => filters.models?.includes(model.name));

export const generationsWithin = (filters: AnyFilters, catalogue: Make[]) =>
  chosenModels(filters, catalogue).flatMap(model => model.generations);

export const listVariants = (filters: AnyFilters, catalogue: Make[]) =>
  chosenModels(filters, catalogue).flatMap(model => model.variants);

/** A model goes with its make, a generation or variant with its model, and a code with its emirate. */
function dependantsLeft(
  changed: ListFilter,
  filters: AnyFilters,
  catalogue: Make[],
): FilterChanges {
  const { makes, emirates, codes, generations, variants } = filters;
  if (changed === 'emirates' && emirates) {
    const isIssued = (code: string) => emirates.some(emirate => !plateCodeProblem(emirate, code));
    return { codes: codes?.filter(isIssued) };
  }
  if (changed === 'models') {
    const offered = generationsWithin(filters, catalogue);
    const variantNames = listVariants(filters, catalogue).map(variant => variant.name);
    return {
      generations: generations?.filter(id => offered.some(entry => entry.id === id)),
      variants: variants?.filter(name => variantNames.includes(name)),
    };
  }
  if (changed !== 'makes') return {};
  const offered = makes ? modelsWithin(filters, catalogue) : [];
  const models = filters.models?.filter(name => offered.some(model => model.name === name));
  return { models, ...dependantsLeft('models', { ...filters, models }, catalogue) };
}

/** Adds a value to a filter, or takes it out if it is there. */
export function toggled(search: Search, name: ListFilter, value: FilterValue, catalogue: Make[]) {
  const filters: AnyFilters = search.filters;
  const chosen: FilterValue[] = filters[name] ?? [];
  const next = withFilters(search, {
    [name]: chosen.includes(value) ? chosen.filter(other => other !== value) : [...chosen, value],
  });
  return withFilters(next, dependantsLeft(name, next.filters, catalogue));
}
