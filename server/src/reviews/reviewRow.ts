import type { Review } from '@sikka/contract/reviews';
import { isoTime } from '@sikka/contract/time';
import type { UserRow } from '../accounts/userRow';
import type { Context } from '../feature';

export interface ReviewRow extends Omit<Review, 'author' | 'createdAt' | 'edited' | 'hidden'> {
  num: number;
  edited: 0 | 1;
  createdAt: number;
}

export type Author = Pick<UserRow, 'displayName' | 'avatarKey'>;

export const presentReview = (
  { media }: Context,
  row: ReviewRow,
  { displayName, avatarKey }: Author,
): Review => ({
  id: row.id,
  authorId: row.authorId,
  sellerId: row.sellerId,
  author: { displayName, avatarUrl: avatarKey && media.publicCardUrl(avatarKey) },
  stars: row.stars,
  text: row.text,
  createdAt: isoTime(row.createdAt),
  edited: row.edited === 1,
  hidden: row.hiddenReason !== null,
  hiddenReason: row.hiddenReason,
});
