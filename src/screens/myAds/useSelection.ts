import type { AdStatus } from '@sikka/contract/adStatus';
import type { AdSummary } from '@sikka/contract/myAds';
import { useState } from 'react';
import { useBackButton } from '../../hooks/useBackButton';
import { useDevice } from '../../hooks/useServices';

export type Selection = ReturnType<typeof useSelection>;

/** Multi-select state. It persists across searches, and resets when `status` changes. */
export function useSelection(status: AdStatus) {
  const device = useDevice();
  const [state, setState] = useState<{ status: AdStatus; ads: AdSummary[] }>();
  if (state && state.status !== status) setState(undefined);
  const ads = state?.ads ?? [];
  const ids = ads.map(ad => ad.id);

  const exitSelection = () => setState(undefined);
  useBackButton(state && exitSelection);

  /** Also enters selection mode. */
  function addAds(addedAds: AdSummary[]) {
    const adsById = new Map([...ads, ...addedAds].map(ad => [ad.id, ad]));
    setState({ status, ads: [...adsById.values()] });
  }

  function toggleAd(ad: AdSummary) {
    device.haptic('select');
    if (ids.includes(ad.id)) setState({ status, ads: ads.filter(({ id }) => id !== ad.id) });
    else addAds([ad]);
  }

  return { isActive: state !== undefined, ads, ids, addAds, toggleAd, exitSelection };
}
