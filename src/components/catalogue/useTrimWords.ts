import type { Generation, Trim } from '@sikka/contract/catalogue';
import { formatAcceleration } from '@sikka/contract/formatSpecs';
import { dotted, leftToRight, UNKNOWN, useWords } from '../../i18n/format';
import type { IconName } from '../ui';

const figureIcons = {
  powerHp: 'lightning-bolt-outline',
  accel0to100s: 'timer-outline',
  torqueNm: 'rotate-360',
  batteryKwh: 'battery-charging-outline',
  rangeKm: 'map-marker-distance',
  seats: 'car-seat',
  kerbWeightKg: 'weight-kilogram',
  engineL: 'engine-outline',
  cylinders: 'piston',
  lengthMm: 'arrow-expand-horizontal',
  widthMm: 'car-outline',
  heightMm: 'arrow-expand-vertical',
  wheelbaseMm: 'tire',
} satisfies Record<string, IconName>;

export type Figure = keyof typeof figureIcons;

const figureUnits = {
  powerHp: 'hp',
  torqueNm: 'nm',
  kerbWeightKg: 'kg',
  lengthMm: 'mm',
  widthMm: 'mm',
  heightMm: 'mm',
  wheelbaseMm: 'mm',
} as const;

/** A dash means "not known", so a figure that the trim cannot have is omitted instead. */
function isApplicable(trim: Trim, key: Figure) {
  const isElectric = trim.fuel === 'electric';
  if (key === 'engineL' || key === 'cylinders') return !isElectric;
  if (key === 'batteryKwh' || key === 'rangeKm') return isElectric || Boolean(trim[key]);
  return true;
}

/** A trim's names and figures in the reader's language. A missing figure is a dash. */
export function useTrimWords() {
  const { t, format } = useWords();

  function figure(trim: Trim, key: Figure) {
    const value = trim[key];
    if (key === 'accel0to100s') return formatAcceleration(trim, format.language) ?? UNKNOWN;
    // Undefined in a compared trim that was saved before the figure existed.
    if (!value) return UNKNOWN;
    if (key === 'engineL') return format.litres(value);
    if (key === 'rangeKm') return format.km(value);
    if (key === 'batteryKwh') return t('catalogue.kwh', { value });
    if (key === 'cylinders' || key === 'seats') return String(value);
    return t(`catalogue.${figureUnits[key]}`, { value: format.number(value) });
  }

  const years = ({ yearFrom, yearTo }: Generation) =>
    yearTo ? leftToRight(`${yearFrom}–${yearTo}`) : t('catalogue.since', { year: yearFrom });

  function generationName({ name }: Generation) {
    const ordinal = /^(\d+)\w\w generation$/.exec(name)?.[1];
    return ordinal ? t('catalogue.nthGeneration', { name, ordinal }) : leftToRight(name);
  }

  const make = (trim: Trim) => format.name({ name: trim.makeName, nameAr: trim.makeNameAr });
  const model = (trim: Trim) => format.name({ name: trim.modelName, nameAr: trim.modelNameAr });

  return {
    figure,
    years,
    generationName,
    generation: (generation: Generation) => dotted(generationName(generation), years(generation)),
    car: (trim: Trim) => `${make(trim)} ${model(trim)}`,
    name: (trim: Trim) => leftToRight(trim.name),
    /** The caveat under figures. It explains the estimate if any of `trims` has one. */
    formatCaveat: (trims: Trim[]) =>
      trims.some(trim => trim.accel0to100sEstimate)
        ? `${t('catalogue.estimateNote')} ${t('catalogue.reference')}`
        : t('catalogue.reference'),
    facts: (trim: Trim, keys: Figure[]) =>
      keys
        .filter(key => isApplicable(trim, key))
        .map(key => ({
          icon: figureIcons[key],
          label: t(`catalogue.figures.${key}`),
          value: figure(trim, key),
        })),
  };
}
