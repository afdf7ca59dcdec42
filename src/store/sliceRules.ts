import type { Reducer } from '@reduxjs/toolkit';
import { filterFields } from '@sikka/contract/merge';
import { signedIn, signedOut } from './account';
import { mergeRecords, recordsReceived, recordsRemoved, removeRecords } from './records';
import type { State } from './store';

type FieldsBySlice<Extra = never> = { [Name in keyof State]?: (keyof State[Name])[] | Extra };

/** Signing out resets every slice and field that is not listed here. */
const KEPT_AT_SIGN_OUT: FieldsBySlice<'all'> = {
  account: ['lastSignOut'],
  // `resetApiState` resets it, and also aborts its requests.
  api: 'all',
  composer: ['locatesUnasked'],
  preferences: ['language'],
  recentSearches: ['retained'],
};

/** Input that exists only on this phone. A forced sign-out keeps it until another user signs in. */
const RETAINED_FIELDS: FieldsBySlice = {
  adEdits: ['edits'],
  composer: ['drafts'],
  handover: ['checkedSteps'],
  stockPhotos: ['photos', 'attachedCount'],
};

type SliceReducer = Reducer<{ retainedForUserId?: string }>;

/**
 * Adds the rules that hold for every slice. They wrap each reducer rather than the root, because
 * redux-persist saves only the changes that are made inside it.
 */
export function withSliceRules(name: keyof State, reducer: SliceReducer): SliceReducer {
  const keptFields: 'all' | string[] = KEPT_AT_SIGN_OUT[name] ?? [];
  const retainedFields: string[] | undefined = RETAINED_FIELDS[name];
  // An edit's baseline must stay as it was read, or a conflict would go unnoticed.
  const sharesRecords = name !== 'adEdits';
  const resetOtherFields = (state: Record<string, unknown>, fields: string[]) => ({
    ...reducer(undefined, { type: 'reset' }),
    ...filterFields(state, field => fields.includes(field)),
  });

  return (previous, action) => {
    const state = reducer(previous, action);
    if (recordsReceived.match(action) && sharesRecords) return mergeRecords(state, action.payload);
    // Compare keeps the column, and labels it as removed.
    if (recordsRemoved.match(action) && sharesRecords && name !== 'compare') {
      return removeRecords(state, action.payload);
    }
    if (keptFields === 'all') return state;

    if (signedOut.match(action)) {
      const { forced, userId = state.retainedForUserId } = action.payload;
      return forced && retainedFields
        ? {
            ...resetOtherFields(state, [...keptFields, ...retainedFields]),
            retainedForUserId: userId,
          }
        : resetOtherFields(state, keptFields);
    }
    const isOtherUser = signedIn.match(action) && action.payload.id !== state.retainedForUserId;
    return retainedFields && isOtherUser ? resetOtherFields(state, keptFields) : state;
  };
}
