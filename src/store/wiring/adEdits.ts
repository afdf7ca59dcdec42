import type { KeptFile } from '../../device/types';
import { i18n } from '../../i18n';
import { hasCode } from '../../services/requestError';
import { isUploading, unsavedKeys } from '../adEdit';
import { refreshAds, saveAd, syncDrafts } from '../adEditActions';
import { adEdits, filesIn } from '../adEdits';
import { selectOnline } from '../online';
import type { State } from '../store';
import { toasted } from '../toast';
import { watch, type Wire } from './wire';

const selectEdits = (state: State) => state.adEdits.edits;

const selectCurrentOrRetainedEdits = (state: State) =>
  state.adEdits.retained?.state.edits ?? selectEdits(state);

/** Uploads picked files and syncs drafts with the server, whichever screen is open. */
export const wireAdEdits: Wire = (store, { uploads, device, socket }) => {
  let trackedCopies: KeptFile[] = [];
  /** The list last sent for each draft. One that failed waits for a change or a reconnection. */
  const attempts = new Map<string, string | undefined>();

  function deleteUnreferencedCopies() {
    const edits = selectCurrentOrRetainedEdits(store.getState());
    const referencedCopies = filesIn(edits).flatMap(file => file.kept ?? []);
    const referencedIds = new Set(referencedCopies.map(copy => copy.keptId));
    const unreferencedCopies = trackedCopies.filter(copy => !referencedIds.has(copy.keptId));
    trackedCopies = referencedCopies;
    void Promise.allSettled(unreferencedCopies.map(device.files.discard));
  }

  async function saveMedia(key: string) {
    try {
      await store.dispatch(saveAd(key));
      if (!filesIn(selectEdits(store.getState())).some(isUploading)) store.dispatch(refreshAds());
    } catch (error) {
      if (!hasCode(error, 'notFound')) store.dispatch(toasted(i18n.t('sell.photosNotSaved')));
    }
  }

  function sync() {
    const state = store.getState();
    if (!selectOnline(state)) {
      attempts.clear();
      return uploads.replace([]);
    }
    const waiting = filesIn(selectEdits(state)).filter(isUploading);
    uploads.replace(waiting.flatMap(file => file.kept ?? []));

    for (const [key, edit] of Object.entries(selectEdits(state))) {
      const list = unsavedKeys(edit)?.join();
      if (edit.isDraft && list !== undefined && list !== attempts.get(key)) void saveMedia(key);
      attempts.set(key, list);
    }
  }

  return [
    uploads.onEnd(outcome => store.dispatch(adEdits.uploadEnded(outcome))),
    watch(store, selectCurrentOrRetainedEdits, deleteUnreferencedCopies),
    watch(store, state => selectOnline(state) && selectEdits(state), sync),
    // Unlike the network state, a ready socket also signals the end of a server outage.
    socket.onReadyChange(isReady => {
      if (isReady) void store.dispatch(syncDrafts());
    }),
    () => uploads.replace([]),
  ];
};
