import { chatApi } from '../../src/store/api/chat';
import { publishPlate } from '../support/ads';
import { startSignedInApp } from '../support/appStore';
import { startChat } from '../support/chat';
import { subscribe, waitUntilIdle } from '../support/queries';
import { serverForFile } from '../support/server';

const server = await serverForFile();

test.each([
  ['message', 'newestMessages', (chats, id) => chats.threads[id][0]],
  ['conversation', 'conversation', (chats, id) => chats.conversations[id]],
])('an unchanged %s keeps its reference after a refetch', async (_name, endpointName, select) => {
  const buyer = server.member();
  const { id } = await startChat(server, buyer, await publishPlate(server.member()));
  const app = await startSignedInApp(server, buyer);
  await waitUntilIdle(app);

  async function fetchValue() {
    await subscribe(app, chatApi.endpoints[endpointName], { id });
    return select(app.getState().chats, id);
  }

  const firstValue = await fetchValue();
  expect(firstValue).toBeDefined();
  expect(await fetchValue()).toBe(firstValue);
});
