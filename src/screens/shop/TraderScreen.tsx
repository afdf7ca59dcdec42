import type { Account } from '@sikka/contract/accounts';
import type { ReactNode } from 'react';
import { SignInPrompt } from '../../components/SignInPrompt';
import { EmptyState, Header, Screen } from '../../components/ui';
import { useUser } from '../../hooks/store';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';

interface Props {
  title: string;
  children(trader: Account): ReactNode;
}

/** A screen for traders, which anyone can reach by its link. */
export function TraderScreen({ title, children }: Props) {
  const { t } = useWords();
  const stack = useStack();
  const user = useUser();
  const prompt = { icon: 'storefront-outline', title: t('shop.errors.tradersOnly') } as const;
  const editProfile = {
    label: t('account.editProfile'),
    onPress: () => stack.navigate('EditProfile'),
  };
  return (
    <Screen header={<Header title={title} />}>
      {!user && <SignInPrompt {...prompt} />}
      {user && user.sellerType !== 'trader' && <EmptyState {...prompt} action={editProfile} />}
      {user?.sellerType === 'trader' && children(user)}
    </Screen>
  );
}
