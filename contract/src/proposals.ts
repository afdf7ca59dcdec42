import { z } from 'zod';
import { endpoint } from './endpoint';
import { coordinates, id, priceAed, timestamp } from './fields';

// A proposal is an offer or a viewing: one member of a conversation makes it, and the other answers.

export const OFFER_LIFETIME_DAYS = 3;
/** A buyer's offers on one ad. Each offer from the seller allows one more. */
export const OFFERS_PER_BUYER = 5;
export const VIEWING_RANGE_DAYS = 30;

export const proposalActions = ['accept', 'decline', 'withdraw'] as const;
export type ProposalAction = (typeof proposalActions)[number];

/** What a message reports about its proposal. `cancelled` is a withdrawal after acceptance. */
export const proposalEvent = z.enum([
  'proposed',
  'autoDeclined',
  'accepted',
  'declined',
  'withdrawn',
  'cancelled',
]);
export type ProposalEvent = z.output<typeof proposalEvent>;

export const offerTerms = z.object({ amountAed: priceAed });
const viewingTerms = z.object({
  startsAt: z.iso.datetime({ offset: true }),
  place: coordinates.optional(),
});

export const offerContent = offerTerms.extend({ kind: z.literal('offer') });
export const viewingContent = viewingTerms.extend({ kind: z.literal('viewing') });
export type ProposalContent = z.output<typeof offerContent | typeof viewingContent>;
export type ProposalKind = ProposalContent['kind'];

const proposalHeader = z.object({
  id,
  conversationId: id,
  seq: z.int().describe('The message that proposed it.'),
  authorId: id,
  status: z.enum(['open', 'accepted', 'declined', 'withdrawn', 'replaced', 'expired']),
  expiresAt: timestamp.describe('When it expires if it is still open.'),
});

export const offer = proposalHeader
  .extend({ kind: z.literal('offer'), amountAed: z.int() })
  .meta({ id: 'Offer' });

export const viewing = proposalHeader.extend(viewingContent.shape).meta({ id: 'Viewing' });

export const proposal = z.discriminatedUnion('kind', [offer, viewing]);
export type Proposal = z.output<typeof proposal>;

function defineEndpoints<Kind extends ProposalKind, Schema extends z.ZodType>(
  kind: Kind,
  reply: Schema,
) {
  const defineAction = <Action extends ProposalAction>(action: Action, summary: string) =>
    endpoint({ method: 'POST', path: `/${kind}s/:id/${action}`, summary, access: 'member', reply });
  return {
    get: endpoint({
      method: 'GET',
      path: `/${kind}s/:id`,
      summary: `One ${kind}`,
      access: 'account',
      reply,
    }),
    accept: defineAction('accept', `Accept the other member's ${kind}`),
    decline: defineAction('decline', `Decline the other member's ${kind}`),
    withdraw: defineAction('withdraw', `Withdraw your open ${kind}, or either's accepted one`),
  };
}

export const offerEndpoints = {
  create: endpoint({
    method: 'POST',
    path: '/conversations/:id/offers',
    summary: 'Make an offer, which replaces the open one',
    access: 'member',
    body: offerTerms.extend({ clientId: id }),
    reply: offer,
  }),
  ...defineEndpoints('offer', offer),
};

export const viewingEndpoints = {
  create: endpoint({
    method: 'POST',
    path: '/conversations/:id/viewings',
    summary: 'Propose a viewing, which replaces the open or accepted one',
    access: 'member',
    body: viewingTerms.extend({ clientId: id }),
    reply: viewing,
  }),
  ...defineEndpoints('viewing', viewing),
  calendar: endpoint({
    method: 'GET',
    path: '/viewings/:id/calendar',
    summary: 'An accepted viewing as an iCalendar file',
    access: 'account',
    produces: 'text/calendar',
  }),
};

export const proposalEndpoints = { offer: offerEndpoints, viewing: viewingEndpoints };
