import { MB } from '@sikka/contract/limits';
import type { Request, Response } from 'express';
import multer from 'multer';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { unescape } from 'node:querystring';
import { promisify } from 'node:util';
import { invalid, isDiskFull, Refusal } from '../core/errors';
import type { Settings } from '../settings';

// Allowance for the boundaries, part headers and text fields of a multipart body.
const MULTIPART_OVERHEAD_BYTES = 64 * 1024;

export interface UploadedFile {
  path: string;
  name: string;
}

export const uploadsFolder = ({ dataDir }: Settings) => join(dataDir, 'uploads');

export const fileTooLarge = (maxBytes: number) =>
  new Refusal(413, 'fileTooLarge', `The file is larger than ${maxBytes / MB} MB.`);

const createIncompleteError = (cause: string) =>
  new Refusal(400, 'malformedRequest', `The upload is incomplete: ${cause}`);

/** Takes the part named `file` to disk for as long as `read` runs, however the request ends. */
export async function withUpload<Result>(
  settings: Settings,
  { request, response }: { request: Request; response: Response },
  maxBytes: number,
  read: (file: UploadedFile) => Promise<Result>,
) {
  // Multer would report this only after the client has sent the whole body.
  if (Number(request.get('Content-Length')) > maxBytes + MULTIPART_OVERHEAD_BYTES) {
    throw fileTooLarge(maxBytes);
  }
  await mkdir(uploadsFolder(settings), { recursive: true });
  const folder = await mkdtemp(join(uploadsFolder(settings), 'upload-'));
  const receive = multer({
    dest: folder,
    defParamCharset: 'utf8',
    limits: { fileSize: maxBytes, files: 1, fields: 5, fieldSize: 1024 },
  }).single('file');

  try {
    // Multer never calls back for a request that closed before it attached its listeners.
    if (request.destroyed) throw createIncompleteError('Request aborted');
    await promisify(receive)(request, response).catch((error: NodeJS.ErrnoException) => {
      if (isDiskFull(error)) throw error;
      if (error.code === 'LIMIT_FILE_SIZE') throw fileTooLarge(maxBytes);
      throw createIncompleteError(error.message);
    });
    if (!request.file) throw invalid({ file: 'required' });
    // React Native percent-encodes the name.
    return await read({ path: request.file.path, name: unescape(request.file.originalname) });
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
