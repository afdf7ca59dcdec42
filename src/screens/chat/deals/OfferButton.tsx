import type { AdCard } from '@sikka/contract/ads';
import type { ProposalContent } from '@sikka/contract/proposals';
import { useState } from 'react';
import { Button } from '../../../components/ui';
import { useIsMine } from '../../../hooks/store';
import { useServices } from '../../../hooks/useServices';
import { useWithAccount } from '../../../hooks/useWithAccount';
import { useWords } from '../../../i18n/format';
import { useStack } from '../../../navigation/routes';
import { useAdConversation } from '../useAdConversation';
import { OfferSheet } from './OfferSheet';

/** Makes an offer from an ad's screen, then opens the chat that holds it. */
export function OfferButton({ ad }: { ad: AdCard }) {
  const { t } = useWords();
  const { outbox } = useServices();
  const stack = useStack();
  const withAccount = useWithAccount();
  const isOwnAd = useIsMine(ad.sellerId);
  const { conversation, getConversationId } = useAdConversation(ad.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function sendOffer(content: ProposalContent) {
    const id = await getConversationId();
    await outbox.add(id, content);
    stack.push('Chat', { id });
  }

  if (isOwnAd || ad.status !== 'active' || conversation?.offer?.status === 'accepted') return null;
  return (
    <>
      <Button
        look="tinted"
        icon="tag-outline"
        label={t('deals.create.offer')}
        onPress={() => withAccount(() => setIsSheetOpen(true))}
      />
      {isSheetOpen && (
        <OfferSheet ad={ad} onSubmit={sendOffer} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
