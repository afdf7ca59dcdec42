import { alertEndpoints } from '@sikka/contract/alerts';
import { getMonthlyPayment } from '@sikka/contract/loan';
import { searchEndpoints } from '@sikka/contract/search';
import fc from 'fast-check';
import { createQueries } from '../../bench/suites/search/queries';
import { createGenerator } from '../../bench/support/generate';
import { generateSpecs } from '../../bench/support/generateSpecs';
import { createRandom } from '../../bench/support/random';
import { createAlertIndex } from '../../server/src/alerts/alertIndex';
import { publishCar, publishPlate } from '../support/ads';
import { inboxOf } from '../support/inbox';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const { ads, catalogue, db } = server;
const seller = server.member();

// Ten of a kind fit within an alert's daily cap, and on one page of results.
const generate = createGenerator(createRandom(1), catalogue);
const specRandom = createRandom(2);
const cars = Array.from({ length: 10 }, () => ({
  ...generate.car(),
  ...generateSpecs(specRandom),
}));
const plates = Array.from({ length: 10 }, generate.plate);
Object.assign(cars[0], { makeName: 'Zäpp Motors', modelName: 'Z-One' });
const adIds = [];
for (const car of cars) adIds.push((await publishCar(seller, car)).id);
for (const plate of plates) adIds.push((await publishPlate(seller, plate)).id);

const spellings = [
  name => name,
  name => name.toUpperCase(),
  name => catalogue.findMake(name)?.nameAr ?? name,
];
const generations = cars.flatMap(
  car => catalogue.findModel(car.makeName, car.modelName)?.generations.map(each => each.id) ?? [],
);

const specFilters = cars.flatMap(car => [
  { excludedMakes: [car.makeName, 'Toyota'] },
  { seatCounts: [5, 9], cylinderCounts: [car.cylinders ?? 4] },
  { drives: [car.drive ?? 'all'] },
  { powerFrom: car.powerHp ?? 1 },
  { powerTo: car.powerHp ?? 2500 },
  { accelerationMax: (car.powerHp ?? 1000) / 40 },
  { equipment: car.equipment.slice(0, 2) },
  { monthlyMax: getMonthlyPayment(car.priceAed) },
]);

/** Drawn around the ads on sale, so that a search takes some and leaves others. */
const searches = fc
  .record({
    seed: fc.integer({ min: 1, max: 1_000_000 }),
    kind: fc.constantFrom('car', 'plate'),
    respell: fc.constantFrom(...spellings),
    extra: fc.oneof(
      { weight: 4, arbitrary: fc.constant({}) },
      fc.record({ generations: fc.subarray(generations) }),
      { weight: 5, arbitrary: fc.constantFrom(...specFilters) },
    ),
  })
  .map(({ seed, kind, respell, extra }) => {
    const random = createRandom(seed);
    const onSale = { ...generate, car: () => random.pick(cars), plate: () => random.pick(plates) };
    const { filters } = createQueries(random, onSale)[kind]();
    const ofCars = kind === 'car' && { ...extra, makes: filters.makes?.map(respell) };
    return { kind, filters: { ...filters, ...ofCars } };
  });

const relistAll = () =>
  db.transaction(() => adIds.forEach(id => ads.act(ads.act(ads.find(id), 'pause'), 'resume')));

async function subscribeNewBuyer(search) {
  const buyer = server.member();
  return { buyer, search, alert: await buyer.call(alertEndpoints.create, search) };
}

test('an alert tells of exactly the ads that its search shows', async () => {
  const sizes = new Set();
  const searchBatches = fc.array(searches, { minLength: 10, maxLength: 10 });
  const agree = fc.asyncProperty(searchBatches, fc.boolean(), async (batch, afterUpgrade) => {
    const subscriptions = await Promise.all(batch.map(subscribeNewBuyer));
    if (afterUpgrade) {
      db.run('DELETE FROM alert_index_state');
      createAlertIndex(server).recreateIfOutdated();
    }
    relistAll();

    for (const { buyer, alert, search } of subscriptions) {
      const told = await inboxOf(server, buyer);
      await buyer.call(alertEndpoints.remove, { id: alert.id });

      const { items } = await buyer.call(searchEndpoints[`${search.kind}s`], search);
      expect(told.map(each => each.adId).sort()).toEqual(items.map(ad => ad.id).sort());
      sizes.add(items.length);
    }
  });
  await fc.assert(agree, { seed: 1, numRuns: 15 });
  expect(sizes.size).toBeGreaterThan(6);
});
