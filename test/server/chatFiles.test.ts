import { mediaEndpoints } from '@sikka/contract/media';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const sender = server.member();

const GPS_EXIF = { IFD3: { GPSLatitude: '25/1 12/1 17/1', GPSMapDatum: 'WGS-84' } };
const GPS_XMP = '<x:xmpmeta xmlns:x="adobe:ns:meta/" GPSLatitude="25,12.28N"/>';

const readFixture = name => ({ name, bytes: readFileSync(`test/fixtures/${name}`) });
const hasLocation = bytes => bytes.includes('WGS-84') || bytes.includes('GPSLatitude');
const createImage = (width, height, background = 'steelblue') =>
  sharp({ create: { width, height, channels: 3, background } });

async function createPages(format) {
  const pages = ['red', 'green', 'blue'].map(color => createImage(40, 60, color).png().toBuffer());
  const image = sharp(await Promise.all(pages), { join: { animated: true } });
  return { name: `pages.${format}`, bytes: await image.toFormat(format).toBuffer() };
}

/** Uploads a chat attachment, and returns what its recipient would download. */
async function transferFile(file, kind) {
  const media = await sender.call(mediaEndpoints.upload, { purpose: 'chat', kind, file });
  return { ...media, bytes: Buffer.from(await (await fetch(media.url)).arrayBuffer()) };
}

test('a BMP arrives byte for byte', async () => {
  const file = readFixture('red.bmp');

  expect(await transferFile(file)).toMatchObject({ kind: 'file', bytes: file.bytes });
});

describe('a HEIC', () => {
  const file = readFixture('located.heic');

  test('loses its location', async () => {
    const received = await transferFile(file);

    expect([hasLocation(file.bytes), hasLocation(received.bytes)]).toEqual([true, false]);
  });

  test('keeps every byte outside its metadata', async () => {
    const { exif, xmp } = await sharp(file.bytes).metadata();
    const { bytes } = await transferFile(file);

    for (const block of [exif, xmp]) block.copy(bytes, file.bytes.indexOf(block));

    expect(bytes).toEqual(file.bytes);
  });
});

test.each(['tiff', 'gif', 'webp'])('a %s keeps all its pages', async format => {
  const { bytes } = await transferFile(await createPages(format));

  expect(await sharp(bytes).metadata()).toMatchObject({ format, pages: 3, width: 40, height: 60 });
});

describe.each(['jpeg', 'png', 'webp', 'tiff', 'avif'])('a %s sent as a file', format => {
  const createFile = async image => ({
    name: `scan.${format}`,
    bytes: await image.toFormat(format).toBuffer(),
  });

  test('keeps its name and size', async () => {
    const { fileName, bytes } = await transferFile(await createFile(createImage(3000, 20)), 'file');

    expect([fileName, (await sharp(bytes).metadata()).width]).toEqual([`scan.${format}`, 3000]);
  });

  test('loses its location', async () => {
    const file = await createFile(createImage(40, 20).withExif(GPS_EXIF).withXmp(GPS_XMP));
    const received = await transferFile(file, 'file');

    expect([hasLocation(file.bytes), hasLocation(received.bytes)]).toEqual([true, false]);
  });
});

const motionPhoto = Buffer.concat(
  ['located.heic', 'located.mp4'].map(name => readFixture(name).bytes),
);

test.each([
  ['a TIFF with pages of two sizes', 'pagesNotSupported', readFixture('mixed-page-sizes.tiff')],
  ['a HEIC with two images', 'locationNotRemovable', readFixture('two-images.heic')],
  ['a motion photo', 'locationNotRemovable', { name: 'motion.heic', bytes: motionPhoto }],
  ['a Photoshop image', 'locationNotRemovable', { name: 'car.psd', bytes: '8BPS\0\x01' }],
])('%s is refused with %s', async (_name, code, file) => {
  const refusal = await sender.refusal(mediaEndpoints.upload, {
    purpose: 'chat',
    kind: 'file',
    file,
  });

  expect(refusal).toMatchObject({ status: 415, code });
});
