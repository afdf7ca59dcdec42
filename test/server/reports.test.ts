import { accountEndpoints } from '@sikka/contract/accounts';
import { adEndpoints } from '@sikka/contract/ads';
import { moderationEndpoints } from '@sikka/contract/moderation';
import { reportEndpoints } from '@sikka/contract/reports';
import { DAY } from '@sikka/contract/time';
import { draftCar, publishCar, publishPlate } from '../support/ads';
import { newChat, say } from '../support/chat';
import { serverForFile } from '../support/server';
import { newModerator, report, targetOf } from '../support/trust';

const server = await serverForFile();
const moderator = newModerator(server);
const [seller, reporter] = [server.member(), server.member()];

const queue = query => moderator.call(moderationEndpoints.queue, query);
const idsOf = things => things.map(thing => thing.id);

test('the queue groups reports by target, and lists the longest waiting of equal risk first', async () => {
  const ads = [];
  for (let count = 0; count < 22; count++) ads.push(await publishPlate(seller));
  for (const ad of ads) await report(reporter, ad);
  await report(server.member(), ads[0], { reason: 'spam' });

  const first = await queue();
  const second = await queue({ after: first.nextCursor });
  expect(idsOf([...first.items, ...second.items])).toEqual(idsOf(ads));
  expect(first.items[0]).toMatchObject({ reportCount: 2, reasons: ['scam', 'spam'] });

  await moderator.dismiss(ads[0]);
  await moderator.hide(ads[1]);
  await moderator.hide(ads[2]);
  expect((await queue()).total).toBe(19);
  expect(idsOf((await queue({ status: 'dismissed' })).items)).toEqual([ads[0].id]);
  expect(idsOf((await queue({ status: 'actioned' })).items)).toEqual([ads[2].id, ads[1].id]);

  // The seller now has hidden ads, which raises the risk.
  await report(reporter, ads[0]);
  expect((await queue()).items[0]).toMatchObject({ id: ads[0].id, reportCount: 1 });
});

test("each queue's total follows reports, decisions and account deletions", async () => {
  const readTotals = () =>
    Promise.all(
      ['open', 'actioned', 'dismissed'].map(async status => (await queue({ status })).total),
    );
  const [openCount, actionedCount, dismissedCount] = await readTotals();
  const [hiddenUser, clearedUser, deletedUser] = [
    server.member(),
    server.member(),
    server.member(),
  ];
  for (const user of [hiddenUser, clearedUser, deletedUser]) await report(reporter, user);

  await moderator.hide(hiddenUser);
  await moderator.dismiss(clearedUser);
  await moderator.dismiss(deletedUser);
  await deletedUser.call(accountEndpoints.remove);

  expect(await readTotals()).toEqual([openCount, actionedCount + 1, dismissedCount + 1]);
});

test('a second report by the same person keeps both', async () => {
  const ad = await publishPlate(seller);
  await report(reporter, ad, { note: 'Wants a deposit' });
  await report(reporter, ad, { reason: 'misleading', note: 'Wrong code' });
  expect((await moderator.caseOf(ad)).reports).toMatchObject([
    { reason: 'misleading', note: 'Wrong code', reporter: { id: reporter.id } },
    { reason: 'scam', note: 'Wants a deposit', reporter: { id: reporter.id } },
  ]);
});

test('a retried report is stored once', async () => {
  const ad = await publishPlate(seller);
  const first = await report(reporter, ad, { note: 'Wants a deposit' });
  expect(await report(reporter, ad, { note: 'Wants a deposit' })).toEqual(first);
});

test('a person’s sixth open report on a target is refused', async () => {
  const ad = await publishPlate(seller);
  for (const note of '12345') await report(reporter, ad, { note });
  await expect(report(reporter, ad, { note: '6' })).rejects.toThrow('tooManyReports');
});

