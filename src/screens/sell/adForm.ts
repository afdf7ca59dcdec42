import {
  adChanges,
  carFields,
  plateFields,
  publishProblems,
  type AdKind,
} from '@sikka/contract/adFields';
import type { Ad } from '@sikka/contract/ads';
import { problemsByField } from '@sikka/contract/fields';
import { plateCodeProblem } from '@sikka/contract/plates';
import { useFormContext, type Resolver, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

/** One kind's fields as the seller has typed them, so a number may still be text. */
export type AdValues = Partial<z.input<typeof carFields> & z.input<typeof plateFields>>;
export type FieldName = keyof AdValues;
export type AdForm = UseFormReturn<AdValues, unknown>;

export const useAdForm = (): AdForm => useFormContext<AdValues, unknown>();

export function startingValues(kind: AdKind, ad: Ad | undefined): AdValues {
  const stated: AdValues = ad ?? { description: '', showPhone: false };
  const names = Object.keys((kind === 'car' ? carFields : plateFields).shape) as FieldName[];
  return Object.fromEntries(names.map(name => [name, stated[name] ?? null]));
}

/** Sorts a form into the fields that can be saved, and problem codes for the rest. */
export function readForm(kind: AdKind, values: AdValues) {
  const { error } = adChanges[kind].safeParse(values);
  const code = values.emirate && values.code && plateCodeProblem(values.emirate, values.code);
  const mistakes = { ...(error && problemsByField(error)), ...(code && { code }) };
  const sound = Object.entries(values).filter(([name]) => !(name in mistakes));
  // Left out, the saved code could be one that the new emirate refuses.
  const fields = adChanges[kind].parse({
    ...Object.fromEntries(sound),
    ...(code && { code: null }),
  });
  // Photos are not in the form, and only Publish asks for them.
  const problems: Partial<Record<FieldName, string>> = {
    ...publishProblems({ ...fields, kind }, 1),
    ...mistakes,
  };
  return { fields, problems, hasMistakes: Object.keys(mistakes).length > 0 };
}

export const resolverFor =
  (kind: AdKind): Resolver<AdValues, unknown> =>
  values => ({
    values: {},
    errors: Object.fromEntries(
      Object.entries(readForm(kind, values).problems).map(([name, message]) => [
        name,
        { type: 'validate', message },
      ]),
    ),
  });

export function setFields(form: AdForm, values: AdValues) {
  for (const [name, value] of Object.entries(values)) form.setValue(name as FieldName, value);
}
