import type { AdCard, CarAd, CarCard, PlateCard } from '@sikka/contract/ads';
import { leftToRight, UNKNOWN, useWords } from '../../i18n/format';
import { FactGrid, FactTable, Section, Text } from '../ui';

const mainChoices = [
  { topic: 'regionalSpecs', icon: 'earth' },
  { topic: 'bodyType', icon: 'car-side' },
  { topic: 'fuel', icon: 'gas-station-outline' },
  { topic: 'transmission', icon: 'car-shift-pattern' },
] as const;

const lesserChoices = ['color', 'accidentHistory', 'serviceHistory', 'warranty'] as const;

function CarFacts({ ad }: { ad: CarCard }) {
  const { t, format } = useWords();
  return (
    <FactGrid
      facts={[
        { icon: 'speedometer', label: t('specs.mileageKm'), value: format.km(ad.mileageKm) },
        {
          icon: 'calendar-blank-outline',
          label: t('specs.year'),
          value: String(ad.year ?? UNKNOWN),
        },
        ...mainChoices.map(({ topic, icon }) => ({
          icon,
          label: t(`specs.${topic}`),
          value: format.stated(topic, ad[topic]),
        })),
      ]}
    />
  );
}

function PlateFacts({ ad }: { ad: PlateCard }) {
  const { t, format } = useWords();
  return (
    <FactGrid
      facts={[
        {
          icon: 'map-marker-outline',
          label: t('specs.emirate'),
          value: format.label('emirate', ad.emirate),
        },
        {
          icon: 'format-letter-case-upper',
          label: t('specs.code'),
          value: ad.code || t('specs.noCode'),
        },
        { icon: 'pound', label: t('specs.number'), value: ad.number ?? UNKNOWN },
        { icon: 'numeric', label: t('specs.digitCount'), value: format.number(ad.number?.length) },
      ]}
    />
  );
}

/** The facts that a card already holds, so that they show before the ad has loaded. */
export const AdFacts = ({ ad }: { ad: AdCard }) =>
  ad.kind === 'car' ? <CarFacts ad={ad} /> : <PlateFacts ad={ad} />;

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
