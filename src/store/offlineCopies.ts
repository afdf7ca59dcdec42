import { combineReducers, createAction, createSlice } from '@reduxjs/toolkit';
import type { List } from '@sikka/contract/endpoint';
import { signedOut } from './account';
import type { savedIn } from './saved';

/** The routes that can be read offline, and how many replies of each are stored. */
const MAX_COPIES_BY_PATH: Record<string, number> = {
  '/cars': 20,
  '/plates': 10,
  '/ads': 4,
  '/ads/:id': 40,
  '/catalogue/trims/:id': 40,
  '/me/ads': 8,
  '/me/ads/stats': 1,
};

/** Later pages are not stored, so a long scroll neither writes to storage nor evicts page one. */
const MAX_PAGES_PER_LIST = 5;

interface Copy {
  url: string;
  reply: unknown;
  pageIndex: number;
}

interface Address {
  path: string;
  url: string;
}

/** An undefined `reply` deletes the copy. `cursor` is the request's `after` parameter. */
export const replied = createAction<Address & { reply: unknown; cursor?: string }>(
  'offlineCopies/replied',
);

export const isKeptOffline = (path: string) => path in MAX_COPIES_BY_PATH;

/** Returns undefined if the previous page has no copy, since only its cursor leads to this page. */
function findPageIndex(copies: Copy[], cursor?: string) {
  if (!cursor) return 0;
  const previousPage = copies.find(({ reply }) => (reply as List<unknown>).nextCursor === cursor);
  return previousPage && previousPage.pageIndex + 1;
}

/** One route's copies, newest first. */
const createRouteSlice = (path: string) =>
  createSlice({
    name: `offlineCopies${path}`,
    initialState: { copies: [] as Copy[] },
    reducers: {},
    extraReducers: builder =>
      builder
        .addCase(signedOut, () => ({ copies: [] }))
        .addCase(replied, (state, { payload }) => {
          if (payload.path !== path) return;
          const { url, reply, cursor } = payload;
          const pageIndex = findPageIndex(state.copies, cursor);
          if (pageIndex === undefined || pageIndex >= MAX_PAGES_PER_LIST) return;
          const otherCopies = state.copies.filter(copy => copy.url !== url);
          state.copies = reply
            ? [{ url, reply, pageIndex }, ...otherCopies].slice(0, MAX_COPIES_BY_PATH[path])
            : otherCopies;
        }),
  });

/** Each route is persisted under its own key, so a reply serialises only that route's copies. */
export const createOfflineCopiesReducer = (persistSlice: ReturnType<typeof savedIn>) =>
  combineReducers(
    Object.fromEntries(
      Object.keys(MAX_COPIES_BY_PATH).map(path => [path, persistSlice(createRouteSlice(path))]),
    ),
  );

export const selectCopy = (
  state: { offlineCopies: Record<string, { copies: Copy[] }> },
  { path, url }: Address,
) => state.offlineCopies[path]?.copies.find(copy => copy.url === url)?.reply;
