import type { AdCard, CarAd } from '@sikka/contract/ads';
import { listKeySpecs, type KeySpecField } from '@sikka/contract/keySpecs';
import { leftToRight, UNKNOWN, useWords } from '../../i18n/format';
import { FactGrid, FactTable, Section, Text, type IconName } from '../ui';

const keySpecIcons: Record<KeySpecField, IconName> = {
  mileageKm: 'speedometer',
  year: 'calendar-blank-outline',
  regionalSpecs: 'earth',
  bodyType: 'car-side',
  fuel: 'gas-station-outline',
  transmission: 'car-shift-pattern',
  emirate: 'map-marker-outline',
  code: 'format-letter-case-upper',
  number: 'pound',
  digitCount: 'numeric',
};

const lesserChoices = ['color', 'accidentHistory', 'serviceHistory', 'warranty'] as const;

/** The facts that a card already holds, so that they show before the ad has loaded. */
export function AdFacts({ ad }: { ad: AdCard }) {
  const { format } = useWords();
  const facts = listKeySpecs(ad, format.language).map(({ field, label, value }) => ({
    icon: keySpecIcons[field],
    label,
    value: value ?? UNKNOWN,
  }));
  return <FactGrid facts={facts} />;
}

export function CarDetails({ ad }: { ad: CarAd }) {
  const { t, format } = useWords();
  return (
    <Section title={t('ad.details')}>
      <FactTable
        facts={[
          ...(ad.engineL ? [{ label: t('specs.engineL'), value: format.litres(ad.engineL) }] : []),
          ...lesserChoices.map(topic => ({
            label: t(`specs.${topic}`),
            value: format.stated(topic, ad[topic]),
          })),
          { label: t('specs.vin'), value: leftToRight(ad.vin ?? UNKNOWN) },
        ]}
      />
      <Text variant="caption" color="muted">
        {t('ad.declared')}
      </Text>
    </Section>
  );
}
