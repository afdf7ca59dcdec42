import { chatEndpoints } from '@sikka/contract/chat';
import { closeCodes } from '@sikka/contract/live';
import { DAY } from '@sikka/contract/time';
import { range } from 'd3-array';
import { newChat, say, trySending } from '../support/chat';
import { serverForFile } from '../support/server';
import { openSocket } from '../support/socket';
import { createAlias } from '../support/trust';

/** 12,000 bytes, so 5 MB hold 427 of them. */
const LONGEST_TEXT = '€'.repeat(4000);

// The clock stands still, so that a slow machine cannot reach the next window.
let time = Date.now();
const server = await serverForFile({ now: () => time });

async function exhaustDailyQuota() {
  const { buyer, seller, chat } = await newChat(server);
  const socket = await openSocket(server, buyer);
  for (const index of range(430)) {
    const content = { conversationId: chat.id, kind: 'text', body: LONGEST_TEXT };
    socket.send({ type: 'message.send', clientId: `${index}`, ...content });
  }
  return { buyer, seller, chat, refusal: await socket.next('message.refused') };
}

test("the frame rate is shared by all of a user's sockets", async () => {
  const user = server.member();
  const sockets = [await openSocket(server, user), await openSocket(server, user)];
  for (const socket of sockets) range(800).forEach(() => socket.send({ type: 'ping' }));
  expect(await Promise.race(sockets.map(socket => socket.closed))).toBe(closeCodes.tooManyFrames);
});

describe('after 5 MB of messages in a day', () => {
  let buyer, seller, chat, refusal;

  beforeAll(async () => {
    ({ buyer, seller, chat, refusal } = await exhaustDailyQuota());
  });

  test('the next message is refused with the time to wait', () => {
    expect(refusal).toMatchObject({
      clientId: '427',
      code: 'tooManyMessages',
      retryAfterSeconds: 86_400,
    });
  });

  test('an alias of the mailbox is refused too', async () => {
    const alias = createAlias(server, buyer);
    const aliasChat = await alias.call(chatEndpoints.start, { adId: chat.adId });
    expect((await trySending(server, alias, aliasChat, LONGEST_TEXT)).code).toBe('tooManyMessages');
  });

  test('a new socket is refused too', async () => {
    expect((await trySending(server, buyer, chat, LONGEST_TEXT)).code).toBe('tooManyMessages');
  });

  test('the other member can still write', async () => {
    expect((await trySending(server, seller, chat, LONGEST_TEXT)).state).toBe('sent');
  });

  test('the sender can write again the next day', async () => {
    time += DAY;
    const answer = await trySending(server, server.signIn(buyer.email), chat, LONGEST_TEXT);
    expect(answer.state).toBe('sent');
  });
});

test("each partial receipt leaves the partner's later messages unread", async () => {
  const { buyer, seller, chat } = await newChat(server);
  for (const author of [buyer, seller, buyer, buyer]) await say(server, author, chat, 'Hello');
  const socket = await openSocket(server, seller);
  const unreadCounts = [];
  for (const seq of [1, 2, 4]) {
    socket.send({ type: 'conversation.read', conversationId: chat.id, seq });
    await socket.next('unread');
    unreadCounts.push((await seller.call(chatEndpoints.get, { id: chat.id })).unreadCount);
  }
  expect(unreadCounts).toEqual([2, 2, 0]);
});
