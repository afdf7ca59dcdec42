import type { PublicUser } from '@sikka/contract/accounts';
import type { Conversation } from '@sikka/contract/chat';
import { MenuButton, type MenuItem } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { useBlocking } from './useBlocking';

interface Props {
  conversation: Conversation;
  partner: PublicUser;
}

export function ChatMenu({ conversation, partner }: Props) {
  const { t } = useWords();
  const { block, unblock } = useBlocking();
  const blocking: MenuItem = conversation.blocked
    ? { icon: 'account-check-outline', label: t('chat.unblock'), onPress: () => unblock(partner) }
    : {
        icon: 'account-cancel-outline',
        label: t('chat.block'),
        destructive: true,
        onPress: () => block(partner),
      };

  return <MenuButton title={partner.displayName} items={[blocking]} />;
}
