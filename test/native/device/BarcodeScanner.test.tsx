import { nativeModules } from '../../support/native/nativeModules';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';
import { BarcodeScanner } from '../../../src/device/native/BarcodeScanner';

const { requestCameraPermission } = nativeModules.CameraView;
const BACK_CAMERA = { id: '0', position: 'back', physicalDevices: ['wide-angle-camera'] };

const setCameras = cameras => DeviceEventEmitter.emit('CameraDevicesChanged', cameras);
const getCameraView = () => screen.UNSAFE_getByType('CameraView');

async function renderScanner() {
  const handlers = { onRead: jest.fn(), onUnavailable: jest.fn() };
  await renderAsync(<BarcodeScanner {...handlers} />);
  return handlers;
}

beforeEach(() => {
  AppState.currentState = 'active';
  setCameras([BACK_CAMERA]);
  requestCameraPermission.mockResolvedValue('granted');
});

test('each code that has a value is read', async () => {
  const { onRead } = await renderScanner();
  const codes = [{ type: 'code-39', value: '1HGCM82633A004352' }, { type: 'qr' }];

  fireEvent(getCameraView(), 'codeScanned', { nativeEvent: { codes } });

  expect(onRead.mock.calls).toEqual([['1HGCM82633A004352']]);
});

test('a denied permission is reported', async () => {
  requestCameraPermission.mockResolvedValue('denied');

  const { onUnavailable } = await renderScanner();

  expect(onUnavailable.mock.calls).toEqual([['refused']]);
});

test('a phone without a back camera is reported', async () => {
  setCameras([]);

  const { onUnavailable } = await renderScanner();

  expect(onUnavailable.mock.calls).toEqual([['noCamera']]);
});

test('a runtime error is reported', async () => {
  const { onUnavailable } = await renderScanner();

  fireEvent(getCameraView(), 'error', { nativeEvent: { code: 'device/camera-already-in-use' } });

  expect(onUnavailable.mock.calls).toEqual([['noCamera']]);
});

test('the camera stops in the background', async () => {
  await renderScanner();
  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;

  AppState.currentState = 'background';
  act(onAppStateChange);

  expect(getCameraView().props.isActive).toBe(false);
});
