import { adEndpoints } from '@sikka/contract/ads';
import { notificationEndpoints } from '@sikka/contract/notifications';
import { viewingEndpoints } from '@sikka/contract/proposals';
import { DAY, HOUR, isoTime, MINUTE } from '@sikka/contract/time';
import { formatUaeDateTime } from '@sikka/contract/uaeTime';
import { proposeViewing, startDeal } from '../support/deals';
import { serverForFile } from '../support/server';

const server = await serverForFile();

async function arrangeViewing(terms) {
  const deal = await startDeal(server);
  const proposed = await proposeViewing(server, deal.buyer, deal.chat, terms);
  return { ...deal, viewing: await deal.seller.call(viewingEndpoints.accept, proposed) };
}

async function countReminders(...users) {
  await server.jobs.runAll();
  const lists = await Promise.all(users.map(user => user.call(notificationEndpoints.list)));
  return lists.map(({ items }) => items.filter(({ title }) => title === 'Viewing reminder').length);
}

test('both members are reminded once, two hours before', async () => {
  const { buyer, seller } = await arrangeViewing();
  server.travel(DAY - 2 * HOUR - MINUTE);
  expect(await countReminders(buyer, seller)).toEqual([0, 0]);
  server.travel(MINUTE);
  expect(await countReminders(buyer, seller)).toEqual([1, 1]);
  server.travel(HOUR);
  expect(await countReminders(buyer, seller)).toEqual([1, 1]);
});

test.each([
  ['withdrawn', ({ seller, viewing }) => seller.call(viewingEndpoints.withdraw, viewing)],
  ['replaced', ({ seller, chat }) => proposeViewing(server, seller, chat)],
  ['expired', ({ seller, ad }) => seller.call(adEndpoints.sold, { id: ad.id })],
])('an accepted viewing that becomes %s has no reminder', async (status, closeViewing) => {
  const deal = await arrangeViewing();
  await closeViewing(deal);
  server.travel(DAY - HOUR);
  expect(await deal.buyer.call(viewingEndpoints.get, deal.viewing)).toMatchObject({ status });
  expect(await countReminders(deal.buyer)).toEqual([0]);
});

test.each([-MINUTE, 31 * DAY])('a time %i ms from now is refused', async offsetMs => {
  const { buyer, chat } = await startDeal(server);
  const input = { id: chat.id, clientId: 'first', startsAt: isoTime(server.now() + offsetMs) };
  const error = await buyer.refusal(viewingEndpoints.create, input);
  expect(error).toMatchObject({ status: 400, code: 'viewingTimeRange' });
});

test('the calendar file has the time, the pin and an alarm', async () => {
  const { buyer, viewing } = await arrangeViewing({ place: { lat: 25.2, lng: 55.27 } });
  const lines = (await buyer.call(viewingEndpoints.calendar, viewing)).split('\r\n');
  const start = viewing.startsAt.replace(/[-:]|\.\d+/g, '');
  expect(lines).toEqual(
    expect.arrayContaining([`DTSTART:${start}`, 'GEO:25.2;55.27', 'TRIGGER:-PT2H']),
  );
});

test.each([
  ['2027-01-09T08:30:00Z', 'en', 'Sat 9 Jan · 12:30 PM UAE time'],
  ['2027-01-31T20:00:00Z', 'en', 'Mon 1 Feb · 12:00 AM UAE time'],
  ['2027-01-09T13:00:00Z', 'ar', 'السبت 9 يناير · 5:00 م بتوقيت الإمارات'],
])('%s in %s is "%s"', (time, language, expected) => {
  expect(formatUaeDateTime(Date.parse(time), language)).toBe(expected);
});
