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
  let olderCar;
  beforeAll(async () => {
    insertActiveCars(server, Array(5).fill({ ...rareModel, year: 2022, priceAed: 100_000 }));
    [olderCar] = insertActiveCars(server, [{ ...rareModel, year: 2019, priceAed: 78_000 }]);
    await server.jobs.runAll();
    const years = range(600).map(index => 2004 + ((index * 7) % 22));
    insertActiveCars(
      server,
      years.map(year => ({ year })),
    );
    await server.jobs.runAll();
  });

  test('a thin model borrows that trend', async () => {
    const model = { makeName: 'Zephyrix', modelName: 'Scarcity' };
    insertActiveCars(server, Array(2).fill({ ...model, year: 2022, priceAed: 100_000 }));
    expect((await getValuation({ ...model, year: 2017 })).typicalAed).toBeGreaterThan(90_000);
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
