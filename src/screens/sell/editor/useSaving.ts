import type { AdChanges } from '@sikka/contract/adFields';
import type { Ad } from '@sikka/contract/ads';
import { SECOND } from '@sikka/contract/time';
import { useCallback, useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppDispatch, useOnline } from '../../../hooks/store';
import { saveAd } from '../../../store/adEditActions';

const PAUSE_IN_TYPING = SECOND;

export type SaveStatus = 'saving' | 'saved' | 'local';

/** Saves the form's sound fields when asked and, if `automatic`, whenever the seller pauses. */
export function useSaving(
  key: string,
  initial: { ad: Ad | undefined; fields: AdChanges },
  fields: AdChanges,
  automatic: boolean,
) {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const [saved, setSaved] = useState(initial);
  const [underWay, setUnderWay] = useState(0);
  const [error, setError] = useState<unknown>();
  const changed = !shallowEqual(fields, saved.fields);

  /** Gives the ad, or nothing if the save failed. */
  const save = useCallback(async () => {
    setUnderWay(count => count + 1);
    try {
      const ad = await dispatch(saveAd(key, fields));
      setSaved({ ad, fields });
      setError(undefined);
      return ad;
    } catch (failure) {
      setError(failure);
      return undefined;
    } finally {
      setUnderWay(count => count - 1);
    }
  }, [dispatch, key, fields]);

  useEffect(() => {
    if (!automatic || !changed || !online) return;
    const timer = setTimeout(save, PAUSE_IN_TYPING);
    return () => clearTimeout(timer);
  }, [automatic, changed, online, save]);

  function status(): SaveStatus | undefined {
    if (underWay > 0) return 'saving';
    if (error || (changed && !online)) return 'local';
    return saved.ad && !changed ? 'saved' : undefined;
  }

  return { save, saved, error, status: status(), unsaved: changed || underWay > 0 || !!error };
}
