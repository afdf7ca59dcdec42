import type { VinSpecs } from '@sikka/contract/vin';
import type { Catalogue } from '../catalogue/catalogue';

/** Fills the blanks of `specs` with what every catalogue trim of its model and year shares. */
export function addSharedSpecs(catalogue: Catalogue, specs: VinSpecs): VinSpecs {
  const { makeName, modelName, year } = specs;
  // The engine size is left out, because an import often has an engine that the catalogue lacks.
  const shared = catalogue.findSharedValues({ makeName, modelName, year }, [
    'bodyType',
    'fuel',
    'transmission',
  ]);
  return {
    ...specs,
    bodyType: specs.bodyType ?? shared.bodyType ?? undefined,
    fuel: specs.fuel ?? shared.fuel ?? undefined,
    transmission: shared.transmission ?? undefined,
  };
}
