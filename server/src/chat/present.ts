import { NO_CONTENT, type Caution, type Conversation, type Message } from '@sikka/contract/chat';
import type { Proposal } from '@sikka/contract/proposals';
import { isoTime } from '@sikka/contract/time';
import { hasBlockedMailbox } from '../accounts/hasBlockedMailbox';
import type { UserRow } from '../accounts/userRow';
import type { Context } from '../feature';
import type { MediaRow } from '../media/mediaRow';
import { cautionFor } from './cautions';
import { presentProposal, type ProposalRow } from './proposals/proposalRow';
import type { Membership, MessageRow } from './rows';

/** What a message's row refers to. */
interface References {
  file?: MediaRow;
  proposal?: Proposal;
}

function presentContent({ media }: Context, row: MessageRow, { file, proposal }: References) {
  const { kind, body, mediaKey, lat, lng, proposalEvent } = row;
  switch (kind) {
    case 'text':
      return {
        ...NO_CONTENT,
        kind,
        body: body ?? '',
        ...(proposal && proposalEvent && { proposal, proposalEvent }),
      };
    case 'location':
      return { ...NO_CONTENT, kind, lat, lng };
    case 'photo':
    case 'video':
    case 'file':
      return { ...NO_CONTENT, kind, mediaKey, media: file ? media.present(file) : null };
  }
}

function presentCaution(caution: Caution | null): Pick<Message, 'caution' | 'cautionDetail'> {
  if (caution === 'overpayment') return { caution: 'receipt', cautionDetail: caution };
  if (caution === 'abroad') return { caution: 'deposit', cautionDetail: caution };
  return { caution };
}

export const presentMessage = (
  context: Context,
  row: MessageRow,
  references: References,
  readerId: string,
): Message => ({
  id: `${row.conversationId}.${row.seq}`,
  conversationId: row.conversationId,
  seq: row.seq,
  clientId: row.clientId,
  authorId: row.authorId,
  ...presentContent(context, row, references),
  sentAt: isoTime(row.sentAt),
  state: 'sent',
  ...presentCaution(
    row.authorId === readerId ? null : cautionFor(row.body ?? references.file?.fileName ?? ''),
  ),
});

/** Shows the messages of a deleted account as they will be once its erasure has reached them. */
function anonymiseDeletedAuthors({ db }: Context, rows: MessageRow[]) {
  const authorIds = db.column<string | null>(
    'SELECT id FROM existing_users WHERE id IN (SELECT value FROM json_each(?))',
    JSON.stringify(rows.map(row => row.authorId)),
  );
  const erasedFields = { authorId: null, mediaKey: null, lat: null, lng: null };
  return rows.map(row =>
    authorIds.includes(row.authorId)
      ? row
      : { ...row, ...erasedFields, body: row.proposalId ? null : row.body },
  );
}

export function presentMessages(context: Context, storedRows: MessageRow[], readerId: string) {
  const rows = anonymiseDeletedAuthors(context, storedRows);
  const files = context.db.all<MediaRow>(
    'SELECT * FROM media WHERE key IN (SELECT value FROM json_each(?))',
    JSON.stringify(rows.flatMap(row => row.mediaKey ?? [])),
  );
  const proposals = context.db
    .all<ProposalRow>(
      'SELECT * FROM proposals WHERE id IN (SELECT value FROM json_each(?))',
      JSON.stringify(rows.flatMap(row => row.proposalId ?? [])),
    )
    .map(row => presentProposal(row, context.now()));
  return rows.map(row => {
    const file = files.find(({ key }) => key === row.mediaKey);
    const proposal = proposals.find(({ id }) => id === row.proposalId);
    return presentMessage(context, row, { file, proposal }, readerId);
  });
}

/** Looks up all that these conversations show, and gives the function that presents each. */
export function conversationPresenter(context: Context, rows: Membership[], reader: UserRow) {
  const { db, cards, users } = context;
  const adIds = rows.map(row => row.adId);
  const partnerIds = rows.flatMap(row => row.partnerId ?? []);
  const ads = cards.visibleByIds(adIds, reader);
  const partners = users.publicByIds(partnerIds);
  const blockedIds = db.column<string | null>(
    `SELECT blockedId FROM blocks
     WHERE blockerId = ? AND blockedId IN (SELECT value FROM json_each(?))`,
    reader.id,
    JSON.stringify(partnerIds),
  );
  const hiddenIds = db.column<string | null>(
    `SELECT id FROM existing_users
     WHERE id IN (SELECT value FROM json_each(?)) AND hiddenReason IS NOT NULL`,
    JSON.stringify(partnerIds),
  );
  const lastRows = db.all<MessageRow>(
    `SELECT messages.* FROM conversations CROSS JOIN messages ON conversationId = id AND seq = lastSeq
     WHERE id IN (SELECT value FROM json_each(?))`,
    JSON.stringify(rows.map(row => row.id)),
  );
  const lastMessages = presentMessages(context, lastRows, reader.id);
  // With max(), SQLite takes the other columns from the row that has the maximum.
  const latestProposals = db
    .all<ProposalRow>(
      `SELECT *, max(seq) FROM proposals
       WHERE conversationId IN (SELECT value FROM json_each(?)) GROUP BY conversationId, kind`,
      JSON.stringify(rows.map(row => row.id)),
    )
    .map(row => presentProposal(row, context.now()));

  return (row: Membership): Conversation => {
    const lastMessage = lastMessages.find(message => message.conversationId === row.id) ?? null;
    const proposals = latestProposals.filter(proposal => proposal.conversationId === row.id);
    const partner = partners.get(row.partnerId ?? '') ?? null;
    return {
      id: row.id,
      externalChatId: row.id,
      adId: row.adId,
      adKind: row.adKind,
      ad: ads.get(row.adId) ?? null,
      buyerId: row.buyerId,
      sellerId: row.sellerId,
      partner,
      blocked: blockedIds.includes(row.partnerId),
      blockedByPartner: !!partner && hasBlockedMailbox(context, partner.id, reader.mailbox),
      partnerHidden: hiddenIds.includes(row.partnerId),
      archived: row.isArchived === 1,
      offer: proposals.find(proposal => proposal.kind === 'offer'),
      viewing: proposals.find(proposal => proposal.kind === 'viewing'),
      lastSeq: row.lastSeq,
      lastMessage,
      lastMessageAt: lastMessage?.sentAt ?? null,
      readSeq: row.readSeq,
      partnerReadSeq: row.partnerReadSeq,
      unreadCount: row.unreadCount,
      createdAt: isoTime(row.createdAt),
    };
  };
}
