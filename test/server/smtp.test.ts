import { execFile } from 'node:child_process';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { generate } from 'selfsigned';
import { startMailbox } from '../../dev/mailbox';
import { scratchFolder } from '../support/server';

// Connects to the test's own listener on 127.0.0.1, but is not a loopback address to the mailer.
const NON_LOOPBACK_HOST = '0.0.0.0';
const PASSWORD = 'p@ss/word';

const certificate = await generate([{ name: 'commonName', value: 'Test mailbox' }], {
  algorithm: 'sha256',
  extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: NON_LOOPBACK_HOST }] }],
});
const certificateDirectory = scratchFolder();
const certificatePath = join(certificateDirectory, 'mailbox.pem');
writeFileSync(certificatePath, certificate.cert);

let mailbox;
let logins;

afterEach(() => mailbox.stop());
afterAll(() => rmSync(certificateDirectory, { recursive: true }));

async function startSmtpServer(options = {}) {
  logins = [];
  mailbox = await startMailbox(0, {
    key: certificate.private,
    cert: certificate.cert,
    disabledCommands: [],
    allowInsecureAuth: true,
    onAuth({ username, password }, session, done) {
      logins.push({ username, isEncrypted: session.secure });
      done(password === PASSWORD ? null : new Error('Wrong password'), { user: username });
    },
    ...options,
  });
}

function sendMail({
  protocol = 'smtp',
  host = NON_LOOPBACK_HOST,
  password = PASSWORD,
  isCertificateTrusted = true,
} = {}) {
  const { port } = new URL(mailbox.url);
  return promisify(execFile)(process.execPath, ['--import', 'tsx', 'test/support/sendMail.ts'], {
    env: {
      SMTP_URL: `${protocol}://sikka:${encodeURIComponent(password)}@${host}:${port}`,
      NODE_EXTRA_CA_CERTS: isCertificateTrusted ? certificatePath : undefined,
    },
  });
}

test('smtp:// upgrades with STARTTLS before it authenticates', async () => {
  await startSmtpServer();
  await sendMail();
  expect(logins).toEqual([{ username: 'sikka', isEncrypted: true }]);
  expect(mailbox.mails).toMatchObject([{ subject: 'Your code' }]);
});

test('smtps:// authenticates over implicit TLS', async () => {
  await startSmtpServer({ secure: true });
  await sendMail({ protocol: 'smtps' });
  expect(logins).toEqual([{ username: 'sikka', isEncrypted: true }]);
  expect(mailbox.mails).toMatchObject([{ subject: 'Your code' }]);
});

test('a server without STARTTLS gets neither the password nor the e-mail', async () => {
  await startSmtpServer({ disabledCommands: ['STARTTLS'] });
  await expect(sendMail()).rejects.toThrow('ETLS');
  expect([logins, mailbox.mails]).toEqual([[], []]);
});

test('a server with an untrusted certificate gets neither the password nor the e-mail', async () => {
  await startSmtpServer();
  await expect(sendMail({ isCertificateTrusted: false })).rejects.toThrow('self-signed');
  expect([logins, mailbox.mails]).toEqual([[], []]);
});

test('a wrong password fails the send', async () => {
  await startSmtpServer();
  await expect(sendMail({ password: 'mistyped' })).rejects.toThrow('EAUTH');
});

test('a relay on loopback needs no TLS', async () => {
  await startSmtpServer({ disabledCommands: ['STARTTLS'] });
  await sendMail({ host: '127.0.0.1' });
  expect(mailbox.mails).toMatchObject([{ subject: 'Your code' }]);
});
