import { vinEndpoints } from '@sikka/contract/vin';
import { draftCar, publishCar } from '../support/ads';
import { serverForFile } from '../support/server';
import { createAlias } from '../support/trust';
import { buildVin } from '../support/vins';

const server = await serverForFile();

const ALSVIN = { makeName: 'Changan', modelName: 'Alsvin' };
const EADO = { makeName: 'Changan', modelName: 'Eado' };

let serial = 100_000;
const generateVin = pattern => buildVin(`${pattern}_PA`, ++serial);

/** Publishes one ad for each car, from a new seller and with a new VIN of this pattern. */
const publishFromNewSellers = (pattern, cars) =>
  Promise.all(cars.map(car => publishCar(server.member(), { vin: generateVin(pattern), ...car })));

const lookUp = pattern => server.guest.call(vinEndpoints.decode, { vin: generateVin(pattern) });

test('a model that three sellers published becomes a candidate', async () => {
  await publishFromNewSellers('LS5A2AAA', [ALSVIN, ALSVIN, ALSVIN]);
  expect(await lookUp('LS5A2AAA')).toEqual({
    makeName: 'Changan',
    year: 2023,
    candidates: [ALSVIN],
  });
});

test('one seller’s three cars are not enough', async () => {
  const seller = server.member();
  for (let count = 0; count < 3; count++) {
    await publishCar(seller, { vin: generateVin('LS5A2BBB'), ...ALSVIN });
  }
  expect(await lookUp('LS5A2BBB')).not.toHaveProperty('candidates');
});

test('three aliases of one mailbox are not enough', async () => {
  const seller = server.member();
  for (let count = 0; count < 3; count++) {
    await publishCar(createAlias(server, seller), { vin: generateVin('LS5A2BCD'), ...ALSVIN });
  }
  expect(await lookUp('LS5A2BCD')).not.toHaveProperty('candidates');
});

test('one car on three accounts is not enough', async () => {
  const car = { vin: generateVin('LS5A2CCC'), ...ALSVIN };
  await publishFromNewSellers('LS5A2CCC', [car, car, car]);
  expect(await lookUp('LS5A2CCC')).not.toHaveProperty('candidates');
});

test('a model that a quarter of the sellers dispute is not offered', async () => {
  await publishFromNewSellers('LS5A2DDD', [ALSVIN, ALSVIN, ALSVIN, EADO]);
  expect(await lookUp('LS5A2DDD')).not.toHaveProperty('candidates');
});

test('a draft does not count', async () => {
  await publishFromNewSellers('LS5A2EEE', [ALSVIN, ALSVIN]);
  await draftCar(server.member(), { vin: generateVin('LS5A2EEE'), ...ALSVIN });
  expect(await lookUp('LS5A2EEE')).not.toHaveProperty('candidates');
});

test('a hidden ad does not count', async () => {
  const [ad] = await publishFromNewSellers('LS5A2FFF', [ALSVIN, ALSVIN, ALSVIN]);
  server.db.run(`UPDATE ads SET status = 'hidden' WHERE id = ?`, ad.id);
  expect(await lookUp('LS5A2FFF')).not.toHaveProperty('candidates');
});

test('the learned model comes first among the candidates of a table', async () => {
  const groove = { makeName: 'Chevrolet', modelName: 'Groove' };
  await publishFromNewSellers('LZWADAGA', [groove, groove, groove]);
  const { candidates } = await lookUp('LZWADAGA');
  expect(candidates.map(candidate => candidate.modelName)).toEqual(['Groove', 'Captiva']);
});
