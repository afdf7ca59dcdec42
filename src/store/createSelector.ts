import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

/** Reselect's default adds `WeakMap` entries for every new state, which is slow on Hermes. */
export const createSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
});
