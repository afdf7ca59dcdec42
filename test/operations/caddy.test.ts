import { MB } from '@sikka/contract/limits';
import { SOCKET_PATH } from '@sikka/contract/live';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:https';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { WebSocket } from 'ws';
import { newChat, say } from '../support/chat';
import { startProgram } from '../support/program';
import { reservePort } from '../support/reservePort';
import { scratchFolder, serverForFile } from '../support/server';
import { waitUntil } from '../support/waitUntil';

// Keeps Caddy on loopback, with its own certificate authority and no change to the system.
const GLOBAL_OPTIONS = `{
  admin off
  auto_https disable_redirects
  default_bind 127.0.0.1
  local_certs
  ocsp_stapling off
  skip_install_trust
}
`;
// The default of 600 sign-in requests, multiplied by RATE_LIMIT_FACTOR.
const SIGN_IN_LIMIT = 6;

const server = await serverForFile({ env: { RATE_LIMIT_FACTOR: '0.01' } });
const proxyHost = `127.0.0.1:${await reservePort()}`;
const homeDirectory = scratchFolder();
let caddy;

const readRootCertificate = () =>
  readFileSync(join(homeDirectory, '.local/share/caddy/pki/authorities/local/root.crt'));

async function requestThroughProxy(path, { body, ...options } = {}) {
  const outgoing = request(`https://${proxyHost}${path}`, {
    ca: readRootCertificate(),
    ...options,
  });
  const [response] = await once(outgoing.end(body), 'response');
  return { status: response.statusCode, headers: response.headers, body: await buffer(response) };
}

beforeAll(async () => {
  const [, site] = readFileSync('docs/operating.md', 'utf8').match(/^api\.example\.com( \{[^`]+)/m);
  const configPath = join(homeDirectory, 'Caddyfile');
  const upstreamHost = new URL(server.url).host;
  writeFileSync(configPath, GLOBAL_OPTIONS + proxyHost + site.replace(/\S+:8080/, upstreamHost));
  caddy = await startProgram('caddy', ['run', '--config', configPath], homeDirectory);
  await waitUntil(() => requestThroughProxy('/health'));
});

afterAll(async () => {
  await caddy?.kill();
  rmSync(homeDirectory, { recursive: true });
});

test('JSON is compressed', async () => {
  const headers = { 'Accept-Encoding': 'gzip' };
  const response = await requestThroughProxy('/openapi.json', { headers });
  expect([response.status, response.headers['content-encoding']]).toEqual([200, 'gzip']);
});

test('a chat message arrives on a proxied socket', async () => {
  const { buyer, seller, chat } = await newChat(server);
  const socket = new WebSocket(`wss://${proxyHost}${SOCKET_PATH}`, { ca: readRootCertificate() });
  const frames = [];
  socket.on('message', data => frames.push(JSON.parse(data)));
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'auth', accessToken: seller.accessToken }));
  await once(socket, 'message');

  await say(server, buyer, chat, 'Salaam');

  await waitUntil(() =>
    expect(frames.find(frame => frame.type === 'message.new').message.body).toBe('Salaam'),
  );
  socket.terminate();
});

test('a video of 100 MB is uploaded', async () => {
  const clip = readFileSync('test/fixtures/located.mp4');
  const freeBox = Buffer.alloc(100 * MB - clip.length);
  freeBox.writeUInt32BE(freeBox.length);
  freeBox.write('free', 4);
  const form = new FormData();
  form.append('file', new Blob([clip, freeBox]), 'walkaround.mp4');
  const multipart = new Response(form);

  const response = await requestThroughProxy('/media?purpose=ad', {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${server.member().accessToken}`,
      'Content-Type': multipart.headers.get('Content-Type'),
    },
    body: Buffer.from(await multipart.arrayBuffer()),
  });

  expect(JSON.parse(response.body)).toMatchObject({ kind: 'video' });
});

describe('after one client address has reached the sign-in limit', () => {
  async function requestCode(localAddress, headers = {}) {
    const response = await requestThroughProxy('/auth/code', {
      method: 'POST',
      localAddress,
      headers: { 'Content-Type': 'application/json', ...headers },
      body: JSON.stringify({ email: `${randomUUID()}@example.com` }),
    });
    return response.status;
  }

  beforeAll(async () => {
    for (let count = 0; count < SIGN_IN_LIMIT; count++) await requestCode('127.0.0.2');
  });

  test('another address is served', async () => {
    expect(await requestCode('127.0.0.3')).toBe(204);
  });

  test('the client’s own X-Forwarded-For does not reset the limit', async () => {
    expect(await requestCode('127.0.0.2', { 'X-Forwarded-For': '203.0.113.9' })).toBe(429);
  });
});
