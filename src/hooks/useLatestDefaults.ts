import { isSameValue } from '@sikka/contract/merge';
import { useEffect } from 'react';

interface Form<Values> {
  formState: { isDirty: boolean; defaultValues?: unknown };
  reset(values: NoInfer<Values>): void;
}

/** A form can open from a cached reply, so it follows `savedValues` until the user edits it. */
export function useLatestDefaults<Values>({ formState, reset }: Form<Values>, savedValues: Values) {
  const isOutdated = !formState.isDirty && !isSameValue(formState.defaultValues, savedValues);
  useEffect(() => {
    if (isOutdated) reset(savedValues);
  }, [isOutdated, reset, savedValues]);
}
