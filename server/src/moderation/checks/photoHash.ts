import { deviation } from 'd3-array';
import sharp from 'sharp';
import computePerceptualHash from 'sharp-phash';

const SAMPLE = { width: 128, height: 128, channels: 1 } as const;
const CENTRE = { left: 32, top: 32, width: 64, height: 64, channels: 1 } as const;
/** In grey levels. The hash of a flatter image is rounding noise. */
const MIN_DEVIATION = 4;
/** Of 128 bits. */
const MAX_COPY_DISTANCE = 16;

/**
 * 32 hexadecimal digits each: 64 bits for the whole photo, then 64 for its centre. The centre tells
 * apart two cars that stood on the same spot.
 */
export interface PhotoHashes {
  hash: string;
  mirroredHash: string;
}

async function hashPixels(pixels: Buffer) {
  const centre = await sharp(pixels, { raw: SAMPLE }).extract(CENTRE).greyscale().toBuffer();
  const wholeBits = await computePerceptualHash(pixels, { raw: SAMPLE });
  const centreBits = await computePerceptualHash(centre, { raw: CENTRE });
  return BigInt(`0b${wholeBits}${centreBits}`).toString(16).padStart(32, '0');
}

/** Returns undefined for a blank image. */
export async function hashPhoto(source: string | Buffer): Promise<PhotoHashes | undefined> {
  const pixels = await sharp(source)
    .resize(SAMPLE.width, SAMPLE.height, { fit: 'fill' })
    .greyscale()
    .raw()
    .toBuffer();
  if ((deviation(pixels) ?? 0) < MIN_DEVIATION) return undefined;
  const mirrored = await sharp(pixels, { raw: SAMPLE }).flop().greyscale().toBuffer();
  return { hash: await hashPixels(pixels), mirroredHash: await hashPixels(mirrored) };
}

function getHammingDistance(firstHash: string, secondHash: string) {
  // eslint-disable-next-line no-bitwise
  const differingBits = BigInt(`0x${firstHash}`) ^ BigInt(`0x${secondHash}`);
  return differingBits.toString(2).replaceAll('0', '').length;
}

export const isSamePhoto = (firstHash: string, secondHash: string) =>
  getHammingDistance(firstHash, secondHash) <= MAX_COPY_DISTANCE;
