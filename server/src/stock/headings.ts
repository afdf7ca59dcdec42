import { pickSpecProperty } from '@sikka/contract/specs';
import { columnFields, type ColumnField } from '@sikka/contract/stock';
import type { Language, Localised } from '@sikka/contract/vocabulary';
import { commaList } from '../language/phrasebook';

/**
 * Comma-separated aliases. An export uses the first. "Notes", "Remarks" and "Cost" are absent on
 * purpose: they often hold private text, which an update would publish.
 */
const HEADINGS: Record<ColumnField, Localised> = {
  vin: {
    en: 'VIN, VIN no, VIN number, chassis, chassis no, chassis number, chasis, chasis no, VIN/chassis, chassis/VIN',
    ar: 'رقم الهيكل, رقم الشاصي, الشاصي, شاصي, رقم الشاسيه, الشاسيه, رقم الشاسي, رقم القاعدة',
  },
  makeName: {
    en: 'Make, brand, manufacturer, car make, vehicle make',
    ar: 'الماركة, ماركة, الشركة المصنعة, الصانع, العلامة التجارية',
  },
  modelName: { en: 'Model, car model, vehicle model', ar: 'الطراز, طراز, الموديل, موديل' },
  trimName: { en: 'Trim, trim level, variant, grade, version', ar: 'الفئة, فئة' },
  year: {
    en: 'Year, model year, year model, year of manufacture, mfg year, yr',
    ar: 'سنة الصنع, السنة, سنة, سنة الموديل, العام',
  },
  priceAed: {
    en: 'Price (AED), price, price in AED, price (Dhs), AED, asking, asking price, asking price (AED), selling price, selling price (AED), sale price, sale price (AED)',
    ar: 'السعر (درهم), السعر, سعر, السعر بالدرهم, السعر (د.إ), سعر البيع, السعر المطلوب, المطلوب',
  },
  mileageKm: {
    en: 'Mileage (km), mileage, mileage (kms), mileage in km, milage, km, kms, kilometres, kilometers, odometer, odometer (km), odo, miles, mileage (miles), mileage (mi), odometer (miles)',
    ar: 'الممشى (كم), الممشى, ممشى, الكيلومترات, كيلومترات, الكيلومتر, كم, العداد, عداد المسافات, المسافة, المسافة المقطوعة, الممشى (ميل), الأميال',
  },
  ...pickSpecProperty('headings'),
  city: { en: 'City, emirate, location', ar: 'المدينة, مدينة, الإمارة, الموقع' },
  description: { en: 'Description, ad text, details', ar: 'الوصف, وصف, التفاصيل' },
  title: {
    en: 'Car, vehicle, car name, vehicle name, make/model, make and model',
    ar: 'السيارة, المركبة, اسم السيارة, نوع السيارة, النوع',
  },
  adId: { en: 'Sikka ID', ar: 'معرّف سكة' },
};

export const headingAliases = Object.fromEntries(
  columnFields.map(field => [field, commaList(HEADINGS[field].en, HEADINGS[field].ar)]),
) as Record<ColumnField, string[]>;

export const getExportHeading = (field: ColumnField, language: Language) =>
  commaList(HEADINGS[field][language])[0] ?? field;
