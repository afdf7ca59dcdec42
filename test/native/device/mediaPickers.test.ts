import { nativeModules } from '../../support/native/nativeModules';
import { mediaPickers } from '../../../src/device/native/mediaPickers';

const { CameraView, ImagePicker } = nativeModules;
const { pickPhotos, pickVideo, takePhoto } = mediaPickers;

const PHOTO = {
  uri: 'file:///cache/1.jpg',
  fileName: 'car.jpg',
  type: 'image/jpeg',
  fileSize: 900,
  width: 2048,
  height: 1536,
};

function setPickerResponse(response) {
  ImagePicker.launchImageLibrary.mockImplementation((_options, callback) => callback(response));
  ImagePicker.launchCamera.mockImplementation((_options, callback) => callback(response));
}

beforeEach(() => {
  CameraView.requestCameraPermission.mockResolvedValue('granted');
  setPickerResponse({ assets: [PHOTO] });
});

test('pickPhotos maps an asset to a local file', async () => {
  expect(await pickPhotos(5)).toEqual([
    {
      kind: 'photo',
      uri: PHOTO.uri,
      name: 'car.jpg',
      mimeType: 'image/jpeg',
      bytes: 900,
      width: 2048,
      height: 1536,
    },
  ]);
});

test('pickPhotos applies the limit when the picker ignores it', async () => {
  setPickerResponse({ assets: [PHOTO, PHOTO, PHOTO] });

  expect(await pickPhotos(2)).toHaveLength(2);
});

test.each([
  ['launchImageLibrary', () => pickPhotos(5)],
  ['launchCamera', takePhoto],
])('%s is asked to downscale', async (method, pick) => {
  await pick();

  expect(ImagePicker[method].mock.lastCall[0]).toMatchObject({ maxWidth: 2048, maxHeight: 2048 });
});

test('pickVideo asks for the file without transcoding', async () => {
  await pickVideo();

  expect(ImagePicker.launchImageLibrary.mock.lastCall[0]).toMatchObject({
    mediaType: 'video',
    assetRepresentationMode: 'current',
  });
});

test('pickVideo reports the duration', async () => {
  setPickerResponse({ assets: [{ uri: 'file:///cache/1.mov', fileSize: 900, duration: 61.5 }] });

  expect(await pickVideo()).toMatchObject({ kind: 'video', durationS: 61.5 });
});

test.each([
  ['pickPhotos', []],
  ['pickVideo', undefined],
  ['takePhoto', undefined],
])('a cancelled %s returns %p', async (method, expected) => {
  setPickerResponse({ didCancel: true });

  expect(await mediaPickers[method](1)).toEqual(expected);
});

test.each(['camera_unavailable', 'permission', 'others'])(
  'error code %s rejects',
  async errorCode => {
    setPickerResponse({ errorCode });

    await expect(takePhoto()).rejects.toThrow(errorCode);
  },
);

test('an asset that the picker failed to copy rejects', async () => {
  setPickerResponse({ assets: [{ ...PHOTO, fileSize: 0 }] });

  await expect(pickPhotos(1)).rejects.toThrow('could not be read');
});

test('takePhoto reports a denied camera permission', async () => {
  CameraView.requestCameraPermission.mockResolvedValue('denied');

  expect(await takePhoto()).toBe('refused');
});
