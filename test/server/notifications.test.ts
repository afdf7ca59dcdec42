import { accountEndpoints } from '@sikka/contract/accounts';
import { adEndpoints } from '@sikka/contract/ads';
import { favouriteEndpoints } from '@sikka/contract/favourites';
import { followEndpoints } from '@sikka/contract/follows';
import { notificationEndpoints as endpoints } from '@sikka/contract/notifications';
import { DAY, MINUTE } from '@sikka/contract/time';
import { aPlate, publishPlate } from '../support/ads';
import { newChat, say } from '../support/chat';
import { waitUntil } from '../support/waitUntil';
import { inboxOf } from '../support/inbox';
import { serverForFile } from '../support/server';
import { openSocket } from '../support/socket';

const server = await serverForFile();
const { ads, db, events } = server;
const inbox = user => inboxOf(server, user);
const unread = async user => (await user.call(endpoints.unread)).count;

async function following() {
  const [fan, seller] = [server.member(), server.member({ displayName: 'Dune Motors' })];
  await fan.call(followEndpoints.add, { sellerId: seller.id });
  return { fan, seller };
}

function laterInbox(user) {
  server.travel(MINUTE);
  return inbox(user);
}

test('a follower hears live of a new ad, and opening the ad reads the notification', async () => {
  const { fan, seller } = await following();
  const socket = await openSocket(server, fan);
  const { id } = await publishPlate(seller, { number: '777' });
  const { notification } = await socket.next('notification.new');
  expect(notification).toMatchObject({
    title: 'New from Dune Motors',
    body: 'Dubai A 777 · AED 9,000',
  });
  expect(await inbox(fan)).toEqual([notification]);

  await fan.call(adEndpoints.get, { id });
  await socket.next('notification.read');
  expect(await unread(fan)).toBe(0);
});

test('a follower is notified once of an ad that was paused before its broadcast ran', async () => {
  const { fan, seller } = await following();
  const { id } = ads.act(ads.act(ads.create(seller.id, aPlate()), 'publish'), 'pause');
  await server.jobs.runAll();
  await seller.call(adEndpoints.resume, { id });
  expect(await inbox(fan)).toMatchObject([{ kind: 'follow', adId: id }]);
});

test('only its reader can mark a notification as read', async () => {
  const { fan, seller } = await following();
  for (const number of ['1', '2', '3']) await publishPlate(seller, { number });
  const [{ id }] = await inbox(fan);
  await seller.call(endpoints.markRead, { id });
  expect(await unread(fan)).toBe(3);
  await fan.call(endpoints.markRead, { id });
  expect(await unread(fan)).toBe(2);
  await fan.call(endpoints.markRead);
  expect(await unread(fan)).toBe(0);
});

test('a hidden or deleted ad leaves the inbox and its counts', async () => {
  const { fan, seller } = await following();
  const [hidden, deleted] = [await publishPlate(seller), await publishPlate(seller)];
  expect(await inbox(fan)).toHaveLength(2);
  ads.act(ads.find(hidden.id), 'hide', 'Scam');
  await seller.call(adEndpoints.remove, deleted);
  expect(await fan.call(endpoints.list)).toMatchObject({ items: [], total: 0 });
  expect(await unread(fan)).toBe(0);

  ads.act(ads.find(hidden.id), 'restore');
  expect(await inbox(fan)).toMatchObject([{ adId: hidden.id }]);
});

test('a price drop reaches those who saved the ad and have not switched it off', async () => {
  const [seller, saver, quiet] = [server.member(), server.member(), server.member()];
  const { id } = await publishPlate(seller, { number: '55' });
  for (const user of [seller, saver, quiet]) await user.call(favouriteEndpoints.add, { adId: id });
  await quiet.call(endpoints.setSwitches, { priceDrops: false });
  await quiet.call(endpoints.setSwitches, { chats: false });
  db.transaction(() => events.emit('priceDropped', { ad: ads.find(id), fromAed: 10_500 }));

  expect(await inbox(saver)).toMatchObject([
    { title: 'Price dropped by AED 1,500', body: 'Dubai A 55 · AED 9,000', adId: id },
  ]);
  expect([await inbox(seller), await inbox(quiet)]).toEqual([[], []]);
});

