import { startApp, startSignedInApp } from '../support/appStore';
import { serverForFile } from '../support/server';
import { waitUntil } from '../support/waitUntil';

// Imported after `appStore` has mocked React Native.
const { catalogueApi } = await import('../../src/store/api/catalogue');

const STORAGE_KEY = 'sikka.cachedMakes';
const ANDROID_ROW_LIMIT_BYTES = 2_000_000;

const server = await serverForFile();

async function startWithCachedMakes() {
  const app = await startSignedInApp(server, server.member());
  await waitUntil(() => expect(app.getState().cachedMakes.entries).toHaveLength(1));
  return app;
}

test('the makes are available offline although no screen asked for them online', async () => {
  const app = await startWithCachedMakes();
  app.setOnline(false);

  const restartedApp = await app.restart();
  const { items } = await restartedApp.dispatch(catalogueApi.endpoints.makes.initiate()).unwrap();
  expect(items).toHaveLength(server.catalogue.makes().length);
});

test('the cached makes fit in one storage row on Android', async () => {
  const { disk } = await (await startWithCachedMakes()).restart();
  expect(Buffer.byteLength(disk.get(STORAGE_KEY))).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
});

test('start-up does not write the cached makes back to storage', async () => {
  const disk = new Map((await (await startWithCachedMakes()).restart()).disk);
  const app = await startApp(server, { disk });
  disk.delete(STORAGE_KEY);
  app.setOnline(false);

  await app.restart();
  expect(disk.has(STORAGE_KEY)).toBe(false);
});
