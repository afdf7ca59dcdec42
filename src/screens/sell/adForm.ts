import {
  adChanges,
  carFields,
  plateFields,
  publishProblems,
  type AdChanges,
  type AdKind,
} from '@sikka/contract/adFields';
import type { Ad } from '@sikka/contract/ads';
import { problemsByField } from '@sikka/contract/fields';
import { plateCodeProblem } from '@sikka/contract/plates';
import { useFormContext, type Resolver, type UseFormReturn } from 'react-hook-form';
import type { AdValues } from '../../store/adEdit';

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

/** The part of a form that is invalid or differs from `savedFields`, both raw and parsed. */
export function diffForm(values: AdValues, fields: AdChanges, savedFields: AdChanges) {
  const isSaved = (name: keyof AdChanges) => name in fields && fields[name] === savedFields[name];
  const omitSaved = (source: object) =>
    Object.fromEntries(
      Object.entries(source).filter(([name]) => !isSaved(name as keyof AdChanges)),
    );
  return { values: omitSaved(values), fields: omitSaved(fields) };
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
