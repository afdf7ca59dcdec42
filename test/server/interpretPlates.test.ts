import { interpretEndpoints } from '@sikka/contract/interpret';
import { serverForFile } from '../support/server';

const { guest } = await serverForFile();

const interpret = (kind, q) => guest.call(interpretEndpoints.interpret, { kind, q });
const plate = (emirate, code, number) => ({ emirates: [emirate], codes: [code], number });

test.each([
  ['Dubai A 12345|DXB-A-12345|DXBA12345|12345 a dubai', plate('dubai', 'A', '12345')],
  ['DXB AA-77', plate('dubai', 'AA', '77')],
  ['abu dhabi 13 500|AD 500/13|al ain category 13 500', plate('abuDhabi', '13', '500')],
  ['ابوظبي الفئة الخامسة ٧٧٧|ابوظبي فئة 5 777', plate('abuDhabi', '5', '777')],
  ['دبي كود ام ٥٥|dubai 55 M', plate('dubai', 'M', '55')],
  ['SHJ 1 2', plate('sharjah', '1', '2')],
  ['sharjah white 343|الشارقة بدون كود 343', plate('sharjah', '', '343')],
  ['AD 50|AD50', { emirates: ['abuDhabi'], number: '50' }],
  ['دبي ١٢٣', { emirates: ['dubai'], number: '123' }],
  ['X 55|x55', { codes: ['X'], number: '55' }],
  ['12?45|12x45|12*45|١٢؟٤٥', { number: '12?45' }],
  ['ABAB', { number: 'ABAB' }],
  ['triple 7|three 7s|رقم ٧ مكرر ثلاث مرات', { contains: '777' }],
  ['up to 3 digits|less than 4 digits', { digitCounts: [1, 2, 3] }],
  ['xyyx', { number: 'XYYX' }],
  [
    '3 digit dubai|I want a three-digit Dubai plate|رقم ثلاثي دبي',
    { emirates: ['dubai'], digitCounts: [3] },
  ],
  ['2-4 digits', { digitCounts: [2, 3, 4] }],
  ['repeating digits|رقم مميز مكرر', { patterns: ['repeating'] }],
  ['starts with 12 ending in 00', { startsWith: '12', endsWith: '00' }],
  ['contains 786|فيه ٧٨٦', { contains: '786' }],
  ['5000', { number: '5000' }],
  ['under 5000|5k|5,000|5000 درهم', { priceTo: 5000 }],
  ['777 aed 50000', { number: '777', priceTo: 50_000 }],
  ['motorcycle plates|bike plate|لوحة دراجة نارية', { plateTypes: ['motorcycle'] }],
  [
    'dubai classic 1967|دبي كلاسيك ١٩٦٧',
    { emirates: ['dubai'], plateTypes: ['classic'], number: '1967' },
  ],
  ['birth year plate|year number|رقم سنة ميلاد', { patterns: ['year'] }],
])('%s', async (texts, filters) => {
  for (const q of texts.split('|')) {
    expect([q, await interpret('plate', q)]).toEqual([q, { kind: 'plate', filters, ignored: [] }]);
  }
});

test.each([
  ['Dubai A 12345', 'car', 'plate'],
  ['Dubai A 5000', 'car', 'plate'],
  ['Dubai A 911', 'car', 'plate'],
  ['dubai lx 570', 'car', 'car'],
  ['dubai e 320', 'car', 'car'],
  ['A12345', 'car', 'plate'],
  ['رقم ثلاثي دبي', 'car', 'plate'],
  ['دبي ١٢٣', 'car', 'plate'],
  ['ABAB', 'car', 'plate'],
  ['3 same digits', 'car', 'plate'],
  ['7 seater', 'plate', 'car'],
  ['dubai x5', 'car', 'car'],
  ['classic dubai', 'car', 'car'],
  ['classic 1967', 'car', 'car'],
  ['year 2019', 'car', 'car'],
  ['classic plate', 'car', 'plate'],
  ['dubai v8', 'car', 'car'],
  ['dubai 2019', 'car', 'car'],
  ['dubai 50 k', 'car', 'car'],
  ['camry with dubai plate', 'car', 'car'],
  ['camry 2019', 'plate', 'car'],
  ['911', 'plate', 'plate'],
  ['dubai s 500', 'plate', 'plate'],
  ['porsche 911 plate', 'plate', 'plate'],
])('"%s" on the %s tab is a %s search', async (q, tab, kind) => {
  expect((await interpret(tab, q)).kind).toBe(kind);
});
