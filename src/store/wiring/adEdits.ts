import { SECOND } from '@sikka/contract/time';
import { canAutosave, getUnsavedFields } from '../adEdit';
import { syncEdit } from '../adEditActions';
import { selectEdits } from '../adEdits';
import { createSelector } from '../createSelector';
import { selectOnlineUserId } from '../online';
import { watch, type Wire } from './wire';

const AUTOSAVE_DEBOUNCE_MS = SECOND;
const AUTOSAVE_RETRY_MS = 30 * SECOND;

const selectAutosaves = createSelector(selectOnlineUserId, selectEdits, (userId, edits) =>
  Object.entries(edits).flatMap(([key, edit]) =>
    userId && canAutosave(edit) ? { key, fields: getUnsavedFields(edit) } : [],
  ),
);

/** Changes with the seller's input, but not when a save starts or fails. */
const selectAutosavesJson = createSelector(selectAutosaves, saves => JSON.stringify(saves));

/** Syncs drafts with the server, whichever screen is open. */
export const wireAdEdits: Wire = (store, { socket }) => {
  let autosaveTimer: ReturnType<typeof setTimeout> | undefined;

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
    watch(store, selectAutosavesJson, () => scheduleAutosave(AUTOSAVE_DEBOUNCE_MS)),
    // Unlike the network state, a ready socket also signals the end of a server outage.
    socket.onReadyChange(isReady => isReady && syncAllEdits()),
    cancelAutosave,
  ];
};
