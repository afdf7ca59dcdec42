import { getModelNumber } from '@sikka/contract/modelNumber';

test.each([
  ['911', 'Carrera 4S', false, '911'],
  ['LX', 'LX 570', true, '570'],
  ['G-Class', 'G 63', true, '63'],
  ['F-150', null, false, '150'],
  ['720S', null, false, '720'],
  ['Defender', '110', false, '110'],
  ['Vantage', 'V12', false, undefined],
  ['X5', null, false, undefined],
  ['001', null, false, undefined],
])('the number of a %s %s', (modelName, variantName, variantIsBadge, expected) => {
  expect(getModelNumber({ modelName, variantName, variantIsBadge })).toBe(expected);
});
