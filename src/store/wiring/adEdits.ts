import { createSelector } from '@reduxjs/toolkit';
import { SECOND } from '@sikka/contract/time';
import type { KeptFile } from '../../device/types';
import { selectUser } from '../account';
import { canAutosave, getUnsavedFields, isUploading } from '../adEdit';
import { syncEdit } from '../adEditActions';
import { adEdits, filesIn, selectEdits } from '../adEdits';
import { selectOnline } from '../online';
import type { State } from '../store';
import { watch, type Wire } from './wire';

const AUTOSAVE_DEBOUNCE_MS = SECOND;
const AUTOSAVE_RETRY_MS = 30 * SECOND;

/** The edits, or undefined while nothing can be sent. */
const selectSendableEdits = (state: State) =>
  selectOnline(state) && selectUser(state) ? selectEdits(state) : undefined;

const selectAutosaves = createSelector(selectSendableEdits, (edits = {}) =>
  Object.entries(edits).flatMap(([key, edit]) =>
    canAutosave(edit) ? { key, fields: getUnsavedFields(edit) } : [],
  ),
);

/** Changes with the seller's input, but not when a save starts or fails. */
const selectAutosavesJson = createSelector(selectAutosaves, saves => JSON.stringify(saves));

/** Uploads picked files and syncs drafts with the server, whichever screen is open. */
export const wireAdEdits: Wire = (store, { uploads, device, socket }) => {
  let trackedCopies: KeptFile[] = [];
  let autosaveTimer: ReturnType<typeof setTimeout> | undefined;

  function deleteUnreferencedCopies() {
    const referencedCopies = filesIn(selectEdits(store.getState())).flatMap(
      file => file.kept ?? [],
    );
    const referencedIds = new Set(referencedCopies.map(copy => copy.keptId));
    const unreferencedCopies = trackedCopies.filter(copy => !referencedIds.has(copy.keptId));
    trackedCopies = referencedCopies;
    void Promise.allSettled(unreferencedCopies.map(device.files.discard));
  }

  function cancelAutosave() {
    if (autosaveTimer) clearTimeout(autosaveTimer);
  }

  function scheduleAutosave(delayMs: number) {
    cancelAutosave();
    const autosaves = selectAutosaves(store.getState());
    if (autosaves.length === 0) return;
    autosaveTimer = setTimeout(() => {
      scheduleAutosave(AUTOSAVE_RETRY_MS);
      for (const { key } of autosaves) void store.dispatch(syncEdit(key));
    }, delayMs);
  }

  function syncAllEdits() {
    for (const key of Object.keys(selectEdits(store.getState())))
      void store.dispatch(syncEdit(key));
  }

  return [
    uploads.onEnd(outcome => store.dispatch(adEdits.uploadEnded(outcome))),
    watch(store, selectEdits, deleteUnreferencedCopies),
    watch(store, selectSendableEdits, (edits = {}) =>
      uploads.replace(filesIn(edits).flatMap(file => (isUploading(file) && file.kept) || [])),
    ),
    watch(store, selectAutosavesJson, () => scheduleAutosave(AUTOSAVE_DEBOUNCE_MS)),
    // Unlike the network state, a ready socket also signals the end of a server outage.
    socket.onReadyChange(isReady => isReady && syncAllEdits()),
    cancelAutosave,
    () => uploads.replace([]),
  ];
};
