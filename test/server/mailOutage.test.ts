import { accountEndpoints } from '@sikka/contract/accounts';
import { followEndpoints } from '@sikka/contract/follows';
import { notificationEndpoints } from '@sikka/contract/notifications';
import { HOUR } from '@sikka/contract/time';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { pino } from 'pino';
import { startMailbox } from '../../dev/mailbox';
import { smtpMailer } from '../../server/src/core/mailer';
import { publishPlate } from '../support/ads';
import { reservePort } from '../support/reservePort';
import { serverForFile } from '../support/server';

const MAIL_UNAVAILABLE = { status: 503, code: 'mailUnavailable' };

const smtpPort = await reservePort();
const server = await serverForFile({
  log: pino({ level: 'silent' }),
  mailer: smtpMailer({ smtpUrl: `smtp://127.0.0.1:${smtpPort}`, mailFrom: 'hello@sikka.example' }),
});
const { requestCode } = accountEndpoints;

/** Runs `action` with the SMTP server up, and returns the mails that it received. */
async function collectMails(action) {
  const mailbox = await startMailbox(smtpPort);
  await action().finally(mailbox.stop);
  return mailbox.mails;
}

test('a refused SMTP connection is reported as mailUnavailable', async () => {
  const refusal = await server.guest.refusal(requestCode, { email: 'a@example.com' });
  expect(refusal).toMatchObject(MAIL_UNAVAILABLE);
});

test('an SMTP server that never responds is reported as mailUnavailable', async () => {
  const silentServer = createServer(socket => socket.resume()).listen(smtpPort, '127.0.0.1');
  await once(silentServer, 'listening');
  const refusal = await server.guest.refusal(requestCode, { email: 'b@example.com' });
  await once(silentServer.close(), 'close');
  expect(refusal).toMatchObject(MAIL_UNAVAILABLE);
});

test('attempts during an outage do not count toward the hourly limit on codes', async () => {
  const email = 'c@example.com';
  for (let attempt = 0; attempt < 6; attempt++) await server.guest.refusal(requestCode, { email });
  const mails = await collectMails(() => server.guest.call(requestCode, { email }));
  expect(mails).toMatchObject([{ to: email }]);
});

test('a notification queued during an outage is mailed once afterwards', async () => {
  const seller = server.member();
  const follower = server.member();
  await follower.call(followEndpoints.add, { sellerId: seller.id });
  await follower.call(notificationEndpoints.setSwitches, { email: true });
  await publishPlate(seller);
  await server.jobs.runAll();

  const mails = await collectMails(async () => {
    for (let hour = 0; hour < 2; hour++) {
      server.travel(HOUR);
      await server.jobs.runAll();
    }
  });
  expect(mails).toMatchObject([{ to: follower.email }]);
});
