import { useWords } from '../../../i18n/format';
import { chatApi } from '../../../store/api/chat';

/** The query for the user's saved replies, which are the defaults until they save their own. */
export function useSavedReplies() {
  const { t } = useWords();
  const query = chatApi.useSavedRepliesQuery();
  const defaults = [t('chat.suggestions.yes'), t('chat.suggestions.meet'), t('inbox.inviteOffer')];
  return { ...query, currentData: query.currentData && (query.currentData.texts ?? defaults) };
}
