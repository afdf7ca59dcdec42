import { favouriteEndpoints } from '@sikka/contract/favourites';
import { followEndpoints } from '@sikka/contract/follows';
import type { Http } from '../services/http';
import { favouritesApi } from './api/favourites';
import { markSettled, markStored, markWanted, type Mark } from './marks';
import type { Thunk } from './store';

const tags = { favourites: 'Favourites', follows: 'Follows' } as const;

function send(http: Http, { list, id, on }: Mark) {
  const change = on ? 'add' : 'remove';
  return list === 'favourites'
    ? http.call(favouriteEndpoints[change], { adId: id })
    : http.call(followEndpoints[change], { sellerId: id });
}

/**
 * Shows a mark at once, and takes it back if the server refuses. An id has one request under way
 * at a time, so quick taps cannot reach the server out of order.
 */
export const setMark =
  (mark: Mark): Thunk<Promise<void>> =>
  async (dispatch, getState, { http }) => {
    const { list, id } = mark;
    const userId = getState().account.user?.id;
    const isSameUser = () => getState().account.user?.id === userId;
    const wanted = () => getState().wantedMarks[id];

    const isUnderWay = wanted() !== undefined;
    dispatch(markWanted(mark));
    if (isUnderWay) return;

    try {
      for (let { on } = mark; on === wanted(); on = !on) {
        await send(http, { list, id, on });
        if (!isSameUser()) return;
        dispatch(markStored({ list, id, on }));
      }
    } finally {
      if (isSameUser()) {
        dispatch(markSettled(id));
        dispatch(favouritesApi.util.invalidateTags([tags[list]]));
      }
    }
  };
