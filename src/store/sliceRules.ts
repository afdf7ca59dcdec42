import type { Reducer } from '@reduxjs/toolkit';
import { signedOut } from './account';
import { adsRemoved, mergeRecords, recordsReceived, removeRecords } from './records';
import type { State } from './store';

/** Signing out resets every slice and field that is not listed here. */
const KEPT_AT_SIGN_OUT: { [Name in keyof State]?: 'all' | (keyof State[Name])[] } = {
  account: ['lastSignOut'],
  // It resets itself, and retains the drafts of a user whose session expired.
  adEdits: 'all',
  // `resetApiState` resets it, and also aborts its requests.
  api: 'all',
  cachedMakes: 'all',
  composer: ['locatesUnasked'],
  preferences: ['language'],
  recentSearches: ['retained'],
};

/**
 * Adds the rules that hold for every slice. They wrap each reducer rather than the root, because
 * redux-persist saves only the changes that are made inside it.
 */
export const withSliceRules =
  (name: keyof State, reducer: Reducer<object>): Reducer<object> =>
  (previous, action) => {
    const state = reducer(previous, action);
    // An edit's baseline must stay as it was read, or a conflict would go unnoticed.
    const sharesRecords = name !== 'adEdits';

    if (recordsReceived.match(action) && sharesRecords) return mergeRecords(state, action.payload);
    // Compare keeps the column, and labels it as removed.
    if (adsRemoved.match(action) && sharesRecords && name !== 'compare') {
      return removeRecords(state, action.payload);
    }
    if (!signedOut.match(action)) return state;

    const keptFields: 'all' | string[] = KEPT_AT_SIGN_OUT[name] ?? [];
    if (keptFields === 'all') return state;
    const keptEntries = Object.entries(state).filter(([field]) => keptFields.includes(field));
    return { ...reducer(undefined, { type: 'reset' }), ...Object.fromEntries(keptEntries) };
  };
