import type { Conversation } from '@sikka/contract/chat';
import type { PropsWithChildren } from 'react';
import { Button, Footer, Text } from '../../components/ui';
import { useUser } from '../../hooks/store';
import { useWords } from '../../i18n/format';
import { Composer } from './Composer';
import { useBlocking } from './useBlocking';

const Closed = ({ reason, children }: PropsWithChildren<{ reason: string }>) => (
  <Footer>
    <Text variant="small" color="muted" align="center">
      {reason}
    </Text>
    {children}
  </Footer>
);

/** The composer, or why there is none. */
export function ChatFooter({ conversation }: { conversation: Conversation }) {
  const { t } = useWords();
  const user = useUser();
  const { unblock } = useBlocking();
  const { id, partner, blocked } = conversation;

  if (!partner) return <Closed reason={t('chat.errors.partnerGone')} />;
  if (user?.hiddenReason) return <Closed reason={t('common.errors.accountHidden')} />;
  if (!blocked) return <Composer conversationId={id} />;
  return (
    <Closed reason={t('chat.youBlocked')}>
      <Button look="tinted" label={t('chat.unblock')} onPress={() => unblock(partner)} />
    </Closed>
  );
}
