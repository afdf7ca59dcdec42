import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useAskToDiscard } from './useAskToDiscard';

/** Asks before a screen with unsaved changes is left. */
export function useLeaveGuard(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const askToDiscard = useAskToDiscard();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await askToDiscard()) navigation.dispatch(data.action);
  });
}
