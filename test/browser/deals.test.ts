import { chatEndpoints } from '@sikka/contract/chat';
import { offerEndpoints, viewingEndpoints } from '@sikka/contract/proposals';
import { publishCar } from '../support/ads';
import { browserForFile } from '../support/browser';
import { addBuyer, makeOffer, proposeViewing, startDeal } from '../support/deals';
import { serverForFile } from '../support/server';
import { waitUntil } from '../support/waitUntil';

const server = await serverForFile();
const { open } = await browserForFile(server);

test('an offer made on an ad leads, once accepted, to the handover checklist', async () => {
  const seller = server.member();
  const ad = await publishCar(seller, { hasLoan: true });
  const app = await open(`/ad/${ad.id}`, { user: server.member() });
  await app.push('Make an offer');
  await app.field('Your offer').fill('70k');
  await app.push('Send offer');
  await app.sees('Withdraw');

  const [{ offer }] = (await seller.call(chatEndpoints.list)).items;
  expect(offer.amountAed).toBe(70_000);
  await seller.call(offerEndpoints.accept, offer);
  await app.sees('Reserved');
  await app.push('Handover checklist');
  await app.sees('This car has a bank loan. Wait until the bank has released it.');
});

test('a counter-offer made offline is sent after a restart', async () => {
  const { seller, buyer, chat } = await startDeal(server);
  await makeOffer(buyer, chat);
  const app = await open(`/chat/${chat.id}`, { user: seller });
  await app.push('Counter');
  await app.setOffline(true);
  await app.field('Your offer').fill('9500');
  await app.push('Send offer');
  await app.stopsSeeing('Send offer');
  await app.restart();
  await app.setOffline(false);

  await app.sees('Replaced');
  expect(await buyer.call(chatEndpoints.get, chat)).toMatchObject({
    lastSeq: 3,
    offer: { amountAed: 9500 },
  });
});

test('a viewing moved to another time keeps its pin and can be added to a calendar', async () => {
  const { seller, buyer, chat } = await startDeal(server);
  const place = { lat: 25.2, lng: 55.27 };
  await proposeViewing(server, buyer, chat, { place });
  const app = await open(`/chat/${chat.id}`, { user: seller });
  await app.push('Another time');
  await app.getByRole('radio').nth(1).click();
  await app.push('6:30 PM', 'radio');
  await app.push('Propose this time');
  await app.sees('Replaced');

  const { viewing } = await buyer.call(chatEndpoints.get, chat);
  expect(viewing).toMatchObject({ place, startsAt: expect.stringContaining('T14:30:00') });
  await buyer.call(viewingEndpoints.accept, viewing);
  const [download] = await Promise.all([app.waitForEvent('download'), app.push('Add to calendar')]);
  expect(download.suggestedFilename()).toBe('sikka-viewing.ics');
});

test('a seller edits a saved reply and sends it to every unanswered buyer', async () => {
  const { seller, ad } = await startDeal(server);
  await addBuyer(server, ad);
  const app = await open('/chats', { user: seller });
  await app.push('Selling', 'tab');
  await app.push('Reply to all unanswered (2)');
  await app.push('Edit replies');
  await app.field('Reply 1').fill('Come after 5.');
  await app.push('Save');
  await app.push('Reply to all unanswered (2)');
  await app.push('Come after 5.');

  await waitUntil(async () => {
    const { items } = await seller.call(chatEndpoints.list);
    expect(items.map(({ lastMessage }) => lastMessage.body)).toEqual([
      'Come after 5.',
      'Come after 5.',
    ]);
  });
});

test('an archived chat leaves the list and is found by search', async () => {
  const { seller, ad } = await startDeal(server);
  await addBuyer(server, ad, { displayName: 'Dana' });
  const app = await open('/chats', { user: seller });
  await app.getByText('Dana').first().click();
  await app.push('More');
  await app.push('Archive');
  await app.stopsSeeing('Dana');
  await app.field('Search chats').fill('dana');
  await app.sees('Dana');
});
