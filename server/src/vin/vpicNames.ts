import type { VinSpecs } from '@sikka/contract/vin';
import type { Catalogue } from '../catalogue/catalogue';
import { agreed, valuesOf, type Fact } from './vpic';

/** Words in vPIC's model names that are neither a model nor a trim, as in "Ariya MPV". */
const MODEL_NOISE = /^New (?=Range Rover)| (Sedan|Hatchback|MPV)$|^GMT-400$/g;
/** One trim's name, and not a list such as "L/LE" or "SE, SXT", or a description. */
const ONE_TRIM = /^(?!all |.* (or|and) )([\w .-]{1,30}|R\/T)$/i;
const WEIGHT_CLASS = /^\d500$/;

function findTrimName(catalogue: Catalogue, makeName: string, facts: Fact[]) {
  const series = valuesOf(facts, 'series');
  // vPIC files a badge such as 528i or S550 under the model, the series or the trim.
  const badges = series.filter(
    name => catalogue.resolveName(`${makeName} ${name}`, { correctsSpelling: false }).variant,
  );
  const trim = agreed(badges.length > 0 ? badges : valuesOf(facts, 'trim'));
  const parts = [agreed(series)?.match(WEIGHT_CLASS)?.[0], trim?.match(ONE_TRIM)?.[0]];
  return [...new Set(parts)].filter(Boolean).join(' ') || null;
}

/** vPIC's make, model and trim, normalized as a seller's would be. */
export function resolveVpicNames(catalogue: Catalogue, facts: Fact[]): VinSpecs {
  const makeName = agreed(facts.flatMap(fact => fact.makeName ?? []))?.trim();
  if (!makeName) return {};
  const modelNames = [...new Set(valuesOf(facts, 'model'))].flatMap(names =>
    names.replace(MODEL_NOISE, '').split(/ ?[/,] ?/),
  );

  const trimName = findTrimName(catalogue, makeName, facts);
  const cars = modelNames.map(modelName =>
    catalogue.normalizeNames({ makeName, modelName, trimName }),
  );
  return {
    makeName: agreed(cars.map(car => car.makeName)) ?? undefined,
    modelName: agreed(cars.map(car => car.modelName)) || undefined,
    trimName: agreed(cars.map(car => car.trimName)) ?? undefined,
  };
}
