import { readFile, writeFile } from 'node:fs/promises';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { Refusal } from '../core/errors';
import {
  checkPixelCount,
  MAX_BUFFERED_MEGAPIXELS,
  MAX_STREAMED_MEGAPIXELS,
  readMetadata,
  rejectUnreadable,
} from './photo';
import { queueBufferedJob } from './queues';

const ENCODING_TIMEOUT_SECONDS = 20;
const MM_PER_INCH = 25.4;
const TIFF_HEADER = /II\*\0|MM\0\*/;
const TIFF_HEADER_BYTES = 8;
/** The header of an embedded video, as in a motion photo. A video has metadata of its own. */
const VIDEO_SIGNATURES = ['mvhd\0\0\0\0', 'mvhd\x01\0\0\0'];

const encoders: Record<string, (image: Sharp, metadata: Metadata) => Sharp> = {
  'image/jpeg': image => image.jpeg({ quality: 95 }),
  'image/png': image => image.png(),
  'image/webp': image => image.webp({ quality: 95 }),
  'image/gif': image => image.gif({ effort: 1, keepDuplicateFrames: true }),
  'image/tiff': (image, { density = 72 }) =>
    image.tiff({
      compression: 'deflate',
      xres: density / MM_PER_INCH,
      yres: density / MM_PER_INCH,
    }),
};

const createLocationError = (subject: string) =>
  new Refusal(415, 'locationNotRemovable', `Location metadata cannot be removed from ${subject}.`);

function rejectPages(): never {
  const message = `The pages of an image must have one size, and at most ${MAX_STREAMED_MEGAPIXELS} megapixels in total.`;
  throw new Refusal(415, 'pagesNotSupported', message);
}

/** Re-encodes every page or frame from its pixels alone, in the same format and at the same size. */
async function reencodeImage(source: string, target: string, encode: (typeof encoders)[string]) {
  const metadata = await readMetadata(source);
  checkPixelCount(metadata, MAX_BUFFERED_MEGAPIXELS);
  const limitInputPixels = MAX_STREAMED_MEGAPIXELS * 1e6;
  const image = sharp(source, { pages: -1, failOn: 'truncated', limitInputPixels })
    .autoOrient()
    .keepIccProfile()
    .timeout({ seconds: ENCODING_TIMEOUT_SECONDS });
  await encode(image, metadata)
    .toFile(target)
    .catch((metadata.pages ?? 1) > 1 ? rejectPages : rejectUnreadable);
}

/** Overwrites `block` within `bytes` with `filler`, except for its first `headerLength` bytes. */
function eraseBlock(bytes: Buffer, block: Buffer, headerLength: number, filler: string) {
  const start = bytes.indexOf(block);
  if (start < 0 || start !== bytes.lastIndexOf(block)) {
    throw createLocationError('a HEIF image whose metadata is compressed, split or repeated');
  }
  bytes.fill(filler, start + headerLength, start + block.length);
}

/**
 * sharp reads a HEIC image's metadata but has no decoder for its pixels, so the metadata is
 * overwritten in place. HEIF stores the orientation outside Exif.
 */
async function eraseHeifMetadata(source: string, target: string) {
  const { exif, xmp, pages } = await readMetadata(source);
  const bytes = await readFile(source);
  if (pages !== 1 || VIDEO_SIGNATURES.some(signature => bytes.includes(signature))) {
    throw createLocationError('a HEIF file with several images or a video');
  }
  if (exif) {
    const headerLength = exif.toString('latin1').search(TIFF_HEADER) + TIFF_HEADER_BYTES;
    eraseBlock(bytes, exif, headerLength, '\0');
  }
  if (xmp) eraseBlock(bytes, xmp, 0, ' ');
  await writeFile(target, bytes);
}

/** Returns the path of a copy of the whole image that has no location, or throws a `Refusal`. */
export async function removeLocation(path: string, mimeType: string) {
  // The format has no metadata.
  if (mimeType === 'image/bmp') return path;
  const target = `${path}.clean`;
  const encode = encoders[mimeType];
  if (encode) await queueBufferedJob(reencodeImage, path, target, encode);
  else if (/^image\/(heic|heif|avif)$/.test(mimeType))
    await queueBufferedJob(eraseHeifMetadata, path, target);
  else throw createLocationError(mimeType);
  return target;
}
