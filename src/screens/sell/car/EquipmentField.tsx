import {
  equipment,
  equipmentKeys,
  formatEquipment,
  type Equipment,
} from '@sikka/contract/equipment';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Checkbox, Column, SelectField, Sheet } from '../../../components/ui';
import { useWords } from '../../../i18n/format';
import { useAdForm } from '../adForm';

export function EquipmentField({ derivedValue = [] }: { derivedValue?: Equipment[] }) {
  const { t, format } = useWords();
  const [isOpen, setIsOpen] = useState(false);
  const { field } = useController({ control: useAdForm().control, name: 'equipment' });
  const selected = field.value ?? derivedValue;

  const setChecked = (key: Equipment, isChecked: boolean) =>
    field.onChange(
      equipmentKeys.filter(each => (each === key ? isChecked : selected.includes(each))),
    );

  return (
    <>
      <SelectField
        label={t('specs.equipment')}
        text={selected.length > 0 ? t('sell.equipmentSelected', { total: selected.length }) : null}
        hint={formatEquipment(selected, format.language)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('specs.equipment')} onClose={() => setIsOpen(false)}>
          <Column gap="none">
            {equipmentKeys.map(key => (
              <Checkbox
                key={key}
                label={equipment[key][format.language]}
                checked={selected.includes(key)}
                onChange={isChecked => setChecked(key, isChecked)}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
