import { latestModelYear } from '@sikka/contract/limits';
import { vinEndpoints } from '@sikka/contract/vin';
import fc from 'fast-check';
import { sampleCars } from '../../dev/samples/cars';
import { readVinRules } from '../../server/src/vin/makerTables';
import { serverForFile } from '../support/server';
import { buildVin } from '../support/vins';

const { guest, catalogue } = await serverForFile();

const decode = vin => guest.call(vinEndpoints.decode, { vin });

test.each(['1HGCM82633A004352', '1hgcm826-33a 004352', 'I1HGCM82633A004352', '1HGCM٨٢٦٣٣A004352'])(
  '%s is a 2003 Honda Accord',
  async vin => {
    expect(await decode(vin)).toEqual({
      makeName: 'Honda',
      modelName: 'Accord',
      trimName: 'EX-V6',
      year: 2003,
      bodyType: 'coupe',
      fuel: 'petrol',
      transmission: 'automatic',
    });
  },
);

test.each([
  ['1HGCM82633A00435', 'vinLength'],
  ['1HGCM82633AOO4352', 'vinCharacters'],
])('%s is refused with %s', async (vin, problem) => {
  expect(await guest.refusal(vinEndpoints.decode, { vin })).toMatchObject({
    status: 400,
    fields: { vin: problem },
  });
});

test.each([
  ['WDDUG8CB_FA', { makeName: 'Mercedes-Benz', modelName: 'S-Class', trimName: 'S550' }],
  ['WBA5A5C5_FD', { modelName: '5 Series', trimName: '528i', year: 2015, engineL: 2 }],
  ['4JGDA5HB_HA', { modelName: 'GLE', bodyType: 'suv' }],
  ['JM1GJ1V5_F1', { makeName: 'Mazda', modelName: '6' }],
  ['JTDKN3DU_A0', { modelName: 'Prius', fuel: 'hybrid' }],
  ['5YJ3E1EA_KF', { modelName: 'Model 3', fuel: 'electric' }],
  ['1FTEF15N_LN', { modelName: 'F-150', year: 1990, bodyType: 'pickup' }],
])('%s gets the catalogue’s names and our choices', async (start, specs) => {
  expect(await decode(buildVin(start))).toMatchObject(specs);
});

/** The decoded year, make and model, without the blank ones. */
async function decodeTitle(vin) {
  const { year, makeName, modelName } = await decode(vin);
  return [year, makeName, modelName].filter(Boolean).join(' ');
}

test.each([
  ['MHFDX8FS_L0', '2020 Toyota Fortuner'],
  ['MHKE8FF2_MK', '2021 Toyota Rush'],
  ['MRJRS488_SP', '2025 Honda CR-V'],
  ['LVUDB21B_MF', '2021 Jetour X70'],
  ['LSJW74U9_NZ', '2022 MG ZS'],
  ['WVWZZZAUZGW', '2016 Volkswagen Golf'],
  ['JMYLYV97WGJ', '2016 Mitsubishi Pajero'],
])('%s, which vPIC lacks, is a %s', async (start, expectedTitle) => {
  expect(await decodeTitle(buildVin(start))).toBe(expectedTitle);
});

test.each([
  ['JN8AY2NY_H9', '2017 Nissan Patrol', 'an Armada'],
  ['JTEBL29J_75', '2007 Toyota Prado', 'a Land Cruiser'],
  ['KNAFX411_G5', '2016 Kia Cerato', 'a Forte'],
  ['KMHGN4JEBJU', '2018 Genesis G80', 'a Hyundai'],
  ['JE3BB36A_GU', '2016 Mitsubishi Lancer', 'an Eagle'],
  ['JE4LSW14_SZ', '2025 Mitsubishi Eclipse Cross', 'an Eagle'],
  ['JE3CX14X_MU', '2021 Mitsubishi', 'an Eagle'],
  ['VF3DDNFP_KJ', '2019 Peugeot 301', 'a 405'],
  ['VF3DANFP_KJ', '2019 Peugeot', 'a 405'],
])('%s is a %s and not %s', async (start, expectedTitle) => {
  expect(await decodeTitle(buildVin(start))).toBe(expectedTitle);
});

