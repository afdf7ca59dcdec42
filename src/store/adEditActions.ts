import type { AdChanges } from '@sikka/contract/adFields';
import { adEndpoints, type Ad } from '@sikka/contract/ads';
import type { Input } from '@sikka/contract/endpoint';
import type { LocalFile } from '../device/types';
import type { RequestError } from '../services/requestError';
import { unsavedKeys } from './adEdit';
import { adEdits } from './adEdits';
import { api } from './api/api';
import type { Thunk } from './store';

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
      return ad;
    }

    const saving = lastSave.then(send);
    lastSave = saving.catch((error: RequestError) => dispatch(adEdits.refused({ key, error })));
    return saving;
  };

/** Copies picked files, so that a photo taken offline outlives a restart. */
export const addFiles =
  (key: string, picked: LocalFile[]): Thunk<Promise<void>> =>
  async (dispatch, _getState, { device }) => {
    for (const file of picked) {
      dispatch(adEdits.fileAdded({ key, kept: await device.files.keep(file) }));
    }
  };
