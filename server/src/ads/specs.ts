import type { CarFields } from '@sikka/contract/adFields';
import {
  carSpecs,
  catalogueSpecNames,
  clearInapplicableSpecs,
  type CatalogueSpecName,
  type SpecValues,
} from '@sikka/contract/specs';
import type { Catalogue } from '../catalogue/catalogue';
import type { AdRow } from './adRow';

/** A row's specs as a reply has them. */
export function presentSpecs(ad: AdRow) {
  const columns = Object.fromEntries(carSpecs.map(({ name }) => [name, ad[name]]));
  return {
    ...({ ...columns, equipment: JSON.parse(ad.equipment) as unknown } as SpecValues),
    statedSpecs: JSON.parse(ad.statedSpecs) as CatalogueSpecName[],
    accel0to100s: ad.isAccelEstimated ? null : ad.accel0to100s,
    accel0to100sEstimate: ad.isAccelEstimated ? ad.accel0to100s : null,
  };
}

/**
 * Sets a car's spec columns to the seller's values, or else the catalogue's. A value in `changes`
 * becomes stated, and null returns its field to the catalogue.
 */
export function applySpecs(
  catalogue: Catalogue,
  ad: AdRow,
  changes: Partial<CarFields> = {},
): AdRow {
  const stored = presentSpecs(ad);
  const stated: Partial<SpecValues> = {};
  for (const name of catalogueSpecNames) {
    const previous = stored.statedSpecs.includes(name) ? stored[name] : null;
    const value = changes[name] === undefined ? previous : changes[name];
    if (value !== null) Object.assign(stated, { [name]: value });
  }

  const { accel0to100sEstimate, ...derived } = catalogue.deriveSpecs(clearInapplicableSpecs(ad));
  const car = clearInapplicableSpecs({ ...ad, ...derived, ...stated });
  return {
    ...car,
    equipment: JSON.stringify(car.equipment),
    statedSpecs: JSON.stringify(
      catalogueSpecNames.filter(name => name in stated && car[name] !== null),
    ),
    accel0to100s: derived.accel0to100s ?? accel0to100sEstimate,
    isAccelEstimated: accel0to100sEstimate === null ? 0 : 1,
  };
}
