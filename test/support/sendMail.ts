// Sends one e-mail through SMTP_URL. It is a script because Node reads NODE_EXTRA_CA_CERTS at start.
import { smtpMailer } from '../../server/src/core/mailer';

const mailer = smtpMailer({ smtpUrl: process.env.SMTP_URL, mailFrom: 'hello@sikka.example' });
await mailer.send({ to: 'layla@example.com', subject: 'Your code', text: '123456' });
