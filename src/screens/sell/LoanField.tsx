import { getLoanLabel } from '@sikka/contract/specLabels';
import { useController } from 'react-hook-form';
import { Chip, Field, Row } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { useAdForm } from './adForm';

export function LoanField() {
  const { t, format } = useWords();
  const { field } = useController({ control: useAdForm().control, name: 'hasLoan' });
  const label = t('specs.hasLoan');
  return (
    <Field label={label} hint={t('ad.loanHint')}>
      <Row wrap role="radiogroup" aria-label={label}>
        {[false, true, null].map(hasLoan => (
          <Chip
            key={String(hasLoan)}
            role="radio"
            label={getLoanLabel(hasLoan, format.language)}
            selected={hasLoan === (field.value ?? null)}
            onPress={() => field.onChange(hasLoan)}
          />
        ))}
      </Row>
    </Field>
  );
}
