import { adEndpoints } from '@sikka/contract/ads';
import { limits, MB } from '@sikka/contract/limits';
import { mediaEndpoints } from '@sikka/contract/media';
import { searchEndpoints } from '@sikka/contract/search';
import { readFileSync } from 'node:fs';
import { Readable } from 'node:stream';
import { createJpegDeclaring, createPng, createVideoDeclaring } from '../support/oversizedMedia';
import { startServerProcess } from '../support/process';
import { readErrorResponse, startUpload } from '../support/rawHttp';
import { openSocket } from '../support/socket';

const MAX_HEAP_MB = 160;
const MAX_RESIDENT_MB = 512;

const server = await startServerProcess({
  env: { NODE_OPTIONS: `--max-old-space-size=${MAX_HEAP_MB}`, USER_STORAGE_MB: '60' },
  prepare: testServer => [testServer.member(), testServer.member(), testServer.member()],
});
const [user, quotaUser, concurrentUser] = server.prepared.map(server.as);

afterAll(() => server.stop());

// The heap limit does not cover buffers and native decoders, so peak resident memory is checked too.
afterEach(() => {
  if (process.platform !== 'linux') return;
  const [, peakKb] = readFileSync(`/proc/${server.getPid()}/status`, 'utf8').match(
    /VmHWM:\s+(\d+)/,
  );
  expect(peakKb / 1024).toBeLessThan(MAX_RESIDENT_MB);
});

test('a JSON body over 64 KB is refused', async () => {
  const refusal = await user.refusal(adEndpoints.create, { description: 'x'.repeat(64 * 1024) });
  expect(refusal).toMatchObject({ status: 413, code: 'requestTooLarge' });
});

test('a URL over 16 KB is refused', async () => {
  expect((await user.fetch('GET', `/cars?after=${'1'.repeat(16 * 1024)}`)).status).toBe(431);
});

test('deeply nested JSON in a query is refused', async () => {
  const filters = `{"makes":${'['.repeat(2000)}${']'.repeat(2000)}}`;
  expect(await user.refusal(searchEndpoints.cars, { filters })).toMatchObject({ code: 'invalid' });
});

test('an error lists at most 50 fields', async () => {
  const unknownFields = Object.fromEntries(
    Array.from({ length: 1000 }, (_, index) => [`field${index}`, 0]),
  );
  const { fields } = await user.refusal(adEndpoints.create, { kind: 'car', ...unknownFields });
  expect(Object.keys(fields)).toHaveLength(50);
});

test('an oversized Content-Length is refused before the body is sent', async () => {
  const upload = startUpload(server, user, { headers: { 'Content-Length': 2000 * MB } });
  expect(await readErrorResponse(upload)).toMatchObject({ status: 413, code: 'fileTooLarge' });
  upload.destroy();
});

test('a chunked upload larger than the memory limit is refused', async () => {
  const upload = startUpload(server, user, { purpose: 'avatar' });
  Readable.from(Array(MAX_RESIDENT_MB).fill(Buffer.alloc(MB))).pipe(upload);
  expect(await readErrorResponse(upload)).toMatchObject({ status: 413, code: 'fileTooLarge' });
});

test.each([
  ['a JPEG over 110 megapixels', () => createJpegDeclaring(11_000, 10_001)],
  [
    'a progressive JPEG over 25 megapixels',
    () => createJpegDeclaring(5000, 5001, { progressive: true }),
  ],
  ['a PNG over 32,000 pixels wide', () => createPng(32_001, 1)],
])('%s is refused', async (_, createBytes) => {
  const file = { name: 'photo', bytes: await createBytes() };
  const refusal = await user.refusal(mediaEndpoints.upload, { file });
  expect(refusal).toMatchObject({ status: 413, code: 'tooManyPixels' });
});

test('a video with millions of packets is refused', async () => {
  const file = { name: 'video.mp4', bytes: createVideoDeclaring(5_000_000) };
  const refusal = await user.refusal(mediaEndpoints.upload, { purpose: 'chat', file });
  expect(refusal).toMatchObject({ status: 400, code: 'videoTooLong' });
});

test('concurrent uploads cannot exceed the storage quota together', async () => {
  const file = { name: 'report.bin', bytes: Buffer.alloc(limits.chatFileBytes) };
  const sendUpload = () => quotaUser.send(mediaEndpoints.upload, { purpose: 'chat', file });
  const responses = await Promise.all(Array.from({ length: 5 }, sendUpload));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 413, 413, 413]);
});

test('a user’s 31st concurrent upload is refused', async () => {
  const uploads = Array.from({ length: 31 }, () => startUpload(server, concurrentUser));
  const refusal = await Promise.any(uploads.map(readErrorResponse));
  uploads.forEach(upload => upload.destroy());
  expect(refusal).toMatchObject({ status: 429, code: 'tooManyRequests' });
});

test('a frame over 32 KB closes the socket before authentication too', async () => {
  const client = await openSocket(server);
  client.socket.send('x'.repeat(32 * 1024 + 1));
  expect(await client.closed).toBe(1009);
});
