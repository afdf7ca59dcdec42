import { SECOND } from '@sikka/contract/time';
import { isIPv4 } from 'node:net';
import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

// Short enough that a dead mail server is reported before the app's own 10 seconds run out.
const CONNECT_TIMEOUT = 4 * SECOND;

const isLoopbackHost = (hostname: string) =>
  ['localhost', '[::1]'].includes(hostname) || (isIPv4(hostname) && hostname.startsWith('127.'));

export function smtpMailer({ smtpUrl, mailFrom }: Settings): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    // Without this, a server that offers no STARTTLS gets the password and the codes in plaintext.
    requireTLS: !isLoopbackHost(new URL(smtpUrl).hostname),
    connectionTimeout: CONNECT_TIMEOUT,
    greetingTimeout: CONNECT_TIMEOUT,
    socketTimeout: 2 * CONNECT_TIMEOUT,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from: mailFrom });
    },
  };
}
