import { adEndpoints } from '@sikka/contract/ads';
import { publishCar } from '../support/ads';
import { browserForFile } from '../support/browser';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const { open } = await browserForFile(server);
const seller = server.member();

const hasSaved = (app, text) =>
  app.waitForFunction(
    sought => globalThis.localStorage['sikka.offlineCopies']?.includes(sought),
    text,
  );

test('results and ads already seen can be read after a restart with no network', async () => {
  const { id } = await publishCar(seller, { description: 'One careful owner.' });
  const app = await open('/');
  await app.push('2019 Toyota Camry, AED 75,000', 'link');
  await hasSaved(app, 'One careful owner.');

  await app.setOffline(true);
  await app.restart('/');
  await app.sees("You're offline");
  await app.push('2019 Toyota Camry, AED 75,000', 'link');
  await app.sees('One careful owner.');

  await seller.call(adEndpoints.update, { id, description: 'Now with new tyres.' });
  await app.setOffline(false);
  await app.sees('Now with new tyres.');
});
