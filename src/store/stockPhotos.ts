import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { groups } from 'd3-array';
import type { KeptFile } from '../device/types';
import { hasCode, isTransient, type RequestError } from '../services/requestError';
import { adEdits } from './adEdits';
import { createSelector } from './createSelector';

/** The slice is saved as one row, and Android allows 2 MB a row. */
export const MAX_QUEUED_PHOTOS = 3000;

/** A photo that is queued to be uploaded and attached to an ad. */
interface StockPhoto {
  adId: string;
  kept: KeptFile;
  mediaKey?: string;
  error?: RequestError;
}

interface StockPhotosState {
  photos: StockPhoto[];
  /** How many photos have reached their ads since `photos` was last empty. */
  attachedCount: number;
  /** Set by a failure that would repeat for every photo, such as a rate limit. */
  isPaused: boolean;
}

const initialState: StockPhotosState = { photos: [], attachedCount: 0, isPaused: false };

export const needsUpload = (photo: StockPhoto) => !photo.mediaKey && !photo.error;

const hasAnyKey = ({ mediaKey }: StockPhoto, mediaKeys: string[]) =>
  !!mediaKey && mediaKeys.includes(mediaKey);

export const stockPhotosSlice = createSlice({
  name: 'stockPhotos',
  initialState,
  reducers: {
    queued(state, { payload: photos }: PayloadAction<StockPhoto[]>) {
      if (state.photos.length === 0) state.attachedCount = 0;
      state.photos.push(...photos);
    },

    attached(state, { payload: mediaKeys }: PayloadAction<string[]>) {
      state.photos = state.photos.filter(photo => !hasAnyKey(photo, mediaKeys));
      state.attachedCount += mediaKeys.length;
    },

    attachFailed(state, { payload }: PayloadAction<{ mediaKeys: string[]; error: RequestError }>) {
      const { mediaKeys, error } = payload;
      if (isTransient(error) || hasCode(error, 'unauthorized')) {
        state.isPaused = true;
        return;
      }
      for (const photo of state.photos.filter(each => hasAnyKey(each, mediaKeys))) {
        delete photo.mediaKey;
        // An upload that has expired is sent again.
        if (!hasCode(error, 'unknownUpload')) photo.error = error;
      }
    },

    resumed(state) {
      state.isPaused = false;
    },

    failuresRetried({ photos }) {
      for (const photo of photos) delete photo.error;
    },

    failuresDismissed(state) {
      state.photos = state.photos.filter(photo => !photo.error);
    },

    cancelled: () => initialState,
  },
  extraReducers: builder =>
    builder.addCase(adEdits.uploadEnded, (state, { payload: { keptId, media, error } }) => {
      const photo = state.photos.find(({ kept }) => kept.keptId === keptId);
      if (!photo) return;
      if (error && isTransient(error)) state.isPaused = true;
      else Object.assign(photo, { mediaKey: media?.mediaKey, error });
    }),
  selectors: { selectStockPhotos: state => state.photos },
});

export const stockPhotos = stockPhotosSlice.actions;
export const { selectStockPhotos } = stockPhotosSlice.selectors;

/** An ad gets its photos in one request, once all their uploads have ended, to keep their order. */
export const selectNextAttachment = createSelector(selectStockPhotos, photos =>
  groups(photos, photo => photo.adId)
    .filter(([, adPhotos]) => !adPhotos.some(needsUpload))
    .map(([id, adPhotos]) => ({ id, mediaKeys: adPhotos.flatMap(photo => photo.mediaKey ?? []) }))
    .find(({ mediaKeys }) => mediaKeys.length > 0),
);
