import { accountEndpoints } from '@sikka/contract/accounts';
import { adEndpoints } from '@sikka/contract/ads';
import { chatEndpoints } from '@sikka/contract/chat';
import { mediaEndpoints } from '@sikka/contract/media';
import { HOUR } from '@sikka/contract/time';
import { publishPlate, uploadPhoto } from '../support/ads';
import { newChat, say, startChat, trySending } from '../support/chat';
import { serverForFile } from '../support/server';
import { openSocket } from '../support/socket';
import { newModerator } from '../support/trust';

const server = await serverForFile();
const { start, list, get, messages, attachments, block, unblock, blocks } = chatEndpoints;

const messagesOf = async (user, { id }) => (await user.call(messages, { id })).items.reverse();
const aPhoto = async user => ({ kind: 'photo', ...(await uploadPhoto(user, 'chat')) });
const PIN = { kind: 'location', lat: 25.2, lng: 55.27 };

describe('starting a conversation', () => {
  test('an ad and a buyer have one, which the seller sees from its first message', async () => {
    const { buyer, seller, ad, chat } = await newChat(server);
    expect((await buyer.call(start, { adId: ad.id })).id).toBe(chat.id);
    expect(await seller.call(list)).toMatchObject({ items: [], total: 0 });
    expect(await seller.refusal(get, chat)).toMatchObject({ status: 404 });

    await say(server, buyer, chat, 'Hello');
    expect((await seller.call(list)).items).toMatchObject([
      {
        ad: { id: ad.id },
        partner: { id: buyer.id },
        lastMessage: { body: 'Hello' },
        unreadCount: 1,
      },
    ]);
    expect(await seller.refusal(start, { adId: ad.id })).toMatchObject({ code: 'chatWithSelf' });
  });

  test.each(['pause', 'sold'])(
    'after "%s", old chats go on and no new one starts',
    async action => {
      const { buyer, seller, ad, chat } = await newChat(server);
      await say(server, buyer, chat, 'Hello');
      await seller.call(adEndpoints[action], ad);
      expect((await buyer.call(start, { adId: ad.id })).id).toBe(chat.id);
      await say(server, buyer, chat, 'Has it gone?');
      expect(await server.member().refusal(start, { adId: ad.id })).toMatchObject({
        code: 'adClosed',
      });
    },
  );
});

test.each([
  ['deleted', ad => server.ads.remove(ad)],
  ['hidden', ad => server.ads.act(ad, 'hide', 'scam')],
])('a %s ad leaves its chat open, with nothing of the ad in it', async (_, takeAway) => {
  const { buyer, ad, chat } = await newChat(server);
  const socket = await openSocket(server, buyer);
  takeAway(server.ads.find(ad.id));
  expect(await socket.next('conversation.changed')).toMatchObject({ conversationId: chat.id });
  await say(server, buyer, chat, 'Where did it go?');
  expect((await buyer.call(list)).items).toMatchObject([{ id: chat.id, ad: null }]);
  expect(await server.member().refusal(start, { adId: ad.id })).toMatchObject({ status: 404 });
});

test('chats as buyer and as seller page as one list, the last written to first', async () => {
  const trader = server.member();
  const ad = await publishPlate(trader);
  const ids = [];
  for (let round = 0; round < 11; round++) {
    const other = server.member();
    ids.unshift((await startChat(server, other, ad)).id);
    ids.unshift((await trader.call(start, { adId: (await publishPlate(other)).id })).id);
  }
  await say(server, trader, { id: ids.at(-1) }, 'Yes');
  ids.unshift(ids.pop());

  const first = await trader.call(list);
  const second = await trader.call(list, { after: first.nextCursor });
  expect([...first.items, ...second.items].map(each => each.id)).toEqual(ids);
  expect(second).toMatchObject({ total: 22, nextCursor: null });
});

describe('attachments', () => {
  test('a stranger can read neither a conversation nor its files', async () => {
    const { buyer, seller, chat } = await newChat(server);
    const photo = await aPhoto(buyer);
    await say(server, buyer, chat, photo);
    const [{ media }] = await messagesOf(seller, chat);
    expect((await fetch(media.url)).status).toBe(200);

    for (const stranger of [server.member(), server.member({ role: 'moderator' })]) {
      for (const endpoint of [get, messages, attachments]) {
        const refusal = await stranger.refusal(endpoint, { id: chat.id, seqs: [1] });
        expect(refusal.status).toBe(404);
      }
      expect((await stranger.fetch('GET', `/media/${photo.mediaKey}`)).status).toBe(404);
      expect(await trySending(server, stranger, chat, 'Hi')).toMatchObject({ code: 'notFound' });
    }
    expect((await server.guest.refusal(messages, chat)).status).toBe(401);
  });

  test("an upload serves only its owner's message, in one conversation", async () => {
    const { buyer, seller, chat } = await newChat(server);
    const used = await aPhoto(buyer);
    await say(server, buyer, await startChat(server, buyer, await publishPlate(seller)), used);
    for (const { mediaKey } of [used, await aPhoto(seller), await uploadPhoto(buyer, 'ad')]) {
      const answer = await trySending(server, buyer, chat, { kind: 'photo', mediaKey });
      expect(answer.code).toBe('unknownUpload');
    }
  });

  test('an address expires, and a member gets a new one that downloads the file', async () => {
    const { buyer, seller, chat } = await newChat(server);
    const file = { name: 'record.html', bytes: '<script>alert(1)</script>' };
    await say(
      server,
      buyer,
      chat,
      await buyer.call(mediaEndpoints.upload, { purpose: 'chat', file }),
    );
    const [{ media }] = await messagesOf(seller, chat);
    server.travel(2 * HOUR);
    expect((await fetch(media.url)).status).toBe(404);

    const { items } = await seller.call(attachments, { id: chat.id, seqs: [1] });
    const download = await fetch(items[0].media.url);
    expect(await download.text()).toBe(file.bytes);
    expect(download.headers.get('content-disposition')).toMatch(/^attachment/);
    expect(download.headers.get('x-content-type-options')).toBe('nosniff');
  });
});

