import { limits } from '@sikka/contract/limits';
import { mediaEndpoints, uploadLimits, type MediaPurpose } from '@sikka/contract/media';
import type { Files, LocalFile } from '../device/types';
import type { Http } from './http';
import type { RequestError } from './requestError';

const refusal = (code: string, file: LocalFile): RequestError => ({ code, message: file.name });

/** Shrinks a picked file and holds it to the server's limits, before any byte is sent. */
export async function fitForUpload(files: Files, picked: LocalFile, purpose: MediaPurpose) {
  if (purpose === 'ad' && Math.round(picked.durationS ?? 0) > limits.videoSeconds) {
    throw refusal('videoTooLong', picked);
  }
  const file = await files.shrink(picked).catch(() => {
    throw refusal('unreadableMedia', picked);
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
