import type { CarCard, PlateCard } from './ads';
import { foldName } from './text';
import { labelOf, type Language } from './vocabulary';

type TitledCar = Pick<
  CarCard,
  'kind' | 'year' | 'makeName' | 'modelName' | 'makeNameAr' | 'modelNameAr'
> &
  Partial<Pick<CarCard, 'variantName' | 'variantNameAr' | 'variantIsBadge'>>;

type TitledPlate = Pick<PlateCard, 'kind' | 'emirate' | 'code' | 'number'> &
  Partial<Pick<PlateCard, 'plateType'>>;

export type TitledAd = TitledCar | TitledPlate;

const untitled = {
  car: { en: 'Untitled car', ar: 'سيارة بلا عنوان' },
  plate: { en: 'Untitled plate', ar: 'لوحة بلا عنوان' },
};

const RIGHT_TO_LEFT_MARK = '\u200F';
const LATIN_ENDING = /[a-z][^\u0621-\u064A]*$/i;

/** After a Latin name the year would join its left-to-right run, and "X5 2017" would read backwards. */
const closeLatinRun = (name: string | null) =>
  name && LATIN_ENDING.test(name) ? name + RIGHT_TO_LEFT_MARK : name;

/** "Patrol Super Safari", or "G 63" for a G-Class. */
function formatModel(car: TitledCar, language: Language) {
  const model = (language === 'ar' && car.modelNameAr) || car.modelName;
  const variant = (language === 'ar' && car.variantNameAr) || car.variantName;
  return [!car.variantIsBadge && model, variant].filter(Boolean).join(' ');
}

function titleParts(ad: TitledAd, language: Language) {
  if (ad.kind === 'plate') {
    const { emirate, plateType = 'car', code, number } = ad;
    const typeName = plateType !== 'car' && labelOf('plateType', plateType, language);
    return [emirate && labelOf('emirate', emirate, language), typeName, code, number];
  }
  // People say "Range Rover Sport", without the make.
  const omitsMake = ad.modelName?.startsWith('Range Rover') || ad.modelName === ad.makeName;
  if (language !== 'ar') return [ad.year, !omitsMake && ad.makeName, formatModel(ad, language)];
  if (!ad.makeNameAr) return [ad.makeName, formatModel(ad, 'en'), ad.year];
  return [!omitsMake && ad.makeNameAr, closeLatinRun(formatModel(ad, language)), ad.year];
}

/** "2019 Toyota Camry" or "Dubai A 777", in the reader's language. */
export const adTitle = (ad: TitledAd, language: Language) =>
  titleParts(ad, language).filter(Boolean).join(' ') || untitled[ad.kind][language];

const LONE_DISPLACEMENT = /^\d\.\d$/;

/** What the trim adds to the title: "4.0L" for a GXR 4.0. Null when the title says all of it. */
export function getSubtitleTrim({
  trimName,
  variantName,
}: Pick<CarCard, 'trimName' | 'variantName'>) {
  if (!trimName || foldName(variantName ?? '').includes(foldName(trimName))) return null;
  const variantWords = variantName?.split(' ').map(foldName) ?? [];
  const otherWords = trimName.split(' ').filter(word => !variantWords.includes(foldName(word)));
  return otherWords.join(' ').replace(LONE_DISPLACEMENT, '$&L') || null;
}
