import type { Sale } from '@sikka/contract/sales';
import { useState } from 'react';
import { useWords } from '../../i18n/format';
import { PickerSheet, SelectField, type PickerOption } from '../ui';

interface Props {
  /** Each buyer's name, with the id of their conversation as its value. */
  buyers: PickerOption[];
  conversationId: Sale['conversationId'] | undefined;
  onChange(conversationId: Sale['conversationId']): void;
}

export function BuyerField({ buyers, conversationId, onChange }: Props) {
  const { t } = useWords();
  const [isPickerOpen, setPickerOpen] = useState(false);
  const noBuyer = { value: '', label: t('sale.otherBuyer') };
  const selected = buyers.find(buyer => buyer.value === conversationId) ?? noBuyer;
  return (
    <>
      <SelectField
        label={t('sale.buyer')}
        hint={t('sale.buyerHint')}
        text={selected.label}
        onPress={() => setPickerOpen(true)}
      />
      {isPickerOpen && (
        <PickerSheet
          title={t('sale.whoBought')}
          options={[noBuyer, ...buyers]}
          selected={[selected.value]}
          onPick={value => onChange(value || null)}
          onClose={() => setPickerOpen(false)}
        />
      )}
    </>
  );
}
