import { pickSpecProperty } from '@sikka/contract/specs';
import { columnFields, type ColumnField } from '@sikka/contract/stock';
import { foldName } from '@sikka/contract/text';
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
  stockNumber: {
    en: 'Stock no, stock, stock ID, stock code, stock ref, stk, stk no, ref, ref no, reference, reference no, reference number, SKU, ID, vehicle ID, car ID',
    ar: 'رقم المخزون, رقم الستوك, الرقم المرجعي, المرجع, الكود, كود السيارة',
  },
  makeName: {
    en: 'Make, brand, manufacturer, car make, vehicle make, company',
    ar: 'الماركة, ماركة, الشركة المصنعة, الصانع, العلامة التجارية, الشركة',
  },
  modelName: { en: 'Model, car model, vehicle model', ar: 'الطراز, طراز, الموديل, موديل' },
  trimName: { en: 'Trim, trim level, variant, grade, version, motors trim', ar: 'الفئة, فئة' },
  year: {
    en: 'Year, model year, year model, year of manufacture, mfg year, yr',
    ar: 'سنة الصنع, السنة, سنة, سنة الموديل, العام',
  },
  priceAed: {
    en: 'Price (AED), price, price in AED, price (Dhs), AED, asking, asking price, asking price (AED), selling price, selling price (AED), sale price, sale price (AED)',
    ar: 'السعر (درهم), السعر, سعر, السعر بالدرهم, السعر (د.إ), سعر البيع, السعر المطلوب, المطلوب',
  },
  mileageKm: {
    en: 'Mileage (km), mileage, mileage (kms), mileage in km, milage, km, kms, kilometres, kilometers, odometer, odometer (km), odo, miles, mileage (miles), mileage (mi), odometer (miles), mileage.value',
    ar: 'الممشى (كم), الممشى, ممشى, الكيلومترات, كيلومترات, الكيلومتر, كم, العداد, عداد المسافات, المسافة, المسافة المقطوعة, الممشى (ميل), الأميال',
  },
  ...pickSpecProperty('headings'),
  city: {
    en: 'City, emirate, location, address.city, address, dealership address, branch',
    ar: 'المدينة, مدينة, الإمارة, الموقع, الفرع',
  },
  description: { en: 'Description, ad text, details', ar: 'الوصف, وصف, التفاصيل' },
  title: {
    en: 'Car, vehicle, car name, vehicle name, make/model, make and model',
    ar: 'السيارة, المركبة, اسم السيارة, نوع السيارة, النوع',
  },
  status: {
    en: 'Status, stock status, sale status, availability, available, sold',
    ar: 'الحالة, حالة البيع, التوفر, مباع, مباعة',
  },
  mileageUnit: { en: 'Mileage unit, odometer unit', ar: 'وحدة الممشى' },
  currency: { en: 'Currency', ar: 'العملة' },
  adId: { en: 'Sikka ID', ar: 'معرّف سكة' },
};

const AMBIGUOUS_HEADINGS = commaList(
  'ID, vehicle ID, car ID, ref, reference, stock, company, address, branch',
  'الشركة, الفرع',
);

/** A bilingual system exports headings such as `make_en` and `make_ar`. */
const listBilingualHeadings = (field: ColumnField) =>
  commaList(field, HEADINGS[field].en).flatMap(name => [`${name} en`, `${name} ar`]);

/** These count only if no other column has their field. */
export const fallbackHeadings = new Set(
  [...AMBIGUOUS_HEADINGS, ...columnFields.flatMap(listBilingualHeadings)].map(foldName),
);

export const headingAliases = Object.fromEntries(
  columnFields.map(field => [
    field,
    [...commaList(HEADINGS[field].en, HEADINGS[field].ar), ...listBilingualHeadings(field)],
  ]),
) as Record<ColumnField, string[]>;

export const getExportHeading = (field: ColumnField, language: Language) =>
  commaList(HEADINGS[field][language])[0] ?? field;
