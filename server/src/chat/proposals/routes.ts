import {
  offerEndpoints,
  proposalActions,
  proposalEndpoints,
  viewingEndpoints,
  type Proposal,
  type ProposalContent,
  type ProposalKind,
} from '@sikka/contract/proposals';
import type { Context } from '../../feature';
import { route } from '../../http/route';
import { createClientIdError, type Envelope, type Messages } from '../messages';
import { renderCalendar } from './calendar';
import { presentProposal, type ProposalRow } from './proposalRow';
import type { Proposals } from './proposals';

export function createProposalRoutes(context: Context, messages: Messages, proposals: Proposals) {
  const { db, now } = context;

  function findOrAddProposal(sent: ProposalContent & Envelope, authorId: string) {
    const duplicate = messages.findDuplicate(sent, authorId);
    if (!duplicate) {
      return proposals.addProposal(messages.requireSender(sent.conversationId, authorId), sent);
    }
    const stored = db.get<ProposalRow>(
      'SELECT * FROM proposals WHERE id = ?',
      duplicate.proposalId,
    );
    if (stored?.kind !== sent.kind) throw createClientIdError();
    return stored;
  }

  function submitProposal<Sent extends ProposalContent & Envelope>(sent: Sent, authorId: string) {
    const row = db.transaction(() => findOrAddProposal(sent, authorId));
    return presentProposal(row, now()) as Extract<Proposal, { kind: Sent['kind'] }>;
  }

  const createKindRoutes = (kind: ProposalKind) => [
    route(proposalEndpoints[kind].get, ({ user, params }) =>
      presentProposal(proposals.getForMember(kind, params.id, user.id), now()),
    ),
    ...proposalActions.map(action =>
      route(proposalEndpoints[kind][action], ({ user, params }) =>
        db.transaction(() => {
          const row = proposals.getForMember(kind, params.id, user.id);
          return presentProposal(proposals.applyAction(row, action, user.id), now());
        }),
      ),
    ),
  ];

  return [
    route(offerEndpoints.create, ({ user, params, body }) =>
      submitProposal({ ...body, kind: 'offer', conversationId: params.id }, user.id),
    ),
    ...createKindRoutes('offer'),

    route(viewingEndpoints.create, ({ user, params, body }) =>
      submitProposal({ ...body, kind: 'viewing', conversationId: params.id }, user.id),
    ),
    ...createKindRoutes('viewing'),
    route(viewingEndpoints.calendar, ({ user, params, response }) => {
      const row = proposals.getForMember('viewing', params.id, user.id);
      const calendar = renderCalendar(context, row, user.language);
      response.set('Cache-Control', 'no-store').attachment('sikka-viewing.ics').send(calendar);
    }),
  ];
}
