import { chatEndpoints, chatFrames } from '@sikka/contract/chat';
import { HOUR } from '@sikka/contract/time';
import fc from 'fast-check';
import { pino } from 'pino';
import { onEvent } from '../../server/src/core/events';
import { joinMessages } from '../../src/store/chatMerging';
import { newChat, say } from '../support/chat';
import { waitUntil } from '../support/waitUntil';
import { startPhone, wires } from '../support/phone';
import { serverForFile } from '../support/server';

const server = await serverForFile({ log: pino({ level: 'silent' }) });
const phones = [];
let onStore;
server.events.listen(onEvent('messageSent', event => onStore?.(event)));

afterEach(() => {
  onStore = undefined;
  phones.splice(0).forEach(phone => phone.stop());
});

async function phoneOf(user, disk) {
  const phone = startPhone(server.url, disk);
  phones.push(phone);
  await phone.signIn(user);
  return phone;
}

const text = body => ({ kind: 'text', body });
const FILE = { kind: 'file', file: { kind: 'file', name: 'offer.txt', contents: 'AED 8,000' } };
const emptied = phone => waitUntil(() => expect(phone.outbox.items()).toEqual([]));
const stored = async (user, { id }) =>
  (await user.call(chatEndpoints.messages, { id })).items.reverse();

/** A buyer who has written these while offline. */
async function queued(...contents) {
  const { buyer, seller, chat } = await newChat(server);
  const phone = await phoneOf(buyer);
  for (const content of contents) await phone.outbox.add(chat.id, content);
  return { buyer, seller, chat, phone };
}

test('queued messages and files outlive a restart and an expired token, and go in order', async () => {
  const { buyer, chat, phone } = await queued(text('First'), FILE, {
    kind: 'location',
    lat: 25,
    lng: 55,
  });
  const restarted = await phoneOf(buyer, new Map(phone.disk));
  server.travel(HOUR);
  restarted.socket.open();

  await emptied(restarted);
  expect(await stored(buyer, chat)).toMatchObject([
    { body: 'First' },
    { media: { fileName: 'offer.txt' } },
    { lat: 25 },
  ]);
  expect(restarted.discarded).toEqual(['offer.txt']);
});

test('a message fails after 3 retries, lets the next one by, and can be retried', async () => {
  const { buyer, chat, phone } = await queued(text('Unlucky'), text('Next'));
  let refusalCount = 0;
  phone.socket.on(chatFrames.refused, () => refusalCount++);
  onStore = ({ body }) => {
    if (body === 'Unlucky') throw new Error('Storing the message failed');
  };
  phone.socket.open();
  await waitUntil(() => expect(phone.outbox.items()).toMatchObject([{ failure: 'serverError' }]));
  expect(refusalCount).toBe(4);

  onStore = undefined;
  await phone.outbox.retry(phone.outbox.items()[0]);
  await emptied(phone);
  expect(await stored(buyer, chat)).toMatchObject([{ body: 'Next' }, { body: 'Unlucky' }]);
});

test('attempts that a dropped connection ends do not count as retries', async () => {
  const { buyer, chat, phone } = await queued(text('Hello'));
  let connectionCount = 0;
  server.live.onJoin(() => connectionCount++);
  onStore = () => {
    if (connectionCount > 5) return;
    wires.forEach(wire => wire.terminate());
    throw new Error('Lost on the way');
  };
  phone.socket.open();
  await emptied(phone);
  expect([connectionCount, await stored(buyer, chat)]).toMatchObject([6, [{ body: 'Hello' }]]);
});

test('a refusal is not retried', async () => {
  const { buyer, seller, phone } = await queued(text('Hello'));
  await seller.call(chatEndpoints.block, { userId: buyer.id });
  const refusals = [];
  phone.socket.on(chatFrames.refused, refusal => refusals.push(refusal.code));
  phone.socket.open();
  await waitUntil(() => expect(phone.outbox.items()).toMatchObject([{ failure: 'blocked' }]));
  expect(refusals).toEqual(['blocked']);
});

describe('signing out', () => {
  test('by choice wipes unsent messages and their files', async () => {
    const { phone } = await queued(text('Private'), FILE);
    phone.signOut({ forced: false });
    await waitUntil(() => expect(phone.discarded).toEqual(['offer.txt']));
    expect([...phone.disk.values()].join()).not.toContain('Private');
  });

  test('by force keeps them until the same user returns', async () => {
    const { buyer, chat, phone } = await queued(text('Kept'));
    phone.signOut({ forced: true });
    const restarted = await phoneOf(server.signIn(buyer.email), new Map(phone.disk));
    restarted.socket.open();
    await waitUntil(async () =>
      expect(await stored(buyer, chat)).toMatchObject([{ body: 'Kept' }]),
    );
  });

  test("by force never sends them in the next user's name", async () => {
    const { buyer, seller, chat, phone } = await queued(text('Kept'));
    await say(server, buyer, chat, 'Hello');
    phone.signOut({ forced: true });
    await phone.signIn(seller);
    await phone.outbox.add(chat.id, text('Welcome'));
    phone.socket.open();
    await emptied(phone);
    expect(await stored(buyer, chat)).toMatchObject([{ body: 'Hello' }, { body: 'Welcome' }]);
  });
});

test('whatever order pages and frames come in, a thread has no gap and no double', () => {
  const batches = fc.array(fc.array(fc.integer({ min: 1, max: 30 }), { minLength: 1 }), {
    minLength: 1,
  });
  const property = fc.property(batches, arrivals => {
    const thread = arrivals.reduce(
      (known, seqs) =>
        joinMessages(
          known,
          seqs.map(seq => ({ seq })),
        ),
      [],
    );
    const newest = Math.max(...arrivals.flat());
    expect(thread.at(-1).seq).toBe(newest);
    expect(thread.map(({ seq }) => seq)).toEqual(thread.map((_, index) => thread[0].seq + index));
  });
  fc.assert(property, { seed: 4 });
});
