import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const composerSlice = createSlice({
  name: 'composer',
  initialState: {
    /** What has been typed and not sent, by conversation. */
    drafts: {} as Record<string, string>,
    /** False after a refusal, so that permission is asked for only once. */
    locatesUnasked: true,
  },
  reducers: {
    typed({ drafts }, { payload }: PayloadAction<{ conversationId: string; text: string }>) {
      if (payload.text) drafts[payload.conversationId] = payload.text;
      else delete drafts[payload.conversationId];
    },
    locatingEnded(state, { payload }: PayloadAction<{ found: boolean }>) {
      state.locatesUnasked = payload.found;
    },
  },
});

export const { typed, locatingEnded } = composerSlice.actions;
