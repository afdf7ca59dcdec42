import { publishProblems, type AdKind } from '@sikka/contract/adFields';
import { parseAdValues, type AdValues } from '@sikka/contract/adValues';
import { useFormContext, type Resolver, type UseFormReturn } from 'react-hook-form';

export type FieldName = keyof AdValues;
export type AdForm = UseFormReturn<AdValues, unknown>;

export const useAdForm = (): AdForm => useFormContext<AdValues, unknown>();

/** Sorts a form into the fields that can be saved, and problem codes for the rest. */
export function readForm(kind: AdKind, values: AdValues) {
  const { fields, errors } = parseAdValues(kind, values);
  // Photos are not in the form, and only Publish asks for them.
  const problems: typeof errors = { ...publishProblems({ ...fields, kind }, 1), ...errors };
  return { fields, problems };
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
