import type { FiledReason } from '@sikka/contract/moderation';
import {
  COPIED_MESSAGES,
  COPY_LIFE_DAYS,
  type NewReport,
  type Target,
} from '@sikka/contract/reports';
import { DAY, HOUR } from '@sikka/contract/time';
import { randomUUID } from 'node:crypto';
import type { AdRow } from '../ads/adRow';
import { notFound, Refusal } from '../core/errors';
import type { Context } from '../feature';
import { queueCase } from './cases';
import { subjectOf } from './subjects';

interface Filing extends Target, Pick<NewReport, 'note' | 'conversationId'> {
  reason: FiledReason;
  reporterId?: string;
  twinId?: string;
}

export function createReports(context: Context) {
  const { db, ads, jobs, now } = context;

  jobs.schedule({
    name: 'erase the copies in old reports',
    intervalMs: HOUR,
    runBatch: () =>
      db.run(
        `UPDATE reports SET copy = NULL, messages = NULL
         WHERE copy IS NOT NULL AND closedAt <= ? LIMIT 200`,
        now() - COPY_LIFE_DAYS * DAY,
      ).changes > 0,
  });

  /** What the reported user last wrote to the reporter, oldest first. */
  function copyMessages({ conversationId, reporterId, targetId }: Filing) {
    const chat = { conversationId, reporterId, targetId };
    const isTheirs = db.get(
      `SELECT 1 FROM memberships
       WHERE id = :conversationId AND userId = :reporterId AND partnerId = :targetId`,
      chat,
    );
    if (!isTheirs) throw notFound('conversation');
    const latest = db.column<string>(
      `SELECT body FROM messages
       WHERE conversationId = :conversationId AND +authorId = :targetId AND body IS NOT NULL
       ORDER BY seq DESC LIMIT ${COPIED_MESSAGES}`,
      chat,
    );
    return JSON.stringify(latest.reverse());
  }

  /** Opens a report, or amends the one that its reporter has open. Gives its id. */
  function file(filing: Filing) {
    const { targetType, targetId, reason, note = '', reporterId = null, twinId = null } = filing;
    const subject = subjectOf(context, filing);
    if (!subject?.isPublic) throw notFound(targetType);
    const { ownerId, content } = subject;
    if (ownerId === reporterId) throw new Refusal(400, 'reportOwn', 'This is your own.');

    const copy = JSON.stringify(content);
    const messages = filing.conversationId ? copyMessages(filing) : null;
    return db.transaction(() => {
      const { num, id } = db.one<{ num: number; id: string }>(
        `INSERT INTO reports (id, targetId, reporterId, twinId, reason, note, copy, messages, createdAt)
         VALUES (:id, :targetId, :reporterId, :twinId, :reason, :note, :copy, :messages, :now)
         ON CONFLICT DO UPDATE SET reason = :reason, note = iif(:note = '', note, :note),
           messages = coalesce(:messages, messages)
         RETURNING num, id`,
        {
          id: randomUUID(),
          now: now(),
          targetId,
          reporterId,
          twinId,
          reason,
          note,
          copy,
          messages,
        },
      );
      const standing = { status: 'open', place: -num, hiddenReason: null } as const;
      queueCase(context, { targetType, targetId, ownerId, ...standing });
      return id;
    });
  }

  return {
    file,

    /** Reports an active ad whose VIN or plate another seller offers, once for each pair of ads. */
    flagDuplicate(ad: AdRow) {
      const twinId = ads.duplicateOf(ad)?.id;
      if (!twinId) return;
      const isKnown = db.get(
        'SELECT 1 FROM reports WHERE targetId IN (:id, :twinId) AND twinId IN (:id, :twinId)',
        { id: ad.id, twinId },
      );
      if (!isKnown) file({ targetType: 'ad', targetId: ad.id, reason: 'duplicate', twinId });
    },
  };
}
