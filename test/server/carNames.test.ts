import { adEndpoints } from '@sikka/contract/ads';
import { adTitle } from '@sikka/contract/adTitle';
import { catalogueEndpoints } from '@sikka/contract/catalogue';
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { serverForFile } from '../support/server';
import { createDraft, importSheet, previewSheet } from '../support/stock';

const server = await serverForFile();
const { catalogue, guest } = server;
const seller = server.member();
const models = catalogue.makes().flatMap(make => make.models);

describe('the resolver', () => {
  test.each([
    ['Nissan Patrol Y62 LE Platinum 5.6', ['Nissan', 'Patrol', 'Y62', 'LE Platinum'], '5.6'],
    ['باترول سوبر سفاري 2020', ['Nissan', 'Patrol', 'Super Safari'], '2020'],
    ['2019 Toyota Landcrusier GXR', ['Toyota', 'Land Cruiser', 'GXR'], '2019'],
    ['Used Peugeot 2008 2021', ['Peugeot', '2008'], 'Used 2021'],
    ['Geely X5', ['Geely'], 'X5'],
    ['Chery Tiggo', ['Chery'], 'Tiggo'],
    ['Camry, or swap for Accord', ['Toyota', 'Camry'], 'or swap for Accord'],
    ['one owner', [], 'one owner'],
  ])('resolves "%s"', (text, expectedNames, expectedLeftover) => {
    const { make, model, generation, variant, leftover } = catalogue.resolveName(text);
    const names = [make, model, generation, variant].flatMap(level => level?.name ?? []);
    expect([names, leftover]).toEqual([expectedNames, expectedLeftover]);
  });

  test('resolves every spelling of every variant after its make and model', () => {
    const unresolved = models.flatMap(model =>
      model.variants.flatMap(variant =>
        [variant.name, variant.nameAr ?? [], variant.aliases]
          .flat()
          .map(spelling => `${model.makeName} ${model.name} ${spelling}`)
          .filter(text => catalogue.resolveName(text).variant !== variant),
      ),
    );
    // Buyers say "Vogue" for any full-size Range Rover, so it is a variant only in a trim's name.
    expect(unresolved).toEqual(['Land Rover Range Rover Vogue']);
  });

  test('resolves every generation alias after its make and model', () => {
    const file = new URL('../../server/data/catalogue/generation-aliases.csv', import.meta.url);
    const { data } = Papa.parse(readFileSync(file, 'utf8'), { header: true, skipEmptyLines: true });
    const unresolved = data.flatMap(({ make, model, generation, aliases }) =>
      aliases
        .split('|')
        .map(alias => `${make} ${model} ${alias}`)
        .filter(text => catalogue.resolveName(text).generation?.name !== generation),
    );
    expect(unresolved).toEqual([]);
  });
});

test.each([
  ['parents', 'variants'],
  ['generations', 'generations'],
])("a variant's %s are among its model's %s", (list, modelList) => {
  const unknownNames = models.flatMap(model =>
    model.variants
      .flatMap(variant => variant[list])
      .filter(name => !model[modelList].some(entry => entry.name === name)),
  );
  expect(unknownNames).toEqual([]);
});

