import { applyPriceChange, parseChangeAmount } from '@sikka/contract/priceChange';

test.each([
  [75_000, 'lower', 1250, 'aed', 73_750],
  [75_000, 'raise', 1000, 'aed', 76_000],
  [74_999, 'lower', 3, 'percent', 72_700],
  [950, 'lower', 10, 'percent', 855],
  [10_090, 'lower', 0.1, 'percent', 10_090],
  [900, 'lower', 1000, 'aed', undefined],
  [50_000_000, 'raise', 1, 'percent', undefined],
])('%d, %s by %d %s, is %s', (priceAed, direction, amount, unit, expected) => {
  expect(applyPriceChange(priceAed, { direction, unit, amount })).toBe(expected);
});

test.each([
  ['2k', 'aed', 2000],
  ['٢٫٥٪', 'percent', 2.5],
  ['5%', 'aed', undefined],
])('"%s" in %s is %s', (text, unit, expected) => {
  expect(parseChangeAmount(text, unit)).toBe(expected);
});
