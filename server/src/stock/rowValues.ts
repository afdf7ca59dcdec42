import { filterFields } from '@sikka/contract/merge';
import { isApplicable, listSpecNames } from '@sikka/contract/specs';
import type { StockAd } from '@sikka/contract/stock';
import type { VinSpecs } from '@sikka/contract/vin';
import type { AdRow } from '../ads/adRow';
import type { Catalogue } from '../catalogue/catalogue';
import { buildCarTitle } from './carTitle';
import { areNamesDifferent } from './ownCars';

const NAME_FIELDS = ['makeName', 'modelName', 'trimName'] as const;

const pickNames = (ad: StockAd, existingAd?: AdRow) => ({
  makeName: ad.makeName ?? existingAd?.makeName ?? null,
  modelName: ad.modelName ?? existingAd?.modelName ?? null,
  trimName: ad.trimName ?? existingAd?.trimName ?? null,
});

/** Applies the catalogue's spelling, as saving would, so that "TOYOTA" is not seen as a change. */
export function normalizeNames(catalogue: Catalogue, ad: StockAd, existingAd?: AdRow): StockAd {
  const stated = pickNames(ad, existingAd);
  const names = catalogue.normalizeNames(stated);
  const changedFields = NAME_FIELDS.filter(field => names[field] !== stated[field]);
  return { ...ad, ...Object.fromEntries(changedFields.map(field => [field, names[field]])) };
}

/**
 * Omits the specs that the car cannot have, and the catalogue specs that `existingAd` already has,
 * so that importing an export does not turn derived values into stated ones.
 */
export function omitRedundantSpecs(ad: StockAd, existingAd?: AdRow): StockAd {
  const car = { ...existingAd, ...ad };
  const omittedNames: string[] = listSpecNames(
    spec =>
      !isApplicable(spec, car) ||
      (spec.group === 'catalogue' && car[spec.name] === existingAd?.[spec.name]),
  );
  return { ...filterFields(ad, name => !omittedNames.includes(name)), kind: 'car' };
}

/** The decoded specs that do not contradict the sheet, so that a row never mixes two cars. */
export function selectCompatibleSpecs(ad: StockAd, specs: VinSpecs): VinSpecs {
  if (areNamesDifferent(ad.makeName, specs.makeName)) return {};
  if (areNamesDifferent(ad.modelName, specs.modelName)) {
    return { makeName: specs.makeName, year: specs.year };
  }
  return specs;
}

export function buildRowTitle(
  catalogue: Catalogue,
  ad: StockAd & Partial<Pick<AdRow, 'generationId' | 'trimId'>>,
) {
  const { year = null, generationId = null, trimId = null } = ad;
  const names = catalogue.identify({ year, generationId, trimId, ...pickNames(ad) });
  return buildCarTitle(catalogue, { year, ...names });
}
