import type { Trim } from '@sikka/contract/catalogue';
import type { CatalogueSpecs } from '@sikka/contract/catalogueSpecs';
import { catalogueSpecNames } from '@sikka/contract/specs';

const findSharedValue = <Value>(values: Value[]) =>
  new Set(values).size === 1 ? (values[0] ?? null) : null;

/** The value that all `trims` have for each of `fields`. Null where they differ or one is unknown. */
export const findSharedValues = <Field extends keyof Trim>(trims: Trim[], fields: Field[]) =>
  Object.fromEntries(
    fields.map(field => [field, findSharedValue(trims.map(trim => trim[field]))]),
  ) as { [Name in Field]: Trim[Name] | null };

/** The specs of a car that is known to be one of `trims`. */
export function deriveSpecs(trims: Trim[]): CatalogueSpecs {
  const seconds = findSharedValue(
    trims.map(trim => trim.accel0to100s ?? trim.accel0to100sEstimate),
  );
  const isPublished = trims.every(trim => trim.accel0to100s !== null);
  return {
    ...findSharedValues(trims, catalogueSpecNames),
    equipment: (trims[0]?.equipment ?? []).filter(key =>
      trims.every(trim => trim.equipment.includes(key)),
    ),
    accel0to100s: isPublished ? seconds : null,
    accel0to100sEstimate: isPublished ? null : seconds,
  };
}
