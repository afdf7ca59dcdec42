import type { AdStatus } from '@sikka/contract/adStatus';
import { MAX_BULK_AD_COUNT } from '@sikka/contract/myAds';
import { useState } from 'react';
import { useBackButton } from '../../hooks/useBackButton';
import { useDevice } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useWords } from '../../i18n/format';

export type Selection = ReturnType<typeof useSelection>;

/** Multi-select state. It persists across searches, and resets when `status` changes. */
export function useSelection(status: AdStatus) {
  const { t } = useWords();
  const toast = useToast();
  const device = useDevice();
  const [state, setState] = useState<{ status: AdStatus; ids: string[] }>();
  if (state && state.status !== status) setState(undefined);
  const ids = state?.ids ?? [];

  const exitSelection = () => setState(undefined);
  useBackButton(state && exitSelection);

  /** Also enters selection mode. */
  function addIds(addedIds: string[]) {
    const mergedIds = [...new Set([...ids, ...addedIds])];
    if (mergedIds.length > MAX_BULK_AD_COUNT) toast.show(t('myAds.selectionLimit'));
    setState({ status, ids: mergedIds.slice(0, MAX_BULK_AD_COUNT) });
  }

  function toggleId(id: string) {
    device.haptic('select');
    if (ids.includes(id)) setState({ status, ids: ids.filter(selectedId => selectedId !== id) });
    else addIds([id]);
  }

  return { isActive: state !== undefined, ids, addIds, toggleId, exitSelection };
}
