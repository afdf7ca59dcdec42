import type { Make, Model } from '@sikka/contract/catalogue';
import type { CarFilters } from '@sikka/contract/filters';

/** The makes and models that `filters` name, which are all that a client needs to describe them. */
export function filterMakes(catalogue: Make[], filters: CarFilters) {
  const { makes = [], excludedMakes = [], models = [], generations = [] } = filters;
  const makeNames = [...makes, ...excludedMakes];
  const isNamed = (model: Model) =>
    models.includes(model.name) || model.generations.some(({ id }) => generations.includes(id));

  return catalogue
    .map(make => ({ ...make, models: make.models.filter(isNamed) }))
    .filter(make => make.models.length > 0 || makeNames.includes(make.name));
}
