import type { CarCard, PlateCard } from './ads';
import { labelOf, type Language } from './vocabulary';

export type TitledAd =
  | Pick<CarCard, 'kind' | 'year' | 'makeName' | 'modelName' | 'makeNameAr' | 'modelNameAr'>
  | Pick<PlateCard, 'kind' | 'emirate' | 'code' | 'number'>;

const untitled = {
  car: { en: 'Untitled car', ar: 'سيارة بلا عنوان' },
  plate: { en: 'Untitled plate', ar: 'لوحة بلا عنوان' },
};

function titleParts(ad: TitledAd, language: Language) {
  if (ad.kind === 'plate') {
    return [ad.emirate && labelOf('emirate', ad.emirate, language), ad.code, ad.number];
  }
  return language === 'ar'
    ? [ad.makeNameAr ?? ad.makeName, ad.modelNameAr ?? ad.modelName, ad.year]
    : [ad.year, ad.makeName, ad.modelName];
}

/** "2019 Toyota Camry" or "Dubai A 777", in the reader's language. */
export const adTitle = (ad: TitledAd, language: Language) =>
  titleParts(ad, language).filter(Boolean).join(' ') || untitled[ad.kind][language];
