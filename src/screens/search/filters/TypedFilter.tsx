import { SEARCH_TEXT_LENGTH } from '@sikka/contract/filters';
import { formatNumber } from '@sikka/contract/format';
import type { FilterChanges, FilterName, ListFilter } from '@sikka/contract/searchEdits';
import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  Column,
  Field,
  Row,
  Section,
  TextField,
  type TextFieldProps,
} from '../../../components/ui';
import { useWords } from '../../../i18n/format';
import type { DraftProps } from './useFilterDraft';

type TypedName = Exclude<FilterName, ListFilter>;

interface Props extends DraftProps, TextFieldProps {
  name: TypedName;
  /** Shows thousands separators, except while the number is being typed. */
  grouped?: boolean;
}

interface FilterFieldProps extends Omit<Props, 'form'> {
  typedValue: FilterChanges[TypedName];
  /** Undefined if `typedValue` is invalid. */
  parsedValue: FilterChanges[TypedName];
  onType(changes: FilterChanges): void;
  onSet(changes: FilterChanges): void;
}

/** Memoised, so that a change to another filter re-renders no text input. */
const FilterField = memo(
  ({ name, grouped, typedValue = '', parsedValue, onType, onSet, ...field }: FilterFieldProps) => {
    const withSeparators = grouped && typeof typedValue === 'number';
    // Deleting the last digit of "120,000" must give 12000, and not the decimal 120,00.
    const normalizeText = (text: string) =>
      (withSeparators ? text.replace(/,/g, '') : text).trimStart();
    return (
      <TextField
        autoCorrect={false}
        value={withSeparators ? formatNumber(typedValue) : String(typedValue)}
        onChangeText={text => onType({ [name]: normalizeText(text) })}
        onBlur={() => onSet({ [name]: parsedValue ?? typedValue })}
        {...field}
      />
    );
  },
);

/** A filter that is typed. Leaving the field shows the text as it was understood. */
export const TypedFilter = ({ form, ...field }: Props) => (
  <FilterField
    typedValue={form.typed[field.name]}
    parsedValue={form.filters[field.name]}
    error={form.problemWith(field.name)}
    onType={form.type}
    onSet={form.set}
    {...field}
  />
);

/** Room for the longest word of a label, at a font scale of 1. */
const MIN_FIELD_WIDTH = 64;

interface LineProps extends DraftProps {
  label: string;
  fields: Omit<Props, 'form'>[];
}

/** Number fields side by side. A problem is worded once, across the whole line. */
export function NumberLine({ form, label, fields }: LineProps) {
  const error = fields.map(({ name }) => form.problemWith(name)).find(Boolean);
  const minWidth = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <Field hideLabel label={label} error={error}>
      <Row wrap align="flex-end">
        {fields.map(field => (
          <Column grow key={field.name} style={{ minWidth }}>
            <TypedFilter latin hideNote keyboardType="number-pad" form={form} {...field} />
          </Column>
        ))}
      </Row>
    </Field>
  );
}

export function KeywordsSection({ form }: DraftProps) {
  const { t } = useWords();
  return (
    <Section title={t('search.keywords')}>
      <TypedFilter
        hideLabel
        form={form}
        name="text"
        icon="magnify"
        label={t('search.keywords')}
        placeholder={t(`search.keywordsExample.${form.kind}`)}
        maxLength={SEARCH_TEXT_LENGTH}
      />
    </Section>
  );
}
