import { isChoiceField, stockFields } from '@sikka/contract/stock';
import { labelOf } from '@sikka/contract/vocabulary';
import Papa from 'papaparse';
import writeWorkbook from 'write-excel-file/node';
import { generateCars } from '../../dev/stock/generateCars';
import { serverForFile } from '../support/server';
import { importSheet, listStoredCars } from '../support/stock';

const server = await serverForFile();
const cars = generateCars(150, 'formats');

const HEADINGS = {
  en: 'VIN,Stock no,Make,Model,Trim,Year,Price,Mileage,Body,Fuel,Transmission,Engine,Colour,Cylinders,HP,Seats,Drive,Specs,Accidents,Service history,Warranty,City,Description',
  ar: 'رقم الشاصي,رقم المخزون,الماركة,الطراز,الفئة,الموديل,السعر,الممشى,الشكل,الوقود,القير,المحرك,اللون,سلندر,القوة,المقاعد,الدفع,المواصفات,الحوادث,الصيانة,الضمان,المدينة,الوصف',
};

function buildTable({ language = 'en', formatters = {} } = {}) {
  const formatCell = (field, value) =>
    isChoiceField(field) ? labelOf(field, value, language) : (formatters[field]?.(value) ?? value);
  const rows = cars.map(car => stockFields.map(field => formatCell(field, car[field])));
  return [HEADINGS[language].split(','), ...rows];
}

const toCsv = (table, delimiter = ',') => Papa.unparse(table, { delimiter });
const toXlsx = table => writeWorkbook(table).toBuffer();
const toThousands = value => `${value / 1000}k`;
const toArabicDigits = options => value => value.toLocaleString('ar-u-nu-arab', options);
const addTitle = table => [['Al Waha Motors, Dubai'], ['Stock list'], [], ...table];
const addEmptyRows = table => table.flatMap(row => [row, [], row.map(() => '')]);

const english = buildTable();
const arabic = buildTable({
  language: 'ar',
  formatters: { makeName: name => server.catalogue.findMake(name).nameAr },
});
const inThousands = buildTable({ formatters: { priceAed: toThousands, mileageKm: toThousands } });
const withUnits = buildTable({
  formatters: {
    priceAed: value => `AED ${value.toLocaleString('en')}`,
    mileageKm: value => `${value.toLocaleString('en')} km`,
    engineL: value => `${value}L`,
    cylinders: value => `V${value}`,
    powerHp: value => `${value} HP`,
    seats: value => `${value}-seater`,
  },
});
const inArabicDigits = buildTable({
  formatters: {
    year: toArabicDigits({ useGrouping: false }),
    priceAed: toArabicDigits(),
    mileageKm: toArabicDigits(),
    engineL: toArabicDigits(),
  },
});

test.each([
  ['comma-separated UTF-8', () => toCsv(english)],
  ['XLSX', () => toXlsx(english)],
  ['Arabic headings and values', () => toCsv(arabic)],
  ['Arabic XLSX', () => toXlsx(arabic)],
  ['reversed columns', () => toCsv(english.map(row => row.toReversed()))],
  ['upper-case headings', () => toCsv(english.with(0, HEADINGS.en.toUpperCase().split(',')))],
  ['semicolons', () => toCsv(english, ';')],
  ['tabs', () => toCsv(english, '\t')],
  ['UTF-8 with a byte order mark', () => `\uFEFF${toCsv(arabic)}`],
  ['UTF-16 with tabs', () => Buffer.from(`\uFEFF${toCsv(arabic, '\t')}`, 'utf16le')],
  ['a title above the header', () => toCsv(addTitle(english), ';')],
  ['empty rows', () => toCsv(addEmptyRows(english))],
  ['XLSX with a title and empty rows', () => toXlsx(addTitle(addEmptyRows(english)))],
  ['"85k"', () => toCsv(inThousands)],
  ['"AED 85,000"', () => toCsv(withUnits)],
  ['Arabic digits', () => toCsv(inArabicDigits)],
])('a 150-row sheet gives the same drafts: %s', async (_, buildFile) => {
  const seller = server.member();
  await importSheet(seller, await buildFile());
  expect(listStoredCars(server, seller)).toEqual(cars.map(car => ({ ...car, status: 'draft' })));
});
