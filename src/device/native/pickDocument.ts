import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import type { MediaKind } from '@sikka/contract/media';
import { File } from 'expo-file-system';
import pLimit from 'p-limit';
import type { Files, LocalFile } from '../types';

const CONCURRENT_COPIES = 4;

function nothingIfCancelled(error: unknown): [] {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return [];
  }
  throw error;
}

async function copyToCache(picked: DocumentPickerResponse, kind: MediaKind): Promise<LocalFile> {
  const [extension = ''] = picked.name?.match(/\.\w+$/) ?? [];
  // Android only lends a content:// address, which cannot be copied like a file later.
  const [copy] = await keepLocalCopy({
    files: [{ uri: picked.uri, fileName: `document${extension}` }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }

  return {
    kind,
    uri: copy.localUri,
    name: picked.name ?? 'document',
    mimeType: picked.type ?? 'application/octet-stream',
    bytes: new File(copy.localUri).size,
  };
}

export const pickDocument: Files['pickDocument'] = async () => {
  const [picked] = await pick().catch(nothingIfCancelled);
  return picked && copyToCache(picked, 'file');
};

export const pickPhotoFiles: Files['pickPhotoFiles'] = async () => {
  const options = { type: types.images, allowMultiSelection: true };
  const pickedFiles = await pick(options).catch(nothingIfCancelled);
  const limit = pLimit(CONCURRENT_COPIES);
  return Promise.all(pickedFiles.map(picked => limit(copyToCache, picked, 'photo')));
};
