import { getSharedUrl, nativeModules } from '../../support/native/nativeModules';
import { moveContainer, writeCacheFile } from '../../support/native/expoFileSystem';
import { File, Paths } from 'expo-file-system';
import { fileStore } from '../../../src/device/native/fileStore';

jest.mock('expo-file-system', () => require('../../support/native/expoFileSystem').expoFileSystem);

const { RNShare } = nativeModules;

const createPickedPhoto = () => ({
  kind: 'photo',
  uri: writeCacheFile('picked.jpg', 'pixels'),
  name: 'car.jpg',
  mimeType: 'image/jpeg',
  bytes: 6,
});

test('keep leaves no copy in the cache', async () => {
  const picked = createPickedPhoto();

  await fileStore.keep(picked);

  expect(new File(picked.uri).exists).toBe(false);
});

test('a kept file reopens after a restart, even in a moved container', async () => {
  const persisted = JSON.stringify(await fileStore.keep(createPickedPhoto()));
  moveContainer();

  const { uri } = await fileStore.reopen(JSON.parse(persisted));

  expect(new File(uri).textSync()).toBe('pixels');
});

test('reopen rejects a discarded file by name', async () => {
  const kept = await fileStore.keep(createPickedPhoto());

  await fileStore.discard(kept);

  await expect(fileStore.reopen(kept)).rejects.toThrow('car.jpg');
});

test('discard is idempotent', async () => {
  const kept = await fileStore.keep(createPickedPhoto());
  await fileStore.discard(kept);

  await expect(fileStore.discard(kept)).resolves.toBeUndefined();
});

test('toForm appends the file by URI, so that React Native streams it', async () => {
  const append = jest.spyOn(FormData.prototype, 'append').mockImplementationOnce(() => {});
  const photo = createPickedPhoto();

  await fileStore.toForm(photo);

  expect(append).toHaveBeenCalledWith('file', {
    uri: photo.uri,
    name: 'car.jpg',
    type: 'image/jpeg',
  });
});

describe('save', () => {
  const url = 'https://api.example.com/media/1';

  beforeEach(() => RNShare.open.mockResolvedValue({ success: true }));

  test.each([
    ['report.pdf', 'report.pdf'],
    ['../../report.pdf', '_._.._report.pdf'],
  ])('shares %s from the downloads directory as %s', async (name, expectedName) => {
    await fileStore.save({ url, name });

    expect(getSharedUrl()).toBe(`${Paths.cache.uri}/downloads/${expectedName}`);
  });

  test('resolves when the share sheet is cancelled', async () => {
    RNShare.open.mockResolvedValue({ success: false, message: 'CANCELED' });

    await expect(fileStore.save({ url, name: 'report.pdf' })).resolves.toBeUndefined();
  });

  test('rejects when the download fails', async () => {
    File.downloadFileAsync.mockRejectedValue(new Error('response has status 404'));

    await expect(fileStore.save({ url, name: 'report.pdf' })).rejects.toThrow('404');
  });
});
