import { WebSocket } from 'ws';
import type { HttpRequest, NetworkMessage } from './vm';

type EmitEvent = (name: string, payload: unknown) => Promise<unknown>;

/** Carries the VM's requests and sockets to `serverUrl`, whatever origin the bundle names. */
export function createNetwork(serverUrl: string, emitEvent: EmitEvent) {
  const pendingRequests: Promise<void>[] = [];
  const sockets = new Map<number, WebSocket>();

  function rewriteUrl(url: string) {
    const { pathname, search } = new URL(url);
    return serverUrl + pathname + search;
  }

  async function forwardRequest({ id, url, method, headers, body }: HttpRequest) {
    const response = await fetch(rewriteUrl(url), { method, headers, body });
    const text = await response.text();
    const responseHeaders = Object.fromEntries(response.headers);
    await emitEvent('didReceiveNetworkResponse', [id, response.status, responseHeaders, url]);
    await emitEvent('didReceiveNetworkData', [id, text]);
    await emitEvent('didCompleteNetworkResponse', [id, null]);
  }

  const connectSocket = (id: number, url: string) =>
    new WebSocket(rewriteUrl(url))
      .on('open', () => emitEvent('websocketOpen', { id }))
      .on('message', data =>
        emitEvent('websocketMessage', { id, type: 'text', data: String(data) }),
      )
      .on('close', code => emitEvent('websocketClosed', { id, code }))
      .on('error', ({ message }) => emitEvent('websocketFailed', { id, message }));

  return {
    handleMessage(message: NetworkMessage) {
      switch (message.type) {
        case 'request':
          pendingRequests.push(forwardRequest(message));
          break;
        case 'socketConnect':
          sockets.set(message.id, connectSocket(message.id, message.url));
          break;
        case 'socketSend':
          sockets.get(message.id)?.send(message.data);
          break;
        case 'socketClose':
          sockets.get(message.id)?.close();
      }
    },

    async waitForResponses() {
      while (pendingRequests.length > 0) await pendingRequests.shift();
    },

    closeSockets() {
      for (const socket of sockets.values()) {
        // Terminating a socket that is still connecting emits an error.
        socket.removeAllListeners().on('error', () => {});
        socket.terminate();
      }
    },
  };
}
