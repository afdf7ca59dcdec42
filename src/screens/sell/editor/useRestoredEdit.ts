import { nanoid } from '@reduxjs/toolkit';
import type { Ad } from '@sikka/contract/ads';
import { useEffect, useState } from 'react';
import { useAppStore } from '../../../hooks/store';
import { useToast } from '../../../hooks/useToast';
import { useWords } from '../../../i18n/format';
import { keyOfAd } from '../../../store/adEdits';

/** The edit's key in the store, and any input that was left unsaved the last time it was open. */
export function useRestoredEdit(ad: Ad | undefined, editKey: string | undefined) {
  const { t } = useWords();
  const { getState } = useAppStore();
  const toast = useToast();
  const [restored] = useState(() => {
    const { edits, pendingChanges } = getState().adEdits;
    const key = (ad ? keyOfAd(edits, ad.id) : editKey) ?? nanoid();
    return { key, restoredValues: pendingChanges[key]?.values };
  });

  // A published ad is not saved automatically, so restored input could be mistaken for live values.
  const needsReminder = !!restored.restoredValues && !!ad && ad.status !== 'draft';
  useEffect(() => {
    if (needsReminder) toast.show(t('sell.changesRestored'));
  }, [needsReminder, toast, t]);

  return restored;
}
