import { zodResolver } from '@hookform/resolvers/zod';
import { profileFields, type Account, type MergedProfileField } from '@sikka/contract/accounts';
import { filterFields } from '@sikka/contract/merge';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import type { ConflictSide } from '../../components/ConflictSheet';
import { useAppDispatch } from '../../hooks/store';
import { useLeaveOnceSaved } from '../../hooks/useLeaveOnceSaved';
import { useToast } from '../../hooks/useToast';
import { useWords } from '../../i18n/format';
import { reloadAccount, saveProfile } from '../../store/accountActions';
import { useAvatarChange } from './AvatarEditor';

const editable = profileFields.pick({ displayName: true, sellerType: true, phone: true });

const toFormValues = ({ displayName, sellerType, phone }: Account) => ({
  displayName,
  sellerType: sellerType ?? undefined,
  phone: phone ?? '',
});

/** Edits the profile against a baseline, and goes back once it is saved. */
export function useProfileForm(user: Account) {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const avatar = useAvatarChange();
  const [baseline, setBaseline] = useState(user);
  const [conflicts, setConflicts] = useState<MergedProfileField[]>([]);
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm<z.output<typeof editable>>({
    resolver: zodResolver(editable),
    defaultValues: toFormValues(user),
  });
  const { isDirty } = form.formState;

  useLeaveOnceSaved({ isDirty: isDirty || avatar.change !== undefined, isSaved });

  useEffect(() => {
    // If this fails, the stored account is still a valid baseline.
    dispatch(reloadAccount()).catch(() => {});
  }, [dispatch]);

  useEffect(() => {
    if (isDirty || user === baseline) return;
    setBaseline(user);
    form.reset(toFormValues(user));
  }, [form, isDirty, user, baseline]);

  const submitAgainst = (account: Account) =>
    form
      .handleSubmit(async values => {
        const avatarKey = avatar.change && avatar.change.mediaKey;
        const rejectedFields = await dispatch(saveProfile(account, { ...values, avatarKey }));
        setConflicts(rejectedFields);
        if (rejectedFields.length > 0) return;
        toast.show(t('account.saved'));
        setIsSaved(true);
      })()
      .catch(toast.error);

  function resolveConflicts(winner: ConflictSide) {
    const isConflict = (name: string) => conflicts.some(conflict => conflict === name);
    const rebased = { ...baseline, ...filterFields(user, isConflict) };
    if (winner === 'remote') {
      const remoteValues = filterFields(toFormValues(user), isConflict);
      form.reset({ ...form.getValues(), ...remoteValues }, { keepDefaultValues: true });
    }
    setBaseline(rebased);
    setConflicts([]);
    void submitAgainst(rebased);
  }

  return {
    form,
    avatar,
    conflicts,
    resolveConflicts,
    dismissConflicts: () => setConflicts([]),
    submitForm: () => submitAgainst(baseline),
  };
}
