import type { CaseTarget, FiledReason } from '@sikka/contract/moderation';
import { COPIED_MESSAGES, COPY_LIFE_DAYS, type NewReport } from '@sikka/contract/reports';
import { DAY, HOUR } from '@sikka/contract/time';
import { randomUUID } from 'node:crypto';
import { notFound, Refusal } from '../core/errors';
import type { Context } from '../feature';
import { findCase } from './cases';
import type { StoredEvidence } from './evidence';
import { queueByRisk } from './risk';
import { subjectOf } from './subjects';

/** Keeps one person's reports from pushing the others out of a case file. */
const MAX_OPEN_REPORTS_PER_REPORTER = 5;

export interface Filing extends CaseTarget, Pick<NewReport, 'note' | 'conversationId'> {
  reason: FiledReason;
  reporterId?: string;
  /** The ad or the trader that the target resembles. */
  twinId?: string;
  flagKey?: string;
  evidence?: StoredEvidence;
}

export function scheduleCopyErasure({ db, jobs, now }: Context) {
  jobs.schedule({
    name: 'erase the copies in old reports',
    intervalMs: HOUR,
    runBatch: () =>
      db.run(
        `UPDATE reports SET copy = NULL, messages = NULL, evidence = NULL
         WHERE copy IS NOT NULL AND closedAt <= ? LIMIT 200`,
        now() - COPY_LIFE_DAYS * DAY,
      ).changes > 0,
  });
}

/** What the reported user last wrote to the reporter, oldest first. */
function copyMessages({ db }: Context, { conversationId, reporterId, targetId }: Filing) {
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

/** Returns the report's id. Repeating an open report exactly adds none, so a retry is safe. */
export function fileReport(context: Context, filing: Filing) {
  const { db, now } = context;
  const { targetId, reason, note = '', reporterId = null, twinId = null, flagKey = null } = filing;
  const subject = subjectOf(context, filing);
  const caseRow = findCase(context, filing);
  if (!subject?.isPublic || !caseRow) throw notFound(filing.targetType);
  if (subject.ownerId === reporterId) throw new Refusal(400, 'reportOwn', 'This is your own.');

  const messages = filing.conversationId ? copyMessages(context, filing) : null;
  const report = { targetId, reporterId, reason, note, messages };
  const earlierReports = db.all<{ id: string; isSame: 0 | 1 }>(
    `SELECT id, reason = :reason AND note = :note AND messages IS :messages AS isSame FROM reports
     WHERE reporterId = :reporterId AND targetId = :targetId AND +status = 'open'`,
    report,
  );
  const sameReport = earlierReports.find(({ isSame }) => isSame);
  if (sameReport) return sameReport.id;
  if (earlierReports.length >= MAX_OPEN_REPORTS_PER_REPORTER) {
    const message = `You already have ${MAX_OPEN_REPORTS_PER_REPORTER} open reports on targetId.`;
    throw new Refusal(409, 'tooManyReports', message);
  }

  const id = randomUUID();
  const copy = JSON.stringify(subject.content);
  const evidence = filing.evidence ? JSON.stringify(filing.evidence) : null;
  db.transaction(() => {
    db.run(
      `INSERT INTO reports (id, targetId, reporterId, twinId, flagKey, reason, note, copy, messages,
         evidence, createdAt)
       VALUES (:id, :targetId, :reporterId, :twinId, :flagKey, :reason, :note, :copy, :messages,
         :evidence, :now)`,
      { ...report, id, twinId, flagKey, copy, evidence, now: now() },
    );
    queueByRisk(context, caseRow);
  });
  return id;
}
