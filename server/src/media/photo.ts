import { limits } from '@sikka/contract/limits';
import sharp, { type Metadata } from 'sharp';
import { Refusal } from '../core/errors';
import type { Prepared } from './mediaRow';
import { queueBufferedJob, queueStreamingJob } from './queues';

const MAX_STREAMED_MEGAPIXELS = 110;
const MAX_BUFFERED_MEGAPIXELS = 25;
const MAX_EDGE_PIXELS = 32_000;
const CARD_LONG_EDGE = 720;

// Each upload is read once, so libvips' cache would only hold memory and deleted files.
sharp.cache(false);

const within = (edge: number) =>
  ({ width: edge, height: edge, fit: 'inside', withoutEnlargement: true }) as const;

function rejectUnreadable(): never {
  throw new Refusal(415, 'unreadableMedia', 'The photo is damaged.');
}

const canStream = ({ format, isProgressive }: Metadata) =>
  (format === 'jpeg' || format === 'png') && !isProgressive;

function checkDimensions(metadata: Metadata) {
  const { width, height } = metadata;
  const maxMegapixels = canStream(metadata) ? MAX_STREAMED_MEGAPIXELS : MAX_BUFFERED_MEGAPIXELS;
  if (width * height > maxMegapixels * 1e6 || Math.max(width, height) > MAX_EDGE_PIXELS) {
    throw new Refusal(
      413,
      'tooManyPixels',
      `The photo is ${width}x${height}. Its format allows ${maxMegapixels} megapixels and ${MAX_EDGE_PIXELS} pixels per edge.`,
    );
  }
}

const decodePixels = (path: string) =>
  sharp(path, { failOn: 'truncated' })
    .autoOrient()
    .resize(within(limits.photoLongEdge))
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });

/** Re-encodes a photo from its pixels alone: upright, and with no location or other metadata. */
async function reencodePhoto(path: string): Promise<Prepared> {
  const { data, info } = await decodePixels(path).catch(rejectUnreadable);
  const { width, height, channels } = info;
  const pixels = () => sharp(data, { raw: { width, height, channels } });
  const [full, card, average] = await Promise.all([
    pixels().jpeg({ quality: 82 }).toBuffer(),
    pixels().resize(within(CARD_LONG_EDGE)).webp({ quality: 70, effort: 2 }).toBuffer(),
    pixels().resize(1, 1, { fit: 'fill' }).toBuffer(),
  ]);
  const tint = `#${average.toString('hex')}`;
  return { contentType: 'image/jpeg', full, card, width, height, tint };
}

export async function preparePhoto(path: string) {
  // Reads the header only, so an oversized photo is refused before any pixel is decoded.
  const metadata = await sharp(path, { limitInputPixels: false, failOn: 'truncated' })
    .metadata()
    .catch(rejectUnreadable);
  checkDimensions(metadata);
  const queueJob = canStream(metadata) ? queueStreamingJob : queueBufferedJob;
  return queueJob(reencodePhoto, path);
}
