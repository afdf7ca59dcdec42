import type { AdValues } from '@sikka/contract/adValues';
import type { VinSpecs } from '@sikka/contract/vin';
import type { FieldName } from '../adForm';

const isSellersOwn = (value: unknown, suggested: unknown) =>
  !['', String(suggested)].includes(String(value ?? '').trim());

/** Swaps one set of suggested values for another, leaving alone what the seller has entered. */
export const resuggest = (
  names: readonly FieldName[],
  values: AdValues,
  before: AdValues,
  after: AdValues,
): AdValues =>
  Object.fromEntries(
    names
      .filter(name => !isSellersOwn(values[name], before[name]))
      .map(name => [name, after[name] ?? null]),
  );

const NAMES = ['makeName', 'modelName', 'trimName'] as const;
const FIGURES = ['year', 'bodyType', 'fuel', 'engineL'] as const;

/** What a decode changes. It never pairs one make with a model that belongs to another. */
export function changesFromVin(values: AdValues, before: VinSpecs, after: VinSpecs) {
  const namedOtherMake =
    values.makeName !== after.makeName &&
    (isSellersOwn(values.makeName, before.makeName) ||
      isSellersOwn(values.modelName, before.modelName));
  const changes = resuggest(
    namedOtherMake ? FIGURES : [...NAMES, ...FIGURES],
    values,
    before,
    after,
  );
  const trimReplaced = 'trimName' in changes && changes.trimName !== values.trimName;
  return trimReplaced ? { ...changes, trimId: null } : changes;
}

export const hasGaps = ({ makeName, modelName, year, bodyType, fuel, engineL }: VinSpecs) =>
  ![makeName, modelName, year, bodyType, fuel, engineL ?? fuel === 'electric'].every(Boolean);
