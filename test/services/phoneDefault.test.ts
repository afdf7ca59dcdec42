import { startSignedInApp } from '../support/appStore';
import { serverForFile } from '../support/server';

const { saveAd } = await import('../../src/store/adEditActions');
const { adEdits } = await import('../../src/store/adEdits');

const server = await serverForFile();

test.each([
  [{}, true],
  [{ showPhone: false }, false],
])('with the default on, a new ad changed by %j has showPhone %s', async (changes, expected) => {
  const app = await startSignedInApp(server, server.member({ phone: '+971501234567' }));
  const key = 'new-plate';
  app.dispatch(adEdits.opened({ key, kind: 'plate', defaults: { showPhone: true } }));
  app.dispatch(adEdits.fieldsChanged({ key, values: { priceAed: 9000, ...changes } }));
  expect((await app.dispatch(saveAd(key))).showPhone).toBe(expected);
});
