import { limits } from '@sikka/contract/limits';
import sharp, { type Metadata } from 'sharp';
import { Refusal } from '../core/errors';
import type { Prepared } from './mediaRow';
import { queueBufferedJob, queueStreamingJob } from './queues';

export const MAX_STREAMED_MEGAPIXELS = 110;
export const MAX_BUFFERED_MEGAPIXELS = 25;
const MAX_EDGE_PIXELS = 32_000;
const CARD_LONG_EDGE = 720;

// Each upload is read once, so libvips' cache would only hold memory and deleted files.
sharp.cache(false);
// With MALLOC_ARENA_MAX set, sharp defaults to a thread and its buffers per core for each photo.
sharp.concurrency(1);

export function rejectUnreadable(): never {
  throw new Refusal(415, 'unreadableMedia', 'The photo is damaged.');
}

const canStream = ({ format, isProgressive }: Metadata) =>
  (format === 'jpeg' || format === 'png') && !isProgressive;

export function checkPixelCount({ width, height }: Metadata, maxMegapixels: number) {
  if (width * height > maxMegapixels * 1e6 || Math.max(width, height) > MAX_EDGE_PIXELS) {
    throw new Refusal(
      413,
      'tooManyPixels',
      `The photo is ${width}x${height}. Its format allows ${maxMegapixels} megapixels and ${MAX_EDGE_PIXELS} pixels per edge.`,
    );
  }
}

const resizePhoto = (source: string | Buffer, longEdge: number) =>
  sharp(source, { failOn: 'truncated' })
    .autoOrient()
    .resize({ width: longEdge, height: longEdge, fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb');

/**
 * Re-encodes a photo from its pixels alone: upright, and with no location or other metadata.
 * Each size is decoded from the previous one's file, so no full-size bitmap is held in memory.
 */
async function reencodePhoto(path: string): Promise<Prepared> {
  const { data: full, info } = await resizePhoto(path, limits.photoLongEdge)
    // Optimised coding would buffer the whole image, and double the time, to save a few percent.
    .jpeg({ quality: 82, optimiseCoding: false })
    .toBuffer({ resolveWithObject: true })
    .catch(rejectUnreadable);
  const card = await resizePhoto(full, CARD_LONG_EDGE).webp({ quality: 55 }).toBuffer();
  const averagePixel = await sharp(card).resize(1, 1, { fit: 'fill' }).raw().toBuffer();
  const tint = `#${averagePixel.toString('hex')}`;
  return { contentType: 'image/jpeg', full, card, width: info.width, height: info.height, tint };
}

/** Reads the header only, so an oversized image is refused before any pixel is decoded. */
export const readMetadata = (path: string) =>
  sharp(path, { limitInputPixels: false, failOn: 'truncated' }).metadata().catch(rejectUnreadable);

export async function preparePhoto(path: string) {
  const metadata = await readMetadata(path);
  checkPixelCount(
    metadata,
    canStream(metadata) ? MAX_STREAMED_MEGAPIXELS : MAX_BUFFERED_MEGAPIXELS,
  );
  const queueJob = canStream(metadata) ? queueStreamingJob : queueBufferedJob;
  return queueJob(reencodePhoto, path);
}
