import { carFields } from '@sikka/contract/adFields';
import { plainDigits } from '@sikka/contract/text';
import type { Topic } from '@sikka/contract/vocabulary';
import { FormChoice, TextField, useFormField, type TextFieldProps } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { useAdForm, type FieldName } from './adForm';
import { Anchor } from './editor/StepPage';

export const AdChoice = ({ name, optional }: { name: FieldName & Topic; optional?: boolean }) => (
  <Anchor name={name}>
    <FormChoice control={useAdForm().control} name={name} topic={name} optional={optional} />
  </Anchor>
);

const western = (typed: string) => plainDigits(typed).replace(/[٬،]/g, ',').replace(/٫/g, '.');

interface NumberProps extends Partial<TextFieldProps> {
  name: 'year' | 'engineL' | 'priceAed' | 'mileageKm';
  /** Words the number under the field, so that the seller sees how "75k" was read. */
  readBack?(value: number): string;
}

export function AdNumber({ name, readBack, hint, ...props }: NumberProps) {
  const { t } = useWords();
  const { control } = useAdForm();
  const { ref, value, error, onChange, onBlur } = useFormField({ control, name });
  const text = String(value ?? '');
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
