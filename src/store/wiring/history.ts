import { historyEndpoints, MAX_HISTORY_CHANGES } from '@sikka/contract/history';
import pLimit from 'p-limit';
import { hasCode } from '../../services/requestError';
import { selectUserId } from '../account';
import { selectOnlineUserId } from '../online';
import { historyJoined, historySynced } from '../recentSearches';
import type { State } from '../store';
import { watch, type Wire } from './wire';

const selectUnsent = (state: State) => state.recentSearches.unsent;

/** Sends changes to the search history in their order, and takes the account's list back. */
export const wireHistory: Wire = (store, { http }) => {
  const enqueue = pLimit(1);

  async function exchange({ evenIfUnchanged }: { evenIfUnchanged: boolean }) {
    const state = store.getState();
    const userId = selectOnlineUserId(state);
    const changes = selectUnsent(state)?.slice(0, MAX_HISTORY_CHANGES) ?? [];
    if (!userId || !(evenIfUnchanged || changes.length)) return;

    const { items } = await http.call(historyEndpoints.change, { changes }).catch(error => {
      // A change that the server will never take must not hold up the later ones.
      if (hasCode(error, 'invalid')) return http.call(historyEndpoints.list, {});
      throw error;
    });
    if (selectUserId(store.getState()) !== userId) return;
    const searches = items.map(item => item.search);
    store.dispatch(historySynced({ sent: changes.length, searches }));
  }

  function sync(when: Parameters<typeof exchange>[0]) {
    // What fails stays unsent until the next change, start or reconnection.
    enqueue(exchange, when).catch(() => {});
  }

  return [
    watch(store, selectUserId, userId => userId && store.dispatch(historyJoined(userId))),
    watch(store, selectUnsent, () => sync({ evenIfUnchanged: false })),
    watch(store, selectOnlineUserId, () => sync({ evenIfUnchanged: true })),
  ];
};
