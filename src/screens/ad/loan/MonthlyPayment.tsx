import { estimateLoan, type LoanTerms } from '@sikka/contract/loan';
import { Column, Text } from '../../../components/ui';
import { useWords } from '../../../i18n/format';
import { radius, space, themedStyles } from '../../../theme';

/** `terms` is undefined while the form is invalid. */
export function MonthlyPayment({ priceAed, terms }: { priceAed: number; terms?: LoanTerms }) {
  const { t, format } = useWords();
  const styles = useStyles();
  return (
    <Column accessible aria-live="polite" style={styles.panel}>
      <Text variant="display" color="accent" align="center">
        {format.aed(terms && estimateLoan(priceAed, terms).monthlyPaymentAed)}
      </Text>
      <Text variant="small" color="accent" align="center">
        {terms ? t('loan.forMonths', { months: terms.termMonths }) : t('loan.checkFields')}
      </Text>
    </Column>
  );
}

const useStyles = themedStyles(colors => ({
  panel: { padding: space.md, borderRadius: radius.card, backgroundColor: colors.accentTint },
}));
