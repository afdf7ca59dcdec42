import { waitUntil } from './waitUntil';

/** Starts a query as a mounted screen does. Returns a function that reads its current result. */
export async function subscribe(app, endpoint, argument) {
  await app.dispatch(endpoint.initiate(argument));
  return () => endpoint.select(argument)(app.getState());
}

/** Waits until the socket is ready and no request is in flight. */
export const waitUntilIdle = app =>
  waitUntil(() => {
    expect(app.socket.isReady()).toBe(true);
    expect(app.pendingCalls.size).toBe(0);
    const statuses = Object.values(app.getState().api.queries).map(query => query.status);
    expect(statuses).not.toContain('pending');
  });

/** Withholds the replies of `endpoint` from the app until `release` is called. */
export function delayReply(app, endpoint) {
  const { call } = app.http;
  let release, onReceived;
  const released = new Promise(resolve => (release = resolve));
  const received = new Promise(resolve => (onReceived = resolve));
  app.http.call = async (...request) => {
    const reply = await call(...request);
    if (request[0] !== endpoint) return reply;
    onReceived();
    await released;
    return reply;
  };
  return { received, release };
}
