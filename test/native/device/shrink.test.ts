import { createNativeError, nativeModules } from '../../support/native/nativeModules';
import { writeCacheFile } from '../../support/native/expoFileSystem';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { DeviceEventEmitter } from 'react-native';
import { fileStore } from '../../../src/device/native/fileStore';
import { shrink } from '../../../src/device/native/shrink';

jest.mock('expo-file-system', () => require('../../support/native/expoFileSystem').expoFileSystem);
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const createPickedFile = (kind, name) => ({
  kind,
  name,
  uri: writeCacheFile(name, 'input'),
  bytes: 5,
});

test('a document is returned as it is', async () => {
  const document = createPickedFile('file', 'report.pdf');

  const { uri } = await shrink(document);

  expect(new File(uri).textSync()).toBe('input');
});

describe('a photo', () => {
  const unreleased = new Set();
  const saveImage = jest.fn();

  function createSharedObject(members) {
    const object = { ...members, release: () => unreleased.delete(object) };
    unreleased.add(object);
    return object;
  }

  function createContext() {
    let size = { width: 6000, height: 8000 };
    const context = createSharedObject({
      renderAsync: async () => createSharedObject({ ...size, saveAsync: () => saveImage(size) }),
      resize(newSize) {
        size = newSize;
        return context;
      },
    });
    return context;
  }

  beforeEach(() => {
    unreleased.clear();
    ImageManipulator.manipulate.mockImplementation(createContext);
    saveImage.mockImplementation(async size => ({
      ...size,
      uri: writeCacheFile('out.jpg', 'jpeg'),
    }));
  });

  test('becomes a JPEG within the long-edge limit', async () => {
    expect(await shrink(createPickedFile('photo', 'car.heic'))).toMatchObject({
      name: 'car.jpg',
      mimeType: 'image/jpeg',
      bytes: 4,
      width: 1536,
      height: 2048,
    });
  });

  test('is decoded only after the previous one is released', async () => {
    const unreleasedCounts = [];
    ImageManipulator.manipulate.mockImplementation(() => {
      unreleasedCounts.push(unreleased.size);
      return createContext();
    });

    await Promise.all(
      ['1.jpg', '2.jpg', '3.jpg'].map(name => shrink(createPickedFile('photo', name))),
    );

    expect(unreleasedCounts).toEqual([0, 0, 0]);
  });

  test('is released when saving fails', async () => {
    saveImage.mockRejectedValue(createNativeError('ERR_IMAGE_WRITE_FAILED'));

    await expect(shrink(createPickedFile('photo', 'car.jpg'))).rejects.toThrow('WRITE_FAILED');

    expect(unreleased.size).toBe(0);
  });
});

describe('a video', () => {
  const { compress } = nativeModules.Compressor;
  let video;

  beforeEach(() => {
    video = createPickedFile('video', 'car.mov');
    compress.mockResolvedValue(writeCacheFile('out.mp4', 'larger output'));
  });

  test('becomes the MP4, even if that is larger than the input', async () => {
    expect(await shrink(video)).toMatchObject({
      name: 'car.mp4',
      mimeType: 'video/mp4',
      bytes: 13,
    });
  });

  test('reports its progress', async () => {
    const onProgress = jest.fn();
    const compressing = shrink(video, onProgress);
    const [, { uuid }] = compress.mock.lastCall;

    DeviceEventEmitter.emit('videoCompressProgress', { uuid, data: { progress: 0.4 } });
    await compressing;

    expect(onProgress.mock.calls).toEqual([[0.4]]);
  });

  test('leaves no copy of the input', async () => {
    await shrink(video);

    expect(new File(video.uri).exists).toBe(false);
  });

  test('rejects when the compressor resolves with its input', async () => {
    compress.mockResolvedValue(video.uri);

    await expect(shrink(video)).rejects.toThrow('failed to export');
  });

  test('that is kept can be retried after a failure', async () => {
    const kept = await fileStore.keep(video);
    compress.mockRejectedValueOnce(createNativeError('EUNSPECIFIED'));
    await expect(shrink(await fileStore.reopen(kept))).rejects.toThrow('EUNSPECIFIED');

    expect(await shrink(await fileStore.reopen(kept))).toMatchObject({ name: 'car.mp4' });
  });
});
