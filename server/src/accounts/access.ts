import type { Access } from '@sikka/contract/endpoint';
import { Refusal, unauthorized } from '../core/errors';
import { isOnboarded, type UserRow } from './userRow';

export type AccessFields = Pick<
  UserRow,
  'role' | 'hiddenReason' | 'displayName' | 'termsAcceptedAt'
>;

export function requireAccess(access: Access, user: AccessFields | undefined) {
  if (access === 'public') return;
  if (!user) throw unauthorized();
  if (access === 'account') return;
  if (user.hiddenReason !== null) {
    throw new Refusal(403, 'accountHidden', 'A moderator has hidden this account.');
  }
  if (access === 'moderator' && user.role !== 'moderator') {
    throw new Refusal(403, 'forbidden', 'Only a moderator can do this.');
  }
  if (!isOnboarded(user)) {
    throw new Refusal(403, 'profileIncomplete', 'Send displayName and acceptTerms to /me first.');
  }
}
