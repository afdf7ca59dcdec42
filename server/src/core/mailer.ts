import { SECOND } from '@sikka/contract/time';
import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

// Short enough that a dead mail server is reported before the app's own 10 seconds run out.
const CONNECT_TIMEOUT = 4 * SECOND;

export function smtpMailer({ smtpUrl, mailFrom }: Settings): Mailer {
  const transport = createTransport({
    url: smtpUrl,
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
