import { nanoid } from '@reduxjs/toolkit';
import { publishProblems, type AdKind } from '@sikka/contract/adFields';
import type { Ad } from '@sikka/contract/ads';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useAppSelector, useAppStore } from '../../../hooks/store';
import { useStack } from '../../../navigation/routes';
import { photosOf, unsavedKeys, withUnsent } from '../../../store/adEdit';
import { refreshAds } from '../../../store/adEditActions';
import { adEdits, keyOfAd } from '../../../store/adEdits';

/** Opens the ad's entry in the store, which holds its photos and video, while the screen is up. */
export function useAdEdit(kind: AdKind, ad: Ad | undefined) {
  const { dispatch, getState } = useAppStore();
  const stack = useStack();
  const [key] = useState(() => (ad && keyOfAd(getState().adEdits.edits, ad.id)) ?? nanoid());
  const edit = useAppSelector(state => state.adEdits.edits[key]);
  const id = edit?.adId;

  useLayoutEffect(() => {
    dispatch(adEdits.opened({ key, kind, ad }));
    return () => {
      dispatch(adEdits.closed({ key }));
      dispatch(refreshAds());
    };
  }, [dispatch, key, kind, ad]);

  useEffect(() => {
    if (id) stack.setParams({ id });
  }, [stack, id]);

  const files = edit?.files ?? withUnsent(ad?.media ?? [], []);
  return {
    key,
    files,
    filesChanged: files.some(file => file.kept) || !!(edit && unsavedKeys(edit)),
    mediaProblem: files.some(file => file.error)
      ? 'uploadFailed'
      : publishProblems({ kind }, photosOf(files).length).mediaKeys,
  };
}
