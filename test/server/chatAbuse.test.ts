import { chatEndpoints } from '@sikka/contract/chat';
import { publishPlate } from '../support/ads';
import { newChat, say, startChat } from '../support/chat';
import { inboxOf } from '../support/inbox';
import { serverForFile } from '../support/server';
import { openSocket } from '../support/socket';
import { createAlias, newModerator } from '../support/trust';

// The default of 100, multiplied by RATE_LIMIT_FACTOR.
const NEW_CONVERSATION_LIMIT = 5;

const server = await serverForFile({ env: { RATE_LIMIT_FACTOR: '0.05' } });
const moderator = newModerator(server);

async function readChat(reader, { id }) {
  await server.jobs.runAll();
  return reader.call(chatEndpoints.get, { id });
}

describe('past the daily limit of new conversations', () => {
  const buyer = server.member();
  let lastChat;
  beforeAll(async () => {
    for (let count = 0; count < NEW_CONVERSATION_LIMIT; count++) {
      lastChat = await startChat(server, buyer, await publishPlate(server.member()));
    }
  });

  test('any account of the mailbox is refused, with the time to wait', async () => {
    const { id: adId } = await publishPlate(server.member());
    for (const account of [buyer, createAlias(server, buyer)]) {
      expect(await account.refusal(chatEndpoints.start, { adId })).toMatchObject({
        code: 'tooManyConversations',
        retryAfterSeconds: expect.closeTo(86_400, -2),
      });
    }
  });

  test('an existing conversation still works', async () => {
    expect((await startChat(server, buyer, { id: lastChat.adId })).id).toBe(lastChat.id);
  });
});

test('a sender’s messages count as unread only while they are not hidden', async () => {
  const { buyer, seller, chat } = await newChat(server);
  await say(server, buyer, chat, 'Cheap loans');
  await moderator.hide(buyer);
  expect(await readChat(seller, chat)).toMatchObject({ partnerHidden: true, unreadCount: 0 });
  await moderator.restore(buyer);
  expect(await readChat(seller, chat)).toMatchObject({ partnerHidden: false, unreadCount: 1 });
});

test('unopened spam leaves no notification once its sender is hidden', async () => {
  const { buyer, seller, chat } = await newChat(server);
  await say(server, buyer, chat, 'Cheap loans');
  server.travel(5000);
  expect(await inboxOf(server, seller)).toHaveLength(1);
  await moderator.hide(buyer);
  expect(await inboxOf(server, seller)).toEqual([]);
});

test('a buyer with two chats is warned once that the seller is hidden', async () => {
  const { buyer, seller, ad } = await newChat(server);
  await startChat(server, buyer, ad);
  const latestChat = await startChat(server, buyer, await publishPlate(seller));
  await moderator.hide(seller);
  expect(await inboxOf(server, buyer)).toMatchObject([
    { title: 'We suspended Dune Motors', link: `sikka://chat/${latestChat.id}` },
  ]);
});

test('a blocked sender is told at once', async () => {
  const { buyer, seller, chat } = await newChat(server);
  const socket = await openSocket(server, buyer);
  await seller.call(chatEndpoints.block, { userId: buyer.id });
  expect(await socket.next('conversation.changed')).toMatchObject({ conversationId: chat.id });
  expect(await readChat(buyer, chat)).toMatchObject({ blocked: false, blockedByPartner: true });
});

test('only the recipient gets a caution’s detail', async () => {
  const { buyer, seller, chat } = await newChat(server);
  await say(server, buyer, chat, 'I will add 2,000 extra. Pass it to my shipping agent.');
  expect((await readChat(seller, chat)).lastMessage.cautionDetail).toBe('overpayment');
  expect((await readChat(buyer, chat)).lastMessage.cautionDetail).toBeUndefined();
});
