import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { FAVOURITES_PER_USER } from '@sikka/contract/favourites';
import { PAGE_SIZE } from '@sikka/contract/limits';
import { signedOut } from './account';

/**
 * The routes that can be read offline, and how many replies of each are kept.
 * Together they stay well under the 2 MB that Android can read back from one key.
 */
const KEPT_BY_PATH: Record<string, number> = {
  '/cars': 20,
  '/plates': 10,
  '/ads': 4,
  '/ads/:id': 40,
  '/favourites': Math.ceil(FAVOURITES_PER_USER / PAGE_SIZE),
  '/catalogue/trims/:id': 40,
  '/me/ads': 8,
  '/me/ads/stats': 1,
};

interface Copy {
  url: string;
  reply: unknown;
}

/** By path, newest first. */
type Copies = Partial<Record<string, Copy[]>>;

export const isKeptOffline = (path: string) => path in KEPT_BY_PATH;

export const offlineCopiesSlice = createSlice({
  name: 'offlineCopies',
  initialState: {} as Copies,
  reducers: {
    /** With no reply, the thing has gone, and so does its copy. */
    replied(copies, { payload: { path, ...copy } }: PayloadAction<Copy & { path: string }>) {
      const others = copies[path]?.filter(({ url }) => url !== copy.url) ?? [];
      copies[path] = copy.reply ? [copy, ...others].slice(0, KEPT_BY_PATH[path]) : others;
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => ({})),
  selectors: {
    selectCopy: (copies, { path, url }: { path: string; url: string }) =>
      copies[path]?.find(copy => copy.url === url)?.reply,
  },
});

export const { replied } = offlineCopiesSlice.actions;
export const { selectCopy } = offlineCopiesSlice.selectors;
