import { z } from 'zod';
import { publicUser } from './accounts';
import { endpoint, listOf, pageQuery } from './endpoint';
import { id, text, timestamp } from './fields';

export const REVIEW_LENGTH = 1000;
export const starScale = [1, 2, 3, 4, 5] as const;

export const reviewFields = z.strictObject({
  stars: z.int('stars').min(1, 'stars').max(5, 'stars'),
  text: text(REVIEW_LENGTH).optional(),
});
export type ReviewFields = z.output<typeof reviewFields>;

export const review = z
  .object({
    id,
    authorId: id,
    sellerId: id,
    author: publicUser.pick({ displayName: true, avatarUrl: true }),
    stars: z.int(),
    text: z.string(),
    createdAt: timestamp,
    edited: z.boolean(),
    /** Only its author is given a hidden review. */
    hidden: z.boolean(),
    hiddenReason: z.string().nullable(),
  })
  .meta({ id: 'Review' });
export type Review = z.output<typeof review>;

export const reviewEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/sellers/:id/reviews',
    summary: 'A seller’s reviews, newest first',
    access: 'public',
    query: pageQuery,
    reply: listOf(review),
  }),
  create: endpoint({
    method: 'POST',
    path: '/sellers/:id/reviews',
    summary: 'Review a seller whom you have chatted with, once',
    access: 'member',
    body: reviewFields,
    reply: review,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/reviews/:id',
    summary: 'Edit your review',
    access: 'member',
    body: reviewFields.partial(),
    reply: review,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/reviews/:id',
    summary: 'Delete your review',
    access: 'account',
  }),
};
