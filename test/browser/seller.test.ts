import { publishPlate } from '../support/ads';
import { browserForFile } from '../support/browser';
import { startChat } from '../support/chat';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const { open } = await browserForFile(server);

const adOfNewSeller = () => publishPlate(server.member({ displayName: 'Dune Motors' }));

test('a user with no conversation with a seller gets no "Write review"', async () => {
  const ad = await adOfNewSeller();
  const app = await open(`/ad/${ad.id}`, { user: server.member() });
  await app.push('Dune Motors', 'link');
  await app.push('Reviews 0', 'tab');
  await app.sees('No reviews yet');
  expect(await app.control('Follow').count()).toBe(1);
  expect(await app.control('Write review').count()).toBe(0);
});

test('a buyer who has chatted writes, edits and deletes a review', async () => {
  const ad = await adOfNewSeller();
  const buyer = server.member({ displayName: 'Layla' });
  const chat = await startChat(server, buyer, ad);
  const app = await open(`/chat/${chat.id}`, { user: buyer });
  await app.push('More');
  await app.push('View profile');
  await app.push('Write review');
  await app.push('Post review');
  await app.sees('Choose from 1 to 5 stars.');
  await app.push('4 out of 5 stars', 'radio');
  await app.field('Your review (optional)').fill('Honest and quick');
  await app.push('Post review');
  await app.sees('4.0');
  await app.sees('Honest and quick');

  await app.push('Edit review');
  await app.push('5 out of 5 stars', 'radio');
  await app.push('Save');
  await app.sees('5.0');

  await app.push('Review by Layla');
  await app.push('Delete');
  await app.sees('Delete your review?');
  await app.push('Delete');
  await app.sees('No reviews yet');
});
