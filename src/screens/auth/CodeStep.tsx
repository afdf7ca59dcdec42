import { CODE_LENGTH } from '@sikka/contract/accounts';
import { SECOND } from '@sikka/contract/time';
import { useEffect, useState } from 'react';
import { Button, Column } from '../../components/ui';
import { useAppDispatch } from '../../hooks/store';
import { useToast } from '../../hooks/useToast';
import { useWords } from '../../i18n/format';
import { errorText } from '../../i18n/wording';
import { hasCode } from '../../services/requestError';
import { signIn } from '../../store/accountActions';
import { signInCodesApi } from '../../store/api/signInCodes';
import { CodeBoxes } from './CodeBoxes';
import { StepCard } from './StepCard';

const SECONDS_BETWEEN_CODES = 30;

function ResendButton({ email }: { email: string }) {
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

export function CodeStep({ email, onOtherAddress }: { email: string; onOtherAddress(): void }) {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const [{ code, checking, error }, setEntry] = useState<{
    code: string;
    checking?: boolean;
    error?: string;
  }>({ code: '' });

  async function enter(typed: string) {
    if (checking) return;
    const complete = typed.length === CODE_LENGTH;
    setEntry({ code: typed, checking: complete });
    if (!complete) return;
    await dispatch(signIn({ email, code: typed })).catch((refusal: unknown) =>
      setEntry({ code: hasCode(refusal, 'codeWrong') ? '' : typed, error: errorText(refusal) }),
    );
  }

  return (
    <StepCard title={t('auth.codeTitle')} intro={t('auth.codeIntro', { email })}>
      <CodeBoxes label={t('auth.code')} code={code} error={error} onChange={enter} />
      <Button
        label={t('auth.signIn')}
        disabled={code.length < CODE_LENGTH}
        busy={checking}
        onPress={() => enter(code)}
      />
      <Column>
        <ResendButton email={email} />
        <Button small look="plain" label={t('auth.otherAddress')} onPress={onOtherAddress} />
      </Column>
    </StepCard>
  );
}
