import { limits } from '@sikka/contract/limits';
import sharp from 'sharp';
import { Refusal } from '../core/errors';
import type { Prepared } from './mediaRow';

const MAX_MEGAPIXELS = 110;
const CARD_LONG_EDGE = 720;

// Each upload is read once, so libvips' cache would only hold memory and deleted files.
sharp.cache(false);

const within = (edge: number) =>
  ({ width: edge, height: edge, fit: 'inside', withoutEnlargement: true }) as const;

async function decode(path: string) {
  try {
    return await sharp(path, { limitInputPixels: MAX_MEGAPIXELS * 1e6, failOn: 'truncated' })
      .autoOrient()
      .resize(within(limits.photoLongEdge))
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
  } catch (error) {
    throw String(error).includes('pixel limit')
      ? new Refusal(413, 'tooManyPixels', `The photo has over ${MAX_MEGAPIXELS} megapixels.`)
      : new Refusal(415, 'unreadableMedia', 'The photo is damaged.');
  }
}

/** Re-encodes a photo from its pixels alone: upright, and with no location or other metadata. */
export async function preparePhoto(path: string): Promise<Prepared> {
  const { data, info } = await decode(path);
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
