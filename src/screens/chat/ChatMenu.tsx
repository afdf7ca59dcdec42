import type { PublicUser } from '@sikka/contract/accounts';
import type { Conversation } from '@sikka/contract/chat';
import { ReportMenu } from '../../components/report/ReportMenu';
import type { MenuItem } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { useBlocking } from './useBlocking';

interface Props {
  conversation: Conversation;
  partner: PublicUser;
}

export function ChatMenu({ conversation, partner }: Props) {
  const { t } = useWords();
  const stack = useStack();
  const { block, unblock } = useBlocking();
  const profile: MenuItem = {
    icon: 'account-outline',
    label: t('seller.view'),
    onPress: () => stack.push('Seller', { id: partner.id }),
  };
  const blocking: MenuItem = conversation.blocked
    ? { icon: 'account-check-outline', label: t('chat.unblock'), onPress: () => unblock(partner) }
    : {
        icon: 'account-cancel-outline',
        label: t('chat.block'),
        destructive: true,
        onPress: () => block(partner),
      };

  return (
    <ReportMenu
      title={partner.displayName}
      items={[profile, blocking]}
      target={{ targetType: 'user', targetId: partner.id }}
      conversationId={conversation.id}
    />
  );
}
