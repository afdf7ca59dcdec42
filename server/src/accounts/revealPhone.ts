import type { UserRow } from './userRow';

/** The one rule for who may read a number that its seller shows, on an ad or on a shop front. */
export const revealPhone = (seller: UserRow, viewer: UserRow | undefined) =>
  viewer?.hiddenReason === null ? seller.phone : null;
