import type { AdCard, CarCard, PlateCard } from './ads';
import { formatKm } from './format';
import { HIDDEN_CODE } from './plates';
import { specLabels } from './specLabels';
import { labelOf, type Choice, type Language, type Topic } from './vocabulary';

function formatCarSpecs(car: CarCard, language: Language) {
  const formatChoice = <T extends Topic>(topic: T, choice: Choice<T> | null) =>
    choice ? labelOf(topic, choice, language) : specLabels[language].notStated;
  return [
    {
      field: 'mileageKm',
      value: car.mileageKm === null ? null : formatKm(car.mileageKm, language),
    },
    { field: 'year', value: car.year === null ? null : String(car.year) },
    { field: 'regionalSpecs', value: formatChoice('regionalSpecs', car.regionalSpecs) },
    { field: 'bodyType', value: formatChoice('bodyType', car.bodyType) },
    { field: 'fuel', value: formatChoice('fuel', car.fuel) },
    { field: 'transmission', value: formatChoice('transmission', car.transmission) },
  ] as const;
}

const HIDDEN_CODE_LABEL = { en: 'Ask the seller', ar: 'اسأل البائع' };

export const formatPlateCode = (code: string | null, language: Language) =>
  code === HIDDEN_CODE ? HIDDEN_CODE_LABEL[language] : code || specLabels[language].noCode;

function formatPlateSpecs({ emirate, code, number }: PlateCard, language: Language) {
  return [
    { field: 'emirate', value: emirate && labelOf('emirate', emirate, language) },
    { field: 'code', value: formatPlateCode(code, language) },
    { field: 'number', value: number },
    { field: 'digitCount', value: number && String(number.length) },
  ] as const;
}

/** The specs under an ad's title, in the app and on the share page. A draft's `value` can be null. */
export function listKeySpecs(ad: AdCard, language: Language) {
  const specs = ad.kind === 'car' ? formatCarSpecs(ad, language) : formatPlateSpecs(ad, language);
  return specs.map(({ field, value }) => ({ field, label: specLabels[language][field], value }));
}

export type KeySpecField = ReturnType<typeof listKeySpecs>[number]['field'];
