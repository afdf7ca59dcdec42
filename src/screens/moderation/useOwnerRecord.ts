import type { CaseSummary } from '@sikka/contract/moderation';
import { dotted, useWords } from '../../i18n/format';

/** "Joined 3 days ago · Other cases: 2 · Hidden: 1" */
export function useOwnerRecord(summary: CaseSummary) {
  const { t, format } = useWords();
  const { owner, ownerDeletedAt, otherCaseCount, hiddenCaseCount } = summary;
  return dotted(
    ownerDeletedAt && t('moderation.accountDeleted'),
    owner &&
      t(ownerDeletedAt ? 'moderation.otherAccountOpened' : 'moderation.joined', {
        time: format.ago(owner.createdAt),
      }),
    otherCaseCount > 0 && t('moderation.otherCases', { total: otherCaseCount }),
    hiddenCaseCount > 0 && t('moderation.hiddenCases', { total: hiddenCaseCount }),
  );
}
