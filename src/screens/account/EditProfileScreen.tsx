import type { Account, MergedProfileField } from '@sikka/contract/accounts';
import { ConflictSheet } from '../../components/ConflictSheet';
import { Button, Footer, FormChoice, FormText, Header, Page, Screen } from '../../components/ui';
import { useUser } from '../../hooks/store';
import { leftToRight, useWords } from '../../i18n/format';
import { AvatarEditor } from './AvatarEditor';
import { GuestInvitation } from './GuestInvitation';
import { useProfileForm } from './useProfileForm';

function ProfileForm({ user }: { user: Account }) {
  const { t, format } = useWords();
  const { form, avatar, conflicts, resolveConflicts, dismissConflicts, submitForm } =
    useProfileForm(user);
  const { control } = form;

  const labels = {
    displayName: t('auth.name'),
    sellerType: t('specs.sellerType'),
    phone: t('account.phone'),
  };
  const formatProfile = ({
    displayName,
    sellerType,
    phone,
  }: Pick<Account, MergedProfileField>) => ({
    displayName,
    sellerType: format.label('sellerType', sellerType),
    phone: phone ? leftToRight(phone) : t('specs.notStated'),
  });
  const describeConflict = (name: MergedProfileField) => ({
    label: labels[name],
    values: { local: formatProfile(form.getValues())[name], remote: formatProfile(user)[name] },
  });

  return (
    <>
      <Page>
        <AvatarEditor user={user} {...avatar} />
        <FormText
          control={control}
          name="displayName"
          label={labels.displayName}
          autoComplete="name"
        />
        <FormChoice control={control} name="sellerType" topic="sellerType" />
        <FormText
          control={control}
          name="phone"
          label={labels.phone}
          hint={t('account.phoneHint')}
          latin
          inputMode="tel"
          autoComplete="tel"
        />
      </Page>
      <Footer>
        <Button
          label={t('common.save')}
          busy={form.formState.isSubmitting}
          disabled={avatar.isUploading}
          onPress={submitForm}
        />
      </Footer>
      {conflicts.length > 0 && (
        <ConflictSheet
          conflicts={conflicts.map(describeConflict)}
          onResolve={resolveConflicts}
          onClose={dismissConflicts}
        />
      )}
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
