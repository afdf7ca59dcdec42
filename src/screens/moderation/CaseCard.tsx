import type { CaseSummary } from '@sikka/contract/moderation';
import { Badge, Card, Row, Tap, Text } from '../../components/ui';
import { dotted, useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { TargetHeading } from './TargetHeading';
import { useOwnerRecord } from './useOwnerRecord';

interface Props {
  summary: CaseSummary;
  omitOwnerRecord?: boolean;
}

/** One target in the queue. */
export function CaseCard({ summary, omitOwnerRecord }: Props) {
  const { t, format } = useWords();
  const stack = useStack();
  const { targetType, targetId, content, owner, reasons, reportCount: count } = summary;
  const ownerRecord = useOwnerRecord(summary);
  const hidden = summary.hiddenReason !== null || summary.ownerHidden;
  const tally = dotted(count > 0 && t('moderation.count', { count }), format.ago(summary.since));

  return (
    <Tap
      wide
      role="link"
      label={dotted(t(`moderation.types.${targetType}`), content?.title ?? owner?.displayName)}
      accessibilityHint={tally}
      onPress={() => stack.push('Case', { targetType, targetId })}
    >
      <Card gap="md">
        <TargetHeading {...summary} />
        {targetType !== 'ad' && !!content?.text && (
          <Text variant="small" written numberOfLines={2}>
            {content.text}
          </Text>
        )}
        <Row wrap>
          {hidden && <Badge tone="danger" icon="eye-off-outline" label={t('ad.status.hidden')} />}
          {!hidden && summary.status === 'actioned' && (
            <Badge tone="good" label={t('moderation.done.restore')} />
          )}
          {summary.risk === 'high' && (
            <Badge tone="danger" icon="alert-outline" label={t('moderation.highRisk')} />
          )}
          {reasons.map(reason => (
            <Badge key={reason} tone="warning" label={t(`report.reasons.${reason}`)} />
          ))}
          <Text variant="caption" color="muted">
            {tally}
          </Text>
        </Row>
        {!omitOwnerRecord && targetType !== 'reviewBurst' && (
          <Text variant="caption" color="muted">
            {ownerRecord}
          </Text>
        )}
      </Card>
    </Tap>
  );
}
