import { accountEndpoints } from '@sikka/contract/accounts';
import { adEndpoints } from '@sikka/contract/ads';
import { followEndpoints } from '@sikka/contract/follows';
import { notificationEndpoints as endpoints } from '@sikka/contract/notifications';
import { HOUR, MINUTE } from '@sikka/contract/time';
import { rmSync } from 'node:fs';
import { pino } from 'pino';
import { aPlate, publishPlate } from '../support/ads';
import { newChat, say } from '../support/chat';
import { inboxOf } from '../support/inbox';
import { scratchFolder, serverForFile, startTestServer } from '../support/server';

/** Mail or push, which can be taken down. */
function service() {
  const state = {};
  beforeEach(() => {
    Object.assign(state, { isDown: false, attempts: 0, sent: [] });
  });
  return Object.assign(state, {
    async send(...parts) {
      state.attempts++;
      if (state.isDown) throw new Error('The service is down.');
      state.sent.push(Object.assign({}, ...parts));
    },
  });
}

const [push, mailer] = [service(), service()];
let time = Date.now();
const server = await serverForFile({ push, mailer, now: () => time });

async function after(ms) {
  time += ms;
  // Once to make the notifications, and again to send them.
  await server.jobs.runAll();
  await server.jobs.runAll();
}

async function follower(token) {
  const [fan, seller] = [server.member(), server.member({ displayName: 'Dune Motors' })];
  await fan.call(followEndpoints.add, { sellerId: seller.id });
  await fan.call(endpoints.registerDevice, { token, platform: 'android' });
  async function publish() {
    const ad = await publishPlate(seller);
    await after(0);
    return ad;
  }
  return { fan, seller, publish };
}

test('each device gets one push, and mail goes only to those who chose it', async () => {
  const { fan, publish } = await follower('phone');
  await server.signIn(fan.email).call(endpoints.registerDevice, { token: 'pad', platform: 'ios' });
  await fan.call(endpoints.registerDevice, { token: 'renewed', platform: 'android' });
  const { id } = await publish();
  expect(push.sent.map(each => each.token).sort()).toEqual(['pad', 'renewed']);
  expect(push.sent[0]).toMatchObject({ title: 'New from Dune Motors', link: `sikka://ad/${id}` });
  expect(mailer.sent).toEqual([]);

  await fan.call(endpoints.setSwitches, { email: true });
  const mailed = await publish();
  expect(mailer.sent).toMatchObject([{ to: fan.email, subject: 'New from Dune Motors' }]);
  expect(mailer.sent[0].text).toContain(`${server.url}/a/${mailed.id}`);
});

test.each([
  ['push', push, mailer],
  ['mail', mailer, push],
])('failing %s is retried ever later, and holds up nothing else', async (name, broken, sound) => {
  const { fan, publish } = await follower(name);
  await fan.call(endpoints.setSwitches, { email: true });
  broken.isDown = true;
  await publish();
  expect(await inboxOf(server, fan)).toHaveLength(1);
  expect(sound.sent).toHaveLength(1);

  const attempts = [];
  while (attempts.length < 4) attempts.push(await after(MINUTE).then(() => broken.attempts));
  expect(attempts).toEqual([2, 2, 3, 3]);
  broken.isDown = false;
  await after(HOUR);
  await after(HOUR);
  expect([broken.sent.length, sound.sent.length]).toEqual([1, 1]);
});

test.each([
  ['the ad is deleted', ({ seller }, ad) => seller.call(adEndpoints.remove, ad)],
  ['its reader signs out', ({ fan }) => fan.call(accountEndpoints.logout, fan)],
  [
    'the phone takes its token back',
    () => server.guest.call(endpoints.forgetDevice, { token: 'shared' }),
  ],
  [
    'someone else signs in on the phone',
    () => server.member().call(endpoints.registerDevice, { token: 'shared', platform: 'android' }),
  ],
])('a waiting push is dropped when %s', async (_when, happen) => {
  const people = await follower('shared');
  push.isDown = true;
  await happen(people, await people.publish());
  await after(HOUR);
  expect(push.attempts).toBe(1);
});

test('an unread chat is pushed as it goes on, and mailed once', async () => {
  const { buyer, seller, chat } = await newChat(server);
  await seller.call(endpoints.setSwitches, { email: true });
  await seller.call(endpoints.registerDevice, { token: 'chatty', platform: 'ios' });
  for (const text of ['One', 'Two', 'Three']) {
    await say(server, buyer, chat, text);
    await after(4 * MINUTE);
  }
  await say(server, buyer, chat, 'x'.repeat(4000));
  await after(HOUR);
  await after(HOUR);

  expect(push.sent.map(each => each.body)).toEqual(['One', 'Two', 'Three', `${'x'.repeat(140)}…`]);
  expect(new Set(push.sent.map(each => each.id)).size).toBe(1);
  expect(mailer.sent).toMatchObject([{ subject: 'New message from Layla Haddad' }]);
});

test('a failure halfway through the followers neither loses nor doubles a notification', async () => {
  const options = { env: { DATA_DIR: scratchFolder() }, log: pino({ level: 'silent' }) };
  const first = await startTestServer(options);
  const { db, ads } = first;
  const seller = first.member();
  db.connection.exec(`
    WITH RECURSIVE fans (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM fans WHERE n < 3000)
    INSERT INTO users (id, email, createdAt) SELECT 'fan' || n, n || '@example.com', 0 FROM fans;
    CREATE TEMP TRIGGER failure AFTER INSERT ON notifications WHEN new.userId = 'fan2500'
    BEGIN SELECT raise(ABORT, 'The disk failed.'); END`);
  db.run(`INSERT INTO follows SELECT NULL, id, ?, 0 FROM users WHERE id GLOB 'fan*'`, seller.id);
  const told = running =>
    running.db.one('SELECT count(*) AS sent, count(DISTINCT userId) AS people FROM notifications');

  ads.act(ads.create(seller.id, aPlate()), 'publish');
  expect(told(first).sent).toBe(0);
  await first.jobs.runAll();
  expect(told(first).sent).toBeGreaterThan(0);
  expect(told(first).sent).toBeLessThan(2500);
  await first.stop();

  const second = await startTestServer(options);
  await second.jobs.runAll();
  const outcome = told(second);
  await second.stop();
  rmSync(options.env.DATA_DIR, { recursive: true });
  expect(outcome).toEqual({ sent: 3000, people: 3000 });
});
