import { accountEndpoints } from '@sikka/contract/accounts';
import { moderationEndpoints } from '@sikka/contract/moderation';
import { reportEndpoints } from '@sikka/contract/reports';
import { reviewEndpoints } from '@sikka/contract/reviews';
import { translationEndpoints } from '@sikka/contract/translation';
import { publishPlate } from '../support/ads';
import { say, startChat } from '../support/chat';
import { inboxOf } from '../support/inbox';
import { serverForFile } from '../support/server';
import { newModerator } from '../support/trust';

const translator = {
  languages: () => ['en', 'ar'],
  translate: async ({ text }, language) => ({ text: `${language}: ${text}` }),
};
const server = await serverForFile({ translator });
const moderator = newModerator(server);

let seller, buyer, chat, review;
beforeEach(async () => {
  seller = server.member();
  buyer = server.member({ displayName: 'Layla Haddad' });
  chat = await startChat(server, buyer, await publishPlate(seller));
  review = await buyer.call(reviewEndpoints.create, { id: seller.id, stars: 2, text: 'Came late' });
});

const saveReply = async (text = 'Sorry for the wait') =>
  (await seller.call(reviewEndpoints.saveReply, { id: review.id, text })).reply;
const fetchReview = async (reader = server.guest) =>
  (await reader.call(reviewEndpoints.list, { id: seller.id })).items[0];
const getTarget = reply => ({ targetType: 'reply', targetId: reply.id });
const moderateReply = (verdict, reply) =>
  moderator.call(moderationEndpoints[verdict], { ...getTarget(reply), reason: 'Abusive' });
const listNotifications = async expectedKind =>
  (await inboxOf(server, seller)).filter(({ kind }) => kind === expectedKind);

test('the seller is notified of a new review, but not of an edit', async () => {
  await buyer.call(reviewEndpoints.update, { id: review.id, stars: 3 });
  expect(await listNotifications('review')).toMatchObject([
    { title: 'New review from Layla Haddad', link: `sikka://seller/${seller.id}?tab=reviews` },
  ]);
});

test('the notification disappears with its review', async () => {
  await buyer.call(reviewEndpoints.remove, review);
  expect(await listNotifications('review')).toEqual([]);
});

test('a review says that the chat is unanswered until the seller writes', async () => {
  expect((await fetchReview()).chatUnanswered).toBe(true);
  await say(server, seller, chat, 'Yes, it is');
  expect((await fetchReview()).chatUnanswered).toBe(false);
});

test('a second reply replaces the first', async () => {
  const { id } = await saveReply();
  await saveReply('We apologise');
  expect((await fetchReview()).reply).toMatchObject({ id, text: 'We apologise', edited: true });
});

test('a repeated request does not mark the reply as edited', async () => {
  await saveReply();
  expect((await saveReply()).edited).toBe(false);
});

test('an empty reply is rejected', async () => {
  const { fields } = await seller.refusal(reviewEndpoints.saveReply, { id: review.id, text: ' ' });
  expect(fields).toEqual({ text: 'required' });
});

test('the seller can delete the reply', async () => {
  await saveReply();
  await seller.call(reviewEndpoints.removeReply, review);
  expect((await fetchReview()).reply).toBeNull();
});

test('a report of a reply opens a case with a copy of it', async () => {
  const target = getTarget(await saveReply('Liar'));
  await buyer.call(reportEndpoints.create, { ...target, reason: 'offensive' });
  expect(await moderator.call(moderationEndpoints.get, target)).toMatchObject({
    status: 'open',
    owner: { id: seller.id },
    reports: [{ copy: { text: 'Liar' } }],
  });
});

test('only the seller sees a hidden reply, with the reason', async () => {
  await moderateReply('hide', await saveReply());
  expect(await fetchReview(buyer)).toMatchObject({ hidden: false, reply: null });
  expect((await fetchReview(seller)).reply.hiddenReason).toBe('Abusive');
  expect(await listNotifications('moderation')).toMatchObject([
    { title: 'A moderator hid your reply' },
  ]);
});

test('a hidden reply stays hidden when it is deleted and written again', async () => {
  await moderateReply('hide', await saveReply());
  await seller.call(reviewEndpoints.removeReply, review);
  await saveReply('Another insult');
  expect((await fetchReview()).reply).toBeNull();
});

test('a restored reply is public again', async () => {
  const reply = await saveReply();
  await moderateReply('hide', reply);
  await moderateReply('restore', reply);
  expect((await fetchReview()).reply).toEqual(reply);
});

test.each([
  ['review', 'ar: Came late'],
  ['reply', 'ar: Sorry for the wait'],
])('a guest can translate a %s', async (source, expectedText) => {
  await saveReply();
  const { text } = await server.guest.call(translationEndpoints[source], {
    id: review.id,
    language: 'ar',
  });
  expect(text).toBe(expectedText);
});

test('a hidden reply cannot be translated', async () => {
  await moderateReply('hide', await saveReply());
  const input = { id: review.id, language: 'ar' };
  expect(await buyer.refusal(translationEndpoints.reply, input)).toMatchObject({ status: 404 });
});

test.each(['seller', 'buyer'])("deleting the %s's account erases the reply", async role => {
  const { id } = await saveReply();
  await { seller, buyer }[role].call(accountEndpoints.remove);
  expect(server.db.all('SELECT * FROM review_replies WHERE id = ?', id)).toEqual([]);
});
