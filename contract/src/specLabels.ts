import { carSpecs, type SpecName } from './specs';
import type { Language } from './vocabulary';

const getSpecLabels = (language: Language) =>
  Object.fromEntries(carSpecs.map(({ name, label }) => [name, label[language]])) as Record<
    SpecName,
    string
  >;

/** The labels of an ad's fields, for the app and the share page. */
export const specLabels = {
  en: {
    ...getSpecLabels('en'),
    vin: 'VIN',
    stockNumber: 'Stock number',
    makeName: 'Make',
    modelName: 'Model',
    generation: 'Generation',
    trimName: 'Trim',
    year: 'Year',
    priceAed: 'Price',
    priceRating: 'Price rating',
    minOfferAed: 'Lowest offer',
    hasLoan: 'Bank loan',
    noLoan: 'No loan',
    loanOutstanding: 'Outstanding',
    mileageKm: 'Mileage',
    acceleration: '0–100 km/h',
    catalogueNote: 'From our catalogue for this model. Confirm with the seller.',
    city: 'City',
    sellerType: 'Seller type',
    licence: 'Trade licence',
    description: 'Description',
    emirate: 'Emirate',
    code: 'Code',
    number: 'Number',
    digitCount: 'Digits',
    platePattern: 'Pattern',
    plateType: 'Plate type',
    notStated: 'Not stated',
    noCode: 'No code',
  },
  ar: {
    ...getSpecLabels('ar'),
    vin: 'رقم الهيكل',
    stockNumber: 'رقم المخزون',
    makeName: 'الماركة',
    modelName: 'الطراز',
    generation: 'الجيل',
    trimName: 'الفئة',
    year: 'سنة الصنع',
    priceAed: 'السعر',
    priceRating: 'تقييم السعر',
    minOfferAed: 'أقل عرض مقبول',
    hasLoan: 'الرهن البنكي',
    noLoan: 'غير مرهونة',
    loanOutstanding: 'مرهونة',
    mileageKm: 'الممشى',
    acceleration: 'التسارع إلى 100',
    catalogueNote: 'من دليلنا لهذا الطراز. تأكد منها لدى البائع.',
    city: 'المدينة',
    sellerType: 'نوع البائع',
    licence: 'الرخصة التجارية',
    description: 'الوصف',
    emirate: 'الإمارة',
    code: 'الرمز',
    number: 'الرقم',
    digitCount: 'عدد الأرقام',
    platePattern: 'النمط',
    plateType: 'نوع اللوحة',
    notStated: 'غير محدد',
    noCode: 'بدون رمز',
  },
};

export function getLoanLabel(hasLoan: boolean | null, language: Language) {
  const labels = specLabels[language];
  if (hasLoan === null) return labels.notStated;
  return hasLoan ? labels.loanOutstanding : labels.noLoan;
}
