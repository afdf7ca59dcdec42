import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const handoverSlice = createSlice({
  name: 'handover',
  initialState: {
    /** By conversation id, then by step name. */
    checkedSteps: {} as Record<string, Record<string, boolean>>,
  },
  reducers: {
    stepToggled({ checkedSteps }, action: PayloadAction<{ conversationId: string; step: string }>) {
      const { conversationId, step } = action.payload;
      const steps = checkedSteps[conversationId];
      checkedSteps[conversationId] = { ...steps, [step]: !steps?.[step] };
    },
  },
});

export const { stepToggled } = handoverSlice.actions;
