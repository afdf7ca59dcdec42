import { chatFrames } from '@sikka/contract/chat';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { firstOf } from '../../src/services/firstOf';
import { chatApi } from '../../src/store/api/chat';
import { selectThread } from '../../src/store/chats';
import { newChat } from '../support/chat';
import { waitUntil } from '../support/waitUntil';
import { startPhone, wires } from '../support/phone';
import { startServerProcess } from '../support/process';

const server = await startServerProcess({ prepare: newChat });
const sender = startPhone(server.url);
const reader = startPhone(server.url);

afterAll(async () => {
  sender.stop();
  reader.stop();
  await server.stop();
});

const MISHAPS = 55;
const reconnect = () => [sender, reader].forEach(phone => phone.socket.open());

test('1,000 messages cross 50 disconnects and 5 killed servers once each, in order', async () => {
  const { buyer, seller, chat } = server.prepared;
  const bodies = Array.from({ length: 1000 }, (_, index) => `Message ${index + 1}`);
  const sent = () => bodies.length - sender.outbox.items().length;
  const thread = () => selectThread(reader.store.getState(), chat.id);
  const heard = [];
  reader.socket.on(chatFrames.message, ({ message }) => heard.push(message.seq));

  await sender.signIn(buyer);
  await reader.signIn(seller);
  reader.store.dispatch(chatApi.endpoints.newestMessages.initiate({ id: chat.id }));
  reader.store.dispatch(chatApi.endpoints.conversation.initiate({ id: chat.id }));
  for (const body of bodies) await sender.outbox.add(chat.id, { kind: 'text', body });
  reconnect();

  for (let mishap = 1; mishap <= MISHAPS; mishap++) {
    await firstOf(settle => [sender.outbox.onChange(() => sent() >= mishap * 17 && settle())]);
    // Half strike while a message is on its way, and half once it is stored but unacknowledged.
    if (mishap % 2) await nextTurn();
    else
      await new Promise(stored =>
        wires.forEach(wire => {
          const receive = wire.onmessage;
          wire.onmessage = event =>
            event.data.includes('"message.state"') ? stored() : receive?.(event);
        }),
      );

    if (mishap % 11 === 0) {
      await server.kill('SIGKILL');
      // Its own reconnection could send the remaining messages before `start` resolves.
      sender.socket.close();
      await server.start();
    } else wires.forEach(wire => wire.terminate());
    // The app does this when the network returns. Now and then it is left to its back-off.
    if (mishap % 10 !== 0) reconnect();
  }

  await waitUntil(() => expect(sender.outbox.items()).toEqual([]));
  await waitUntil(() => expect(thread().at(-1).seq).toBe(1000));
  while (thread()[0].seq > 1) {
    const older = { id: chat.id, after: String(thread()[0].seq) };
    await reader.store.dispatch(chatApi.endpoints.olderMessages.initiate(older)).unwrap();
  }
  expect(thread().map(message => message.body)).toEqual(bodies);
  expect(heard).toEqual([...new Set(heard)].sort((a, b) => a - b));
  await waitUntil(() => expect(reader.store.getState().chats.unreadTotal).toBe(1000));
}, 300_000);
