import { accountEndpoints } from '@sikka/contract/accounts';
import { chatEndpoints } from '@sikka/contract/chat';
import { photoFile } from '../support/ads';
import { browserForFile } from '../support/browser';
import { newChat, say } from '../support/chat';
import { waitUntil } from '../support/waitUntil';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const { open } = await browserForFile(server);

/** The buyer's phone, in a chat that has begun. */
async function openChat() {
  const { buyer, seller, chat } = await newChat(server);
  await say(server, buyer, chat, 'Hello');
  const app = await open(`/chat/${chat.id}`, { user: buyer });
  await app.sees('Hello');
  const stored = async () => (await seller.call(chatEndpoints.messages, chat)).items.reverse();
  return { buyer, seller, chat, app, stored };
}

async function write(app, body) {
  await app.field('Message').fill(body);
  await app.push('Send');
}

test('a message written offline shows a clock, then turns to sent', async () => {
  const { app, stored } = await openChat();
  await app.setOffline(true);
  await app.sees("You're offline");
  await write(app, 'I can come at 5');
  await app.control('Waiting to send', 'img').waitFor();
  expect(await stored()).toHaveLength(1);

  await app.setOffline(false);
  await app.control('Waiting to send', 'img').waitFor({ state: 'detached' });
  expect(await app.getByRole('img', { name: 'Sent', exact: true }).count()).toBe(2);
  expect(await stored()).toMatchObject([{ body: 'Hello' }, { body: 'I can come at 5' }]);
});

test('the chat, its queued photo and its draft survive a restart with no connection', async () => {
  const { app, stored } = await openChat();
  await app.setOffline(true);
  await app.push('Attach');
  await app.pick('Photos', [await photoFile()]);
  await app.control('Waiting to send', 'img').waitFor();
  await write(app, 'My trade-in');
  await app.field('Message').fill('Half a thought');

  await app.restart();
  await app.sees('Hello');
  await app.sees('My trade-in');
  await app.expectValue('Message', 'Half a thought');

  await app.setOffline(false);
  await waitUntil(async () =>
    expect(await stored()).toMatchObject([{}, { kind: 'photo' }, { body: 'My trade-in' }]),
  );
});

test('a chat catches up on what it missed, and scrolls back through its history', async () => {
  const { app, seller, chat } = await openChat();
  await app.setOffline(true);
  for (let offer = 1; offer <= 45; offer++) await say(server, seller, chat, `Offer ${offer}`);
  await app.setOffline(false);
  await app.getByText('Offer 45').hover();

  await waitUntil(async () => {
    await app.mouse.wheel(0, -600);
    await app.waitUntilIdle();
    expect(await app.getByText('Hello').count()).toBe(1);
  });
  await app.push('Go to the latest message');
  await app.control('Go to the latest message').waitFor({ state: 'detached' });
});

test('a message queued before a block is refused, and can be retried once the block is lifted in Settings', async () => {
  const { app, seller, chat } = await openChat();
  const sellerApp = await open(`/chat/${chat.id}`, { user: seller });
  await app.setOffline(true);
  await write(app, 'Are you there?');
  await sellerApp.push('More');
  await sellerApp.push('Block');
  await sellerApp.sees('Block Layla Haddad?');
  await sellerApp.push('Block');
  await sellerApp.sees('You blocked this person.');

  await app.setOffline(false);
  await app.sees('Not sent · This person is not taking messages from you.');

  await sellerApp.goto('/settings');
  await sellerApp.push('Blocked people');
  await sellerApp.push('Unblock');
  await sellerApp.sees('Nobody is blocked');
  await app.push('Retry');
  await sellerApp.push('Go to Chats');
  await sellerApp.sees('Are you there?');
});

test('signing out warns of unsent messages, then wipes them', async () => {
  const { app } = await openChat();
  await app.setOffline(true);
  await write(app, 'Never sent');
  await app.push('Back');
  await app.push('Profile', 'tab');
  await app.push('Settings');
  await app.push('Sign out');
  await app.sees('A message has not been sent yet. Signing out deletes it.');
  await app.push('Sign out');
  await app.waitForFunction(
    () => !/Never sent|Hello/.test(JSON.stringify(globalThis.localStorage)),
  );
});

test('a deleted account leaves its text under "Deleted user", without its pin', async () => {
  const { app, seller, chat } = await openChat();
  await say(server, seller, chat, 'Come here');
  await say(server, seller, chat, { kind: 'location', lat: 25.2, lng: 55.3 });
  await app.sees('Shared location');
  await seller.call(accountEndpoints.remove);
  await app.sees('Deleted user');
  await app.stopsSeeing('Shared location');
  await app.sees('Come here');
  await app.field('Message').waitFor({ state: 'detached' });
});

test('a message that arrives off screen stays unread until the reader scrolls to it', async () => {
  const { app, buyer, seller, chat } = await openChat();
  const waitForUnreadCount = unreadCount =>
    waitUntil(async () =>
      expect(await buyer.call(chatEndpoints.get, chat)).toMatchObject({ unreadCount }),
    );
  await say(server, seller, chat, 'Service record\n'.repeat(80));
  await waitForUnreadCount(0);
  await app.sees(/^Service record/);
  await app.waitUntilIdle();
  await app.mouse.move(200, 400);
  await app.mouse.wheel(0, -900);
  await app.control('Go to the latest message').waitFor();

  await say(server, seller, chat, 'Are you coming?');
  await app.sees('Are you coming?');
  await app.sees('1');
  await waitForUnreadCount(1);

  await app.push('Go to the latest message');
  await waitForUnreadCount(0);
});
