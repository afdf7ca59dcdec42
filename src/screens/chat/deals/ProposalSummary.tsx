import type { Proposal, ProposalContent } from '@sikka/contract/proposals';
import { formatUaeDate, formatUaeDateTime, formatUaeTime } from '@sikka/contract/uaeTime';
import { useState } from 'react';
import { Badge, Column, Icon, IconButton, Row, Text } from '../../../components/ui';
import { useWords } from '../../../i18n/format';
import { isCurrent } from '../../../store/proposalMerging';
import type { Tone } from '../../../theme';
import { PlaceSheet } from '../PlaceSheet';

export const proposalIcons = { offer: 'tag-outline', viewing: 'calendar-clock-outline' } as const;

export const statusTones: Record<Proposal['status'], Tone> = {
  open: 'accent',
  accepted: 'good',
  declined: 'danger',
  withdrawn: 'neutral',
  replaced: 'neutral',
  expired: 'neutral',
};

function ViewingTerms({ startsAt, place }: ProposalContent & { kind: 'viewing' }) {
  const { t, format } = useWords();
  const [isMapOpen, setIsMapOpen] = useState(false);
  const time = Date.parse(startsAt);
  return (
    <Row>
      <Column grow>
        <Text variant="title">{formatUaeDate(time, format.language)}</Text>
        <Text variant="small">
          {t('deals.uaeTime', { time: formatUaeTime(time, format.language) })}
        </Text>
      </Column>
      {place && (
        <IconButton
          look="tinted"
          icon="map-marker"
          label={t('chat.openMap')}
          onPress={() => setIsMapOpen(true)}
        />
      )}
      {place && isMapOpen && <PlaceSheet place={place} onClose={() => setIsMapOpen(false)} />}
    </Row>
  );
}

/** A proposal's terms and status. One that is still in the outbox has no status. */
export function ProposalSummary({ proposal }: { proposal: Proposal | ProposalContent }) {
  const { t, format } = useWords();
  const stored = 'status' in proposal ? proposal : undefined;
  return (
    <Column gap="xs">
      <Row>
        <Row grow gap="xs">
          <Icon name={proposalIcons[proposal.kind]} size={18} color="muted" />
          <Text variant="label" color="muted">
            {t(`deals.kinds.${proposal.kind}`)}
          </Text>
        </Row>
        {stored && (
          <Badge label={t(`deals.statuses.${stored.status}`)} tone={statusTones[stored.status]} />
        )}
      </Row>
      {proposal.kind === 'offer' ? (
        <Text variant="title">{format.aed(proposal.amountAed)}</Text>
      ) : (
        <ViewingTerms {...proposal} />
      )}
      {stored?.kind === 'offer' && stored.status === 'open' && (
        <Text variant="caption" color="muted">
          {t('deals.expiresAt', {
            time: formatUaeDateTime(Date.parse(stored.expiresAt), format.language),
          })}
        </Text>
      )}
      {stored?.kind === 'offer' && isCurrent(stored) && (
        <Text variant="caption" color="muted">
          {t('deals.disclaimer')}
        </Text>
      )}
    </Column>
  );
}
