import { getMonthlyPayment } from '@sikka/contract/loan';
import { searchEndpoints } from '@sikka/contract/search';
import { publishCar } from '../support/ads';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const seller = server.member();

for (const car of [
  {
    makeName: 'Toyota',
    modelName: 'Land Cruiser',
    seats: 7,
    powerHp: 400,
    equipment: ['panoramicRoof', 'coolBox'],
  },
  { makeName: 'Toyota', modelName: 'Hiace', seats: 14, powerHp: 150, equipment: ['coolBox'] },
  { makeName: 'Lexus', modelName: 'ES', seats: 5, powerHp: 300, equipment: ['sunroof'] },
  { makeName: 'Zapp', modelName: 'One', priceAed: 60_010 },
]) {
  await publishCar(seller, car);
}

async function findModelNames(filters) {
  const { items } = await server.guest.call(searchEndpoints.cars, { filters });
  return items.map(car => car.modelName).sort();
}

test.each([
  [
    'a model narrows only its own make',
    { makes: ['lexus', 'تويوتا'], models: ['landcruiser'] },
    ['ES', 'Land Cruiser'],
  ],
  [
    'a model of no chosen make narrows them all',
    { makes: ['Lexus', 'Zapp'], models: ['One'] },
    ['One'],
  ],
  ['a make is excluded in any spelling', { excludedMakes: ['تويوتا', 'ZAPP'] }, ['ES']],
  ['nine seats means nine or more', { seatCounts: [9] }, ['Hiace']],
  ['an unknown power is below no bound', { powerTo: 300 }, ['ES', 'Hiace']],
  ['all chosen equipment is required', { equipment: ['sunroof', 'coolBox'] }, ['Land Cruiser']],
  ['a panoramic roof counts as a sunroof', { equipment: ['sunroof'] }, ['ES', 'Land Cruiser']],
])('%s', async (_name, filters, expected) => {
  expect(await findModelNames(filters)).toEqual(expected);
});

test('the monthly bound is the rounded figure that the ad shows', async () => {
  expect(getMonthlyPayment(60_010)).toBe(920);
  expect(await findModelNames({ monthlyMax: 920 })).toEqual(['One']);
  expect(await findModelNames({ monthlyMax: 919 })).toEqual([]);
});

test('equipment is counted together with the equipment already chosen', async () => {
  const filters = { equipment: ['sunroof'] };
  const { options } = await server.guest.call(searchEndpoints.carCounts, { filters });
  expect(options.equipment).toMatchObject({ sunroof: 2, coolBox: 1 });
});
