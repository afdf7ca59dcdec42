import { adEndpoints } from '@sikka/contract/ads';
import { catalogueEndpoints } from '@sikka/contract/catalogue';
import { catalogueSpecEndpoints } from '@sikka/contract/catalogueSpecs';
import { parseReply } from '@sikka/contract/reply';
import { importTrims } from '../../server/src/catalogue/importTrims';
import { serverForFile } from '../support/server';
import { importSheet } from '../support/stock';

const server = await serverForFile();
const seller = server.member();

const HEADINGS =
  'make,model,generation,yearFrom,yearTo,trim,fuel,engineL,cylinders,powerHp,drive,seats,accel0to100s,kerbWeightKg,equipment';

async function importModel(model, { basePowerHp = 170 } = {}) {
  const rows = [
    `A,2010,2019,Classic,petrol,2.0,4,140,rear,5,11,1500,`,
    `B,2020,,Base,petrol,2.0,4,${basePowerHp},front,7,9.5,1600,rearCamera`,
    `B,2020,,Top,petrol,3.5,6,300,all,7,,1900,sunroof|rearCamera`,
  ];
  const lines = [HEADINGS, ...rows.map(row => `Toyota,${model},${row}`)];
  await importTrims(server.db, Buffer.from(lines.join('\n')));
  await server.jobs.runAll();
}

await importModel('Dune');
const DUNE = { makeName: 'Toyota', modelName: 'Dune', year: 2022 };
const trims = await seller.call(catalogueEndpoints.trims, { make: 'Toyota', model: 'Dune' });
const getTrimId = name => trims.items.find(trim => trim.name === name).id;

const createCar = fields => seller.call(adEndpoints.create, { kind: 'car', ...DUNE, ...fields });
const updateCar = ({ id }, fields) => seller.call(adEndpoints.update, { id, ...fields });
const reloadCar = ({ id }) => seller.call(adEndpoints.get, { id });

test('an ad takes its specs from its trim', async () => {
  expect(await createCar({ trimId: getTrimId('Base') })).toMatchObject({
    seats: 7,
    cylinders: 4,
    drive: 'front',
    powerHp: 170,
    equipment: ['rearCamera'],
    accel0to100s: 9.5,
    accel0to100sEstimate: null,
    statedSpecs: [],
  });
});

test('an ad without a trim takes only what all trims of its year share', async () => {
  expect(await createCar()).toMatchObject({
    seats: 7,
    cylinders: null,
    drive: null,
    powerHp: null,
    equipment: ['rearCamera'],
    accel0to100s: null,
  });
});

test.each([
  [{ engineL: 3.5 }, 300],
  [{ trimName: 'top' }, 300],
  [{ year: 2015 }, 140],
  [{ engineL: 5 }, null],
  [{ engineL: 3.5, fuel: 'diesel' }, null],
  [{ makeName: 'Mercedes', modelName: 'G63', year: 2021 }, 577],
])('%j narrows the trims to a power of %s', async (fields, powerHp) => {
  expect(await createCar(fields)).toMatchObject({ powerHp });
});

test('an estimated 0-100 time is stored, and marked as an estimate', async () => {
  const ad = await createCar({ trimId: getTrimId('Top') });
  expect(ad).toMatchObject({ accel0to100s: null, accel0to100sEstimate: expect.any(Number) });
  expect(server.ads.find(ad.id).accel0to100s).toBe(ad.accel0to100sEstimate);
});

test('a change of trim updates the derived specs and keeps the stated ones', async () => {
  const ad = await createCar({ trimId: getTrimId('Base'), powerHp: 170, equipment: [] });
  expect(await updateCar(ad, { trimId: getTrimId('Top') })).toMatchObject({
    cylinders: 6,
    powerHp: 170,
    equipment: [],
    statedSpecs: ['powerHp', 'equipment'],
  });
});

test('null returns a stated spec to the catalogue', async () => {
  const ad = await createCar({ seats: 8 });
  expect(await updateCar(ad, { seats: null })).toMatchObject({ seats: 7, statedSpecs: [] });
});

test('a catalogue correction updates a derived spec but not a stated one', async () => {
  await importModel('Wadi');
  const derived = await createCar({ modelName: 'Wadi', engineL: 2 });
  const stated = await createCar({ modelName: 'Wadi', engineL: 2, powerHp: 170 });
  await importModel('Wadi', { basePowerHp: 175 });
  expect(await reloadCar(derived)).toEqual({ ...derived, powerHp: 175 });
  expect(await reloadCar(stated)).toEqual(stated);
});

test.each([null, 170])('a derived value is no conflict with a baseline of %s', async powerHp => {
  const ad = await createCar({ trimId: getTrimId('Top') });
  const updated = await updateCar(ad, { powerHp: 320, baseline: { powerHp } });
  expect(updated.powerHp).toBe(320);
});

test('a value that another device stated is a conflict', async () => {
  const ad = await createCar({ seats: 8 });
  const edit = { id: ad.id, seats: 6, baseline: { seats: null } };
  expect(await seller.refusal(adEndpoints.update, edit)).toMatchObject({ code: 'editConflict' });
});

test('an electric car has no engine size or cylinders', async () => {
  const ad = await createCar({ engineL: 2, cylinders: 4 });
  expect(await updateCar(ad, { fuel: 'electric' })).toMatchObject({
    engineL: null,
    cylinders: null,
    statedSpecs: [],
  });
});

test.each([
  [{ seats: 0 }, { seats: 'seatsRange' }],
  [{ cylinders: 4.5 }, { cylinders: 'notWhole' }],
  [{ drive: 'left' }, { drive: 'notAChoice' }],
])('%j is rejected', async (input, fields) => {
  expect(await seller.refusal(adEndpoints.create, { kind: 'car', ...input })).toMatchObject({
    fields,
  });
});

test('the specs for an unsaved form equal those of the saved ad', async () => {
  const specs = await server.guest.call(catalogueSpecEndpoints.get, { ...DUNE, engineL: 3.5 });
  expect(specs.powerHp).toBe(300);
  expect(await createCar({ engineL: 3.5 })).toMatchObject(specs);
});

test('an ad that was cached before it had specs still parses', async () => {
  const missingFields = /^(seats|cylinders|drive|powerHp|equipment|statedSpecs|accel)/;
  const entries = Object.entries(await createCar()).filter(([name]) => !missingFields.test(name));
  const parsed = parseReply(adEndpoints.get.reply, Object.fromEntries(entries));
  expect(parsed).toMatchObject({ seats: null, equipment: [], statedSpecs: [] });
});

test("a newer server's drive and equipment are omitted from a parsed ad", async () => {
  const reply = { ...(await createCar()), drive: 'sixWheel', equipment: ['snorkel', 'winch'] };
  expect(parseReply(adEndpoints.get.reply, reply)).toMatchObject({
    drive: null,
    equipment: ['winch'],
  });
});

test('a sheet states only the specs that differ from the ad', async () => {
  const ad = await createCar({ engineL: 2 });
  await importSheet(seller, `Sikka ID,Make,Model,Seats,Power\n${ad.id},Toyota,Dune,7,190`);
  expect(await reloadCar(ad)).toMatchObject({ powerHp: 190, statedSpecs: ['powerHp'] });
});

test('a power range in a sheet omits the cell and imports the row', async () => {
  const ad = await createCar({ engineL: 2 });
  await importSheet(
    seller,
    `Sikka ID,Make,Model,Price,HP\n${ad.id},Toyota,Dune,50000,100 - 199 HP`,
  );
  expect(await reloadCar(ad)).toMatchObject({ priceAed: 50_000, powerHp: 170 });
});
