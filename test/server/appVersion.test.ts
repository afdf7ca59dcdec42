import { APP_VERSION_HEADER } from '@sikka/contract/appVersion';
import { closeCodes } from '@sikka/contract/live';
import { serverForFile } from '../support/server';
import { openSocket } from '../support/socket';

const PLAY_STORE_URL = 'https://play.example/sikka';
const server = await serverForFile({ env: { MIN_APP_VERSION: '1.9.0', PLAY_STORE_URL } });

const fetchAsVersion = (version, path, headers) =>
  fetch(server.url + path, { headers: { [APP_VERSION_HEADER]: version, ...headers } });

test.each([
  ['0.99.0', 426],
  ['1.8.12', 426],
  ['1.9.0', 200],
  ['1.10.0', 200],
  ['latest', 400],
])('with a minimum of 1.9.0, version %s gets status %i', async (version, status) => {
  expect((await fetchAsVersion(version, '/cars')).status).toBe(status);
});

test('a client that sends no version is served', async () => {
  expect((await fetch(`${server.url}/cars`)).status).toBe(200);
});

test('an outdated app with an expired token can still find the store page', async () => {
  const response = await fetchAsVersion('1.0.0', '/app-version', { Authorization: 'Bearer old' });

  expect(await response.json()).toEqual({
    minVersion: '1.9.0',
    appStoreUrl: null,
    playStoreUrl: PLAY_STORE_URL,
  });
});

test('the socket of an outdated app is closed', async () => {
  const socket = await openSocket(server);

  socket.send({ type: 'auth', accessToken: server.member().accessToken, appVersion: '1.0.0' });

  expect(await socket.closed).toBe(closeCodes.updateRequired);
});

test('a socket that sends no version is accepted', async () => {
  expect((await openSocket(server, server.member())).unreadAtStart).toBe(0);
});

test('the OpenAPI document has none of the fallbacks of the app', async () => {
  const { schemas } = (await (await fetch(`${server.url}/openapi.json`)).json()).components;

  expect(JSON.stringify(schemas)).not.toContain('"unsupported"');
  expect(schemas.PublicUser.properties.sellerType.enum).toEqual(['private', 'trader']);
});
