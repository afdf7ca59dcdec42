import { coversYear, type Trim } from '@sikka/contract/catalogue';
import type { VinSpecs } from '@sikka/contract/vin';
import type { Catalogue } from '../catalogue/catalogue';
import type { Db } from '../core/db';
import { agreed } from './vpic';

// The engine size is left out, because an import often has an engine that the catalogue lacks.
type SharedField = 'bodyType' | 'fuel' | 'transmission';

/** Fills the blanks of `specs` with what every catalogue trim of its model and year shares. */
export function addSharedSpecs(db: Db, catalogue: Catalogue, specs: VinSpecs): VinSpecs {
  const { makeName = '', modelName = '', year } = specs;
  const generationIds = (catalogue.findModel(makeName, modelName)?.generations ?? [])
    .filter(generation => !year || coversYear(generation, year))
    .map(generation => generation.id);
  const trims = db.all<Pick<Trim, SharedField>>(
    `SELECT bodyType, fuel, transmission FROM trims
     WHERE generationId IN (SELECT value FROM json_each(?))`,
    JSON.stringify(generationIds),
  );
  const findSharedValue = <Field extends SharedField>(field: Field) =>
    agreed(trims.map(trim => trim[field])) ?? undefined;

  return {
    ...specs,
    bodyType: specs.bodyType ?? findSharedValue('bodyType'),
    fuel: specs.fuel ?? findSharedValue('fuel'),
    transmission: findSharedValue('transmission'),
  };
}