test('a block covers the person in all chats until it is lifted', async () => {
  const { buyer, seller, chat } = await newChat(server);
  const another = await startChat(server, buyer, await publishPlate(seller));
  await seller.call(block, { userId: buyer.id });
  await seller.call(block, { userId: buyer.id });

  for (const each of [chat, another]) {
    const answer = await trySending(server, buyer, each, 'Hello?');
    expect(answer).toMatchObject({ type: 'message.refused', code: 'blocked' });
  }
  const adId = (await publishPlate(seller)).id;
  expect((await buyer.refusal(start, { adId })).code).toBe('blocked');
  expect((await trySending(server, seller, another, 'Go away')).code).toBe('blockedByYou');
  expect(await seller.call(blocks)).toMatchObject({ items: [{ id: buyer.id }], total: 1 });
  expect(await seller.call(get, another)).toMatchObject({ blocked: true, lastSeq: 1 });
  expect((await seller.refusal(block, { userId: seller.id })).code).toBe('blockSelf');
  expect((await seller.refusal(block, { userId: 'nobody' })).status).toBe(404);

  await seller.call(unblock, { userId: buyer.id });
  await say(server, buyer, chat, 'Thank you');
});

describe('a hidden user', () => {
  const moderator = newModerator(server);

  test('receives no message until they are restored', async () => {
    const { buyer, seller, chat } = await newChat(server);
    await moderator.hide(seller);
    expect((await trySending(server, buyer, chat, PIN)).code).toBe('partnerHidden');
    await moderator.restore(seller);
    expect((await trySending(server, buyer, chat, PIN)).state).toBe('sent');
  });

  test('can be blocked by a chat partner', async () => {
    const { buyer, seller } = await newChat(server);
    await moderator.hide(seller);
    await buyer.call(block, { userId: seller.id });
    expect((await buyer.call(blocks)).items).toMatchObject([{ id: seller.id }]);
  });

  test("does not leak through a stranger's block list", async () => {
    const user = server.member();
    await moderator.hide(user);
    expect((await server.member().refusal(block, { userId: user.id })).status).toBe(404);
  });
});

test("a partner's new name is announced on the socket", async () => {
  const { buyer, seller, chat } = await newChat(server);
  const socket = await openSocket(server, buyer);
  await seller.call(accountEndpoints.update, { displayName: 'Oasis Motors' });
  expect(await socket.next('conversation.changed')).toMatchObject({ conversationId: chat.id });
});

test('a deleted account leaves only its text, and the conversation goes with the second', async () => {
  const { buyer, seller, chat } = await newChat(server);
  for (const content of ['Hello', await aPhoto(buyer), PIN])
    await say(server, buyer, chat, content);
  await say(server, seller, chat, PIN);
  const [, { media }] = await messagesOf(seller, chat);

  await buyer.call(accountEndpoints.remove);
  expect(await seller.call(get, chat)).toMatchObject({ partner: null, buyerId: null });
  expect(await messagesOf(seller, chat)).toMatchObject([
    { authorId: null, body: 'Hello' },
    { authorId: null, media: null, mediaKey: null },
    { authorId: null, lat: null, lng: null },
    { authorId: seller.id, ...PIN },
  ]);
  expect((await fetch(media.url)).status).toBe(404);
  expect((await trySending(server, seller, chat, 'Hello?')).code).toBe('partnerGone');

  await seller.call(accountEndpoints.remove);
  expect(server.db.all('SELECT * FROM conversations WHERE id = ?', chat.id)).toEqual([]);
  expect(server.db.all('SELECT * FROM messages WHERE conversationId = ?', chat.id)).toEqual([]);
});

test('only the recipient of a suspect message is cautioned', async () => {
  const { buyer, seller, chat } = await newChat(server);
  await say(server, buyer, chat, "I'll bring a manager's cheque tonight");
  expect(await messagesOf(seller, chat)).toMatchObject([{ caution: 'cheque' }]);
  expect(await messagesOf(buyer, chat)).toMatchObject([{ caution: null }]);
});

test('`adId` lists only the caller’s conversations about that ad', async () => {
  const { buyer, seller, ad, chat } = await newChat(server);
  await startChat(server, buyer, await publishPlate(seller));
  await startChat(server, server.member(), ad);

  expect(await buyer.call(list, { adId: ad.id })).toMatchObject({
    items: [{ id: chat.id }],
    total: 1,
  });
});
