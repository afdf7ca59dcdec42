import { MINUTE } from '@sikka/contract/time';
import { onEvent } from '../core/events';
import type { Context } from '../feature';
import type { Conversations } from './conversations';
import type { Membership } from './rows';

interface PartnerChange {
  userId: string;
  partnerId: string;
  shouldWarn: 0 | 1;
}

/** False for a seller who never opened the conversation, so that spam causes no warning. */
const hasTakenPart = ({ side, lastSeq, readSeq }: Membership) =>
  side === 'buyer' ? lastSeq > 0 : readSeq > 0;

/** Updates the chats of a user who is hidden or restored, in the background. Returns the listener. */
export function watchHiddenPartners(context: Context, conversations: Conversations) {
  const { db, events, jobs, users } = context;

  function applyNextChange() {
    const change = db.get<PartnerChange>('SELECT * FROM partner_change_backlog LIMIT 1');
    if (!change) return false;
    const { userId, partnerId } = change;
    db.run('DELETE FROM partner_change_backlog WHERE userId = ? AND partnerId = ?', [
      userId,
      partnerId,
    ]);
    const isPartnerHidden = !!users.find(partnerId)?.hiddenReason;
    const memberships = db.all<Membership>(
      'SELECT * FROM memberships WHERE userId = ? AND +partnerId = ? ORDER BY recency DESC',
      [userId, partnerId],
    );
    for (const membership of memberships) conversations.recountUnread(membership, isPartnerHidden);
    conversations.announceChange({ userId, partnerId });

    const conversationId = memberships.find(hasTakenPart)?.id;
    if (isPartnerHidden && change.shouldWarn && conversationId) {
      events.emit('partnerHidden', { userId, partnerId, conversationId });
    }
    return true;
  }

  const processBacklog = jobs.schedule({
    name: 'update the chats of hidden and restored users',
    intervalMs: MINUTE,
    runBatch: batch => batch.runSteps(applyNextChange),
  });

  return onEvent('userChanged', ({ before, after }) => {
    if (before.hiddenReason === after.hiddenReason) return;
    db.run(
      `REPLACE INTO partner_change_backlog
       SELECT userId, partnerId, 1 FROM memberships WHERE partnerId = ? AND userId IS NOT NULL`,
      after.id,
    );
    db.afterCommit(processBacklog);
  });
}
