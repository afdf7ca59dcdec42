import { followEndpoints } from '@sikka/contract/follows';
import { notificationEndpoints as endpoints } from '@sikka/contract/notifications';
import { HOUR, MINUTE } from '@sikka/contract/time';
import { pino } from 'pino';
import { aPlate, publishPlate } from '../support/ads';
import { startChat } from '../support/chat';
import { inboxOf } from '../support/inbox';
import { serverForFile } from '../support/server';
import { newModerator } from '../support/trust';

// More than an inbox holds.
const AD_COUNT = 320;

const pushes = [];
let isPushDown = false;
const server = await serverForFile({
  log: pino({ level: 'silent' }),
  push: {
    async send(_device, notification) {
      if (isPushDown) throw new Error('The push service is down.');
      pushes.push(notification);
    },
  },
});

async function advanceTime(elapsedMs) {
  server.travel(elapsedMs);
  // Once to create the notifications, and again to send them.
  await server.jobs.runAll();
  await server.jobs.runAll();
}

async function createFollower() {
  const [follower, trader] = [server.member(), server.member({ displayName: 'Dune Motors' })];
  await follower.call(followEndpoints.add, { sellerId: trader.id });
  return { follower, trader };
}

const publishAds = (trader, count) =>
  server.db.transaction(() =>
    Array.from({ length: count }, () =>
      server.ads.act(server.ads.create(trader.id, aPlate()), 'publish'),
    ),
  );

describe('a followed trader lists 320 ads in 4 minutes, after an unread chat', () => {
  let inbox;
  let mails;

  beforeAll(async () => {
    const { follower, trader } = await createFollower();
    await follower.call(endpoints.setSwitches, { email: true });
    await startChat(server, server.member({ displayName: 'Layla' }), await publishPlate(follower));
    for (let minute = 0; minute < 4; minute++) {
      await advanceTime(MINUTE);
      publishAds(trader, AD_COUNT / 4);
    }
    for (const elapsedMs of [0, 5 * MINUTE, HOUR, HOUR]) await advanceTime(elapsedMs);
    inbox = await inboxOf(server, follower);
    mails = server.mails.filter(mail => mail.to === follower.email);
  });

  test('the ads take two e-mails, and the chat keeps its own', () => {
    expect(mails.map(mail => mail.subject)).toEqual([
      'New from Dune Motors',
      'New message from Layla',
      'New from Dune Motors, and 298 more',
    ]);
  });

  test('the last e-mail links to 20 ads and counts the rest', () => {
    const { text } = mails.at(-1);
    expect(text.match(/\/a\//g)).toHaveLength(20);
    expect(text).toContain('See 279 more in the Sikka app.');
  });

  test('the full inbox keeps the chat', () => {
    expect([inbox.length, inbox.at(-1).kind]).toEqual([300, 'chat']);
  });
});

describe('a followed trader lists 320 ads while the push service is down', () => {
  let follower;
  let ads;

  beforeAll(async () => {
    let trader;
    ({ follower, trader } = await createFollower());
    await follower.call(endpoints.registerDevice, { token: 'phone', platform: 'android' });
    isPushDown = true;
    ads = publishAds(trader, AD_COUNT);
    await advanceTime(0);
    isPushDown = false;
    await advanceTime(HOUR);
  });

  test('each ad is pushed once afterwards', () => {
    const expectedLinks = ads.map(ad => `sikka://ad/${ad.id}`);
    expect(pushes.map(push => push.link).sort()).toEqual(expectedLinks.sort());
  });

  test('the inbox then returns to its limit', async () => {
    expect((await follower.call(endpoints.list)).total).toBe(300);
  });
});

test('a read notification is evicted before an older unread one', async () => {
  const { follower, trader } = await createFollower();
  const [oldestAd] = publishAds(trader, 1);
  await advanceTime(0);
  await newModerator(server).hide(await publishPlate(follower));
  const [{ id }] = await inboxOf(server, follower);
  await follower.call(endpoints.markRead, { id });

  publishAds(trader, 299);

  const inbox = await inboxOf(server, follower);
  expect([inbox.length, inbox.at(-1).adId]).toEqual([300, oldestAd.id]);
});

test('pausing and resuming an ad repeatedly queues its alerts once', async () => {
  const { db, ads } = server;
  const { id } = await publishPlate(server.member());
  for (let count = 0; count < 3; count++) ads.act(ads.act(ads.find(id), 'pause'), 'resume');
  const sql = `SELECT count(*) FROM broadcasts WHERE adId = ? AND audience = 'alerts'`;
  expect(db.number(sql, id)).toBe(1);
});
