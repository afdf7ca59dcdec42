import { adEndpoints } from '@sikka/contract/ads';
import { chatEndpoints } from '@sikka/contract/chat';
import { moderationEndpoints } from '@sikka/contract/moderation';
import { reportEndpoints, type NewReport } from '@sikka/contract/reports';
import { reviewEndpoints } from '@sikka/contract/reviews';
import { DAY, HOUR } from '@sikka/contract/time';
import assert from 'node:assert/strict';
import type { AdRow } from '../../server/src/ads/adRow';
import { playChat } from './chats';
import type { Market, SampleServer } from './types';

const about = (ad: { id: string }) => ({ targetType: 'ad', targetId: ad.id }) as const;

/** Makes the moderator's login a moderator, and gives them a case of every kind. */
export async function loadReports(server: SampleServer, { ads, logins }: Market) {
  const { db, users, call, backdate } = server;
  const person = (mailbox: string) => users.findOrCreate(`${mailbox}@sikka.example`);
  const adOf = (mailbox: string) =>
    ads.findLast(
      ad => ad.sellerId === person(mailbox).id && ad.status === 'active' && !ad.hideCode,
    ) ?? assert.fail(`${mailbox} has no active ad`);

  function report(mailbox: string, hoursAgo: number, fields: NewReport) {
    backdate(hoursAgo * HOUR);
    return call(person(mailbox), reportEndpoints.create, fields);
  }

  db.run(`UPDATE users SET role = 'moderator' WHERE id = ?`, logins.moderator.id);

  backdate(3 * DAY);
  const rogue = users.update(person('rogue').id, { displayName: 'Quick Deals', acceptTerms: true });
  async function copyPlate({ emirate, plateType, code, number }: AdRow) {
    const description = 'Urgent sale, I am abroad. A deposit holds it and my driver brings it.';
    const plate = { kind: 'plate', emirate, plateType, code, number } as const;
    const { id } = await call(rogue, adEndpoints.create, { ...plate, description, priceAed: 1500 });
    return call(rogue, adEndpoints.publish, { id });
  }
  const [bait, caught] = [await copyPlate(adOf('ghaf')), await copyPlate(adOf('nawadir'))];

  await report('james', 60, { ...about(caught), reason: 'scam' });
  await call(logins.moderator, moderationEndpoints.hide, {
    ...about(caught),
    reason: 'We need proof that this is yours to sell.',
  });

  await report('marco', 50, { ...about(adOf('mangrove')), reason: 'unavailable' });
  await call(logins.moderator, moderationEndpoints.dismiss, {
    ...about(adOf('mangrove')),
    reason: 'The showroom still has it.',
  });

  await playChat(server, person('priya'), bait, {
    age: DAY,
    lines: [
      ['buyer', 'Can we meet at the RTA centre tomorrow?'],
      ['seller', 'I am travelling. Send a deposit of 500 today or it goes to someone else.'],
      ['seller', 'My driver will come with the plate after the transfer.'],
    ],
  });
  const chat = await call(person('priya'), chatEndpoints.start, { adId: bait.id });
  await report('priya', 22, {
    targetType: 'user',
    targetId: rogue.id,
    conversationId: chat.id,
    reason: 'scam',
    note: 'Refuses to meet and wants money first.',
  });

  await playChat(server, rogue, adOf('ghaf'), { age: 9 * HOUR, lines: [['buyer', 'Last price?']] });
  backdate(8 * HOUR);
  const smear = { id: person('ghaf').id, stars: 1, text: 'Overpriced. Buy from Quick Deals!' };
  const { id: targetId } = await call(rogue, reviewEndpoints.create, smear);
  await report('ghaf', 6, { targetType: 'review', targetId, reason: 'spam' });

  const car = adOf('dhow');
  const note = 'The odometer showed 40,000 km more when I went to see it.';
  await report('imran', 3, { ...about(car), reason: 'misleading', note });
  const mileageKm = (car.mileageKm ?? 0) + 40_000;
  await call(person('dhow'), adEndpoints.update, { id: car.id, mileageKm });
  backdate(0);
}
