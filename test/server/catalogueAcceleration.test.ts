import { catalogueEndpoints } from '@sikka/contract/catalogue';
import { estimateAcceleration } from '../../server/src/catalogue/estimateAcceleration';
import { serverForFile } from '../support/server';

const server = await serverForFile();

async function fetchTrims(after) {
  const { items, nextCursor } = await server.guest.call(catalogueEndpoints.trims, { after });
  return nextCursor ? [...items, ...(await fetchTrims(nextCursor))] : items;
}

const trims = await fetchTrims();
const hasTime = trim => trim.accel0to100s !== null || trim.accel0to100sEstimate !== null;

test('95% of trims have a published or estimated time', () => {
  expect(trims.filter(hasTime).length / trims.length).toBeGreaterThanOrEqual(0.95);
});

test.each(['Patrol', 'Prado'])('every %s has a time', modelName => {
  const modelTrims = trims.filter(trim => trim.modelName === modelName);
  expect(new Set(modelTrims.map(hasTime))).toEqual(new Set([true]));
});

test('a trim with a published time has no estimate', () => {
  expect(trims.filter(trim => trim.accel0to100s && trim.accel0to100sEstimate)).toEqual([]);
});

test('the mean absolute error against published times is under 0.5 s', () => {
  const errors = trims
    .filter(trim => trim.accel0to100s && estimateAcceleration(trim))
    .map(trim => Math.abs(estimateAcceleration(trim) - trim.accel0to100s));
  expect(errors.reduce((sum, error) => sum + error) / errors.length).toBeLessThan(0.5);
});

test.each([
  ['power is unknown', { powerHp: null, kerbWeightKg: 1500 }],
  ['weight is unknown', { powerHp: 200, kerbWeightKg: null }],
  ['kg/hp is above the fitted range', { powerHp: 129, kerbWeightKg: 3500 }],
  ['kg/hp is below the fitted range', { powerHp: 1900, kerbWeightKg: 2100 }],
])('there is no estimate when %s', (_, figures) => {
  expect(estimateAcceleration({ fuel: 'petrol', drive: 'all', ...figures })).toBeNull();
});
