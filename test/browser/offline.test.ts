import { adEndpoints } from '@sikka/contract/ads';
import { favouriteEndpoints } from '@sikka/contract/favourites';
import { PAGE_SIZE } from '@sikka/contract/limits';
import { publishCar, publishPlate } from '../support/ads';
import { browserForFile } from '../support/browser';
import { serverForFile } from '../support/server';
import { waitUntilPersisted } from '../support/storage';

const server = await serverForFile();
const { open } = await browserForFile(server);
const seller = server.member();

test('results and ads already seen can be read after a restart with no network', async () => {
  const { id } = await publishCar(seller, { description: 'One careful owner.' });
  const app = await open('/');
  await app.push('2019 Toyota Camry, AED 75,000', 'link');
  await waitUntilPersisted(app, 'cachedAds', 'One careful owner.');

  await app.setOffline(true);
  await app.restart('/');
  await app.sees("You're offline");
  await app.push('2019 Toyota Camry, AED 75,000', 'link');
  await app.sees('One careful owner.');

  await seller.call(adEndpoints.update, { id, description: 'Now with new tyres.' });
  await app.setOffline(false);
  await app.sees('Now with new tyres.');
});

async function openFavouritesAfterOfflineRestart(app) {
  await app.setOffline(true);
  await app.restart('/');
  await app.push('Favourites');
}

test('a new favourite is readable offline although Favourites was never opened', async () => {
  const { id } = await publishPlate(seller, { number: '404' });
  const app = await open(`/ad/${id}`, { user: server.member() });
  await app.push('Favourite: Dubai A 404', 'checkbox');
  await waitUntilPersisted(app, 'cachedFavourites', id);

  await openFavouritesAfterOfflineRestart(app);
  await app.sees('1 ad');
  await app.control('Dubai A 404, AED 9,000', 'link').waitFor();
});

test('every page of the favourites saved on another device is readable offline', async () => {
  const buyer = server.member();
  const ads = [];
  for (let index = 0; index <= PAGE_SIZE; index++) {
    ads.push(await publishPlate(seller, { number: String(500 + index) }));
    await buyer.call(favouriteEndpoints.add, { adId: ads[index].id });
  }
  const app = await open('/', { user: buyer });
  await waitUntilPersisted(app, 'cachedFavourites', ads[0].id);

  await openFavouritesAfterOfflineRestart(app);
  for (const ad of ads.toReversed()) {
    await app
      .control(`Dubai A ${ad.number}, AED 9,000`, 'link')
      .evaluate(card => card.scrollIntoView());
  }
  await app.control('Dubai A 500, AED 9,000', 'link').waitFor();
});
