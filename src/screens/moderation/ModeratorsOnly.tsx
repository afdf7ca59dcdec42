import type { PropsWithChildren } from 'react';
import { SignInPrompt } from '../../components/SignInPrompt';
import { EmptyState, Header, Screen } from '../../components/ui';
import { useUser } from '../../hooks/store';
import { useWords } from '../../i18n/format';

/** The frame of a moderator's screen, which anyone can reach by its link. */
export function ModeratorsOnly({ title, children }: PropsWithChildren<{ title: string }>) {
  const { t } = useWords();
  const user = useUser();
  const Refusal = user ? EmptyState : SignInPrompt;
  return (
    <Screen header={<Header title={title} />}>
      {user?.role === 'moderator' ? (
        children
      ) : (
        <Refusal icon="shield-lock-outline" title={t('moderation.moderatorsOnly')} />
      )}
    </Screen>
  );
}
