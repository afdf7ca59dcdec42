import { adEndpoints, type Ad } from '@sikka/contract/ads';
import pLimit, { type Limit } from 'p-limit';
import type { LocalFile } from '../device/types';
import { i18n } from '../i18n';
import { hasCode, type RequestError } from '../services/requestError';
import { getBlocker, hasChanges, isUnsynced, needsSave } from './adEdit';
import { pushChanges, receiveAd, reloadAd } from './adEditRequests';
import { adEdits, selectEdits } from './adEdits';
import { adsApi } from './api/ads';
import { api } from './api/api';
import { myAdsApi } from './api/myAds';
import type { Thunk } from './store';
import { toasted } from './toast';

/** Apart from saving, or each pause in typing would reload every list behind the editor. */
export const refreshAds = () => api.util.invalidateTags(['Ad', 'AdList']);

const queuesByKey = new Map<string, Limit>();

/** An edit's requests run one at a time, so that each starts from the previous one's reply. */
function enqueue<Result>(key: string, task: () => Promise<Result>) {
  const queue = queuesByKey.get(key) ?? pLimit(1);
  queuesByKey.set(key, queue);
  return queue(task);
}

/** Returns the saved ad, or undefined if the edit now has an error or a conflict. */
export const saveAd =
  (key: string): Thunk<Promise<Ad | undefined>> =>
  (dispatch, getState) =>
    enqueue(key, async () => {
      await dispatch(pushChanges(key, { isAutosave: false })).catch((error: RequestError) =>
        dispatch(adEdits.requestFailed({ key, error })),
      );
      const edit = selectEdits(getState())[key];
      return edit && !getBlocker(edit) && !edit.unconfirmed ? edit.baseline : undefined;
    });

/** Saves the edit like `saveAd`, then publishes it. Rejects if only the publishing fails. */
export const publishAd =
  (key: string): Thunk<Promise<Ad | undefined>> =>
  async (dispatch, getState, { http }) => {
    const draft = await dispatch(saveAd(key));
    if (!draft || draft.publishedAt) return draft;
    return enqueue(key, async () => {
      dispatch(adEdits.requestSent({ key, unconfirmed: {} }));
      try {
        dispatch(receiveAd(key, await http.call(adEndpoints.publish, { id: draft.id }), true));
      } catch (error) {
        // Only the reply may have been lost.
        await dispatch(reloadAd(key));
        if (!selectEdits(getState())[key]?.baseline?.publishedAt) throw error;
      }
      return selectEdits(getState())[key]?.baseline;
    });
  };

/** Removes a closed edit that holds nothing worth restoring, such as part of a VIN alone. */
const removeIfUnchanged =
  (key: string): Thunk =>
  (dispatch, getState) => {
    const { edits, openKeys } = getState().adEdits;
    const edit = edits[key];
    if (!edit || openKeys.includes(key)) return;
    if (!(edit.adId ? hasChanges(edit) : isUnsynced(edit))) dispatch(adEdits.removed(key));
  };

/** Saves a draft's changes, or else reloads the ad. Whatever fails stays pending. */
export const syncEdit =
  (key: string): Thunk<Promise<void>> =>
  (dispatch, getState, { session }) =>
    enqueue(key, async () => {
      const edit = selectEdits(getState())[key];
      if (!edit || !session.isSignedIn()) return;
      const isSave = edit.isDraft && needsSave(edit);
      try {
        await dispatch(isSave ? pushChanges(key, { isAutosave: true }) : reloadAd(key));
      } catch (error) {
        const isDeleted = hasCode(error, 'notFound');
        if (isSave || isDeleted) {
          dispatch(adEdits.requestFailed({ key, error: error as RequestError }));
        }
        if (!isDeleted) return;
      }
      const isNewDraft = isSave && !edit.adId;
      if (getState().adEdits.openKeys.includes(key) && !isNewDraft) return;
      dispatch(refreshAds());
      // Offline, a draft is listed from its edit until the cached list has it.
      const options = { subscribe: false, forceRefetch: true };
      await dispatch(myAdsApi.endpoints.myAdsFirstPage.initiate({ status: 'draft' }, options));
      dispatch(removeIfUnchanged(key));
    });

/** A draft is saved in the background. A published ad's unsaved changes are discarded. */
export const closeEdit =
  (key: string): Thunk<Promise<void>> =>
  async (dispatch, getState, { session }) => {
    dispatch(adEdits.closed(key));
    const edit = selectEdits(getState())[key];
    if (!edit || !session.isSignedIn()) return;
    if (!edit.isDraft) {
      dispatch(adEdits.removed(key));
      dispatch(refreshAds());
      return;
    }
    await dispatch(syncEdit(key));
    if (!needsSave(edit)) return;
    const synced = selectEdits(getState())[key];
    const outcome = synced && needsSave(synced) ? (getBlocker(synced) ?? 'local') : 'saved';
    dispatch(toasted(i18n.t(`sell.closed.${synced?.isDraft === false ? 'published' : outcome}`)));
  };

/** Drops an edit, and deletes its draft in the background if autosave has created one. */
export const discardDraft =
  (key: string): Thunk<Promise<void>> =>
  (dispatch, getState) =>
    enqueue(key, async () => {
      const id = selectEdits(getState())[key]?.adId;
      dispatch(adEdits.removed(key));
      if (id) void dispatch(adsApi.endpoints.removeAd.initiate({ id }));
    });

/** Copies picked files, so that a photo taken offline outlives a restart. */
export const addFiles =
  (key: string, picked: LocalFile[]): Thunk<Promise<void>> =>
  async (dispatch, _getState, { device }) => {
    for (const file of picked) {
      dispatch(adEdits.fileAdded({ key, kept: await device.files.keep(file) }));
    }
  };
