import { adEndpoints } from '@sikka/contract/ads';
import { catalogueEndpoints } from '@sikka/contract/catalogue';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { importTrims } from '../../server/src/catalogue/importTrims';
import { loadShippedCatalogue } from '../../server/src/catalogue/shipped';
import { draftCar } from '../support/ads';
import { runAdminCommand } from '../support/builtServer';
import { startTestServer } from '../support/server';
import { workbookOf } from '../support/workbook';

let server;
beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.stop());

const importLines = (...lines) => importTrims(server.db, Buffer.from(lines.join('\n')));
const trimsOf = async (make, model) =>
  (await server.guest.call(catalogueEndpoints.trims, { make, model })).items;
const patrolXe = async () =>
  (await trimsOf('Nissan', 'Patrol')).find(({ name }) => name === 'XE 4.0');
const everything = () =>
  ['makes', 'models', 'generations', 'trims'].map(table =>
    server.db.all(`SELECT * FROM ${table}`).map(row => ({ ...row, imported: undefined })),
  );

test('the command adds a make, a model and a trim, and a running server serves them', async () => {
  const { dataDir } = server.settings;
  const file = join(dataDir, 'trims.xlsx');
  writeFileSync(
    file,
    workbookOf([
      ['New arrivals'],
      [
        'Brand',
        'Model',
        'Generation',
        'Year from',
        'Trim',
        'Body',
        'Power (hp)',
        'Length',
        'Equipment',
        'Notes',
      ],
      ['Sahra', 'Dune', 'D1', 2025, 'SE', 'SUV', 300, '4,950 mm', 'Winch, فتحة سقف'],
      ['SAHRA', 'dune', 'd1', 2025, 'SE+', 'دفع رباعي', '٣٤٠'],
    ]),
  );
  expect(await trimsOf('Sahra')).toEqual([]);

  const { stdout } = await runAdminCommand(dataDir, 'import-catalogue', file);
  expect(stdout).toBe(
    'Trims added: 2. Trims updated: 0.\nNew models: Sahra Dune.\nColumns ignored: Notes.\n',
  );
  expect(await trimsOf('sahra', 'dune')).toMatchObject([
    { name: 'SE', powerHp: 300, lengthMm: 4950, equipment: ['winch', 'sunroof'] },
    { name: 'SE+', bodyType: 'suv', powerHp: 340, lengthMm: null, generation: { name: 'D1' } },
  ]);
});

test('seats, drive, torque, weight, battery and range are parsed with their units', async () => {
  await importLines(
    'make,model,generation,from,trim,Seats,Drivetrain,Torque,Curb weight,Battery,Range',
    'Sahra,Dune,D1,2025,EV,٧,AWD,700 Nm,"2,450 kg",82.5 kWh,520 km',
  );
  expect(await trimsOf('Sahra')).toMatchObject([
    { seats: 7, drive: 'all', torqueNm: 700, kerbWeightKg: 2450, batteryKwh: 82.5, rangeKm: 520 },
  ]);
});

test('a correction changes only its columns, and ads keep their links', async () => {
  const before = await patrolXe();
  const seller = server.member();
  const { id } = await draftCar(seller, {
    makeName: 'Nissan',
    modelName: 'Patrol',
    trimId: before.id,
    mediaKeys: [],
  });
  expect(
    await importLines('make;model;generation;trim;0-100;height', 'نيسان;patrol;y62;xe 4.0;9,5;'),
  ).toMatchObject({ added: 0, updated: 1 });
  expect(await patrolXe()).toEqual({
    ...before,
    accel0to100s: 9.5,
    accel0to100sEstimate: null,
    heightMm: null,
  });
  expect(await seller.call(adEndpoints.update, { id, priceAed: 1 })).toMatchObject({
    trimId: before.id,
  });
});

test("a newer release corrects and drops its own rows, and leaves an operator's", async () => {
  await importLines(
    'make,model,generation,trim,yearTo,powerHp',
    'Nissan,Patrol,Y62,XE 4.0,2025,280',
    'Nissan,Patrol,Y62,Gazelle,2025,400',
  );
  const byName = async () =>
    (await trimsOf('Nissan', 'Patrol')).sort((a, b) => a.id.localeCompare(b.id));
  const imported = await byName();

  server.db.run("UPDATE trims SET powerHp = 1 WHERE name = 'SE 4.0'");
  server.db.run("UPDATE trims SET id = 'withdrawn' WHERE name = 'Nismo 5.6'");
  server.db.run("UPDATE catalogue_state SET shippedDigest = 'of an older release'");
  loadShippedCatalogue(server.db);

  expect(await byName()).toEqual(imported);
  expect(await patrolXe()).toMatchObject({ powerHp: 280, generation: { yearTo: 2025 } });
});

test('one wrong row stops them all, and every problem is named by its line', async () => {
  const before = everything();
  const failure = await importLines(
    'make,model,generation,trim,yearFrom,yearTo,fuel,lengthMm,wheelbaseMm,equipment',
    'Sahra,Dune,D1,S,2020,2024,petrol,4800,2800,winch',
    '',
    'Sahra,Dune,D1,SE,2020,2024,steam,4.8,2800,wings',
    'Sahra,Dune,D1,s,2020,2023,,,,',
    'Sahra,Dune,D2,S,2024,2021,,3000,3100,',
    'Sahra,Dune,D3,S,,,,,,',
    'Sahra,,D3,S,2020,,,,,',
  ).catch(error => error);
  expect(failure.message.split('\n')).toEqual([
    'Line 4: fuel "steam" is not one of petrol, diesel, hybrid, electric',
    'Line 4: lengthMm "4.8" is not a number from 2000 to 8000',
    'Line 4: equipment "wings" holds unknown equipment: wings',
    'Line 5: the same trim is on line 2',
    'Line 5: the generation has other years on line 2',
    'Line 6: yearTo is before yearFrom',
    'Line 6: wheelbaseMm is not less than lengthMm',
    'Line 7: yearFrom is needed',
    'Line 8: model "" needs a name',
    'Nothing was imported.',
  ]);
  expect(everything()).toEqual(before);
});

test('the shipped files pass the same checks, and importing them changes nothing', async () => {
  const before = everything();
  const folder = 'server/data/catalogue/trims';
  // An import skips the repeated headings.
  await importLines(...readdirSync(folder).map(file => readFileSync(join(folder, file), 'utf8')));
  expect(everything()).toEqual(before);
});
