import { CODE_LENGTH, LONG_CODE_LENGTH } from '@sikka/contract/accounts';
import { plainDigits } from '@sikka/contract/text';
import { useState } from 'react';
import { Button, Column, Notice, TextField } from '../../components/ui';
import { useAppDispatch } from '../../hooks/store';
import { useWords } from '../../i18n/format';
import { errorText } from '../../i18n/wording';
import { hasCode } from '../../services/requestError';
import { signIn } from '../../store/accountActions';
import { CodeBoxes } from './CodeBoxes';
import { ResendButton } from './ResendButton';
import { StepCard } from './StepCard';

interface Props {
  email: string;
  /** Shown if the request for a code was past the mailbox's limit. */
  limitText?: string;
  onOtherAddress(): void;
}

export function CodeStep({ email, limitText, onOtherAddress }: Props) {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const [needsLongCode, setNeedsLongCode] = useState(false);
  const [{ code, checking, error }, setEntry] = useState<{
    code: string;
    checking?: boolean;
    error?: string;
  }>({ code: '' });
  const codeLength = needsLongCode ? LONG_CODE_LENGTH : CODE_LENGTH;
  const notice = needsLongCode ? t('auth.errors.tooManyGuesses') : limitText;

  function showRefusal(refusal: unknown, typed: string) {
    if (hasCode(refusal, 'tooManyGuesses')) {
      setNeedsLongCode(true);
      setEntry({ code: '' });
      return;
    }
    const shouldClear = hasCode(refusal, 'codeWrong') && !needsLongCode;
    setEntry({ code: shouldClear ? '' : typed, error: errorText(refusal) });
  }

  async function enter(typed: string) {
    if (checking) return;
    const complete = typed.length === codeLength;
    setEntry({ code: typed, checking: complete });
    if (!complete) return;
    await dispatch(signIn({ email, code: typed })).catch(refusal => showRefusal(refusal, typed));
  }

  return (
    <StepCard
      title={t('auth.codeTitle')}
      intro={t(needsLongCode ? 'auth.longCodeIntro' : 'auth.codeIntro', { email })}
    >
      {notice && <Notice tone="warning" text={notice} />}
      {needsLongCode ? (
        <TextField
          label={t('auth.longCode')}
          latin
          autoFocus
          inputMode="numeric"
          value={code}
          error={error}
          onChangeText={text => enter(plainDigits(text).replace(/\D/g, '').slice(0, codeLength))}
        />
      ) : (
        <CodeBoxes label={t('auth.code')} code={code} error={error} onChange={enter} />
      )}
      <Button
        label={t('auth.signIn')}
        disabled={code.length < codeLength}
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
