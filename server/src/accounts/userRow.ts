import type { Account } from '@sikka/contract/accounts';
import type { Choice } from '@sikka/contract/vocabulary';

type DerivedField =
  'avatarUrl' | 'onboarded' | 'createdAt' | 'isLicenceChecked' | 'showPhoneByDefault';

export interface UserRow extends Omit<Account, DerivedField> {
  sellerType: Choice<'sellerType'>;
  /** Equal for accounts whose addresses are aliases of each other. */
  mailbox: string;
  avatarKey: string | null;
  showPhoneByDefault: 0 | 1;
  /** Set while the user shows "Licence checked". */
  licenceExpiresAt: number | null;
  termsAcceptedAt: number | null;
  createdAt: number;
}

export type Rating = Pick<UserRow, 'ratingAvg' | 'ratingCount'>;

export const isOnboarded = (user: Pick<UserRow, 'displayName' | 'termsAcceptedAt'>) =>
  user.displayName !== '' && user.termsAcceptedAt !== null;
