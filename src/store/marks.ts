import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { favouritesApi } from './api/favourites';

/** A heart on an ad, or a follow on a seller. */
export interface Mark {
  list: 'favourites' | 'follows';
  id: string;
  on: boolean;
}

const { favouriteIds, followedIds } = favouritesApi.endpoints;
const noMarks: Record<Mark['list'], string[]> = { favourites: [], follows: [] };

/** The ids that the server is known to hold. The last saved favourite is first. */
export const marksSlice = createSlice({
  name: 'marks',
  initialState: noMarks,
  reducers: {
    markStored(state, { payload: { list, id, on } }: PayloadAction<Mark>) {
      const others = state[list].filter(other => other !== id);
      state[list] = on ? [id, ...others] : others;
    },
  },
  extraReducers: builder =>
    builder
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
});

export const { markStored } = marksSlice.actions;
export const { markWanted, markSettled } = wantedMarksSlice.actions;
