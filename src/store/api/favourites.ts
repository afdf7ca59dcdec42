import type { Reply } from '@sikka/contract/endpoint';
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
      /** Requests every page, so that `baseQuery` stores an offline copy of each. */
      prefetchFavourites: build.query<null, void>({
        async queryFn(_argument, _api, _options, baseQuery) {
          let after: string | undefined;
          do {
            const page = await baseQuery({ endpoint: favouriteEndpoints.list, input: { after } });
            if (page.error) return { error: page.error };
            after = (page.data as Reply<typeof favouriteEndpoints.list>).nextCursor ?? undefined;
          } while (after);
          return { data: null };
        },
        providesTags: ['Favourites'],
      }),
      favouriteIds: build.query({ ...calls(favouriteEndpoints.ids), providesTags: ['Favourites'] }),
      follows: build.infiniteQuery({
        ...pagesThrough(followEndpoints.list),
        providesTags: ['Follows'],
      }),
      followedIds: build.query({ ...calls(followEndpoints.ids), providesTags: ['Follows'] }),
    }),
  });
