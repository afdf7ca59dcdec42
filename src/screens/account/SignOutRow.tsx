import { ListRow, useConfirm } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useUnsent } from '../../hooks/useUnsent';
import { useWords } from '../../i18n/format';
import { signOut } from '../../store/accountActions';
import { isUnsynced } from '../../store/adEdit';
import { selectEdits } from '../../store/adEdits';

export function SignOutRow({ email }: { email: string }) {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const count = useUnsent().length;
  const hasUnsyncedDrafts = useAppSelector(state =>
    Object.values(selectEdits(state)).some(isUnsynced),
  );

  async function leave() {
    const question = { title: t('account.signOutTitle'), action: t('account.signOut') };
    const text = [
      count > 0 && t('chat.unsentWarning', { count }),
      hasUnsyncedDrafts && t('sell.unsyncedWarning'),
    ]
      .filter(Boolean)
      .join(' ');
    const warning = !!text && { text, destructive: true };
    if (!(await confirm({ ...question, ...warning }))) return;
    await dispatch(signOut());
  }

  return (
    <ListRow
      icon="logout"
      label={t('account.signOut')}
      detail={email}
      trailing={null}
      onPress={leave}
    />
  );
}
