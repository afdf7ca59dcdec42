import type { Conversation } from '@sikka/contract/chat';
import { isCurrent } from '../../../store/proposalMerging';

function getOfferRank({ offer }: Conversation) {
  if (!offer || !isCurrent(offer)) return 0;
  return offer.status === 'accepted' ? Number.MAX_SAFE_INTEGER : offer.amountAed;
}

/** Applies the server's `sort=offer` to conversations that are sorted latest first. */
export function groupByAd(conversations: Conversation[]) {
  const groups = new Map<string, Conversation[]>();
  for (const conversation of conversations) {
    const group = groups.get(conversation.adId) ?? [];
    group.push(conversation);
    groups.set(conversation.adId, group);
  }
  for (const group of groups.values()) group.sort((a, b) => getOfferRank(b) - getOfferRank(a));
  return groups;
}

/** Whether the buyer wrote last. An offer or a viewing needs an answer of its own. */
export const isUnanswered = ({ lastMessage, partner, blocked }: Conversation) =>
  !!lastMessage && lastMessage.authorId === partner?.id && !blocked && !('proposal' in lastMessage);
