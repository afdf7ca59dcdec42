import { SECOND } from '@sikka/contract/time';
import { once } from 'node:events';
import type { Server, ServerResponse } from 'node:http';

const DRAIN_TIMEOUT_MS = 10 * SECOND;

function closeConnectionAfter(response: ServerResponse) {
  const { socket } = response.req;
  if (response.headersSent) response.once('finish', () => socket.destroySoon());
  else response.setHeader('Connection', 'close');
}

/**
 * Returns a function that stops listening and closes each connection after its current response.
 * `http.close` alone keeps serving a keep-alive connection that is busy at that moment.
 */
export function createDrain(http: Server) {
  const openResponses = new Set<ServerResponse>();

  http.prependListener('request', (_request, response) => {
    if (!http.listening) closeConnectionAfter(response);
    openResponses.add(response);
    response.once('close', () => openResponses.delete(response));
  });

  return async function drainConnections() {
    const timer = setTimeout(() => http.closeAllConnections(), DRAIN_TIMEOUT_MS);
    openResponses.forEach(closeConnectionAfter);
    await once(http.close(), 'close');
    clearTimeout(timer);
  };
}
