import { alertEndpoints } from '@sikka/contract/alerts';
import { catalogueEndpoints } from '@sikka/contract/catalogue';
import { interpretEndpoints } from '@sikka/contract/interpret';
import { myAdsEndpoints } from '@sikka/contract/myAds';
import { searchEndpoints } from '@sikka/contract/search';
import { publishCar } from '../support/ads';
import { inboxOf } from '../support/inbox';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const { guest } = server;
const seller = server.member();
const getGenerationId = text => server.catalogue.resolveName(text).generation.id;

const labelsById = new Map();
for (const [label, makeName, modelName, fields] of [
  ['g63', 'Mercedes', 'G63'],
  ['g500', 'Mercedes', 'G500'],
  ['e300', 'Mercedes', 'E300'],
  ['gle', 'Mercedes', 'GLE-Class'],
  ['silverado', 'Chevrolet', 'Silverado 1500'],
  ['j200 vxr', 'Toyota', 'Land Cruiser', { trimName: 'VXR 5.7' }],
  ['j300 gxr', 'Toyota', 'Land Cruiser', { trimName: 'GXR', year: 2023 }],
  ['misspelt', 'Toyota', 'Fortunner'],
  ['super safari', 'Nissan', 'Patrol', { trimName: 'Super Safari' }],
  ['le platinum', 'Nissan', 'Patrol', { trimName: 'LE Platinum' }],
  ['y62', 'Nissan', 'Patrol', { generationId: getGenerationId('y62') }],
  ['patrol 2019', 'Nissan', 'Patrol'],
  ['patrol 2026', 'Nissan', 'Patrol', { year: 2026 }],
]) {
  labelsById.set((await publishCar(seller, { makeName, modelName, ...fields })).id, label);
}

const listLabels = ({ items }) => items.map(({ id }) => labelsById.get(id)).reverse();
const findByFilters = async filters =>
  listLabels(await guest.call(searchEndpoints.cars, { filters }));

test.each([
  ['g63', ['g63']],
  ['g class', ['g63', 'g500']],
  ['mercedes e63', []],
  ['patrol super safari', ['super safari']],
  ['patrol platinum', ['le platinum']],
  ['فكسار', ['j200 vxr']],
  ['lc300', ['j300 gxr']],
  ['patrol y63', ['patrol 2026']],
  ['silverado', ['silverado']],
  ['silverado 1500', ['silverado']],
  ['mercedes gle', ['gle']],
  ['fortuner', ['misspelt']],
  ['g63 or silverado', ['g63', 'silverado']],
  ['lc300 or silverado', ['silverado', 'j300 gxr']],
  ['chevrolet or lc300', ['silverado', 'j300 gxr']],
  ['chevrolet or g63', ['g63', 'silverado']],
])('a search for "%s" finds %j', async (q, expected) => {
  const { filters } = await guest.call(interpretEndpoints.interpret, { q });
  expect(await findByFilters(filters)).toEqual(expected);
});

test('a generation excludes ads known to be of another, and matches the rest by year', async () => {
  const filters = { generations: [getGenerationId('y61')], yearTo: 2019 };
  expect(await findByFilters(filters)).toEqual(['super safari', 'patrol 2019']);
});

test("the catalogue's count of ads on sale excludes those of another generation", async () => {
  const { count } = await guest.call(catalogueEndpoints.onSale, { id: getGenerationId('y62') });
  expect(count).toBe(['le platinum', 'y62', 'patrol 2019'].length);
});

test('an ad is counted under its variant and under each broader one', async () => {
  const filters = { models: ['Patrol'], variants: ['Safari'] };
  expect(await guest.call(searchEndpoints.carCounts, { filters })).toMatchObject({
    total: 1,
    options: { variants: { 'LE Platinum': 1, LE: 1, Platinum: 1, 'Super Safari': 1, Safari: 1 } },
  });
});

test("a generation's count leaves out the other chosen models", async () => {
  const id = getGenerationId('lc300');
  const filters = { models: ['Land Cruiser', 'Patrol'], generations: [id] };
  expect(await guest.call(searchEndpoints.generationCounts, { filters })).toEqual({ [id]: 1 });
});

test.each([
  ['chevy', ['silverado']],
  ['amg g63', ['g63']],
  ['فكسار 2019', ['j200 vxr']],
  ['lc300', ['j300 gxr']],
])('My ads finds "%s"', async (q, expected) => {
  expect(listLabels(await seller.call(myAdsEndpoints.list, { q }))).toEqual(expected);
});

test('an alert for a variant fires only for that variant, and names it', async () => {
  const buyer = server.member();
  const filters = { makes: ['Volkswagen'], models: ['Golf'], variants: ['GTI'] };
  await buyer.call(alertEndpoints.create, { kind: 'car', filters });
  await publishCar(seller, { makeName: 'VW', modelName: 'Golf R' });
  await publishCar(seller, { makeName: 'VW', modelName: 'Golf GTI' });
  expect(await inboxOf(server, buyer)).toMatchObject([
    { title: 'New match: Volkswagen Golf GTI', body: '2019 Volkswagen Golf GTI · AED 75,000' },
  ]);
});
