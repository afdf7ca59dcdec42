import type { Conversation } from '@sikka/contract/chat';
import type { ProposalKind } from '@sikka/contract/proposals';
import { formatTerms } from '@sikka/contract/proposalText';
import { useState } from 'react';
import { Chip, Sheet } from '../../../components/ui';
import { useWords } from '../../../i18n/format';
import { isCurrent } from '../../../store/proposalMerging';
import { NewProposalSheet } from './NewProposalSheet';
import { ProposalActions } from './ProposalActions';
import { proposalIcons, ProposalSummary } from './ProposalSummary';

interface Props {
  conversation: Conversation;
  kind: ProposalKind;
}

/** Starts a proposal, or opens the current one, whose card may have scrolled out of view. */
export function ProposalChip({ conversation, kind }: Props) {
  const { t, format } = useWords();
  const [sheet, setSheet] = useState<'new' | 'current'>();
  const latest = conversation[kind];
  const current = isCurrent(latest) ? latest : undefined;
  const closeSheet = () => setSheet(undefined);

  return (
    <>
      <Chip
        icon={proposalIcons[kind]}
        label={current ? formatTerms(current, format.language) : t(`deals.create.${kind}`)}
        detail={current && t(`deals.statuses.${current.status}`)}
        onPress={() => setSheet(current ? 'current' : 'new')}
      />
      {sheet === 'new' && (
        <NewProposalSheet conversation={conversation} kind={kind} onClose={closeSheet} />
      )}
      {sheet === 'current' && latest && (
        <Sheet title={t(`deals.kinds.${kind}`)} onClose={closeSheet}>
          <ProposalSummary proposal={latest} />
          <ProposalActions conversation={conversation} proposal={latest} />
        </Sheet>
      )}
    </>
  );
}
