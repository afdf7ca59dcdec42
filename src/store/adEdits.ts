import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AdKind } from '@sikka/contract/adFields';
import type { Ad } from '@sikka/contract/ads';
import type { KeptFile } from '../device/types';
import { hasCode, type RequestError } from '../services/requestError';
import type { UploadOutcome } from '../services/uploadQueue';
import { signedOut } from './account';
import { keysOf, photosOf, unsavedKeys, withUnsent, type AdEdit } from './adEdit';
import { adsApi } from './api/ads';

/** By a key of this phone's making, because a new ad has no id until its first save. */
type AdEdits = Record<string, AdEdit>;
type About<Payload = unknown> = PayloadAction<{ key: string } & Payload>;

export const filesIn = (edits: AdEdits) => Object.values(edits).flatMap(edit => edit.files);

const fileIn = (edits: AdEdits, id: string) => filesIn(edits).find(file => file.id === id);

export const keyOfAd = (edits: AdEdits, adId: string) =>
  Object.keys(edits).find(key => edits[key]?.adId === adId);

export const adEditsSlice = createSlice({
  name: 'adEdits',
  initialState: { edits: {} as AdEdits },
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

    /** A draft's uploads go on without the screen. A published ad's are dropped with the edit. */
    closed({ edits }, { payload: { key } }: About) {
      const edit = edits[key];
      const goesOn = edit?.isDraft && (unsavedKeys(edit) || edit.files.some(file => file.kept));
      if (!goesOn) delete edits[key];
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

    refused({ edits }, { payload: { key, error } }: About<{ error: RequestError }>) {
      const edit = edits[key];
      if (!edit) return;
      if (hasCode(error, 'notFound')) Object.assign(edit, { files: [], savedKeys: [] });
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
      .addCase(signedOut, () => ({ edits: {} }))
      .addCase(adsApi.internalActions.onOnline, ({ edits }) => {
        for (const file of filesIn(edits)) if (hasCode(file.error, 'network')) delete file.error;
      })
      .addMatcher(adsApi.endpoints.removeAd.matchFulfilled, ({ edits }, { meta }) => {
        delete edits[keyOfAd(edits, meta.arg.originalArgs.id) ?? ''];
      }),
});

export const adEdits = adEditsSlice.actions;
