import type { AdChanges, AdKind } from '@sikka/contract/adFields';
import type { TitledAd } from '@sikka/contract/adTitle';
import { useEffect } from 'react';
import { useAppDispatch } from '../../../hooks/store';
import { useWords } from '../../../i18n/format';
import type { AdValues } from '../../../store/adEdit';
import { adEdits } from '../../../store/adEdits';
import { diffForm } from '../adForm';

interface FormState {
  kind: AdKind;
  values: AdValues;
  fields: AdChanges;
  savedFields: AdChanges;
}

/** Writes the form's unsaved input to the store on every change, so that it survives a restart. */
export function usePersistForm(key: string, { kind, values, fields, savedFields }: FormState) {
  const dispatch = useAppDispatch();
  const { format } = useWords();
  const title = format.title({ ...fields, kind } as TitledAd);

  useEffect(() => {
    dispatch(adEdits.formChanged({ key, title, ...diffForm(values, fields, savedFields) }));
  }, [dispatch, key, title, values, fields, savedFields]);
}
