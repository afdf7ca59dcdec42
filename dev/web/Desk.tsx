import { SECOND } from '@sikka/contract/time';
import { useEffect, useState } from 'react';
import { logins } from '../samples/logins';

type Mail = Record<'to' | 'subject' | 'text', string>;

/** The test logins and the mailbox, beside the app. */
export function Desk({ isShown }: { isShown(): boolean }) {
  const [mails, setMails] = useState<Mail[]>([]);

  useEffect(() => {
    const poll = setInterval(async () => {
      if (isShown()) setMails((await (await fetch('/mailbox')).json()) as Mail[]);
    }, SECOND);
    return () => clearInterval(poll);
  }, [isShown]);

  return (
    <>
      <h2>Test logins</h2>
      <p>Sign in with one of these, or with any new address.</p>
      <ul>
        {Object.values(logins).map(({ email, displayName }) => (
          <li key={email}>
            <strong>{email}</strong> {displayName}
          </li>
        ))}
      </ul>
      <h2>Mailbox</h2>
      {mails.length === 0 && <p>Sign-in codes and alerts arrive here.</p>}
      <ul>
        {mails.map(({ to, subject, text }, index) => (
          <li key={mails.length - index}>
            <strong dir="auto">{subject}</strong>
            <details>
              <summary>{to}</summary>
              <p dir="auto">{text}</p>
            </details>
          </li>
        ))}
      </ul>
    </>
  );
}
