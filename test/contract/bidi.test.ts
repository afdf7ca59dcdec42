import { addBidiControls, preserveRunOrder } from '@sikka/contract/bidi';
import createBidi from 'bidi-js';
import fc from 'fast-check';

const bidi = createBidi();
const removeControls = text => text.replace(/[\u200E\u200F\u2066\u2069]/g, '');

/** The characters from the left of the line to its right, by Unicode's bidirectional algorithm. */
function getVisualOrder(text, direction) {
  const prepared = preserveRunOrder(text, direction === 'rtl');
  const levels = bidi.getEmbeddingLevels(prepared, direction);
  return removeControls(bidi.getReorderedString(prepared, levels));
}

const phoneNumbers = [
  '050 123 4567',
  '050-123-4567',
  '050 - 1234567',
  '+971501234567',
  '+971 50 123 4567',
  '(+971) 50 123 4567',
  '+971 (4) 123 4567',
  '00971 50 123 45 67',
  '(04) 123 4567',
  '800 9090',
  '+966 55 123 4567',
  '٠٥٠ ١٢٣ ٤٥٦٧',
  '+٩٧١ ٥٠ ١٢٣ ٤٥٦٧',
  '۰۵۰ ۱۲۳ ۴۵۶۷',
];

const latinNames = [
  '1HGCM82633A004352',
  '1HGCM82633A******',
  '1HG CM826 33A 004352',
  '3 Series',
  '911 Carrera 4S',
  '4-Runner',
  '5.7 V8',
  'Camry SE+',
  'F-150 2019',
  '7 Star Motors L.L.C.',
];

test.each([...phoneNumbers, ...latinNames])('%s keeps its order in an Arabic sentence', run => {
  expect(getVisualOrder(`هذا هو ${run} يا أخي`, 'rtl')).toContain(` ${run} `);
});

test.each(phoneNumbers)('%s keeps its order after an Arabic word in an English sentence', run => {
  expect(getVisualOrder(`Call my brother سعيد ${run} today`, 'ltr')).toContain(` ${run} today`);
});

test('a price stays apart from the Latin name before it', () => {
  expect(getVisualOrder('BMW X5 · 75,000 درهم', 'rtl')).toBe('مهرد 75,000 · BMW X5');
});

test('a number stays apart from the Arabic name before it', () => {
  expect(getVisualOrder('سعيد · 2 hours ago', 'ltr')).toBe('ديعس · 2 hours ago');
});

test.each([
  'موديل 2019 75000 درهم',
  'من 50,000 - 60,000 درهم',
  'من 80000 - 90000 درهم',
  'أبوظبي 5 12345',
  'رقمي 0501234567',
  'Camry جاهزة للمعاينة غدًا',
  'عندي Land Cruiser.',
])('%s needs no control characters', text => {
  expect(preserveRunOrder(text, true)).toBe(text);
});

const mixedText = fc
  .array(fc.constantFrom('رقمي', 'BMW', 'L.C.', '050', '1234', '٠٥٠', ...' -+()·،*\n'))
  .map(parts => parts.join(''));

test('only control characters are added', () => {
  fc.assert(
    fc.property(mixedText, fc.boolean(), (text, isRtl) => {
      expect(removeControls(preserveRunOrder(text, isRtl))).toBe(text);
    }),
    { seed: 1 },
  );
});

test.each([
  ['BMW X5 للبيع', '\u200FBMW X5 للبيع'],
  ['2019 BMW للبيع', '\u200F\u20662019 BMW\u2069 للبيع'],
  ['للبيع BMW', 'للبيع BMW'],
  ['للبيع\nGCC مواصفات', 'للبيع\n\u200FGCC مواصفات'],
  ['050 123 4567', '\u2066050 123 4567\u2069'],
])('right-to-left text %j becomes %j', (text, expected) => {
  expect(addBidiControls(text, true)).toBe(expected);
});

test.each([
  ['سعيد · 2 hours ago', '\u200Eسعيد \u200E· 2 hours ago'],
  ['Hello, سعيد', 'Hello, سعيد'],
])('left-to-right text %j becomes %j', (text, expected) => {
  expect(addBidiControls(text, false)).toBe(expected);
});
