import type { Proposal } from '@sikka/contract/proposals';
import { isoTime } from '@sikka/contract/time';

export type TermColumns =
  | { kind: 'offer'; amountAed: number }
  | { kind: 'viewing'; startsAt: number; lat: number | null; lng: number | null };

export type ProposalRow = TermColumns &
  Pick<Proposal, 'id' | 'conversationId' | 'seq' | 'authorId' | 'status'> & {
    adId: string;
    expiresAt: number;
  };

/** An open proposal expires at `expiresAt`, even before the job has stored that. */
export const getStatus = (row: ProposalRow, now: number) =>
  row.status === 'open' && row.expiresAt <= now ? 'expired' : row.status;

/** SQL that takes `:now`. A viewing's `expiresAt` is its start, so a past one is not current. */
export const IS_CURRENT = `status IN ('open', 'accepted')
  AND (expiresAt > :now OR kind = 'offer' AND status = 'accepted')`;

export function presentProposal(row: ProposalRow, now: number): Proposal {
  const header = {
    id: row.id,
    conversationId: row.conversationId,
    seq: row.seq,
    authorId: row.authorId,
    status: getStatus(row, now),
    expiresAt: isoTime(row.expiresAt),
  };
  if (row.kind === 'offer') return { ...header, kind: row.kind, amountAed: row.amountAed };
  const { kind, lat, lng } = row;
  const place = lat === null || lng === null ? undefined : { lat, lng };
  return { ...header, kind, startsAt: isoTime(row.startsAt), place };
}
