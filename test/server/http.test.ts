import { readSettings } from '../../server/src/settings';
import { serverForFile } from '../support/server';

const server = await serverForFile();

const post = body =>
  fetch(`${server.url}/auth/code`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body,
  });

test('the OpenAPI document describes every route', async () => {
  const { paths } = await (await server.guest.fetch('GET', '/openapi.json')).json();
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(server.routes.length);
  expect(paths['/ads/{id}'].patch.requestBody.content['application/json']).toBeDefined();
});

test.each([
  [400, 'malformedRequest', () => post('{"email":')],
  [413, 'requestTooLarge', () => post(JSON.stringify({ email: 'a'.repeat(70_000) }))],
  [400, 'invalid', () => post('['.repeat(30_000) + ']'.repeat(30_000))],
  [400, 'malformedRequest', () => server.guest.fetch('GET', '/ads/%E0%A4%A')],
  [404, 'notFound', () => server.guest.fetch('GET', '/nowhere')],
])('a bad request gets %d %s as JSON', async (status, code, send) => {
  const response = await send();
  expect([response.status, (await response.json()).error.code]).toEqual([status, code]);
});

test('wrong settings are all named at start', () => {
  expect(() => readSettings({ APP_SECRET: 'short', PUBLIC_URL: 'sikka.example' })).toThrow(
    /DATA_DIR: is required[^]*PUBLIC_URL[^]*SMTP_URL[^]*MAIL_FROM[^]*APP_SECRET: must have at least 32/,
  );
});
