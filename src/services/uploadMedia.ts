import { limits } from '@sikka/contract/limits';
import { mediaEndpoints, uploadLimits, type MediaPurpose } from '@sikka/contract/media';
import type { Files, LocalFile } from '../device/types';
import type { Http } from './http';
import type { RequestError } from './requestError';

const refusal = (code: string, file: LocalFile): RequestError => ({ code, message: file.name });

export const isTooLongForAd = ({ durationS = 0 }: LocalFile) =>
  Math.round(durationS) > limits.videoSeconds;

/** Shrinks a picked file and holds it to the server's limits, before any byte is sent. */
export async function fitForUpload(
  files: Files,
  picked: LocalFile,
  purpose: MediaPurpose,
  onProgress?: (fraction: number) => void,
) {
  if (purpose === 'ad' && isTooLongForAd(picked)) {
    throw refusal('videoTooLong', picked);
  }
  const file = await files.shrink(picked, onProgress).catch(() => {
    // An intact video can fail too, as when the app enters the background.
    throw refusal(picked.kind === 'video' ? 'compressionFailed' : 'unreadableMedia', picked);
  });
  if (file.bytes > (uploadLimits[purpose][file.kind] ?? 0)) throw refusal('fileTooLarge', file);
  return file;
}

export const uploadMedia = async (
  { http, files }: { http: Http; files: Files },
  file: LocalFile,
  purpose: MediaPurpose,
  options?: Parameters<Http['upload']>[3],
) =>
  http.upload(
    mediaEndpoints.upload,
    { purpose, kind: file.kind },
    await files.toForm(file),
    options,
  );
