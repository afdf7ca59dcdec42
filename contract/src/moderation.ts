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
    reviewCount: z.int().optional(),
  })
  .meta({ id: 'TargetContent' });
export type Content = z.output<typeof content>;

/** A case can also be about the reviews that new accounts gave one seller. */
export const caseTarget = target.extend({
  targetType: z.enum([...target.shape.targetType.options, 'reviewBurst'], 'notAChoice'),
});
export type CaseTarget = z.output<typeof caseTarget>;

/** The reasons of the reports that the server files itself. */
export const flagReasons = [
  'duplicate',
  'copiedPhoto',
  'hiddenMatch',
  'paymentRequest',
  'impersonation',
  'cheapAds',
  'reviewBurst',
] as const;
export type FlagReason = (typeof flagReasons)[number];

const filedReason = z.enum([...reportReason.options, ...flagReasons]);
export type FiledReason = z.output<typeof filedReason>;

const matchKind = z.enum(['photo', 'vin', 'plate', 'phone']);
export type MatchKind = z.output<typeof matchKind>;

const risk = z.enum(['high', 'medium', 'low']);
export type Risk = z.output<typeof risk>;

/** What an automatic check found. Each reason has its own parts. */
const evidence = z
  .object({
    /** The target's photo and the earlier one that it matches. A deleted photo is null. */
    photos: z.array(z.object({ url: z.string().nullable(), earlierUrl: z.string().nullable() })),
    hiddenItem: z.object({
      /** Null for a user. */
      adTitle: z.string().nullable(),
      reason: z.string(),
      hiddenAt: timestamp,
      matches: z.array(matchKind),
    }),
    excerpt: z.string(),
    ads: z.array(adCard),
  })
  .partial();
export type Evidence = z.output<typeof evidence>;

const filedReport = z.object({
  id,
  reason: filedReason,
  note: z.string(),
  status: reportStatus,
  /** Null for an automatic report, and once the reporter has deleted their account. */
  reporter: publicUser.nullable(),
  /** The target as it was reported. Null once erased. */
  copy: content.nullable(),
  messages: z.array(z.string()),
  /** The ad that the target resembles, while it exists. */
  twin: z.object({ ad: adCard, seller: publicUser }).nullable(),
  /** The user whose name or phone number the target has, while they exist. */
  twinUser: publicUser.nullable().default(null),
  evidence: evidence.default({}),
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
const caseSummary = caseTarget
  .extend({
    id,
    /** Null where nobody has reported the target or acted on it. */
    status: reportStatus.nullable(),
    since: timestamp.nullable(),
    reasons: z.array(filedReason),
    reportCount: z.int(),
    /** Set while the case is open. */
    risk: risk.nullable().default(null),
    /** After `ownerDeletedAt`, another account of the same mailbox, or null if it has none. */
    owner: publicUser.nullable(),
    ownerDeletedAt: timestamp.nullable().default(null),
    /** The other cases of the owner's mailbox, and how many of them hide their target. */
    otherCaseCount: z.int().default(0),
    hiddenCaseCount: z.int().default(0),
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
    /** The latest of the cases that `otherCaseCount` counts. */
    otherCases: z.array(caseSummary).default([]),
    /** The other accounts of the owner's mailbox, which are hidden and restored with the owner. */
    otherAccounts: z.array(publicUser).default([]),
    /** The latest reviews of a `reviewBurst`. */
    reviews: z
      .array(z.object({ id, author: publicUser, stars: z.int(), text: z.string() }))
      .default([]),
  })
  .meta({ id: 'CaseFile' });
export type CaseFile = z.output<typeof caseFile>;

const decide = <V extends Verdict>(verdict: V, summary: string) =>
  endpoint({
    method: 'POST',
    path: `/moderation/cases/:targetType/:targetId/${verdict}`,
    summary,
    access: 'moderator',
    body: decisionFields.extend({
      requireChange: z
        .boolean()
        .describe('Refuse with 409 if the decision would change nothing.')
        .optional(),
    }),
  });

export const moderationEndpoints = {
  queue: endpoint({
    method: 'GET',
    path: '/moderation/cases',
    summary: 'Reports by target: open ones riskiest first, closed ones by the latest decision',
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
