import { z } from 'zod';
import type { AdCard, CarCard } from './ads';
import { typedNumber } from './fields';
import { limits } from './limits';
import { parseAed } from './units';

/** A UAE car loan covers at most 80% of the price, over at most 60 months. */
const MIN_DOWN_PAYMENT_PERCENT = 20;
export const LOAN_TERMS_MONTHS = [12, 24, 36, 48, 60] as const;

/** Common lending criteria. They are not regulations, so they raise a notice and no error. */
export const TYPICAL_MIN_LOAN_AED = 20_000;
export const TYPICAL_MAX_CAR_AGE_YEARS = 10;

const MIN_FINANCEABLE_PRICE_AED = 10_000;
const MAX_FLAT_RATE_PERCENT = 20;
const BISECTION_TOLERANCE = 1e-9;

export interface LoanTerms {
  downPaymentAed: number;
  termMonths: (typeof LOAN_TERMS_MONTHS)[number];
  /** Annual, and charged on the original principal for the whole term. */
  flatRatePercent: number;
}

export type FinanceableCar = CarCard & { priceAed: number; year: number };

export const isFinanceable = (ad: AdCard): ad is FinanceableCar =>
  ad.kind === 'car' &&
  ad.status === 'active' &&
  ad.year !== null &&
  ad.priceAed !== null &&
  ad.priceAed >= MIN_FINANCEABLE_PRICE_AED;

export const getMinDownPayment = (priceAed: number) =>
  Math.ceil((priceAed * MIN_DOWN_PAYMENT_PERCENT) / 100);

export const getDefaultLoanTerms = (priceAed: number): LoanTerms => ({
  downPaymentAed: getMinDownPayment(priceAed),
  termMonths: 60,
  flatRatePercent: 3,
});

/** Removes a percent sign, or the trailing separator of a partly typed number such as "3.". */
const trimNumberSuffix = (value: number | string) =>
  typeof value === 'string' ? value.replace(/[\s%٪.,٫٬]+$/, '') : value;

const createNumberField = (...args: Parameters<typeof typedNumber>) =>
  z.preprocess(trimNumberSuffix, typedNumber(...args));

export const createLoanTermsSchema = (priceAed: number) =>
  z.object({
    downPaymentAed: createNumberField(
      z
        .number('notANumber')
        .int('notWhole')
        .min(getMinDownPayment(priceAed), 'downPaymentTooLow')
        .lt(priceAed, 'downPaymentTooHigh'),
      parseAed,
    ),
    termMonths: z.coerce.number().pipe(z.literal(LOAN_TERMS_MONTHS, 'notAChoice')),
    flatRatePercent: createNumberField(
      z.number('notANumber').min(0, 'rateRange').max(MAX_FLAT_RATE_PERCENT, 'rateRange'),
    ),
  });

export function estimateLoan(
  priceAed: number,
  { downPaymentAed, termMonths, flatRatePercent }: LoanTerms,
) {
  const principalAed = priceAed - downPaymentAed;
  const interestAed = principalAed * (flatRatePercent / 100) * (termMonths / 12);
  return {
    principalAed,
    interestAed,
    monthlyPaymentAed: (principalAed + interestAed) / termMonths,
    totalCostAed: priceAed + interestAed,
  };
}

/** The payment on the default terms, in whole dirhams, as an ad shows it. */
export const getMonthlyPayment = (priceAed: number) =>
  Math.round(estimateLoan(priceAed, getDefaultLoanTerms(priceAed)).monthlyPaymentAed);

/** The highest price whose `getMonthlyPayment` is within `monthlyAed`, exact despite its rounding. */
export function findMaxPrice(monthlyAed: number) {
  let lowerBound = 0;
  let upperBound: number = limits.priceAed.max;
  while (lowerBound < upperBound) {
    const priceAed = Math.ceil((lowerBound + upperBound) / 2);
    if (getMonthlyPayment(priceAed) <= monthlyAed) lowerBound = priceAed;
    else upperBound = priceAed - 1;
  }
  return lowerBound;
}

/** The annual reducing-balance rate with the same monthly payment. It has no closed form. */
export function getReducingRatePercent({ termMonths, flatRatePercent }: LoanTerms) {
  const paymentPerDirham = 1 / termMonths + flatRatePercent / 100 / 12;
  let lowerBound = 0;
  let upperBound = 1;
  while (upperBound - lowerBound > BISECTION_TOLERANCE) {
    const monthlyRate = (lowerBound + upperBound) / 2;
    const annuityPayment = monthlyRate / (1 - (1 + monthlyRate) ** -termMonths);
    if (annuityPayment < paymentPerDirham) lowerBound = monthlyRate;
    else upperBound = monthlyRate;
  }
  return lowerBound * 12 * 100;
}
