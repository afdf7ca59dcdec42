import { chatEndpoints } from '@sikka/contract/chat';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { publishPlate } from './ads';
import { openSocket } from './socket';

/**
 * Sends text, or any other content, over a socket of its own.
 * Gives the answer: a `message.state` or a `message.refused` frame.
 */
export async function trySending(server, author, conversation, content) {
  const socket = await openSocket(server, author);
  const frame = {
    type: 'message.send',
    conversationId: conversation.id,
    clientId: randomUUID(),
    ...(typeof content === 'string' ? { kind: 'text', body: content } : content),
  };
  socket.send(frame);
  const answer = await socket.takeFrame(({ clientId }) => clientId === frame.clientId);
  socket.socket.close();
  await socket.closed;
  return answer;
}

/** The same, for a message that must be accepted. */
export async function say(server, author, conversation, content) {
  const answer = await trySending(server, author, conversation, content);
  assert.equal(answer.state, 'sent', JSON.stringify(answer));
  return answer;
}

/** A conversation about an ad, holding the buyer's first message. */
export async function startChat(server, buyer, ad, text = 'Is it still available?') {
  const conversation = await buyer.call(chatEndpoints.start, { adId: ad.id });
  await say(server, buyer, conversation, text);
  return conversation;
}

/** Two new members, and their conversation about a plate, with no message yet. */
export async function newChat(server) {
  const buyer = server.member({ displayName: 'Layla Haddad' });
  const seller = server.member({ displayName: 'Dune Motors' });
  const ad = await publishPlate(seller);
  return { buyer, seller, ad, chat: await buyer.call(chatEndpoints.start, { adId: ad.id }) };
}
