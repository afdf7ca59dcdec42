import { ListRow, useConfirm } from '../../components/ui';
import { useAppDispatch } from '../../hooks/store';
import { useUnsent } from '../../hooks/useUnsent';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { signOut } from '../../store/accountActions';

export function SignOutRow({ email }: { email: string }) {
  const { t } = useWords();
  const stack = useStack();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const count = useUnsent().length;

  async function leave() {
    const question = { title: t('account.signOutTitle'), action: t('account.signOut') };
    const warning = count > 0 && { text: t('chat.unsentWarning', { count }), destructive: true };
    if (!(await confirm({ ...question, ...warning }))) return;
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
