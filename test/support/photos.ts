import { mediaEndpoints } from '@sikka/contract/media';
import { createHash } from 'node:crypto';
import sharp from 'sharp';

const GRID = { width: 16, height: 12, channels: 3 };

let lastSeed = 0;

/** A JPEG of smooth noise that resembles no other. The sequence is the same in every run. */
export function createDistinctPhoto() {
  const pixels = createHash('shake256', { outputLength: GRID.width * GRID.height * GRID.channels })
    .update(String(++lastSeed))
    .digest();
  return sharp(pixels, { raw: GRID }).resize(480).jpeg().toBuffer();
}

/** Uploads `photos`, and returns the field of an ad that attaches them. */
export async function attachPhotos(user, ...photos) {
  const mediaKeys = [];
  for (const bytes of photos) {
    const upload = await user.call(mediaEndpoints.upload, { file: { name: 'car.jpg', bytes } });
    mediaKeys.push(upload.mediaKey);
  }
  return { mediaKeys };
}
