import { latestModelYear } from '@sikka/contract/limits';
import { vinEndpoints } from '@sikka/contract/vin';
import fc from 'fast-check';
import { checkDigitOf } from '../../server/src/vin/structure';
import { serverForFile } from '../support/server';

const { guest } = await serverForFile();

const decode = vin => guest.call(vinEndpoints.decode, { vin });

/** A whole VIN from its first eleven characters. A `_` becomes the right check digit. */
function vinLike(start) {
  const vin = `${start}123456`;
  return vin.replace('_', checkDigitOf(vin));
}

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
  expect(await decode(vinLike(start))).toMatchObject(specs);
});

test.each([
  ['a Patrol is no Armada', 'JN8AY2NY_H9', { makeName: 'Nissan', modelName: 'Patrol', year: 2017 }],
  ['a Prado is no Land Cruiser', 'JTEBL29J_75', { makeName: 'Toyota', year: 2007 }],
  ['a Cerato is no Forte', 'KNAFX411_G5', { makeName: 'Kia', year: 2016 }],
  ['a wrong check digit rules out the patterns', '1HGCM826A3A', { makeName: 'Honda' }],
  ['a Mercedes type number holds no year', 'WDD22216_1A', { makeName: 'Mercedes-Benz' }],
  ['a European Volkswagen has a year', 'WVWZZZAUZGW', { makeName: 'Volkswagen', year: 2016 }],
  ['a Chinese car has a year', 'LSJW74U9_NZ', { makeName: 'MG', year: 2022 }],
  ['a Porsche 928 is not new', 'WP0ZZZ92ZJS', { makeName: 'Porsche', year: 1988 }],
  ['a Genesis is no Hyundai', 'KMHGN4JEBJU', { year: 2018 }],
  ['a mistyped Jeep is no Chrysler', '1C4AAAAAAKW', {}],
  ['Nissan and Infiniti share a prefix', 'JN1TANT32Z0', {}],
  ['nobody has this prefix', '00000000000', {}],
])('only what is certain is filled: %s', async (_, start, specs) => {
  expect(await decode(vinLike(start))).toEqual(specs);
});

test('any well-formed VIN gets a reply, and never a year still to come', async () => {
  const prefixes = fc.constantFrom('1FT', '1G1', 'JTE', 'KMH', 'WBA', 'WP0', 'LSJ', 'SA9');
  const middles = fc.stringMatching(/^[A-HJ-NPR-Z0-9]{5}_[A-HJ-NPR-Z0-9]{2}$/);
  await fc.assert(
    fc.asyncProperty(prefixes, middles, async (prefix, middle) => {
      const { year = 0 } = await decode(vinLike(prefix + middle));
      expect(year).toBeLessThanOrEqual(latestModelYear());
    }),
    { seed: 17, numRuns: 200 },
  );
});
