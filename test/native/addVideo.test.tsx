import { screen, waitFor } from '@testing-library/react-native';
import { createTestDevice } from '../support/device';
import { fixture, openApp, pressControl, setUpNativeTests } from '../support/native/app';

setUpNativeTests();

const VIDEO = { kind: 'video', uri: 'data:,', name: 'car.mov', bytes: 1, durationS: 30 };

async function addVideo(video, shrink) {
  const files = { ...createTestDevice().files, pickVideo: async () => video, shrink };
  await openApp(`sell/car/${fixture.draft.id}`, { user: 'seller', parts: { files } });
  await pressControl('Photos');
  await pressControl('Add a video');
}

test('compression shows its progress', async () => {
  await addVideo(VIDEO, (_file, onProgress) => new Promise(() => onProgress(0.4)));

  expect(await screen.findByText('Compressing 40%')).toBeOnTheScreen();
});

test('a failed compression can be retried', async () => {
  const shrink = jest.fn().mockRejectedValue(new Error('Compression Failed'));
  await addVideo(VIDEO, shrink);
  await screen.findByText(/could not be compressed/);

  await pressControl('Retry');

  await waitFor(() => expect(shrink).toHaveBeenCalledTimes(2));
});

test('a video over the duration limit is not added', async () => {
  await addVideo({ ...VIDEO, durationS: 61 });

  await screen.findByText('A video can be 60 seconds at most.');

  expect(screen.getByLabelText('Add a video')).toBeOnTheScreen();
});
