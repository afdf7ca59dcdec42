import {
  OFFER_LIFETIME_DAYS,
  type ProposalAction,
  type ProposalContent,
  type ProposalEvent,
  type ProposalKind,
} from '@sikka/contract/proposals';
import { describeProposal } from '@sikka/contract/proposalText';
import { DAY } from '@sikka/contract/time';
import { randomUUID } from 'node:crypto';
import { hasBlockedMailbox } from '../../accounts/hasBlockedMailbox';
import { notFound, Refusal } from '../../core/errors';
import type { Context } from '../../feature';
import type { Messages, Sender } from '../messages';
import { countOffer } from './offerAllowance';
import {
  getStatus,
  IS_CURRENT,
  presentProposal,
  type ProposalRow,
  type TermColumns,
} from './proposalRow';
import {
  isBelowMinimum,
  requireAllowedAction,
  requireAvailableAd,
  requireViewingTime,
} from './rules';
import type { Transitions } from './transitions';

const statusAfter = { accept: 'accepted', decline: 'declined', withdraw: 'withdrawn' } as const;

function toTermColumns(content: ProposalContent): TermColumns {
  if (content.kind === 'offer') return { kind: 'offer', amountAed: content.amountAed };
  const { lat = null, lng = null } = content.place ?? {};
  return { kind: 'viewing', startsAt: Date.parse(content.startsAt), lat, lng };
}

export type Proposals = ReturnType<typeof createProposals>;

/** What members do with offers and viewings. Each change is also a message. Use a transaction. */
export function createProposals(context: Context, messages: Messages, transitions: Transitions) {
  const { db, ads, users, now } = context;

  /** The text is what a notification says, and what a client that ignores `proposal` shows. */
  function postMessage(sender: Sender, row: ProposalRow, event: ProposalEvent, clientId: string) {
    const proposal = presentProposal(row, now());
    const body = describeProposal(proposal, event, users.get(sender.recipientId).language);
    messages.storeMessage(sender, { kind: 'text', body, clientId, proposal, proposalEvent: event });
  }

  function replaceCurrent(conversationId: string, kind: ProposalKind) {
    const current = db.get<ProposalRow>(
      `SELECT * FROM proposals
       WHERE conversationId = :conversationId AND kind = :kind AND ${IS_CURRENT}`,
      { conversationId, kind, now: now() },
    );
    if (current?.kind === 'offer' && current.status === 'accepted') {
      throw new Refusal(409, 'alreadyAccepted', 'Withdraw the accepted offer to make another.');
    }
    if (current) transitions.setStatus(current, 'replaced');
  }

  function addProposal(sender: Sender, content: ProposalContent & { clientId: string }) {
    const { conversationId, authorId, membership } = sender;
    const { adId } = db.one<{ adId: string }>(
      'SELECT adId FROM conversations WHERE id = ?',
      conversationId,
    );
    const ad = requireAvailableAd(ads.find(adId), content.kind);
    const terms = toTermColumns(content);
    if (terms.kind === 'offer') countOffer(context, adId, sender);
    if (terms.kind === 'viewing') requireViewingTime(terms.startsAt, now());
    replaceCurrent(conversationId, terms.kind);

    const isBuyerOffer = terms.kind === 'offer' && membership.side === 'buyer';
    const isAutoDeclined = isBuyerOffer && isBelowMinimum(terms.amountAed, ad);
    const row: ProposalRow = {
      ...terms,
      id: randomUUID(),
      conversationId,
      seq: membership.lastSeq + 1,
      adId,
      authorId,
      status: isAutoDeclined ? 'declined' : 'open',
      expiresAt: terms.kind === 'viewing' ? terms.startsAt : now() + OFFER_LIFETIME_DAYS * DAY,
    };
    db.run(
      `INSERT INTO proposals (id, kind, conversationId, seq, adId, authorId, status, expiresAt,
         amountAed, startsAt, lat, lng)
       VALUES (:id, :kind, :conversationId, :seq, :adId, :authorId, :status, :expiresAt,
         :amountAed, :startsAt, :lat, :lng)`,
      { amountAed: null, startsAt: null, lat: null, lng: null, ...row },
    );
    postMessage(sender, row, isAutoDeclined ? 'autoDeclined' : 'proposed', content.clientId);
    return row;
  }

  function isBlockedByPartner(conversationId: string, userId: string) {
    const [partnerId] = db.column<string | null>(
      'SELECT partnerId FROM memberships WHERE id = ? AND userId = ?',
      [conversationId, userId],
    );
    return !!partnerId && hasBlockedMailbox(context, partnerId, users.get(userId).mailbox);
  }

  function applyAction(row: ProposalRow, action: ProposalAction, userId: string) {
    const status = getStatus(row, now());
    // A block leaves the agreements of the mailbox's other accounts, which end them with no message.
    const isCancellation = action === 'withdraw' && status === 'accepted';
    if (isCancellation && isBlockedByPartner(row.conversationId, userId)) {
      return transitions.setStatus(row, 'expired');
    }

    const sender = messages.requireSender(row.conversationId, userId);
    const isAuthor = row.authorId === userId;
    // A request whose reply was lost can be sent again.
    if (status === statusAfter[action] && (action === 'withdraw' || !isAuthor)) return row;

    // The ad is checked first, because "sold" explains more than "expired".
    const ad = action === 'accept' ? requireAvailableAd(ads.find(row.adId), row.kind) : undefined;
    requireAllowedAction(action, status, isAuthor);
    if (ad?.reserved && row.kind === 'offer') {
      throw new Refusal(409, 'adReserved', 'Another offer on this ad is accepted.');
    }

    const changed = transitions.setStatus(row, statusAfter[action]);
    const event = status === 'accepted' ? 'cancelled' : statusAfter[action];
    postMessage(sender, changed, event, randomUUID());
    return changed;
  }

  function getForMember(kind: ProposalKind, id: string, userId: string) {
    const row = db.get<ProposalRow>(
      `SELECT proposals.* FROM proposals CROSS JOIN conversations ON conversations.id = conversationId
       WHERE proposals.id = ? AND kind = ? AND ? IN (buyerId, sellerId)`,
      [id, kind, userId],
    );
    if (!row) throw notFound(kind);
    return row;
  }

  return { addProposal, applyAction, getForMember };
}
