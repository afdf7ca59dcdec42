import { adEndpoints } from '@sikka/contract/ads';
import { favouriteEndpoints } from '@sikka/contract/favourites';
import { reviewEndpoints } from '@sikka/contract/reviews';
import { SECOND } from '@sikka/contract/time';
import { publishCar, publishPlate } from '../support/ads';
import { browserForFile } from '../support/browser';
import { startChat } from '../support/chat';
import { TIMERS } from '../support/pageTimers';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const { open } = await browserForFile(server);
const seller = server.member();
const car = await publishCar(seller);

test('going back shows the results as they are now', async () => {
  const app = await open('/results');
  const card = app.control('2019 Toyota Camry, AED 75,000', 'link');
  await card.waitFor();
  await seller.call(adEndpoints.update, { id: car.id, priceAed: 70_000 });
  await card.click();
  await app.control('Follow').waitFor();
  await publishCar(seller, { year: 2021 });
  await app.push('Back');
  await app.control('2019 Toyota Camry, AED 70,000', 'link').waitFor();
  await app.sees('2 cars');
});

test("returning to the Profile tab shows the user's new rating", async () => {
  const buyer = server.member();
  await startChat(server, buyer, car);
  const app = await open('/profile', { user: seller });
  await app.push('Catalogue', 'tab');
  await buyer.call(reviewEndpoints.create, { id: seller.id, stars: 4, text: '' });
  await app.push('Profile', 'tab');
  await app.control('Edit profile').getByText('4.0').waitFor();
});

test("My ads' totals change while the screen stays open", async () => {
  const owner = server.member();
  const { id } = await publishPlate(owner);
  const app = await open('/my-ads', { user: owner, timerDelays: { [TIMERS.poll]: 2 * SECOND } });
  await app.getByLabel('Favourites: 0').first().waitFor();
  await server.member().call(favouriteEndpoints.add, { adId: id });
  await app.getByLabel('Favourites: 1').first().waitFor();
});

test('signing out clears what was typed and chosen in the mounted tabs', async () => {
  const app = await open('/', { user: server.member() });
  await app.push('Plates', 'tab');
  await app.push('Catalogue', 'tab');
  await app.getByRole('textbox').fill('Patrol');
  await app.push('Profile', 'tab');
  await app.push('Settings');
  await app.push('Sign out');
  await app.sees('Sign out of Sikka?');
  await app.push('Sign out');
  await app.control('Sign in').waitFor();

  await app.push('Catalogue', 'tab');
  await app.expectValue('Search makes and models', '');
  await app.push('Home', 'tab');
  expect(await app.control('Cars', 'tab').getAttribute('aria-selected')).toBe('true');
});
