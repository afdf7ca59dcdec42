import { startSignedInApp } from '../support/appStore';
import { serverForFile } from '../support/server';
import { waitUntil } from '../support/waitUntil';

// Imported after `appStore` has mocked React Native.
const { catalogueApi } = await import('../../src/store/api/catalogue');

const server = await serverForFile();

test('the makes are available offline although no screen asked for them online', async () => {
  const app = await startSignedInApp(server, server.member());
  await waitUntil(() => expect(app.getState().cachedMakes.entries).toHaveLength(1));
  app.setOnline(false);

  const restartedApp = await app.restart();
  const { items } = await restartedApp.dispatch(catalogueApi.endpoints.makes.initiate()).unwrap();
  expect(items).toHaveLength(server.catalogue.makes().length);
});
