import type { Conversation } from '@sikka/contract/chat';
import { ReportMenu } from '../../components/report/ReportMenu';
import { MenuButton, type MenuItem } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { useArchiveItem } from './inbox/useArchiveItem';
import { useBlocking } from './useBlocking';

export function ChatMenu({ conversation }: { conversation: Conversation }) {
  const { t } = useWords();
  const stack = useStack();
  const { block, unblock } = useBlocking();
  const archive = useArchiveItem(conversation);
  const { partner } = conversation;
  if (!partner) return <MenuButton title={t('chat.deletedUser')} items={[archive]} />;
  if (conversation.partnerHidden)
    return <MenuButton title={partner.displayName} items={[archive]} />;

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
      items={[profile, archive, blocking]}
      target={{ targetType: 'user', targetId: partner.id }}
      conversationId={conversation.id}
    />
  );
}
