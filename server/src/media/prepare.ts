import { limits } from '@sikka/contract/limits';
import { uploadLimits, type MediaKind, type MediaPurpose } from '@sikka/contract/media';
import { fileTypeFromFile } from 'file-type';
import { stat } from 'node:fs/promises';
import { Refusal } from '../core/errors';
import { fileTooLarge, type UploadedFile } from '../http/upload';
import type { Prepared } from './mediaRow';
import { preparePhoto } from './photo';
import { prepareVideo } from './video';

const CLEANABLE = /^(image\/(jpeg|png|webp|avif|gif|tiff)|video\/(mp4|x-m4v|quicktime))$/;
const FILE_NAME_LENGTH = 150;

/** A picture that cannot be cleaned of its location is not let through as a plain file. */
function kindOf(mime = ''): MediaKind | undefined {
  if (CLEANABLE.test(mime)) return mime.startsWith('image') ? 'photo' : 'video';
  return /^(image|video)\//.test(mime) ? undefined : 'file';
}

async function clean(
  kind: MediaKind,
  purpose: MediaPurpose,
  file: UploadedFile,
): Promise<Prepared> {
  const maxSeconds = purpose === 'ad' ? limits.videoSeconds : Infinity;
  if (kind === 'photo') return preparePhoto(file.path);
  if (kind === 'video') return prepareVideo(file.path, maxSeconds);
  // Direction marks in a name can disguise its ending.
  const name = [...file.name.replace(/\p{C}/gu, '')].slice(-FILE_NAME_LENGTH).join('');
  return {
    contentType: 'application/octet-stream',
    full: { path: file.path, byteLength: (await stat(file.path)).size },
    fileName: name || 'file',
  };
}

/** Tells an upload's kind by its content, holds it to its purpose's limits, and cleans it. */
export async function prepare(purpose: MediaPurpose, file: UploadedFile) {
  const kind = kindOf((await fileTypeFromFile(file.path))?.mime);
  const maxBytes = kind && uploadLimits[purpose][kind];
  if (!kind || !maxBytes) {
    throw new Refusal(
      415,
      'unsupportedMedia',
      'This kind of file is not accepted here. Photos are JPEG, PNG or WebP; videos are MP4 or MOV.',
    );
  }
  if ((await stat(file.path)).size > maxBytes) throw fileTooLarge(maxBytes);
  return { kind, ...(await clean(kind, purpose, file)) };
}
