import type { AdCard } from '@sikka/contract/ads';
import { getMonthlyPayment, isFinanceable } from '@sikka/contract/loan';
import { createContext, use } from 'react';
import { useWords } from '../../i18n/format';

/** True around a list that the buyer has filtered by monthly payment. */
export const ShowsMonthlyContext = createContext(false);

/** A card's monthly estimate, where its list shows them and the car has one. */
export function useMonthlyText(ad: AdCard) {
  const { t, format } = useWords();
  if (!use(ShowsMonthlyContext) || !isFinanceable(ad)) return undefined;
  return t('loan.aboutMonthlyCompact', { amount: format.aed(getMonthlyPayment(ad.priceAed)) });
}
