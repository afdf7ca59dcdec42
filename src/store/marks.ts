import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './account';
import { favouritesApi } from './api/favourites';

/** A heart on an ad, or a follow on a seller. */
export interface Mark {
  list: 'favourites' | 'follows';
  id: string;
  on: boolean;
}

const { favouriteIds, followedIds } = favouritesApi.endpoints;
const noMarks: Record<Mark['list'], string[]> = { favourites: [], follows: [] };

/** The ids that the server is known to hold. */
export const marksSlice = createSlice({
  name: 'marks',
  initialState: noMarks,
  reducers: {
    markStored(state, { payload: { list, id, on } }: PayloadAction<Mark>) {
      state[list] = state[list].filter(other => other !== id).concat(on ? id : []);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => noMarks)
      .addMatcher(favouriteIds.matchFulfilled, (state, { payload }) => {
        state.favourites = payload.ids;
      })
      .addMatcher(followedIds.matchFulfilled, (state, { payload }) => {
        state.follows = payload.ids;
      }),
});

/** What the last tap asked for, by id, while the server has yet to answer. */
export const wantedMarksSlice = createSlice({
  name: 'wantedMarks',
  initialState: {} as Record<string, boolean>,
  reducers: {
    markWanted(state, { payload }: PayloadAction<Mark>) {
      state[payload.id] = payload.on;
    },
    markSettled(state, { payload: id }: PayloadAction<string>) {
      delete state[id];
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => ({})),
});

export const { markStored } = marksSlice.actions;
export const { markWanted, markSettled } = wantedMarksSlice.actions;
