import { estimateLoan, getDefaultLoanTerms, type FinanceableCar } from '@sikka/contract/loan';
import { useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Sheet, Tap, Text } from '../../../components/ui';
import { useWords } from '../../../i18n/format';
import { TOUCH_TARGET } from '../../../theme';
import { LoanForm } from './LoanForm';

type Props = PropsWithChildren<{ car: FinanceableCar; isCompact: boolean }>;

/** The monthly payment under the price in `children`. Both lines form one touch target. */
export function MonthlyEstimate({ car, isCompact, children }: Props) {
  const { t, format } = useWords();
  const [terms, setTerms] = useState(() => getDefaultLoanTerms(car.priceAed));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const amount = format.aed(estimateLoan(car.priceAed, terms).monthlyPaymentAed);
  const estimateText = t('loan.aboutMonthly', { amount });

  return (
    <>
      <Tap
        wide
        label={`${format.aed(car.priceAed)}, ${estimateText}`}
        accessibilityHint={t('loan.title')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.touchTarget}
      >
        {children}
        <Text
          variant="caption"
          weight="medium"
          color="accent"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {isCompact ? t('loan.aboutMonthlyCompact', { amount }) : estimateText}
        </Text>
      </Tap>
      {isSheetOpen && (
        <Sheet title={t('loan.title')} onClose={() => setIsSheetOpen(false)}>
          <LoanForm car={car} initialTerms={terms} onValidTerms={setTerms} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
