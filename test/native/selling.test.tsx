import { screen, waitFor } from '@testing-library/react-native';
import { i18n } from '../../src/i18n';
import { createTestDevice } from '../support/device';
import {
  describeInEachLanguage,
  fixture,
  openApp,
  pressControl,
  setUpNativeTests,
  t,
  waitForText,
} from '../support/native/app';
import { listNativeDefects } from '../support/native/defects';

setUpNativeTests();

const STOCK_CSV = Buffer.from('Make,Model,Year,Price\nNissan,Patrol,2022,215000\n');
const EXPECTED_TITLES = { en: '2022 Nissan Patrol', ar: 'نيسان باترول 2022' };

const pickDocument = async () => ({
  kind: 'file',
  name: 'stock.csv',
  mimeType: 'text/csv',
  bytes: STOCK_CSV.length,
  uri: `data:text/csv;base64,${STOCK_CSV.toString('base64')}`,
});

describe('adding a video', () => {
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
});

describeInEachLanguage(() => {
  test('the preview of a car draft renders', async () => {
    await openApp(`sell/car/${fixture.draft.id}`, { user: 'seller' });

    await waitForText(fixture.draft.vin);
    expect(listNativeDefects()).toEqual([]);
  });

  test.each(['vin', 'specs', 'photos', 'price'])('the %s step of a car renders', async step => {
    await openApp(`sell/car/${fixture.draft.id}`, { user: 'seller' });

    await pressControl(t(`sell.steps.${step}`));

    await waitForText(t(`sell.questions.${step}`));
    expect(listNativeDefects()).toEqual([]);
  });

  test.each(['plate', 'price'])('the %s step of a published plate renders', async step => {
    await openApp(`sell/plate/${fixture.plate.id}`, { user: 'seller' });

    await pressControl(t(`sell.steps.${step}`));

    await waitForText(t(`sell.questions.${step}`));
    expect(listNativeDefects()).toEqual([]);
  });

  test('the preview of a stock file renders', async () => {
    const files = { ...createTestDevice().files, pickDocument };
    await openApp('stock/import', { user: 'seller', parts: { files } });

    await pressControl(t('stock.chooseFile'));

    await waitForText(EXPECTED_TITLES[i18n.language]);
    expect(listNativeDefects()).toEqual([]);
  });
});
