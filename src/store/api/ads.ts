import { adEndpoints, type Ad } from '@sikka/contract/ads';
import type { OwnerAction } from '@sikka/contract/adStatus';
import { api, calls } from './api';

const adTag = (id: string) => ({ type: 'Ad', id }) as const;

const adAndLists = (_reply: unknown, _error: unknown, { id }: { id: string }) =>
  [adTag(id), 'AdList'] as const;

export const adsApi = api.injectEndpoints({
  endpoints: build => ({
    ad: build.query({
      ...calls(adEndpoints.get),
      providesTags: (_ad, _error, { id }) => [adTag(id)],
    }),
    adCards: build.query({ ...calls(adEndpoints.cards), providesTags: ['AdList'] }),
    removeAd: build.mutation({ ...calls(adEndpoints.remove), invalidatesTags: adAndLists }),
    actOnAd: build.mutation<Ad, { id: string; action: OwnerAction }>({
      query: ({ id, action }) => ({ endpoint: adEndpoints[action], input: { id } }),
      invalidatesTags: adAndLists,
    }),
  }),
});