test('no number of reports hides a target', async () => {
  const ad = await publishPlate(seller);
  for (let count = 0; count < 10; count++) await report(server.member(), ad);
  expect((await server.guest.call(adEndpoints.get, { id: ad.id })).status).toBe('active');
});

test('only what is public and someone else’s can be reported, for a listed reason', async () => {
  const attempt = (user, thing, reason = 'scam') =>
    user.refusal(reportEndpoints.create, { ...targetOf(thing), reason });
  const ad = await publishPlate(seller);
  expect((await attempt(reporter, await draftCar(seller))).status).toBe(404);
  expect((await attempt(reporter, { id: ad.id })).status).toBe(404);
  expect((await attempt(seller, ad)).code).toBe('reportOwn');
  expect((await attempt(reporter, ad, 'duplicate')).fields).toEqual({ reason: 'notAChoice' });
});

test('a report keeps the target as it was, through an edit and a deletion', async () => {
  const ad = await publishPlate(seller, { description: 'A bargain', priceAed: 500 });
  await report(reporter, ad);
  await seller.call(adEndpoints.update, { id: ad.id, description: 'Honest', priceAed: 9000 });
  const reports = [{ copy: { text: 'A bargain', priceAed: 500 } }];
  expect(await moderator.caseOf(ad)).toMatchObject({ content: { text: 'Honest' }, reports });

  await seller.call(adEndpoints.remove, { id: ad.id });
  await moderator.dismiss(ad);
  expect(await moderator.caseOf(ad)).toMatchObject({ content: null, status: 'dismissed', reports });
});

test('a report from a chat copies the other side’s messages, for its members only', async () => {
  const { buyer, seller: suspect, chat } = await newChat(server);
  await say(server, buyer, chat, 'Can I see it?');
  await say(server, suspect, chat, 'Deposit first');
  const fromChat = { ...targetOf(suspect), reason: 'scam', conversationId: chat.id };

  expect((await reporter.refusal(reportEndpoints.create, fromChat)).status).toBe(404);
  await buyer.call(reportEndpoints.create, fromChat);
  expect((await moderator.caseOf(suspect)).reports).toMatchObject([
    { messages: ['Deposit first'] },
  ]);
});

test.each([
  ['VIN', publishCar, { vin: '1HGCM82633A004352' }],
  ['plate', publishPlate, { number: '777' }],
])('another seller’s %s is reported once, with both ads', async (_what, publish, fields) => {
  const original = await publish(seller, fields);
  const other = server.member();
  const copy = await publish(other, fields);
  await moderator.dismiss(copy);
  await other.call(adEndpoints.update, { id: copy.id, priceAed: 1000 });
  await seller.call(adEndpoints.pause, { id: original.id });
  await seller.call(adEndpoints.resume, { id: original.id });

  expect(await moderator.caseOf(copy)).toMatchObject({
    status: 'dismissed',
    ad: { id: copy.id, status: 'active' },
    reports: [{ reason: 'duplicate', reporter: null, twin: { ad: { id: original.id } } }],
  });
  expect((await moderator.caseOf(original)).reports).toEqual([]);
});

test('copies are erased 90 days after a report closes, and never while it is open', async () => {
  const { buyer, seller: suspect, ad, chat } = await newChat(server);
  await say(server, buyer, chat, 'Hello');
  await say(server, suspect, chat, 'Deposit first');
  await report(buyer, suspect, { conversationId: chat.id });
  await report(buyer, ad);

  async function copiesAfter(days) {
    server.travel(days * DAY);
    await server.jobs.runAll();
    const [{ copy, messages }] = (await moderator.caseOf(suspect)).reports;
    return [copy?.title, ...messages];
  }
  await copiesAfter(30);
  await moderator.dismiss(suspect);
  expect(await copiesAfter(89)).toEqual(['Dune Motors', 'Deposit first']);
  expect(await copiesAfter(1)).toEqual([undefined]);
  expect((await moderator.caseOf(ad)).reports[0].copy).not.toBeNull();
});
