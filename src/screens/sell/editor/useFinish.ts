import { useEffect, useState } from 'react';
import { useAppDispatch } from '../../../hooks/store';
import { useGoBack } from '../../../hooks/useGoBack';
import { useDevice } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { useWords } from '../../../i18n/format';
import { useStack } from '../../../navigation/routes';
import { publishAd, saveAd } from '../../../store/adEditActions';

type FinishAction = 'publish' | 'save';

/** Publishes or saves an edit, then opens the ad or goes back. `onFinished` replaces the navigation. */
export function useFinish(key: string, onFinished?: () => void) {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const stack = useStack();
  const goBack = useGoBack();
  const toast = useToast();
  const device = useDevice();
  /** Set from the request until the editor unmounts, unless the request fails. */
  const [activeAction, setActiveAction] = useState<FinishAction>();
  const [finishedId, setFinishedId] = useState<string>();

  async function finish(action: FinishAction) {
    const isPublish = action === 'publish';
    setActiveAction(action);
    const ad = await dispatch(isPublish ? publishAd(key) : saveAd(key)).catch(toast.error);
    if (!ad) return setActiveAction(undefined);
    device.haptic('success');
    toast.show(t(isPublish ? 'ad.actionDone.publish' : 'sell.changesSaved'));
    setFinishedId(ad.id);
  }

  // In an effect, so that the leave guard has been disabled.
  useEffect(() => {
    if (!finishedId) return;
    if (onFinished) onFinished();
    else if (activeAction === 'publish') stack.popTo('Ad', { id: finishedId });
    else goBack();
  }, [finishedId, activeAction, stack, goBack, onFinished]);

  return { finish, activeAction, isFinished: finishedId !== undefined };
}
