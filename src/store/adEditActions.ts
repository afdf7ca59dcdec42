import type { AdChanges } from '@sikka/contract/adFields';
import { adEndpoints, type Ad } from '@sikka/contract/ads';
import type { Input } from '@sikka/contract/endpoint';
import type { LocalFile } from '../device/types';
import { i18n } from '../i18n';
import type { RequestError } from '../services/requestError';
import { unsavedKeys } from './adEdit';
import { adEdits, selectUnsyncedDrafts } from './adEdits';
import { api } from './api/api';
import { receiveReply } from './api/baseQuery';
import type { Thunk } from './store';
import { toasted } from './toast';

const CLOSED: RequestError = { code: 'notFound', message: 'The ad is no longer being edited.' };

/** Apart from saving, or each pause in typing would reload every list behind the editor. */
export const refreshAds = () => api.util.invalidateTags(['Ad', 'AdList']);

let lastSave: Promise<unknown> = Promise.resolve();

/**
 * Saves these fields and the finished uploads, starting the draft if need be. Saves take turns,
 * because an older list of media that arrived late would delete the newer photos.
 */
export const saveAd =
  (key: string, fields: AdChanges = {}): Thunk<Promise<Ad>> =>
  (dispatch, getState, { http }) => {
    async function send() {
      const edit = getState().adEdits.edits[key];
      if (!edit) throw CLOSED;
      const { adId, kind } = edit;
      const changes = { ...fields, kind, mediaKeys: unsavedKeys(edit) };
      const draft = { ...changes, clientId: key } as Input<typeof adEndpoints.create>;
      const ad = adId
        ? await http.call(adEndpoints.update, { ...changes, id: adId })
        : await http.call(adEndpoints.create, draft);
      dispatch(adEdits.saved({ key, ad }));
      dispatch(adEdits.fieldsSaved({ key, fields }));
      dispatch(receiveReply({ endpoint: adEndpoints.get, input: { id: ad.id } }, ad));
      return ad;
    }

    const saving = lastSave.then(send);
    lastSave = saving.catch((error: RequestError) => dispatch(adEdits.refused({ key, error })));
    return saving;
  };

/** Ends an edit, and saves a draft's pending changes in the background. */
export const closeEdit =
  (key: string): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    dispatch(adEdits.closed({ key }));
    const draft = selectUnsyncedDrafts(getState()).find(unsynced => unsynced.key === key);
    if (draft) {
      try {
        await dispatch(saveAd(key, draft.changes.fields));
        dispatch(toasted(i18n.t('sell.status.saved')));
      } catch {
        dispatch(toasted(i18n.t('sell.savedLocally')));
      }
    }
    dispatch(refreshAds());
  };

/** Saves every draft's pending changes. Those that fail stay pending. */
export const syncDrafts = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  const drafts = selectUnsyncedDrafts(getState());
  if (drafts.length === 0) return;
  await Promise.allSettled(drafts.map(({ key, changes }) => dispatch(saveAd(key, changes.fields))));
  dispatch(refreshAds());
};

/** Copies picked files, so that a photo taken offline outlives a restart. */
export const addFiles =
  (key: string, picked: LocalFile[]): Thunk<Promise<void>> =>
  async (dispatch, _getState, { device }) => {
    for (const file of picked) {
      dispatch(adEdits.fileAdded({ key, kept: await device.files.keep(file) }));
    }
  };
