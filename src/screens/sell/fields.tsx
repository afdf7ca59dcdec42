import { carFields } from '@sikka/contract/adFields';
import type { SpecName } from '@sikka/contract/specs';
import { plainDigits } from '@sikka/contract/text';
import type { Choice, Topic } from '@sikka/contract/vocabulary';
import { ChoiceField, TextField, useFormField, type TextFieldProps } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { useAdForm, type FieldName } from './adForm';
import { Anchor } from './editor/StepPage';

interface ChoiceProps {
  name: FieldName & Topic;
  optional?: boolean;
  /** Shown while the form's value is null. */
  derivedValue?: Choice<Topic> | null;
}

export function AdChoice({ name, optional, derivedValue = null }: ChoiceProps) {
  const { value, error, onChange } = useFormField({ control: useAdForm().control, name });
  return (
    <Anchor name={name}>
      <ChoiceField<Topic>
        {...{ error, onChange }}
        topic={name}
        value={(value as Choice<Topic> | null) ?? derivedValue}
        optional={optional && !derivedValue}
      />
    </Anchor>
  );
}

const western = (typed: string) => plainDigits(typed).replace(/[٬،]/g, ',').replace(/٫/g, '.');

interface NumberProps extends Partial<TextFieldProps> {
  name: 'year' | 'priceAed' | 'minOfferAed' | 'mileageKm' | SpecName<{ type: 'number' }>;
  /** Shown while the form's value is null. */
  derivedValue?: number | null;
  /** Words the number under the field, so that the seller sees how "75k" was read. */
  readBack?(value: number): string;
}

export function AdNumber({ name, derivedValue, readBack, hint, ...props }: NumberProps) {
  const { t } = useWords();
  const { control } = useAdForm();
  const { ref, value, error, onChange, onBlur } = useFormField({ control, name });
  const text = String(value ?? derivedValue ?? '');
  const number = carFields.shape[name].safeParse(text).data;
  return (
    <Anchor name={name}>
      <TextField
        {...{ ref, error, onBlur }}
        latin
        label={t(`specs.${name}`)}
        hint={readBack && typeof number === 'number' ? readBack(number) : hint}
        inputMode="numeric"
        maxLength={30}
        value={text}
        onChangeText={typed => onChange(western(typed))}
        {...props}
      />
    </Anchor>
  );
}
