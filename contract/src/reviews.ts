import { z } from 'zod';
import { publicUser } from './accounts';
import { endpoint, listOf, pageQuery } from './endpoint';
import { id, text, timestamp } from './fields';

export const REVIEW_LENGTH = 1000;
export const starScale = [1, 2, 3, 4, 5] as const;

export const reviewFields = z.strictObject({
  stars: z.int('stars').min(1, 'stars').max(5, 'stars'),
  text: text(REVIEW_LENGTH).optional(),
  bought: z.boolean().describe('States in public that you bought from this seller.').optional(),
});
export type ReviewFields = z.output<typeof reviewFields>;

export const replyFields = z.strictObject({ text: text(REVIEW_LENGTH).min(1, 'required') });

const reply = z.object({
  id,
  text: z.string(),
  createdAt: timestamp,
  edited: z.boolean(),
  /** Only the seller is given their hidden reply. */
  hiddenReason: z.string().nullable(),
});
export type ReviewReply = z.output<typeof reply>;

const purchaseAnswer = z.enum(['confirmed', 'denied'], 'notAChoice');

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
    // The defaults are for reviews that a phone has cached.
    purchase: z
      .enum([...purchaseAnswer.options, 'unanswered'])
      .nullable()
      .default(null)
      .describe("The seller's answer, if the author states that they bought from them."),
    chatUnanswered: z
      .boolean()
      .default(false)
      .describe('Whether the seller has never written to the author.'),
    reply: reply.nullable().default(null),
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
  saveReply: endpoint({
    method: 'PUT',
    path: '/reviews/:id/reply',
    summary: 'Write or edit your one public reply to a review of you',
    access: 'member',
    body: replyFields,
    reply: review,
  }),
  removeReply: endpoint({
    method: 'DELETE',
    path: '/reviews/:id/reply',
    summary: 'Delete your reply',
    access: 'account',
  }),
  answerPurchase: endpoint({
    method: 'PUT',
    path: '/reviews/:id/purchase',
    summary: 'Confirm or deny that the author of a review of you bought from you',
    access: 'member',
    body: z.strictObject({ answer: purchaseAnswer }),
    reply: review,
  }),
};
