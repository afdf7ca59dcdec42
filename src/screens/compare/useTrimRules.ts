import type { Trim } from '@sikka/contract/catalogue';
import { equipment, equipmentKeys, type Equipment } from '@sikka/contract/equipment';
import { formatAcceleration, type Acceleration } from '@sikka/contract/formatSpecs';
import { useTrimWords, type Figure } from '../../components/catalogue/useTrimWords';
import { lowerIsBetter, type RowRule } from '../../components/compare/rows';
import { UNKNOWN, useWords } from '../../i18n/format';

type Rule = RowRule<Trim>;

/** The rows that compare trims, and those among them that add to what an ad states. */
export function useTrimRules() {
  const { t, format } = useWords();
  const words = useTrimWords();

  const figure = (key: Figure): Rule => ({
    label: t(`catalogue.figures.${key}`),
    text: trim => words.figure(trim, key),
  });

  const acceleration: RowRule<Acceleration> = {
    label: t('specs.acceleration'),
    text: car => formatAcceleration(car, format.language) ?? UNKNOWN,
    score: car => lowerIsBetter(car.accel0to100s ?? car.accel0to100sEstimate),
  };

  const equipmentRules = equipmentKeys.map((key): RowRule<{ equipment?: Equipment[] }> => ({
    label: equipment[key][format.language],
    text: car => (car.equipment?.includes(key) ? t('catalogue.listed') : UNKNOWN),
    ticked: true,
  }));

  const beyondAnAd: Rule[] = [
    { ...figure('torqueNm'), score: trim => trim.torqueNm },
    // Range has no score, because makers state it for different test cycles.
    ...(['batteryKwh', 'rangeKm', 'kerbWeightKg'] as const).map(figure),
    ...(['lengthMm', 'widthMm', 'heightMm', 'wheelbaseMm'] as const).map(figure),
  ];

  const all: Rule[] = [
    {
      label: t('specs.generation'),
      text: ({ generation }) => `${words.generationName(generation)}\n${words.years(generation)}`,
    },
    ...(['bodyType', 'fuel', 'transmission'] as const).map((topic): Rule => ({
      label: t(`specs.${topic}`),
      text: trim => format.label(topic, trim[topic]),
    })),
    figure('engineL'),
    figure('cylinders'),
    { ...figure('powerHp'), score: trim => trim.powerHp },
    acceleration,
    { label: t('specs.drive'), text: trim => format.label('drive', trim.drive) },
    figure('seats'),
    ...beyondAnAd,
    ...equipmentRules,
  ];

  return { all, beyondAnAd, acceleration, equipmentRules };
}
