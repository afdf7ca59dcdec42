import { equipment, equipmentKeys } from '@sikka/contract/equipment';
import { formatCylinderCount, formatSeatCount } from '@sikka/contract/searchWords';
import { MAX_SEAT_COUNT } from '@sikka/contract/specFilters';
import { memo } from 'react';
import { Section } from '../../../components/ui';
import { useWords } from '../../../i18n/format';
import { ChipSection, OptionPicker } from './options';
import { AccelerationSection, PowerSection } from './ranges';
import type { DraftProps, ListFilterProps } from './useFilterDraft';

/** `commonValues` are the most sought first, so that a scrolling row starts with them. */
const countFilters = {
  seatCounts: {
    spec: 'seats',
    commonValues: [5, 7, 8, 2, 4, 6, MAX_SEAT_COUNT],
    formatCount: formatSeatCount,
  },
  cylinderCounts: {
    spec: 'cylinders',
    commonValues: [4, 6, 8, 12, 3, 5, 10],
    formatCount: formatCylinderCount,
  },
} as const;

export const CountSection = memo(
  (filter: ListFilterProps<keyof typeof countFilters> & { isScrollable?: boolean }) => {
    const { t, format } = useWords();
    const { spec, commonValues, formatCount } = countFilters[filter.name];
    // A typed search can choose an uncommon count, which needs a chip so that it can be removed.
    const values = new Set([...commonValues, ...(filter.selectedValues ?? [])]);
    const options = [...values].map(value => ({
      value,
      label: formatCount(Number(value), format.language),
    }));
    return <ChipSection title={t(`specs.${spec}`)} options={options} {...filter} />;
  },
);

export function PerformanceSections({ form }: DraftProps) {
  return (
    <>
      <PowerSection form={form} />
      <AccelerationSection form={form} />
    </>
  );
}

export function EquipmentSection({ form }: DraftProps) {
  const { t, format } = useWords();
  return (
    <Section title={t('specs.equipment')}>
      <OptionPicker
        form={form}
        name="equipment"
        label={t('specs.equipment')}
        hint={t('search.equipmentHint')}
        options={equipmentKeys.map(value => ({ value, label: equipment[value][format.language] }))}
      />
    </Section>
  );
}
