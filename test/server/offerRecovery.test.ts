import { adEndpoints } from '@sikka/contract/ads';
import { chatEndpoints } from '@sikka/contract/chat';
import { offerEndpoints } from '@sikka/contract/proposals';
import { shortLivedServerCommand } from '../support/builtServer';
import { startDeal } from '../support/deals';
import { startServerProcess } from '../support/process';
import { waitUntil } from '../support/waitUntil';

const KILL_COUNT = 5;

const server = await startServerProcess({ prepare: startDeal, command: shortLivedServerCommand });
afterAll(() => server.stop());

const { ad, chat } = server.prepared;
const seller = server.as(server.prepared.seller);
const buyer = server.as(server.prepared.buyer);
let acknowledgedCount = 0;
let offer;

/** Cycles through offer, accept and withdraw. A request without a reply is sent again. */
async function sendNextRequest() {
  const input = { id: chat.id, clientId: `offer-${acknowledgedCount}`, amountAed: 9000 };
  const requests = [
    () => seller.call(offerEndpoints.create, input),
    () => buyer.call(offerEndpoints.accept, offer),
    () => buyer.call(offerEndpoints.withdraw, offer),
  ];
  offer = await requests[acknowledgedCount % requests.length]();
  acknowledgedCount++;
}

async function sendUntilDisconnected() {
  for (;;) await sendNextRequest();
}

test('each action on an offer takes effect exactly once through SIGKILLs', async () => {
  for (let round = 1; round <= KILL_COUNT; round++) {
    const targetCount = acknowledgedCount + round;
    const disconnection = sendUntilDisconnected().catch(error => error);
    await waitUntil(() => expect(acknowledgedCount).toBeGreaterThanOrEqual(targetCount));
    await server.kill('SIGKILL');
    expect((await disconnection).name).toBe('TypeError');
    await server.start();

    const { offer: recovered } = await buyer.call(chatEndpoints.get, chat);
    const { reserved } = await buyer.call(adEndpoints.get, ad);
    expect(reserved).toBe(recovered.status === 'accepted');

    await sendNextRequest();
    const conversation = await buyer.call(chatEndpoints.get, chat);
    expect(conversation).toMatchObject({ offer, lastSeq: 1 + acknowledgedCount });
  }
}, 300_000);
