import { email } from '@sikka/contract/accounts';
import { Command } from 'commander';
import { openExistingDatabase } from '../core/db';
import { readStorageSettings } from '../settings';
import type { UserRow } from './userRow';

const roleCommand = (name: string, role: UserRow['role']) =>
  new Command(name).argument('<email>').action(async (typed: string) => {
    const address = email.safeParse(typed).data;
    if (!address) throw new Error(`"${typed}" is not an e-mail address.`);
    const db = await openExistingDatabase(readStorageSettings(process.env).dataDir);
    const { changes } = db.run('UPDATE users SET role = ? WHERE email = ?', role, address);
    db.connection.close();
    if (changes === 0) throw new Error(`No account has ${address}. They must sign in once first.`);
    console.log(`${address} is now a ${role}.`);
  });

export const grantModeratorCommand = roleCommand('grant-moderator', 'moderator').description(
  'let an account work the moderation queue',
);

export const revokeModeratorCommand = roleCommand('revoke-moderator', 'user').description(
  'make a moderator an ordinary user again',
);
