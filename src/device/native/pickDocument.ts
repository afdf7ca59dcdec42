import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { File } from 'expo-file-system';
import type { Files } from '../types';

function nothingIfCancelled(error: unknown): [] {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return [];
  }
  throw error;
}

export const pickDocument: Files['pickDocument'] = async () => {
  const [picked] = await pick().catch(nothingIfCancelled);
  if (!picked) {
    return undefined;
  }

  // Android only lends a content:// address, which cannot be copied like a file later.
  const [copy] = await keepLocalCopy({
    files: [{ uri: picked.uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }

  return {
    kind: 'file',
    uri: copy.localUri,
    name: picked.name ?? 'document',
    mimeType: picked.type ?? 'application/octet-stream',
    bytes: new File(copy.localUri).size,
  };
};
