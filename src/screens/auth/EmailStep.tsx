import { zodResolver } from '@hookform/resolvers/zod';
import { accountEndpoints } from '@sikka/contract/accounts';
import { useForm } from 'react-hook-form';
import { Button, FormText, Notice } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { errorText } from '../../i18n/wording';
import { signInCodesApi } from '../../store/api/signInCodes';
import { StepCard } from './StepCard';

export function EmailStep({ email, onSent }: { email: string; onSent(email: string): void }) {
  const { t, format } = useWords();
  const [requestCode, { error, isLoading }] = signInCodesApi.useRequestCodeMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(accountEndpoints.requestCode.body),
    defaultValues: { email, language: format.language },
  });

  const send = handleSubmit(async request => {
    const result = await requestCode(request);
    if (!result.error) onSent(request.email);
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
