import { accountEndpoints } from '@sikka/contract/accounts';
import { adEndpoints } from '@sikka/contract/ads';
import { moderationEndpoints } from '@sikka/contract/moderation';
import { searchEndpoints } from '@sikka/contract/search';
import { sellerEndpoints } from '@sikka/contract/sellers';
import fc from 'fast-check';
import { onEvent } from '../../server/src/core/events';
import { aPlate, publishPlate } from '../support/ads';
import { runAdminCommand } from '../support/builtServer';
import { startChat, trySending } from '../support/chat';
import { serverForFile } from '../support/server';
import { leaveReview, newModerator, report, targetOf } from '../support/trust';

const server = await serverForFile();
const { guest } = server;
const moderator = newModerator(server);
const told = [];
server.events.listen(onEvent('moderated', event => told.push(event)));

const isInSearch = async ({ number }) =>
  (await guest.call(searchEndpoints.plates, { filters: { number } })).total > 0;

test('an ad is hidden with a reason and restored to its previous state, on the record', async () => {
  const seller = server.member();
  const ad = await publishPlate(seller);
  const { id } = ad;
  await seller.call(adEndpoints.pause, { id });
  await report(server.member(), ad);

  await moderator.hide(ad, 'Not your plate');
  await moderator.hide(ad, 'Not your plate');
  for (const reader of [seller, moderator]) {
    const seen = await reader.call(adEndpoints.get, { id });
    expect(seen).toMatchObject({ status: 'hidden', hiddenReason: 'Not your plate' });
  }
  expect((await seller.refusal(adEndpoints.resume, { id })).code).toBe('wrongStatus');

  await moderator.restore(ad, 'Ownership shown');
  const restored = await guest.call(adEndpoints.get, { id });
  expect(restored).toMatchObject({ status: 'paused', hiddenReason: null });
  expect(await moderator.caseOf(ad)).toMatchObject({
    reports: [{ status: 'actioned' }],
    decisions: [
      { verdict: 'restore', reason: 'Ownership shown', moderatorName: 'Maryam Saleh' },
      { verdict: 'hide', reason: 'Not your plate', moderatorName: 'Maryam Saleh' },
    ],
  });
  expect(told.filter(event => event.ownerId === seller.id)).toMatchObject([
    { action: 'hide', targetId: id, reason: 'Not your plate' },
    { action: 'restore', targetId: id },
  ]);
});

test('a hidden user loses their profile, ads and reviews, and cannot post or chat', async () => {
  const [user, seller] = [server.member(), server.member()];
  const [theirs, sellers] = [await publishPlate(user), await publishPlate(seller)];
  await leaveReview(server, user, sellers, 1);
  const chat = await startChat(server, user, sellers);
  const ratingCount = async () =>
    (await guest.call(sellerEndpoints.get, { id: seller.id })).ratingCount;

  await moderator.hide(user, 'Scams');
  expect((await user.call(accountEndpoints.me)).hiddenReason).toBe('Scams');
  expect((await guest.refusal(sellerEndpoints.get, { id: user.id })).status).toBe(404);
  expect([await isInSearch(theirs), await ratingCount()]).toEqual([false, 0]);
  expect((await user.refusal(adEndpoints.create, aPlate())).code).toBe('accountHidden');
  expect((await trySending(server, user, chat, 'Hello?')).code).toBe('accountHidden');
  const restoreAd = { ...targetOf(theirs), reason: 'Fine' };
  expect((await moderator.refusal(moderationEndpoints.restore, restoreAd)).code).toBe(
    'ownerHidden',
  );

  await moderator.restore(user);
  expect([await isInSearch(theirs), await ratingCount()]).toEqual([true, 1]);
});

test('in any order of decisions, a thing is hidden just while it or its owner is', async () => {
  const [user, seller] = [server.member(), server.member()];
  const ad = await publishPlate(user);
  const review = await leaveReview(server, user, await publishPlate(seller), 3);
  const things = { user, ad, review };
  const reasons = { user: null, ad: null, review: null };

  for (const name of fc.sample(fc.constantFrom('user', 'ad', 'review'), { seed: 7, numRuns: 60 })) {
    await moderator[reasons[name] ? 'restore' : 'hide'](things[name], `Bad ${name}`);
    reasons[name] = reasons[name] ? null : `Bad ${name}`;

    const [adReason, reviewReason] = [reasons.ad ?? reasons.user, reasons.review ?? reasons.user];
    expect((await user.call(adEndpoints.get, { id: ad.id })).hiddenReason).toBe(adReason);
    expect(await isInSearch(ad)).toBe(!adReason);
    expect(await user.call(sellerEndpoints.get, { id: seller.id })).toMatchObject({
      ratingCount: reviewReason ? 0 : 1,
      myReview: { hiddenReason: reviewReason },
    });
  }
});

test('a moderator neither sees nor decides a case that concerns them', async () => {
  const ad = await publishPlate(moderator);
  const critic = server.member();
  const review = await leaveReview(server, critic, ad, 1);
  await report(critic, ad);

  for (const thing of [moderator, ad, review]) {
    for (const endpoint of [moderationEndpoints.get, moderationEndpoints.hide]) {
      const refusal = await moderator.refusal(endpoint, { ...targetOf(thing), reason: 'Mine' });
      expect(refusal).toMatchObject({ status: 403, code: 'ownCase' });
    }
  }
  expect((await moderator.call(moderationEndpoints.queue)).items).toEqual([]);
  expect((await newModerator(server).call(moderationEndpoints.queue)).total).toBe(1);
});

test('a decision needs a reason and a real target', async () => {
  const ad = await publishPlate(server.member());
  const attempt = input =>
    moderator.refusal(moderationEndpoints.hide, { ...targetOf(ad), reason: 'Scam', ...input });
  expect((await attempt({ reason: '  ' })).fields).toEqual({ reason: 'required' });
  expect((await attempt({ targetType: 'car' })).fields).toEqual({ targetType: 'notAChoice' });
  expect((await attempt({ targetType: 'user' })).status).toBe(404);
});

test('the operator’s commands make and unmake a moderator while the server runs', async () => {
  const admin = (...args) => runAdminCommand(server.settings.dataDir, ...args);
  const user = server.member();
  const queueStatus = async () => (await user.send(moderationEndpoints.queue)).status;

  await admin('grant-moderator', ` ${user.email.toUpperCase()}`);
  expect(await queueStatus()).toBe(200);
  await admin('revoke-moderator', user.email);
  expect(await queueStatus()).toBe(403);
  await expect(admin('grant-moderator', 'nobody@example.com')).rejects.toThrow('No account has');
});
