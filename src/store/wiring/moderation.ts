import { accountEndpoints } from '@sikka/contract/accounts';
import { notificationFrames } from '@sikka/contract/notifications';
import { accountChanged } from '../account';
import { sellersApi } from '../api/sellers';
import type { Wire } from './wire';

/** Shows a moderator's decision on the owner's open screens as soon as they are told of it. */
export const wireModeration: Wire = (store, { socket, http }) => [
  socket.on(notificationFrames.arrived, ({ notification }) => {
    if (notification.kind !== 'moderation') return;
    store.dispatch(sellersApi.util.invalidateTags(['Ad', 'AdList', 'Review']));
    http
      .call(accountEndpoints.me, {})
      .then(account => store.dispatch(accountChanged(account)))
      // The next start or reconnection refreshes the account too.
      .catch(() => {});
  }),
];
