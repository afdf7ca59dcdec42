import type { AdCard } from '@sikka/contract/ads';
import type { List } from '@sikka/contract/endpoint';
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
      /** Every page, for `offlineFavouritesSlice`. It has no tag, so a heart does not refetch it. */
      allFavourites: build.query<AdCard[], void>({
        async queryFn(_argument, _api, _options, baseQuery) {
          const cards: AdCard[] = [];
          let after: string | undefined;
          do {
            const result = await baseQuery({ endpoint: favouriteEndpoints.list, input: { after } });
            if (result.error) return { error: result.error };
            const page = result.data as List<AdCard>;
            cards.push(...page.items);
            after = page.nextCursor ?? undefined;
          } while (after);
          return { data: cards };
        },
      }),
      /** The first page, from which `offlineFavouritesSlice` takes the card of a new favourite. */
      newestFavourites: build.query({
        ...calls(favouriteEndpoints.list),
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
