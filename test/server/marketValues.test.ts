import { adEndpoints } from '@sikka/contract/ads';
import { priceEndpoints } from '@sikka/contract/prices';
import { range } from 'd3-array';
import { aCar } from '../support/ads';
import { insertActiveCars } from '../support/prices';
import { openReleaseFixture } from '../support/releaseFixture';
import { serverForFile } from '../support/server';

const server = await serverForFile();

const getValuation = fields =>
  server.guest.call(priceEndpoints.valuation, { subject: aCar(fields) });

test('a valuation gives the value of each nearby year that is on sale', async () => {
  const model = { makeName: 'Nissan', modelName: 'Patrol' };
  const years = [2017, 2019, 2020].flatMap(year => Array(5).fill(year));
  insertActiveCars(
    server,
    years.map(year => ({ ...model, year, priceAed: 15_000 * (year - 2010) })),
  );

  const { typicalAed, valuesByYear } = await getValuation(model);

  expect(valuesByYear).toMatchObject([{ year: 2020 }, { year: 2019, typicalAed }, { year: 2017 }]);
});

describe('in a market whose cars lose no value with age', () => {
  const rareModel = { makeName: 'Zephyrix', modelName: 'Rarity' };
  let olderCar, initialValuation;
  beforeAll(async () => {
    insertActiveCars(server, Array(5).fill({ ...rareModel, year: 2022, priceAed: 100_000 }));
    [olderCar] = insertActiveCars(server, [{ ...rareModel, year: 2019, priceAed: 68_000 }]);
    await server.jobs.runAll();
    initialValuation = await getValuation({ ...rareModel, year: 2025 });
    const cars = range(400).map(index => ({
      makeName: 'Zephyrix',
      modelName: `Quorix ${index % 100}`,
      year: 2004 + (index % 22),
    }));
    insertActiveCars(server, cars);
    await server.jobs.runAll();
  });

  test('a newer car of a thin model is worth less than by the default effects', async () => {
    const { typicalAed } = await getValuation({ ...rareModel, year: 2025 });
    expect(typicalAed).toBeLessThan(0.9 * initialValuation.typicalAed);
  });

  test('a car of an unchanged model is rated again', async () => {
    const { items } = await server.guest.call(adEndpoints.cards, { ids: [olderCar.id] });
    expect(items[0].priceRating).toBe('good');
  });
});

test('the upgrade from 0.1.0 queues every car for a new rating', async () => {
  const fixture = await openReleaseFixture('0.1.0');
  const { db, jobs } = fixture.server;
  try {
    db.run(`UPDATE ads SET priceRating = 'tooLow' WHERE kind = 'car' AND status = 'active'`);
    await jobs.runAll();
    expect(db.column('SELECT DISTINCT priceRating FROM ads')).toEqual([null]);
  } finally {
    await fixture.close();
  }
});
