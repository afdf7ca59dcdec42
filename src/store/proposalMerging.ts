import type { Proposal } from '@sikka/contract/proposals';

/** A status only ever moves to a higher rank. */
const statusRanks: Record<Proposal['status'], number> = {
  open: 0,
  accepted: 1,
  declined: 2,
  withdrawn: 2,
  replaced: 2,
  expired: 2,
};

/** The newer of two proposals, or of two versions of one, in whichever order they arrived. */
export function getNewerProposal<Kind extends Proposal>(known?: Kind, received?: Kind) {
  if (!known || !received) return known ?? received;
  const order =
    known.seq - received.seq || statusRanks[known.status] - statusRanks[received.status];
  return order > 0 ? known : received;
}

/** Whether a proposal can still be answered or cancelled. */
export const isCurrent = (proposal?: Proposal) =>
  proposal?.status === 'open' ||
  (proposal?.status === 'accepted' &&
    (proposal.kind === 'offer' || Date.parse(proposal.startsAt) > Date.now()));

/** A message's copy of a proposal, updated from the conversation's latest of that kind. */
export function resolveProposal(copy: Proposal, latest: Proposal | undefined): Proposal {
  const newer = getNewerProposal(copy, latest) ?? copy;
  if (newer.id === copy.id) return newer;
  return isCurrent(copy) ? { ...copy, status: 'replaced' } : copy;
}
