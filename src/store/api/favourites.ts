import { favouriteEndpoints } from '@sikka/contract/favourites';
import { followEndpoints } from '@sikka/contract/follows';
import { api, calls, pagesThrough } from './api';

export const favouritesApi = api
  .enhanceEndpoints({ addTagTypes: ['Favourites', 'Follows'] })
  .injectEndpoints({
    endpoints: build => ({
      favourites: build.infiniteQuery({
        ...pagesThrough(favouriteEndpoints.list),
        providesTags: ['Favourites', 'AdList'],
      }),
      favouriteIds: build.query({ ...calls(favouriteEndpoints.ids), providesTags: ['Favourites'] }),
      follows: build.infiniteQuery({
        ...pagesThrough(followEndpoints.list),
        providesTags: ['Follows'],
      }),
      followedIds: build.query({ ...calls(followEndpoints.ids), providesTags: ['Follows'] }),
    }),
  });
