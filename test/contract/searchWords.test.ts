import { carFilters, plateFilters } from '@sikka/contract/filters';
import { interpretEndpoints } from '@sikka/contract/interpret';
import { toggled } from '@sikka/contract/searchEdits';
import { searchLine, searchParts } from '@sikka/contract/searchWords';
import { search as strings } from '../../src/i18n/strings/search';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const catalogue = server.catalogue.makes();
const [j300] = server.catalogue.findModel('Toyota', 'Land Cruiser').generations;

const cars = filters => ({ kind: 'car', filters });
const plates = filters => ({ kind: 'plate', filters });

test.each([
  [cars({}), 'All cars', 'كل السيارات'],
  [
    cars({ makes: ['BMW'], models: ['X5', 'iX'], priceTo: 120_000 }),
    'BMW X5, iX · up to AED 120,000',
    'بي إم دبليو X5، iX · حتى 120,000 درهم',
  ],
  [
    cars({ makes: ['Toyota', 'Nissan', 'Kia'], models: ['Prado', 'Patrol'], yearFrom: 2019 }),
    'Toyota Prado, Nissan Patrol, Kia · 2019 or newer',
    'تويوتا برادو، نيسان باترول، كيا · موديل 2019 فأحدث',
  ],
  [
    cars({ makes: ['Zastava'], yearFrom: 1980, yearTo: 1980, mileageMax: 0, text: '$& a_b' }),
    'Zastava · “$& a_b” · 1980 · up to 0 km',
    'Zastava · «$& a_b» · 1980 · حتى 0 كم',
  ],
  [
    cars({ makes: ['Mercedes-Benz'], models: ['G-Class'], variants: ['G 63'] }),
    'Mercedes-Benz G 63',
    'مرسيدس بنز G 63',
  ],
  [
    cars({ seatCounts: [2, 9], cylinderCounts: [8], drives: ['all'], equipment: ['sunroof'] }),
    '2 seats, 9+ seats · 8 cylinders · 4WD / AWD · Sunroof',
    'مقعدان، 9 مقاعد فأكثر · 8 سلندر · نظام دفع رباعي · مع فتحة سقف',
  ],
  [
    cars({ monthlyMax: 2000, priceRatings: ['good'], powerFrom: 500, accelerationMax: 4.5 }),
    'Up to AED 2,000 a month · Good price · from 500 hp · 0–100 within 4.5 s',
    'حتى 2,000 درهم شهريًا · سعر جيد · من 500 حصان · التسارع إلى 100 خلال 4.5 ث',
  ],
  [cars({ excludedMakes: ['Toyota'] }), 'Not Toyota', 'باستثناء تويوتا'],
  [
    cars({ excludedMakes: ['Toyota', 'Nissan', 'Honda', 'Mazda', 'Lexus'] }),
    'Not Toyota, Nissan, Honda, Mazda, Lexus',
    'باستثناء تويوتا، نيسان، هوندا، مازدا، لكزس',
  ],
  [cars({ models: ['Patrol'], variants: ['Safari'] }), 'Patrol Safari', 'باترول سفاري'],
  [cars({ generations: ['unknown-id'] }), 'One generation', 'جيل محدد'],
  [cars({ variants: ['GTI'] }), 'GTI', 'GTI'],
  [cars({ generations: [j300.id] }), 'Land Cruiser J300 (2022+)', 'لاند كروزر J300 (2022+)'],
  [
    plates({ codes: ['', 'A'], digitCounts: [1, 3], priceFrom: 5000, priceTo: 9000 }),
    'No code, code A · 1 digit, 3 digits · AED 5,000 to 9,000',
    'بدون رمز، الرمز A · أحادي، ثلاثي · من 5,000 إلى 9,000 درهم',
  ],
])('words %j in both languages', (search, english, arabic) => {
  expect(searchLine(search, 'en', catalogue)).toBe(english);
  expect(searchLine(search, 'ar', catalogue)).toBe(arabic);
});

test.each([
  ['car', carFilters],
  ['plate', plateFilters],
])('every %s filter has a part that removes it', (kind, schema) => {
  for (const [name, field] of Object.entries(schema.shape)) {
    const { element } = field.unwrap();
    const value = element ? [element.options?.[0] ?? '3'] : '3';
    const parts = searchParts({ kind, filters: { [name]: value } }, 'en', catalogue);
    expect([name, ...parts.map(part => part.without().filters)]).toEqual([name, {}]);
  }
});

test.each(['en', 'ar'])('no two values of the car filters read the same in %s', language => {
  const lines = Object.entries(carFilters.shape).flatMap(([name, field]) =>
    (field.unwrap().element?.options ?? []).map(value =>
      searchLine(cars({ [name]: [value] }), language, catalogue),
    ),
  );
  expect(lines).toEqual([...new Set(lines)]);
});

test('many excluded makes are one short chip', () => {
  const search = cars({ excludedMakes: ['Toyota', 'Nissan', 'Honda', 'Mazda', 'Lexus'] });
  expect(searchParts(search, 'en', catalogue)).toMatchObject([
    { label: 'Not Toyota, Nissan or 3 more' },
  ]);
});

test('a make takes only its own models and generations with it', () => {
  const search = cars({
    makes: ['Toyota', 'Nissan'],
    models: ['Land Cruiser', 'Patrol'],
    generations: [j300.id],
  });
  expect(toggled(search, 'makes', 'Toyota', catalogue)).toEqual(
    cars({ makes: ['Nissan'], models: ['Patrol'] }),
  );
});

test('an emirate drops the codes that it cannot have', () => {
  expect(toggled(plates({ codes: ['A', '5', ''] }), 'emirates', 'abuDhabi', [])).toEqual(
    plates({ emirates: ['abuDhabi'], codes: ['5', ''] }),
  );
});

test.each(['car', 'plate'])("the Search screen's %s examples are understood whole", async kind => {
  const read = language =>
    Promise.all(
      strings[language].examples[kind].map(q =>
        server.guest.call(interpretEndpoints.interpret, { kind, q }),
      ),
    );
  const searches = await read('en');
  expect(searches.filter(search => search.kind !== kind || search.filters.text)).toEqual([]);
  expect(await read('ar')).toEqual(searches);
});
