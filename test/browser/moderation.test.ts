import { adEndpoints } from '@sikka/contract/ads';
import { publishPlate } from '../support/ads';
import { browserForFile } from '../support/browser';
import { say, startChat } from '../support/chat';
import { serverForFile } from '../support/server';
import { leaveReview, newModerator } from '../support/trust';

const server = await serverForFile();
const { open } = await browserForFile(server);
const moderator = newModerator(server);

async function newSeller(plate) {
  const seller = server.member({ displayName: 'Dune Motors' });
  return { seller, ad: await publishPlate(seller, plate) };
}

async function sendReport(app, menuItem, reason) {
  await app.push(menuItem);
  await app.push(reason, 'radio');
  await app.field('Details (optional)').fill('Looks wrong to me');
  await app.push('Send report');
  await app.sees('Thank you. A moderator will look at it.');
}

test('a report is carried through hide and restore', async () => {
  const { seller, ad } = await newSeller({ number: '777', description: 'Money up front' });
  const buyers = await open(`/ad/${ad.id}`, { user: server.member() });
  await buyers.push('More');
  await sendReport(buyers, 'Report ad', 'Scam or fraud');
  await seller.call(adEndpoints.update, { id: ad.id, description: 'Pay at the transfer' });

  const desk = await open('/profile', { user: moderator });
  await desk.push('Moderation');
  await desk.push('Ad · Dubai A 777', 'link');
  for (const text of ['Looks wrong to me', 'Money up front', 'Pay at the transfer']) {
    await desk.sees(text);
  }
  await desk.push('Hide');
  await desk.push('Scam');
  await desk.push('Hide ad');
  await desk.sees('Hidden · Maryam Saleh');
  await buyers.restart();
  await buyers.sees('This ad is no longer available');

  await desk.push('Open the ad', 'link');
  await desk.sees('A moderator has hidden this ad');
  await desk.sees('We found signs of fraud.');
  await desk.push('Back');
  await desk.push('Back');
  await desk.sees('All clear');
  await desk.push('Actioned', 'tab');
  await desk.push('Ad · Dubai A 777', 'link');
  await desk.push('Restore');
  await desk.field('Reason').fill('Ownership shown');
  await desk.push('Restore ad');
  await desk.sees('Restored · Maryam Saleh');
  await buyers.restart();
  await buyers.sees('Pay at the transfer');
});

test('a seller reports a review from their profile, and its author from their chat', async () => {
  const { seller, ad } = await newSeller();
  const troll = server.member({ displayName: 'Troll' });
  const review = await leaveReview(server, troll, ad, 1);
  const chat = await startChat(server, troll, ad);
  await say(server, troll, chat, 'Pay me or the review stays');

  const app = await open('/profile', { user: seller });
  await app.push('My public profile');
  await app.push('Reviews 1', 'tab');
  await app.push('Review by Troll');
  await sendReport(app, 'Report review', 'False or misleading');
  await app.goto(`/chat/${chat.id}`);
  await app.push('More');
  await sendReport(app, 'Report user', 'Offensive or abusive');

  expect((await moderator.caseOf(review)).reasons).toEqual(['misleading']);
  expect((await moderator.caseOf(troll)).reports[0].messages).toContain(
    'Pay me or the review stays',
  );
});

test('a hidden user is warned, with no restart, that deleting bars their address', async () => {
  const user = server.member();
  const connected = new Promise(resolve =>
    server.live.onJoin(({ userId }) => userId === user.id && resolve()),
  );
  const app = await open('/settings/delete-account', { user });
  await connected;
  await moderator.hide(user);
  await app.sees(
    'Your account is suspended, so this e-mail address will not be able to sign up again.',
  );
});
