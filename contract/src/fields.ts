import { z } from 'zod';
import { latestModelYear, limits } from './limits';
import { readNumber } from './numbers';
import { parseAed, parseKm } from './units';
import { choicesOf, type Topic } from './vocabulary';

// The building blocks of every form. A rule's message is a code, which the app words.

export const choice = <T extends Topic>(topic: T) => z.enum(choicesOf(topic), 'notAChoice');

export const text = (maxLength: number) => z.string().trim().max(maxLength, 'tooLong');

// The listed code points are fillers that Unicode classes as letters or symbols, but have no glyph.
const VISIBLE_CHARACTER = /[^\p{Z}\p{Cc}\p{Cf}\p{M}\u2800\u3164\uFFA0\u1160\u115F]/u;

/** Whether `value` is text with no visible character. */
export const isBlank = (value: unknown) =>
  typeof value === 'string' && !VISIBLE_CHARACTER.test(value);

/** A field that may be cleared: null and blank text both become null. */
export const clearable = <S extends z.ZodType>(schema: S) =>
  z.preprocess((value: z.input<S> | null) => (isBlank(value) ? null : value), schema.nullable());

/** Takes a number, or the text that someone typed for it. */
export const typedNumber = (schema: z.ZodNumber, parseText = readNumber) =>
  z.preprocess(
    (value: number | string) => (typeof value === 'string' ? (parseText(value) ?? value) : value),
    schema,
  );

export const within = ({ min, max }: { min: number; max: number }, code: string) =>
  z.number('notANumber').min(min, code).max(max, code);

export const priceAed = typedNumber(
  within(limits.priceAed, 'priceRange').int('notWhole'),
  parseAed,
);
export const mileageKm = typedNumber(
  within(limits.mileageKm, 'mileageRange').int('notWhole'),
  parseKm,
);
export const engineL = typedNumber(within(limits.engineL, 'engineRange'));
export const modelYear = typedNumber(
  z
    .number('notANumber')
    .int('notWhole')
    .refine(year => year >= limits.firstYear && year <= latestModelYear(), 'yearRange'),
);

export const id = z.string().min(1).max(64);
export const timestamp = z.iso.datetime();

/** The first problem with each field, by the field's path. */
export function problemsByField(error: z.ZodError): Record<string, string> {
  const problems = error.issues.flatMap(issue =>
    issue.code === 'unrecognized_keys'
      ? issue.keys.map(key => [[...issue.path, key].join('.'), 'unknownField'])
      : [[issue.path.join('.'), issue.message]],
  );
  return Object.fromEntries(problems.reverse());
}

export const coordinates = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
