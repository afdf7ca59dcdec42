import { ListRow, useConfirm } from '../../components/ui';
import { useAppDispatch } from '../../hooks/store';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { signOut } from '../../store/accountActions';

export function SignOutRow({ email }: { email: string }) {
  const { t } = useWords();
  const stack = useStack();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();

  async function leave() {
    if (!(await confirm({ title: t('account.signOutTitle'), action: t('account.signOut') })))
      return;
    stack.popToTop();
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
