import { SECOND } from '@sikka/contract/time';
import { useEffect, useState } from 'react';
import { Button } from '../../components/ui';
import { useToast } from '../../hooks/useToast';
import { useWords } from '../../i18n/format';
import { signInCodesApi } from '../../store/api/signInCodes';

const SECONDS_BETWEEN_CODES = 30;

export function ResendButton({ email }: { email: string }) {
  const { t, format } = useWords();
  const toast = useToast();
  const [requestCode, { isLoading }] = signInCodesApi.useRequestCodeMutation();
  const [seconds, setSeconds] = useState(SECONDS_BETWEEN_CODES);

  useEffect(() => {
    if (seconds === 0) return;
    const tick = setTimeout(() => setSeconds(seconds - 1), SECOND);
    return () => clearTimeout(tick);
  }, [seconds]);

  async function resend() {
    await requestCode({ email, language: format.language }).unwrap();
    toast.show(t('auth.resent'));
    setSeconds(SECONDS_BETWEEN_CODES);
  }

  return (
    <Button
      small
      look="plain"
      label={seconds > 0 ? t('auth.resendIn', { seconds }) : t('auth.resend')}
      disabled={seconds > 0}
      busy={isLoading}
      onPress={() => resend().catch(toast.error)}
    />
  );
}
