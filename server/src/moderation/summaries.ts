import type { CaseSummary, FiledReason } from '@sikka/contract/moderation';
import { isoTime } from '@sikka/contract/time';
import type { UserRow } from '../accounts/userRow';
import type { Context } from '../feature';
import { countOtherCases, type CaseRow } from './cases';
import { getRisk } from './risk';
import { subjectsOf } from './subjects';

/** Looks up all that these cases show, and gives the function that sums each up. */
export function caseSummariser(context: Context, rows: CaseRow[]) {
  const { db, users } = context;
  const subjects = subjectsOf(context, rows);
  const owners = db.all<UserRow>(
    'SELECT * FROM existing_users WHERE id IN (SELECT value FROM json_each(?))',
    JSON.stringify(rows.map(row => row.ownerId)),
  );
  const tallies = db.all<{ targetId: string; reason: FiledReason; count: number }>(
    `SELECT targetId, reason, count(*) AS count FROM cases CROSS JOIN reports USING (targetId, status)
     WHERE targetId IN (SELECT value FROM json_each(?))
     GROUP BY targetId, reason ORDER BY count DESC, reason`,
    JSON.stringify(rows.map(row => row.targetId)),
  );

  return (row: CaseRow): CaseSummary => {
    const { targetType, targetId, ownerId, status, since, hiddenReason, ownerDeletedAt } = row;
    const owner = owners.find(user => user.id === ownerId);
    const tally = tallies.filter(each => each.targetId === targetId);
    const { content = null, ad = null, reviewedSeller = null } = subjects.get(targetId) ?? {};
    return {
      id: targetId,
      targetType,
      targetId,
      status,
      since: since === null ? null : isoTime(since),
      reasons: tally.map(each => each.reason),
      reportCount: tally.reduce((sum, each) => sum + each.count, 0),
      risk: status === 'open' ? getRisk(row.riskScore) : null,
      owner: owner ? users.toPublic(owner) : null,
      ownerDeletedAt: ownerDeletedAt === null ? null : isoTime(ownerDeletedAt),
      ...countOtherCases(context, row),
      hiddenReason,
      ownerHidden: !!owner?.hiddenReason,
      content,
      ad,
      reviewedSeller,
    };
  };
}
