import { stockEndpoints } from '@sikka/contract/stock';
import { ACCORD } from '../support/selling';
import { serverForFile } from '../support/server';
import { listStoredCars, previewSheet } from '../support/stock';

const server = await serverForFile();
const seller = server.member();

const KIA_RIO = { kind: 'car', makeName: 'Kia', modelName: 'Rio' };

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

  test('that disagree about a field leave it blank', async () => {
    const { ad, warnings } = await previewRow(TWO_PRICES);
    expect(ad.priceAed).toBeUndefined();
    expect(warnings[0]).toMatchObject({ code: 'columnsDisagree', field: 'priceAed' });
  });

  test.each([
    ['Company,Model\nKia,Rio', ['makeName', 'modelName']],
    ['Company,Make\nDune Motors,Kia', [null, 'makeName']],
    ['vehicle_id,stock_number\n9,A1', [null, 'stockNumber']],
    ['Stock,Make\n1,Kia\n1,MG', [null, 'makeName']],
    ['make_ar,make,fuel_ar\nكيا,Kia,بنزين', [null, 'makeName', 'fuel']],
  ])('with an ambiguous heading depend on the others: %j', async (csv, expected) => {
    const { columns } = await previewSheet(seller, csv);
    expect(columns.map(column => column.field)).toEqual(expected);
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
  ['Engine', '5.6L V8', { engineL: 5.6, cylinders: 8 }],
  ['Engine', 'V6', { cylinders: 6 }],
  ['Engine', '3.5 V6 twin turbo', { engineL: 3.5, cylinders: 6 }],
  ['Specs', 'North American Specs', { regionalSpecs: 'american' }],
  ['Location', 'Dubai, Al Quoz', { city: 'dubai' }],
  ['Location', 'Mussafah M9', { city: 'abuDhabi' }],
  ['Location', 'Al Ain, Abu Dhabi', { city: 'alAin' }],
  ['Location', 'Al Ain Road, Dubai', { city: 'dubai' }],
  ['Colour', 'Metallic grey', { color: 'grey' }],
  ['Gearbox', '8-speed automatic', { transmission: 'automatic' }],
  ['Stock #', '١٠١', { stockNumber: '101' }],
  ['Stock no', '101.0', { stockNumber: '101' }],
  ['Trim', 'GT\u00A0Line', { trimName: 'GT Line' }],
  ['Warranty', 'TRUE', { warranty: 'yes' }],
])('%s "%s" is read as %j', async (heading, text, expected) => {
  expect((await previewCell(heading, text)).ad).toEqual({ ...KIA_RIO, ...expected });
});

test.each(['-', 'N/A', '#N/A'])('"%s" is a blank cell', async text => {
  const row = await previewCell('Price', text);
  expect(row.ad).toEqual(KIA_RIO);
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
  ['Engine', '#REF!', 'formulaError'],
  ['Trim', '#VALUE!', 'formulaError'],
  ['Price', 'على السوم', 'notANumber'],
  ['Colour', 'Champagne / Black', 'notAChoice'],
  ['Specs', 'Non GCC', 'notAChoice'],
  ['Location', 'Dubai / Sharjah', 'notAChoice'],
  ['Status', 'At workshop', 'statusUnknown'],
])('%s "%s" is omitted with the warning %s', async (heading, text, code) => {
  const { ad, warnings } = await previewCell(heading, text);
  expect(ad).toEqual(KIA_RIO);
  expect(warnings[0]).toMatchObject({ code, message: expect.stringContaining(text) });
});

test('an unquoted separator skips only its own row', async () => {
  const { rows } = await previewSheet(seller, 'Make,Model,Price\nKia,Rio,25,000\n\nMG,ZS,30000');
  expect(rows).toMatchObject([
    { line: 2, action: 'skip', errors: [{ code: 'extraCells' }] },
    { line: 4, action: 'create', errors: [] },
  ]);
});

