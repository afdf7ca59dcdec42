import { adEndpoints } from '@sikka/contract/ads';
import { searchEndpoints } from '@sikka/contract/search';
import { CHUNK_SIZE } from '../../server/src/search/indexWriter';
import { draftCar, publishCar } from '../support/ads';
import { serverForFile } from '../support/server';
import { newModerator } from '../support/trust';

const server = await serverForFile();
const seller = server.member();

async function countMakes(text) {
  const counts = await server.guest.call(searchEndpoints.carCounts, { filters: { text } });
  return counts.options.makes;
}

test('two spellings of a make in different chunks are one option', async () => {
  await publishCar(seller, { makeName: 'Zapp' });
  server.db.run(`UPDATE sqlite_sequence SET seq = seq + ? WHERE name = 'ads'`, CHUNK_SIZE);
  await publishCar(seller, { makeName: 'ZAPP' });
  expect(await countMakes('zapp')).toEqual({ Zapp: 2 });
});

test("a hidden ad's spelling stops naming the option", async () => {
  const offensiveCar = await publishCar(seller, { makeName: 'Yugo 💩' });
  await publishCar(seller, { makeName: 'Yugo' });
  await newModerator(server).hide(offensiveCar);
  await server.jobs.runAll();
  expect(await countMakes('yugo')).toEqual({ Yugo: 1 });
});

test("a deleted ad's spelling is replaced by that of an older draft published after it", async () => {
  const olderDraft = await draftCar(seller, { makeName: 'Trabant' });
  const newerCar = await publishCar(seller, { makeName: 'TRA-BANT' });
  await seller.call(adEndpoints.publish, { id: olderDraft.id });
  await seller.call(adEndpoints.remove, { id: newerCar.id });
  expect(await countMakes('trabant')).toEqual({ Trabant: 1 });
});

test.each(['constructor', 'all', 'A:B%_', '???', '比亚迪汽车'])(
  'the make and model %s are found and counted',
  async name => {
    await publishCar(seller, { makeName: name, modelName: name });
    const filters = { makes: [name], models: [name] };
    const { total, options } = await server.guest.call(searchEndpoints.carCounts, { filters });
    expect([total, Object.entries(options.models)]).toEqual([1, [[name, 1]]]);
  },
);
