import { accountEndpoints } from '@sikka/contract/accounts';
import { chatEndpoints } from '@sikka/contract/chat';
import { HOUR } from '@sikka/contract/time';
import { pino } from 'pino';
import { onEvent } from '../../server/src/core/events';
import { newChat, say, trySending } from '../support/chat';
import { waitUntil } from '../support/waitUntil';
import { serverForFile } from '../support/server';
import { openSocket } from '../support/socket';

const server = await serverForFile({ log: pino({ level: 'silent' }) });

const textFrame = (chat, clientId, body = clientId) => ({
  type: 'message.send',
  conversationId: chat.id,
  clientId,
  kind: 'text',
  body,
});
const bodiesIn = ({ id }) =>
  server.db.column('SELECT body FROM messages WHERE conversationId = ? ORDER BY seq', id);

describe('delivery', () => {
  test('every device of both members hears a message, and its reading', async () => {
    const { buyer, seller, chat } = await newChat(server);
    const sockets = await Promise.all(
      [buyer, buyer, seller, seller].map(user => openSocket(server, user)),
    );
    const [phone, tablet, sellerPhone, sellerTablet] = sockets;

    phone.send(textFrame(chat, 'a', 'Hello'));
    expect(await phone.next('message.state')).toMatchObject({ clientId: 'a', state: 'sent' });
    for (const socket of sockets) {
      expect((await socket.next('message.new')).message).toMatchObject({ body: 'Hello', seq: 1 });
    }
    expect(await sellerTablet.next('unread')).toMatchObject({ total: 1 });
    expect((await openSocket(server, seller)).unreadAtStart).toBe(1);

    sellerPhone.send({ type: 'conversation.read', conversationId: chat.id, seq: 99 });
    expect(await sellerTablet.next('unread')).toMatchObject({
      total: 0,
      conversation: { readSeq: 1 },
    });
    expect(await tablet.next('conversation.seen')).toMatchObject({
      conversationId: chat.id,
      seq: 1,
    });
  });

  test('only the recipient’s frame of a suspect message has a caution', async () => {
    const { buyer, seller, chat } = await newChat(server);
    const [sender, reader] = [await openSocket(server, buyer), await openSocket(server, seller)];
    sender.send(textFrame(chat, 'suspect', 'Can I pay by cheque?'));

    expect((await reader.next('message.new')).message.caution).toBe('cheque');
    expect((await sender.next('message.new')).message.caution).toBeNull();
  });

  test('a resend is acknowledged and stored once, even after a block', async () => {
    const { buyer, seller, chat } = await newChat(server);
    await say(server, buyer, chat, textFrame(chat, 'once'));
    await seller.call(chatEndpoints.block, { userId: buyer.id });
    expect(await say(server, buyer, chat, textFrame(chat, 'once'))).toMatchObject({ seq: 1 });
    expect(await seller.call(chatEndpoints.get, chat)).toMatchObject({
      lastSeq: 1,
      unreadCount: 1,
    });
  });

  test('a message that fails undoes only itself, and nobody hears of it', async () => {
    const { buyer, seller, chat } = await newChat(server);
    const [sender, reader] = [await openSocket(server, buyer), await openSocket(server, seller)];
    const handledBodies = [];
    server.events.listen(
      onEvent('messageSent', ({ body }) => {
        handledBodies.push(body);
        if (body === 'faulty') throw new Error('A listener failed');
      }),
    );
    ['first', 'faulty', 'last'].forEach(body => sender.send(textFrame(chat, body)));

    expect(await sender.next('message.refused')).toMatchObject({ clientId: 'faulty' });
    expect((await reader.next('message.new')).message).toMatchObject({ body: 'first', seq: 1 });
    expect((await reader.next('message.new')).message).toMatchObject({ body: 'last', seq: 2 });
    expect(bodiesIn(chat)).toEqual(['first', 'last']);
    expect(handledBodies).toEqual(['first', 'faulty', 'last']);
  });

  test('on a full disk, exactly the acknowledged messages are stored', async () => {
    const { buyer, chat } = await newChat(server);
    const socket = await openSocket(server, buyer);
    const { connection } = server.db;
    connection.pragma(`max_page_count = ${connection.pragma('page_count', { simple: true }) + 5}`);
    for (let index = 0; index < 200; index++)
      socket.send(textFrame(chat, `${index}`, `${index}`.padEnd(4000, '.')));
    const answers = () => socket.unread.filter(frame => frame.clientId);
    await waitUntil(() => expect(answers()).toHaveLength(200));
    connection.pragma('max_page_count = 1000000');

    expect(answers().map(answer => answer.code)).toContain('diskFull');
    const acknowledged = answers()
      .filter(answer => answer.state)
      .map(answer => answer.clientId);
    expect(bodiesIn(chat).map(body => body.replaceAll('.', ''))).toEqual(acknowledged);
  });

  test('history pages back by cursor and by number', async () => {
    const { buyer, chat } = await newChat(server);
    const socket = await openSocket(server, buyer);
    for (let seq = 1; seq <= 45; seq++) socket.send(textFrame(chat, `${seq}`));
    await waitUntil(() => expect(bodiesIn(chat)).toHaveLength(45));

    const page = query => buyer.call(chatEndpoints.messages, { id: chat.id, ...query });
    const second = await page({ after: (await page()).nextCursor });
    expect(second).toEqual(await page({ page: 2 }));
    expect([second.items[0].body, second.items.at(-1).body, second.total]).toEqual(['25', '6', 45]);
    expect(await page({ page: 4 })).toMatchObject({ items: [], nextCursor: null });
  });

  test('an account hidden while its socket is open can no longer send', async () => {
    const { buyer, chat } = await newChat(server);
    const socket = await openSocket(server, buyer);
    server.db.run("UPDATE users SET hiddenReason = 'scam' WHERE id = ?", buyer.id);
    socket.send(textFrame(chat, 'a'));
    expect(await socket.next('message.refused')).toMatchObject({ code: 'accountHidden' });
    const unfinished = server.signIn('unfinished@example.com');
    expect((await trySending(server, unfinished, chat, 'Hi')).code).toBe('profileIncomplete');
  });
});

