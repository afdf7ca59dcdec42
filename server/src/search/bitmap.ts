import roaring, { type RoaringBitmap32 } from 'roaring';

/** A compressed set of integers. */
export type Bitmap = RoaringBitmap32;
export const Bitmap = roaring.RoaringBitmap32;

/** The same on every platform and in every Roaring library. */
const BLOB_FORMAT = 'portable';

function toBlob(bitmap: Bitmap) {
  // A buffer that the library allocates is freed only between turns of the event loop.
  const blob = Buffer.allocUnsafe(bitmap.getSerializationSizeInBytes(BLOB_FORMAT));
  bitmap.serialize(blob, BLOB_FORMAT);
  return blob;
}

export const EMPTY_BLOB = toBlob(new Bitmap());

export const parseBlob = (blob: Buffer) => Bitmap.deserialize(blob, BLOB_FORMAT);

// A bitmap is a native object, which is slow to garbage-collect. One write calls the functions
// below hundreds of times, so they share a single bitmap, and never return it.
const sharedBitmap = new Bitmap();
const loadShared = (blob: Buffer) => sharedBitmap.deserialize(blob, BLOB_FORMAT);

export const addToBlob = (blob: Buffer, values: number[]) =>
  toBlob(loadShared(blob).addMany(new Uint32Array(values)));

export const removeFromBlob = (blob: Buffer, values: number[]) =>
  toBlob(loadShared(blob).removeMany(new Uint32Array(values)));

export const listBlobValues = (blob: Buffer) => loadShared(blob).toArray();

export const getMinimum = (blob: Buffer) => loadShared(blob).minimum();
