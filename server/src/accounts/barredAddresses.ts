import type { Core } from '../core/core';
import { keyedHash, readPermanentSecret } from '../core/secrets';
import { getMailbox, removeTag } from './mailbox';

type Dependencies = Pick<Core, 'db' | 'settings'>;

/**
 * Version 0.1.0 keyed its hashes with APP_SECRET, and they cannot be rekeyed without the addresses.
 * Returns that secret if the database has such hashes, and throws if the settings no longer have it.
 */
function findOriginalSecret({ db, settings }: Dependencies) {
  const stored = db.get<{ fingerprint: string | null }>('SELECT * FROM original_secret');
  if (!stored) return undefined;
  const fingerprint = keyedHash(settings.originalSecret, 'fingerprint', '');
  if (stored.fingerprint === null) {
    db.run('UPDATE original_secret SET fingerprint = ?', fingerprint);
  } else if (stored.fingerprint !== fingerprint) {
    throw new Error(
      'APP_SECRET has changed, and the addresses that version 0.1.0 barred are hashed with its ' +
        'original value. Set ORIGINAL_APP_SECRET to that value.',
    );
  }
  return settings.originalSecret;
}

/** The mailboxes of banned users who have deleted their account, stored as keyed hashes. */
export function createBarredAddresses({ db, settings }: Dependencies) {
  const permanentSecret = readPermanentSecret(db);
  const originalSecret = findOriginalSecret({ db, settings });
  const hashMailbox = (mailbox: string) => keyedHash(permanentSecret, 'barred', mailbox);

  /** Version 0.1.0 hashed the address as it was typed, which may be any of these forms. */
  const listOriginalHashes = (email: string) =>
    originalSecret
      ? [email, removeTag(email), getMailbox(email)].map(address =>
          keyedHash(originalSecret, 'barred', address),
        )
      : [];

  return {
    hashMailbox,

    setBarred: (mailboxHash: string, isBarred: boolean) =>
      isBarred
        ? db.run('INSERT OR IGNORE INTO barred_addresses VALUES (?)', mailboxHash)
        : db.run('DELETE FROM barred_addresses WHERE emailHash = ?', mailboxHash),

    has: (email: string) =>
      [hashMailbox(getMailbox(email)), ...listOriginalHashes(email)].some(hash =>
        db.get('SELECT 1 FROM barred_addresses WHERE emailHash = ?', hash),
      ),
  };
}
