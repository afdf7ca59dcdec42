import { zodResolver } from '@hookform/resolvers/zod';
import { profileFields } from '@sikka/contract/accounts';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAppDispatch, useUser } from '../hooks/store';
import { useToast } from '../hooks/useToast';
import { leftToRight, useWords } from '../i18n/format';
import { updateProfile } from '../store/accountActions';
import { Button, FormText, RowGroup, Sheet, ToggleRow, type ToggleProps } from './ui';

const withPhone = profileFields
  .pick({ phone: true })
  .refine(({ phone }) => phone, { path: ['phone'], error: 'phone' });

function PhoneForm({ onAdded }: { onAdded(): void }) {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(withPhone),
    defaultValues: { phone: '' },
  });
  const submit = handleSubmit(profile => dispatch(updateProfile(profile)).then(onAdded));
  const save = () => submit().catch(toast.error);

  return (
    <>
      <FormText
        latin
        control={control}
        name="phone"
        label={t('account.phone')}
        hint={t('sell.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={save}
      />
      <Button label={t('common.save')} busy={formState.isSubmitting} onPress={save} />
    </>
  );
}

/** A switch for showing the profile's phone number. It asks for one if the profile has none. */
export function ShowPhoneToggle({ label, on, onChange }: ToggleProps) {
  const { t } = useWords();
  const phone = useUser()?.phone;
  const [asking, setAsking] = useState(false);

  function showAdded() {
    setAsking(false);
    onChange(true);
  }

  return (
    <>
      <RowGroup>
        <ToggleRow
          icon="phone-outline"
          label={label}
          detail={phone ? t('sell.phoneShown', { phone: leftToRight(phone) }) : t('sell.chatOnly')}
          on={!!phone && on}
          onChange={isOn => (phone ? onChange(isOn) : setAsking(true))}
        />
      </RowGroup>
      {asking && (
        <Sheet title={t('sell.addPhone')} onClose={() => setAsking(false)}>
          <PhoneForm onAdded={showAdded} />
        </Sheet>
      )}
    </>
  );
}
