import { createSelector, createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import type { AdChanges, AdKind } from '@sikka/contract/adFields';
import type { Ad } from '@sikka/contract/ads';
import { shallowEqual } from 'react-redux';
import type { KeptFile } from '../device/types';
import { hasCode, type RequestError } from '../services/requestError';
import type { UploadOutcome } from '../services/uploadQueue';
import { signedIn, signedOut } from './account';
import {
  keysOf,
  needsSync,
  photosOf,
  unsavedKeys,
  withUnsent,
  type AdEdit,
  type AdValues,
  type PendingChanges,
} from './adEdit';
import { adsApi } from './api/ads';

/** By a key of this phone's making, because a new ad has no id until its first save. */
type AdEdits = Record<string, AdEdit>;
type About<Payload = unknown> = PayloadAction<{ key: string } & Payload>;

export const filesIn = (edits: AdEdits) => Object.values(edits).flatMap(edit => edit.files);

const fileIn = (edits: AdEdits, id: string) => filesIn(edits).find(file => file.id === id);

export const keyOfAd = (edits: AdEdits, adId: string) =>
  Object.keys(edits).find(key => edits[key]?.adId === adId);

interface AdEditsState {
  edits: AdEdits;
  /** By edit key. Separate from `edits`, so that a keystroke does not notify the upload queue. */
  pendingChanges: Record<string, PendingChanges>;
  /** The state at a forced sign-out. It is restored only if `userId` is the next to sign in. */
  retained?: { userId: string; state: AdEditsState };
}

const initialState: AdEditsState = { edits: {}, pendingChanges: {} };

export const adEditsSlice = createSlice({
  name: 'adEdits',
  initialState,
  reducers: {
    opened({ edits }, { payload: { key, kind, ad } }: About<{ kind: AdKind; ad?: Ad }>) {
      const known = edits[key];
      const { id, status = 'draft', media = [], updatedAt = '' } = ad ?? {};
      // An upload may have joined the ad since this copy of it was read.
      if (known && known.savedAt > updatedAt) return;
      edits[key] = {
        kind,
        adId: id,
        isDraft: status === 'draft',
        files: withUnsent(media, known?.files ?? []),
        savedKeys: keysOf(media),
        savedAt: updatedAt,
      };
    },

    formChanged({ pendingChanges }, { payload: { key, ...changes } }: About<PendingChanges>) {
      if (Object.keys(changes.values).length > 0) pendingChanges[key] = changes;
      else delete pendingChanges[key];
    },

    /** A draft keeps its unsaved input and uploads. A published ad's are discarded. */
    closed({ edits, pendingChanges }, { payload: { key } }: About) {
      const edit = edits[key];
      const hasUnsavedMedia = edit && (unsavedKeys(edit) || edit.files.some(file => file.kept));
      if (edit?.isDraft && (hasUnsavedMedia || pendingChanges[key])) return;
      delete edits[key];
      delete pendingChanges[key];
    },

    /** A field that was edited again while the request was in flight stays pending. */
    fieldsSaved({ pendingChanges }, { payload: { key, fields } }: About<{ fields: AdChanges }>) {
      const changes = pendingChanges[key];
      if (!changes) return;
      for (const name of Object.keys(fields) as (keyof AdChanges & keyof AdValues)[]) {
        if (changes.fields[name] !== fields[name]) continue;
        delete changes.fields[name];
        delete changes.values[name];
      }
      if (Object.keys(changes.values).length === 0) delete pendingChanges[key];
    },

    saved({ edits }, { payload: { key, ad } }: About<{ ad: Ad }>) {
      const edit = edits[key];
      if (!edit) return;
      edit.adId = ad.id;
      edit.isDraft = ad.status === 'draft';
      edit.savedKeys = keysOf(ad.media);
      edit.savedAt = ad.updatedAt;
      for (const file of edit.files) {
        // A draft's signed addresses run out, and each reply brings new ones.
        const media = ad.media.find(({ mediaKey }) => mediaKey === file.media?.mediaKey);
        if (media) Object.assign(file, { media, kept: undefined });
      }
    },

    refused(
      { edits, pendingChanges },
      { payload: { key, error } }: About<{ error: RequestError }>,
    ) {
      const edit = edits[key];
      if (!edit) return;
      if (hasCode(error, 'notFound')) {
        Object.assign(edit, { files: [], savedKeys: [] });
        delete pendingChanges[key];
      }
      if (!hasCode(error, 'unknownUpload')) return;
      // An upload that no ad took in time has expired, and can be sent again from its copy.
      for (const file of edit.files) {
        if (file.kept && file.media) Object.assign(file, { media: undefined, error });
      }
    },

    fileAdded({ edits }, { payload: { key, kept } }: About<{ kept: KeptFile }>) {
      edits[key]?.files.push({ id: kept.keptId, kind: kept.kind, kept });
    },

    fileRemoved({ edits }, { payload: id }: PayloadAction<string>) {
      for (const edit of Object.values(edits)) {
        edit.files = edit.files.filter(file => file.id !== id);
      }
    },

    photoMoved({ edits }, { payload: { key, from, to } }: About<{ from: number; to: number }>) {
      const edit = edits[key];
      if (!edit) return;
      const photos = photosOf(edit.files);
      photos.splice(to, 0, ...photos.splice(from, 1));
      edit.files = [...photos, ...edit.files.filter(file => file.kind !== 'photo')];
    },

    uploadEnded({ edits }, { payload: { keptId, ...outcome } }: PayloadAction<UploadOutcome>) {
      Object.assign(fileIn(edits, keptId) ?? {}, outcome);
    },

    uploadRetried({ edits }, { payload: id }: PayloadAction<string>) {
      delete fileIn(edits, id)?.error;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, (state, { payload: { forced, userId } }) => {
        if (!forced) return initialState;
        return userId ? { ...initialState, retained: { userId, state: current(state) } } : state;
      })
      .addCase(signedIn, ({ retained }, { payload: user }) =>
        retained?.userId === user.id ? retained.state : initialState,
      )
      .addCase(adsApi.internalActions.onOnline, ({ edits }) => {
        for (const file of filesIn(edits)) if (hasCode(file.error, 'network')) delete file.error;
      })
      .addMatcher(adsApi.endpoints.removeAd.matchFulfilled, (state, { meta }) => {
        const key = keyOfAd(state.edits, meta.arg.originalArgs.id) ?? '';
        delete state.edits[key];
        delete state.pendingChanges[key];
      }),
  selectors: {
    /** Drafts with valid changes that exist only on this phone, newest first. */
    selectUnsyncedDrafts: createSelector(
      [(state: AdEditsState) => state.edits, (state: AdEditsState) => state.pendingChanges],
      (edits, pendingChanges) =>
        Object.entries(pendingChanges)
          .flatMap(([key, changes]) => {
            const edit = edits[key];
            return edit && needsSync(edit, changes) ? { key, edit, changes } : [];
          })
          .reverse(),
      { memoizeOptions: { resultEqualityCheck: shallowEqual } },
    ),
  },
});

export const adEdits = adEditsSlice.actions;
export const { selectUnsyncedDrafts } = adEditsSlice.selectors;
