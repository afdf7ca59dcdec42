import { limits } from '@sikka/contract/limits';
import { liveFrames } from '@sikka/contract/live';
import { mediaEndpoints } from '@sikka/contract/media';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { get } from 'node:http';
import { connect } from 'node:net';
import { finished } from 'node:stream/promises';
import { uploadsFolder } from '../../server/src/http/upload';
import { uploadPhoto } from '../support/ads';
import { startUpload } from '../support/rawHttp';
import { serverForFile } from '../support/server';
import { openSocket } from '../support/socket';
import { waitUntil } from '../support/waitUntil';

const server = await serverForFile();
const user = server.member();

const listTemporaryUploads = () => readdirSync(uploadsFolder(server.settings));

/** Shortens the idle timeout of the next request's connection, and resolves when it closes. */
async function expireNextConnection() {
  const [{ socket }] = await once(server.http, 'request');
  expect(socket.timeout).toBe(server.settings.idleTimeoutMs);
  socket.setTimeout(1000);
  await once(socket, 'close');
}

test('an upload aborted midway leaves no temporary file', async () => {
  const upload = startUpload(server, user);
  await waitUntil(() => expect(listTemporaryUploads()).toHaveLength(1));
  upload.destroy();
  await waitUntil(() => expect(listTemporaryUploads()).toHaveLength(0));
});

test('uploads aborted right after their headers do not block later uploads', async () => {
  const head = [
    'POST /media HTTP/1.1',
    'Host: 127.0.0.1',
    `Authorization: Bearer ${user.accessToken}`,
    'Content-Type: multipart/form-data; boundary=boundary',
    'Content-Length: 1000',
  ];
  for (let attempt = 0; attempt < 40; attempt++) {
    const socket = connect(server.http.address().port, '127.0.0.1');
    await once(socket.end(`${head.join('\r\n')}\r\n\r\n`).resume(), 'close');
  }
  await waitUntil(() => expect(listTemporaryUploads()).toHaveLength(0));
  expect(await waitUntil(() => uploadPhoto(user))).toMatchObject({ kind: 'photo' });
});

test('a stalled upload is disconnected and leaves no temporary file', async () => {
  startUpload(server, user);
  await expireNextConnection();
  await waitUntil(() => expect(listTemporaryUploads()).toHaveLength(0));
});

test('a client that stops reading a download is disconnected', async () => {
  const file = { name: 'report.bin', bytes: Buffer.alloc(limits.chatFileBytes) };
  const { url } = await user.call(mediaEndpoints.upload, { purpose: 'chat', file });

  const [[response]] = await Promise.all([once(get(url), 'response'), expireNextConnection()]);
  await expect(finished(response.resume())).rejects.toMatchObject({ code: 'ECONNRESET' });
});

test('a socket that stops reading is disconnected', async () => {
  const { socket } = await openSocket(server, user);
  socket.pause();
  await waitUntil(() => {
    server.live.send(user.id, liveFrames.error, { code: 'x'.repeat(500_000) });
    expect(server.live.isConnected(user.id)).toBe(false);
  });
  socket.terminate();
});