test("an owner hears of a moderator's act with every switch off", async () => {
  const seller = server.member();
  const { id } = await publishPlate(seller, { number: '66' });
  const switches = Object.keys(await seller.call(endpoints.switches));
  await seller.call(endpoints.setSwitches, Object.fromEntries(switches.map(name => [name, false])));
  db.transaction(() => {
    ads.act(ads.find(id), 'hide', 'Not yours');
    const target = { targetType: 'ad', targetId: id, ownerId: seller.id };
    events.emit('moderated', { ...target, action: 'hide', reason: 'Not yours' });
  });
  expect(await inbox(seller)).toMatchObject([
    { title: 'A moderator hid your ad', body: 'Dubai A 66 · Not yours', adId: id },
  ]);
});

test('a chat has one entry, which moves to the top and goes when the chat is read', async () => {
  const { buyer, seller, chat } = await newChat(server);
  await seller.call(followEndpoints.add, { sellerId: buyer.id });
  await say(server, buyer, chat, 'Hello');
  expect(await laterInbox(seller)).toMatchObject([
    { title: 'Layla Haddad', body: 'Hello', link: `sikka://chat/${chat.id}` },
  ]);
  await publishPlate(buyer);
  await inbox(seller);
  await seller.call(endpoints.markRead);

  await say(server, buyer, chat, { kind: 'location', lat: 25.2, lng: 55.3 });
  expect(await laterInbox(seller)).toMatchObject([
    { body: 'Shared a location', read: false },
    { kind: 'follow', read: true },
  ]);
  expect(await inbox(buyer)).toEqual([]);

  const socket = await openSocket(server, seller);
  socket.send({ type: 'conversation.read', conversationId: chat.id, seq: 1 });
  await waitUntil(() =>
    expect(socket.unread).toContainEqual(expect.objectContaining({ total: 1 })),
  );
  expect(await inbox(seller)).toHaveLength(2);
  socket.send({ type: 'conversation.read', conversationId: chat.id, seq: 2 });
  await socket.next('notification.read');
  expect(await laterInbox(seller)).toMatchObject([{ kind: 'follow' }]);
});

test("nothing is left of a deleted user's name or words", async () => {
  const { buyer, seller, chat } = await newChat(server);
  await seller.call(followEndpoints.add, { sellerId: buyer.id });
  await publishPlate(buyer);
  await say(server, buyer, chat, 'Call me');
  expect(await laterInbox(seller)).toHaveLength(2);
  await say(server, buyer, chat, 'Goodbye');
  await buyer.call(accountEndpoints.remove);

  expect(await laterInbox(seller)).toEqual([]);
  expect(JSON.stringify(db.all('SELECT * FROM notifications'))).not.toContain(buyer.id);
});

test('an inbox keeps its newest 300, for 60 days', async () => {
  const { fan, seller } = await following();
  const published = db.transaction(() =>
    Array.from({ length: 305 }, () => ads.act(ads.create(seller.id, aPlate()), 'publish').id),
  );
  expect((await inbox(fan)).map(each => each.adId)).toEqual(published.slice(5).reverse());
  server.travel(59 * DAY);
  expect(await inbox(fan)).toHaveLength(300);
  server.travel(2 * DAY);
  expect(await inbox(fan)).toEqual([]);
});

test('a chat notification keeps a phone number in order inside Arabic text', async () => {
  const { buyer, seller, chat } = await newChat(server);
  await say(server, buyer, chat, 'رقمي 050 123 4567');

  expect(await laterInbox(seller)).toMatchObject([{ body: 'رقمي \u2066050 123 4567\u2069' }]);
});
