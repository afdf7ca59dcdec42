import { adEndpoints } from '@sikka/contract/ads';
import { limits } from '@sikka/contract/limits';
import { mediaEndpoints } from '@sikka/contract/media';
import { DAY, HOUR } from '@sikka/contract/time';
import { readFileSync } from 'node:fs';
import { readdir, readlink } from 'node:fs/promises';
import sharp from 'sharp';
import { createVideo } from '../../bench/suites/routes/mediaFiles';
import { draftCar, photoFile, uploadPhoto } from '../support/ads';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const seller = server.member();
const { upload } = mediaEndpoints;

const download = async url => Buffer.from(await (await fetch(url)).arrayBuffer());
const fixture = name => ({ name, bytes: readFileSync(`test/fixtures/${name}`) });

async function photoOfSize(size) {
  const { name, bytes } = await photoFile();
  return { name, bytes: Buffer.concat([bytes], size) };
}

async function listOpenFiles() {
  const descriptors = await readdir('/proc/self/fd');
  // The descriptor that listed the directory is closed by now.
  return Promise.all(descriptors.map(fd => readlink(`/proc/self/fd/${fd}`).catch(() => '')));
}

const testOnLinux = process.platform === 'linux' ? test : test.skip;

test('a sideways photo with a location is served upright with none', async () => {
  const bytes = await sharp((await photoFile({ width: 3000, height: 1500 })).bytes)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '25/1 12/1 17/1' } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  expect(await sharp(bytes).metadata()).toMatchObject({ orientation: 6, exif: expect.anything() });

  const photo = await seller.call(upload, { file: { name: 'sideways.jpg', bytes } });
  const full = await sharp(await download(photo.url)).metadata();
  const card = await sharp(await download(photo.cardUrl)).metadata();
  expect([full.width, full.height, full.exif]).toEqual([1024, 2048, undefined]);
  expect([card.width, card.height, card.exif]).toEqual([360, 720, undefined]);
});

test('a video is served without its location', async () => {
  const file = fixture('located.mp4');
  expect(file.bytes.includes('loci')).toBe(true);
  const video = await seller.call(upload, { file });
  expect(video).toMatchObject({ kind: 'video', width: 160, height: 120, durationS: 2 });
  expect((await download(video.url)).includes('loci')).toBe(false);
});

test('a video is served with its index before its frames, so that it plays while it downloads', async () => {
  const file = { name: 'car.mp4', bytes: await createVideo(2) };
  const served = await download((await seller.call(upload, { file })).url);
  expect(served.toString('latin1').match(/moov|mdat/)[0]).toBe('moov');
});

test.each([
  ['greyscale', image => image.toColourspace('b-w').jpeg()],
  ['CMYK', image => image.toColourspace('cmyk').jpeg()],
  ['transparent', image => image.ensureAlpha(0.5).png()],
])('a %s photo gets an RGB tint', async (_, encodeImage) => {
  const bytes = await encodeImage(sharp((await photoFile()).bytes)).toBuffer();
  const { tint } = await seller.call(upload, { file: { name: 'car', bytes } });
  expect(tint).toMatch(/^#[0-9a-f]{6}$/);
});

test('a photo of exactly the limit is taken', async () => {
  const file = await photoOfSize(limits.photoBytes);
  expect(await seller.call(upload, { file, purpose: 'avatar' })).toMatchObject({ kind: 'photo' });
});

test.each([
  ['a text file named .jpg', 'unsupportedMedia', () => ({ name: 'car.jpg', bytes: 'a nice car' })],
  ['an SVG', 'unsupportedMedia', () => ({ name: 'car.svg', bytes: '<svg width="9" height="9"/>' })],
  ['an empty file', 'unsupportedMedia', () => ({ name: 'car.jpg', bytes: '' })],
  ['half a photo', 'unreadableMedia', () => photoOfSize(300)],
  ['a photo one byte too large', 'fileTooLarge', () => photoOfSize(limits.photoBytes + 1)],
  ['a video in an unknown codec', 'unsupportedMedia', () => fixture('unsupported-codec.mp4')],
  ['a video over a minute', 'videoTooLong', () => fixture('62-seconds.mp4')],
])('%s is refused as %s and leaves nothing stored', async (_, code, makeFile) => {
  const before = server.storedFiles();
  expect(await seller.refusal(upload, { file: await makeFile() })).toMatchObject({ code });
  expect(server.storedFiles()).toEqual(before);
});

testOnLinux('a video refused for its codec leaves no output file open', async () => {
  await seller.refusal(upload, { file: fixture('unsupported-codec.mp4') });
  expect((await listOpenFiles()).filter(path => path.includes('.remuxed'))).toEqual([]);
});

test('an upload serves only its owner, its purpose and one ad', async () => {
  const attach = (user, { mediaKey }) =>
    user.refusal(adEndpoints.create, { kind: 'car', mediaKeys: [mediaKey] });
  const refused = { status: 404, code: 'unknownUpload' };
  expect(await attach(server.member(), await uploadPhoto(seller))).toMatchObject(refused);
  expect(await attach(seller, await uploadPhoto(seller, 'chat'))).toMatchObject(refused);
  expect(await attach(seller, (await draftCar(seller)).media[0])).toMatchObject(refused);
});

test('a draft’s photo needs a signed address, which expires', async () => {
  const [{ url }] = (await draftCar(seller)).media;
  expect((await fetch(url)).status).toBe(200);
  expect((await fetch(url.split('?')[0])).status).toBe(404);
  server.travel(HOUR);
  expect((await fetch(url)).status).toBe(404);
});

test('an upload that is never attached expires, and an attached one stays', async () => {
  const loose = await uploadPhoto(seller);
  const [attached] = (await draftCar(seller)).media;
  server.travel(DAY + HOUR);
  await server.jobs.runAll();
  expect(server.storedFiles().join()).not.toContain(loose.mediaKey);
  expect(server.storedFiles().join()).toContain(attached.mediaKey);
});
