import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import type { Mail } from '../server/src/core/mailer';

const KEPT_MAILS = 50;

/** An SMTP server that keeps the latest mail, newest first, and delivers none. */
export async function startMailbox(port = 0, options: SMTPServerOptions = {}) {
  const mails: Mail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        mails.unshift({ to: envelope.rcptTo.map(({ address }) => address).join(), subject, text });
        mails.splice(KEPT_MAILS);
        done();
      }, done);
    },
    ...options,
  });
  // A client's failed TLS handshake or reset connection must not end the process.
  smtp.on('error', () => {});
  const listener = smtp.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return {
    mails,
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    stop: promisify<void>(done => smtp.close(() => done(null))),
  };
}
