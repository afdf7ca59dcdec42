import { chatEndpoints } from '@sikka/contract/chat';
import { createSignInEntries } from '../../dev/chromium';
import { publishCar } from '../support/ads';
import { say, startChat } from '../support/chat';
import { loadBundle } from '../support/hermes/app';
import { serverForFile } from '../support/server';
import { waitUntil } from '../support/waitUntil';

const server = await serverForFile();
const seller = server.member();
const car = await publishCar(seller, { priceAed: 75_000, description: 'One careful owner' });

describe.each(['android', 'ios'])('the %s release bundle', platform => {
  let app;

  beforeEach(async () => {
    app = await loadBundle(`out/bundles/${platform}.js`, server.url);
  });

  afterEach(async () => {
    await app.waitUntilSettled().finally(app.close);
    expect(app.listErrors()).toEqual([]);
  });

  async function launchIntoChat() {
    const buyer = server.member();
    const chat = await startChat(server, buyer, car, 'When can I see it?');
    const signInEntries = createSignInEntries(server, buyer.id);
    await app.launch({ platform, signInEntries, initialUrl: `sikka://chat/${chat.id}` });
    await app.waitForText('When can I see it?');
    return chat;
  }

  test('renders ads on Home', async () => {
    await app.launch({ platform });
    await app.waitForText('75,000');
  });

  test('opens an ad from its link', async () => {
    await app.launch({ platform, initialUrl: `sikka://ad/${car.id}` });
    await app.waitForText('One careful owner');
  });

  test('renders a chat and a message that arrives in it', async () => {
    const chat = await launchIntoChat();
    await say(server, seller, chat, 'السيارة جاهزة للمعاينة');
    await app.waitForText('السيارة جاهزة للمعاينة');
  });

  test('sends a chat message', async () => {
    const chat = await launchIntoChat();
    await app.changeText('Message', 'Tomorrow at ten');
    await app.tapView('Send');
    await waitUntil(async () => {
      const { items } = await seller.call(chatEndpoints.messages, { id: chat.id });
      expect(items).toContainEqual(expect.objectContaining({ body: 'Tomorrow at ten' }));
    });
  });
});
