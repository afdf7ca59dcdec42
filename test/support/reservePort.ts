import getPort from 'get-port';
import { once } from 'node:events';
import { createServer } from 'node:net';

const HOST = '127.0.0.1';
// Both ranges end below 32768, where the ports that the system assigns begin.
const FIRST_PORT = 21_000;
const PORT_COUNT = 1000;

/** A port's lock is a listener on its counterpart in the second range. */
async function tryLockPort(port) {
  const lock = createServer().listen(port + PORT_COUNT, HOST);
  return once(lock.unref(), 'listening').then(
    () => true,
    () => false,
  );
}

/** Returns a free port that no other test takes, even while nothing listens on it. */
export async function reservePort() {
  for (let port = FIRST_PORT; port < FIRST_PORT + PORT_COUNT; port++) {
    if ((await tryLockPort(port)) && (await getPort({ host: HOST, port })) === port) return port;
  }
  throw new Error(`None of the ${PORT_COUNT} ports from ${FIRST_PORT} is free`);
}
