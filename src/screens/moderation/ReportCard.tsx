import {
  flagReasons,
  type CaseFile,
  type Content,
  type FiledReport,
} from '@sikka/contract/moderation';
import { shallowEqual } from 'react-redux';
import { Badge, Card, Column, Row, Text } from '../../components/ui';
import { dotted, useWords } from '../../i18n/format';
import { EvidenceBox } from './EvidenceBox';
import { FlagEvidence } from './FlagEvidence';
import { TargetContent } from './TargetContent';

function AsReported({ copy, current }: { copy: Content | null; current: Content | null }) {
  const { t } = useWords();
  if (copy && !shallowEqual(copy, current)) {
    // Only what differs, so that one changed figure is not lost in a long description.
    const changed: Content = Object.fromEntries(
      Object.entries(copy).filter(([part, was]) => was !== current?.[part as keyof Content]),
    );
    if (changed.text === '') changed.text = t('moderation.noText');
    return (
      <EvidenceBox title={t('moderation.asReported')}>
        {!!changed.title && (
          <Text variant="strong" written>
            {changed.title}
          </Text>
        )}
        <TargetContent content={changed} />
      </EvidenceBox>
    );
  }
  return (
    <Text variant="caption" color="muted">
      {t(copy ? 'moderation.unchanged' : 'moderation.erased')}
    </Text>
  );
}

export function ReportCard({ report, file }: { report: FiledReport; file: CaseFile }) {
  const { t, format } = useWords();
  const { reason, reporter, status, note, messages } = report;
  const isAutomatic = flagReasons.some(flagReason => flagReason === reason);
  const nobody = t(isAutomatic ? 'moderation.automatic' : 'chat.deletedUser');
  return (
    <Card gap="md">
      <Row align="flex-start">
        <Column grow>
          <Text variant="strong">{t(`report.reasons.${reason}`)}</Text>
          <Text variant="caption" color="muted">
            {dotted(format.ago(report.createdAt), reporter?.displayName ?? nobody)}
          </Text>
        </Column>
        <Badge
          tone={status === 'open' ? 'warning' : 'neutral'}
          label={t(`moderation.statuses.${status}`)}
        />
      </Row>
      {!!note && (
        <Text variant="small" written selectable>
          {note}
        </Text>
      )}
      <FlagEvidence report={report} owner={file.owner} />
      {messages.length > 0 && (
        <EvidenceBox title={t('moderation.messages')}>
          {messages.map((message, index) => (
            <Text key={index} variant="small" written selectable>
              {message}
            </Text>
          ))}
        </EvidenceBox>
      )}
      {reason !== 'reviewBurst' && <AsReported copy={report.copy} current={file.content} />}
    </Card>
  );
}
