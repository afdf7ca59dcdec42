import { accountEndpoints } from '@sikka/contract/accounts';
import { HOUR } from '@sikka/contract/time';
import { createHttp } from '../../src/services/http';
import { createSession } from '../../src/services/session';
import { serverForFile } from '../support/server';

const server = await serverForFile();

/** The app's own client, for a user whose access token has just expired. */
async function expiredClient(sessionUrl = server.url) {
  const { id, accessToken, refreshToken } = server.member();
  let secret = JSON.stringify({ accessToken, refreshToken });
  const session = createSession(sessionUrl, {
    read: async () => secret,
    write: async value => (secret = value),
    clear: async () => (secret = null),
  });
  await session.restore();
  server.travel(HOUR);
  return { id, session, http: createHttp(server.url, session), secret: () => secret };
}

const refreshCount = () =>
  server.db.number('SELECT count(*) FROM token_pairs WHERE generation > 0');

test('twenty simultaneous 401s cause one refresh', async () => {
  const { id, http } = await expiredClient();
  const before = refreshCount();
  const accounts = await Promise.all(
    Array.from({ length: 20 }, () => http.call(accountEndpoints.me, {})),
  );
  expect(accounts.map(account => account.id)).toEqual(Array(20).fill(id));
  expect(refreshCount() - before).toBe(1);
});

test('a refresh that the server refuses signs the user out', async () => {
  const { id, http, session, secret } = await expiredClient();
  server.db.run('DELETE FROM sessions WHERE userId = ?', id);
  await expect(http.call(accountEndpoints.me, {})).rejects.toMatchObject({ status: 401 });
  expect([session.isSignedIn(), secret()]).toEqual([false, null]);
});

test('a refresh that fails on the way signs nobody out', async () => {
  const { http, session } = await expiredClient(`${server.url}/broken-proxy`);
  await expect(http.call(accountEndpoints.me, {})).rejects.toMatchObject({ code: 'network' });
  expect(session.isSignedIn()).toBe(true);
});