describe('guards', () => {
  test.each([
    ['blank text', { kind: 'text', body: ' \n' }, 'body'],
    ['text over 4,000 characters', { kind: 'text', body: 'x'.repeat(4001) }, 'body'],
    ['a pin off the globe', { kind: 'location', lat: 91, lng: 0 }, 'lat'],
    ['a photo with no upload', { kind: 'photo' }, 'mediaKey'],
    ['an unknown kind', { kind: 'voice' }, 'kind'],
  ])('%s is refused by name', async (_, content, field) => {
    const { buyer, chat } = await newChat(server);
    const { code, fields } = await trySending(server, buyer, chat, content);
    expect([code, Object.keys(fields)]).toEqual(['invalid', [field]]);
  });

  test('the longest text fits in a frame, and a larger frame closes the socket', async () => {
    const { buyer, chat } = await newChat(server);
    await say(server, buyer, chat, '車'.repeat(4000));
    const socket = await openSocket(server, buyer);
    socket.send(textFrame(chat, 'a', 'x'.repeat(40_000)));
    expect(await socket.closed).toBe(1009);
  });

  test('what is not a known frame gets an error, and the socket lives on', async () => {
    const socket = await openSocket(server, server.member());
    for (const text of ['{', 'null', '[]', '{"type":"constructor"}']) {
      socket.socket.send(text);
      expect(await socket.next('error')).toMatchObject({ code: 'unknownFrame' });
    }
  });

  test('a flood of frames closes the socket', async () => {
    const socket = await openSocket(server, server.member());
    for (let count = 0; count < 4000; count++) socket.send({ type: 'ping' });
    expect(await socket.closed).toBe(4429);
  });

  test("a user's 33rd socket closes their oldest", async () => {
    const user = server.member();
    const oldest = await openSocket(server, user);
    await Promise.all(Array.from({ length: 32 }, () => openSocket(server, user)));
    expect(await oldest.closed).toBe(4409);
  });

  test('a socket is closed unless its first frame is a good token, sent promptly', async () => {
    const { buyer, chat } = await newChat(server);
    const silent = await openSocket(server);
    const expired = buyer.accessToken;
    server.travel(HOUR);
    const auth = accessToken => ({ type: 'auth', accessToken });
    for (const frame of [textFrame(chat, 'a'), auth('guess'), auth(expired)]) {
      const socket = await openSocket(server);
      socket.send(frame);
      expect([await socket.closed, socket.unread]).toEqual([4401, []]);
    }
    expect(await silent.closed).toBe(4401);
  });

  test('signing out closes that sign-in’s socket and no other', async () => {
    const user = server.member();
    const [leaving, staying] = [
      await openSocket(server, user),
      await openSocket(server, server.signIn(user.email)),
    ];
    await user.call(accountEndpoints.logout, { refreshToken: user.refreshToken });
    expect(await leaving.closed).toBe(4401);
    staying.send({ type: 'ping' });
    await staying.next('pong');
  });
});
