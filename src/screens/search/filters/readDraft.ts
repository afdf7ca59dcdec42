import { modelYear, problemsByField } from '@sikka/contract/fields';
import { carFilters, plateFilters, type Search } from '@sikka/contract/filters';
import { withFilters, withoutFilters, type AnyFilters } from '@sikka/contract/searchEdits';

const schemas = {
  // The server takes any bound, but someone who types 19 for a year has not finished.
  car: carFilters.extend({ yearFrom: modelYear.optional(), yearTo: modelYear.optional() }),
  plate: plateFilters,
};

/** Sorts filters as they were typed into a valid search and the problem with each field left out. */
export function readDraft(draft: Search) {
  const schema = schemas[draft.kind];
  const { error } = schema.safeParse(draft.filters);
  const problems = error ? problemsByField(error) : {};
  const wrong = Object.keys(problems).map(path => path.replace(/\..*/, ''));
  const filters: AnyFilters = schema.parse(withoutFilters(draft, wrong).filters);

  for (const range of ['price', 'year', 'power'] as const) {
    const { [`${range}From` as const]: from = 0, [`${range}To` as const]: to = Infinity } = filters;
    if (from > to) problems[`${range}To`] = `${range}Backwards`;
  }
  return { search: withFilters({ kind: draft.kind, filters }), problems };
}
