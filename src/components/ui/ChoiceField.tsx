import { choicesOf, type Choice, type Topic } from '@sikka/contract/vocabulary';
import { useWords } from '../../i18n/format';
import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';
import { Row } from './layout';

export interface ChoiceFieldProps<T extends Topic> extends Partial<FieldProps> {
  topic: T;
  value: Choice<T> | null;
  onChange(value: Choice<T> | null): void;
  /** Offers "Not stated" too. */
  optional?: boolean;
}

/** Picks one of a vocabulary topic's choices. */
export function ChoiceField<T extends Topic>({
  topic,
  value,
  onChange,
  optional,
  ...field
}: ChoiceFieldProps<T>) {
  const { t, format } = useWords();
  const label = field.label ?? t(`specs.${topic as Topic}`);
  const choices = optional ? [...choicesOf(topic), null] : choicesOf(topic);
  return (
    <Field {...field} label={label}>
      <Row wrap role="radiogroup" aria-label={label}>
        {choices.map(choice => (
          <Chip
            key={choice}
            role="radio"
            label={format.stated(topic, choice)}
            selected={choice === value}
            onPress={() => onChange(choice)}
          />
        ))}
      </Row>
    </Field>
  );
}
