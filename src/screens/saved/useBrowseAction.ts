import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';

/** The next step from a list that fills up as the user looks at ads. */
export function useBrowseAction() {
  const { t } = useWords();
  const stack = useStack();
  return { label: t('chat.browse'), onPress: () => stack.popTo('Tabs', { tab: 'home' }) };
}
