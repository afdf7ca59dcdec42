import { useEffect } from 'react';
import { useGoBack } from './useGoBack';
import { useLeaveGuard } from './useLeaveGuard';

/** Guards a form's unsaved changes, and goes back once they are saved. */
export function useLeaveOnceSaved({ isDirty, isSaved }: { isDirty: boolean; isSaved: boolean }) {
  const goBack = useGoBack();
  useLeaveGuard(isDirty && !isSaved);
  // In an effect, so that the leave guard is already off.
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved, goBack]);
}
