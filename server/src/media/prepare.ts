import { limits } from '@sikka/contract/limits';
import { uploadLimits, type MediaKind, type MediaPurpose } from '@sikka/contract/media';
import { fileTypeFromFile } from 'file-type';
import { stat } from 'node:fs/promises';
import { Refusal } from '../core/errors';
import { fileTooLarge, type UploadedFile } from '../http/upload';
import { removeLocation } from './imageFile';
import type { Prepared } from './mediaRow';
import { preparePhoto, readMetadata } from './photo';
import { prepareVideo } from './video';

const PHOTO_TYPE = /^image\/(jpeg|png|webp|avif|gif|tiff)$/;
const VIDEO_TYPE = /^video\/(mp4|x-m4v|quicktime)$/;
const LOCATABLE_TYPE = /^(image|video)\//;
const FILE_NAME_LENGTH = 150;

function getKindOfType(mimeType: string): MediaKind {
  if (PHOTO_TYPE.test(mimeType)) return 'photo';
  return VIDEO_TYPE.test(mimeType) ? 'video' : 'file';
}

const hasSeveralPages = async (path: string) => ((await readMetadata(path)).pages ?? 1) > 1;

async function prepareFile(file: UploadedFile, mimeType: string): Promise<Prepared> {
  const path = LOCATABLE_TYPE.test(mimeType)
    ? await removeLocation(file.path, mimeType)
    : file.path;
  const { size } = await stat(path);
  // Re-encoding can enlarge an image.
  if (size > limits.chatFileBytes) throw fileTooLarge(limits.chatFileBytes);
  // Direction marks in a name can disguise its ending.
  const name = [...file.name.replace(/\p{C}/gu, '')].slice(-FILE_NAME_LENGTH).join('');
  return {
    contentType: 'application/octet-stream',
    full: { path, byteLength: size },
    fileName: name || 'file',
  };
}

/** Tells an upload's kind by its content, holds it to its purpose's limits, and cleans it. */
export async function prepare(
  purpose: MediaPurpose,
  file: UploadedFile,
  requestedKind?: MediaKind,
): Promise<Prepared & { kind: MediaKind }> {
  const mimeType = (await fileTypeFromFile(file.path))?.mime ?? '';
  let kind = getKindOfType(mimeType);
  if (purpose === 'chat' && kind === 'photo') {
    // A photo is resized, and has only the first page.
    if (requestedKind === 'file' || (await hasSeveralPages(file.path))) kind = 'file';
  }

  if (purpose === 'licence' && kind !== 'photo' && mimeType !== 'application/pdf') {
    throw new Refusal(
      415,
      'licenceFormat',
      'An upload with purpose "licence" must be a photo or a PDF.',
    );
  }

  const maxBytes = uploadLimits[purpose][kind];
  if (!maxBytes) {
    throw new Refusal(
      415,
      'unsupportedMedia',
      'This kind of file is not accepted here. Photos are JPEG, PNG or WebP; videos are MP4 or MOV.',
    );
  }
  if ((await stat(file.path)).size > maxBytes) throw fileTooLarge(maxBytes);

  const maxSeconds = purpose === 'ad' ? limits.videoSeconds : Infinity;
  if (kind === 'photo') return { kind, ...(await preparePhoto(file.path)) };
  if (kind === 'video') return { kind, ...(await prepareVideo(file.path, maxSeconds)) };
  return { kind, ...(await prepareFile(file, mimeType)) };
}