describe('an ad', () => {
  test.each([
    [
      ['Mercedes', 'G63', null],
      ['Mercedes-Benz', 'G-Class', 'G63', 'G 63'],
    ],
    [
      ['Mercedes', 'G500', 'Night Edition'],
      ['Mercedes-Benz', 'G-Class', 'G500 Night Edition', 'G 500'],
    ],
    [
      ['Mercedes', 'G63', 'G 63 AMG'],
      ['Mercedes-Benz', 'G-Class', 'G 63 AMG', 'G 63'],
    ],
    [
      ['Mercedes', 'C270', null],
      ['Mercedes-Benz', 'C-Class', 'C270', null],
    ],
    [
      ['chevy', 'Silverado 1500', 'LTZ'],
      ['Chevrolet', 'Silverado', '1500 LTZ', 'LTZ'],
    ],
    [
      ['Lexus', 'ES', '350 Platinum'],
      ['Lexus', 'ES', '350 Platinum', 'ES 350'],
    ],
    [
      ['Nissan', 'Patrol', 'LE 5.6 Platinum'],
      ['Nissan', 'Patrol', 'LE 5.6 Platinum', 'LE Platinum'],
    ],
    [
      ['Range Rover', 'Sport', null],
      ['Land Rover', 'Range Rover Sport', null, null],
    ],
    [
      ['Dodge', 'Ram', '1500 Laramie'],
      ['Ram', '1500', 'Laramie', 'Laramie'],
    ],
    [
      ['Toyota', 'Camri', null],
      ['Toyota', 'Camri', null, null],
    ],
    [
      ['Newcomer', 'X5', null],
      ['Newcomer', 'X5', null, null],
    ],
    [
      ['Mustang Motors', 'T70', null],
      ['Mustang Motors', 'T70', null, null],
    ],
  ])('entered as %j is stored as %j', async ([makeName, modelName, trimName], expected) => {
    const ad = await createDraft(seller, { makeName, modelName, trimName });
    expect([ad.makeName, ad.modelName, ad.trimName, ad.variantName]).toEqual(expected);
  });

  test('keeps its model as typed when the trim has no room for the other words', async () => {
    const names = { makeName: 'Chevrolet', modelName: 'Silverado 1500', trimName: 'x'.repeat(60) };
    expect(await createDraft(seller, names)).toMatchObject(names);
  });

  test('takes the generation that its names give', async () => {
    const ad = await createDraft(seller, {
      makeName: 'Nissan',
      modelName: 'Patrol Y61',
      year: 2020,
    });
    expect(catalogue.findGeneration(ad.generationId).name).toBe('Y61');
  });

  test('loses its variant when its trim is cleared', async () => {
    const { id } = await createDraft(seller, { makeName: 'Mercedes', modelName: 'G63' });
    const ad = await seller.call(adEndpoints.update, { id, kind: 'car', trimName: null });
    expect(ad.variantName).toBeNull();
  });

  test.each([
    ['Mercedes', 'G63', '2021 Mercedes-Benz G 63', 'مرسيدس بنز G 63\u200F 2021'],
    ['Mercedes', 'G500', '2021 Mercedes-Benz G 500', 'مرسيدس بنز G 500\u200F 2021'],
    ['Nissan', 'Super Safari', '2021 Nissan Patrol Super Safari', 'نيسان باترول سوبر سفاري 2021'],
  ])('entered as %s %s has its variant in its title', async (makeName, modelName, en, ar) => {
    const ad = await createDraft(seller, { makeName, modelName, year: 2021 });
    expect([adTitle(ad, 'en'), adTitle(ad, 'ar')]).toEqual([en, ar]);
  });
});

describe('a stock sheet', () => {
  test('gives the car and variant of an ordinary title', async () => {
    const sheet =
      'Vehicle,Price\nUsed Nissan Patrol 2020,90000\n2019 Toyota Landcrusier GXR,150000';
    const { rows } = await previewSheet(server.member({ sellerType: 'trader' }), sheet);
    expect(rows.map(row => [row.title.en, row.ad.trimName])).toEqual([
      ['2020 Nissan Patrol', undefined],
      ['2019 Toyota Land Cruiser GXR', 'GXR'],
    ]);
  });

  test('with a badge as its model is unchanged when it is imported again', async () => {
    const trader = server.member({ sellerType: 'trader' });
    const sheet = 'Make,Model,Year,Price\nMercedes,G63,2021,600000';
    await importSheet(trader, sheet);
    expect((await previewSheet(trader, sheet)).rows).toMatchObject([{ action: 'unchanged' }]);
  });
});

describe('a catalogue search', () => {
  const resolve = q => guest.call(catalogueEndpoints.resolve, { q });

  test('for a model and year gives the generations of that year', async () => {
    const { generations } = await resolve('patrol 2020');
    expect(generations.map(({ name }) => name)).toEqual(['Y62', 'Y61']);
  });

  test("for a variant gives only that variant's trims, across generations", async () => {
    const { variantName, trims } = await resolve('landcruiser gxr');
    expect(variantName).toBe('GXR');
    expect(trims.filter(({ name }) => !name.startsWith('GXR'))).toEqual([]);
    expect(trims.map(trim => trim.generation.name)).toEqual(
      expect.arrayContaining(['J300', 'J200']),
    );
  });
});
