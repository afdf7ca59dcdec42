import { problemsByField } from '@sikka/contract/fields';
import {
  createLoanTermsSchema,
  getMinDownPayment,
  getReducingRatePercent,
  LOAN_TERMS_MONTHS,
  type FinanceableCar,
  type LoanTerms,
} from '@sikka/contract/loan';
import { useState } from 'react';
import { Field, Segmented, Text, TextField } from '../../../components/ui';
import { UNKNOWN, useWords } from '../../../i18n/format';
import { problemText } from '../../../i18n/wording';
import { LoanBreakdown } from './LoanBreakdown';
import { MonthlyPayment } from './MonthlyPayment';

interface Props {
  car: FinanceableCar;
  initialTerms: LoanTerms;
  onValidTerms(terms: LoanTerms): void;
}

/** Recalculates on every keystroke, so it has no submit button. */
export function LoanForm({ car, initialTerms, onValidTerms }: Props) {
  const { t, format } = useWords();
  const [input, setInput] = useState({
    downPaymentAed: format.number(initialTerms.downPaymentAed),
    termMonths: String(initialTerms.termMonths),
    flatRatePercent: String(initialTerms.flatRatePercent),
  });
  const schema = createLoanTermsSchema(car.priceAed);
  const { data: terms, error } = schema.safeParse(input);

  function updateField(name: keyof LoanTerms, text: string) {
    const nextInput = { ...input, [name]: text };
    setInput(nextInput);
    const result = schema.safeParse(nextInput);
    if (result.success) onValidTerms(result.data);
  }

  function getErrorText(name: keyof LoanTerms) {
    const code = error && problemsByField(error)[name];
    return code === 'downPaymentTooLow'
      ? t('loan.minDownPayment', { amount: format.aed(getMinDownPayment(car.priceAed)) })
      : code && problemText(code);
  }

  return (
    <>
      <MonthlyPayment priceAed={car.priceAed} terms={terms} />
      <TextField
        latin
        selectTextOnFocus
        label={t('loan.downPayment')}
        suffix={t('sell.units.aed')}
        inputMode="numeric"
        maxLength={12}
        value={input.downPaymentAed}
        onChangeText={text => updateField('downPaymentAed', text)}
        error={getErrorText('downPaymentAed')}
        hint={t('loan.downPaymentShare', {
          percent: format.number(terms && (terms.downPaymentAed / car.priceAed) * 100),
        })}
      />
      <Field label={t('loan.term')}>
        <Segmented
          label={t('loan.term')}
          options={LOAN_TERMS_MONTHS.map(String)}
          labelOf={months => months}
          value={input.termMonths}
          onChange={months => updateField('termMonths', months)}
        />
      </Field>
      <TextField
        latin
        selectTextOnFocus
        label={t('loan.rate')}
        suffix="%"
        inputMode="decimal"
        maxLength={6}
        value={input.flatRatePercent}
        onChangeText={text => updateField('flatRatePercent', text)}
        error={getErrorText('flatRatePercent')}
        hint={t('loan.reducingRate', {
          percent: terms ? getReducingRatePercent(terms).toFixed(2) : UNKNOWN,
        })}
      />
      <LoanBreakdown car={car} terms={terms} />
      <Text variant="caption" color="muted">
        {t('loan.disclaimer')}
      </Text>
    </>
  );
}
