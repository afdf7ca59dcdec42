import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const toastSlice = createSlice({
  name: 'toast',
  // The count makes the same text, shown again, a new toast.
  initialState: { text: '', count: 0 },
  reducers: {
    toasted: ({ count }, { payload }: PayloadAction<string>) => ({
      text: payload,
      count: count + 1,
    }),
    toastEnded: ({ count }) => ({ text: '', count }),
  },
});

export const { toasted, toastEnded } = toastSlice.actions;
