import type { Account } from '@sikka/contract/accounts';

export interface UserRow extends Omit<Account, 'avatarUrl' | 'onboarded' | 'createdAt'> {
  avatarKey: string | null;
  termsAcceptedAt: number | null;
  createdAt: number;
}

export const isOnboarded = (user: Pick<UserRow, 'displayName' | 'termsAcceptedAt'>) =>
  user.displayName !== '' && user.termsAcceptedAt !== null;
