import { adEndpoints } from '@sikka/contract/ads';
import { favouriteEndpoints } from '@sikka/contract/favourites';
import { followEndpoints } from '@sikka/contract/follows';
import { publishCar, publishPlate } from '../support/ads';
import { browserForFile } from '../support/browser';
import { startChat } from '../support/chat';
import { waitUntil } from '../support/waitUntil';
import { serverForFile } from '../support/server';
import { signInAs } from '../support/signIn';

const server = await serverForFile();
const { open } = await browserForFile(server);
const seller = server.member({ displayName: 'Dune Motors' });

const heartOn = (app, title) => app.control(`Favourite: ${title}`, 'checkbox');
const untilSaved = (user, ids) =>
  waitUntil(async () => expect(await user.call(favouriteEndpoints.ids)).toEqual({ ids }));

test('a deleted ad leaves search and favourites, and its chat says "Ad removed"', async () => {
  const buyer = server.member();
  const ad = await publishCar(seller, { makeName: 'Honda', modelName: 'Accord' });
  const chat = await startChat(server, buyer, ad);
  const app = await open('/', { user: buyer });
  await heartOn(app, '2019 Honda Accord').click();
  await untilSaved(buyer, [ad.id]);
  await app.push('Favourites');
  await app.sees('1 ad');
  await app.push('Back');

  const sellersApp = await open(`/ad/${ad.id}`, { user: seller });
  await sellersApp.push('More');
  await sellersApp.push('Delete');
  await sellersApp.control('Cancel').waitFor();
  await sellersApp.push('Delete');
  await waitUntil(() => expect(server.ads.find(ad.id)).toBeUndefined());

  await app.push('Favourites');
  await app.sees('No favourites yet');
  await app.goto(
    `/results?search=${JSON.stringify({ kind: 'car', filters: { makes: ['Honda'] } })}`,
  );
  await app.sees('No cars match');
  await app.goto(`/chat/${chat.id}`);
  await app.sees('Ad removed');
});

test('a heart answers before the server does, and quick taps end as the last one asked', async () => {
  const buyer = server.member();
  const ad = await publishPlate(seller, { number: '11' });
  const app = await open(`/ad/${ad.id}`, { user: buyer });
  const heart = heartOn(app, 'Dubai A 11');
  const held = [];
  await app.disableIdleWait();
  await app.route(`**/favourites/${ad.id}`, route => held.push(route));

  for (const expected of [true, false, true, false]) {
    await heart.click();
    await waitUntil(async () => expect(await heart.isChecked()).toBe(expected));
  }
  await waitUntil(() => held[0].continue());
  await waitUntil(() => expect(held).toHaveLength(2));
  expect(await heart.isChecked()).toBe(false);
  await held[1].continue();
  await untilSaved(buyer, []);
  expect(held.map(route => route.request().method())).toEqual(['PUT', 'DELETE']);
});

test('a refused heart is taken back, with the reason', async () => {
  const ad = await publishPlate(seller, { number: '22' });
  const app = await open(`/ad/${ad.id}`, { user: server.member() });
  await app.sees('Dune Motors');
  await seller.call(adEndpoints.remove, ad);
  await heartOn(app, 'Dubai A 22').click();
  await app.sees('This is no longer available.');
  expect(await heartOn(app, 'Dubai A 22').isChecked()).toBe(false);
});

test("a guest's heart is saved after sign-in, and a followed seller shows their ads", async () => {
  const buyer = server.member();
  const ad = await publishPlate(seller, { number: '33' });
  const app = await open(`/ad/${ad.id}`);
  await heartOn(app, 'Dubai A 33').click();
  await signInAs(app, server, buyer);
  await untilSaved(buyer, [ad.id]);
  await app.push('Follow');
  await app.sees('Following');
  await waitUntil(async () => expect((await buyer.call(followEndpoints.list)).total).toBe(1));

  await app.goto('/alerts');
  await app.push('Following', 'tab');
  expect(await heartOn(app, 'Dubai A 33').isChecked()).toBe(true);
  await app.push('Unfollow');
  await app.sees('Stop following Dune Motors?');
  await app.push('Unfollow');
  await app.sees('You follow nobody yet');
});

test('recently viewed ads outlast a restart, take new prices, and drop out when gone', async () => {
  const stays = await publishCar(seller, { makeName: 'Kia', modelName: 'Rio' });
  const goes = await publishCar(seller, { makeName: 'Ford', modelName: 'Focus' });
  const app = await open('/');
  for (const title of ['2019 Kia Rio', '2019 Ford Focus']) {
    await app.push(`${title}, AED 75,000`, 'link');
    await app.push('Back');
  }
  await app.waitUntilIdle();
  await seller.call(adEndpoints.update, { id: stays.id, priceAed: 70_000 });
  await seller.call(adEndpoints.sold, stays);
  await seller.call(adEndpoints.remove, goes);

  await app.restart();
  await app.sees('AED 70,000');
  await app.sees('Sold');
  await app.stopsSeeing('2019 Ford Focus');
});
