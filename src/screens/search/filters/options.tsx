import type { FilterValue, ListFilter } from '@sikka/contract/searchEdits';
import { choiceFilters } from '@sikka/contract/searchWords';
import { choicesOf } from '@sikka/contract/vocabulary';
import { memo, useState } from 'react';
import {
  Chip,
  PickerSheet,
  Row,
  Section,
  SelectField,
  type IconName,
  type PickerOption,
} from '../../../components/ui';
import { useWords } from '../../../i18n/format';
import type { FormProps } from './useFilterForm';

interface Option {
  value: FilterValue;
  label: string;
  icon?: IconName;
}

interface OptionChipProps extends Option {
  name: ListFilter;
  countText?: string;
  selected: boolean;
  onToggle(name: ListFilter, value: FilterValue): void;
}

/** Memoised, so that a tap, a keystroke or a slider re-renders only the chips that it changes. */
const OptionChip = memo(({ name, value, countText, onToggle, ...chip }: OptionChipProps) => (
  <Chip {...chip} detail={countText} onPress={() => onToggle(name, value)} />
));

interface ChipsProps extends FormProps {
  name: ListFilter;
  options: Option[];
}

/** A filter's values, each with the number of ads that it would show. */
export function OptionChips({ form, name, options }: ChipsProps) {
  const chosen: FilterValue[] = form.filters[name] ?? [];
  return options.map(({ value, label, icon }) => (
    <OptionChip
      key={value}
      name={name}
      value={value}
      label={label}
      icon={icon}
      countText={form.countText(name, value)}
      selected={chosen.includes(value)}
      onToggle={form.toggle}
    />
  ));
}

export const ChipSection = ({ title, ...chips }: ChipsProps & { title: string }) => (
  <Section title={title}>
    <Row wrap role="group" aria-label={title}>
      <OptionChips {...chips} />
    </Row>
  </Section>
);

interface ChoiceProps extends FormProps {
  name: keyof typeof choiceFilters;
  icons?: Record<string, IconName>;
}

export function ChoiceSection({ form, name, icons }: ChoiceProps) {
  const { t, format } = useWords();
  const topic = choiceFilters[name];
  const options = choicesOf(topic).map(value => ({
    value,
    label: format.label(topic, value),
    icon: icons?.[value],
  }));
  return <ChipSection title={t(`specs.${topic}`)} {...{ form, name, options }} />;
}

interface PickerProps extends FormProps {
  name: 'makes' | 'models' | 'codes';
  label: string;
  hint?: string;
  options: PickerOption[];
}

/** A filter with too many values for chips. */
export function OptionPicker({ form, name, label, hint, options }: PickerProps) {
  const { t } = useWords();
  const [open, setOpen] = useState(false);
  const chosen = [form.typed[name] ?? []].flat().map(String);

  // Sellers may type names and codes that no list has.
  const listed = new Set(options.map(option => option.value));
  const unlisted = [...new Set([...chosen, ...Object.keys(form.counts.options[name] ?? {})])]
    .filter(value => !listed.has(value))
    .sort();
  const all = [...options, ...unlisted.map(value => ({ value, label: value }))];
  const isEmpty = ({ value }: PickerOption) => Number(!form.counts.options[name]?.[value]);

  return (
    <>
      <SelectField
        hideLabel
        label={label}
        hint={hint}
        error={form.problemWith(name)}
        placeholder={t(`search.any.${name}`)}
        text={all
          .filter(option => chosen.includes(option.value))
          .map(option => option.label)
          .join(t('search.comma'))}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickerSheet
          multiple
          title={label}
          options={all
            .map(option => ({ ...option, detail: form.countText(name, option.value) }))
            .sort((a, b) => isEmpty(a) - isEmpty(b))}
          selected={chosen}
          onPick={value => form.toggle(name, value)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
