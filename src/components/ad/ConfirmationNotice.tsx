import type { Ad } from '@sikka/contract/ads';
import { StyleSheet } from 'react-native';
import { useToast } from '../../hooks/useToast';
import { useWords } from '../../i18n/format';
import { adConfirmationApi } from '../../store/api/adConfirmation';
import { adsApi } from '../../store/api/ads';
import { space } from '../../theme';
import { Button, Notice } from '../ui';

interface Props {
  ad: Pick<Ad, 'id' | 'status'>;
  dueAt: string;
}

/** Asks the owner whether an ad is still for sale, or says that it was paused for lack of an answer. */
export function ConfirmationNotice({ ad: { id, status }, dueAt }: Props) {
  const { t, format } = useWords();
  const toast = useToast();
  const [confirmAd, confirmRequest] = adConfirmationApi.useConfirmAdMutation();
  const [actOnAd, resumeRequest] = adsApi.useActOnAdMutation();
  const stage = status === 'paused' ? 'paused' : 'reminded';

  async function confirmOrResumeAd() {
    await (stage === 'paused' ? actOnAd({ id, action: 'resume' }) : confirmAd({ id })).unwrap();
    toast.show(t(`adConfirmation.${stage}.done`));
  }

  return (
    <Notice
      tone="warning"
      icon="clock-alert-outline"
      title={t(`adConfirmation.${stage}.title`)}
      text={t(`adConfirmation.${stage}.text`, { date: format.date(dueAt) })}
    >
      <Button
        small
        label={t(`adConfirmation.${stage}.action`)}
        busy={confirmRequest.isLoading || resumeRequest.isLoading}
        onPress={() => confirmOrResumeAd().catch(toast.error)}
        style={styles.action}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({ action: { alignSelf: 'flex-start', marginTop: space.sm } });
