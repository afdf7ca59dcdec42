import { adEndpoints } from '@sikka/contract/ads';
import { compareApi } from '../../src/store/api/compare';
import { publishPlate } from '../support/ads';
import { startApp } from '../support/appStore';
import { delayReply, subscribe } from '../support/queries';
import { serverForFile } from '../support/server';
import { waitUntil } from '../support/waitUntil';

const server = await serverForFile();
const { comparedAds } = compareApi.endpoints;

test('a slow comparison shows its cached ads until the server’s arrive', async () => {
  const { id } = await publishPlate(server.member());
  const firstRun = await startApp(server);
  await subscribe(firstRun, comparedAds, [id]);
  const app = await firstRun.restart();
  const delayed = delayReply(app, adEndpoints.get);
  const request = subscribe(app, comparedAds, [id]);

  await waitUntil(() =>
    expect(comparedAds.select([id])(app.getState())).toMatchObject({
      status: 'pending',
      data: { [id]: { id, trim: null } },
    }),
  );
  delayed.release();
  await request;
});
