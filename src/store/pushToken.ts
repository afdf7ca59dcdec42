import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The token that the server may hold for this phone. It outlasts a sign-out, to be taken back. */
export const pushTokenSlice = createSlice({
  name: 'pushToken',
  initialState: { token: null as string | null },
  reducers: {
    pushTokenChanged: (_state, { payload }: PayloadAction<string | null>) => ({ token: payload }),
  },
});

export const { pushTokenChanged } = pushTokenSlice.actions;
