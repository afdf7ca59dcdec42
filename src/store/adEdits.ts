import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import type { AdKind } from '@sikka/contract/adFields';
import type { Ad } from '@sikka/contract/ads';
import type { AdValues } from '@sikka/contract/adValues';
import { filterFields, isSameValue } from '@sikka/contract/merge';
import type { KeptFile } from '../device/types';
import { hasCode, type RequestError } from '../services/requestError';
import type { UploadOutcome } from '../services/uploadQueue';
import {
  createEdit,
  getBaselineFields,
  getFormValues,
  isUnsynced,
  photosOf,
  type AdEdit,
} from './adEdit';
import { normalizeChanges, rebaseEdit, restoreFileOrder, resumeEdit } from './adEditRebase';
import { adsApi } from './api/ads';

/** By a key that this phone generates, because a new ad has no id until its first save. */
type AdEdits = Record<string, AdEdit>;

interface AdEditsState {
  edits: AdEdits;
  /** The edits that an editor is showing. Not persisted. */
  openKeys: string[];
}

const initialState: AdEditsState = { edits: {}, openKeys: [] };

export const filesIn = (edits: AdEdits) => Object.values(edits).flatMap(edit => edit.files);

const fileIn = (edits: AdEdits, id: string) => filesIn(edits).find(file => file.id === id);

export const keyOfAd = (edits: AdEdits, adId: string) =>
  Object.keys(edits).find(key => edits[key]?.adId === adId);

/** A reducer of the edit at `payload.key`. It does nothing once that edit has been removed. */
const createEditReducer =
  <Payload>(reduce: (edit: AdEdit, payload: Payload) => AdEdit | void) =>
  ({ edits }: AdEditsState, { payload }: PayloadAction<Payload & { key: string }>) => {
    const edit = edits[payload.key];
    if (edit) edits[payload.key] = reduce(edit, payload) ?? edit;
  };

export const adEditsSlice = createSlice({
  name: 'adEdits',
  initialState,
  reducers: {
    /** Adds a draft that no editor shows yet. */
    draftStarted(
      { edits },
      { payload }: PayloadAction<{ key: string; kind: AdKind; defaults: AdValues }>,
    ) {
      edits[payload.key] = { ...createEdit(payload.kind), defaults: payload.defaults };
    },

    opened(
      state,
      { payload }: PayloadAction<{ key: string; kind: AdKind; ad?: Ad; defaults?: AdValues }>,
    ) {
      const { key, kind, ad, defaults } = payload;
      state.edits[key] = resumeEdit(state.edits[key], kind, ad, defaults);
      state.openKeys.push(key);
    },

    closed(state, { payload: key }: PayloadAction<string>) {
      state.openKeys = state.openKeys.filter(openKey => openKey !== key);
    },

    removed({ edits }, { payload: key }: PayloadAction<string>) {
      delete edits[key];
    },

    fieldsChanged: createEditReducer((edit, { values }: { values: AdValues }) => {
      Object.assign(edit.changes, values);
      const local = normalizeChanges(edit);
      const baseline = getBaselineFields(edit);
      // A field that is changed back must still be saved if the server may have the other value.
      edit.changes = filterFields(
        edit.changes,
        name => !isSameValue(local[name], baseline[name]) || name in (edit.unconfirmed ?? {}),
      );
      edit.conflicts = edit.conflicts.filter(name => name === 'mediaKeys' || name in edit.changes);
    }),

    requestSent: createEditReducer((edit, { unconfirmed }: Pick<AdEdit, 'unconfirmed'>) => {
      edit.unconfirmed = unconfirmed;
    }),

    adReceived: createEditReducer((edit, reply: { ad: Ad; isSaveReply: boolean }) =>
      rebaseEdit(current(edit), reply.ad, reply.isSaveReply),
    ),

    requestFailed: createEditReducer((edit, { error }: { error: RequestError }) => {
      edit.error = error;
      if (!hasCode(error, 'unknownUpload')) return;
      // An upload that no ad took in time has expired, and can be sent again from its copy.
      for (const file of edit.files) {
        if (file.kept && file.media) Object.assign(file, { media: undefined, error });
      }
    }),

    conflictsResolved: createEditReducer((edit, { winner }: { winner: 'local' | 'remote' }) => {
      const conflicts = edit.conflicts.splice(0);
      if (winner === 'local') return;
      edit.changes = filterFields(edit.changes, name => !conflicts.includes(name));
      if (conflicts.includes('mediaKeys')) edit.files = restoreFileOrder(edit);
    }),

    /** The server deletes an ad's media with it, so only the files with a local copy remain. */
    copiedToNewDraft: createEditReducer(edit => ({
      ...createEdit(edit.kind),
      changes: getFormValues(edit),
      files: edit.files.flatMap(({ id, kind, kept }) => (kept ? { id, kind, kept } : [])),
    })),

    fileAdded: createEditReducer((edit, { kept }: { kept: KeptFile }) => {
      edit.files.push({ id: kept.keptId, kind: kept.kind, kept });
    }),

    fileRemoved({ edits }, { payload: id }: PayloadAction<string>) {
      for (const edit of Object.values(edits)) {
        edit.files = edit.files.filter(file => file.id !== id);
      }
    },

    photoMoved: createEditReducer((edit, { from, to }: { from: number; to: number }) => {
      const photos = photosOf(edit.files);
      photos.splice(to, 0, ...photos.splice(from, 1));
      edit.files = [...photos, ...edit.files.filter(file => file.kind !== 'photo')];
    }),

    uploadEnded({ edits }, { payload: { keptId, ...outcome } }: PayloadAction<UploadOutcome>) {
      Object.assign(fileIn(edits, keptId) ?? {}, outcome);
    },

    uploadRetried({ edits }, { payload: id }: PayloadAction<string>) {
      delete fileIn(edits, id)?.error;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(adsApi.internalActions.onOnline, ({ edits }) => {
        for (const file of filesIn(edits)) if (hasCode(file.error, 'network')) delete file.error;
      })
      .addMatcher(adsApi.endpoints.removeAd.matchFulfilled, ({ edits }, { meta }) => {
        delete edits[keyOfAd(edits, meta.arg.originalArgs.id) ?? ''];
      }),
  selectors: {
    selectEdits: state => state.edits,
    selectClosedDrafts: ({ edits, openKeys }) =>
      Object.fromEntries(
        Object.entries(edits).filter(
          ([key, edit]) =>
            !openKeys.includes(key) && edit.isDraft && (edit.adId || isUnsynced(edit)),
        ),
      ),
  },
});

export const adEdits = adEditsSlice.actions;
export const { selectEdits, selectClosedDrafts } = adEditsSlice.selectors;
