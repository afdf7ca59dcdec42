import { limits } from '@sikka/contract/limits';
import { useState } from 'react';
import { FormText } from '../../../components/ui';
import { useUser } from '../../../hooks/store';
import { useWords } from '../../../i18n/format';
import { useAdForm } from '../adForm';
import { Anchor } from '../editor/StepPage';

/** Shown to traders, and to a private seller whose import set a number. */
export function StockNumberField() {
  const { t } = useWords();
  const { control, getValues } = useAdForm();
  const isTrader = useUser()?.sellerType === 'trader';
  const [hadValue] = useState(() => !!getValues('stockNumber'));
  if (!isTrader && !hadValue) return null;

  return (
    <Anchor name="stockNumber">
      <FormText
        control={control}
        name="stockNumber"
        label={t('specs.stockNumber')}
        hint={t('stock.stockNumberHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={limits.nameLength}
      />
    </Anchor>
  );
}
