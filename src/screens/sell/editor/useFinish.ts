import type { Ad } from '@sikka/contract/ads';
import { useEffect, useState } from 'react';
import { useGoBack } from '../../../hooks/useGoBack';
import { useDevice } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { useWords } from '../../../i18n/format';
import { useStack } from '../../../navigation/routes';
import { adsApi } from '../../../store/api/ads';

/** Saves, publishes a draft, then opens the ad or goes back. `onFinished` replaces the navigation. */
export function useFinish(
  isDraft: boolean,
  save: () => Promise<Ad | undefined>,
  onFinished?: () => void,
) {
  const { t } = useWords();
  const stack = useStack();
  const goBack = useGoBack();
  const toast = useToast();
  const device = useDevice();
  const [actOnAd] = adsApi.useActOnAdMutation();
  const [sending, setSending] = useState(false);
  const [finishedId, setFinishedId] = useState<string>();

  async function send() {
    const ad = await save();
    if (!ad) return;
    if (isDraft) await actOnAd({ id: ad.id, action: 'publish' }).unwrap();
    device.haptic('success');
    toast.show(t(isDraft ? 'ad.actionDone.publish' : 'sell.changesSaved'));
    setFinishedId(ad.id);
  }

  async function finish() {
    setSending(true);
    await send().catch(toast.error);
    setSending(false);
  }

  // After a render, so that the guards against leaving have stood down.
  useEffect(() => {
    if (!finishedId) return;
    if (onFinished) onFinished();
    else if (isDraft) stack.popTo('Ad', { id: finishedId });
    else goBack();
  }, [finishedId, isDraft, stack, goBack, onFinished]);

  return { finish, sending, finished: finishedId !== undefined };
}
