import { limits } from '@sikka/contract/limits';
import {
  accelerationSteps,
  mileageSteps,
  monthlySteps,
  powerSteps,
  priceSteps,
  yearSteps,
} from '@sikka/contract/searchSteps';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Section, Text } from '../../../components/ui';
import { useWords } from '../../../i18n/format';
import { PriceHistogram } from './PriceHistogram';
import { RangeSlider, type Range } from './RangeSlider';
import { NumberLine } from './TypedFilter';
import type { DraftProps } from './useFilterDraft';
import type { FormProps } from './useFilterForm';

interface Props extends DraftProps {
  title: string;
  /** Left out where only the upper bound can be set. */
  low?: 'priceFrom' | 'yearFrom' | 'powerFrom';
  high: 'priceTo' | 'yearTo' | 'mileageMax' | 'monthlyMax' | 'powerTo' | 'accelerationMax';
  stops: number[];
  unit?: string;
  isDecimal?: boolean;
}

/** Bounds to slide to, or to type. Its children stand on the slider's track. */
function RangeSection({
  form,
  title,
  low,
  high,
  stops,
  unit,
  isDecimal,
  children,
}: PropsWithChildren<Props>) {
  const { t } = useWords();
  const asFilters = ({ from, to }: Range) => ({ [high]: to, ...(low && { [low]: from }) });
  const field = (name: NonNullable<typeof low> | typeof high, label: string) => ({
    name,
    label,
    'aria-label': t(`search.bounds.${name}`),
    placeholder: t('search.noLimit'),
    grouped: !!unit && !isDecimal,
    keyboardType: isDecimal ? ('decimal-pad' as const) : ('number-pad' as const),
    maxLength: 13,
  });

  return (
    <Section title={unit ? `${title} (${unit})` : title}>
      <View>
        {children}
        <RangeSlider
          stops={stops}
          range={{ from: low && form.filters[low], to: form.filters[high] }}
          labels={{ from: low && t(`search.bounds.${low}`), to: t(`search.bounds.${high}`) }}
          onSlide={range => form.type(asFilters(range))}
          onRelease={() => form.set({})}
        />
        <NumberLine
          form={form}
          label={title}
          fields={
            low
              ? [field(low, t('search.from')), field(high, t('search.to'))]
              : [field(high, t('search.upTo'))]
          }
        />
      </View>
    </Section>
  );
}

export function PriceSection({ form }: FormProps) {
  const { t } = useWords();
  return (
    <RangeSection
      form={form}
      title={t('specs.priceAed')}
      unit={t('search.aed')}
      low="priceFrom"
      high="priceTo"
      stops={[...priceSteps[form.kind], limits.priceAed.max]}
    >
      <PriceHistogram
        bands={form.counts.prices}
        from={form.filters.priceFrom}
        to={form.filters.priceTo}
      />
    </RangeSection>
  );
}

export function YearSection({ form }: FormProps) {
  const { t } = useWords();
  const stops = yearSteps().reverse();
  return (
    <RangeSection form={form} title={t('specs.year')} low="yearFrom" high="yearTo" stops={stops} />
  );
}

export function MileageSection({ form }: FormProps) {
  const { t } = useWords();
  return (
    <RangeSection
      form={form}
      title={t('specs.mileageKm')}
      unit={t('search.km')}
      high="mileageMax"
      stops={[...mileageSteps, limits.mileageKm.max]}
    />
  );
}

export function MonthlySection({ form }: DraftProps) {
  const { t } = useWords();
  return (
    <RangeSection
      form={form}
      title={t('search.monthly')}
      unit={t('search.aed')}
      high="monthlyMax"
      stops={monthlySteps}
    >
      <Text variant="caption" color="muted">
        {t('search.monthlyHint')}
      </Text>
    </RangeSection>
  );
}

export function PowerSection({ form }: DraftProps) {
  const { t } = useWords();
  return (
    <RangeSection
      form={form}
      title={t('specs.powerHp')}
      unit={t('search.hp')}
      low="powerFrom"
      high="powerTo"
      stops={powerSteps}
    />
  );
}

export function AccelerationSection({ form }: DraftProps) {
  const { t } = useWords();
  return (
    <RangeSection
      isDecimal
      form={form}
      title={t('specs.acceleration')}
      unit={t('search.seconds')}
      high="accelerationMax"
      stops={accelerationSteps}
    />
  );
}
