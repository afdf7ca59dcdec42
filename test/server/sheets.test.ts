import fc from 'fast-check';
import Papa from 'papaparse';
import { readSheet } from '../../server/src/sheets/readSheet';
import { buildWorkbook, workbookOf } from '../support/workbook';

const layout = {
  headings: { make: ['brand', 'الماركة'], priceAed: ['price'], note: [] },
  required: ['make', 'priceAed'],
  maxRows: 10,
};
const read = file => readSheet(Buffer.from(file), layout);
const cellsIn = async file => (await read(file)).rows.map(row => row.cells);

const CLEAN = 'make,price\nToyota,75000\nنيسان,60000\n';
const CARS = [
  { make: 'Toyota', priceAed: '75000' },
  { make: 'نيسان', priceAed: '60000' },
];

test.each([
  ['commas', CLEAN],
  ['semicolons and Windows line ends', CLEAN.replaceAll(',', ';').replaceAll('\n', '\r\n')],
  ['a byte order mark', `\uFEFF${CLEAN}`],
  ["Excel's Unicode text", Buffer.from(`\uFEFF${CLEAN.replaceAll(',', '\t')}`, 'utf16le')],
  ['a declared separator', `sep=^\n${CLEAN.replaceAll(',', '^')}`],
  ['a title with commas over semicolons', `Stock, May, Dubai\n\n${CLEAN.replaceAll(',', ';')}`],
  ['other headings in another order', ' Price (AED) ,الماركه\n75000, Toyota \n60000,نيسان'],
  ['headings repeated further down', CLEAN.replace('نيسان', 'MAKE,PRICE\nنيسان')],
  [
    'a workbook whose table is on its second tab',
    workbookOf(
      [['Read me']],
      [
        ['Brand', 'Price'],
        ['Toyota', 75000.00000000001],
        ['نيسان', 60000],
      ],
    ),
  ],
])('reads %s', async (_, file) => {
  expect(await cellsIn(file)).toEqual(CARS);
});

test.each([
  ['CSV', 'Stock\n\nmake,price,note\nKia,1,"two\nlines"\n,,\n\nMG,2'],
  ['XLSX', workbookOf([['Stock'], [], ['make', 'price'], ['Kia', 1], [], [], ['MG', 2]])],
])('numbers the rows of %s as a spreadsheet does', async (_, file) => {
  expect((await read(file)).rows.map(row => row.line)).toEqual([4, 7]);
});

test('tells a blank cell from a missing column, and names the columns that it skips', async () => {
  expect(await read('make,price,Colour\nKia,,red')).toStrictEqual({
    rows: [{ line: 2, cells: { make: 'Kia', priceAed: '' } }],
    ignoredHeadings: ['Colour'],
  });
});

test('any text survives any separator', async () => {
  const note = fc.string({ unit: fc.constantFrom(...'a ,;|\t"\nس🚗'), maxLength: 12 });
  await fc.assert(
    fc.asyncProperty(
      fc.array(note, { maxLength: 5 }),
      fc.constantFrom(...',;|\t'),
      async (notes, delimiter) => {
        const rows = [['make', 'note', 'price'], ...notes.map(text => ['Kia', text, 1])];
        const cells = await cellsIn(Papa.unparse(rows, { delimiter }));
        expect(cells.map(row => row.note)).toEqual(notes.map(text => text.trim()));
      },
    ),
    { seed: 5 },
  );
});

test('formatting down to the last row of a tab does not count as size', async () => {
  const text = (address, value) => `<c r="${address}" t="str"><v>${value}</v></c>`;
  const tab = `<row r="1">${text('A1', 'make')}${text('Z1', 'price')}</row><row r="2">${text('A2', 'Kia')}</row><row r="1048576"><c r="XFD1048576" s="0"/></row>`;
  expect(await cellsIn(workbookOf(tab))).toEqual([{ make: 'Kia', priceAed: '' }]);
});

test.each(['"Mint" condition', '19" wheels'])(
  'the unescaped cell %s keeps its quotes',
  async note => {
    const cells = await cellsIn(`make,note,price\nKia,${note},1\nMG,"a, b",2`);
    expect(cells.map(row => row.note)).toEqual([note, 'a, b']);
  },
);

test("a note beside a workbook's table is ignored", async () => {
  const workbook = workbookOf([
    ['make', 'price'],
    ['Kia', 1, 'call Ali'],
  ]);
  expect(await cellsIn(workbook)).toEqual([{ make: 'Kia', priceAed: '1' }]);
});

const HEADER_XML = '<row><c t="str"><v>make</v></c><c t="str"><v>price</v></c></row>';
const encodeSheet = makeBytes => Buffer.from(`make,price\n${makeBytes},1`, 'latin1');

test.each([
  ['an empty file', () => '', 'sheetColumnMissing', 'make, priceAed'],
  ['a missing column', () => 'make,cost\nKia,1', 'sheetColumnMissing', ': priceAed'],
  ['two columns for one field', () => 'make,brand,price', 'sheetColumnDoubled', 'make'],
  ['an unquoted separator', () => 'make,price\nKia,75,000', 'sheetBrokenLine', 'Line 2'],
  ['an open quote', () => 'make,price\nKia,1\n"MG,2\nGAC,3', 'sheetBrokenLine', 'Line 3'],
  ['too many rows', () => `make,price${'\nKia,1'.repeat(11)}`, 'sheetTooLarge', '10 rows'],
  ['too many lines', () => CLEAN + '\n'.repeat(200_000), 'sheetTooLarge', '200000 lines'],
  ['too many bytes', () => Buffer.alloc(6e6), 'fileTooLarge', '5 MB'],
  [
    'oversized shared strings',
    () => buildWorkbook({ tabs: [[['make']]], sharedStrings: ' '.repeat(32e6) }),
    'sheetTooLarge',
    '30 MB',
  ],
  [
    'formatting up to the last column of many rows',
    () => workbookOf(HEADER_XML + '<row><c r="XFD2"/></row>'.repeat(400)),
    'sheetTooLarge',
    'outside the table',
  ],
  [
    'an open quote before a quoted cell',
    () => 'make,price\n"MG,2\nGAC,"3,000"',
    'sheetBrokenLine',
    'Line 2',
  ],
  ['Windows-1252', () => encodeSheet('\x8Akoda'), 'sheetEncoding', 'Line 2 is not valid UTF-8'],
  ['Windows-1256', () => encodeSheet('\xE4\xED\xD3\xC7\xE4'), 'sheetEncoding', 'CSV UTF-8'],
  [
    'a workbook cut short',
    () => workbookOf([['make']]).subarray(0, 200),
    'sheetUnreadable',
    'XLSX',
  ],
  ['an old .xls', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'sheetUnreadable', 'XLSX'],
])('refuses %s, and says why', async (_, file, code, cause) => {
  await expect(read(file())).rejects.toMatchObject({
    code,
    message: expect.stringContaining(cause),
  });
});
