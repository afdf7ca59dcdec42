import { draftCar } from '../support/ads';
import { browserForFile } from '../support/browser';
import { ACCORD, onlyAd } from '../support/selling';
import { serverForFile } from '../support/server';
import { buildVin } from '../support/vins';

const server = await serverForFile();
const { open } = await browserForFile(server);

const GRAND_CHEROKEE = '1C4RJEAG2EC476429';
const UNKNOWN_VIN = '00000000000000AA1';

async function startWith(vin, user) {
  const app = await open('/sell/car', { user });
  await app.field('VIN').fill(vin);
  return app;
}

test('a VIN prefills make, model and year, and all can be edited', async () => {
  const user = server.member();
  const app = await startWith('1hgcm8-2633 a004352', user);
  await app.push('Continue');
  await app.control('Model: Accord').waitFor();
  await app.expectValue('Year', '2003');

  await app.field('Year').fill('2004');
  await app.push('Make: Honda');
  await app.field('Search').fill('نيسان');
  await app.push('Nissan', 'radio');
  await app.push('Model: Choose');
  await app.field('Search').fill('Figaro');
  await app.push('Use “Figaro”', 'radio');
  await onlyAd(server, user, { vin: ACCORD, makeName: 'Nissan', modelName: 'Figaro', year: 2004 });
});

test('a second decode keeps what the seller edited, even after a restart', async () => {
  const user = server.member();
  const app = await startWith(ACCORD, user);
  await app.push('Continue');
  await app.control('Make: Honda').waitFor();
  await app.field('Year').fill('2015');
  await onlyAd(server, user, { year: 2015 });
  await app.waitForURL(/sell\/car\/./);
  await app.restart();

  await app.sees('Step 2 of 4 · Specs');
  await app.push('Back');
  await app.sees('2003 Honda Accord');
  await app.field('VIN').fill(GRAND_CHEROKEE);
  await onlyAd(server, user, { makeName: 'Jeep', modelName: 'Grand Cherokee', year: 2015 });
});

test('a failed decode does not block, and is retried', async () => {
  const app = await open('/sell/car', { user: server.member() });
  await app.route(/\/vin\//, route => route.abort());
  await app.field('VIN').fill(ACCORD);
  await app.push('Continue');
  await app.control('Make: Choose').waitFor();
  await app.getByText('We can’t look up this VIN right now').waitFor();
  expect(await app.getByText('Some specs could not be found').count()).toBe(0);

  await app.unroute(/\/vin\//);
  await app.control('Model: Accord').waitFor();
});

test('another VIN clears the trim of a saved draft', async () => {
  const user = server.member();
  const app = await startWith(buildVin('JN8AY2NY_H9'), user);
  await app.push('Continue');
  await app.push('Y62', 'radio');
  await app.push('LE Platinum 5.6', 'radio');
  await onlyAd(server, user, { trimName: 'LE Platinum 5.6', engineL: 5.6 });
  await app.waitForURL(/sell\/car\/./);
  await app.restart();
  await app.control('LE Platinum 5.6', 'radio').waitFor();

  await app.push('Back');
  await app.sees('2017 Nissan Patrol');
  await app.field('VIN').fill(ACCORD);
  await onlyAd(server, user, {
    modelName: 'Accord',
    trimName: 'EX-V6',
    bodyType: 'coupe',
    engineL: null,
  });
});

test('a candidate is picked with a tap', async () => {
  const user = server.member();
  const app = await startWith(buildVin('LZWADAGA_PB'), user);
  await app.push('Chevrolet Groove', 'radio');
  await onlyAd(server, user, { modelName: 'Groove', year: 2023, bodyType: 'suv' });
});

test('a trim fills what the VIN could not', async () => {
  const user = server.member();
  const app = await startWith(UNKNOWN_VIN, user);
  await app.push('Continue');
  await app.sees('Some specs could not be found');
  await app.push('Make: Choose');
  await app.push('Honda', 'radio');
  await app.push('Model: Choose');
  await app.push('Accord', 'radio');
  await app.field('Year').fill('2024');
  await app.push('Manual', 'radio');
  await app.push('EX 1.5 Turbo', 'radio');
  await onlyAd(server, user, {
    trimName: 'EX 1.5 Turbo',
    trimId: expect.any(String),
    generationId: expect.any(String),
    bodyType: 'sedan',
    fuel: 'petrol',
    engineL: 1.5,
    transmission: 'manual',
  });
});

test('where two generations share a year, the seller chooses one', async () => {
  const user = server.member();
  const { id } = await draftCar(user, { makeName: 'Nissan', modelName: 'Patrol', color: null });
  const app = await open(`/sell/car/${id}`, { user });
  await app.push('Y62', 'radio');
  await app.push('Nismo 5.6', 'radio');
  const first = await onlyAd(server, user, { trimName: 'Nismo 5.6', engineL: 5.6 });
  await app.push('Y61', 'radio');
  await app.push('Safari 4.8 3-door', 'radio');
  const second = await onlyAd(server, user, { trimName: 'Safari 4.8 3-door', engineL: 4.8 });
  expect(second.generationId).not.toBe(first.generationId);
});

test('a trim fills in power and equipment, and only a correction is stated', async () => {
  const user = server.member();
  const app = await startWith(buildVin('W1NYC7GJ_NX'), user);
  await app.push('Continue');
  await app.push('AMG G 63', 'radio');
  await app.getByPlaceholder('577').waitFor();
  await app.expectValue('Power', '577');

  await app.field('Power').fill('700');
  await app.getByRole('button', { name: /^Equipment: \d+ selected/ }).click();
  await app.push('Winch', 'checkbox');
  await app.push('Close');
  await onlyAd(server, user, {
    powerHp: 700,
    cylinders: 8,
    equipment: expect.arrayContaining(['winch', 'leatherSeats']),
    statedSpecs: ['powerHp', 'equipment'],
  });

  await app.push('Reset to the catalogue');
  await onlyAd(server, user, { powerHp: 577, statedSpecs: [] });
});

test('an electric car is not asked for its engine size', async () => {
  const user = server.member();
  const app = await startWith(ACCORD, user);
  await app.push('Continue');
  await app.field('Engine').fill('2.4');
  await app.push('Electric', 'radio');
  await app.stopsSeeing('Engine');
  await onlyAd(server, user, { fuel: 'electric', engineL: null });
});

test('a VIN that lacks only the engine size shows no warning', async () => {
  const app = await startWith(buildVin('MDHBN8AD_NG'), server.member());
  await app.push('Continue');
  await app.control('Model: Sunny').waitFor();
  await app.expectValue('Engine', '');
  expect(await app.getByText('Some specs could not be found').count()).toBe(0);
});
