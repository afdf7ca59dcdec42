import { CountBadge, ListRow } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { moderationApi } from '../../store/api/moderation';

/** A moderator's way to the queue, with how many cases are waiting. */
export function ModerationRow() {
  const { t } = useWords();
  const stack = useStack();
  const waiting = moderationApi.useCasesInfiniteQuery({ status: 'open' }).data?.pages[0]?.total;
  return (
    <ListRow
      icon="shield-search"
      label={t('moderation.title')}
      accessibilityHint={waiting ? `${t('moderation.statuses.open')}: ${waiting}` : undefined}
      trailing={waiting ? <CountBadge count={waiting} /> : undefined}
      onPress={() => stack.navigate('Moderation')}
    />
  );
}
