import { equipment, equipmentKeys } from '@sikka/contract/equipment';
import { formatCylinderCount, formatSeatCount } from '@sikka/contract/searchWords';
import { MAX_SEAT_COUNT } from '@sikka/contract/specFilters';
import { Row, Section, Strip } from '../../../components/ui';
import { useWords } from '../../../i18n/format';
import { listChoiceOptions, OptionChips, OptionPicker, type Option } from './options';
import { AccelerationSection, PowerSection } from './ranges';
import type { DraftProps, ListFilterProps } from './useFilterDraft';

const COMMON_SEAT_COUNTS = [2, 4, 5, 6, 7, 8, MAX_SEAT_COUNT];
const COMMON_CYLINDER_COUNTS = [3, 4, 5, 6, 8, 10, 12];

const StripSection = ({
  title,
  ...chips
}: ListFilterProps & { title: string; options: Option[] }) => (
  <Section title={title}>
    <Strip>
      <Row role="group" aria-label={title}>
        <OptionChips {...chips} />
      </Row>
    </Strip>
  </Section>
);

/** Seats, cylinders and drive. */
export function LayoutSections({ form }: DraftProps) {
  const { t, format } = useWords();

  // A typed search can choose an uncommon count, which needs a chip so that it can be removed.
  const listCountOptions = (
    commonCounts: number[],
    formatCount: typeof formatSeatCount,
    selectedCounts: number[] = [],
  ) =>
    [...new Set([...commonCounts, ...selectedCounts])].map(value => ({
      value,
      label: formatCount(value, format.language),
    }));

  const { seatCounts, cylinderCounts } = form.filters;
  return (
    <>
      <StripSection
        {...form.getListProps('seatCounts')}
        title={t('specs.seats')}
        options={listCountOptions(COMMON_SEAT_COUNTS, formatSeatCount, seatCounts)}
      />
      <StripSection
        {...form.getListProps('cylinderCounts')}
        title={t('specs.cylinders')}
        options={listCountOptions(COMMON_CYLINDER_COUNTS, formatCylinderCount, cylinderCounts)}
      />
      <StripSection
        {...form.getListProps('drives')}
        title={t('specs.drive')}
        options={listChoiceOptions('drive', format)}
      />
    </>
  );
}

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
