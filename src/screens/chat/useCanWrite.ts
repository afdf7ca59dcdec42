import type { Conversation } from '@sikka/contract/chat';
import { useUser } from '../../hooks/store';

export function useCanWrite({ partner, partnerHidden, blocked, blockedByPartner }: Conversation) {
  const user = useUser();
  return !!partner && !partnerHidden && !blocked && !blockedByPartner && !user?.hiddenReason;
}
