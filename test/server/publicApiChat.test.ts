import {
  createListOfOne,
  createPublicClient,
  GUEST,
  ID,
  PLATE,
  TIMESTAMP,
} from '../support/publicApi';
import { serverForFile } from '../support/server';
import { openSocket } from '../support/socket';

const server = await serverForFile();
const { callApi, signUp, publishAd } = createPublicClient(server);

async function createChat() {
  const [seller, buyer] = [await signUp(), await signUp()];
  const ad = await publishAd(seller, PLATE);
  const conversation = await callApi(buyer, 'POST /conversations', { adId: ad.id });
  const buyerSocket = await openSocket(server, buyer);
  function sendMessage(content = { kind: 'text', body: 'Hello' }) {
    const envelope = { type: 'message.send', conversationId: conversation.id, clientId: 'c1' };
    buyerSocket.send({ ...envelope, ...content });
  }
  return { seller, buyer, ad, conversation, buyerSocket, sendMessage };
}

describe('chat', () => {
  test.each([
    { kind: 'text', body: 'Is it available?' },
    { kind: 'location', lat: 25.2, lng: 55.27 },
  ])('a $kind message is acknowledged, delivered and stored', async content => {
    const { seller, buyer, conversation, buyerSocket, sendMessage } = await createChat();
    const sellerSocket = await openSocket(server, seller);
    const conversationId = conversation.id;
    const expected = { ...content, conversationId, authorId: buyer.id, sentAt: TIMESTAMP };

    sendMessage(content);

    expect(await buyerSocket.next('message.state')).toMatchObject({
      clientId: 'c1',
      state: 'sent',
    });
    expect(await sellerSocket.next('message.new')).toMatchObject({ message: expected });
    expect(await sellerSocket.next('unread')).toMatchObject({ total: 1 });
    const messages = await callApi(seller, `GET /conversations/${conversationId}/messages`);
    expect(messages).toMatchObject(createListOfOne(expected));
  });

  test('a conversation has its ad and its members', async () => {
    const { seller, buyer, ad, conversation, buyerSocket, sendMessage } = await createChat();
    sendMessage();
    await buyerSocket.next('message.state');
    expect(await callApi(seller, 'GET /conversations')).toMatchObject(
      createListOfOne({
        id: conversation.id,
        externalChatId: conversation.id,
        adId: ad.id,
        adKind: 'plate',
        buyerId: buyer.id,
        sellerId: seller.id,
        lastMessageAt: TIMESTAMP,
      }),
    );
  });

  test('a blocked sender gets a refusal frame', async () => {
    const { seller, buyer, buyerSocket, sendMessage } = await createChat();
    await callApi(seller, `PUT /blocks/${buyer.id}`);
    sendMessage();
    const expected = { clientId: 'c1', code: 'blocked' };
    expect(await buyerSocket.next('message.refused')).toMatchObject(expected);
  });
});

describe('reviews and reports', () => {
  test("a review sets the seller's rating", async () => {
    const { seller, buyer, buyerSocket, sendMessage } = await createChat();
    sendMessage();
    await buyerSocket.next('message.state');
    const fields = { stars: 4, text: 'Honest seller' };

    const review = await callApi(buyer, `POST /sellers/${seller.id}/reviews`, fields);

    const expected = { ...fields, id: ID, authorId: buyer.id, sellerId: seller.id, hidden: false };
    expect(review).toMatchObject(expected);
    const profile = await callApi(GUEST, `GET /sellers/${seller.id}`);
    expect(profile).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
  });

  test('a new report is open', async () => {
    const [reporter, suspect] = [await signUp(), await signUp()];
    const fields = { targetType: 'user', targetId: suspect.id, reason: 'scam' };
    const expected = { ...fields, id: ID, reporterId: reporter.id, status: 'open' };
    expect(await callApi(reporter, 'POST /reports', fields)).toEqual(expected);
  });
});
