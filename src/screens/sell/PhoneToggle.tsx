import { zodResolver } from '@hookform/resolvers/zod';
import { profileFields } from '@sikka/contract/accounts';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button, FormText, RowGroup, Sheet, ToggleRow } from '../../components/ui';
import { useAppDispatch, useUser } from '../../hooks/store';
import { useToast } from '../../hooks/useToast';
import { leftToRight, useWords } from '../../i18n/format';
import { updateProfile } from '../../store/accountActions';
import { useAdForm } from './adForm';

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

/** Shows the profile's phone number on this ad, asking for one if the profile has none. */
export function PhoneToggle() {
  const { t } = useWords();
  const phone = useUser()?.phone;
  const { field } = useController({ control: useAdForm().control, name: 'showPhone' });
  const [asking, setAsking] = useState(false);

  function showAdded() {
    setAsking(false);
    field.onChange(true);
  }

  return (
    <>
      <RowGroup>
        <ToggleRow
          icon="phone-outline"
          label={t('sell.showPhone')}
          detail={phone ? t('sell.phoneShown', { phone: leftToRight(phone) }) : t('sell.chatOnly')}
          on={!!phone && !!field.value}
          onChange={on => (phone ? field.onChange(on) : setAsking(true))}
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
