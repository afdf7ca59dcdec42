import type { AdChanges } from '@sikka/contract/adFields';
import type { Ad, adEndpoints } from '@sikka/contract/ads';
import type { Input } from '@sikka/contract/endpoint';
import type { LocalFile } from '../device/types';
import type { RequestError } from '../services/requestError';
import { unsavedKeys } from './adEdit';
import { adEdits } from './adEdits';
import { adsApi } from './api/ads';
import type { Thunk } from './store';

const { createAd, updateAd } = adsApi.endpoints;
const UNTRACKED = { track: false };
const CLOSED: RequestError = { code: 'notFound', message: 'The ad is no longer being edited.' };

let lastSave: Promise<unknown> = Promise.resolve();

/**
 * Saves these fields and the finished uploads, starting the draft if need be. Saves take turns,
 * because an older list of media that arrived late would delete the newer photos.
 */
export const saveAd =
  (key: string, fields: AdChanges = {}): Thunk<Promise<Ad>> =>
  (dispatch, getState) => {
    async function send() {
      const edit = getState().adEdits.edits[key];
      if (!edit) throw CLOSED;
      const { adId, kind } = edit;
      const changes = { ...fields, kind, mediaKeys: unsavedKeys(edit) };
      const draft = { ...changes, clientId: key } as Input<typeof adEndpoints.create>;
      const request = adId
        ? dispatch(updateAd.initiate({ ...changes, id: adId }, UNTRACKED))
        : dispatch(createAd.initiate(draft, UNTRACKED));
      const ad = await request.unwrap();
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
