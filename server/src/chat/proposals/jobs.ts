import { MINUTE } from '@sikka/contract/time';
import type { Context } from '../../feature';
import type { ProposalRow } from './proposalRow';
import type { Transitions } from './transitions';

export function scheduleProposalJobs({ db, jobs, events, now }: Context, transitions: Transitions) {
  /** Returns false if no proposal was due. */
  function expireNextProposal() {
    const row = db.get<ProposalRow>(
      `SELECT * FROM proposals WHERE status = 'open' AND expiresAt <= ? LIMIT 1`,
      now(),
    );
    if (row) transitions.setStatus(row, 'expired');
    return row !== undefined;
  }

  /** Returns false if no reminder was due. */
  function sendNextReminder() {
    const viewing = db.get<ProposalRow & { kind: 'viewing' }>(
      'UPDATE proposals SET remindAt = NULL WHERE remindAt <= ? RETURNING * LIMIT 1',
      now(),
    );
    if (!viewing) return false;
    const { conversationId, adId, startsAt } = viewing;
    // The server may have been down until after the viewing.
    if (startsAt <= now()) return true;
    const userIds = db.column<string>(
      'SELECT userId FROM memberships WHERE id = ?',
      conversationId,
    );
    for (const userId of userIds) {
      events.emit('viewingDue', { userId, conversationId, adId, startsAt });
    }
    return true;
  }

  jobs.schedule({
    name: 'expire proposals and send viewing reminders',
    intervalMs: MINUTE,
    runBatch: batch => batch.runSteps(() => sendNextReminder() || expireNextProposal()),
  });
}
