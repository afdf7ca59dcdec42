import type { Proposal } from '@sikka/contract/proposals';
import { HOUR } from '@sikka/contract/time';
import { hasBlockedMailbox } from '../../accounts/hasBlockedMailbox';
import type { Context } from '../../feature';
import type { Conversations } from '../conversations';
import { IS_CURRENT, type ProposalRow } from './proposalRow';

export const REMINDER_LEAD_MS = 2 * HOUR;
const MAX_NOTIFIED_BUYERS = 100;

export type Transitions = ReturnType<typeof createTransitions>;

/** Every change of status goes through here, so that `ads.reserved` follows. Use a transaction. */
export function createTransitions(context: Context, conversations: Conversations) {
  const { db, ads, events, now } = context;

  function notifyWaitingBuyers({ adId, conversationId }: ProposalRow) {
    const waitingChats = db.all<Record<'id' | 'buyerId' | 'sellerId' | 'mailbox', string>>(
      `SELECT conversations.id, buyerId, sellerId, mailbox
       FROM conversations CROSS JOIN existing_users AS users ON users.id = buyerId
       WHERE adId = ? AND conversations.id != ? AND lastSeq > 0 AND buyerArchivedSeq IS NOT lastSeq
         AND NOT EXISTS (SELECT 1 FROM blocks WHERE blockerId = buyerId AND blockedId = sellerId)
       ORDER BY recency DESC LIMIT ${MAX_NOTIFIED_BUYERS}`,
      [adId, conversationId],
    );
    for (const { id, buyerId, sellerId, mailbox } of waitingChats) {
      if (hasBlockedMailbox(context, sellerId, mailbox)) continue;
      events.emit('reservationReleased', { userId: buyerId, conversationId: id, adId });
    }
  }

  function getReminderTime(row: ProposalRow) {
    if (row.kind !== 'viewing') return null;
    const remindAt = row.startsAt - REMINDER_LEAD_MS;
    return remindAt > now() ? remindAt : null;
  }

  function setStatus(row: ProposalRow, status: Proposal['status']): ProposalRow {
    const isAccepted = status === 'accepted';
    const remindAt = isAccepted ? getReminderTime(row) : null;
    db.run('UPDATE proposals SET status = ?, remindAt = ? WHERE id = ?', status, remindAt, row.id);

    if (row.kind === 'offer' && (isAccepted || row.status === 'accepted')) {
      ads.setReserved(row.adId, isAccepted);
      conversations.announceAdChanges([row.adId]);
      if (!isAccepted && ads.find(row.adId)?.status === 'active') notifyWaitingBuyers(row);
    } else if (status === 'expired') {
      // Any other status reaches the members with a message.
      conversations.announceChange({ id: row.conversationId });
    }
    return { ...row, status };
  }

  function expireWhere(condition: string, params: object) {
    const rows = db.all<ProposalRow>(
      `SELECT * FROM proposals WHERE ${condition} AND ${IS_CURRENT}`,
      { ...params, now: now() },
    );
    for (const row of rows) setStatus(row, 'expired');
  }

  return {
    setStatus,

    closeForRemovedAd: (adId: string) => expireWhere('adId = :adId', { adId }),

    /** The accepted offer stays, as the record of what was agreed. */
    closeForSoldAd(adId: string) {
      expireWhere(`adId = :adId AND NOT (kind = 'offer' AND status = 'accepted')`, { adId });
      ads.setReserved(adId, false);
      db.run('DELETE FROM offer_counts WHERE adId = ?', adId);
    },

    closeForOtherBuyers: (adId: string, buyerId: string) =>
      expireWhere(
        `adId = :adId AND conversationId NOT IN (
           SELECT id FROM conversations WHERE adId = :adId AND buyerId = :buyerId)`,
        { adId, buyerId },
      ),

    closeForBuyer: (buyerId: string) =>
      expireWhere('conversationId IN (SELECT id FROM conversations WHERE buyerId = :buyerId)', {
        buyerId,
      }),

    closeBetween: (userId: string, partnerId: string) =>
      expireWhere(
        `conversationId IN (
           SELECT id FROM memberships WHERE userId = :userId AND +partnerId = :partnerId)`,
        { userId, partnerId },
      ),
  };
}
