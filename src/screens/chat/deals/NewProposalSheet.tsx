import type { Conversation } from '@sikka/contract/chat';
import type { ProposalContent, ProposalKind } from '@sikka/contract/proposals';
import { useServices } from '../../../hooks/useServices';
import { OfferSheet } from './OfferSheet';
import { ViewingSheet } from './ViewingSheet';

interface Props {
  conversation: Conversation;
  kind: ProposalKind;
  onClose(): void;
}

export function NewProposalSheet({ conversation: { id, ad, viewing }, kind, onClose }: Props) {
  const { outbox } = useServices();
  const sendProposal = (content: ProposalContent) => outbox.add(id, content);
  if (kind === 'offer')
    return ad && <OfferSheet ad={ad} onSubmit={sendProposal} onClose={onClose} />;
  return <ViewingSheet initialPlace={viewing?.place} onSubmit={sendProposal} onClose={onClose} />;
}
