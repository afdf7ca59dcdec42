import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirm } from '../components/ui/Confirm';
import { useWords } from '../i18n/format';

/** Asks before a screen with unsaved changes is left. */
export function useLeaveGuard(hasUnsavedChanges: boolean) {
  const { t } = useWords();
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const question = {
      title: t('common.discardTitle'),
      action: t('common.discard'),
      destructive: true,
    };
    if (await confirm(question)) navigation.dispatch(data.action);
  });
}
