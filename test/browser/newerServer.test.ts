import { followEndpoints } from '@sikka/contract/follows';
import { publishCar, publishPlate } from '../support/ads';
import { browserForFile } from '../support/browser';
import { newChat, say } from '../support/chat';
import { serverForFile } from '../support/server';

const PLAY_STORE_URL = 'https://play.example/sikka';
const server = await serverForFile({ env: { PLAY_STORE_URL } });
const { open, createPage } = await browserForFile(server);

afterEach(() => {
  server.settings.minAppVersion = '0.0.0';
});

/** Opens `path` as if the server had renamed the value `known` to `unknown` in its replies. */
async function openWithUnknownValue(path, user, known, unknown) {
  const app = await createPage({ user });
  await app.route(/\/api\/(?!media)/, async route => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll(`"${known}"`, `"${unknown}"`);
    await route.fulfill({ response, body });
  });
  await app.goto(path);
  return app;
}

test('an unknown fuel shows as not stated', async () => {
  const ad = await publishCar(server.member(), { fuel: 'diesel' });

  const app = await openWithUnknownValue(`/ad/${ad.id}`, undefined, 'diesel', 'hydrogen');

  await app
    .getByText(/^(Fuel\s*Not stated|Not stated\s*Fuel)$/)
    .first()
    .waitFor();
});

test('an unknown message asks for an update, and the earlier ones still show', async () => {
  const { buyer, seller, chat } = await newChat(server);
  await say(server, buyer, chat, 'Hello');
  await say(server, seller, chat, { kind: 'location', lat: 25.2, lng: 55.3 });

  const app = await openWithUnknownValue(`/chat/${chat.id}`, buyer, 'location', 'voiceNote');

  await app.sees('Update Sikka to see this message');
  await app.sees('Hello');
});

test('an unknown notification asks for an update', async () => {
  const [follower, seller] = [server.member(), server.member()];
  await follower.call(followEndpoints.add, { sellerId: seller.id });
  await publishPlate(seller);
  await server.jobs.runAll();

  const app = await openWithUnknownValue('/notifications', follower, 'follow', 'auction');

  await app.sees('Update Sikka to see this notification');
});

test('an app below the minimum version shows the update screen', async () => {
  server.settings.minAppVersion = '99.0.0';

  const app = await open();

  await app.sees('Update Sikka to continue');
  await app.control('Update Sikka').waitFor();
});

test('a message queued before a required update is sent after it', async () => {
  const { buyer, chat } = await newChat(server);
  const app = await open(`/chat/${chat.id}`, { user: buyer });
  await app.field('Message').fill('I can come at 5');
  await app.setOffline(true);
  await app.push('Send');
  server.settings.minAppVersion = '99.0.0';
  await app.setOffline(false);
  await app.sees('Update Sikka to continue');

  server.settings.minAppVersion = '0.0.0';
  await app.restart(`/chat/${chat.id}`);

  await app.control('Sent', 'img').waitFor();
});
