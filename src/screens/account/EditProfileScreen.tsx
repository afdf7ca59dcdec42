import { zodResolver } from '@hookform/resolvers/zod';
import { profileFields, type Account } from '@sikka/contract/accounts';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { Button, Footer, FormChoice, FormText, Header, Page, Screen } from '../../components/ui';
import { useAppDispatch, useUser } from '../../hooks/store';
import { useGoBack } from '../../hooks/useGoBack';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useToast } from '../../hooks/useToast';
import { useWords } from '../../i18n/format';
import { updateProfile } from '../../store/accountActions';
import { AvatarEditor } from './AvatarEditor';
import { GuestInvitation } from './GuestInvitation';

const editable = profileFields.pick({ displayName: true, sellerType: true, phone: true });

function ProfileForm({ user }: { user: Account }) {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const goBack = useGoBack();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(editable),
    defaultValues: {
      displayName: user.displayName,
      sellerType: user.sellerType ?? undefined,
      phone: user.phone ?? '',
    },
  });
  const { isDirty, isSubmitting, isSubmitSuccessful: saved } = formState;

  useLeaveGuard(isDirty && !saved);
  useEffect(() => {
    if (saved) goBack();
  }, [saved, goBack]);

  const save = handleSubmit(async profile => {
    await dispatch(updateProfile(profile));
    toast.show(t('account.saved'));
  });

  return (
    <>
      <Page>
        <AvatarEditor user={user} />
        <FormText control={control} name="displayName" label={t('auth.name')} autoComplete="name" />
        <FormChoice control={control} name="sellerType" topic="sellerType" />
        <FormText
          control={control}
          name="phone"
          label={t('account.phone')}
          hint={t('account.phoneHint')}
          latin
          inputMode="tel"
          autoComplete="tel"
        />
      </Page>
      <Footer>
        <Button
          label={t('common.save')}
          busy={isSubmitting}
          onPress={() => save().catch(toast.error)}
        />
      </Footer>
    </>
  );
}

export function EditProfileScreen() {
  const { t } = useWords();
  const user = useUser();
  return (
    <Screen header={<Header title={t('account.editProfile')} subtitle={user?.email} />}>
      {user ? <ProfileForm user={user} /> : <GuestInvitation />}
    </Screen>
  );
}
