import { withoutFilters } from '@sikka/contract/searchEdits';
import { Section } from '../../../components/ui';
import { useWords } from '../../../i18n/format';
import { COMMON_CAR_FILTERS, toNameOption } from './CarSections';
import { MoreFilters } from './MoreFilters';
import { ChoiceSection, OptionPicker } from './options';
import { MonthlySection } from './ranges';
import { CountSection, EquipmentSection, PerformanceSections } from './SpecSections';
import type { FormProps } from './useFilterForm';

const CHOICE_FILTERS = ['accidentHistories', 'serviceHistories', 'warranties', 'colors'] as const;

export function MoreCarSections({ form }: FormProps) {
  const { t, format } = useWords();
  const { makes } = form.catalogue;
  return (
    <MoreFilters
      search={withoutFilters(form.search, COMMON_CAR_FILTERS)}
      placeholder={t('search.moreCarFilters')}
    >
      <MonthlySection form={form} />
      <ChoiceSection {...form.getListProps('priceRatings')} />
      <CountSection {...form.getListProps('seatCounts')} />
      <CountSection {...form.getListProps('cylinderCounts')} />
      <ChoiceSection {...form.getListProps('drives')} />
      <PerformanceSections form={form} />
      <EquipmentSection form={form} />
      {CHOICE_FILTERS.map(name => (
        <ChoiceSection key={name} {...form.getListProps(name)} />
      ))}
      <Section title={t('search.excludedMakes')}>
        <OptionPicker
          form={form}
          name="excludedMakes"
          label={t('search.excludedMakes')}
          options={makes.map(make => toNameOption(make, format))}
        />
      </Section>
    </MoreFilters>
  );
}
