import {
  estimateLoan,
  TYPICAL_MAX_CAR_AGE_YEARS,
  TYPICAL_MIN_LOAN_AED,
  type FinanceableCar,
  type LoanTerms,
} from '@sikka/contract/loan';
import dayjs from 'dayjs';
import { FactTable, Notice } from '../../../components/ui';
import { useWords } from '../../../i18n/format';

/** The totals, and the lending criteria that the loan misses. `terms` is undefined while invalid. */
export function LoanBreakdown({ car, terms }: { car: FinanceableCar; terms?: LoanTerms }) {
  const { t, format } = useWords();
  const estimate = terms && estimateLoan(car.priceAed, terms);
  const isSmallLoan = estimate && estimate.principalAed < TYPICAL_MIN_LOAN_AED;
  const isOldCar =
    terms && dayjs().add(terms.termMonths, 'month').year() - car.year >= TYPICAL_MAX_CAR_AGE_YEARS;

  return (
    <>
      <FactTable
        facts={[
          { label: t('loan.principal'), value: format.aed(estimate?.principalAed) },
          { label: t('loan.interest'), value: format.aed(estimate?.interestAed) },
          { label: t('loan.totalCost'), value: format.aed(estimate?.totalCostAed) },
        ]}
      />
      {isSmallLoan && (
        <Notice
          tone="neutral"
          text={t('loan.smallLoan', { amount: format.aed(TYPICAL_MIN_LOAN_AED) })}
        />
      )}
      {isOldCar && (
        <Notice tone="neutral" text={t('loan.oldCar', { years: TYPICAL_MAX_CAR_AGE_YEARS })} />
      )}
    </>
  );
}