test.each([
  ['JN8AY2NC_H9', '2017 Nissan Armada'],
  ['JN8AT2MT_HW', '2017 Nissan Rogue'],
  ['KNAFX4A6_G5', '2016 Kia Forte'],
  ['WAUB4AF4_JA', '2018 Audi S4'],
])('the American import %s stays a %s', async (start, expectedTitle) => {
  expect(await decodeTitle(buildVin(start))).toBe(expectedTitle);
});

test.each([
  ['KNAGT414_J5', '2018 Kia Optima'],
  ['KNAG2412_N5', '2022 Kia K5'],
  ['JT111TJ8_V0', '1997 Toyota Land Cruiser'],
  ['WP0ZZZ92ZJS', '1988 Porsche'],
])('the year range of its rule makes %s a %s', async (start, expectedTitle) => {
  expect(await decodeTitle(buildVin(start))).toBe(expectedTitle);
});

test.each([
  ['a Mercedes type number holds no year', 'WDD22216_1A', 'Mercedes-Benz S-Class'],
  ['a general-export Nissan holds no year', 'JN1TANT32A0', 'Nissan X-Trail'],
  ['a mistyped Jeep is not a Chrysler', '1C4AAAAAAKW', ''],
  ['no maker has this prefix', '00000000000', ''],
])('an uncertain field stays blank: %s', async (_, start, expectedTitle) => {
  expect(await decodeTitle(buildVin(start))).toBe(expectedTitle);
});

test('models that share a code are candidates', async () => {
  expect(await decode(buildVin('LZWADAGA_PB'))).toEqual({
    makeName: 'Chevrolet',
    year: 2023,
    candidates: [
      { makeName: 'Chevrolet', modelName: 'Captiva' },
      { makeName: 'Chevrolet', modelName: 'Groove' },
    ],
  });
});

test('a spec that every trim of the model and year shares is added', async () => {
  expect(await decode(buildVin('JMYLYV97WGJ'))).toMatchObject({ bodyType: 'suv', fuel: 'petrol' });
});

test('a spec that differs between the trims stays blank', async () => {
  const camry = await decode(buildVin('JTNB29HK_M3'));
  expect(camry.modelName).toBe('Camry');
  expect(camry).not.toHaveProperty('fuel');
});

test('the tables use the catalogue’s names', () => {
  const unknownNames = readVinRules().flatMap(({ makeName, modelNames }) =>
    catalogue.findMake(makeName)?.name === makeName
      ? modelNames.filter(name => catalogue.findModel(makeName, name)?.name !== name)
      : [makeName],
  );
  expect(unknownNames).toEqual([]);
});

test('the VIN of every sample ad decodes to its car', async () => {
  const cars = sampleCars().map(car => car.fields);
  const titles = [];
  for (const { vin } of cars) titles.push(await decodeTitle(vin));
  expect(titles).toEqual(cars.map(car => `${car.year} ${car.makeName} ${car.modelName}`));
});

test('any well-formed VIN gets a reply, and never a year still to come', async () => {
  const prefixes = fc.constantFrom('1FT', '1G1', 'JTE', 'KMH', 'WBA', 'WP0', 'LSJ', 'SA9');
  const middles = fc.stringMatching(/^[A-HJ-NPR-Z0-9]{5}_[A-HJ-NPR-Z0-9]{2}$/);
  await fc.assert(
    fc.asyncProperty(prefixes, middles, async (prefix, middle) => {
      const { year = 0 } = await decode(buildVin(prefix + middle));
      expect(year).toBeLessThanOrEqual(latestModelYear());
    }),
    { seed: 17, numRuns: 200 },
  );
});
