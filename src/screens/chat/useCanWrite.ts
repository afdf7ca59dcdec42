import type { Conversation } from '@sikka/contract/chat';
import { useUser } from '../../hooks/store';

export function useCanWrite({ partner, blocked }: Conversation) {
  const user = useUser();
  return !!partner && !blocked && !user?.hiddenReason;
}
