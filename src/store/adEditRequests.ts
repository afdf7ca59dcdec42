import { adEndpoints, type Ad } from '@sikka/contract/ads';
import type { Input } from '@sikka/contract/endpoint';
import { filterFields } from '@sikka/contract/merge';
import { hasCode, type RequestError } from '../services/requestError';
import { getBaselineFields, getBlocker, getUnsavedFields, needsSave } from './adEdit';
import { adEdits, selectEdits } from './adEdits';
import { receiveReply } from './api/baseQuery';
import type { Thunk } from './store';

type NewAd = Input<typeof adEndpoints.create>;

export const receiveAd =
  (key: string, ad: Ad, isSaveReply: boolean): Thunk =>
  (dispatch, getState, { session }) => {
    // A retained edit must neither take a guest's view of its ad nor cache the owner's.
    if (!selectEdits(getState())[key] || !session.isSignedIn()) return;
    dispatch(adEdits.adReceived({ key, ad, isSaveReply }));
    dispatch(receiveReply({ endpoint: adEndpoints.get, input: { id: ad.id } }, ad));
  };

export const reloadAd =
  (key: string): Thunk<Promise<void>> =>
  async (dispatch, getState, { http }) => {
    const edit = selectEdits(getState())[key];
    if (!edit || !(edit.adId || edit.unconfirmed)) return;
    // If the first save's reply was lost, only `clientId` identifies the draft.
    const ad = edit.adId
      ? await http.call(adEndpoints.get, { id: edit.adId })
      : await http.call(adEndpoints.create, { kind: edit.kind, clientId: key });
    dispatch(receiveAd(key, ad, false));
  };

const sendChanges =
  (key: string, isAutosave: boolean, uncheckedFields = {}): Thunk<Promise<void>> =>
  async (dispatch, getState, { http }) => {
    const edit = selectEdits(getState())[key];
    if (!edit || getBlocker(edit) || !needsSave(edit) || (isAutosave && !edit.isDraft)) return;
    const { adId, kind } = edit;
    const fields = getUnsavedFields(edit);
    const isChecked = (name: string) => name in fields && !(name in uncheckedFields);
    const baseline = {
      ...filterFields(getBaselineFields(edit), isChecked),
      status: isAutosave ? ('draft' as const) : undefined,
    };
    dispatch(adEdits.requestSent({ key, unconfirmed: fields }));
    const ad = adId
      ? await http.call(adEndpoints.update, { ...fields, id: adId, baseline })
      : await http.call(adEndpoints.create, {
          ...edit.defaults,
          ...fields,
          kind,
          clientId: key,
        } as NewAd);
    dispatch(receiveAd(key, ad, true));
  };

/** Saves the edit, unless it has a conflict. An autosave never changes a published ad. */
export const pushChanges =
  (key: string, { isAutosave }: { isAutosave: boolean }): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (selectEdits(getState())[key]?.unconfirmed) await dispatch(reloadAd(key));
    try {
      await dispatch(sendChanges(key, isAutosave));
    } catch (error) {
      if (!hasCode(error, 'editConflict')) throw error;
      await dispatch(reloadAd(key));
      // If the reload shows no conflict, the stored value is a choice that this version cannot read.
      await dispatch(sendChanges(key, isAutosave, (error as RequestError).fields));
    }
  };
