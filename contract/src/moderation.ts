import { z } from 'zod';
import { publicUser } from './accounts';
import { adCard } from './ads';
import { endpoint, listOf, pageQuery } from './endpoint';
import { id, text, timestamp } from './fields';
import { NOTE_LENGTH, reportReason, reportStatus, target } from './reports';
import { languages } from './vocabulary';

export const verdicts = ['hide', 'dismiss', 'restore'] as const;
export type Verdict = (typeof verdicts)[number];

export const decisionFields = z.strictObject({ reason: text(NOTE_LENGTH).min(1, 'required') });

/** What a target says at one moment. */
const content = z
  .object({
    title: z.string().optional(),
    text: z.string().optional(),
    stars: z.int().optional(),
    priceAed: z.int().nullish(),
    mileageKm: z.int().nullish(),
    vin: z.string().nullish(),
  })
  .meta({ id: 'TargetContent' });
export type Content = z.output<typeof content>;

/** The server files a `duplicate` itself, for a VIN or a plate that two sellers offer. */
const filedReason = z.enum([...reportReason.options, 'duplicate']);
export type FiledReason = z.output<typeof filedReason>;

const filedReport = z.object({
  id,
  reason: filedReason,
  note: z.string(),
  status: reportStatus,
  /** Null for a duplicate, and once the reporter has deleted their account. */
  reporter: publicUser.nullable(),
  /** The target as it was reported. Null once erased. */
  copy: content.nullable(),
  messages: z.array(z.string()),
  /** A duplicate's other ad, while it exists. */
  twin: z.object({ ad: adCard, seller: publicUser }).nullable(),
  createdAt: timestamp,
});
export type FiledReport = z.output<typeof filedReport>;

const decision = z.object({
  verdict: z.enum(verdicts),
  reason: z.string(),
  moderatorName: z.string().nullable(),
  createdAt: timestamp,
});
export type Decision = z.output<typeof decision>;

/** One target, with the gist of its reports. A case's id is its target's. */
const caseSummary = target
  .extend({
    id,
    /** Null where nobody has reported the target or acted on it. */
    status: reportStatus.nullable(),
    since: timestamp.nullable(),
    reasons: z.array(filedReason),
    reportCount: z.int(),
    owner: publicUser,
    /** Set while the target itself is hidden, whether or not its owner is. */
    hiddenReason: z.string().nullable(),
    ownerHidden: z.boolean(),
    /** The target as it is now. Null once deleted. */
    content: content.nullable(),
    ad: adCard.nullable(),
    /** Kept out of a review's content, whose copies can outlast the seller's account. */
    reviewedSeller: publicUser.pick({ id: true, displayName: true }).nullable(),
  })
  .meta({ id: 'CaseSummary' });
export type CaseSummary = z.output<typeof caseSummary>;

const caseFile = caseSummary
  .extend({
    ownerLanguage: z.enum(languages),
    reports: z.array(filedReport),
    decisions: z.array(decision),
  })
  .meta({ id: 'CaseFile' });
export type CaseFile = z.output<typeof caseFile>;

const decide = <V extends Verdict>(verdict: V, summary: string) =>
  endpoint({
    method: 'POST',
    path: `/moderation/cases/:targetType/:targetId/${verdict}`,
    summary,
    access: 'moderator',
    body: decisionFields,
  });

export const moderationEndpoints = {
  queue: endpoint({
    method: 'GET',
    path: '/moderation/cases',
    summary: 'Reports by target: open ones oldest first, closed ones by the latest decision',
    access: 'moderator',
    query: pageQuery.extend({ status: reportStatus.default('open') }),
    reply: listOf(caseSummary),
  }),
  get: endpoint({
    method: 'GET',
    path: '/moderation/cases/:targetType/:targetId',
    summary: 'Any target, with its latest reports and decisions',
    access: 'moderator',
    reply: caseFile,
  }),
  hide: decide('hide', 'Hide a target, close its reports and tell its owner why'),
  dismiss: decide('dismiss', 'Close a target’s reports and leave it as it is'),
  restore: decide('restore', 'Return a hidden target to its previous state'),
};
