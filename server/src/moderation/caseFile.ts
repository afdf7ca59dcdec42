import type { CaseFile, Content, Decision, FiledReport } from '@sikka/contract/moderation';
import { isoTime } from '@sikka/contract/time';
import type { UserRow } from '../accounts/userRow';
import type { Context } from '../feature';
import type { CaseRow } from './cases';
import { caseSummariser } from './summaries';

const LATEST = 'WHERE targetId = ? ORDER BY num DESC LIMIT 50';

interface ReportRow extends Pick<FiledReport, 'id' | 'reason' | 'note' | 'status'> {
  reporterId: string | null;
  twinId: string | null;
  copy: string | null;
  messages: string | null;
  createdAt: number;
}

function reportsOn({ db, cards, users }: Context, targetId: string, moderator: UserRow) {
  const rows = db.all<ReportRow>(`SELECT * FROM reports ${LATEST}`, targetId);
  const twinIds = rows.flatMap(row => row.twinId ?? []);
  const twins = cards.visibleByIds(twinIds, moderator);
  const people = users.publicByIds([
    ...rows.flatMap(row => row.reporterId ?? []),
    ...[...twins.values()].map(ad => ad.sellerId),
  ]);

  return rows.map(({ id, reason, note, status, ...row }): FiledReport => {
    const ad = twins.get(row.twinId ?? '');
    const seller = ad && people.get(ad.sellerId);
    return {
      id,
      reason,
      note,
      status,
      reporter: people.get(row.reporterId ?? '') ?? null,
      copy: JSON.parse(row.copy ?? 'null') as Content | null,
      messages: JSON.parse(row.messages ?? '[]') as string[],
      twin: seller ? { ad, seller } : null,
      createdAt: isoTime(row.createdAt),
    };
  });
}

const decisionsOn = ({ db }: Context, targetId: string): Decision[] =>
  db
    .all<Omit<Decision, 'createdAt'> & { createdAt: number }>(
      `SELECT verdict, reason, displayName AS moderatorName, decisions.createdAt
       FROM decisions LEFT JOIN users ON users.id = moderatorId ${LATEST}`,
      targetId,
    )
    .map(row => ({ ...row, createdAt: isoTime(row.createdAt) }));

export const presentCaseFile = (context: Context, row: CaseRow, moderator: UserRow): CaseFile => ({
  ...caseSummariser(context, [row])(row),
  ownerLanguage: context.users.get(row.ownerId).language,
  reports: reportsOn(context, row.targetId, moderator),
  decisions: decisionsOn(context, row.targetId),
});
