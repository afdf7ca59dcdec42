import { readSettings } from '../../server/src/settings';
import { serverForFile } from '../support/server';

const UPLOAD_KEY = Array(32).fill('AB').join(':');
const SIGNING_KEY = Array(32).fill('0C').join(':');

const server = await serverForFile({
  env: {
    ANDROID_CERT_SHA256: `${UPLOAD_KEY}, ${SIGNING_KEY.toLowerCase()}`,
    APPLE_TEAM_ID: 'ABCDE12345',
  },
});

// Neither platform follows a redirect.
const fetchWellKnown = name => fetch(`${server.url}/.well-known/${name}`, { redirect: 'error' });

test('assetlinks.json lists each certificate in upper case', async () => {
  const response = await fetchWellKnown('assetlinks.json');

  expect(await response.json()).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'ae.sikka.app',
        sha256_cert_fingerprints: [UPLOAD_KEY, SIGNING_KEY],
      },
    },
  ]);
});

test('apple-app-site-association claims only the share links', async () => {
  const response = await fetchWellKnown('apple-app-site-association');

  expect(await response.json()).toEqual({
    applinks: {
      details: [
        { appIDs: ['ABCDE12345.ae.sikka.app'], components: [{ '/': '/a/*' }, { '/': '/s/*' }] },
      ],
    },
  });
});

test.each(['assetlinks.json', 'apple-app-site-association'])('%s is served as JSON', async name => {
  const { headers } = await fetchWellKnown(name);

  expect(headers.get('content-type')).toMatch(/^application\/json/);
});

test.each([
  ['ANDROID_CERT_SHA256', Array(20).fill('AB').join(':')],
  ['APPLE_TEAM_ID', 'ABCDE12345.ae.sikka.app'],
])('a malformed %s is refused by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(name);
});
