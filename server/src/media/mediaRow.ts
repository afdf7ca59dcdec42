import type { MediaKind, MediaPurpose } from '@sikka/contract/media';

export interface MediaRow {
  key: string;
  ownerId: string;
  purpose: MediaPurpose;
  kind: MediaKind;
  contentType: string;
  bytes: number;
  width: number | null;
  height: number | null;
  durationS: number | null;
  tint: string | null;
  fileName: string | null;
  holderId: string | null;
  isPublic: 0 | 1;
}

export type Size = 'full' | 'card';

/** An upload that has been checked and cleaned, and is ready to store. */
export interface Prepared extends Partial<
  Pick<MediaRow, 'width' | 'height' | 'durationS' | 'tint' | 'fileName'>
> {
  contentType: string;
  /** The content, or the file to copy it from. */
  full: Uint8Array | { path: string; byteLength: number };
  card?: Uint8Array;
}
