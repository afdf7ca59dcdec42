import type { Generation, Trim } from '@sikka/contract/catalogue';
import { dotted, leftToRight, UNKNOWN, useWords } from '../../i18n/format';
import type { IconName } from '../ui';

const figureIcons = {
  powerHp: 'lightning-bolt-outline',
  accel0to100s: 'timer-outline',
  engineL: 'engine-outline',
  cylinders: 'piston',
  lengthMm: 'arrow-expand-horizontal',
  widthMm: 'car-outline',
  heightMm: 'arrow-expand-vertical',
  wheelbaseMm: 'tire',
} satisfies Record<string, IconName>;

export type Figure = keyof typeof figureIcons;

/** A trim's names and figures in the reader's language. A missing figure is a dash. */
export function useTrimWords() {
  const { t, format } = useWords();

  function figure(trim: Trim, key: Figure) {
    const value = trim[key];
    if (value === null) return UNKNOWN;
    if (key === 'engineL') return format.litres(value);
    if (key === 'cylinders') return String(value);
    if (key === 'accel0to100s') return t('catalogue.seconds', { value: value.toFixed(1) });
    return t(key === 'powerHp' ? 'catalogue.hp' : 'catalogue.mm', { value: format.number(value) });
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
    facts: (trim: Trim, keys: Figure[]) =>
      keys.map(key => ({
        icon: figureIcons[key],
        label: t(`catalogue.figures.${key}`),
        value: figure(trim, key),
      })),
  };
}
