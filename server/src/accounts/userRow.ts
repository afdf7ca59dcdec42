import type { Account } from '@sikka/contract/accounts';
import type { Choice } from '@sikka/contract/vocabulary';

export interface UserRow extends Omit<Account, 'avatarUrl' | 'onboarded' | 'createdAt'> {
  sellerType: Choice<'sellerType'>;
  avatarKey: string | null;
  termsAcceptedAt: number | null;
  createdAt: number;
}

export type Rating = Pick<UserRow, 'ratingAvg' | 'ratingCount'>;

export const isOnboarded = (user: Pick<UserRow, 'displayName' | 'termsAcceptedAt'>) =>
  user.displayName !== '' && user.termsAcceptedAt !== null;
