import { catalogueEndpoints } from '@sikka/contract/catalogue';
import { publishCar } from '../support/ads';
import { serverForFile } from '../support/server';

const server = await serverForFile();

async function listAllMatches(filters) {
  const matches = [];
  let after;
  do {
    const page = await server.guest.call(catalogueEndpoints.bySpecs, { filters, after });
    matches.push(...page.items);
    after = page.nextCursor;
  } while (after);
  return matches;
}

test.each([
  [{ cylinderCounts: [8], seatCounts: [7] }, 'cylinders = 8 AND seats = 7'],
  [
    { drives: ['rear'], powerFrom: 500, powerTo: 650 },
    `drive = 'rear' AND powerHp BETWEEN 500 AND 650`,
  ],
  [
    { equipment: ['diffLock', 'coolBox'] },
    `equipment LIKE '%diffLock%' AND equipment LIKE '%coolBox%'`,
  ],
])('%j lists the trims where %s', async (filters, condition) => {
  const expected = server.db.column(`SELECT generationId || name FROM trims WHERE ${condition}`);
  const matches = await listAllMatches(filters);

  expect(expected.length).toBeGreaterThan(0);
  expect(matches.flatMap(({ id, trimNames }) => trimNames.map(name => id + name)).sort()).toEqual(
    expected.sort(),
  );
});

test('the 0-100 bound keeps only the quicker trims', async () => {
  const matches = await listAllMatches({ accelerationMax: 5 });
  const trimNames = matches
    .filter(match => match.modelName === 'G-Class')
    .flatMap(match => match.trimNames);

  expect(trimNames).toContain('AMG G 63');
  expect(trimNames).not.toContain('G 500');
});

test('the count on sale is of the ads that have the specs', async () => {
  const patrol = { makeName: 'Nissan', modelName: 'Patrol', year: 2020 };
  await publishCar(server.member(), {
    ...patrol,
    trimName: 'LE Platinum',
    cylinders: 8,
  });
  await publishCar(server.member(), { ...patrol, trimName: 'XE', cylinders: 6 });

  const matches = await listAllMatches({ cylinderCounts: [8] });
  expect(matches.filter(match => match.onSaleCount > 0)).toMatchObject([
    { modelName: 'Patrol', name: 'Y62', onSaleCount: 1 },
  ]);
});
