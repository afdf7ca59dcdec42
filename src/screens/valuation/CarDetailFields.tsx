import type { CarPriceSubject } from '@sikka/contract/carPrices';
import { choicesOf } from '@sikka/contract/vocabulary';
import { useState } from 'react';
import { Column, PickerSheet, Row, SelectField, type PickerOption } from '../../components/ui';
import { useMakes } from '../../hooks/useMakes';
import { useWords } from '../../i18n/format';
import { findMakeAndModel } from '../sell/car/autofill';
import type { CarAnswers } from './answers';

const NOT_STATED = '';

interface OptionalSelectProps<Value extends string> {
  label: string;
  options: (PickerOption & { value: Value })[];
  value: Value | null;
  onChange(value: Value | undefined): void;
}

function OptionalSelect<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionalSelectProps<Value>) {
  const { t } = useWords();
  const [isOpen, setIsOpen] = useState(false);
  const findOption = (optionValue: string | null) =>
    options.find(option => option.value === optionValue);
  return (
    <Column grow>
      <SelectField
        label={label}
        text={findOption(value)?.label ?? value}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={label}
          options={[...options, { value: NOT_STATED, label: t('specs.notStated') }]}
          selected={[value ?? NOT_STATED]}
          onPick={picked => onChange(findOption(picked)?.value)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Column>
  );
}

interface Props {
  car: CarPriceSubject;
  onChange(answers: CarAnswers): void;
}

/** The optional answers, which make the value more precise. */
export function CarDetailFields({ car, onChange }: Props) {
  const { t, format } = useWords();
  const variants = findMakeAndModel(useMakes().makes, car).model?.variants ?? [];
  return (
    <Row gap="md" align="flex-end">
      {variants.length > 0 && (
        <OptionalSelect
          label={t('specs.trimName')}
          options={variants.map(variant => ({
            value: variant.name,
            label: format.name(variant),
            aliases: variant.aliases,
          }))}
          value={car.trimName}
          onChange={trimName => onChange({ trimName })}
        />
      )}
      <OptionalSelect
        label={t('specs.regionalSpecs')}
        options={choicesOf('regionalSpecs').map(value => ({
          value,
          label: format.label('regionalSpecs', value),
        }))}
        value={car.regionalSpecs}
        onChange={regionalSpecs => onChange({ regionalSpecs })}
      />
    </Row>
  );
}
