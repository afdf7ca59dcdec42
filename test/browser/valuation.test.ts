import { browserForFile } from '../support/browser';
import { insertActiveCars } from '../support/prices';
import { serverForFile } from '../support/server';
import { signInAs } from '../support/signIn';
import { waitUntil } from '../support/waitUntil';

const server = await serverForFile();
const { open } = await browserForFile(server);
insertActiveCars(server, [...Array(5).fill({}), { year: 2020, priceAed: 84_000 }]);

const CAMRY_PATH = '/worth?makeName=Toyota&modelName=Camry&year=2019&mileageKm=60000';

test('a guest values a car in five taps', async () => {
  const app = await open('/');
  for (const label of ['What is it worth?', 'Toyota', 'Camry', '2019', '60,000']) {
    await app.push(label);
  }
  await app.sees(/About 7 in 10 cars like this/);
  await app.sees('Value by year');
});

test('a VIN answers the make, model and year', async () => {
  const app = await open('/worth');
  await app.field('Make, model or VIN').fill('1HGCM82633A004352');
  await app.push(/2003 Honda Accord/);
  await app.sees('What is the mileage?');
});

test('"Sell it" carries the answers through sign-in into a draft', async () => {
  const app = await open(`${CAMRY_PATH}&vin=4T1B11HK5KU999999`);
  await app.push('Sell it');
  await signInAs(app, server, server.member());
  await waitUntil(() =>
    expect(server.db.all(`SELECT * FROM ads WHERE status = 'draft'`)).toMatchObject([
      { vin: '4T1B11HK5KU999999', modelName: 'Camry', year: 2019, mileageKm: 60_000 },
    ]),
  );
});

test('a plate with too few ads offers an alert', async () => {
  const app = await open('/worth?kind=plate', { user: server.member() });
  await app.field('Number').fill('١٢٢١');
  await app.push('Show the value');
  await app.sees('Too few ads to give a value');
  await app.push('Save as alert');
  await app.sees('Alert created');
});
