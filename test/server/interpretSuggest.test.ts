import { interpretEndpoints } from '@sikka/contract/interpret';
import { draftCar, publishCar, publishPlate } from '../support/ads';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const seller = server.member();

await publishCar(seller, { modelName: 'Camry', priceAed: 40_000, regionalSpecs: 'korean' });
await publishCar(seller, { modelName: 'Camry', city: 'sharjah', description: 'With sunroof' });
await publishCar(seller, { modelName: 'Land Cruiser' });
await publishCar(seller, { makeName: 'Chevrolet', modelName: 'Camaro' });
await draftCar(seller, { modelName: 'Corolla' });
await publishPlate(seller, { number: '777' });
await publishPlate(seller, { number: '17775' });

/** Each suggestion as its filters' values and its count. */
async function suggested(kind, q) {
  const { items } = await server.guest.call(interpretEndpoints.suggest, { kind, q });
  return items.map(({ search, count }) => `${Object.values(search.filters).sort()}: ${count}`);
}

const toyotas = ['Toyota: 3', 'Land Cruiser,Toyota: 1', 'Camry,Toyota: 2'];

test.each([
  ['car', 'toy', toyotas],
  ['car', 'toyota', toyotas],
  ['car', 'تويو', toyotas],
  ['car', 'cam', ['Camry,Toyota: 2', 'Camaro,Chevrolet: 1']],
  ['car', 'toyota cam', ['Camry,Toyota: 2']],
  ['car', 'land cr', ['Land Cruiser,Toyota: 1']],
  ['car', 'camry in shar', ['Camry,Toyota,sharjah: 1']],
  ['car', 'under 50k camr', ['50000,Camry,Toyota: 1']],
  ['car', 'sunroof', ['sunroof: 1']],
  ['car', 'camry lady driven', ['Camry,Toyota: 2']],
  ['car', 'camry sunr', ['Camry,Toyota,sunroof: 1']],
  ['car', 'camry under 45k', ['45000,Camry,Toyota: 1']],
  ['car', 'camry under 45k kor', ['45000,Camry,Toyota,korean: 1']],
  ['car', 'corol', []],
  ['plate', 'dub', ['dubai: 2']],
  ['plate', 'دبي ثلا', ['3,dubai: 1', 'dubai,threeOfADigit: 2']],
])('on the %s tab, "%s" suggests only searches that find ads', async (kind, q, expected) => {
  expect(await suggested(kind, q)).toEqual(expected);
});

test.each([
  [10, 3],
  [90, 0],
])('after %i filler words, "toyo" is completed in %i ways', async (wordCount, expected) => {
  expect(await suggested('car', `${'a '.repeat(wordCount)}toyo`)).toHaveLength(expected);
});

test('a number is also offered as part of longer ones, on either tab', async () => {
  const { items } = await server.guest.call(interpretEndpoints.suggest, { q: 'plate 777' });
  expect([items.at(0), items.at(-1)]).toEqual([
    { search: { kind: 'plate', filters: { number: '777' } }, count: 1 },
    { search: { kind: 'plate', filters: { contains: '777' } }, count: 2 },
  ]);
});

test('the suggestions carry the sort and the ignored phrases of the text', async () => {
  const reply = await server.guest.call(interpretEndpoints.suggest, { q: 'cheapest camry 2.5L' });
  expect(reply).toMatchObject({ sort: 'priceAsc', ignored: ['2.5L'] });
});
