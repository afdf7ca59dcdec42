import { EmptyState, Header, Screen } from '../../../components/ui';
import { useUser } from '../../../hooks/store';
import { useWords } from '../../../i18n/format';
import { ChatInvitation } from '../ChatInvitation';
import { ConversationList } from './ConversationList';

export function ArchivedChatsScreen() {
  const { t } = useWords();
  const user = useUser();
  const emptyState = (
    <EmptyState
      icon="archive-outline"
      title={t('inbox.noArchivedTitle')}
      text={t('inbox.noArchivedIntro')}
    />
  );
  return (
    <Screen header={<Header title={t('inbox.archived')} />}>
      {user ? <ConversationList filter="archived" empty={emptyState} /> : <ChatInvitation />}
    </Screen>
  );
}
