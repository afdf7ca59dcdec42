import type { Review } from '@sikka/contract/reviews';

export interface ReviewRow extends Pick<
  Review,
  'id' | 'authorId' | 'sellerId' | 'stars' | 'text' | 'hiddenReason'
> {
  num: number;
  edited: 0 | 1;
  bought: 0 | 1;
  purchaseAnswer: 'confirmed' | 'denied' | null;
  createdAt: number;
}

export interface ReplyRow {
  id: string;
  reviewId: string;
  text: string;
  hiddenReason: string | null;
  edited: 0 | 1;
  createdAt: number;
}
