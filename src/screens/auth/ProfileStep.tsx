import { zodResolver } from '@hookform/resolvers/zod';
import { profileFields } from '@sikka/contract/accounts';
import { useForm } from 'react-hook-form';
import { Button, Column, FormCheckbox, FormChoice, FormText } from '../../components/ui';
import { useAppDispatch } from '../../hooks/store';
import { useToast } from '../../hooks/useToast';
import { useWords } from '../../i18n/format';
import { signOut, updateProfile } from '../../store/accountActions';
import { TermsLinks } from '../legal/links';
import { StepCard } from './StepCard';

const newProfile = profileFields.pick({ displayName: true, sellerType: true, acceptTerms: true });

export function ProfileStep({ onOtherAddress }: { onOtherAddress(): void }) {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(newProfile),
    defaultValues: { displayName: '', sellerType: 'private' as const, acceptTerms: false },
  });

  const finish = handleSubmit(profile => dispatch(updateProfile(profile)).catch(toast.error));

  function startOver() {
    onOtherAddress();
    dispatch(signOut()).catch(toast.error);
  }

  return (
    <StepCard title={t('auth.profileTitle')} intro={t('auth.profileIntro')}>
      <FormText
        control={control}
        name="displayName"
        label={t('auth.name')}
        autoComplete="name"
        autoFocus
      />
      <FormChoice control={control} name="sellerType" topic="sellerType" />
      <Column>
        <FormCheckbox control={control} name="acceptTerms" label={t('auth.acceptTerms')} />
        <TermsLinks />
      </Column>
      <Button label={t('auth.finish')} busy={formState.isSubmitting} onPress={finish} />
      <Button small look="plain" label={t('auth.otherAddress')} onPress={startOver} />
    </StepCard>
  );
}
