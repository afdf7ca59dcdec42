import type { State } from './store';

/** RTK Query keeps this for its own refetching, so it is not kept a second time. */
export const selectOnline = (state: State) => state.api.config.online;
