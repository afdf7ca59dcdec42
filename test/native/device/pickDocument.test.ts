import { createNativeError, nativeModules } from '../../support/native/nativeModules';
import { writeCacheFile } from '../../support/native/expoFileSystem';
import { pickDocument, pickPhotoFiles } from '../../../src/device/native/pickDocument';

jest.mock('expo-file-system', () => require('../../support/native/expoFileSystem').expoFileSystem);

const { keepLocalCopy, pick } = nativeModules.RNDocumentPicker;

beforeEach(() =>
  pick.mockResolvedValue([
    { uri: 'content://drive/1', name: 'فحص.pdf', type: 'application/pdf', size: null },
  ]),
);

test('a document is described by its local copy', async () => {
  const localUri = writeCacheFile('document', '%PDF');
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri }]);

  expect(await pickDocument()).toEqual({
    kind: 'file',
    uri: localUri,
    name: 'فحص.pdf',
    mimeType: 'application/pdf',
    bytes: 4,
  });
});

test('several photo files keep their names', async () => {
  const names = ['A102-1.jpg', 'A102-2.jpg'];
  pick.mockResolvedValue(
    names.map(name => ({ uri: `content://${name}`, name, nativeType: 'image/jpeg' })),
  );
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: writeCacheFile('document', 'JPEG') },
  ]);

  expect(await pickPhotoFiles()).toMatchObject(names.map(name => ({ kind: 'photo', name })));
  expect(pick).toHaveBeenLastCalledWith(expect.objectContaining({ allowMultiSelection: true }));
});

test('a failed copy rejects with its cause', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left on device' }]);

  await expect(pickDocument()).rejects.toThrow('No space left');
});

test('a cancelled picker returns undefined', async () => {
  pick.mockRejectedValue(createNativeError('OPERATION_CANCELED'));

  expect(await pickDocument()).toBeUndefined();
});

test.each(['ASYNC_OP_IN_PROGRESS', 'UNABLE_TO_OPEN_FILE_TYPE', 'NULL_PRESENTER'])(
  'error code %s rejects',
  async code => {
    pick.mockRejectedValue(createNativeError(code));

    await expect(pickDocument()).rejects.toMatchObject({ code });
  },
);
