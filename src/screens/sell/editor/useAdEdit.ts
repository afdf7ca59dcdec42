import { publishProblems, type AdKind } from '@sikka/contract/adFields';
import type { Ad } from '@sikka/contract/ads';
import { useEffect, useLayoutEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { useStack } from '../../../navigation/routes';
import { photosOf, unsavedKeys, withUnsent } from '../../../store/adEdit';
import { closeEdit } from '../../../store/adEditActions';
import { adEdits } from '../../../store/adEdits';

/** Opens the ad's entry in the store, which holds its photos and video, while the screen is up. */
export function useAdEdit(key: string, kind: AdKind, ad: Ad | undefined) {
  const dispatch = useAppDispatch();
  const stack = useStack();
  const edit = useAppSelector(state => state.adEdits.edits[key]);
  const id = edit?.adId;

  useLayoutEffect(() => {
    dispatch(adEdits.opened({ key, kind, ad }));
    return () => {
      void dispatch(closeEdit(key));
    };
  }, [dispatch, key, kind, ad]);

  useEffect(() => {
    if (id) stack.setParams({ id });
  }, [stack, id]);

  const files = edit?.files ?? withUnsent(ad?.media ?? [], []);
  return {
    files,
    filesChanged: files.some(file => file.kept) || !!(edit && unsavedKeys(edit)),
    mediaProblem: files.some(file => file.error)
      ? 'uploadFailed'
      : publishProblems({ kind }, photosOf(files).length).mediaKeys,
  };
}
