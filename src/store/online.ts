import { selectUserId } from './account';
import type { State } from './store';

/** RTK Query keeps this for its own refetching, so it is not kept a second time. */
export const selectOnline = (state: State) => state.api.config.online;

/** The user's id, or undefined while nothing can be sent for them. */
export const selectOnlineUserId = (state: State) =>
  selectOnline(state) ? selectUserId(state) : undefined;
