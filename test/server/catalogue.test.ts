import { adEndpoints } from '@sikka/contract/ads';
import { catalogueEndpoints } from '@sikka/contract/catalogue';
import { z } from 'zod';
import { draftCar, publishCar } from '../support/ads';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const { guest } = server;
const seller = server.member();
const trimsOf = query => guest.call(catalogueEndpoints.trims, query);
const [camry] = (await trimsOf({ make: 'Toyota', model: 'Camry', year: 2019 })).items;

test('makes come with their models, and models with their generations, newest first', async () => {
  const [toyota] = (await guest.call(catalogueEndpoints.makes)).items;
  expect(toyota).toMatchObject({ name: 'Toyota', nameAr: 'تويوتا' });
  expect(toyota.models[0]).toMatchObject({
    name: 'Land Cruiser',
    bodyType: 'suv',
    aliases: expect.arrayContaining(['land cruser']),
    generations: [
      { name: 'J300', yearFrom: 2022, yearTo: null },
      { name: 'J200', yearFrom: 2008, yearTo: 2021 },
      { name: 'J100' },
      { name: 'J80' },
      { name: 'J60' },
    ],
  });
});

test.each([
  [{ makes: ['Nissan'] }, { Nissan: [] }],
  [{ makes: ['Nissan'], models: ['Patrol'] }, { Nissan: ['Patrol'] }],
  [
    { models: ['Patrol'], excludedMakes: ['Kia'] },
    { Nissan: ['Patrol'], Kia: [] },
  ],
  [{ generations: [camry.generation.id] }, { Toyota: ['Camry'] }],
  [{ yearFrom: 2020 }, {}],
])('the makes for the filters %j are only those named', async (filters, expected) => {
  const { items } = await guest.call(catalogueEndpoints.makes, { filters });
  const entries = items.map(make => [make.name, make.models.map(model => model.name)]);
  expect(Object.fromEntries(entries)).toEqual(expected);
});

describe('trims', () => {
  test('are found in any spelling, from each generation sold in that year', async () => {
    const found = await trimsOf({ make: 'Nissan', model: 'Patrol', year: 2020 });
    expect(new Set(found.items.map(trim => trim.generation.name))).toEqual(new Set(['Y62', 'Y61']));
    expect(await trimsOf({ make: 'نيسان', model: ' PATROL', year: '٢٠٢٠' })).toEqual(found);
    expect(await trimsOf({ model: 'باترول', year: 2020 })).toEqual(found);
  });

  test('keep the ids that ads link to', async () => {
    const id = '74656e71-4b66-85e2-80eb-66bab5dd0734';
    expect(z.uuid().parse(id)).toBe(id);
    expect(await guest.call(catalogueEndpoints.trim, { id })).toMatchObject({
      modelName: 'Patrol',
      name: 'XE 4.0',
      generation: { id: '1898615c-11c2-8358-8058-b489c0b2d3a5', name: 'Y62' },
    });
  });

  test('come in pages with no repeat or gap', async () => {
    const pages = [await trimsOf({ make: 'Toyota' })];
    while (pages.at(-1).nextCursor)
      pages.push(await trimsOf({ make: 'Toyota', after: pages.at(-1).nextCursor }));
    const ids = pages.flatMap(page => page.items.map(trim => trim.id));
    expect([ids.length, new Set(ids).size]).toEqual([pages[0].total, pages[0].total]);
    expect(await trimsOf({ make: 'Toyota', page: 2 })).toEqual(pages[1]);
  });

  test('are none for an unknown car, and a bad year or id is refused', async () => {
    expect(await trimsOf({ make: 'Toyota', model: 'Patrol' })).toMatchObject({ total: 0 });
    expect(await trimsOf({ make: 'Nobody' })).toMatchObject({ total: 0 });
    expect(await guest.refusal(catalogueEndpoints.trims, { year: 'new' })).toMatchObject({
      fields: { year: 'notANumber' },
    });
    for (const endpoint of [catalogueEndpoints.trim, catalogueEndpoints.onSale]) {
      expect(await guest.refusal(endpoint, { id: 'none' })).toMatchObject({ status: 404 });
    }
  });
});

test("a generation's ads are the active ones of its model and years", async () => {
  await publishCar(seller, { year: camry.generation.yearFrom, priceAed: 50_000 });
  await publishCar(seller, { year: camry.generation.yearTo, priceAed: 90_000 });
  await publishCar(seller, { year: 2010, priceAed: 15_000 });
  await publishCar(seller, { modelName: 'Corolla', priceAed: 30_000 });
  await draftCar(seller, { priceAed: 1000 });
  expect(await guest.call(catalogueEndpoints.onSale, camry.generation)).toEqual({
    count: 2,
    fromAed: 50_000,
    toAed: 90_000,
  });
});

describe("an ad's links", () => {
  const linked = { trimId: camry.id, generationId: camry.generation.id };
  const unlinked = { trimId: null, generationId: null };

  test.each([
    ['stay through other edits', { priceAed: 70_000, makeName: 'تويوتا' }, linked],
    ['take the generation from the trim', { generationId: 'another' }, linked],
    ['keep the generation without the trim', { trimId: null }, { ...linked, trimId: null }],
    ['go with the model', { modelName: 'Corolla' }, unlinked],
    ['go with the make', { makeName: 'Nissan' }, unlinked],
    ['go when the year leaves the generation', { year: 2012 }, unlinked],
    ['never point at nothing', { trimId: 'none', generationId: 'none' }, unlinked],
  ])('%s', async (_, changes, expected) => {
    const { id } = await draftCar(seller, { trimId: camry.id, mediaKeys: [] });
    expect(await seller.call(adEndpoints.update, { id, ...changes })).toMatchObject(expected);
  });
});
