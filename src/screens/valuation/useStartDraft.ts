import { nanoid } from '@reduxjs/toolkit';
import type { AdKind } from '@sikka/contract/adFields';
import type { AdValues } from '@sikka/contract/adValues';
import { filterFields } from '@sikka/contract/merge';
import { useAppStore } from '../../hooks/store';
import { useWithAccount } from '../../hooks/useWithAccount';
import { useStack } from '../../navigation/routes';
import { selectUser } from '../../store/account';
import { adEdits } from '../../store/adEdits';

/** Returns a function that opens a new draft with `values`. A guest signs in first. */
export function useStartDraft(kind: AdKind, values: AdValues) {
  const stack = useStack();
  const { dispatch, getState } = useAppStore();
  const withAccount = useWithAccount();

  function openDraft() {
    // A double tap must not leave a second draft.
    if (!stack.isFocused()) return;
    const key = nanoid();
    const defaults = { showPhone: !!selectUser(getState())?.showPhoneByDefault };
    dispatch(adEdits.draftStarted({ key, kind, defaults }));
    dispatch(
      adEdits.fieldsChanged({
        key,
        values: filterFields(values, name => values[name] !== undefined),
      }),
    );
    stack.navigate(kind === 'car' ? 'SellCar' : 'SellPlate', { editKey: key });
  }

  return () => withAccount(openDraft);
}
