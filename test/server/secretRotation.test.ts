import { accountEndpoints } from '@sikka/contract/accounts';
import { cpSync, readFileSync, rmSync } from 'node:fs';
import { scratchFolder, startTestServer, testEnvironment } from '../support/server';
import { newModerator } from '../support/trust';

const RELEASE_DIRECTORY = 'test/fixtures/releases/0.1.0';
const NEW_SECRET = 'a second secret that only the tests use';

let dataDir;

beforeEach(() => {
  dataDir = scratchFolder();
});

afterEach(() => rmSync(dataDir, { recursive: true }));

async function runServer(env, action = async () => {}) {
  const server = await startTestServer({ env: { DATA_DIR: dataDir, ...env } });
  return action(server).finally(server.stop);
}

const signUp = (email, env) => runServer(env, async server => server.signIn(email));

test('an address stays barred after APP_SECRET changes', async () => {
  const email = await runServer({}, async server => {
    const user = server.member();
    await newModerator(server).hide(user);
    await user.call(accountEndpoints.remove);
    return user.email;
  });
  await expect(signUp(email, { APP_SECRET: NEW_SECRET })).rejects.toThrow('can no longer be used');
});

describe('with an address that 0.1.0 barred', () => {
  const { barredEmail } = JSON.parse(readFileSync(`${RELEASE_DIRECTORY}/server.json`));

  beforeEach(async () => {
    cpSync(`${RELEASE_DIRECTORY}/data`, dataDir, { recursive: true });
    await runServer({});
  });

  test('a new APP_SECRET alone is refused at start', async () => {
    await expect(runServer({ APP_SECRET: NEW_SECRET })).rejects.toThrow('Set ORIGINAL_APP_SECRET');
  });

  test('it stays barred with a new APP_SECRET and ORIGINAL_APP_SECRET', async () => {
    const env = { APP_SECRET: NEW_SECRET, ORIGINAL_APP_SECRET: testEnvironment().APP_SECRET };
    await expect(signUp(barredEmail, env)).rejects.toThrow('can no longer be used');
  });
});
