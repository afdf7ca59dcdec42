import { limits } from '@sikka/contract/limits';

export const JPEG_QUALITY = 0.85;

interface Size {
  width: number;
  height: number;
}

/** The size at which a photo is uploaded. A small photo is never enlarged. */
export function uploadSize({ width, height }: Size): Size {
  const scale = Math.min(1, limits.photoLongEdge / Math.max(width, height));
  const scaled = (edge: number) => Math.max(1, Math.round(edge * scale));
  return { width: scaled(width), height: scaled(height) };
}

export const withExtension = (fileName: string, extension: string) =>
  `${fileName.replace(/\.[^.]*$/, '')}.${extension}`;
