import type { PublicUser } from '@sikka/contract/accounts';
import { useConfirm } from '../../components/ui';
import { useToast } from '../../hooks/useToast';
import { useWords } from '../../i18n/format';
import { chatApi } from '../../store/api/chat';

export function useBlocking() {
  const { t } = useWords();
  const toast = useToast();
  const confirm = useConfirm();
  const [block] = chatApi.useBlockMutation();
  const [unblock] = chatApi.useUnblockMutation();

  return {
    async block({ id, displayName }: PublicUser) {
      const agreed = await confirm({
        title: t('chat.blockTitle', { name: displayName }),
        text: t('chat.blockIntro'),
        action: t('chat.block'),
        destructive: true,
      });
      if (agreed) await block({ userId: id }).unwrap().catch(toast.error);
    },

    unblock: ({ id }: PublicUser) =>
      unblock({ userId: id })
        .unwrap()
        .then(() => toast.show(t('chat.unblocked')), toast.error),
  };
}
