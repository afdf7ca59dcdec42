import { readFileSync } from 'node:fs';
import sharp from 'sharp';

const createImage = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'steelblue' } });

/** A small JPEG whose header declares `width` and `height`. */
export async function createJpegDeclaring(width, height, { progressive = false } = {}) {
  const bytes = await createImage(16, 16).jpeg({ progressive }).toBuffer();
  const frameHeaderOffset = bytes.indexOf(Buffer.from([0xff, progressive ? 0xc2 : 0xc0]));
  bytes.writeUInt16BE(height, frameHeaderOffset + 5);
  bytes.writeUInt16BE(width, frameHeaderOffset + 7);
  return bytes;
}

export const createPng = (width, height) => createImage(width, height).png().toBuffer();

/** An MP4 whose sample tables declare `packetCount` packets of one byte each. */
export function createVideoDeclaring(packetCount) {
  const bytes = readFileSync('test/fixtures/located.mp4');
  bytes.writeUInt32BE(packetCount, bytes.indexOf('stts') + 12);
  bytes.writeUInt32BE(packetCount, bytes.indexOf('stsc') + 16);
  bytes.writeUInt32BE(1, bytes.indexOf('stsz') + 8);
  bytes.writeUInt32BE(packetCount, bytes.indexOf('stsz') + 12);
  return Buffer.concat([bytes, Buffer.alloc(packetCount)]);
}
