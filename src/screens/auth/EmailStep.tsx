import { zodResolver } from '@hookform/resolvers/zod';
import { accountEndpoints } from '@sikka/contract/accounts';
import { useForm } from 'react-hook-form';
import { Button, FormText, Notice } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { errorText } from '../../i18n/wording';
import { hasCode } from '../../services/requestError';
import { signInCodesApi } from '../../store/api/signInCodes';
import { StepCard } from './StepCard';

interface Props {
  email: string;
  onSent(email: string, limitText?: string): void;
}

export function EmailStep({ email, onSent }: Props) {
  const { t, format } = useWords();
  const [requestCode, { error, isLoading }] = signInCodesApi.useRequestCodeMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(accountEndpoints.requestCode.body),
    defaultValues: { email, language: format.language },
  });

  const send = handleSubmit(async request => {
    const result = await requestCode(request);
    if (!result.error) onSent(request.email);
    // Past the limit, the mailbox already holds a code that works.
    else if (hasCode(result.error, 'tooManyCodes')) onSent(request.email, errorText(result.error));
  });

  return (
    <StepCard title={t('auth.title')} intro={t('auth.intro')}>
      <FormText
        control={control}
        name="email"
        label={t('auth.email')}
        latin
        autoFocus
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={send}
      />
      {error && <Notice tone="danger" text={errorText(error)} />}
      <Button label={t('auth.sendCode')} busy={isLoading} onPress={send} />
    </StepCard>
  );
}
