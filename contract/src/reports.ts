import { z } from 'zod';
import { endpoint } from './endpoint';
import { id, text } from './fields';

export const NOTE_LENGTH = 500;
/** How many of a reported user's latest messages go with a report from a chat. */
export const COPIED_MESSAGES = 20;
/** How long a report's copy outlasts the report's closing. */
export const COPY_LIFE_DAYS = 90;
/** How long an open case outlasts the deletion of its owner's account. */
export const RETAINED_CASE_DAYS = 90;
/** How long the hashes of something hidden are kept, to recognise it if it is published again. */
export const HIDDEN_ITEM_DAYS = 365;

/** What a report or a moderator's decision is about. */
export const target = z.object({
  targetType: z.enum(['ad', 'review', 'reply', 'user'], 'notAChoice'),
  targetId: id,
});
export type Target = z.output<typeof target>;

export const reportReason = z.enum(
  ['scam', 'misleading', 'unavailable', 'offensive', 'spam', 'other'],
  'notAChoice',
);
export type ReportReason = z.output<typeof reportReason>;

export const reportStatus = z.enum(['open', 'actioned', 'dismissed']);
export type ReportStatus = z.output<typeof reportStatus>;

export const reportFields = z.strictObject({
  reason: reportReason,
  note: text(NOTE_LENGTH).optional(),
});

const newReport = reportFields.extend({
  ...target.shape,
  conversationId: id
    .describe('Your chat with the reported user, whose latest messages in it are copied.')
    .optional(),
});
export type NewReport = z.output<typeof newReport>;

export const reportEndpoints = {
  create: endpoint({
    method: 'POST',
    path: '/reports',
    summary: 'Report an ad, a review, a reply or a user',
    access: 'member',
    body: newReport,
    reply: target
      .extend({ id, reporterId: id, reason: reportReason, status: reportStatus })
      .meta({ id: 'Report' }),
  }),
  contact: endpoint({
    method: 'GET',
    path: '/contact',
    summary: 'The operator’s address, for help, appeals and privacy requests',
    access: 'public',
    reply: z.object({ contactEmail: z.string() }),
  }),
};
