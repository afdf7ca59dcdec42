import { randomUUID } from 'node:crypto';
import { addFiles, closeEdit, publishAd, saveAd, syncEdit } from '../../src/store/adEditActions';
import { adEdits } from '../../src/store/adEdits';
import { photoFile } from './ads';

/** Opens an edit in `app`'s store, and returns the actions that the editor screen dispatches. */
export function openEditor({ dispatch, getState }, ad, key = randomUUID()) {
  dispatch(adEdits.opened({ key, kind: ad?.kind ?? 'car', ad }));
  const getEdit = () => getState().adEdits.edits[key];
  return {
    key,
    getEdit,
    setValues: values => dispatch(adEdits.fieldsChanged({ key, values })),
    removePhoto: index => dispatch(adEdits.fileRemoved(getEdit().files[index].id)),
    setCover: from => dispatch(adEdits.photoMoved({ key, from, to: 0 })),
    resolveConflicts: winner => dispatch(adEdits.conflictsResolved({ key, winner })),
    keepAsNewDraft: () => dispatch(adEdits.copiedToNewDraft({ key })),
    autosave: () => dispatch(syncEdit(key)),
    save: () => dispatch(saveAd(key)),
    publish: () => dispatch(publishAd(key)),
    close: () => dispatch(closeEdit(key)),

    async addPhoto(width) {
      const { name, bytes } = await photoFile({ width });
      await dispatch(
        addFiles(key, [{ kind: 'photo', name, bytes: bytes.length, contents: bytes }]),
      );
    },
  };
}
