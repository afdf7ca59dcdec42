import type { Conversation } from '@sikka/contract/chat';
import type { MenuItem } from '../../../components/ui';
import { useGoBack } from '../../../hooks/useGoBack';
import { useToast } from '../../../hooks/useToast';
import { useWords } from '../../../i18n/format';
import { chatApi } from '../../../store/api/chat';

export function useArchiveItem({ id, archived }: Conversation): MenuItem {
  const { t } = useWords();
  const toast = useToast();
  const goBack = useGoBack();
  const [updateConversation] = chatApi.useUpdateConversationMutation();

  async function toggleArchived() {
    await updateConversation({ id, archived: !archived }).unwrap();
    if (archived) return;
    toast.show(t('inbox.archivedToast'));
    goBack();
  }

  return {
    icon: archived ? 'archive-arrow-up-outline' : 'archive-outline',
    label: t(archived ? 'inbox.unarchive' : 'inbox.archive'),
    onPress: () => toggleArchived().catch(toast.error),
  };
}
