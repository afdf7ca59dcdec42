import { adConfirmationEndpoints } from '@sikka/contract/adConfirmation';
import { adEndpoints } from '@sikka/contract/ads';
import { alertEndpoints } from '@sikka/contract/alerts';
import { searchEndpoints } from '@sikka/contract/search';
import { DAY, dubaiDay, HOUR, MINUTE, startOfDubaiDay } from '@sikka/contract/time';
import { draftCar, publishCar, publishPlate } from '../support/ads';
import { inboxOf } from '../support/inbox';
import { openReleaseFixture } from '../support/releaseFixture';
import { startTestServer } from '../support/server';
import { newModerator } from '../support/trust';

const { confirm, confirmAll, countUnconfirmed } = adConfirmationEndpoints;

describe('on a new server', () => {
  let server, seller;

  // Each test starts at 08:00 in Dubai, an hour before the day's reminders.
  beforeEach(async () => {
    server = await startTestServer();
    server.travel(startOfDubaiDay(dubaiDay(server.now()) + 1) + 8 * HOUR - server.now());
    seller = server.member();
  });
  afterEach(() => server.stop());

  const fetchAd = ({ id }, reader = seller) => reader.call(adEndpoints.get, { id });

  async function advanceClock(ms) {
    server.travel(ms);
    await server.jobs.runAll();
  }

  const advanceToReminder = () => advanceClock(30 * DAY + HOUR);

  test('buyers see when an ad was last confirmed', async () => {
    const ad = await publishPlate(seller);
    server.travel(5 * DAY);
    await seller.call(confirm, ad);
    const { confirmedAt } = await fetchAd(ad, server.guest);
    expect(dubaiDay(Date.parse(confirmedAt))).toBe(dubaiDay(Date.parse(ad.publishedAt)) + 5);
  });

  test('confirming changes no other timestamp and fires no alert', async () => {
    const { id, publishedAt, updatedAt } = await publishPlate(seller);
    await advanceClock(DAY);
    const buyer = server.member();
    await buyer.call(alertEndpoints.create, { kind: 'plate', filters: {} });
    expect(await seller.call(confirm, { id })).toMatchObject({ publishedAt, updatedAt });
    expect(await inboxOf(server, buyer)).toEqual([]);
  });

  test('a draft cannot be confirmed', async () => {
    const draft = await draftCar(seller);
    expect(await seller.refusal(confirm, draft)).toMatchObject({
      status: 409,
      code: 'wrongStatus',
    });
  });

  test('no reminder is sent before 30 days', async () => {
    await publishPlate(seller);
    await advanceClock(30 * DAY - HOUR);
    expect(await inboxOf(server, seller)).toEqual([]);
  });

  test('after 30 days the seller is asked in the app and by e-mail', async () => {
    await publishCar(seller);
    await advanceToReminder();
    await advanceClock(10 * MINUTE);
    expect(await inboxOf(server, seller)).toMatchObject([
      {
        title: 'Still for sale?',
        body: '2019 Toyota Camry · Confirm it in My ads within 14 days, or it will be paused.',
        link: 'sikka://my-ads/active',
      },
    ]);
    expect(server.mails).toMatchObject([{ to: seller.email, subject: 'Still for sale?' }]);
  });

  test('only the owner sees that a reminder is unanswered', async () => {
    const ad = await publishPlate(seller);
    await advanceToReminder();
    expect((await fetchAd(ad)).confirmationDueAt).toEqual(expect.any(String));
    expect((await fetchAd(ad, server.member())).confirmationDueAt).toBeNull();
  });

  test('ads published hours apart share one reminder', async () => {
    for (let index = 0; index < 3; index++) {
      server.travel(3 * HOUR);
      await publishPlate(seller);
    }
    server.travel(29 * DAY);
    for (let hour = 0; hour < 72; hour++) await advanceClock(HOUR);
    expect(await inboxOf(server, seller)).toMatchObject([
      { body: expect.stringMatching(/^3 ads/) },
    ]);
    expect(server.mails).toHaveLength(1);
  });

  test("confirming all answers every reminder of the caller, and nobody else's", async () => {
    const otherSeller = server.member();
    for (const owner of [seller, seller, otherSeller]) await publishPlate(owner);
    await advanceToReminder();
    await seller.call(confirmAll);
    expect(await seller.call(countUnconfirmed)).toEqual({ count: 0 });
    expect(await otherSeller.call(countUnconfirmed)).toEqual({ count: 1 });
  });

  test.each([
    ['a confirmation', ({ id }) => seller.call(confirm, { id })],
    ['an edit', ({ id }) => seller.call(adEndpoints.update, { id, priceAed: 8000 })],
  ])('%s after the reminder prevents the pause', async (_name, answerReminder) => {
    const ad = await publishPlate(seller);
    await advanceToReminder();
    await answerReminder(ad);
    await advanceClock(15 * DAY);
    expect(await fetchAd(ad)).toMatchObject({ status: 'active', confirmationDueAt: null });
  });

  test('an ad is paused 14 days after the reminder, and its seller is told how to resume', async () => {
    const ad = await publishPlate(seller);
    await advanceToReminder();
    await advanceClock(14 * DAY);
    expect((await fetchAd(ad)).status).toBe('paused');
    expect((await inboxOf(server, seller))[0]).toMatchObject({
      title: 'Your ad was paused',
      body: expect.stringContaining('tap Resume'),
      link: 'sikka://my-ads/paused',
    });
  });

  test('a late reminder still allows 14 days', async () => {
    const ad = await publishPlate(seller);
    await advanceClock(100 * DAY);
    await advanceClock(14 * DAY - HOUR);
    expect((await fetchAd(ad)).status).toBe('active');
  });

  test('resuming starts another 30 days', async () => {
    const ad = await publishPlate(seller);
    await advanceToReminder();
    await advanceClock(14 * DAY);
    await seller.call(adEndpoints.resume, ad);
    await advanceClock(29 * DAY);
    expect(await fetchAd(ad)).toMatchObject({ status: 'active', confirmationDueAt: null });
  });

  test('an ad that was hidden during its 14 days is not paused when restored', async () => {
    const moderator = newModerator(server);
    const ad = await publishPlate(seller);
    await advanceToReminder();
    await moderator.hide(ad);
    await advanceClock(20 * DAY);
    await moderator.restore(ad);
    await advanceClock(DAY);
    expect((await fetchAd(ad)).status).toBe('active');
  });

  test('after a simulated year, search has only the ads whose seller answered', async () => {
    const silentSeller = server.member();
    await Promise.all([publishCar(silentSeller), publishPlate(silentSeller)]);
    const [car, plate] = await Promise.all([publishCar(seller), publishPlate(seller)]);
    const listSubjects = ({ email }) =>
      server.mails.filter(mail => mail.to === email).map(mail => mail.subject);

    for (let day = 0; day < 365; day++) {
      const previousMailCount = listSubjects(seller).length;
      await advanceClock(DAY);
      if (listSubjects(seller).length > previousMailCount) await seller.call(confirmAll);
    }

    expect((await server.guest.call(searchEndpoints.cars)).items).toMatchObject([{ id: car.id }]);
    expect((await server.guest.call(searchEndpoints.plates)).items).toMatchObject([
      { id: plate.id },
    ]);
    expect(listSubjects(silentSeller)).toEqual(['Still for sale?', 'Your ads were paused']);
    expect(listSubjects(seller)).toEqual(Array(11).fill('Still for sale?'));
  });
});

test("the 30 days of a previous release's ads start at the upgrade", async () => {
  const upgradeStartedAt = Date.now() - MINUTE;
  const { server, close } = await openReleaseFixture('0.1.0');
  const earliestConfirmedAt = server.db.number(
    `SELECT min(ifnull(confirmedAt, 0)) FROM ads WHERE status = 'active'`,
  );
  await close();
  expect(earliestConfirmedAt).toBeGreaterThan(upgradeStartedAt);
});
