import type { Proposal, ProposalContent, ProposalEvent } from '@sikka/contract/proposals';
import { describeProposal } from '@sikka/contract/proposalText';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Row, Text } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/store';
import { useWords } from '../../../i18n/format';
import { resolveProposal } from '../../../store/proposalMerging';
import { space } from '../../../theme';
import type { BubbleProps } from '../Bubble';
import { timeOf } from '../entries';
import { MarkIcon } from '../MarkIcon';
import { ProposalActions } from './ProposalActions';
import { ProposalSummary } from './ProposalSummary';

type CardProps = PropsWithChildren<BubbleProps & { proposal: Proposal | ProposalContent }>;

export function ProposalCard({ entry, mark, proposal, children }: CardProps) {
  const { format } = useWords();
  return (
    <Card gap="sm" style={styles.card}>
      <ProposalSummary proposal={proposal} />
      {children}
      <Row gap="xs" justify="flex-end">
        <Text variant="caption" color="muted">
          {format.clock(timeOf(entry))}
        </Text>
        {mark && <MarkIcon mark={mark} color="muted" />}
      </Row>
    </Card>
  );
}

interface Props extends BubbleProps {
  proposal: Proposal;
  event: ProposalEvent;
}

/** A proposal is a card. An answer is a centred line, so that typed text cannot imitate it. */
export function ProposalBubble({ proposal: copy, event, ...bubble }: Props) {
  const { t, format } = useWords();
  const conversation = useAppSelector(state => state.chats.conversations[copy.conversationId]);
  const proposal = resolveProposal(copy, conversation?.[copy.kind]);

  if (event !== 'proposed' && event !== 'autoDeclined') {
    return (
      <Text variant="label" color="muted" align="center" style={styles.answer}>
        {describeProposal(proposal, event, format.language)}
      </Text>
    );
  }
  return (
    <ProposalCard {...bubble} proposal={proposal}>
      {event === 'autoDeclined' && (
        <Text variant="caption" color="muted">
          {t('deals.autoDeclined')}
        </Text>
      )}
      {conversation && <ProposalActions conversation={conversation} proposal={proposal} />}
    </ProposalCard>
  );
}

const styles = StyleSheet.create({
  card: { width: '85%', paddingBottom: space.sm },
  answer: { alignSelf: 'center', paddingVertical: space.sm },
});
