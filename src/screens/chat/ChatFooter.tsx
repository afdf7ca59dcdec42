import type { Conversation } from '@sikka/contract/chat';
import type { PropsWithChildren } from 'react';
import { Button, Footer, Notice, Text } from '../../components/ui';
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
  const { id, partner, partnerHidden, blocked, blockedByPartner } = conversation;

  if (!partner) return <Closed reason={t('chat.errors.partnerGone')} />;
  if (partnerHidden) {
    return (
      <Footer>
        <Notice tone="danger" title={t('chat.suspended')} text={t('chat.suspendedWarning')} />
      </Footer>
    );
  }
  if (user?.hiddenReason) return <Closed reason={t('common.errors.accountHidden')} />;
  if (blocked) {
    return (
      <Closed reason={t('chat.youBlocked')}>
        <Button look="tinted" label={t('chat.unblock')} onPress={() => unblock(partner)} />
      </Closed>
    );
  }
  if (blockedByPartner) return <Closed reason={t('chat.errors.blocked')} />;
  return <Composer conversationId={id} />;
}
