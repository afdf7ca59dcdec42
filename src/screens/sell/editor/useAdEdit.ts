import { nanoid } from '@reduxjs/toolkit';
import type { AdKind } from '@sikka/contract/adFields';
import type { Ad } from '@sikka/contract/ads';
import type { AdValues } from '@sikka/contract/adValues';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useAppSelector, useAppStore } from '../../../hooks/store';
import { useToast } from '../../../hooks/useToast';
import { useWords } from '../../../i18n/format';
import { useStack } from '../../../navigation/routes';
import { selectUser } from '../../../store/account';
import { hasChanges } from '../../../store/adEdit';
import { closeEdit, syncEdit } from '../../../store/adEditActions';
import { resumeEdit } from '../../../store/adEditRebase';
import { adEdits, selectEdits } from '../../../store/adEdits';

/** Keeps an edit open in the store while the editor is mounted, and returns it with its key. */
export function useAdEdit(
  kind: AdKind,
  ad: Ad | undefined,
  editKey: string | undefined,
  initialValues?: AdValues,
) {
  const { t } = useWords();
  const { dispatch, getState } = useAppStore();
  const stack = useStack();
  const toast = useToast();
  const [key] = useState(() => editKey ?? nanoid());
  const [defaults] = useState(() => ({
    showPhone: !!selectUser(getState())?.showPhoneByDefault,
    ...initialValues,
  }));
  const [initialEdit] = useState(() =>
    resumeEdit(selectEdits(getState())[key], kind, ad, defaults),
  );
  const edit = useAppSelector(
    state => (state.adEdits.openKeys.includes(key) && selectEdits(state)[key]) || initialEdit,
  );

  useLayoutEffect(() => {
    dispatch(adEdits.opened({ key, kind, ad, defaults }));
    if (!ad) void dispatch(syncEdit(key));
    return () => {
      void dispatch(closeEdit(key));
    };
  }, [dispatch, key, kind, ad, defaults]);

  useEffect(() => {
    if (edit.adId) stack.setParams({ id: edit.adId });
  }, [stack, edit.adId]);

  // A published ad is not saved automatically, so restored input could be mistaken for live values.
  useEffect(() => {
    if (!initialEdit.isDraft && hasChanges(initialEdit)) toast.show(t('sell.changesRestored'));
  }, [initialEdit, toast, t]);

  return { key, edit, wasOpenedAsDraft: initialEdit.isDraft };
}
