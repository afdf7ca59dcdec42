import type { Trim } from '@sikka/contract/catalogue';
import { equipment, equipmentKeys } from '@sikka/contract/equipment';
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

  const beyondAnAd: Rule[] = [
    figure('cylinders'),
    { ...figure('powerHp'), score: trim => trim.powerHp },
    { ...figure('torqueNm'), score: trim => trim.torqueNm },
    {
      ...figure('accel0to100s'),
      score: trim => lowerIsBetter(trim.accel0to100s ?? trim.accel0to100sEstimate),
    },
    { label: t('specs.drive'), text: trim => format.label('drive', trim.drive) },
    // Range has no score, because makers state it for different test cycles.
    ...(['batteryKwh', 'rangeKm', 'seats', 'kerbWeightKg'] as const).map(figure),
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
    ...beyondAnAd,
    ...equipmentKeys.map((key): Rule => ({
      label: equipment[key][format.language],
      text: trim => (trim.equipment.includes(key) ? t('catalogue.listed') : UNKNOWN),
      ticked: true,
    })),
  ];

  return { all, beyondAnAd };
}
