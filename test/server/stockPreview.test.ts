import { stockEndpoints } from '@sikka/contract/stock';
import { ACCORD } from '../support/selling';
import { serverForFile } from '../support/server';
import { listStoredCars, previewSheet } from '../support/stock';

const server = await serverForFile();
const seller = server.member();

const previewRow = async (csv, columns) => (await previewSheet(seller, csv, columns)).rows[0];
const previewCell = (heading, text) => previewRow(`Make;Model;${heading}\nKia;Rio;${text}`);

test('a preview saves nothing', async () => {
  await previewSheet(seller, `VIN\n${ACCORD}`);
  expect(listStoredCars(server, seller)).toEqual([]);
});

describe('columns', () => {
  test('are listed with their field and an example', async () => {
    const { columns } = await previewSheet(seller, 'Brand,Notes\nKia,\nMG,bought for 20k');
    expect(columns).toEqual([
      { index: 0, heading: 'Brand', field: 'makeName', example: 'Kia' },
      { index: 1, heading: 'Notes', field: null, example: 'bought for 20k' },
    ]);
  });

  test('can be mapped by the caller', async () => {
    const row = await previewRow('Make,Model,Notes\nKia,Rio,One owner', { 2: 'description' });
    expect(row.ad.description).toBe('One owner');
  });

  const TWO_PRICES = 'Make,Model,Price,Sale price\nKia,Rio,20000,25000';

  test('that disagree about a field skip the row', async () => {
    expect(await previewRow(TWO_PRICES)).toMatchObject({
      action: 'skip',
      errors: [{ code: 'columnsDisagree', field: 'priceAed' }],
    });
  });

  test('can be unmapped by the caller', async () => {
    expect((await previewRow(TWO_PRICES, { 2: null })).ad.priceAed).toBe(25_000);
  });

  test('headed "Model" are read as the year when they hold years', async () => {
    const row = await previewRow('Car,Model\nToyota Camry,2019');
    expect(row.ad).toMatchObject({ modelName: 'Camry', year: 2019 });
  });

  test('headed "Model" stay the model when there is a year column', async () => {
    const row = await previewRow('Make,Model,Year\nPeugeot,2008,2021');
    expect(row.ad).toMatchObject({ modelName: '2008', year: 2021 });
  });
});

test.each([
  ['Price', 'Dhs. 85,000/-', { priceAed: 85_000 }],
  ['Price', '85.000,00', { priceAed: 85_000 }],
  ['Price', '٨٥ ألف درهم', { priceAed: 85_000 }],
  ['Price', 'د.إ.‏ 85,000.00', { priceAed: 85_000 }],
  ['Price', '1.2M AED', { priceAed: 1_200_000 }],
  ['Mileage', '85k km', { mileageKm: 85_000 }],
  ['Mileage', '85km', { mileageKm: 85 }],
  ['Mileage', '0', { mileageKm: 0 }],
  ['Mileage', '10k miles', { mileageKm: 16_093 }],
  ['Miles', '10000', { mileageKm: 16_093 }],
  ['Miles', '10000 km', { mileageKm: 10_000 }],
  ['Engine', '2,5', { engineL: 2.5 }],
  ['Engine', '1,598 cc', { engineL: 1.6 }],
  ['Engine', '5.6L V8', { engineL: 5.6 }],
  ['Trim', 'GT\u00A0Line', { trimName: 'GT Line' }],
  ['Warranty', 'TRUE', { warranty: 'yes' }],
])('%s "%s" is read as %j', async (heading, text, expected) => {
  expect(await previewCell(heading, text)).toMatchObject({ ad: expected, errors: [] });
});

test.each(['-', 'N/A', '#N/A'])('"%s" is a blank cell', async text => {
  const row = await previewCell('Price', text);
  expect(row.ad).toEqual({ kind: 'car', makeName: 'Kia', modelName: 'Rio' });
});

test.each([
  ['Price', '80-85k', 'notANumber'],
  ['Price', '$23,000', 'foreignCurrency'],
  ['Price', '85', 'priceImplausible'],
  ['Price', '85000.50', 'notWhole'],
  ['Price', '60m', 'priceRange'],
  ['Mileage', 'low', 'notANumber'],
  ['Year', '19', 'yearRange'],
  ['VIN', '1.23457E+16', 'vinCharacters'],
  ['VIN', 'JN8BY2NY', 'vinLength'],
])('%s "%s" skips its row with %s', async (heading, text, code) => {
  const row = await previewCell(heading, text);
  expect(row.ad).toBeUndefined();
  expect(row.errors).toMatchObject([{ code, message: expect.stringContaining(text) }]);
});

