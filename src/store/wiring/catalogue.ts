import type { Wire } from './wire';

/** Stores the makes once a user is signed in, so that the sell flow's pickers work offline. */
export const wireCatalogue: Wire = (_store, { socket, storedMakes }) => [
  // A failure is retried at the next start or reconnection.
  socket.onReadyChange(isReady => isReady && storedMakes.downloadIfMissing().catch(() => {})),
];
