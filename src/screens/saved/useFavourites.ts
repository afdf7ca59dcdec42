import { useMemo } from 'react';
import { useAppSelector, useUser } from '../../hooks/store';
import { hasCode } from '../../services/requestError';
import { favouritesApi } from '../../store/api/favourites';

/** The favourites from the server or, after a network error, the stored cards as one page. */
export function useFavourites() {
  const user = useUser();
  const query = favouritesApi.useFavouritesInfiniteQuery(undefined, {
    skip: !user,
    refetchOnMountOrArgChange: true,
  });
  const storedCards = useAppSelector(state => state.offlineFavourites.cards);
  const storedData = useMemo(
    () =>
      storedCards && {
        pages: [{ items: storedCards, total: storedCards.length, nextCursor: null }],
      },
    [storedCards],
  );

  if (!storedData || !hasCode(query.error, 'network')) return query;
  return { ...query, currentData: storedData, hasNextPage: false };
}
