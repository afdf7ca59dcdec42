import type { CaseFile } from '@sikka/contract/moderation';
import { Avatar, ListRow, RowGroup, Section, Text } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { CaseCard } from './CaseCard';
import { useOwnerRecord } from './useOwnerRecord';

/** The owner's age, their other accounts and their other cases. */
export function OwnerHistory({ file }: { file: CaseFile }) {
  const { t } = useWords();
  const stack = useStack();
  return (
    <Section title={t('moderation.history')}>
      <Text variant="small" color="muted">
        {useOwnerRecord(file)}
      </Text>
      {file.otherAccounts.length > 0 && (
        <RowGroup>
          {file.otherAccounts.map(account => (
            <ListRow
              key={account.id}
              leading={<Avatar user={account} size={36} />}
              label={account.displayName || t('moderation.types.user')}
              detail={t('moderation.sameMailbox')}
              onPress={() => stack.push('Case', { targetType: 'user', targetId: account.id })}
            />
          ))}
        </RowGroup>
      )}
      {file.otherCases.map(summary => (
        <CaseCard key={summary.id} summary={summary} omitOwnerRecord />
      ))}
    </Section>
  );
}
