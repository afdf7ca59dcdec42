import { accountEndpoints } from '@sikka/contract/accounts';
import { adEndpoints } from '@sikka/contract/ads';
import { chatEndpoints, RETAINED_BLOCK_DAYS } from '@sikka/contract/chat';
import { offerEndpoints } from '@sikka/contract/proposals';
import { DAY } from '@sikka/contract/time';
import { publishPlate } from '../support/ads';
import { startChat, trySending } from '../support/chat';
import { addBuyer, makeOffer, startReservedDeal } from '../support/deals';
import { inboxOf } from '../support/inbox';
import { serverForFile } from '../support/server';
import { openSocket } from '../support/socket';
import { createAlias } from '../support/trust';

const server = await serverForFile();
let seller, ad, blockedUser;

beforeEach(async () => {
  [seller, blockedUser] = [server.member({ phone: '+971501234567' }), server.member()];
  ad = await publishPlate(seller, { showPhone: true });
});

const blockUser = () => seller.call(chatEndpoints.block, { userId: blockedUser.id });

describe('an alias of a blocked user', () => {
  let alias, chat;

  beforeEach(async () => {
    alias = createAlias(server, blockedUser);
    chat = await startChat(server, alias, ad);
  });

  test('cannot start a conversation', async () => {
    await blockUser();
    const { id: adId } = await publishPlate(seller);
    expect((await alias.refusal(chatEndpoints.start, { adId })).code).toBe('blocked');
  });

  test('cannot write in an existing conversation until the block is lifted', async () => {
    await blockUser();
    expect((await trySending(server, alias, chat, 'Hello')).code).toBe('blocked');
    await seller.call(chatEndpoints.unblock, { userId: blockedUser.id });
    expect((await trySending(server, alias, chat, 'Hello')).state).toBe('sent');
  });

  test('is told at once', async () => {
    const socket = await openSocket(server, alias);
    await blockUser();
    expect(await socket.next('conversation.changed')).toMatchObject({ conversationId: chat.id });
    expect((await alias.call(chatEndpoints.get, { id: chat.id })).blockedByPartner).toBe(true);
  });

  test('is not notified when a reservation ends', async () => {
    await blockUser();
    const other = await addBuyer(server, ad);
    const offer = await seller.call(
      offerEndpoints.accept,
      await makeOffer(other.buyer, other.chat),
    );
    await seller.call(offerEndpoints.withdraw, offer);
    expect(await inboxOf(server, alias)).toEqual([]);
  });

  test('is not revealed to the blocker', async () => {
    await makeOffer(alias, chat);
    const chatBeforeBlock = await seller.call(chatEndpoints.get, { id: chat.id });
    await blockUser();
    expect(await seller.call(chatEndpoints.get, { id: chat.id })).toEqual(chatBeforeBlock);
    expect((await seller.call(chatEndpoints.blocks)).items).toMatchObject([{ id: blockedUser.id }]);
    expect((await trySending(server, seller, chat, 'Hello')).state).toBe('sent');
  });
});

test('a seller whose alias the buyer has blocked can release the reservation', async () => {
  const deal = await startReservedDeal(server);
  const alias = createAlias(server, deal.seller);
  await startChat(server, deal.buyer, await publishPlate(alias));
  await deal.buyer.call(chatEndpoints.block, { userId: alias.id });
  await deal.seller.call(offerEndpoints.withdraw, deal.offer);
  expect((await server.guest.call(adEndpoints.get, { id: deal.ad.id })).reserved).toBe(false);
});

test('an alias of the blocker is not revealed to the blocked user', async () => {
  await blockUser();
  const { id: adId } = await publishPlate(createAlias(server, seller));
  expect((await blockedUser.call(chatEndpoints.start, { adId })).blockedByPartner).toBe(false);
});

describe('a blocked user who deletes the account and signs up again', () => {
  let newAccount;

  beforeEach(async () => {
    await blockUser();
    await blockedUser.call(accountEndpoints.remove);
    newAccount = createAlias(server, blockedUser);
  });

  test('cannot start a conversation', async () => {
    expect((await newAccount.refusal(chatEndpoints.start, { adId: ad.id })).code).toBe('blocked');
  });

  test('gets no phone number', async () => {
    expect((await newAccount.call(adEndpoints.get, { id: ad.id })).phone).toBeNull();
  });

  test('can start a conversation once the new account is blocked and unblocked', async () => {
    await startChat(server, seller, await publishPlate(newAccount));
    await seller.call(chatEndpoints.block, { userId: newAccount.id });
    await seller.call(chatEndpoints.unblock, { userId: newAccount.id });
    const chat = await newAccount.call(chatEndpoints.start, { adId: ad.id });
    expect(chat.blockedByPartner).toBe(false);
  });

  test('can start a conversation once the block has expired', async () => {
    server.travel(RETAINED_BLOCK_DAYS * DAY);
    await server.jobs.runAll();
    const chat = await newAccount.call(chatEndpoints.start, { adId: ad.id });
    expect(chat.blockedByPartner).toBe(false);
  });
});