test('an unknown option is reported, and the rest of its row is kept', async () => {
  const row = await previewCell('Colour', 'Champagne');
  expect(row.errors).toMatchObject([{ code: 'notAChoice', field: 'color', value: 'Champagne' }]);
  expect(row.ad).toEqual({ kind: 'car', makeName: 'Kia', modelName: 'Rio' });
});

test('an unquoted separator skips only its own row', async () => {
  const { rows } = await previewSheet(seller, 'Make,Model,Price\nKia,Rio,25,000\n\nMG,ZS,30000');
  expect(rows).toMatchObject([
    { line: 2, action: 'skip', errors: [{ code: 'extraCells' }] },
    { line: 4, action: 'create', errors: [] },
  ]);
});

test('a totals row is ignored', async () => {
  const { rows } = await previewSheet(seller, 'Make,Model,Price\nKia,Rio,25000\nTotal,,25000');
  expect(rows).toMatchObject([{ line: 2 }]);
});

test('a row of units applies to the rows below it', async () => {
  const row = await previewRow('Make,Model,Price,Mileage\n,,AED,(miles)\nKia,Rio,25000,10000');
  expect(row).toMatchObject({ line: 3, ad: { priceAed: 25_000, mileageKm: 16_093 } });
});

test('prices under a foreign currency unit are rejected', async () => {
  const row = await previewRow('Make,Model,Price\n,,$\nKia,Rio,7000');
  expect(row).toMatchObject({ line: 3, errors: [{ code: 'foreignCurrency' }] });
});

test('a row with neither a VIN nor a model is skipped', async () => {
  const row = await previewRow('Make,Model,Price\nKia,,25000');
  expect(row).toMatchObject({ action: 'skip', errors: [{ code: 'carUnidentified' }] });
});

test.each([
  ['2019 Toyota Land Cruiser GXR', { year: 2019, modelName: 'Land Cruiser', trimName: 'GXR' }],
  ['نيسان باترول ٢٠٢٠', { year: 2020, makeName: 'Nissan', modelName: 'Patrol' }],
  ['Peugeot 2008 2021', { year: 2021, makeName: 'Peugeot', modelName: '2008' }],
  ['camry', { makeName: 'Toyota', modelName: 'Camry' }],
])('the title "%s" is split into fields', async (title, expected) => {
  expect((await previewRow(`Car,Price\n${title},50000`)).ad).toMatchObject(expected);
});

describe('the VIN', () => {
  test('fills blank cells', async () => {
    const row = await previewRow(`VIN,Make,Model,Year\n${ACCORD},,,`);
    expect(row.ad).toMatchObject({ makeName: 'Honda', modelName: 'Accord', year: 2003 });
    expect(row.vinFields).toEqual(expect.arrayContaining(['makeName', 'modelName', 'year']));
  });

  test('does not replace a stated value', async () => {
    const row = await previewRow(`VIN,Year\n${ACCORD},2004`);
    expect(row.ad.year).toBe(2004);
    expect(row.vinFields).not.toContain('year');
  });

  test('of another make fills nothing and raises a warning', async () => {
    expect(await previewRow(`VIN,Make\n${ACCORD},Toyota`)).toMatchObject({
      vinFields: [],
      warnings: [{ code: 'vinMakeDiffers', value: 'Honda' }],
    });
  });

  test('on two identical rows is imported once', async () => {
    const { rows } = await previewSheet(seller, `VIN,Price\n${ACCORD},9k\n${ACCORD},9000`);
    expect(rows).toMatchObject([
      { action: 'create' },
      { action: 'skip', errors: [{ code: 'rowRepeated', value: '2' }] },
    ]);
  });

  test('on two rows with different values skips both', async () => {
    const { rows } = await previewSheet(seller, `VIN,Price\n${ACCORD},9k\n${ACCORD},8k`);
    expect(rows).toMatchObject([
      { action: 'skip', errors: [{ code: 'rowsConflict', value: '3' }] },
      { action: 'skip', errors: [{ code: 'rowsConflict', value: '2' }] },
    ]);
  });
});

test.each([
  ['no known heading', 'Name,Phone\nAli,050', 'sheetColumnMissing'],
  ['20,001 rows', `Make,Model${'\nKia'.repeat(20_001)}`, 'sheetTooLarge'],
  ['201 columns', `Make${',Other'.repeat(200)}`, 'sheetTooLarge'],
])('a sheet with %s is rejected', async (_, bytes, code) => {
  const file = { name: 'stock.csv', bytes };
  expect(await seller.refusal(stockEndpoints.preview, { file })).toMatchObject({ code });
});
