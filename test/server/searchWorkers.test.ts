import { adEndpoints } from '@sikka/contract/ads';
import { searchEndpoints } from '@sikka/contract/search';
import { publishCar } from '../support/ads';
import { startServerProcess } from '../support/process';

const server = await startServerProcess({
  env: {
    SEARCH_WORKER_THRESHOLD: '0',
    NODE_OPTIONS: `--import ${new URL('../support/registerTsxInWorkers.mjs', import.meta.url)}`,
  },
  async prepare(testServer) {
    const seller = testServer.member();
    const camry = await publishCar(seller, { makeName: 'Toyota', modelName: 'Camry', year: 2020 });
    const patrol = await publishCar(seller, { makeName: 'Nissan', modelName: 'Patrol' });
    const { generations } = testServer.catalogue.findModel('Toyota', 'Camry');
    const generation = generations.find(
      ({ yearFrom, yearTo }) => yearFrom <= 2020 && yearTo >= 2020,
    );
    return { seller, camry, patrol, generation };
  },
});
afterAll(server.stop);

const { camry, patrol, generation } = server.prepared;
const seller = server.as(server.prepared.seller);
const filters = { makes: ['Toyota'] };

test('a worker returns a page', async () => {
  const page = await seller.call(searchEndpoints.cars, { filters });
  expect(page).toMatchObject({ total: 1, items: [{ id: camry.id }] });
});

test('a worker returns option counts', async () => {
  const { options } = await seller.call(searchEndpoints.carCounts, { filters });
  expect(options.models).toEqual({ Camry: 1 });
});

test('a worker returns generation counts', async () => {
  const query = { filters: { generations: [generation.id] } };
  expect(await seller.call(searchEndpoints.generationCounts, query)).toEqual({
    [generation.id]: 1,
  });
});

test('a worker sees a change as soon as it is committed', async () => {
  const query = { filters: { makes: ['Nissan'] } };
  expect((await seller.call(searchEndpoints.cars, query)).total).toBe(1);
  await seller.call(adEndpoints.remove, { id: patrol.id });
  expect((await seller.call(searchEndpoints.cars, query)).total).toBe(0);
});

test('an invalid cursor is refused with status 400', async () => {
  expect(await seller.refusal(searchEndpoints.cars, { after: 'x' })).toMatchObject({
    status: 400,
    fields: { after: 'badCursor' },
  });
});
