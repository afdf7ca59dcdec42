import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from '../../../components/ui';
import { useToast } from '../../../hooks/useToast';
import { useWords } from '../../../i18n/format';

interface Draft {
  unsaved: boolean;
  /** Whether something is typed that the server would refuse. */
  hasMistakes: boolean;
  save(): Promise<unknown>;
}

/**
 * Saves a draft as its screen is left, and asks first if any of it would be lost. Returns the same
 * check for a caller that unmounts the editor without navigating.
 */
export function useSaveOnLeave(active: boolean, { unsaved, hasMistakes, save }: Draft) {
  const { t } = useWords();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const leaving = useRef(false);
  const hasPendingChanges = active && (unsaved || hasMistakes);

  async function mayLeave() {
    const failed = unsaved && !(await save());
    if (!failed && !hasMistakes) {
      toast.show(t('sell.status.saved'));
      return true;
    }
    return confirm({
      title: t('sell.leaveTitle'),
      text: t(failed ? 'sell.leaveUnsaved' : 'sell.leaveMistakes'),
      action: t('sell.leave'),
      destructive: true,
    });
  }

  usePreventRemove(hasPendingChanges, async ({ data }) => {
    if (leaving.current) return;
    leaving.current = true;
    if (await mayLeave()) navigation.dispatch(data.action);
    leaving.current = false;
  });

  return async () => !hasPendingChanges || mayLeave();
}
