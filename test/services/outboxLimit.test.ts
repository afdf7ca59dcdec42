import { HOUR } from '@sikka/contract/time';
import { LimitRefusal } from '../../server/src/core/errors';
import { onEvent } from '../../server/src/core/events';
import { newChat } from '../support/chat';
import { startPhone } from '../support/phone';
import { serverForFile } from '../support/server';
import { waitUntil } from '../support/waitUntil';

const server = await serverForFile();
const phone = startPhone(server.url);
afterAll(() => phone.stop());

server.events.listen(
  onEvent('messageSent', () => {
    throw new LimitRefusal(HOUR, 'tooManyMessages', 'The quota is used up.');
  }),
);

test('a message that a rate limit refuses records when the limit ends', async () => {
  const { buyer, chat } = await newChat(server);
  await phone.signIn(buyer);
  await phone.outbox.add(chat.id, { kind: 'text', body: 'Hello' });
  phone.socket.open();
  await waitUntil(() =>
    expect(phone.outbox.items()).toMatchObject([{ failure: 'tooManyMessages' }]),
  );

  const [{ queuedAt, limitEndsAt }] = phone.outbox.items();
  expect(limitEndsAt).toBeGreaterThanOrEqual(queuedAt + HOUR);
  expect(limitEndsAt).toBeLessThanOrEqual(Date.now() + HOUR);
});
