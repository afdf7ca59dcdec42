import type { KeptFile } from '../../device/types';
import { isUploading } from '../adEdit';
import { adEdits, filesIn, selectEdits } from '../adEdits';
import { createSelector } from '../createSelector';
import { selectOnlineUserId } from '../online';
import { needsUpload, selectStockPhotos } from '../stockPhotos';
import type { State } from '../store';
import { watch, type Wire } from './wire';

const selectReferencedCopies = createSelector(selectEdits, selectStockPhotos, (edits, photos) =>
  [...filesIn(edits), ...photos].flatMap(file => file.kept ?? []),
);

/** An editor's files come first, because the seller is waiting for them. */
const selectPendingUploads = createSelector(
  [selectOnlineUserId, selectEdits, (state: State) => state.stockPhotos],
  (userId, edits, { photos, isPaused }) => {
    if (!userId) return [];
    const stockFiles = isPaused ? [] : photos.filter(needsUpload);
    return [...filesIn(edits).filter(isUploading), ...stockFiles].flatMap(file => file.kept ?? []);
  },
);

/** Uploads picked files whichever screen is open, and deletes the copies that are no longer needed. */
export const wireUploads: Wire = (store, { uploads, device }) => {
  let trackedCopies: KeptFile[] = [];

  function deleteUnreferencedCopies(referencedCopies: KeptFile[]) {
    const referencedIds = new Set(referencedCopies.map(copy => copy.keptId));
    const unreferencedCopies = trackedCopies.filter(copy => !referencedIds.has(copy.keptId));
    trackedCopies = referencedCopies;
    void Promise.allSettled(unreferencedCopies.map(device.files.discard));
  }

  return [
    uploads.onEnd(outcome => store.dispatch(adEdits.uploadEnded(outcome))),
    watch(store, selectReferencedCopies, deleteUnreferencedCopies),
    watch(store, selectPendingUploads, uploads.replace),
    () => uploads.replace([]),
  ];
};
