import { adTitle } from '@sikka/contract/adTitle';
import type { AdRow } from '../ads/adRow';
import type { Catalogue } from '../catalogue/catalogue';

export type TitleFields = Pick<AdRow, 'makeName' | 'modelName' | 'variantName' | 'year'>;

export function buildCarTitle(catalogue: Catalogue, fields: TitleFields) {
  const car = { kind: 'car' as const, year: fields.year, ...catalogue.getTitleNames(fields) };
  return { en: adTitle(car, 'en'), ar: adTitle(car, 'ar') };
}
