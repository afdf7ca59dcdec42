import { useWords } from '../i18n/format';
import { useStack } from '../navigation/routes';
import { EmptyState, type EmptyStateProps } from './ui';

/** What a guest sees in place of something that needs an account. */
export function SignInPrompt(props: Omit<EmptyStateProps, 'action'>) {
  const { t } = useWords();
  const stack = useStack();
  return (
    <EmptyState
      {...props}
      action={{ label: t('auth.signIn'), onPress: () => stack.navigate('SignIn') }}
    />
  );
}
