import type { AdChanges, AdKind, carFields, plateFields } from '@sikka/contract/adFields';
import type { Media, MediaKind } from '@sikka/contract/media';
import type { z } from 'zod';
import type { KeptFile } from '../device/types';
import type { RequestError } from '../services/requestError';

/** A photo or a video, from the moment that it is picked. */
export interface AdFile {
  id: string;
  kind: MediaKind;
  /** The phone's copy, kept until the ad holds the upload. */
  kept?: KeptFile;
  media?: Media;
  error?: RequestError;
}

/** What this phone knows of an ad that is being written here. */
export interface AdEdit {
  kind: AdKind;
  /** Unset until the first save. */
  adId?: string;
  isDraft: boolean;
  /** In the seller's order, however the uploads finish. */
  files: AdFile[];
  /** The ad's media and `updatedAt`, as last heard from the server. */
  savedKeys: string[];
  savedAt: string;
}

/** One kind's fields as the seller has typed them, so a number may still be text. */
export type AdValues = Partial<z.input<typeof carFields> & z.input<typeof plateFields>>;

/** Form input that the server does not have yet. */
export interface PendingChanges {
  /** The ad's title, for listing the draft while offline. */
  title: string;
  /** The raw input of each changed field, valid or not. */
  values: AdValues;
  /** The valid subset of `values`, parsed. */
  fields: AdChanges;
}

/** Whether saving `changes` would create the draft or change one of its fields. */
export const needsSync = (edit: AdEdit, changes: PendingChanges) =>
  edit.isDraft && (!edit.adId || Object.keys(changes.fields).length > 0);

export const isUploading = (file: AdFile) => !file.media && !file.error;

export const photosOf = (files: AdFile[]) => files.filter(file => file.kind === 'photo');

export const uploaded = (files: AdFile[]) => files.flatMap(file => file.media ?? []);

export const keysOf = (media: Media[]) => media.map(({ mediaKey }) => mediaKey);

/** The media that the ad should have, or nothing if it already has them. */
export function unsavedKeys({ files, savedKeys }: AdEdit) {
  const keys = keysOf(uploaded(files));
  return keys.join() === savedKeys.join() ? undefined : keys;
}

/** The server's media, with the files that it does not hold yet back in their places. */
export function withUnsent(media: Media[], known: AdFile[]) {
  const held = keysOf(media);
  const files: AdFile[] = media.map(item => ({ id: item.mediaKey, kind: item.kind, media: item }));
  known.forEach((file, index) => {
    if (file.kept && !held.includes(file.media?.mediaKey ?? '')) files.splice(index, 0, file);
  });
  return files;
}
