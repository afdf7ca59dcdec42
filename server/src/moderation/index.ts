import { moderationEndpoints, verdicts } from '@sikka/contract/moderation';
import { reportEndpoints, target } from '@sikka/contract/reports';
import { HOUR } from '@sikka/contract/time';
import type { UserRow } from '../accounts/userRow';
import { createEraser } from '../core/erasure';
import { parseInput } from '../core/errors';
import { onEvent } from '../core/events';
import type { Context, Feature } from '../feature';
import { pageOf } from '../http/paging';
import { route } from '../http/route';
import { presentCaseFile } from './caseFile';
import { caseFor, type CaseRow } from './cases';
import { decide } from './decide';
import { createHiding } from './hiding';
import { createReports } from './reports';
import { caseSummariser } from './summaries';

const REPORT_RATE = { limit: 120, windowMs: HOUR };

// A moderator's own cases are left out, because they name the reporters.
const QUEUED = 'FROM cases WHERE status = :status AND ownerId != :moderatorId';
// The unary plus makes SQLite read the moderator's cases instead of the whole queue.
const QUEUED_COUNT = `SELECT caseCount
    - (SELECT count(*) FROM cases WHERE ownerId = :moderatorId AND +status = :status)
  FROM case_counts WHERE status = :status`;

export function moderationFeature(context: Context): Feature {
  const { db, settings } = context;
  const reports = createReports(context);
  const hiding = createHiding(context);
  const caseAt = (params: object, moderator: UserRow) =>
    caseFor(context, parseInput(target, params), moderator);

  return {
    routes: [
      route(reportEndpoints.contact, () => ({ contactEmail: settings.contactEmail })),
      route(
        reportEndpoints.create,
        ({ user, body }) => {
          const { targetType, targetId, reason } = body;
          const id = reports.file({ ...body, reporterId: user.id });
          return { id, reporterId: user.id, targetType, targetId, reason, status: 'open' as const };
        },
        REPORT_RATE,
      ),

      route(moderationEndpoints.queue, ({ user, query }) => {
        const queue = { status: query.status, moderatorId: user.id };
        return pageOf(query, {
          total: db.number(QUEUED_COUNT, queue),
          rows: window =>
            db.all<CaseRow>(
              `SELECT * ${QUEUED} AND place < :after ORDER BY place DESC LIMIT :limit OFFSET :offset`,
              { ...queue, ...window },
            ),
          keyOf: row => row.place,
          present: rows => rows.map(caseSummariser(context, rows)),
        });
      }),
      route(moderationEndpoints.get, ({ user, params }) =>
        presentCaseFile(context, caseAt(params, user), user),
      ),
      ...verdicts.map(verdict =>
        route(moderationEndpoints[verdict], async ({ user, params, body }) => {
          const row = caseAt(params, user);
          decide(context, hiding, row, { ...body, verdict, moderatorId: user.id });
          if (row.targetType === 'user') await hiding.updateAdsOf(row.targetId);
        }),
      ),
    ],

    listeners: [
      onEvent('adsChanged', ({ changes }) => {
        for (const { after } of changes) {
          if (after?.status === 'active') reports.flagDuplicate(after);
        }
      }),
    ],

    erasure: {
      eraseVisibleRows: createEraser(db, [
        'DELETE FROM cases WHERE ownerId = :userId',
        `UPDATE reports SET reporterId = NULL, note = '' WHERE reporterId = :userId`,
        'UPDATE decisions SET moderatorId = NULL WHERE moderatorId = :userId',
      ]),
    },
  };
}
