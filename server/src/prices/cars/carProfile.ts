import { coversYear, type Model } from '@sikka/contract/catalogue';
import { mean } from 'd3-array';
import {
  getImportScore,
  getLogMileage,
  getMarketEffect,
  type MarketEffects,
} from './marketEffects';
import type { CarAttributes } from './segments';

/** A car in the terms by which it is compared with others of its model. */
export type CarProfile = ReturnType<typeof createCarProfile>;

/**
 * Counts generations from the newest. A car of a changeover year that states no generation is
 * halfway between two.
 */
function getGenerationIndex({ generationId, year }: CarAttributes, model: Model | undefined) {
  const generations = model?.generations ?? [];
  const statedIndex = generations.findIndex(({ id }) => id === generationId);
  if (statedIndex >= 0) return statedIndex;
  const meanIndex = mean(generations, (generation, index) =>
    coversYear(generation, year) ? index : undefined,
  );
  return meanIndex ?? generations.filter(({ yearFrom }) => yearFrom > year).length;
}

/** `model` is undefined for a model that the catalogue lacks. */
export function createCarProfile(
  car: CarAttributes,
  model: Model | undefined,
  marketEffects: MarketEffects,
) {
  const variant = model?.variants.find(({ name }) => name === car.variantName);
  const familyName = variant ? (variant.parents[0] ?? variant.name) : null;
  return {
    year: car.year,
    logMileage: getLogMileage(car),
    importScore: getImportScore(car),
    generationIndex: getGenerationIndex(car, model),
    /** The broadest name of the variant: C 63, for a C 63 S. */
    familyName,
    /** The same, unless the variant is only an equipment grade. */
    badgeName: variant?.kind === 'grade' ? null : familyName,
    variantKey: car.variantName ?? car.trimKey,
    trimKey: car.trimKey,
    marketEffect: getMarketEffect(car, marketEffects),
  };
}