test.each([',Total,,25000', '=====', '2,,,'])('the row "%s" is ignored', async text => {
  const { rows } = await previewSheet(seller, `No,Make,Model,Price\n1,Kia,Rio,25000\n${text}`);
  expect(rows).toMatchObject([{ line: 2 }]);
});

test('a row of units applies to the rows below it', async () => {
  const row = await previewRow('Make,Model,Price,Mileage\n,,AED,(miles)\nKia,Rio,25000,10000');
  expect(row).toMatchObject({ line: 3, ad: { priceAed: 25_000, mileageKm: 16_093 } });
});

test('prices under a foreign currency unit are omitted', async () => {
  const row = await previewRow('Make,Model,Price\n,,$\nKia,Rio,7000');
  expect(row).toMatchObject({
    line: 3,
    warnings: [{ code: 'foreignCurrency' }, { code: 'vinMissing' }],
  });
});

test('a row with neither a VIN nor a model is skipped', async () => {
  const row = await previewRow('Make,Model,Price\nKia,,25000');
  expect(row).toMatchObject({ action: 'skip', errors: [{ code: 'carUnidentified' }] });
});

test.each([
  ['2019 Toyota Land Cruiser GXR', { year: 2019, modelName: 'Land Cruiser', trimName: 'GXR' }],
  ['نيسان باترول ٢٠٢٠', { year: 2020, makeName: 'Nissan', modelName: 'Patrol' }],
  ['Peugeot 2008 2021', { year: 2021, makeName: 'Peugeot', modelName: '2008' }],
  ['Used Nissan Patrol 2020', { year: 2020, makeName: 'Nissan', modelName: 'Patrol' }],
  ['2019 Toyota Landcrusier GXR', { year: 2019, modelName: 'Land Cruiser', trimName: 'GXR' }],
  ['New Toyota Tamaraw 2026', { year: 2026, makeName: 'Toyota', modelName: 'Tamaraw' }],
  ['Used Zephra X5 2024', { year: 2024, makeName: 'Zephra', modelName: 'X5' }],
  ['camry', { makeName: 'Toyota', modelName: 'Camry' }],
])('the title "%s" is split into fields', async (title, expected) => {
  expect((await previewRow(`Car,Price\n${title},50000`)).ad).toMatchObject(expected);
});

test('a misspelt model is corrected, with a warning', async () => {
  const { ad, warnings } = await previewRow('Make,Model\nToyota,Landcrusier');
  expect(ad.modelName).toBe('Land Cruiser');
  expect(warnings[0]).toMatchObject({ code: 'nameCorrected', value: 'Toyota Landcrusier' });
});

test("an ad's headline supplies a missing model, but no other text", async () => {
  const { ad } = await previewRow('Title,Make,Model,Year\nClean Rio warranty 2027,Kia,Other,');
  expect(ad).toEqual(KIA_RIO);
});

test('a cell that names two models states neither', async () => {
  const { ad } = await previewRow('Make,Model,Year\nAudi,S3/RS3,2019');
  expect(ad).toEqual({ kind: 'car', makeName: 'Audi', year: 2019 });
});

test.each([
  [
    'Google',
    'id\tbrand\tmodel\tmileage\tprice\tengine\tbody_style\tdealership_address',
    'K7\tKia\tRio\t10000 miles\t25000.00 AED\tgasoline\tsedan\t4 Manama St, Dubai, AE',
  ],
  [
    'Meta',
    'vehicle_id,make,model,mileage.value,mileage.unit,price,fuel_type,body_style,address.city',
    'K7,Kia,Rio,10000,MI,25000 AED,GASOLINE,SEDAN,Dubai',
  ],
])("%s's vehicle feed is read", async (_, headings, values) => {
  expect((await previewRow(`${headings}\n${values}`)).ad).toEqual({
    ...KIA_RIO,
    stockNumber: 'K7',
    mileageKm: 16_093,
    priceAed: 25_000,
    fuel: 'petrol',
    bodyType: 'sedan',
    city: 'dubai',
  });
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
    expect(await previewRow(`VIN,Make,Model\n${ACCORD},Toyota,Camry`)).toMatchObject({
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
