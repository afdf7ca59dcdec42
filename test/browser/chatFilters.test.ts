import { chatEndpoints } from '@sikka/contract/chat';
import { publishPlate } from '../support/ads';
import { browserForFile } from '../support/browser';
import { say, startChat } from '../support/chat';
import { serverForFile } from '../support/server';
import { waitUntil } from '../support/waitUntil';

const server = await serverForFile();
const { open } = await browserForFile(server);

const user = server.member();
const [silentSeller, replyingSeller, buyer] = ['Amal', 'Badr', 'Dana'].map(displayName =>
  server.member({ displayName }),
);
await startChat(server, user, await publishPlate(silentSeller));
const answeredChat = await startChat(server, user, await publishPlate(replyingSeller));
await say(server, replyingSeller, answeredChat, 'Yes.');
await startChat(server, buyer, await publishPlate(user));

describe.each([
  { filter: 'all', tab: 'All', expectedNames: ['Dana', 'Badr', 'Amal'] },
  { filter: 'buying', tab: 'Buying', expectedNames: ['Badr', 'Amal'] },
  { filter: 'selling', tab: 'Selling', expectedNames: ['Dana'] },
  { filter: 'unread', tab: 'Unread', expectedNames: ['Dana', 'Badr'] },
])('the $filter filter', ({ filter, tab, expectedNames }) => {
  test('is applied by the server', async () => {
    const { items, total } = await user.call(chatEndpoints.list, { filter });
    expect(items.map(({ partner }) => partner.displayName)).toEqual(expectedNames);
    expect(total).toBe(expectedNames.length);
  });

  test('is applied by its tab', async () => {
    const app = await open('/chats', { user });
    await app.push(tab, 'tab');
    await waitUntil(async () => {
      expect(await app.getByText(/^(Amal|Badr|Dana)$/).allTextContents()).toEqual(expectedNames);
    });
  });
});
