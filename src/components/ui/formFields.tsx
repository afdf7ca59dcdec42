import type { Topic } from '@sikka/contract/vocabulary';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { problemText } from '../../i18n/wording';
import { Checkbox } from './Checkbox';
import { ChoiceField, type ChoiceFieldProps } from './ChoiceField';
import { Field } from './Field';
import { TextField, type TextFieldProps } from './TextField';

interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** One field of a react-hook-form, with its problem worded. */
export function useFormField<Values extends FieldValues, Output>({
  control,
  name,
}: Bound<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const problem = fieldState.error?.message;
  return { ...field, error: problem && problemText(problem) };
}

export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, Output> & TextFieldProps) {
  const { ref, value, onChange, onBlur, error } = useFormField({ control, name });
  return (
    <TextField
      {...{ ref, onBlur, error }}
      value={String(value ?? '')}
      onChangeText={onChange}
      {...props}
    />
  );
}

export function FormChoice<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, Output> & Omit<ChoiceFieldProps<Topic>, 'value' | 'onChange'>) {
  const { value, onChange, error } = useFormField({ control, name });
  return <ChoiceField {...{ value, onChange, error }} {...props} />;
}

export function FormCheckbox<Values extends FieldValues, Output>({
  label,
  ...bound
}: Bound<Values, Output> & { label: string }) {
  const { value, onChange, error } = useFormField(bound);
  return (
    <Field hideLabel label={label} error={error}>
      <Checkbox label={label} checked={value} onChange={onChange} />
    </Field>
  );
}
