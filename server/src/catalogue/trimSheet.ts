import { equipment, equipmentKeys } from '@sikka/contract/equipment';
import { clearable } from '@sikka/contract/fields';
import { latestModelYear, limits } from '@sikka/contract/limits';
import { readNumber } from '@sikka/contract/numbers';
import { foldName } from '@sikka/contract/text';
import { choicesOf, type Topic } from '@sikka/contract/vocabulary';
import { z } from 'zod';
import { readChoice } from '../language/choiceSpellings';

// Each message follows a column's name and the cell's text, in what the operator reads.

const name = z
  .string()
  .overwrite(typed => typed.replace(/\s+/g, ' ').normalize())
  .max(limits.nameLength, `is longer than ${limits.nameLength} characters`)
  .regex(/^\P{Cc}*$/u, 'holds control characters')
  .refine(foldName, 'needs a name');

function figure(min: number, max: number, unit = '') {
  const problem = `is not a number from ${min} to ${max}`;
  const suffix = new RegExp(`${unit}$`, 'i');
  return z
    .string()
    .transform(typed => readNumber(typed.replace(suffix, '')))
    .pipe(z.number(problem).min(min, problem).max(max, problem));
}

const whole = (...range: Parameters<typeof figure>) =>
  figure(...range).pipe(z.int('is not a whole number'));

const oneOf = (topic: Topic) =>
  z
    .string()
    .transform((typed): unknown => readChoice(topic, typed))
    .pipe(z.string(`is not one of ${choicesOf(topic).join(', ')}`));

const equipmentByName = new Map(
  equipmentKeys.flatMap(key =>
    [key, ...Object.values(equipment[key])].map(spelling => [foldName(spelling), key]),
  ),
);

const equipmentList = z.string().transform((typed, context) => {
  const items = typed.split(/[|,;،\n]/).filter(foldName);
  const unknown = items.filter(item => !equipmentByName.has(foldName(item)));
  if (unknown.length > 0) context.addIssue(`holds unknown equipment: ${unknown.join(', ').trim()}`);
  return items.map(item => equipmentByName.get(foldName(item))).join('|');
});

// A generation is announced up to two model years ahead.
const year = whole(limits.firstYear, latestModelYear() + 1);

const optional = <S extends z.ZodType>(schema: S) => clearable(schema).optional();

/** A blank cell is "not known". A column that the sheet lacks stays undefined. */
export const trimCells = z.object({
  make: name,
  model: name,
  generation: name,
  trim: name,
  yearFrom: optional(year),
  yearTo: optional(year),
  bodyType: optional(oneOf('bodyType')),
  fuel: optional(oneOf('fuel')),
  transmission: optional(oneOf('transmission')),
  engineL: optional(figure(0.5, 9, 'l')),
  cylinders: optional(whole(1, 16)),
  powerHp: optional(whole(20, 2500, 'hp')),
  accel0to100s: optional(figure(1.5, 40, 's')),
  seats: optional(whole(1, 40)),
  drive: optional(oneOf('drive')),
  torqueNm: optional(whole(30, 2500, 'nm')),
  kerbWeightKg: optional(whole(400, 6000, 'kg')),
  batteryKwh: optional(figure(0.5, 300, 'kwh')),
  rangeKm: optional(whole(10, 1500, 'km')),
  lengthMm: optional(whole(2000, 8000, 'mm')),
  widthMm: optional(whole(1200, 2700, 'mm')),
  heightMm: optional(whole(900, 3200, 'mm')),
  wheelbaseMm: optional(whole(1500, 5000, 'mm')),
  equipment: optional(equipmentList),
});
export type TrimCells = z.output<typeof trimCells>;

export const trimSheet = {
  headings: {
    make: ['brand', 'الماركة'],
    model: ['الطراز'],
    generation: ['الجيل'],
    trim: ['variant', 'الفئة'],
    yearFrom: ['from', 'first year', 'من سنة'],
    yearTo: ['to', 'last year', 'إلى سنة'],
    bodyType: ['body', 'نوع الهيكل'],
    fuel: ['fuel type', 'الوقود'],
    transmission: ['gearbox', 'ناقل الحركة'],
    engineL: ['engine', 'engine size', 'المحرك'],
    cylinders: ['الأسطوانات'],
    powerHp: ['power', 'hp', 'horsepower', 'القوة'],
    accel0to100s: ['0-100', '0-100 s', '0-100 km/h', '0-100 km/h s', 'التسارع'],
    seats: ['seating capacity', 'المقاعد'],
    drive: ['drivetrain', 'drive type', 'الدفع', 'نظام الدفع'],
    torqueNm: ['torque', 'العزم'],
    kerbWeightKg: ['weight', 'kerb weight', 'curb weight', 'الوزن'],
    batteryKwh: ['battery', 'البطارية'],
    rangeKm: ['range', 'المدى'],
    lengthMm: ['length', 'الطول'],
    widthMm: ['width', 'العرض'],
    heightMm: ['height', 'الارتفاع'],
    wheelbaseMm: ['wheelbase', 'قاعدة العجلات'],
    equipment: ['features', 'التجهيزات'],
  },
  required: ['make', 'model', 'generation', 'trim'],
  maxRows: 20_000,
} as const;
