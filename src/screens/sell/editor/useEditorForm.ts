import { adFieldNames } from '@sikka/contract/adValues';
import { isSameValue } from '@sikka/contract/merge';
import { useLayoutEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useAppDispatch } from '../../../hooks/store';
import { getBaselineValues, getFormValues, type AdEdit } from '../../../store/adEdit';
import { normalizeChanges } from '../../../store/adEditRebase';
import { adEdits } from '../../../store/adEdits';
import { resolverFor } from '../adForm';

/** A form that writes each change to the store, and shows the baseline in every other field. */
export function useEditorForm(key: string, edit: AdEdit) {
  const { kind, baseline, defaults, changes } = edit;
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: resolverFor(kind),
    defaultValues: getFormValues(edit),
    mode: 'onTouched',
  });

  useLayoutEffect(
    () =>
      form.watch((_values, { name }) => {
        if (!name) return;
        dispatch(adEdits.fieldsChanged({ key, values: { [name]: form.getValues(name) } }));
        // A chip never blurs, so its error would otherwise outlast the choice that fixes it.
        if (form.getFieldState(name).invalid) void form.trigger(name);
      }).unsubscribe,
    [dispatch, form, key],
  );

  useLayoutEffect(() => {
    const saved = getBaselineValues({ kind, baseline, defaults });
    // Compared after parsing, so that a save does not replace "75k" or trim a space while typing.
    const shown = normalizeChanges({ kind, changes: form.getValues() });
    for (const name of adFieldNames[kind]) {
      if (!(name in changes) && !isSameValue(shown[name], saved[name])) {
        form.setValue(name, saved[name]);
      }
    }
  }, [form, kind, baseline, defaults, changes]);

  return form;
}
