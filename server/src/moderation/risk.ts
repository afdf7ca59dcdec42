import type { FiledReason, Risk } from '@sikka/contract/moderation';
import { DAY, HOUR } from '@sikka/contract/time';
import { sum } from 'd3-array';
import type { UserRow } from '../accounts/userRow';
import type { Context } from '../feature';
import { countOtherCases, saveCase, type CaseRow } from './cases';

export const NEW_ACCOUNT_AGE_MS = 7 * DAY;

const REASON_POINTS: Record<FiledReason, number> = {
  hiddenMatch: 50,
  impersonation: 40,
  copiedPhoto: 35,
  cheapAds: 35,
  scam: 30,
  paymentRequest: 30,
  reviewBurst: 30,
  duplicate: 25,
  offensive: 20,
  misleading: 15,
  spam: 10,
  other: 10,
  unavailable: 5,
};
const EXTRA_REPORTER_POINTS = 10;
const MAX_EXTRA_REPORTERS = 4;
const NEW_ACCOUNT_POINTS = 15;
const HIDDEN_BEFORE_POINTS = 20;

/** Above any report's number, so that the number only breaks ties. */
const PLACES_PER_POINT = 1e12;

export const isNewAccount = (user: UserRow, time: number) =>
  time - user.createdAt < NEW_ACCOUNT_AGE_MS;

export function getRisk(riskScore: number): Risk {
  if (riskScore >= 60) return 'high';
  return riskScore >= 30 ? 'medium' : 'low';
}

/** Opens a case that has open reports, or moves it: the riskiest first, then the longest waiting. */
export function queueByRisk(context: Context, row: CaseRow) {
  const { db, users, now } = context;
  const { reasons, reporterCount, firstReportNum } = db.one<{
    reasons: string;
    reporterCount: number;
    firstReportNum: number;
  }>(
    `SELECT json_group_array(DISTINCT reason) AS reasons, count(DISTINCT mailbox) AS reporterCount,
       min(num) AS firstReportNum
     FROM reports LEFT JOIN users ON users.id = reporterId WHERE targetId = ? AND status = 'open'`,
    row.targetId,
  );
  const owner = users.find(row.ownerId ?? '');
  const riskScore =
    sum(JSON.parse(reasons) as FiledReason[], reason => REASON_POINTS[reason]) +
    EXTRA_REPORTER_POINTS * Math.min(Math.max(reporterCount - 1, 0), MAX_EXTRA_REPORTERS) +
    (owner && isNewAccount(owner, now()) ? NEW_ACCOUNT_POINTS : 0) +
    (countOtherCases(context, row).hiddenCaseCount > 0 ? HIDDEN_BEFORE_POINTS : 0);
  const place = riskScore * PLACES_PER_POINT - firstReportNum;
  saveCase(context, { ...row, status: 'open', riskScore, place });
}

/** Version 0.1.0 gave its open cases a negative place, and no score. */
export function scheduleRiskBackfill(context: Context) {
  function scoreNextCase() {
    const row = context.db.get<CaseRow>(`SELECT * FROM cases WHERE status = 'open' AND place < 0`);
    if (row) queueByRisk(context, row);
    return row !== undefined;
  }

  context.jobs.schedule({
    name: 'score unscored cases',
    intervalMs: HOUR,
    runBatch: batch => batch.runSteps(scoreNextCase),
  });
}
