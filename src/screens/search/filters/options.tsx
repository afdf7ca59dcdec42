import { formatNumber } from '@sikka/contract/format';
import type { FilterValue } from '@sikka/contract/searchEdits';
import { choiceFilters } from '@sikka/contract/searchWords';
import { choicesOf } from '@sikka/contract/vocabulary';
import { memo, useState } from 'react';
import {
  Chip,
  PickerSheet,
  Row,
  Section,
  SelectField,
  Strip,
  type IconName,
  type PickerOption,
} from '../../../components/ui';
import { useWords } from '../../../i18n/format';
import type { DraftProps, ListFilterProps } from './useFilterDraft';

interface Option {
  value: FilterValue;
  label: string;
  icon?: IconName;
}

export const formatOptionCount = (counts: ListFilterProps['counts'], value: FilterValue) =>
  counts && formatNumber(counts[value] ?? 0);

interface OptionChipProps extends Option, Pick<ListFilterProps, 'name' | 'onToggle'> {
  countText?: string;
  selected: boolean;
}

/** Memoised, so that a tap, a keystroke or a slider re-renders only the chips that it changes. */
const OptionChip = memo(({ name, value, countText, onToggle, ...chip }: OptionChipProps) => (
  <Chip {...chip} detail={countText} onPress={() => onToggle(name, value)} />
));

interface ChipsProps extends ListFilterProps {
  options: Option[];
}

/** A filter's values, each with the number of ads that it would show. */
export function OptionChips({ name, options, selectedValues = [], counts, onToggle }: ChipsProps) {
  return options.map(({ value, label, icon }) => (
    <OptionChip
      key={value}
      name={name}
      value={value}
      label={label}
      icon={icon}
      countText={formatOptionCount(counts, value)}
      selected={selectedValues.includes(value)}
      onToggle={onToggle}
    />
  ));
}

interface ChipSectionProps extends ChipsProps {
  title: string;
  /** One row that scrolls sideways, instead of wrapping. */
  isScrollable?: boolean;
}

export function ChipSection({ title, isScrollable, ...chips }: ChipSectionProps) {
  const row = (
    <Row wrap={!isScrollable} role="group" aria-label={title}>
      <OptionChips {...chips} />
    </Row>
  );
  return <Section title={title}>{isScrollable ? <Strip>{row}</Strip> : row}</Section>;
}

interface ChoiceProps extends ListFilterProps<keyof typeof choiceFilters> {
  icons?: Record<string, IconName>;
  isScrollable?: boolean;
}

export const ChoiceSection = memo(({ icons, ...filter }: ChoiceProps) => {
  const { t, format } = useWords();
  const topic = choiceFilters[filter.name];
  const options = choicesOf(topic).map(value => ({
    value,
    label: format.label(topic, value),
    icon: icons?.[value],
  }));
  return <ChipSection title={t(`specs.${topic}`)} options={options} {...filter} />;
});

interface PickerProps extends DraftProps {
  name: 'makes' | 'excludedMakes' | 'models' | 'codes' | 'equipment';
  label: string;
  hint?: string;
  options: PickerOption[];
}

/** A filter with too many values for chips. */
export function OptionPicker({ form, name, label, hint, options }: PickerProps) {
  const { t } = useWords();
  const [open, setOpen] = useState(false);
  const { counts } = form.getListProps(name);
  const chosen = [form.typed[name] ?? []].flat().map(String);

  // Sellers may type names and codes that no list has.
  const listed = new Set(options.map(option => option.value));
  const unlisted = [...new Set([...chosen, ...Object.keys(counts ?? {})])]
    .filter(value => !listed.has(value))
    .sort();
  const all = [...options, ...unlisted.map(value => ({ value, label: value }))];
  const isEmpty = ({ value }: PickerOption) => Number(!counts?.[value]);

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
            .map(option => ({ ...option, detail: formatOptionCount(counts, option.value) }))
            .sort((a, b) => isEmpty(a) - isEmpty(b))}
          selected={chosen}
          onPick={value => form.toggle(name, value)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
