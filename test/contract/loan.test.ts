import { problemsByField } from '@sikka/contract/fields';
import {
  createLoanTermsSchema,
  estimateLoan,
  getDefaultLoanTerms,
  getReducingRatePercent,
  isFinanceable,
} from '@sikka/contract/loan';

const PRICE_AED = 80_000;
const createTerms = overrides => ({ ...getDefaultLoanTerms(PRICE_AED), ...overrides });
const parseTerms = overrides => createLoanTermsSchema(PRICE_AED).safeParse(createTerms(overrides));

describe.each([
  { flatRatePercent: 3, termMonths: 60, expectedPayment: 1226.67, expectedRate: 5.64 },
  { flatRatePercent: 3.5, termMonths: 48, expectedPayment: 1520, expectedRate: 6.58 },
  { flatRatePercent: 0, termMonths: 12, expectedPayment: 5333.33, expectedRate: 0 },
])(
  'AED 80,000 with 20% down at a flat rate of $flatRatePercent over $termMonths months',
  ({ expectedPayment, expectedRate, ...overrides }) => {
    const terms = createTerms(overrides);

    test('has the expected monthly payment', () => {
      expect(estimateLoan(PRICE_AED, terms).monthlyPaymentAed).toBeCloseTo(expectedPayment, 2);
    });

    test('has the expected reducing-balance rate', () => {
      expect(getReducingRatePercent(terms)).toBeCloseTo(expectedRate, 2);
    });
  },
);

test('the total cost is the down payment, the principal and the interest', () => {
  expect(estimateLoan(PRICE_AED, createTerms())).toMatchObject({
    principalAed: 64_000,
    interestAed: 9600,
    totalCostAed: 89_600,
  });
});

test('the default down payment rounds up, so the loan never exceeds 80% of the price', () => {
  expect(getDefaultLoanTerms(79_996).downPaymentAed).toBe(16_000);
});

test.each([
  ['downPaymentAed', '20,000', 20_000],
  ['downPaymentAed', '٢٠٬٠٠٠', 20_000],
  ['downPaymentAed', '20k', 20_000],
  ['flatRatePercent', '3,5', 3.5],
  ['flatRatePercent', '٣٫٥٪', 3.5],
  ['flatRatePercent', '3.5 %', 3.5],
  ['flatRatePercent', '3.', 3],
])('parses %s "%s" as %d', (field, text, expected) => {
  expect(parseTerms({ [field]: text }).data[field]).toBe(expected);
});

test.each([
  ['downPaymentAed', '15,999', 'downPaymentTooLow'],
  ['downPaymentAed', '80,000', 'downPaymentTooHigh'],
  ['downPaymentAed', '', 'notANumber'],
  ['termMonths', '72', 'notAChoice'],
  ['flatRatePercent', '21', 'rateRange'],
  ['flatRatePercent', '-1', 'notANumber'],
])('rejects %s "%s" with %s', (field, text, expectedCode) => {
  expect(problemsByField(parseTerms({ [field]: text }).error)).toEqual({ [field]: expectedCode });
});

test.each([
  [{}, true],
  [{ kind: 'plate' }, false],
  [{ status: 'sold' }, false],
  [{ priceAed: 9999 }, false],
])('isFinanceable for an active car with %j is %s', (overrides, expected) => {
  const car = { kind: 'car', status: 'active', year: 2022, priceAed: PRICE_AED };
  expect(isFinanceable({ ...car, ...overrides })).toBe(expected);
});
