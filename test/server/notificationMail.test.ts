import { accountEndpoints } from '@sikka/contract/accounts';
import { followEndpoints } from '@sikka/contract/follows';
import { notificationEndpoints as endpoints } from '@sikka/contract/notifications';
import { DAY, HOUR, MINUTE } from '@sikka/contract/time';
import Sqlite from 'better-sqlite3';
import { cpSync, rmSync } from 'node:fs';
import { databasePath } from '../../server/src/core/db';
import { publishPlate } from '../support/ads';
import { startChat } from '../support/chat';
import { scratchFolder, serverForFile, startTestServer } from '../support/server';
import { newModerator } from '../support/trust';

const server = await serverForFile();
const pushServer = await serverForFile({ push: { send: async () => {} } });

/** Returns all e-mails to `user`, after sending those that are pending. */
async function collectMails(user) {
  for (const elapsedMs of [MINUTE, HOUR]) {
    server.travel(elapsedMs);
    // Once to create the notifications, and again to send them.
    await server.jobs.runAll();
    await server.jobs.runAll();
  }
  return server.mails.filter(mail => mail.to === user.email);
}

const contactSeller = async seller =>
  startChat(server, server.member({ displayName: 'Layla' }), await publishPlate(seller), 'Salaam');

async function getUnsubscribeUrl(seller) {
  await contactSeller(seller);
  const [mail] = await collectMails(seller);
  return mail.headers['List-Unsubscribe'].slice(1, -1);
}

const postOneClick = url =>
  fetch(url, { method: 'POST', body: new URLSearchParams('List-Unsubscribe=One-Click') });

describe('without a push sender', () => {
  test('a seller is e-mailed about a buyer’s message', async () => {
    const seller = server.member();
    await contactSeller(seller);
    expect(await collectMails(seller)).toMatchObject([
      { subject: 'New message from Layla', text: expect.stringContaining('Salaam') },
    ]);
  });

  test('the e-mail links to a page that opens the chat', async () => {
    const seller = server.member();
    const chat = await contactSeller(seller);
    const [{ text }] = await collectMails(seller);
    const page = await fetch(text.match(/^http.*/m)[0]);
    expect(await page.text()).toContain(`href="sikka://chat/${chat.id}"`);
  });

  test('a seller is e-mailed about a moderator’s decision', async () => {
    const seller = server.member();
    await newModerator(server).hide(await publishPlate(seller));
    expect(await collectMails(seller)).toMatchObject([{ subject: 'A moderator hid your ad' }]);
  });

  test('chats that are due together share one e-mail', async () => {
    const seller = server.member();
    for (let count = 0; count < 6; count++) await contactSeller(seller);
    expect(await collectMails(seller)).toMatchObject([
      { subject: 'New message from Layla, and 5 more' },
    ]);
  });

  test.each(['importantEmail', 'email'])(
    'a seller who set %s to false is not e-mailed',
    async name => {
      const seller = server.member();
      await seller.call(endpoints.setSwitches, { [name]: false });
      await contactSeller(seller);
      expect(await collectMails(seller)).toEqual([]);
    },
  );
});

test('a user who turned e-mail off in 0.1.0 still gets none', async () => {
  const dataDir = scratchFolder();
  cpSync('test/fixtures/releases/0.1.0/data', dataDir, { recursive: true });
  new Sqlite(databasePath(dataDir))
    .exec(`REPLACE INTO notification_switches SELECT id, '{"email":false}' FROM users`)
    .close();

  const upgraded = await startTestServer({ env: { DATA_DIR: dataDir } });
  const [email] = upgraded.db.column('SELECT email FROM users');
  const switches = await upgraded.signIn(email).call(endpoints.switches).finally(upgraded.stop);
  rmSync(dataDir, { recursive: true });

  expect(switches).toMatchObject({ importantEmail: false, email: false });
});

test('with a push sender, "Still for sale?" is e-mailed by default', async () => {
  const seller = pushServer.member();
  await publishPlate(seller);
  for (const elapsedMs of [31 * DAY, HOUR]) {
    pushServer.travel(elapsedMs);
    await pushServer.jobs.runAll();
  }
  expect(pushServer.mails).toMatchObject([{ to: seller.email, subject: 'Still for sale?' }]);
});

describe('unsubscribing', () => {
  test('an e-mail has the headers of RFC 8058, and the same link in its text', async () => {
    const seller = server.member();
    await contactSeller(seller);
    const [{ headers, text }] = await collectMails(seller);
    expect(headers).toEqual({
      'List-Unsubscribe': `<${text.split('\n').at(-1)}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    });
  });

  test('one POST stops further e-mails', async () => {
    const seller = server.member();
    const response = await postOneClick(await getUnsubscribeUrl(seller));
    await contactSeller(seller);
    expect(response.status).toBe(200);
    expect(await collectMails(seller)).toHaveLength(1);
  });

  test('leaving the e-mails about new ads keeps those about chats', async () => {
    const [follower, seller] = [server.member(), server.member()];
    await follower.call(followEndpoints.add, { sellerId: seller.id });
    await follower.call(endpoints.setSwitches, { email: true });
    await publishPlate(seller);
    const [mail] = await collectMails(follower);

    await postOneClick(mail.headers['List-Unsubscribe'].slice(1, -1));

    const switches = await follower.call(endpoints.switches);
    expect(switches).toMatchObject({ importantEmail: true, email: false });
  });

  test('GET only asks for confirmation, in the account’s language', async () => {
    const seller = server.member({ language: 'ar' });
    const page = await fetch(await getUnsubscribeUrl(seller));
    expect(await page.text()).toMatch(/<form method="post">.*إلغاء الاشتراك/);
    expect(await seller.call(endpoints.switches)).toMatchObject({ importantEmail: true });
  });

  test('a link does not work for another user', async () => {
    const [seller, otherUser] = [server.member(), server.member()];
    const url = await getUnsubscribeUrl(seller);
    expect((await postOneClick(url.replace(seller.id, otherUser.id))).status).toBe(404);
    expect(await otherUser.call(endpoints.switches)).toMatchObject({ importantEmail: true });
  });

  test('the link of a deleted account gets 404', async () => {
    const seller = server.member();
    const url = await getUnsubscribeUrl(seller);
    await seller.call(accountEndpoints.remove);
    expect((await postOneClick(url)).status).toBe(404);
  });
});
